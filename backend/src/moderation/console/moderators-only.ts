import {
  applyDecorators,
  Catch,
  HttpStatus,
  Injectable,
  UnauthorizedException,
  UseFilters,
  UseGuards,
  type ArgumentsHost,
  type CanActivate,
  type ExceptionFilter,
  type ExecutionContext,
} from '@nestjs/common';
import type { Response } from 'express';
import type { CallerRequest } from '../../accounts/caller.js';
import { WebPages } from '../../web/web-pages.js';
import { ConsoleSignIn } from './console-sign-in.service.js';
import { cookieText, SIGN_IN_COOKIE } from './cookies.js';

@Injectable()
class ModeratorGuard implements CanActivate {
  constructor(private readonly signIn: ConsoleSignIn) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const request = context.switchToHttp().getRequest<CallerRequest>();
    request.caller = await this.signIn.moderatorWith(cookieText(request, SIGN_IN_COOKIE));
    if (!request.caller) throw new UnauthorizedException();
    return true;
  }
}

@Catch(UnauthorizedException)
class SignInFirst implements ExceptionFilter {
  catch(_: unknown, host: ArgumentsHost): void {
    host.switchToHttp().getResponse<Response>().redirect(HttpStatus.SEE_OTHER, '/moderation/sign-in');
  }
}

/** Sends everyone but a signed-in moderator to the sign-in page. `@Me()` is then the moderator. */
export const ModeratorsOnly = () => applyDecorators(UseGuards(ModeratorGuard), UseFilters(new SignInFirst()));

export const ConsolePages = (path = '') => applyDecorators(WebPages(`moderation/${path}`), ModeratorsOnly());
