import type { GeoPoint } from '@cuetown/contract';
import { create } from 'zustand';
import { createAccountStore } from './accountStore';

export interface BrowsedCity {
  id: string;
  name: string;
  /** Its region and country. */
  area: string;
  point: GeoPoint;
}

export type Place = { kind: 'position' } | { kind: 'home' } | { kind: 'city'; city: BrowsedCity };

/** The place that every list starts from. */
export const usePlaceStore = createAccountStore<{ place: Place; recentCities: BrowsedCity[] }>('place', {
  place: { kind: 'position' },
  recentCities: [],
});

/** The last fix, in memory only: `undefined` until it is first sought, `null` when there is none. */
export const usePositionStore = create<{ position?: GeoPoint | null }>(() => ({}));
