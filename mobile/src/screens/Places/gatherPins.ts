import {
  metresBetween,
  toRadians,
  wrapLongitude,
  type GeoPoint,
  type Venue,
  type VenueCluster,
  type VenueMap,
} from '@cuetown/contract';
import type { MapBounds } from '../../platform/map';

/** One marker. `venues` holds those of its venues that came as pins. */
export interface PinGroup extends VenueCluster {
  venues: Venue[];
}

const CLOSEST_SPAN_KM = 0.15;
const ONE_SPOT_KM = 0.025;

/** A latitude as a Mercator map draws it, in the same degrees as a longitude. */
const northing = (lat: number) => Math.asinh(Math.tan(toRadians(lat))) / toRadians(1);

/** Merges the markers that would cover each other in a view where `across` of them fit side by side. */
export function gatherPins(
  { venues, clusters }: VenueMap,
  { west, east }: MapBounds,
  across: number,
): PinGroup[] {
  const reach = (east - west + (west > east ? 360 : 0)) / across;
  const touch = (one: GeoPoint, other: GeoPoint) =>
    Math.hypot(wrapLongitude(one.lon - other.lon), northing(one.lat) - northing(other.lat)) < reach;
  // A fixed order keeps each marker in its place from one reply to the next.
  const markers = [
    ...clusters.map((cluster): PinGroup => ({ ...cluster, venues: [] })),
    ...venues.map((venue) => ({ point: venue.point, count: 1, venues: [venue] })),
  ].sort((one, other) => other.count - one.count || one.point.lat - other.point.lat);

  const groups: PinGroup[] = [];
  for (const marker of markers) {
    const host = groups.find(({ point }) => touch(point, marker.point));
    if (host) {
      host.count += marker.count;
      host.venues.push(...marker.venues);
    } else groups.push(marker);
  }
  return groups;
}

/** The span at which a group comes apart, or nothing if its venues are too close for any. */
export function spanThatParts({ point, count, venues }: PinGroup, spanKm: number): number | undefined {
  const spreadKm =
    venues.length < count
      ? spanKm
      : Math.max(...venues.map((venue) => metresBetween(point, venue.point))) / 1000;
  if (spreadKm < ONE_SPOT_KM || spanKm < CLOSEST_SPAN_KM * 1.5) return undefined;
  return Math.max(CLOSEST_SPAN_KM, Math.min(spanKm / 4, spreadKm * 3));
}
