import type { GeoPoint } from '@cuetown/contract';
import { bounds, DomUtil, latLng, Marker, type Bounds, type LatLng, type Map as LeafletMap } from 'leaflet';
import { fonts, typeScale } from '../../src/theme';
import { mapColors } from '../../src/theme/map';
import { allCities } from '../../src/utils/cities';
import { paintLand } from './land';

const GRID_FROM_ZOOM = 12;
const GRID_PIXELS = 48;
const MOST_LABELS = 12;
const LABEL_GAP = 24;
/** Keeps names clear of the scale below and of a hint above. */
const EDGE = 40;

/** The point in that copy of the world which the map is showing. */
export function nearestCopy({ lat, lon }: GeoPoint, centre: LatLng): LatLng {
  return latLng(lat, lon + 360 * Math.round((centre.lng - lon) / 360));
}

/** There are no streets, so close in only a grid shows that the map moves. */
function paintGrid(pen: CanvasRenderingContext2D, map: LeafletMap) {
  const step = GRID_PIXELS * 2 ** (map.getZoom() % 1);
  const origin = map.getPixelBounds().getTopLeft();
  const size = map.getSize();
  pen.fillStyle = mapColors.grid;
  for (let x = -(origin.x % step); x < size.x; x += step) pen.fillRect(Math.round(x), 0, 1, size.y);
  for (let y = -(origin.y % step); y < size.y; y += step) pen.fillRect(0, Math.round(y), size.x, 1);
}

function paintCityNames(pen: CanvasRenderingContext2D, map: LeafletMap) {
  Object.assign(pen, {
    font: `${typeScale.xs}px ${fonts.semibold}`,
    textAlign: 'center',
    textBaseline: 'middle',
    fillStyle: mapColors.label,
    shadowColor: mapColors.labelHalo,
    shadowBlur: 4,
  });
  const [view, centre] = [map.getBounds(), map.getCenter()];
  const frame = bounds([0, EDGE], map.getSize().subtract([0, EDGE]));
  const taken: Bounds[] = [];
  map.eachLayer((layer) => {
    if (layer instanceof Marker) taken.push(bounds([map.latLngToContainerPoint(layer.getLatLng())]));
  });
  const most = taken.length + MOST_LABELS;
  for (const { name, point } of allCities()) {
    const place = nearestCopy(point, centre);
    if (!view.contains(place)) continue;
    const at = map.latLngToContainerPoint(place);
    const half = pen.measureText(name).width / 2;
    const room = bounds(at.subtract([half + LABEL_GAP, LABEL_GAP]), at.add([half + LABEL_GAP, LABEL_GAP]));
    const isCut = !frame.contains(bounds(at.subtract([half, 0]), at.add([half, 0])));
    if (isCut || taken.some((other) => other.intersects(room))) continue;
    pen.fillText(name, at.x, at.y);
    if (taken.push(room) === most) return;
  }
}

/** Takes the place of tiles: it is drawn from bundled data, so the map calls no outside host. */
export function addBasemap(map: LeafletMap): void {
  const canvas = DomUtil.create('canvas', '', map.getContainer());
  Object.assign(canvas.style, { position: 'absolute', width: '100%', height: '100%', pointerEvents: 'none' });
  const paint = () => {
    const pen = canvas.getContext('2d');
    if (!pen || !canvas.isConnected) return;
    canvas.width = map.getSize().x * devicePixelRatio;
    canvas.height = map.getSize().y * devicePixelRatio;
    pen.scale(devicePixelRatio, devicePixelRatio);
    paintLand(pen, map.getPixelBounds(), map.getZoom());
    if (map.getZoom() >= GRID_FROM_ZOOM) paintGrid(pen, map);
    paintCityNames(pen, map);
  };
  let nextFrame = 0;
  map.on('move resize layeradd layerremove', () => {
    cancelAnimationFrame(nextFrame);
    nextFrame = requestAnimationFrame(paint);
  });
  map.on('unload', () => canvas.remove());
}
