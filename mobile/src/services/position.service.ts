import { metresBetween, type GeoPoint } from '@cuetown/contract';
import * as Location from 'expo-location';
import { usePositionStore } from '../store/placeStore';
import { queryClient } from './queryCache';

const LIST_WAIT_MS = 4000;
const PLAYER_WAIT_MS = 10_000;
const FRESH_MS = 60_000;
const DRIFT_METRES = 500;

let latest: { at: number; fix: Promise<GeoPoint | null> } | undefined;

const isAllowed = async () => (await Location.getForegroundPermissionsAsync()).granted;

async function readPosition(mayShowUserSettingsDialog: boolean): Promise<GeoPoint | null> {
  if (!(await isAllowed())) return null;
  const { coords } =
    (await Location.getLastKnownPositionAsync({ maxAge: FRESH_MS })) ??
    (await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Balanced,
      mayShowUserSettingsDialog,
    }));
  return { lat: coords.latitude, lon: coords.longitude };
}

/** Keeps the header and the lists in step: those measured from somewhere else are loaded again. */
function publish(position: GeoPoint | null): void {
  const before = usePositionStore.getState().position;
  usePositionStore.setState({ position });
  if (before === undefined) return;
  const hasMoved = before && position ? metresBetween(before, position) > DRIFT_METRES : before !== position;
  if (hasMoved)
    void queryClient.invalidateQueries({ predicate: ({ queryKey }) => queryKey.includes('position') });
}

/** A position request can hang, so callers wait only a few seconds. A fix that comes later is still taken. */
function seek(reading: Promise<GeoPoint | null>, waitMs: number): Promise<GeoPoint | null> {
  const attempt = {
    at: Date.now(),
    fix: new Promise<GeoPoint | null>((resolve) => {
      const settle = (position: GeoPoint | null) => {
        clearTimeout(timer);
        resolve(position);
        if (latest === attempt) publish(position);
      };
      const timer = setTimeout(() => settle(null), waitMs);
      reading.then(settle, () => settle(null));
    }),
  };
  latest = attempt;
  return attempt.fix;
}

export const positionService = {
  isAllowed,

  /** The current position, or null. It never asks for permission, and waits only for the first fix. */
  current(): Promise<GeoPoint | null> {
    const fix =
      latest && Date.now() - latest.at <= FRESH_MS ? latest.fix : seek(readPosition(false), LIST_WAIT_MS);
    const { position } = usePositionStore.getState();
    return position === undefined ? fix : Promise.resolve(position);
  },

  /** Asks for permission, and on Android to turn location on, if need be. Then takes a new fix. */
  async request(): Promise<GeoPoint | null> {
    await Location.requestForegroundPermissionsAsync();
    return seek(readPosition(true), PLAYER_WAIT_MS);
  },
};
