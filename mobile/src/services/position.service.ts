import type { GeoPoint } from '@cuetown/contract';
import * as Location from 'expo-location';
import { usePositionStore } from '../store/placeStore';

const WAIT_MS = 4000;
const FRESH_MS = 60_000;

let latest: { at: number; fix: Promise<GeoPoint | null> } | undefined;

async function readPosition(): Promise<GeoPoint | null> {
  if (!(await Location.getForegroundPermissionsAsync()).granted) return null;
  const { coords } =
    (await Location.getLastKnownPositionAsync({ maxAge: FRESH_MS })) ??
    (await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Balanced,
      mayShowUserSettingsDialog: false,
    }));
  return { lat: coords.latitude, lon: coords.longitude };
}

/** A position request can hang, so it gets only a few seconds. */
async function seekPosition(): Promise<GeoPoint | null> {
  const gaveUp = new Promise<null>((resolve) => setTimeout(resolve, WAIT_MS, null));
  const position = await Promise.race([readPosition().catch(() => null), gaveUp]);
  usePositionStore.setState({ position });
  return position;
}

export const positionService = {
  /** The current position, or null. It never asks for permission, and lists that load together share one fix. */
  current(): Promise<GeoPoint | null> {
    if (!latest || Date.now() - latest.at > FRESH_MS) latest = { at: Date.now(), fix: seekPosition() };
    return latest.fix;
  },

  /** Asks for permission if need be, then takes a new fix. */
  async request(): Promise<GeoPoint | null> {
    await Location.requestForegroundPermissionsAsync();
    latest = undefined;
    return positionService.current();
  },
};
