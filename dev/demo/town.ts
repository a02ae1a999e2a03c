import { createHash } from 'node:crypto';
import type { ApiClient } from '../api-client.js';

/** What each part of the demo builds with. Everything goes through the API; SQL only moves clocks. */
export interface Town {
  /** The signed-in player with this first name. */
  as(name: string): ApiClient & { id: string };
  sql(text: string, values?: unknown[]): Promise<unknown>;
  /** The id of a demo venue, business or team. */
  idOf(table: 'venues' | 'businesses' | 'teams', name: string): Promise<string | undefined>;
}

export const NEW_YORK_ZONE = 'America/New_York';

const digest = (seed: string) => createHash('md5').update(seed).digest('hex');

/** The same `clientId` for the same thing, so that seeding it again creates nothing. */
export const clientIdFor = (seed: string): string =>
  digest(seed).replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');

/** A number from 0 up to 1 that depends only on the seed. */
export const chance = (seed: string): number => parseInt(digest(seed).slice(0, 8), 16) / 2 ** 32;

export function pick<Item>(seed: string, items: readonly Item[], count: number): Item[] {
  return items
    .map((item, index) => ({ item, rank: chance(`${seed}:${index}`) }))
    .sort((one, other) => one.rank - other.rank)
    .slice(0, count)
    .map(({ item }) => item);
}
