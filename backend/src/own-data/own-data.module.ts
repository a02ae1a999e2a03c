import { Module } from '@nestjs/common';
import { AccountsModule } from '../accounts/accounts.module.js';
import { AuthModule } from '../auth/auth.module.js';
import { MailModule } from '../mail/mail.module.js';
import { MediaModule } from '../media/media.module.js';
import { TeamsModule } from '../teams/teams.module.js';
import { AccountDeletion } from './account-deletion.service.js';
import { AccountPurge } from './account-purge.sweep.js';
import { Archives } from './archive.service.js';
import { EmailDeletionService } from './email-deletion.service.js';
import { DeletionPagesController } from './deletion-pages.controller.js';
import { DeletionPreviewService } from './deletion-preview.service.js';
import { OwnAccountController } from './own-account.controller.js';
import { OwnContentController } from './own-content.controller.js';
import { OwnContentService } from './own-content.service.js';

@Module({
  imports: [AccountsModule, AuthModule, MailModule, MediaModule, TeamsModule],
  controllers: [DeletionPagesController, OwnAccountController, OwnContentController],
  providers: [
    AccountDeletion,
    AccountPurge,
    Archives,
    EmailDeletionService,
    DeletionPreviewService,
    OwnContentService,
  ],
  exports: [AccountDeletion],
})
export class OwnDataModule {}
