import { METRES_PER_DEGREE, toRadians, wrapLongitude } from '@cuetown/contract';
import type { MapBounds, MapCamera } from './map';

/** Where a Mercator map ends. */
const LAST_LATITUDE = 85;

const kmPerDegreeEast = (lat: number) => (METRES_PER_DEGREE / 1000) * Math.cos(toRadians(lat));

/** A strip as wide as the camera's span and so thin that its width alone decides the zoom. */
export function regionOf({ centre, spanKm }: MapCamera) {
  const latitude = Math.max(-LAST_LATITUDE, Math.min(LAST_LATITUDE, centre.lat));
  const longitudeDelta = Math.min(180, spanKm / kmPerDegreeEast(latitude));
  return { latitude, longitude: centre.lon, latitudeDelta: longitudeDelta / 100, longitudeDelta };
}

/** What a map shows, from its edges. Across the date line, some maps wrap them and others count on past 180. */
export function viewOf({ west, south, east, north }: MapBounds): MapCamera & { bounds: MapBounds } {
  const width = east < west ? east - west + 360 : east - west;
  const centre = { lat: (south + north) / 2, lon: wrapLongitude(west + width / 2) };
  const sides =
    width >= 360 ? { west: -180, east: 180 } : { west: wrapLongitude(west), east: wrapLongitude(east) };
  return { centre, spanKm: width * kmPerDegreeEast(centre.lat), bounds: { ...sides, south, north } };
}
