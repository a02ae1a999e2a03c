import { PURGE_AFTER_DAYS } from '@cuetown/contract';
import { Injectable, Logger } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Account } from '../accounts/entities/account.entity.js';
import { Contributions } from '../common/contributions/contributions.service.js';
import { PersonalData } from '../common/contributions/personal-data.js';
import { Sweep } from '../common/contributions/sweep.js';
import { Db } from '../common/db.service.js';
import { inBatches } from '../common/deletion.js';

/** A backlog must not hold up the other sweeps. */
const ACCOUNTS_A_RUN = 100;

const DUE = sql`status = 'deleting' AND deletion_requested_at <= now() - make_interval(hours => ${PURGE_AFTER_DAYS * 24})`;

/** Erases the accounts whose waiting time is over. An account's own row goes last, so a purge that stops is taken up again. */
@Injectable()
export class AccountPurge extends Sweep {
  constructor(
    private readonly db: Db,
    private readonly contributions: Contributions,
  ) {
    super();
  }

  async run(): Promise<void> {
    // In no fixed order, so accounts that keep failing cannot fill every run.
    const due = await this.db.rows<{ id: string }>(
      sql`SELECT id FROM accounts WHERE ${DUE} ORDER BY random() LIMIT ${ACCOUNTS_A_RUN}`,
    );
    for (const { id } of due) {
      await this.purge(id).catch((error: Error) =>
        Logger.error(`Account ${id} will be tried again: ${error.stack}`, undefined, AccountPurge.name),
      );
    }
  }

  private async purge(id: string): Promise<void> {
    // This and "Keep my account" lock the same row: whichever comes second finds that it is too late.
    const begun = await this.db.row(
      sql`UPDATE accounts SET status_if_kept = NULL WHERE id = ${id} AND ${DUE} RETURNING 1`,
    );
    if (!begun) return;
    for (const data of this.contributions.of(PersonalData))
      await inBatches((limit) => this.inTurn(id, () => data.erase(id, limit)));
    await this.inTurn(id, () => this.db.orm.delete(Account, id));
  }

  /** A server that loses the sweeps' lock with its connection goes on working, so two can meet on one account. */
  private inTurn<Result>(id: string, step: () => Promise<Result>): Promise<Result> {
    return this.db.transaction(async () => {
      await this.db.lock(`purge:${id}`);
      return step();
    });
  }
}
