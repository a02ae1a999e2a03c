import { useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import type { MapMarker } from '../map';

function subscribeToAppState(onChange: () => void) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Returns `next` with the markers of `previous` first, in their previous order. */
function moveNewMarkersLast(previous: MapMarker[], next: MapMarker[]): MapMarker[] {
  const previousIndexes = new Map(previous.map(({ key }, index) => [key, index]));
  const getIndex = ({ key }: MapMarker) => previousIndexes.get(key) ?? previous.length;
  return [...next].sort((left, right) => getIndex(left) - getIndex(right));
}

/**
 * Returns the markers to render as children of `MapView`.
 *
 * On Android, react-native-maps 1.27 loses its reference to a marker, and can then never remove it, when a child is
 * inserted anywhere but at the end or while the activity is paused (`MapView.safeAddFeature`). So new markers are
 * appended, and updates are deferred while the app is in the background.
 */
export function useNativeMarkers(markers: MapMarker[] | undefined): MapMarker[] {
  const isInBackground = useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState === 'background',
  );
  const [state, setState] = useState({ input: markers, output: markers ?? [] });
  if (markers !== state.input && !isInBackground)
    setState({ input: markers, output: moveNewMarkersLast(state.output, markers ?? []) });
  return state.output;
}
