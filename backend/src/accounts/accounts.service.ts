import { Injectable } from '@nestjs/common';
import type { FindOptionsWhere } from 'typeorm';
import { Db } from '../common/db.service.js';
import { notFound } from '../common/refusal.js';
import { Account } from './entities/account.entity.js';

@Injectable()
export class AccountsService {
  constructor(private readonly db: Db) {}

  /** Reads an account and holds it to the end of the transaction, so changes to its sign-ins and status take turns. */
  async lock(where: FindOptionsWhere<Account>, refuse = () => notFound('account')): Promise<Account> {
    const account = await this.db.orm.findOne(Account, { where, lock: { mode: 'for_no_key_update' } });
    if (!account) throw refuse();
    return account;
  }
}
