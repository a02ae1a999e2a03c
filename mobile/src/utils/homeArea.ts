import type { GeoPoint } from '@cuetown/contract';
import { DateTime } from 'luxon';
import { findCity, largestCityWithin, nearestCity, type City } from './cities';

export interface HomeArea {
  homePoint: GeoPoint;
  /** Empty where no city is near. */
  homeLabel: string;
}

const GREENWICH = { lat: 51.48, lon: 0 };
const WIDEST_PIN_VIEW_KM = 100;
/** The share of a phone's width that a fingertip may be off by. */
const FINGER_REACH = 0.07;

export const homeIn = ({ point, name }: City): HomeArea => ({ homePoint: point, homeLabel: name });

export const homeAt = (point: GeoPoint): HomeArea => ({
  homePoint: point,
  homeLabel: nearestCity(point)?.name ?? '',
});

/** Close in, a tap on the map means that spot. From far out, it means the city under the finger. */
export function homeTapped(point: GeoPoint, spanKm: number): HomeArea {
  const city = spanKm > WIDEST_PIN_VIEW_KM && largestCityWithin(point, spanKm * 1000 * FINGER_REACH);
  return city ? homeIn(city) : homeAt(point);
}

/** Where to open a map with no position: at the city that the phone's time zone is named after. */
export function guessWhereabouts(): GeoPoint {
  const [, ...place] = DateTime.local().zoneName.split('/');
  return findCity(place.pop() ?? '')?.point ?? GREENWICH;
}
