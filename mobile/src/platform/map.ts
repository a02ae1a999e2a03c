import type { GeoPoint } from '@cuetown/contract';
import type { ReactElement } from 'react';

/** `west` is greater than `east` when the view crosses the date line. */
export interface MapBounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

export interface MapCamera {
  centre: GeoPoint;
  /** How much ground the view's width covers. */
  spanKm: number;
}

export interface MapMarker {
  /** Changes whenever the marker's look does, since phones draw it once. */
  key: string;
  point: GeoPoint;
  label: string;
  /** Drawn centred on the point. */
  view: ReactElement;
  onPress?: () => void;
}

export interface MapViewProps {
  label: string;
  /** Where the map starts. It moves whenever this is a new object. */
  camera: MapCamera;
  markers?: MapMarker[];
  /** Called once the map is ready, and whenever it comes to rest. */
  onViewChange?: (view: MapCamera & { bounds: MapBounds }) => void;
  onPress?: (point: GeoPoint) => void;
}
