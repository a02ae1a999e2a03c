import type { GeoPoint } from '../rules/geo.js';

export const VENUE_TYPES = ['hall', 'club', 'bar', 'training', 'other'] as const;
export type VenueType = (typeof VENUE_TYPES)[number];

/** A venue as an event, a team or a business names it. */
export interface VenueSummary {
  id: string;
  name: string;
  type: VenueType;
  point: GeoPoint;
  address: string;
  timeZone: string;
}
