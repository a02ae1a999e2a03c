import { METRES_PER_DEGREE, toRadians, type GeoPoint } from '@cuetown/contract';

const CELL_M = 200;
const HIDDEN_CELL_M = 5000;

/** Covers half a cell's diagonal, so that players 3.0 km apart read "3 km" at any bearing. */
export const CELL_SLACK_M = 150;

/** The middle of whichever of `parts` equal parts of a span holds the value. */
function middleOfPart(value: number, span: number, parts: number): number {
  const part = Math.min(parts - 1, Math.floor((value / span + 0.5) * parts));
  return ((part + 0.5) / parts - 0.5) * span;
}

function getCellCentre(point: GeoPoint, cellMetres: number): GeoPoint {
  const cellDegrees = cellMetres / METRES_PER_DEGREE;
  const lat = middleOfPart(point.lat, 180, Math.ceil(180 / cellDegrees));
  return {
    lat,
    lon: middleOfPart(point.lon, 360, Math.ceil((360 * Math.cos(toRadians(lat))) / cellDegrees)),
  };
}

/**
 * The centre of the fixed grid cell that holds a home. Rounding a true distance is not enough: whoever moves their own
 * origin until "1 km" turns to "2 km" would find the home itself. Measured to this centre, they find only the cell.
 */
export function areaCentre(home: GeoPoint, discoverable: boolean): GeoPoint {
  const centre = getCellCentre(home, CELL_M);
  // Computed from `home`, a 5 km cell whose edge crosses the 200 m cell would reveal which side of it `home` is on.
  return discoverable ? centre : getCellCentre(centre, HIDDEN_CELL_M);
}

/** The only distance that anyone is told about a player, their post or their listing. */
export const toDistanceKm = (metresToCentre: number): number =>
  Math.max(1, Math.ceil((metresToCentre - CELL_SLACK_M) / 1000));

/** Content that sits at its author's area centre, and moves when that does. */
export abstract class AreaFollower {
  /** Runs in the transaction that saves the profile. */
  abstract onAreaMoved(userId: string, centre: GeoPoint): Promise<void>;
}
