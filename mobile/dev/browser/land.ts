import { bounds, CRS, latLng, type Bounds, type Point } from 'leaflet';
import { mapColors } from '../../src/theme/map';
import { layers } from './data/land.json';

/** A ring as `scripts/geodata/land.ts` writes it. */
interface EncodedRing {
  bbox: number[];
  offsets: string;
}

/** In pixels at zoom 0. */
interface Ring {
  box: Bounds;
  /** Decodes the points on the first call. Most rings never enter the viewport. */
  getPoints(): Point[];
}

const WORLD_WIDTH = CRS.EPSG3857.scale(0);

let projectedLayers: { colour: string; rings: Ring[] }[] | undefined;

const projectPoint = (x: number, y: number, stepsPerDegree: number) =>
  CRS.EPSG3857.latLngToPoint(latLng(y / stepsPerDegree, x / stepsPerDegree), 0);

function decodePoints(offsets: string, stepsPerDegree: number): Point[] {
  const values = offsets.split(' ');
  const points: Point[] = [];
  for (let index = 0, x = 0, y = 0; index < values.length; index += 2) {
    x += Number(values[index]);
    y += Number(values[index + 1]);
    points.push(projectPoint(x, y, stepsPerDegree));
  }
  return points;
}

function createRing({ bbox, offsets }: EncodedRing, stepsPerDegree: number): Ring {
  const [minX = 0, minY = 0, maxX = 0, maxY = 0] = bbox;
  let points: Point[] | undefined;
  return {
    box: bounds(projectPoint(minX, minY, stepsPerDegree), projectPoint(maxX, maxY, stepsPerDegree)),
    getPoints: () => (points ??= decodePoints(offsets, stepsPerDegree)),
  };
}

function tracePath(context: CanvasRenderingContext2D, points: Point[], view: Bounds, scale: number) {
  const { x: left, y: top } = view.getTopLeft();
  const { x: right, y: bottom } = view.getBottomRight();
  const getOutcode = ({ x, y }: Point) =>
    +(x < left) | (+(x > right) << 1) | (+(y < top) << 2) | (+(y > bottom) << 3);
  let previous: Point | undefined;
  points.forEach((point, index) => {
    const next = points[index + 1];
    if (previous && next) {
      const isOutsideView = getOutcode(previous) & getOutcode(point) & getOutcode(next);
      if (isOutsideView || point.distanceTo(previous) * scale < 1) return;
    }
    context[previous ? 'lineTo' : 'moveTo']((point.x - left) * scale, (point.y - top) * scale);
    previous = point;
  });
}

/** Paints the coasts and lakes that lie within `pixels` at a zoom. The world repeats to the east and west. */
export function paintLand(context: CanvasRenderingContext2D, pixels: Bounds, zoom: number): void {
  projectedLayers ??= layers.map(({ fill, stepsPerDegree, rings }) => ({
    colour: fill === 'land' ? mapColors.land : mapColors.water,
    rings: rings.map((ring) => createRing(ring, stepsPerDegree)),
  }));
  const scale = 2 ** zoom;
  const edges = [pixels.getTopLeft(), pixels.getBottomRight()].map((edge) => edge.divideBy(scale));
  const turn = Math.floor(pixels.getCenter().x / scale / WORLD_WIDTH);
  const views = [turn - 1, turn, turn + 1].map((copy) =>
    bounds(edges.map((edge) => edge.subtract([copy * WORLD_WIDTH, 0]))),
  );
  for (const { colour, rings } of projectedLayers) {
    context.beginPath();
    for (const view of views) {
      for (const ring of rings)
        if (ring.box.intersects(view)) tracePath(context, ring.getPoints(), view, scale);
    }
    context.fillStyle = colour;
    context.fill('evenodd');
  }
}
