import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Reportable, type Evidence } from '../common/contributions/reportable.js';
import { Db } from '../common/db.service.js';
import { notLeaving } from '../users/visibility.js';
import { BusinessesService } from './businesses.service.js';

@Injectable()
export class ReportableBusiness extends Reportable {
  readonly kind = 'business';

  constructor(
    private readonly db: Db,
    private readonly businesses: BusinessesService,
  ) {
    super();
  }

  async evidence(id: string): Promise<Evidence | undefined> {
    const found = await this.db.row<Pick<Evidence, 'authorId' | 'text'>>(sql`
      SELECT owner_id AS "authorId", concat_ws(chr(10), name, nullif(description, ''), nullif(contact_note, '')) AS text
      FROM businesses WHERE id = ${id} AND ${notLeaving('owner_id')}`);
    return found && { ...found, mediaIds: [], context: [] };
  }

  async takeDown(id: string): Promise<void> {
    await this.businesses.discard(sql`id = ${id}`);
  }
}
