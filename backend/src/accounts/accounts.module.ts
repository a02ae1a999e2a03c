import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { JwtModule } from '@nestjs/jwt';
import { ThrottlerModule } from '@nestjs/throttler';
import { Secrets } from '../common/secrets.service.js';
import { AccessGuard } from './access.guard.js';
import { AccountsData } from './accounts.data.js';
import { AccountsService } from './accounts.service.js';
import { RateLimitGuard, rateLimits } from './rate-limit.guard.js';
import { SessionsService } from './sessions.service.js';

@Module({
  imports: [
    ThrottlerModule.forRoot(rateLimits),
    JwtModule.registerAsync({
      inject: [Secrets],
      useFactory: (secrets: Secrets) => ({
        secret: secrets.key('jwt'),
        verifyOptions: { algorithms: ['HS256'] },
      }),
    }),
  ],
  providers: [
    SessionsService,
    AccountsData,
    AccountsService,
    { provide: APP_GUARD, useClass: AccessGuard },
    { provide: APP_GUARD, useClass: RateLimitGuard },
  ],
  exports: [AccountsService, SessionsService, JwtModule],
})
export class AccountsModule {}
