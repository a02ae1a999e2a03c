import { bounds, CRS, latLng, type Bounds, type Point } from 'leaflet';
import { mapColors } from '../../src/theme/map';
import { layers } from './data/land.json';

/** In pixels at zoom 0. */
interface Ring {
  corners: Point[];
  box: Bounds;
}

const WORLD_WIDTH = CRS.EPSG3857.scale(0);

let projected: { colour: string; rings: Ring[] }[] | undefined;

/** Reads a ring as `scripts/geodata/land.ts` writes it. */
function project(ring: string, stepsPerDegree: number): Ring {
  const steps = ring.split(' ');
  const corners: Point[] = [];
  for (let index = 0, east = 0, north = 0; index < steps.length; index += 2) {
    east += Number(steps[index]);
    north += Number(steps[index + 1]);
    corners.push(CRS.EPSG3857.latLngToPoint(latLng(north / stepsPerDegree, east / stepsPerDegree), 0));
  }
  return { corners, box: bounds(corners) };
}

function trace(pen: CanvasRenderingContext2D, { corners }: Ring, view: Bounds, scale: number) {
  const { x: left, y: top } = view.getTopLeft();
  const { x: right, y: bottom } = view.getBottomRight();
  const sidesBeyond = ({ x, y }: Point) =>
    +(x < left) | (+(x > right) << 1) | (+(y < top) << 2) | (+(y > bottom) << 3);
  let last: Point | undefined;
  corners.forEach((corner, index) => {
    const next = corners[index + 1];
    if (last && next) {
      const isOutOfSight = sidesBeyond(last) & sidesBeyond(corner) & sidesBeyond(next);
      if (isOutOfSight || corner.distanceTo(last) * scale < 1) return;
    }
    pen[last ? 'lineTo' : 'moveTo']((corner.x - left) * scale, (corner.y - top) * scale);
    last = corner;
  });
}

/** Paints the coasts and lakes that lie within `pixels` at a zoom. The world repeats to the east and west. */
export function paintLand(pen: CanvasRenderingContext2D, pixels: Bounds, zoom: number): void {
  projected ??= layers.map(({ fill, stepsPerDegree, rings }) => ({
    colour: fill === 'land' ? mapColors.land : mapColors.water,
    rings: rings.map((ring) => project(ring, stepsPerDegree)),
  }));
  const scale = 2 ** zoom;
  const edges = [pixels.getTopLeft(), pixels.getBottomRight()].map((edge) => edge.divideBy(scale));
  const turn = Math.floor(pixels.getCenter().x / scale / WORLD_WIDTH);
  const views = [turn - 1, turn, turn + 1].map((copy) =>
    bounds(edges.map((edge) => edge.subtract([copy * WORLD_WIDTH, 0]))),
  );
  for (const { colour, rings } of projected) {
    pen.beginPath();
    for (const view of views) {
      for (const ring of rings) if (ring.box.intersects(view)) trace(pen, ring, view, scale);
    }
    pen.fillStyle = colour;
    pen.fill('evenodd');
  }
}
