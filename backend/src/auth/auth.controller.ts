import {
  EmailLinkDto,
  KeepAccountDto,
  PasswordSignInDto,
  RefreshDto,
  VerifyEmailDto,
  type SignInReply,
} from '@cuetown/contract';
import { applyDecorators, Body, Controller, HttpCode, Post } from '@nestjs/common';
import { ApiOperation, ApiTags } from '@nestjs/swagger';
import { EvenIfSuspended, OpenTo } from '../accounts/access.guard.js';
import { Me, type Caller } from '../accounts/caller.js';
import { RateLimit } from '../accounts/rate-limit.guard.js';
import { SessionsService } from '../accounts/sessions.service.js';
import { SignInService } from './sign-in.service.js';

/** The rate per IP leaves room for a whole hall signing up on one Wi-Fi; the rate per address stops guessing. */
const SignInRoute = (path: string, summary: string) =>
  applyDecorators(Post(path), HttpCode(200), RateLimit(600, 10), ApiOperation({ summary, security: [] }));

@ApiTags('Sign-in')
@Controller('auth')
@OpenTo('anyone')
export class AuthController {
  constructor(
    private readonly signIn: SignInService,
    private readonly sessions: SessionsService,
  ) {}

  @SignInRoute('password', 'Sign in or sign up with a password')
  withPassword(@Body() dto: PasswordSignInDto): Promise<SignInReply> {
    return dto.mode === 'signUp' ? this.signIn.signUp(dto) : this.signIn.signIn(dto);
  }

  @SignInRoute('email-link', 'Mail a link and a code; known and unknown addresses get the same answer')
  sendLink(@Body() dto: EmailLinkDto): Promise<void> {
    return this.signIn.sendLink(dto);
  }

  @SignInRoute(
    'email-link/verify',
    'Spend a link or a code: sign in, sign up, prove an address or reset a password',
  )
  @OpenTo('anyoneOrAccount')
  @EvenIfSuspended()
  verify(@Me() caller: Caller | undefined, @Body() dto: VerifyEmailDto): Promise<SignInReply> {
    return this.signIn.verify(dto, caller);
  }

  @SignInRoute('keep-account', 'Call off a deletion, with the token from an account_deleting refusal')
  keepAccount(@Body() dto: KeepAccountDto): Promise<SignInReply> {
    return this.signIn.keepAccount(dto);
  }

  @SignInRoute('refresh', 'Trade a refresh token for a new pair of tokens')
  refresh(@Body() { refreshToken }: RefreshDto): Promise<SignInReply> {
    return this.sessions.refresh(refreshToken);
  }

  @Post('signout')
  @HttpCode(204)
  @OpenTo('account')
  @EvenIfSuspended()
  @ApiOperation({ summary: 'End this sign-in' })
  async signOut(@Me() caller: Caller): Promise<void> {
    await this.sessions.end(caller.id, caller.sessionId);
  }
}
