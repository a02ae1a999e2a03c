import { metresBetween, type GeoPoint } from '@cuetown/contract';

const MAX_DRIFT_METRES = 1000;

/** A map recentres only if this is true, so that GPS drift does not undo the user's panning. */
export const exceedsGpsDrift = (previous: GeoPoint, current: GeoPoint): boolean =>
  metresBetween(previous, current) > MAX_DRIFT_METRES;
