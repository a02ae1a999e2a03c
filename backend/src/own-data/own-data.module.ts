import { Module } from '@nestjs/common';
import { AccountsModule } from '../accounts/accounts.module.js';
import { AuthModule } from '../auth/auth.module.js';
import { MailModule } from '../mail/mail.module.js';
import { MediaModule } from '../media/media.module.js';
import { AccountDeletion } from './account-deletion.service.js';
import { AccountPurge } from './account-purge.sweep.js';
import { Archives } from './archive.service.js';
import { OwnAccountController } from './own-account.controller.js';
import { OwnContentController } from './own-content.controller.js';
import { OwnContentService } from './own-content.service.js';

@Module({
  imports: [AccountsModule, AuthModule, MailModule, MediaModule],
  controllers: [OwnAccountController, OwnContentController],
  providers: [AccountDeletion, AccountPurge, Archives, OwnContentService],
  exports: [AccountDeletion],
})
export class OwnDataModule {}
