import { PasswordSignInDto } from '@cuetown/contract';
import { Body, Get, Post, Res } from '@nestjs/common';
import type { Response } from 'express';
import { Me, type Caller } from '../../accounts/caller.js';
import { RateLimit } from '../../accounts/rate-limit.guard.js';
import { SessionsService } from '../../accounts/sessions.service.js';
import { parseInput } from '../../common/http/validation.js';
import { Settings } from '../../config/settings.js';
import { WebPages } from '../../web/web-pages.js';
import { ConsoleSignIn } from './console-sign-in.service.js';
import { cookieOptions, SIGN_IN_COOKIE } from './cookies.js';
import { ModeratorsOnly } from './moderators-only.js';
import { goTo, show, showRefused } from './replies.js';

@WebPages('moderation')
export class SignInPages {
  constructor(
    private readonly settings: Settings,
    private readonly signIn: ConsoleSignIn,
    private readonly sessions: SessionsService,
  ) {}

  @Get('sign-in')
  form(@Res() response: Response): void {
    show(response, 'sign-in');
  }

  @Post('sign-in')
  @RateLimit(600, 10)
  async submit(
    @Body('email') email: unknown,
    @Body('password') password: unknown,
    @Res() response: Response,
  ): Promise<void> {
    try {
      const token = await this.signIn.start(
        await parseInput(PasswordSignInDto, { email, password, mode: 'signIn' }),
      );
      goTo(response.cookie(SIGN_IN_COOKIE, token, cookieOptions(this.settings)), '');
    } catch (error) {
      showRefused(response, 'sign-in', error);
    }
  }

  @Post('sign-out')
  @ModeratorsOnly()
  async signOut(@Me() moderator: Caller, @Res() response: Response): Promise<void> {
    await this.sessions.end(moderator.id, moderator.sessionId);
    goTo(response.clearCookie(SIGN_IN_COOKIE, cookieOptions(this.settings)), '/sign-in');
  }
}
