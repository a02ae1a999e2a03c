import { act, render, screen } from '@testing-library/react-native';
import { AppState, Platform } from 'react-native';
import { PhoneMap } from '../src/platform/native/PhoneMap';

const mockMap = { animateToRegion: jest.fn(), getMapBoundaries: jest.fn() };

let mockIsFocused = true;

jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useIsFocused: () => mockIsFocused,
}));

jest.mock('react-native-maps', () => {
  const { createElement, useImperativeHandle } = jest.requireActual('react');
  function MapView({ ref, ...props }) {
    useImperativeHandle(ref, () => mockMap);
    return createElement('MapView', props);
  }
  return { __esModule: true, default: MapView, Marker: 'Marker' };
});

const camera = { centre: { lat: 0, lon: 0 }, spanKm: 111.2 };
const report = (event) => act(async () => screen.getByLabelText('Map').props[event]());
const showEdges = (west, south, east, north) =>
  mockMap.getMapBoundaries.mockResolvedValue({
    southWest: { latitude: south, longitude: west },
    northEast: { latitude: north, longitude: east },
  });

const createMarkers = (...keys) => keys.map((key) => ({ key, label: key, point: camera.centre, view: null }));
const getMarkerLabels = () => screen.getAllByRole('img').map(({ props }) => props['aria-label']);

function setAppState(state) {
  AppState.currentState = state;
  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)));
}

function rerenderWithFocus(isFocused, props = {}) {
  mockIsFocused = isFocused;
  screen.rerender(<PhoneMap label="Map" camera={camera} {...props} />);
}

beforeEach(() => {
  mockIsFocused = true;
  mockMap.animateToRegion.mockClear();
  showEdges(179, -17, -179, -16);
});

test('the view is reported when the map is ready and at rest, but never while it has no size', async () => {
  const onViewChange = jest.fn();
  render(<PhoneMap label="Map" camera={camera} onViewChange={onViewChange} />);
  await report('onMapReady');
  await report('onRegionChangeComplete');
  showEdges(0, 0, 0, 0);
  await report('onRegionChangeComplete');

  const bounds = { west: 179, south: -17, east: -179, north: -16 };
  expect(onViewChange.mock.calls).toMatchObject([[{ bounds }], [{ bounds }]]);
});

test('a camera given before the map is ready moves it once it is, and only once', async () => {
  const moved = { ...camera, centre: { lat: 60, lon: 10 } };
  render(<PhoneMap label="Map" camera={camera} />);
  screen.rerender(<PhoneMap label="Map" camera={moved} />);
  expect(mockMap.animateToRegion).not.toHaveBeenCalled();

  await report('onMapReady');
  screen.rerender(<PhoneMap label="Map" camera={moved} markers={[]} />);
  expect(mockMap.animateToRegion.mock.calls.map(([region]) => region)).toMatchObject([
    { latitude: 60, longitude: 10, longitudeDelta: expect.closeTo(2) },
  ]);
});

test('new markers are appended after the existing ones', () => {
  render(<PhoneMap label="Map" camera={camera} markers={createMarkers('a', 'b', 'c')} />);
  screen.rerender(<PhoneMap label="Map" camera={camera} markers={createMarkers('d', 'c', 'e', 'a')} />);
  expect(getMarkerLabels()).toEqual(['a', 'c', 'd', 'e']);
});

test('marker updates are deferred while the app is in the background', () => {
  render(<PhoneMap label="Map" camera={camera} markers={createMarkers('a')} />);
  setAppState('background');
  screen.rerender(<PhoneMap label="Map" camera={camera} markers={createMarkers('b')} />);
  expect(getMarkerLabels()).toEqual(['a']);

  setAppState('active');
  expect(getMarkerLabels()).toEqual(['b']);
});

test('only Android unmounts the map of an unfocused screen', () => {
  render(<PhoneMap label="Map" camera={camera} />);
  rerenderWithFocus(false);
  expect(screen.queryAllByLabelText('Map')).toHaveLength(Platform.OS === 'android' ? 0 : 1);
});

if (Platform.OS === 'android') {
  describe('a remounted map', () => {
    beforeEach(async () => {
      render(<PhoneMap label="Map" camera={camera} />);
      showEdges(10, 20, 12, 22);
      await report('onRegionChangeComplete');
      rerenderWithFocus(false);
    });

    test('starts at the region that the user panned to', () => {
      rerenderWithFocus(true);
      expect(screen.getByLabelText('Map').props.initialRegion).toMatchObject({
        latitude: 21,
        longitude: 11,
        longitudeDelta: expect.closeTo(2),
      });
    });

    test('starts at `camera` if that changed in the meantime', () => {
      rerenderWithFocus(true, { camera: { ...camera, centre: { lat: 60, lon: 5 } } });
      expect(screen.getByLabelText('Map').props.initialRegion).toMatchObject({ latitude: 60, longitude: 5 });
    });
  });
}
