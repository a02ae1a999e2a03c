import type { AccountDeletionReply } from '@cuetown/contract';
import { Injectable } from '@nestjs/common';
import { AccountsService } from '../accounts/accounts.service.js';
import { Account } from '../accounts/entities/account.entity.js';
import { getPurgeTime } from '../accounts/purge-time.js';
import { SessionsService } from '../accounts/sessions.service.js';
import { EmailCodes } from '../auth/email-codes.service.js';
import { Contributions } from '../common/contributions/contributions.service.js';
import { PersonalData } from '../common/contributions/personal-data.js';
import { Db } from '../common/db.service.js';
import { Settings } from '../config/settings.js';
import { MailService } from '../mail/mail.service.js';
import { buildDeletionEmail } from './deletion-emails.js';

interface Request {
  eraseMessages?: boolean;
  /** The account can then not be kept, even if its owner had asked first. */
  byModerator?: boolean;
}

@Injectable()
export class AccountDeletion {
  constructor(
    private readonly db: Db,
    private readonly settings: Settings,
    private readonly accounts: AccountsService,
    private readonly sessions: SessionsService,
    private readonly codes: EmailCodes,
    private readonly mail: MailService,
    private readonly contributions: Contributions,
  ) {}

  /** Closes an account until its purge. Asking again never moves the purge, nor brings back the offer to keep it. */
  request(
    userId: string,
    { eraseMessages = false, byModerator }: Request = {},
  ): Promise<AccountDeletionReply> {
    return this.db.transaction(async () => {
      const account = await this.accounts.lock({ id: userId });
      // Leavers take turns, so a seat or a captaincy never passes to someone who is leaving at the same moment.
      await this.db.lock('leaving');
      const isFirstRequest = account.status !== 'deleting';
      const statusBefore = isFirstRequest ? account.status : account.statusIfKept;
      const statusIfKept = byModerator ? null : statusBefore;
      const deletionRequestedAt = account.deletionRequestedAt ?? new Date();
      await this.db.orm.update(Account, userId, {
        status: 'deleting',
        statusIfKept,
        deletionRequestedAt,
        eraseMessages: eraseMessages || account.eraseMessages,
      });
      // A repeated request can add `eraseMessages`, so it runs the hooks again.
      await this.leave(account);

      const reply = { purgeAt: getPurgeTime(deletionRequestedAt), canBeKept: statusIfKept !== null };
      if (isFirstRequest || statusIfKept !== account.statusIfKept)
        await this.mail.queue({
          ...buildDeletionEmail(reply, this.settings.CONTACT_EMAIL),
          to: account.email,
        });
      return reply;
    });
  }

  private async leave(account: Account): Promise<void> {
    await this.sessions.endAll(account.id);
    await this.codes.voidAll(account);
    for (const data of this.contributions.of(PersonalData)) await data.onLeaving?.(account.id);
  }
}
