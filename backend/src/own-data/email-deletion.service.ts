import type { AccountDeletionReply, DeleteAccountDto, DeletionPreview } from '@cuetown/contract';
import { Injectable } from '@nestjs/common';
import { AccountsService } from '../accounts/accounts.service.js';
import { Account } from '../accounts/entities/account.entity.js';
import { EmailCodes } from '../auth/email-codes.service.js';
import { Db } from '../common/db.service.js';
import { notFound } from '../common/refusal.js';
import { Settings } from '../config/settings.js';
import { MailService } from '../mail/mail.service.js';
import { AccountDeletion } from './account-deletion.service.js';
import { buildDeletionLinkEmail, NO_ACCOUNT_EMAIL } from './deletion-emails.js';
import { DeletionPreviewService } from './deletion-preview.service.js';

export const DELETION_PAGE_PATH = 'delete-account';

/** Account deletion without the app. An e-mailed single-use token authenticates the request. */
@Injectable()
export class EmailDeletionService {
  constructor(
    private readonly db: Db,
    private readonly settings: Settings,
    private readonly accounts: AccountsService,
    private readonly codes: EmailCodes,
    private readonly mail: MailService,
    private readonly deletion: AccountDeletion,
    private readonly previews: DeletionPreviewService,
  ) {}

  /** Also e-mails an unknown address, so neither latency nor an SMTP failure reveals whether `email` has an account. */
  async sendLink(email: string): Promise<void> {
    const { token } = await this.codes.issue('deleteAccount', email);
    const content = (await this.db.orm.existsBy(Account, { email }))
      ? buildDeletionLinkEmail(`${this.settings.PUBLIC_URL}/${DELETION_PAGE_PATH}/${token}`)
      : NO_ACCOUNT_EMAIL;
    await this.mail.send({ ...content, to: email });
  }

  async getPreview(token: string): Promise<DeletionPreview & { email: string }> {
    const email = await this.codes.addressOf('deleteAccount', token);
    const account = await this.db.orm.findOneBy(Account, { email });
    if (!account) throw notFound('account');
    return {
      email,
      ...(await this.previews.getPreview(account.id, account.deletionRequestedAt ?? new Date())),
    };
  }

  confirmDeletion(token: string, { eraseMessages }: DeleteAccountDto): Promise<AccountDeletionReply> {
    return this.db.transaction(async () => {
      const { id } = await this.accounts.lock({ email: await this.codes.spendToken('deleteAccount', token) });
      return this.deletion.request(id, { eraseMessages });
    });
  }
}
