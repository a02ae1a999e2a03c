import { Field, type FieldRule } from '../rules/field.js';
import {
  choiceRule,
  Flag,
  Id,
  Latitude,
  Line,
  ListOf,
  Longitude,
  numberRule,
  OneOf,
  Point,
  Whole,
} from '../rules/fields.js';
import type { GeoPoint } from '../rules/geo.js';
import {
  GAME_TYPES,
  RadiusQuery,
  SEARCH_TEXT,
  type CreationDto,
  type ErrorReply,
  type GameType,
} from './common.js';
import { dayHoursRule, type WeeklyHours } from './opening-hours.js';
import { WEEKDAYS } from './users.js';

export * from './opening-hours.js';

export const VENUE_TYPES = ['hall', 'club', 'bar', 'training', 'other'] as const;
export type VenueType = (typeof VENUE_TYPES)[number];

export const TABLE_KINDS = ['pool7', 'pool8', 'pool9', 'englishPool', 'snooker', 'carom'] as const;
export type TableKind = (typeof TABLE_KINDS)[number];
export type TableCounts = Partial<Record<TableKind, number>>;

export const VENUE_LIMITS = {
  name: { min: 1, max: 100 },
  address: { max: 200 },
  rateNote: { max: 120 },
  tables: { max: 999 },
  osmId: { min: 1, max: 40 },
  /** Two venues of one name cannot be this close. */
  duplicateMetres: 50,
  /** A view that holds more venues than this is clustered. */
  mapPins: 60,
} as const;

export const countTables = (tables: TableCounts): number =>
  TABLE_KINDS.reduce((sum, kind) => sum + (typeof tables[kind] === 'number' ? tables[kind] : 0), 0);

const isRecord = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

/** An optional object with some of these keys. A key whose value is blank, zero or null is dropped. */
const SomeOf = (keys: readonly string[], { schema, fault, tidy = (value) => value }: FieldRule) =>
  Field(
    {
      schema: { type: 'object', properties: Object.fromEntries(keys.map((key) => [key, schema])) },
      tidy(value) {
        if (!isRecord(value)) return value;
        const entries = Object.entries(value).map(([key, each]) => [key, each && tidy(each)] as const);
        return Object.fromEntries(entries.filter(([, each]) => each));
      },
      fault: (value, input) =>
        isRecord(value) && Object.keys(value).every((key) => keys.includes(key))
          ? Object.values(value)
              .map((each) => fault(each, input))
              .find(Boolean)
          : `Send an object with any of: ${keys.join(', ')}`,
    },
    { optional: true },
  );

class OptionalVenueDto {
  @Line(VENUE_LIMITS.address, { optional: true }) address?: string;
  @ListOf(choiceRule(GAME_TYPES), { max: GAME_TYPES.length }, { optional: true }) gameTypes?: GameType[];
  @SomeOf(TABLE_KINDS, numberRule(VENUE_LIMITS.tables, true)) tables?: TableCounts;
  /** All tables, those of no known kind included. Without it, `tables` is added up. */
  @Whole(VENUE_LIMITS.tables, {
    nullable: true,
    also(count, { tables }) {
      const listed = isRecord(tables) ? countTables(tables) : 0;
      return count < listed && `The kinds of table add up to ${listed}. Enter at least that, or nothing.`;
    },
  })
  tablesCount?: number | null;
  @Line(VENUE_LIMITS.rateNote, { optional: true }) rateNote?: string;
  @SomeOf(WEEKDAYS, dayHoursRule) hours?: WeeklyHours;
}

const Name = (optional: boolean) => Line(VENUE_LIMITS.name, { optional, missing: 'Enter its name' });

export class CreateVenueDto extends OptionalVenueDto implements CreationDto {
  @Id({ optional: true }) clientId?: string;
  @Name(false) name!: string;
  @OneOf(VENUE_TYPES) type!: VenueType;
  @Point({ missing: 'Place the pin on the map' }) point!: GeoPoint;
  @Line(VENUE_LIMITS.osmId, { nullable: true }) sourceOsmId?: string | null;
}

export class EditVenueDto extends OptionalVenueDto {
  @Name(true) name?: string;
  @OneOf(VENUE_TYPES, { optional: true }) type?: VenueType;
  @Point({ optional: true }) point?: GeoPoint;
}

export interface VenueFilter {
  type?: VenueType;
  gameType?: GameType;
  tableKind?: TableKind;
  openNow?: boolean;
}

export class NearbyVenuesQuery extends RadiusQuery implements VenueFilter {
  @OneOf(VENUE_TYPES, { optional: true }) type?: VenueType;
  @OneOf(GAME_TYPES, { optional: true }) gameType?: GameType;
  @OneOf(TABLE_KINDS, { optional: true }) tableKind?: TableKind;
  @Flag({ optional: true }) openNow?: boolean;
  /** Part of a name. */
  @Line(SEARCH_TEXT, { optional: true }) q?: string;
}

/** `west` is greater than `east` when the view crosses the date line. */
export class VenueMapQuery implements VenueFilter {
  @Longitude() west!: number;
  @Latitude() south!: number;
  @Longitude() east!: number;
  @Latitude({
    also: (north, { south }) => typeof south === 'number' && north < south && 'Send north above south',
  })
  north!: number;
  @OneOf(VENUE_TYPES, { optional: true }) type?: VenueType;
  @OneOf(GAME_TYPES, { optional: true }) gameType?: GameType;
  @OneOf(TABLE_KINDS, { optional: true }) tableKind?: TableKind;
  @Flag({ optional: true }) openNow?: boolean;
}

/** A venue as an event, a team or a business names it. */
export interface VenueSummary {
  id: string;
  name: string;
  type: VenueType;
  point: GeoPoint;
  address: string;
  timeZone: string;
}

export interface Venue extends VenueSummary {
  gameTypes: GameType[];
  tables: TableCounts;
  tablesCount: number | null;
  rateNote: string;
  hours: WeeklyHours;
  /** When a player last said that these details are right. */
  confirmedAt: string | null;
}

export interface NearbyVenue extends Venue {
  distanceMetres: number;
}

export interface VenueDetail extends Venue {
  sourceOsmId: string | null;
  /** Only its author is told who added a venue, since that says where someone plays. */
  createdBy: string | null;
  createdAt: string;
  /** The viewer is its author, and nobody else's event, team or business uses it. */
  canMove: boolean;
  playsHere: boolean;
  /** The regulars whom the viewer can see. */
  regularCount: number;
}

export interface VenueCluster {
  /** The middle of its venues. */
  point: GeoPoint;
  count: number;
}

export interface VenueMap {
  venues: Venue[];
  clusters: VenueCluster[];
}

/** A place from OpenStreetMap that nobody has added. */
export interface VenueSuggestion {
  id: string;
  sourceOsmId: string;
  name: string;
  point: GeoPoint;
  distanceMetres: number;
}

export interface DuplicateVenueReply extends ErrorReply {
  code: 'duplicate_venue';
  existingVenueId: string;
}
