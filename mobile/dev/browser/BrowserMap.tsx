import './BrowserMap.css';
import { wrapLongitude } from '@cuetown/contract';
import { control, CRS, divIcon, Map as LeafletMap, Marker, type LeafletMouseEvent } from 'leaflet';
import { useEffect, useEffectEvent, useRef, useState, type CSSProperties } from 'react';
import { createPortal } from 'react-dom';
import type { MapMarker, MapViewProps } from '../../src/platform/map';
import { regionOf, viewOf } from '../../src/platform/mapGeometry';
import { fonts, TOUCH_TARGET } from '../../src/theme';
import { mapColors } from '../../src/theme/map';
import { addBasemap, nearestCopy } from './basemap';

function createMap(element: HTMLElement): LeafletMap {
  const map = new LeafletMap(element, {
    minZoom: 1,
    maxZoom: 19,
    zoomSnap: 0,
    zoomAnimation: false,
    trackResize: false,
    zoomControl: false,
    attributionControl: false,
  });
  addBasemap(map);
  control.scale({ imperial: false, maxWidth: 70 }).addTo(map);
  control.attribution({ prefix: '© OpenStreetMap contributors, GeoNames' }).addTo(map);
  return map;
}

function BrowserMarker({
  map,
  marker: { point, label, view, onPress },
}: {
  map: LeafletMap;
  marker: MapMarker;
}) {
  const [element] = useState(() => document.createElement('div'));
  const { lat, lon } = point;
  useEffect(() => {
    const icon = divIcon({ html: element, className: '', iconSize: [0, 0] });
    const place = () => nearestCopy({ lat, lon }, map.getCenter());
    const pin = new Marker(place(), { icon, interactive: false, keyboard: false }).addTo(map);
    const follow = () => pin.setLatLng(place());
    map.on('moveend', follow);
    return () => void map.off('moveend', follow).removeLayer(pin);
  }, [map, element, lat, lon]);
  return createPortal(
    onPress ? (
      <button
        type="button"
        aria-label={label}
        onClick={() => onPress()}
        style={{ ...styles.marker, ...styles.button }}
      >
        {view}
      </button>
    ) : (
      <div role="img" aria-label={label} style={styles.marker}>
        {view}
      </div>
    ),
    element,
  );
}

export function BrowserMap({ label, camera, markers = [], onViewChange, onPress }: MapViewProps) {
  const frame = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<LeafletMap>();
  const [isPlaced, setPlaced] = useState(false);

  const cameToRest = useEffectEvent((rested: LeafletMap) => {
    const edges = rested.getBounds();
    setPlaced(true);
    onViewChange?.(
      viewOf({
        west: edges.getWest(),
        south: edges.getSouth(),
        east: edges.getEast(),
        north: edges.getNorth(),
      }),
    );
  });
  const clicked = useEffectEvent(({ latlng, originalEvent }: LeafletMouseEvent) => {
    const isOnMarker = (originalEvent.target as Element).closest('button');
    if (!isOnMarker) onPress?.({ lat: latlng.lat, lon: wrapLongitude(latlng.lng) });
  });

  useEffect(() => {
    const element = frame.current;
    if (!element) return;
    const created = createMap(element);
    created.on('moveend', () => cameToRest(created)).on('click', (event) => clicked(event));
    // A screen that is not in front has no size. The map keeps its last one, and waits for its first.
    const sizes = new ResizeObserver(() => {
      if (!element.clientWidth || !element.clientHeight) return;
      created.invalidateSize();
      setMap(created);
    });
    sizes.observe(element);
    return () => {
      sizes.disconnect();
      created.remove();
    };
  }, []);

  useEffect(() => {
    const { latitude, longitude, longitudeDelta } = regionOf(camera);
    map?.setView([latitude, longitude], CRS.EPSG3857.zoom((map.getSize().x * 360) / longitudeDelta), {
      animate: false,
    });
  }, [map, camera]);

  return (
    <div ref={frame} role="application" aria-label={label} style={styles.frame}>
      {map &&
        isPlaced &&
        markers.map((marker) => <BrowserMarker key={marker.key} map={map} marker={marker} />)}
    </div>
  );
}

const styles = {
  // Isolation keeps Leaflet's z-indexes under whatever the app draws over the map.
  frame: {
    position: 'absolute',
    inset: 0,
    isolation: 'isolate',
    background: mapColors.water,
    font: `10px ${fonts.regular}`,
    color: mapColors.label,
    outlineOffset: -2,
  },
  marker: {
    position: 'absolute',
    transform: 'translate(-50%, -50%)',
    display: 'grid',
    placeItems: 'center',
    width: 'max-content',
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
  },
  button: { padding: 0, border: 0, background: 'none', cursor: 'pointer', pointerEvents: 'auto' },
} satisfies Record<string, CSSProperties>;
