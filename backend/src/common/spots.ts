import { EARTH_RADIUS_M, toRadians, type GeoPoint } from '@cuetown/contract';
import sql, { raw, type Sql } from 'sql-template-tag';

const TIE_BREAK_M = 0.02;

function earthCentred({ lat, lon }: GeoPoint): number[] {
  const fromAxis = EARTH_RADIUS_M * Math.cos(toRadians(lat));
  return [
    fromAxis * Math.cos(toRadians(lon)),
    fromAxis * Math.sin(toRadians(lon)),
    EARTH_RADIUS_M * Math.sin(toRadians(lat)),
  ];
}

/**
 * A point in earth-centred metres, where straight-line order equals great-circle order, across the poles and the date
 * line too. The row's id shifts it by a centimetre or two, so an index can page through thousands of rows at one point.
 */
export function toSpot(point: GeoPoint, id: string): number[] {
  const digits = id.slice(-12);
  return earthCentred(point).map(
    (metres, axis) => metres + (parseInt(digits.slice(axis * 4, axis * 4 + 4), 16) / 0xffff) * TIE_BREAK_M,
  );
}

/** The straight-line metres from a spot column to a point. */
export const chordTo = (column: string, point: GeoPoint): Sql =>
  sql`(${raw(column)} <-> ${`(${earthCentred(point).join()})`}::cube)`;

/** An indexable test that a spot column is within a great-circle distance, give or take its tie-break. */
export function spotWithin(column: string, point: GeoPoint, metres: number): Sql {
  const chord = 2 * EARTH_RADIUS_M * Math.sin(metres / (2 * EARTH_RADIUS_M)) + 2 * TIE_BREAK_M;
  const corner = (shift: number) =>
    `(${earthCentred(point)
      .map((axis) => axis + shift)
      .join()})`;
  return sql`(${raw(column)} <@ ${`${corner(-chord)},${corner(chord)}`}::cube AND ${chordTo(column, point)} <= ${chord})`;
}
