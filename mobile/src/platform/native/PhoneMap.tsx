import { StyleSheet } from 'react-native';
import MapView from 'react-native-maps';
import type { MapViewProps } from '../map';

export function PhoneMap({ label }: MapViewProps) {
  return <MapView aria-label={label} style={StyleSheet.absoluteFill} />;
}
