import { Injectable } from '@nestjs/common';
import { Reportable, type Evidence } from '../common/contributions/reportable.js';
import { Db } from '../common/db.service.js';
import { VenueEntity } from './entities/venue.entity.js';
import { VenueEditing } from './venue-editing.service.js';

@Injectable()
export class VenuesReportable extends Reportable {
  readonly kind = 'venue';

  constructor(
    private readonly db: Db,
    private readonly editing: VenueEditing,
  ) {
    super();
  }

  async evidence(id: string): Promise<Evidence | undefined> {
    const venue = await this.db.orm.findOneBy(VenueEntity, { id });
    if (!venue) return undefined;
    const text = [venue.name, venue.address, venue.rateNote].filter(Boolean).join('\n');
    return { authorId: venue.createdBy, text, mediaIds: [], context: [] };
  }

  takeDown(id: string): Promise<void> {
    return this.editing.takeDown(id);
  }
}
