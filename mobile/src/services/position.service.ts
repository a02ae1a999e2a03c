import { metresBetween, type GeoPoint } from '@cuetown/contract';
import type { QueryFilters } from '@tanstack/react-query';
import * as Location from 'expo-location';
import { usePositionStore } from '../store/placeStore';
import { restartQueries } from './queryCache';

const QUERY_TIMEOUT_MS = 4000;
const USER_REQUEST_TIMEOUT_MS = 15_000;
const REFRESH_INTERVAL_MS = 60_000;
/** A lookup that fails or times out keeps the previous position, unless it is older than this. */
const MAX_POSITION_AGE_MS = 10 * 60_000;
const REFETCH_DISTANCE_METRES = 500;

const POSITION_QUERIES: QueryFilters = { predicate: ({ queryKey }) => queryKey.includes('position') };

let lastLookup: { startedAt: number; result: Promise<GeoPoint | null> } | undefined;
let positionUpdatedAt = 0;

function storePosition(position: GeoPoint | null): void {
  const previous = usePositionStore.getState().position;
  usePositionStore.setState({ position });
  if (previous === undefined) return;
  const hasMoved =
    previous && position
      ? metresBetween(previous, position) > REFETCH_DISTANCE_METRES
      : previous !== position;
  if (hasMoved) void restartQueries(POSITION_QUERIES);
}

async function updatePosition(mayShowUserSettingsDialog: boolean): Promise<GeoPoint | null> {
  const { granted } = await Location.getForegroundPermissionsAsync();
  if (!granted) {
    // A denial is not cached: the user can grant permission in the system settings at any time.
    lastLookup = undefined;
    storePosition(null);
    return null;
  }
  const { coords } =
    (await Location.getLastKnownPositionAsync({ maxAge: REFRESH_INTERVAL_MS })) ??
    (await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Balanced,
      mayShowUserSettingsDialog,
    }));
  const position = { lat: coords.latitude, lon: coords.longitude };
  positionUpdatedAt = Date.now();
  storePosition(position);
  return position;
}

/** Resolves to null after `timeoutMs`, since expo-location has no timeout. A later result is still stored. */
async function lookUpPosition(timeoutMs: number, { mayPrompt = false } = {}): Promise<GeoPoint | null> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<null>((resolve) => {
    timer = setTimeout(() => resolve(null), timeoutMs);
  });
  const position = await Promise.race([updatePosition(mayPrompt).catch(() => null), timeout]);
  clearTimeout(timer);
  if (Date.now() - positionUpdatedAt > MAX_POSITION_AGE_MS) storePosition(null);
  return position;
}

export const positionService = {
  getPermission: () => Location.getForegroundPermissionsAsync(),

  /** Returns the stored position, and refreshes it when due. Never prompts, and awaits only the first lookup. */
  async getPosition(): Promise<GeoPoint | null> {
    if (!lastLookup || Date.now() - lastLookup.startedAt > REFRESH_INTERVAL_MS)
      lastLookup = { startedAt: Date.now(), result: lookUpPosition(QUERY_TIMEOUT_MS) };
    const { position } = usePositionStore.getState();
    return position === undefined ? await lastLookup.result : position;
  },

  /** Prompts for permission, and on Android for location services, if necessary. Then looks up the position. */
  async requestPosition(): Promise<GeoPoint | null> {
    await Location.requestForegroundPermissionsAsync();
    return lookUpPosition(USER_REQUEST_TIMEOUT_MS, { mayPrompt: true });
  },
};
