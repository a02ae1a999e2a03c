import { act, render, screen } from '@testing-library/react-native';
import { PhoneMap } from '../src/platform/native/PhoneMap';

const mockMap = { animateToRegion: jest.fn(), getMapBoundaries: jest.fn() };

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

beforeEach(() => {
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
