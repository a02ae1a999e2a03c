import { DateTime } from 'luxon';
import { CalendarDate, Id, OneOf, Prose, Whole } from '../rules/fields.js';
import { GAME_TYPES, PageQuery, type CreationDto, type GameType } from './common.js';

export const PRACTICE_LIMITS = {
  minutes: { min: 1, max: 600 },
  drillNote: { max: 1000 },
  shots: { max: 10_000 },
} as const;

export const pottedFault = (potted: number | null, { attempts }: { attempts?: unknown }): string | false =>
  typeof attempts === 'number' && (potted ?? 0) > attempts && 'Potted cannot be more than attempts';

/** The server does not know the phone's time zone, so a date is in the future only if no zone has reached it. */
const EASTERNMOST_ZONE = 'UTC+14';

const PracticeDate = (optional: boolean) =>
  CalendarDate({
    optional,
    also: (date) =>
      DateTime.fromISO(date, { zone: EASTERNMOST_ZONE }).toMillis() > Date.now() &&
      'Choose today or an earlier date',
  });

class OptionalPracticeDto {
  @Prose(PRACTICE_LIMITS.drillNote, { optional: true }) drillNote?: string;
  @Whole(PRACTICE_LIMITS.shots, { nullable: true }) attempts?: number | null;
  @Whole(PRACTICE_LIMITS.shots, { nullable: true, also: pottedFault }) potted?: number | null;
}

export class LogPracticeDto extends OptionalPracticeDto implements CreationDto {
  @Id({ optional: true }) clientId?: string;
  @PracticeDate(false) date!: string;
  @OneOf(GAME_TYPES) gameType!: GameType;
  @Whole(PRACTICE_LIMITS.minutes) minutes!: number;
}

export class EditPracticeDto extends OptionalPracticeDto {
  @PracticeDate(true) date?: string;
  @OneOf(GAME_TYPES, { optional: true }) gameType?: GameType;
  @Whole(PRACTICE_LIMITS.minutes, { optional: true }) minutes?: number;
}

export class PracticeWeeksQuery extends PageQuery {
  /** Starts the list at the week of this date. The app sends the phone's own today. */
  @CalendarDate({ optional: true }) until?: string;
}

export interface PracticeSession {
  id: string;
  userId: string;
  date: string;
  gameType: GameType;
  minutes: number;
  drillNote: string;
  attempts: number | null;
  potted: number | null;
  createdAt: string;
}

export interface PracticeWeek {
  /** The date of its Monday. */
  id: string;
  minutes: number;
  sessionCount: number;
}
