import { Injectable } from '@nestjs/common';
import { LessThan } from 'typeorm';
import { Sweep } from '../common/contributions/sweep.js';
import { Db } from '../common/db.service.js';
import { User } from './entities/user.entity.js';

/** Reads already ignore an offer that has run out. Clearing it erases the note and keeps its index small. */
@Injectable()
export class UpForGameSweep extends Sweep {
  constructor(private readonly db: Db) {
    super();
  }

  async run(): Promise<void> {
    await this.db.orm.update(User, { upUntil: LessThan(new Date()) }, { upUntil: null, upNote: '' });
  }
}
