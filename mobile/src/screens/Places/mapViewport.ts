import type { GeoPoint, Venue, VenueMap } from '@cuetown/contract';
import type { MapBounds, MapCamera } from '../../platform/map';

export type MapViewport = MapCamera & { bounds: MapBounds };

/** The selected marker's offset from the top of the map, as a fraction of its height: between toolbar and preview. */
const SELECTED_MARKER_OFFSET = 0.3;

export function isInBounds({ lat, lon }: GeoPoint, { west, south, east, north }: MapBounds): boolean {
  const isInLongitudeRange = west <= east ? lon >= west && lon <= east : lon >= west || lon <= east;
  return isInLongitudeRange && lat >= south && lat <= north;
}

/** Returns a camera at the zoom of `viewport` in which the venue preview does not cover `point`. */
export function getSelectionCamera(point: GeoPoint, { bounds, spanKm }: MapViewport): MapCamera {
  const latitudeOffset = (bounds.north - bounds.south) * (0.5 - SELECTED_MARKER_OFFSET);
  return { centre: { lat: point.lat - latitudeOffset, lon: point.lon }, spanKm };
}

/** Whether `map` is known to exclude `venue`. Server clusters do not list their venues, so any may contain it. */
export const isAbsentFromMap = (venue: Venue, map: VenueMap): boolean =>
  map.clusters.length === 0 && !map.venues.some(({ id }) => id === venue.id);
