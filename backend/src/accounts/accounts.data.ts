import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { PersonalData } from '../common/contributions/personal-data.js';
import { Db } from '../common/db.service.js';

@Injectable()
export class AccountsData extends PersonalData {
  readonly tables = ['accounts', 'sessions'];

  constructor(private readonly db: Db) {
    super();
  }

  async export(userId: string) {
    return {
      account: await this.db.row(sql`
        SELECT id, email, email_proven_at AS "emailProvenAt", status, created_at AS "createdAt"
        FROM accounts WHERE id = ${userId}`),
      devices: await this.db.rows(sql`
        SELECT device_name AS name, created_at AS "signedInAt", refreshed_at AS "lastSeenAt"
        FROM sessions WHERE account_id = ${userId} ORDER BY created_at`),
    };
  }

  /** The account's own row goes last, when the purge has been through every feature. */
  erase(userId: string, limit: number): Promise<number> {
    return this.db.deleteSome('sessions', sql`account_id = ${userId}`, limit);
  }
}
