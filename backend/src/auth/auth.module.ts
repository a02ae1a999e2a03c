import { Module } from '@nestjs/common';
import { AccountsModule } from '../accounts/accounts.module.js';
import { MailModule } from '../mail/mail.module.js';
import { AccountController } from './account.controller.js';
import { AuthController } from './auth.controller.js';
import { AuthData } from './auth.data.js';
import { CredentialsService } from './credentials.service.js';
import { DevicesService } from './devices.service.js';
import { EmailCodes } from './email-codes.service.js';
import { SignInService } from './sign-in.service.js';

@Module({
  imports: [AccountsModule, MailModule],
  controllers: [AuthController, AccountController],
  providers: [AuthData, CredentialsService, DevicesService, EmailCodes, SignInService],
  exports: [EmailCodes],
})
export class AuthModule {}
