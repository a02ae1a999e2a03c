import { DateTime } from 'luxon';
import { CalendarDate, Id, Instant, Line, OneOf, Prose, Whole } from '../rules/fields.js';
import type { BusinessSummary } from './businesses.js';
import { GAME_TYPES, RadiusQuery, type CreationDto, type GameType } from './common.js';
import type { PlayerSummary } from './users.js';
import type { VenueSummary } from './venues.js';

export type EventStatus = 'scheduled' | 'cancelled' | 'finished';

export type Attendance = 'going' | 'waiting' | 'removed';

export const EVENT_LIMITS = {
  title: { min: 1, max: 100 },
  entryNote: { max: 200 },
  description: { max: 2000 },
  capacity: { min: 1, max: 10_000 },
  repeatWeeks: { min: 1, max: 26 },
  days: 31,
} as const;

/** A weekend is the Saturday and Sunday that end a week. */
export const EVENT_DAYS = ['today', 'tomorrow', 'thisWeekend', 'nextWeekend'] as const;
export type EventDay = (typeof EVENT_DAYS)[number];

export const faultOfStart = (startsAt: Date): string | false =>
  startsAt <= new Date() && 'The start must be in the future';

export function faultOfEnd(startsAt: Date, endsAt: Date): string | false {
  if (endsAt <= startsAt) return 'The end must be after the start';
  const { days } = EVENT_LIMITS;
  const latest = DateTime.fromJSDate(startsAt, { zone: 'utc' }).plus({ days }).toJSDate();
  return endsAt > latest && `An event can last at most ${days} days`;
}

const Title = (optional: boolean) => Line(EVENT_LIMITS.title, { optional, missing: 'Enter a title' });

const VenueId = (optional: boolean) => Id({ optional, missing: 'Choose a venue' });

const End = (optional: boolean) =>
  Instant({
    optional,
    also: (end, { startsAt }) =>
      typeof startsAt === 'string' && faultOfEnd(new Date(startsAt), new Date(end)),
  });

class OptionalEventDto {
  /** Without one, there is a seat for everyone. */
  @Whole(EVENT_LIMITS.capacity, { nullable: true }) capacity?: number | null;
  @Line(EVENT_LIMITS.entryNote, { optional: true }) entryNote?: string;
  @Prose(EVENT_LIMITS.description, { optional: true }) description?: string;
}

export class CreateEventDto extends OptionalEventDto implements CreationDto {
  @Id({ optional: true }) clientId?: string;
  @Title(false) title!: string;
  @OneOf(GAME_TYPES) gameType!: GameType;
  @Instant({ also: (start) => faultOfStart(new Date(start)) }) startsAt!: string;
  @End(false) endsAt!: string;
  @VenueId(false) venueId!: string;
  /** One of the organiser's businesses, whose badge the event then carries. */
  @Id({ nullable: true }) businessId?: string | null;
  /** The number of dates in a weekly series, the first included. */
  @Whole(EVENT_LIMITS.repeatWeeks, { optional: true }) repeatWeeks?: number;
}

export class EditEventDto extends OptionalEventDto {
  @Title(true) title?: string;
  @OneOf(GAME_TYPES, { optional: true }) gameType?: GameType;
  @Instant({ optional: true }) startsAt?: string;
  @End(true) endsAt?: string;
  @VenueId(true) venueId?: string;
}

const CANCEL_SCOPES = ['thisDate', 'fromThisDate'] as const;
export type CancelScope = (typeof CANCEL_SCOPES)[number];

export class CancelEventDto {
  /** How much of a series to cancel. */
  @OneOf(CANCEL_SCOPES, { optional: true }) scope?: CancelScope;
}

export class NearbyEventsQuery extends RadiusQuery {
  @OneOf(GAME_TYPES, { optional: true }) gameType?: GameType;
  @OneOf(EVENT_DAYS, { optional: true }) day?: EventDay;
  @CalendarDate({ optional: true, also: (_, query) => !!query.day && 'Send day or date, not both' })
  date?: string;
}

export interface EventSummary {
  id: string;
  /** `null` once their account is purged, and on a business's event when a block hides them. */
  organizerUserId: string | null;
  businessId: string | null;
  business: BusinessSummary | null;
  title: string;
  gameType: GameType;
  startsAt: string;
  endsAt: string;
  /** The venue's date on which it starts or, for one that runs into the days asked for, the first of those. */
  day: string;
  venueId: string;
  venue: VenueSummary;
  /** In the list by distance. */
  distanceMetres?: number;
  capacity: number | null;
  entryNote: string;
  description: string;
  status: EventStatus;
  participantCount: number;
  /** Shared by the dates of a weekly series. */
  seriesId: string | null;
  /** The viewer's own. */
  attendance: Attendance | null;
}

export interface EventDetail extends EventSummary {
  organizer: PlayerSummary | null;
  waitingCount: number;
  /** The viewer's place on the waiting list, from 1. */
  waitingPlace: number | null;
  /** How many dates of its series are still to come after this one. */
  laterDates: number;
}

export interface RosterEntry extends PlayerSummary {
  attendance: Exclude<Attendance, 'removed'>;
}

export interface EventServerEvents {
  'event:cancelled': { eventId: string; title: string };
  /** Sent to the organiser, the waiting list and any seated or removed player when the participants may have changed. */
  'event:roster': { eventId: string };
}
