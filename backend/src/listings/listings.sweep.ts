import { Injectable } from '@nestjs/common';
import { Sweep } from '../common/contributions/sweep.js';
import { Db } from '../common/db.service.js';
import { dueForErasure, inBatches } from '../common/deletion.js';

@Injectable()
export class ListingsSweep extends Sweep {
  constructor(private readonly db: Db) {
    super();
  }

  run(): Promise<void> {
    return inBatches((limit) => this.db.deleteSome('listings', dueForErasure('deleted_at'), limit));
  }
}
