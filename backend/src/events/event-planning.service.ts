import {
  faultOfEnd,
  faultOfStart,
  type CreateEventDto,
  type EditEventDto,
  type EventDetail,
} from '@cuetown/contract';
import { Injectable } from '@nestjs/common';
import { BusinessesService } from '../businesses/businesses.service.js';
import { Db } from '../common/db.service.js';
import { notFound, refuseField } from '../common/refusal.js';
import { Secrets } from '../common/secrets.service.js';
import { NoticesService } from '../notifications/notices.service.js';
import { Visibility } from '../users/visibility.service.js';
import { VenueEntity } from '../venues/entities/venue.entity.js';
import { holdLinkedVenue } from '../venues/linked-venue.js';
import { EventEntity } from './entities/event.entity.js';
import { EventNews } from './event-news.service.js';
import { assertScheduled, EventsService } from './events.service.js';
import { placed, weeksLater, type Times } from './schedule.js';
import { SeatsService } from './seats.service.js';

/** The rules for an edit that only the stored event can settle. One under way keeps its start, which is past. */
function assertFits(event: EventDetail, { startsAt, endsAt }: Times, capacity?: number | null): void {
  const faults = {
    startsAt: startsAt.toISOString() !== event.startsAt && faultOfStart(startsAt),
    endsAt: faultOfEnd(startsAt, endsAt) || (endsAt <= new Date() && 'The end must be in the future'),
  };
  for (const [field, fault] of Object.entries(faults))
    if (fault) throw refuseField(400, 'invalid_input', field, fault);
  if (capacity && capacity < event.participantCount) {
    const message = `${event.participantCount} players have joined, so keep at least that many seats`;
    throw refuseField(409, 'capacity_below_count', 'capacity', message);
  }
}

/** Creates and edits events. */
@Injectable()
export class EventPlanning {
  constructor(
    private readonly db: Db,
    private readonly secrets: Secrets,
    private readonly visibility: Visibility,
    private readonly notices: NoticesService,
    private readonly businesses: BusinessesService,
    private readonly events: EventsService,
    private readonly seats: SeatsService,
    private readonly news: EventNews,
  ) {}

  /** Answers the first date of a series. */
  create(
    organizerUserId: string,
    { clientId, repeatWeeks = 1, ...details }: CreateEventDto,
  ): Promise<EventDetail> {
    const id = this.secrets.creationId(organizerUserId, clientId);
    const times = { startsAt: new Date(details.startsAt), endsAt: new Date(details.endsAt) };
    return this.db.transaction(async () => {
      if (!(await this.visibility.hold(organizerUserId))) throw notFound('player');
      const venue = await this.holdVenue(details.venueId);
      if (details.businessId) await this.businesses.holdOwn(organizerUserId, details.businessId);
      const inWeek = (week: number) => ({
        ...details,
        ...placed(weeksLater(times, venue.timeZone, week), venue),
        organizerUserId,
        seriesId: repeatWeeks > 1 ? id : null,
      });
      const later = Array.from({ length: repeatWeeks - 1 }, (_, index) => inWeek(index + 1));
      if (await this.db.insertOnce(EventEntity, { ...inWeek(0), id }))
        await this.db.orm.insert(EventEntity, later);
      return this.events.read(organizerUserId, id);
    });
  }

  /** Changes one date, even in a series. */
  edit(organiserId: string, id: string, changes: EditEventDto): Promise<EventDetail> {
    return this.db.transaction(async () => {
      // A venue is locked before its events, as its own move or removal does.
      const newVenue = changes.venueId && (await this.holdVenue(changes.venueId));
      const before = await this.events.holdOwn(organiserId, id);
      assertScheduled(before);
      const times = {
        startsAt: new Date(changes.startsAt ?? before.startsAt),
        endsAt: new Date(changes.endsAt ?? before.endsAt),
      };
      assertFits(before, times, changes.capacity);
      const venue = newVenue || { ...before.venue, ...before.venue.point };
      await this.db.orm.update(EventEntity, id, { ...changes, ...placed(times, venue) });
      if (changes.title) await this.notices.renameSubject(id, changes.title);
      await this.seats.fill([id]);

      const after = await this.events.read(organiserId, id);
      if ((['startsAt', 'endsAt', 'venueId'] as const).some((field) => after[field] !== before[field]))
        await this.news.changed([id]);
      return after;
    });
  }

  /** Its move or removal waits for the transaction, and so finds the event. */
  private async holdVenue(id: string): Promise<VenueEntity> {
    await holdLinkedVenue(this.db, 'venueId', id);
    return this.db.orm.findOneByOrFail(VenueEntity, { id });
  }
}
