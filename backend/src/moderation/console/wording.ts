import type {
  GameType,
  ReportReason,
  ReportTargetKind,
  TableKind,
  VenueType,
  Weekday,
} from '@cuetown/contract';
import { DateTime } from 'luxon';
import type { ModeratorAction } from '../entities/log-entry.entity.js';

const inUtc = (date: Date) => DateTime.fromJSDate(date, { zone: 'utc' }).setLocale('en-GB');

/** What the page after an action says. */
export const OUTCOMES = {
  dismiss: 'Report dismissed.',
  remove: 'Content removed.',
  suspend: 'Account suspended.',
  removeAndSuspend: 'Content removed and account suspended.',
  reinstate: 'Account reinstated.',
  delete: 'Account deleted.',
  correct: 'Venue saved.',
  removeVenue: 'Venue removed.',
};

/** The console's names for stored values. */
export const words = {
  date: (date: Date) => inUtc(date).toFormat('d LLL yyyy'),
  time: (date: Date) => inUtc(date).toFormat("d LLL yyyy, HH:mm 'UTC'"),
  kind: (kind: ReportTargetKind) => (kind === 'user' ? 'profile' : kind),
  reasons: {
    wrongDetails: 'Wrong details',
    closedDown: 'Closed down',
    spam: 'Spam',
    abuse: 'Abuse',
    scam: 'Scam',
    other: 'Something else',
  } satisfies Record<ReportReason, string>,
  removals: {
    user: 'Its photo, bio, rating and note go for good, and its name becomes "Player".',
    post: 'It goes for good, with its comments and files.',
    comment: 'It goes for good.',
    listing: 'It goes for good, with its photos.',
    event: 'It goes for good. If it is upcoming, its players are told that it is cancelled.',
    message: 'Both people see "Message deleted" in its place.',
    venue: 'It leaves the map for good, and its upcoming events are cancelled with notice.',
    team: 'It goes for good, with its roster.',
    business: 'It goes for good with its updates, and its upcoming events are cancelled.',
  } satisfies Record<ReportTargetKind, string>,
  actions: {
    dismiss: 'Dismissed a report on',
    remove: 'Removed',
    suspend: 'Suspended',
    reinstate: 'Reinstated',
    delete: 'Deleted',
    correct: 'Corrected',
    move: 'Moved',
  } satisfies Record<ModeratorAction, string>,
  venueTypes: {
    hall: 'Hall',
    club: 'Club',
    bar: 'Bar',
    training: 'Training spot',
    other: 'Other',
  } satisfies Record<VenueType, string>,
  games: {
    eightBall: '8-ball',
    nineBall: '9-ball',
    snooker: 'Snooker',
    carambola: 'Carambola',
    league: 'League',
    tournament: 'Tournament',
    bar: 'Bar pool',
    other: 'Other',
  } satisfies Record<GameType, string>,
  tables: {
    pool7: '7 ft pool',
    pool8: '8 ft pool',
    pool9: '9 ft pool',
    englishPool: 'English pool',
    snooker: 'Snooker',
    carom: 'Carom',
  } satisfies Record<TableKind, string>,
  days: {
    mon: 'Monday',
    tue: 'Tuesday',
    wed: 'Wednesday',
    thu: 'Thursday',
    fri: 'Friday',
    sat: 'Saturday',
    sun: 'Sunday',
  } satisfies Record<Weekday, string>,
};
