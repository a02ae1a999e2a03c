import { foldText, openSpans, type EditVenueDto, type GeoPoint } from '@cuetown/contract';
import { find as findZones, setCache } from 'geo-tz/all';
import { toSpot } from '../common/spots.js';
import type { VenueEntity } from './entities/venue.entity.js';

const CACHED_BORDERS = 100;

/** Left to itself, geo-tz keeps every piece of border that it reads: 381 MB for the world. */
class BorderCache extends Map<string, unknown> {
  override set(key: string, border: unknown): this {
    if (this.size >= CACHED_BORDERS) this.clear();
    return super.set(key, border);
  }
}

setCache({ store: new BorderCache() });

/** PostgreSQL refuses to divide a number so small that the result would vanish. */
const flushTiny = (degrees: number) => (Math.abs(degrees) < Number.EPSILON ? 0 : degrees);

function placeColumns(id: string, given: GeoPoint) {
  const point = { lat: flushTiny(given.lat), lon: flushTiny(given.lon) };
  return { ...point, spot: toSpot(point, id), timeZone: findZones(point.lat, point.lon)[0] };
}

/** The columns for the fields that a request holds, with those that are derived from them. */
export function toColumns(id: string, dto: EditVenueDto): Partial<VenueEntity> {
  const { name, type, point, address, gameTypes, tables, tablesCount, rateNote, hours } = dto;
  const given = Object.entries({ name, type, address, gameTypes, tables, tablesCount, rateNote, hours });
  return {
    ...Object.fromEntries(given.filter(([, value]) => value !== undefined)),
    ...(name && { nameKey: foldText(name) }),
    ...(hours && {
      openMinutes: `{${openSpans(hours)
        .map((span) => `[${span.join()})`)
        .join()}}`,
    }),
    ...(point && placeColumns(id, point)),
  };
}
