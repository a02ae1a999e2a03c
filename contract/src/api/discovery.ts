import { Flag, Line, OneOf } from '../rules/fields.js';
import { GAME_TYPES, RadiusQuery, SEARCH_TEXT, type GameType } from './common.js';
import { SKILLS, type Skill } from './users.js';

export class NearbyPlayersQuery extends RadiusQuery {
  @OneOf(GAME_TYPES, { optional: true }) gameType?: GameType;
  @OneOf(SKILLS, { optional: true }) skill?: Skill;
  @Flag({ optional: true }) upForGame?: boolean;
  /** Part of a name. */
  @Line(SEARCH_TEXT, { optional: true }) q?: string;
}

/** Tonight's counts stop here, which the app shows as "99+". */
export const TONIGHT_COUNT_LIMIT = 100;

export interface Tonight {
  playersUpForGame: number;
  eventsToday: number;
  placesOpen: number;
}
