import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { PersonalData } from '../common/contributions/personal-data.js';
import { Db } from '../common/db.service.js';

@Injectable()
export class AuthData extends PersonalData {
  readonly tables = ['email_codes'];

  constructor(private readonly db: Db) {
    super();
  }

  /** Codes are credentials, and stay out of an archive. */
  export() {
    return Promise.resolve({});
  }

  erase(userId: string, limit: number): Promise<number> {
    const theirs = sql`account_id = ${userId} OR email = (SELECT email FROM accounts WHERE id = ${userId})`;
    return this.db.deleteSome('email_codes', theirs, limit);
  }
}
