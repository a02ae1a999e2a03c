import {
  applyDecorators,
  Catch,
  Injectable,
  UnauthorizedException,
  UseFilters,
  UseGuards,
  type ArgumentsHost,
  type CanActivate,
  type ExceptionFilter,
  type ExecutionContext,
  type HttpException,
} from '@nestjs/common';
import type { Response } from 'express';
import type { CallerRequest } from '../../accounts/caller.js';
import { Refusal } from '../../common/refusal.js';
import { WebPages } from '../../web/web-pages.js';
import { ConsoleSignIn } from './console-sign-in.service.js';
import { cookieText, SIGN_IN_COOKIE } from './cookies.js';
import { goTo, show } from './replies.js';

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

/** A refusal keeps the console's navigation around it, so it is no dead end. */
@Catch(UnauthorizedException, Refusal)
class RefusalPage implements ExceptionFilter {
  catch(error: HttpException, host: ArgumentsHost): void {
    const response = host.switchToHttp().getResponse<Response>();
    if (error instanceof UnauthorizedException) goTo(response, '/sign-in');
    else
      show(response.status(error.getStatus()), 'frame', {
        title: 'That did not work',
        refusal: error.message,
        body: '',
      });
  }
}

/** Sends everyone but a signed-in moderator to the sign-in page. `@Me()` is then the moderator. */
export const ModeratorsOnly = () => applyDecorators(UseGuards(ModeratorGuard), UseFilters(new RefusalPage()));

export const ConsolePages = (path = '') => applyDecorators(WebPages(`moderation/${path}`), ModeratorsOnly());
