import type { GeoPoint } from '@cuetown/contract';
import { create } from 'zustand';
import type { City } from '../utils/cities';
import { createAccountStore } from './accountStore';

export type Place = { kind: 'position' } | { kind: 'home' } | { kind: 'city'; city: City };

const MOST_RECENT_CITIES = 6;

/** The place that every list starts from. */
export const usePlaceStore = createAccountStore<{ place: Place; recentCities: City[] }>('place', {
  place: { kind: 'position' },
  recentCities: [],
});

export function browse(place: Place): void {
  usePlaceStore.setState(({ recentCities }) => {
    if (place.kind !== 'city') return { place };
    const others = recentCities.filter(({ id }) => id !== place.city.id);
    return { place, recentCities: [place.city, ...others].slice(0, MOST_RECENT_CITIES) };
  });
}

/** The last fix, in memory only: `undefined` until it is first sought, `null` when there is none. */
export const usePositionStore = create<{ position?: GeoPoint | null }>(() => ({}));
