import { focusManager, QueryObserver } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { Linking } from 'react-native';
import { useBrowsedPlace, useLocate } from '../src/hooks/useOrigin';
import { positionService } from '../src/services/position.service';
import { queryClient } from '../src/services/queryCache';
import { useDialogStore } from '../src/store/dialogStore';
import { usePositionStore } from '../src/store/placeStore';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: async () => null,
  getCurrentPositionAsync: jest.fn(),
}));
jest.mock('../src/hooks/useProfile', () => ({ useMe: () => ({}) }));
jest.useFakeTimers();

const OSLO = { lat: 59.91, lon: 10.75 };
const BERGEN = { lat: 60.39, lon: 5.32 };
const MINUTE_MS = 60_000;

const advanceTime = (milliseconds: number) => act(() => jest.advanceTimersByTimeAsync(milliseconds));
const getStoredPosition = () => usePositionStore.getState().position;
const mockPermission = (permission) => Location.getForegroundPermissionsAsync.mockResolvedValue(permission);
const mockPosition = ({ lat, lon }) =>
  Location.getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: lat, longitude: lon } });

async function timeOutLookup() {
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
  await positionService.getPosition();
  await advanceTime(5000);
}

async function callLocate() {
  const { result } = renderHook(useLocate);
  await act(async () => void result.current.locate());
  await advanceTime(0);
  return result;
}

beforeEach(() => {
  // Expires the lookup and the position that the service cached in the previous test.
  jest.setSystemTime(Date.now() + 60 * MINUTE_MS);
  usePositionStore.setState({ position: undefined });
  queryClient.clear();
  mockPermission({ granted: true, canAskAgain: true });
  mockPosition(OSLO);
});

test('a lookup timeout keeps a position that is 2 minutes old', async () => {
  await positionService.getPosition();
  await advanceTime(2 * MINUTE_MS);
  await timeOutLookup();
  expect(getStoredPosition()).toEqual(OSLO);
});

test('a lookup timeout discards a position that is 30 minutes old', async () => {
  await positionService.getPosition();
  await advanceTime(30 * MINUTE_MS);
  await timeOutLookup();
  expect(getStoredPosition()).toBeNull();
});

test("a position change restarts a query's first fetch", async () => {
  await positionService.getPosition();
  await advanceTime(2 * MINUTE_MS);
  mockPosition(BERGEN);
  const observer = new QueryObserver(queryClient, {
    queryKey: ['venues', 'position'],
    async queryFn() {
      const origin = await positionService.getPosition();
      return new Promise((resolve) => setTimeout(() => resolve(origin), 100));
    },
  });
  const unsubscribe = observer.subscribe(() => {});
  await advanceTime(1000);
  expect(observer.getCurrentResult().data).toEqual(BERGEN);
  unsubscribe();
});

test('permission granted in the system settings applies when the app returns to the foreground', async () => {
  mockPermission({ granted: false, canAskAgain: false });
  const { result } = renderHook(useBrowsedPlace);
  await advanceTime(0);
  expect(result.current.label).toBe('Home area · no position');

  focusManager.setFocused(false);
  mockPermission({ granted: true, canAskAgain: true });
  focusManager.setFocused(true);
  await advanceTime(0);
  expect(result.current).toEqual({ label: 'My position', point: OSLO });
});

test('locate offers the system settings when the permission prompt can no longer be shown', async () => {
  mockPermission({ granted: false, canAskAgain: false });
  await callLocate();
  await act(async () => useDialogStore.getState().question.answer(true));
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('locate reports a denial at the permission prompt without a second dialog', async () => {
  mockPermission({ granted: false, canAskAgain: true });
  const result = await callLocate();
  expect(result.current.problem).toMatch(/^Location is off/);
  expect(useDialogStore.getState().question).toBeUndefined();
});

test('locate requests permission even when `canAskAgain` is false', async () => {
  mockPermission({ granted: false, canAskAgain: false });
  Location.requestForegroundPermissionsAsync.mockImplementationOnce(async () => {
    mockPermission({ granted: true, canAskAgain: true });
  });
  await callLocate();
  expect(getStoredPosition()).toEqual(OSLO);
});

test('locate reports a failed lookup', async () => {
  Location.getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));
  const result = await callLocate();
  expect(result.current.problem).toMatch(/^Your position could not be found/);
});
