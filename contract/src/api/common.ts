import { Id, Latitude, Line, Longitude, Whole } from '../rules/fields.js';

export const GAME_TYPES = [
  'eightBall',
  'nineBall',
  'snooker',
  'carambola',
  'league',
  'tournament',
  'bar',
  'other',
] as const;
export type GameType = (typeof GAME_TYPES)[number];

/** The radii that the app offers. The API takes any whole number up to the last. */
export const RADII_KM = [5, 10, 25, 50] as const;
export type RadiusKm = (typeof RADII_KM)[number];
export const DEFAULT_RADIUS_KM = 25;

export const PAGE_SIZE = { min: 1, usual: 20, max: 50 } as const;
export const SEARCH_TEXT = { max: 80 } as const;

/** How long the author of a deleted post, comment or listing can bring it back. */
export const UNDO_SECONDS = 30;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** A page of a search by distance. When nothing is in range, it names the next radius that has results. */
export interface NearbyPage<Item> extends Page<Item> {
  widerRadiusKm?: RadiusKm;
}

export interface ErrorReply {
  statusCode: number;
  code: string;
  message: string;
  fields?: Record<string, string>;
}

export class PageQuery {
  @Whole(PAGE_SIZE, { optional: true }) limit?: number;
  @Line({ min: 1, max: 1000 }, { optional: true }) cursor?: string;
}

const BOTH = 'Send lat and lon together';

/** Where distances start. Without a point they start at the viewer's home area. */
export class OriginQuery extends PageQuery {
  @Latitude({ optional: true, also: (_, query) => query.lon === undefined && BOTH }) lat?: number;
  @Longitude({ optional: true, also: (_, query) => query.lat === undefined && BOTH }) lon?: number;
}

export class RadiusQuery extends OriginQuery {
  @Whole({ min: 1, max: Math.max(...RADII_KM) }, { optional: true }) radiusKm?: number;
}

export class CreationDto {
  /** Any UUID. Sending it again returns the first result and creates nothing. */
  @Id({ optional: true }) clientId?: string;
}
