import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { Marker } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import { TOUCH_TARGET } from '../../theme';
import { googleMapStyle } from '../../theme/map';
import type { MapCamera, MapMarker, MapViewProps } from '../map';
import { regionOf, viewOf } from '../mapGeometry';
import { useNativeMarkers } from './useNativeMarkers';

const MOVE_MS = 350;
const SETTLE_MS = 500;

function PhoneMarker({ marker: { point, label, view, onPress } }: { marker: MapMarker }) {
  // Android shows a bitmap of the view. It takes a last one when tracking ends, by when an icon has its font.
  const [isSettled, setSettled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(true), SETTLE_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Marker
      coordinate={{ latitude: point.lat, longitude: point.lon }}
      anchor={{ x: 0.5, y: 0.5 }}
      tracksViewChanges={!isSettled}
      // The position dot must not intercept presses on a venue at the same point.
      zIndex={onPress ? 1 : 0}
      // Or the press would bubble up, and count as one on the map too.
      stopPropagation
      onPress={() => onPress?.()}
    >
      <View
        accessible
        role={onPress ? 'button' : 'img'}
        aria-label={label}
        collapsable={false}
        style={styles.marker}
      >
        {view}
      </View>
    </Marker>
  );
}

interface NativeMapProps extends MapViewProps {
  initialCamera: MapCamera;
}

function NativeMap({ label, camera, initialCamera, markers, onViewChange, onPress }: NativeMapProps) {
  const nativeMarkers = useNativeMarkers(markers);
  const map = useRef<MapView>(null);
  const shownCamera = useRef(camera);
  const [initialRegion] = useState(() => regionOf(initialCamera));
  const [isReady, setReady] = useState(false);
  const keepsStill = useReducedMotion();

  useEffect(() => {
    if (!isReady || camera === shownCamera.current) return;
    shownCamera.current = camera;
    map.current?.animateToRegion(regionOf(camera), keepsStill ? 0 : MOVE_MS);
  }, [camera, isReady, keepsStill]);

  const reportView = async () => {
    // It rejects when the screen has closed meanwhile.
    const edges = await map.current?.getMapBoundaries().catch(() => undefined);
    if (!edges) return;
    const {
      southWest: { latitude: south, longitude: west },
      northEast: { latitude: north, longitude: east },
    } = edges;
    // Android can be ready before it has a size. It comes to rest again once it has one.
    if (north > south) onViewChange?.(viewOf({ west, south, east, north }));
  };

  return (
    <MapView
      ref={map}
      accessibilityLabel={label}
      style={StyleSheet.absoluteFill}
      initialRegion={initialRegion}
      userInterfaceStyle="dark"
      customMapStyle={googleMapStyle}
      showsPointsOfInterests={false}
      showsIndoors={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      rotateEnabled={false}
      pitchEnabled={false}
      // iOS reports no change of region for the one that it starts with.
      onMapReady={() => {
        setReady(true);
        void reportView();
      }}
      onRegionChangeComplete={() => void reportView()}
      onPress={({ nativeEvent: { coordinate } }) =>
        onPress?.({ lat: coordinate.latitude, lon: coordinate.longitude })
      }
    >
      {nativeMarkers.map((marker) => (
        <PhoneMarker key={marker.key} marker={marker} />
      ))}
    </MapView>
  );
}

export function PhoneMap({ camera, onViewChange, ...props }: MapViewProps) {
  const isFocused = useIsFocused();
  const [lastReport, setLastReport] = useState<{ camera: MapCamera; view: MapCamera }>();

  // Android detaches an unfocused screen's views, and a detached map discards camera moves and marker removals.
  if (Platform.OS === 'android' && !isFocused) return null;
  return (
    <NativeMap
      {...props}
      camera={camera}
      initialCamera={lastReport?.camera === camera ? lastReport.view : camera}
      onViewChange={(view) => {
        setLastReport({ camera, view });
        onViewChange?.(view);
      }}
    />
  );
}

const styles = StyleSheet.create({
  marker: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
});
