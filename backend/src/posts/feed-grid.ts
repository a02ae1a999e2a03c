import { EARTH_RADIUS_M, METRES_PER_DEGREE, toRadians, type GeoPoint } from '@cuetown/contract';

/*
 * No one index gives "near here, newest first". So the globe is cut into rows, and each row into near-square cells:
 * the feed reads the newest few posts of each cell in range, and merges them.
 */

const ROWS = 3600;
const ROW_DEGREES = 180 / ROWS;
const MOST_COLUMNS = 2 * ROWS;

export const CELL_METRES = ROW_DEGREES * METRES_PER_DEGREE;

const clamp = (value: number, least: number, most: number) => Math.max(least, Math.min(most, value));

const rowOf = (lat: number) => clamp(Math.floor((lat + 90) / ROW_DEGREES), 0, ROWS - 1);

/** The latitude, in radians, at which a row starts. */
const southOf = (row: number) => toRadians(row * ROW_DEGREES - 90);

const columnsIn = (row: number) => Math.ceil(MOST_COLUMNS * Math.cos(southOf(row + 0.5)));

const columnOf = (lon: number, columns: number) => Math.floor((lon / 360 + 0.5) * columns);

/** A column may run past the date line, either way. */
const cellAt = (row: number, column: number, columns: number) =>
  row * MOST_COLUMNS + ((column + columns) % columns);

export function cellOf({ lat, lon }: GeoPoint): number {
  const row = rowOf(lat);
  const columns = columnsIn(row);
  return cellAt(row, columnOf(lon, columns), columns);
}

/** How many degrees east and west a circle reaches within a row. Its centre's latitude and its radius are in radians. */
function reachIn(row: number, centre: number, radius: number): number {
  const widest = Math.asin(clamp(Math.sin(centre) / Math.cos(radius), -1, 1));
  const lat = clamp(widest, southOf(row), southOf(row + 1));
  const cosine = (Math.cos(radius) - Math.sin(centre) * Math.sin(lat)) / (Math.cos(centre) * Math.cos(lat));
  return Math.acos(clamp(cosine, -1, 1)) / toRadians(1);
}

/** Every cell that has a point within this distance. */
export function cellsWithin({ lat, lon }: GeoPoint, metres: number): number[] {
  const degrees = metres / METRES_PER_DEGREE;
  const cells = new Set<number>();
  for (let row = rowOf(lat - degrees); row <= rowOf(lat + degrees); row++) {
    const columns = columnsIn(row);
    const reach = reachIn(row, toRadians(lat), metres / EARTH_RADIUS_M);
    for (let column = columnOf(lon - reach, columns); column <= columnOf(lon + reach, columns); column++)
      cells.add(cellAt(row, column, columns));
  }
  return [...cells];
}
