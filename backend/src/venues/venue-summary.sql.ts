import { raw, type Sql } from 'sql-template-tag';

/** Selects the venue whose id is in this column as one `VenueSummary` value, or null. */
export const venueOf = (column: string): Sql =>
  raw(`(SELECT json_build_object('id', place.id, 'name', place.name, 'type', place.type, 'address', place.address,
      'point', json_build_object('lat', place.lat, 'lon', place.lon), 'timeZone', place.time_zone)
    FROM venues place WHERE place.id = ${column})`);
