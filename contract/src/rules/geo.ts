export interface GeoPoint {
  lat: number;
  lon: number;
}

export const EARTH_RADIUS_M = 6_371_008.8;

export const METRES_PER_DEGREE = (EARTH_RADIUS_M * Math.PI) / 180;

export const toRadians = (degrees: number): number => (degrees * Math.PI) / 180;

/** The great-circle distance. */
export function metresBetween(a: GeoPoint, b: GeoPoint): number {
  const north = Math.sin(toRadians(b.lat - a.lat) / 2);
  const east = Math.sin(toRadians(b.lon - a.lon) / 2);
  const halfChord = Math.sqrt(
    north ** 2 + Math.cos(toRadians(a.lat)) * Math.cos(toRadians(b.lat)) * east ** 2,
  );
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, halfChord));
}

/** Brings a longitude from a map that was panned around the globe back between -180 and 180. */
export function wrapLongitude(lon: number): number {
  return Math.abs(lon) <= 180 ? lon : ((((lon + 180) % 360) + 360) % 360) - 180;
}
