import { choiceRule, Flag, Id, Instant, Line, ListOf, OneOf, Point, Prose } from '../rules/fields.js';
import type { GeoPoint } from '../rules/geo.js';
import { GAME_TYPES, type GameType } from './common.js';
import { MEDIA_LIMITS } from './media.js';
import { NOTICE_GROUPS, type NoticeGroup } from './notice-groups.js';

export const SKILLS = ['beginner', 'intermediate', 'advanced', 'pro'] as const;
export type Skill = (typeof SKILLS)[number];

export const WEEKDAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'] as const;
export type Weekday = (typeof WEEKDAYS)[number];

export type UserStatus = 'active' | 'suspended' | 'deleting';

export const PROFILE_LIMITS = {
  displayName: { min: 2, max: 40 },
  homeLabel: { max: 120 },
  bio: { max: 300 },
  rating: { max: 30 },
  upForGameNote: { max: 120 },
  upForGameHours: 24,
} as const;

const DisplayName = (optional: boolean) =>
  Line(PROFILE_LIMITS.displayName, { optional, missing: 'Enter a name' });

const Games = (optional: boolean) =>
  ListOf(
    choiceRule(GAME_TYPES),
    { min: 1, max: GAME_TYPES.length },
    { optional, missing: 'Choose at least one game' },
  );

class OptionalProfileDto {
  /** An upload's `url`. */
  @Line(MEDIA_LIMITS.url, { nullable: true }) photoUrl?: string | null;
  /** The owner's own name for their home area. Nobody else reads it. */
  @Line(PROFILE_LIMITS.homeLabel, { optional: true }) homeLabel?: string;
  @Flag({ optional: true }) discoverable?: boolean;
  @Prose(PROFILE_LIMITS.bio, { optional: true }) bio?: string;
  @Line(PROFILE_LIMITS.rating, { optional: true }) rating?: string;
  @ListOf(choiceRule(WEEKDAYS), { max: WEEKDAYS.length }, { optional: true }) playDays?: Weekday[];
  @ListOf(choiceRule(NOTICE_GROUPS), { max: NOTICE_GROUPS.length }, { optional: true })
  mutedNotices?: NoticeGroup[];
}

export class SetUpProfileDto extends OptionalProfileDto {
  @DisplayName(false) displayName!: string;
  @Games(false) gameTypes!: GameType[];
  @OneOf(SKILLS) skill!: Skill;
  @Point() homePoint!: GeoPoint;
}

export class EditProfileDto extends OptionalProfileDto {
  @DisplayName(true) displayName?: string;
  @Games(true) gameTypes?: GameType[];
  @OneOf(SKILLS, { optional: true }) skill?: Skill;
  @Point({ optional: true }) homePoint?: GeoPoint;
}

export class UpForGameDto {
  @Instant({
    also(until) {
      const hours = (Date.parse(until) - Date.now()) / 3_600_000;
      const { upForGameHours } = PROFILE_LIMITS;
      return (
        (hours <= 0 || hours > upForGameHours) && `Choose a time within the next ${upForGameHours} hours`
      );
    },
  })
  until!: string;
  @Line(PROFILE_LIMITS.upForGameNote, { optional: true }) note?: string;
}

export class OtherPlayerDto {
  @Id() userId!: string;
}

export interface UpForGame {
  until: string;
  note: string;
}

/** A player as an author, a member or a row in a list. */
export interface PlayerSummary {
  id: string;
  displayName: string;
  photoUrl: string | null;
  thumbnailUrl: string | null;
}

export interface PlayerCard extends PlayerSummary {
  gameTypes: GameType[];
  skill: Skill;
  rating: string;
  playDays: Weekday[];
  upForGame: UpForGame | null;
  /** Whole kilometres to their home area; `null` while they are not discoverable. */
  distanceKm: number | null;
}

export type ConnectionState = 'none' | 'sent' | 'received' | 'connected';

export interface PlayerProfile extends PlayerCard {
  bio: string;
  connection: ConnectionState;
}

export interface MyProfile extends Omit<PlayerCard, 'distanceKm'> {
  authId: string;
  email: string;
  emailProven: boolean;
  hasPassword: boolean;
  status: UserStatus;
  readOnly: boolean;
  bio: string;
  homePoint: GeoPoint;
  homeLabel: string;
  discoverable: boolean;
  mutedNotices: NoticeGroup[];
  createdAt: string;
}

export interface Block {
  id: string;
  blockerId: string;
  blockedId: string;
  /** Their name when they were blocked. */
  displayName: string;
  createdAt: string;
}

export interface AccountServerEvents {
  /** The account was suspended or reinstated. */
  'account:update': { readOnly: boolean };
}
