import { metresBetween, type GeoPoint } from '@cuetown/contract';
import sql, { type Sql } from 'sql-template-tag';
import type { Db } from './db.service.js';
import { spotWithin } from './spots.js';

interface CountOptions {
  /** Selects `spot`, `lat` and `lon`. */
  rows: Sql;
  origin: GeoPoint;
  radiusMetres: number;
  maxCount: number;
}

/** Counts the rows that `Nearest.page` lists for the same `origin` and radius, up to `maxCount`. */
export async function countNearby(db: Db, { rows, origin, radiusMetres, maxCount }: CountOptions) {
  const candidates = await db.rows<GeoPoint>(sql`
    SELECT lat, lon FROM (${rows}) candidates WHERE ${spotWithin('spot', origin, radiusMetres)} LIMIT ${maxCount}`);
  // `spotWithin` has a tolerance of a few centimetres.
  return candidates.filter((point) => metresBetween(origin, point) <= radiusMetres).length;
}
