import { isDeepStrictEqual } from 'node:util';
import {
  foldText,
  VENUE_LIMITS,
  type CreateVenueDto,
  type EditVenueDto,
  type GeoPoint,
  type VenueDetail,
} from '@cuetown/contract';
import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Contributions } from '../common/contributions/contributions.service.js';
import { Db } from '../common/db.service.js';
import { forbidden, notFound, Refusal, refuseField } from '../common/refusal.js';
import { Secrets } from '../common/secrets.service.js';
import { Visibility } from '../users/visibility.service.js';
import { VenueEntity } from './entities/venue.entity.js';
import { toColumns } from './venue-columns.js';
import { VenueUser } from './venue-user.js';
import { VenuesService } from './venues.service.js';
import { toVenue } from './venues.sql.js';

const moves = ({ point }: EditVenueDto, from: GeoPoint) =>
  !!point && (point.lat !== from.lat || point.lon !== from.lon);

@Injectable()
export class VenueEditing {
  constructor(
    private readonly db: Db,
    private readonly secrets: Secrets,
    private readonly contributions: Contributions,
    private readonly visibility: Visibility,
    private readonly venues: VenuesService,
  ) {}

  create(authorId: string, dto: CreateVenueDto): Promise<VenueDetail> {
    const id = this.secrets.creationId(authorId, dto.clientId);
    const columns = { ...toColumns(id, dto), id, sourceOsmId: dto.sourceOsmId, createdBy: authorId };
    return this.db.transaction(async () => {
      if (!(await this.visibility.hold(authorId))) throw notFound('player');
      await this.refuseDuplicate(id, dto.name, dto.point);
      await this.db.insertOnce(VenueEntity, columns);
      return this.venues.detail(authorId, id);
    });
  }

  edit(authorId: string, id: string, dto: EditVenueDto): Promise<VenueDetail> {
    return this.db.transaction(async () => {
      const venue = await this.lockOwn(authorId, id);
      if (moves(dto, venue) && (await this.isUsed(id, authorId)))
        throw refuseField(
          403,
          'venue_in_use',
          'point',
          'Other people use this venue, so only a moderator can move it',
        );
      await this.correct(id, dto);
      return this.venues.detail(authorId, id);
    });
  }

  /** Changes any venue, its point included, as a moderator may. */
  correct(id: string, dto: EditVenueDto): Promise<void> {
    return this.db.transaction(async () => {
      const before = await this.lock(id);
      if (!before) throw notFound('venue');
      const columns = toColumns(id, dto);
      const venue = { ...before, ...columns };
      if (isDeepStrictEqual(toVenue(venue), toVenue(before))) return;
      await this.refuseDuplicate(id, venue.name, venue);
      // Nobody has confirmed the new details.
      await this.db.orm.update(VenueEntity, id, { ...columns, confirmedAt: null });
      if (!moves(dto, before)) return;
      for (const feature of this.contributions.of(VenueUser)) await feature.onVenueMoved?.(venue, before);
    });
  }

  async confirm(viewerId: string, id: string): Promise<VenueDetail> {
    await this.db.orm.update(VenueEntity, id, { confirmedAt: new Date() });
    return this.venues.detail(viewerId, id);
  }

  /** Deletes an author's venues. One that an event, a team or a business uses stays, and loses only its author. */
  remove(authorId: string, ids: string[]): Promise<void> {
    return this.db.transaction(async () => {
      const unused = [];
      for (const id of [...ids].sort()) {
        await this.lockOwn(authorId, id);
        if (!(await this.isUsed(id))) unused.push(id);
      }
      await this.db.rows(sql`DELETE FROM venues WHERE id = ANY(${unused})`);
      await this.db.rows(sql`UPDATE venues SET created_by = NULL WHERE id = ANY(${ids})`);
    });
  }

  /** Removes a venue whatever uses it, as a moderator may. One that is already gone is no error. */
  takeDown(id: string): Promise<void> {
    return this.db.transaction(async () => {
      if (!(await this.lock(id))) return;
      for (const feature of this.contributions.of(VenueUser)) await feature.onVenueRemoved?.(id);
      await this.db.orm.delete(VenueEntity, id);
    });
  }

  /** The lock also makes whatever is about to refer to the venue wait, so its uses cannot grow meanwhile. */
  private lock(id: string): Promise<VenueEntity | null> {
    return this.db.orm.findOne(VenueEntity, { where: { id }, lock: { mode: 'pessimistic_write' } });
  }

  private async lockOwn(authorId: string, id: string): Promise<VenueEntity> {
    const venue = await this.lock(id);
    if (!venue) throw notFound('venue');
    if (venue.createdBy !== authorId) throw forbidden('Only the player who added this venue can change it');
    return venue;
  }

  private async isUsed(id: string, exceptBy?: string): Promise<boolean> {
    return (await this.db.row(sql`SELECT WHERE ${this.venues.isUsed(id, exceptBy)}`)) !== undefined;
  }

  private async refuseDuplicate(id: string, name: string, { lat, lon }: GeoPoint): Promise<void> {
    const nameKey = foldText(name);
    await this.db.lock(`venue-name:${nameKey}`);
    const [duplicates] = await this.venues.duplicatesOf([{ nameKey, lat, lon }]);
    const existing = duplicates?.find((venue) => venue.id !== id);
    if (!existing) return;
    const message = `${existing.name} is already on the map, within ${VENUE_LIMITS.duplicateMetres} m of this spot`;
    throw new Refusal(409, 'duplicate_venue', message, { existingVenueId: existing.id });
  }
}
