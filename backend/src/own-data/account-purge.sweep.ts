import { Injectable, Logger } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Account } from '../accounts/entities/account.entity.js';
import { GRACE_PERIOD_HOURS } from '../accounts/purge-time.js';
import { Contributions } from '../common/contributions/contributions.service.js';
import { PersonalData } from '../common/contributions/personal-data.js';
import { Sweep } from '../common/contributions/sweep.js';
import { Db } from '../common/db.service.js';
import { inBatches } from '../common/deletion.js';

/** Bounds one run, so that a backlog does not delay the other sweeps. */
const MAX_ACCOUNTS_PER_RUN = 100;
const IS_DUE = sql`status = 'deleting' AND deletion_requested_at <= now() - make_interval(hours => ${GRACE_PERIOD_HOURS})`;

/** Erases accounts whose grace period has ended. The `accounts` row is deleted last, so an interrupted purge resumes. */
@Injectable()
export class AccountPurge extends Sweep {
  constructor(
    private readonly db: Db,
    private readonly contributions: Contributions,
  ) {
    super();
  }

  async run(): Promise<void> {
    // Random order prevents accounts that keep failing from starving the rest.
    const dueAccounts = await this.db.rows<{ id: string }>(
      sql`SELECT id FROM accounts WHERE ${IS_DUE} ORDER BY random() LIMIT ${MAX_ACCOUNTS_PER_RUN}`,
    );
    for (const { id } of dueAccounts) {
      await this.purgeAccount(id).catch((error: Error) =>
        Logger.error(
          `Purge of account ${id} failed and will be retried: ${error.stack}`,
          undefined,
          AccountPurge.name,
        ),
      );
    }
  }

  private async purgeAccount(id: string): Promise<void> {
    // "Keep my account" locks the same row and requires `status_if_kept`, so exactly one of the two succeeds.
    const claimed = await this.db.row(
      sql`UPDATE accounts SET status_if_kept = NULL WHERE id = ${id} AND ${IS_DUE} RETURNING 1`,
    );
    if (!claimed) return;
    for (const data of this.contributions.of(PersonalData))
      await inBatches((limit) => this.runWithAccountLock(id, () => data.erase(id, limit)));
    await this.runWithAccountLock(id, () => this.db.orm.delete(Account, id));
  }

  /** A server that loses the sweep lock's connection keeps running, so two servers can purge one account at once. */
  private runWithAccountLock<Result>(id: string, step: () => Promise<Result>): Promise<Result> {
    return this.db.transaction(async () => {
      await this.db.lock(`purge:${id}`);
      return step();
    });
  }
}
