import { EARTH_RADIUS_M, toRadians, wrapLongitude } from '@cuetown/contract';

export const NEW_YORK = { lat: 40.7143, lon: -74.006 };

/** The point that lies this far from another, along a compass bearing. */
export function away(from, metres: number, bearingDegrees = 0) {
  const [lat, bearing, angle] = [toRadians(from.lat), toRadians(bearingDegrees), metres / EARTH_RADIUS_M];
  const to = Math.asin(Math.sin(lat) * Math.cos(angle) + Math.cos(lat) * Math.sin(angle) * Math.cos(bearing));
  const turn = Math.atan2(
    Math.sin(bearing) * Math.sin(angle) * Math.cos(lat),
    Math.cos(angle) - Math.sin(lat) * Math.sin(to),
  );
  return { lat: to / toRadians(1), lon: wrapLongitude(from.lon + turn / toRadians(1)) };
}

let towns = 0;

/** A point over 150 km from any that was given out before, so that tests which share a database do not meet. */
export function newTown() {
  towns += 1;
  return { lat: -30 + 2 * (towns % 30), lon: 14 + 2 * Math.floor(towns / 30) };
}
