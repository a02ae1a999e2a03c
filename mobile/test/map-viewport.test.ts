import { getSelectionCamera, isAbsentFromMap, isInBounds } from '../src/screens/Places/mapViewport';

const bounds = { west: 10, south: 40, east: 12, north: 50 };
const venue = { id: 'venue-1' };

test.each([
  { lat: 45, lon: 11, expected: true },
  { lat: 51, lon: 11, expected: false },
  { lat: 45, lon: 13, expected: false },
])('isInBounds is $expected for $lat, $lon', ({ expected, ...point }) => {
  expect(isInBounds(point, bounds)).toBe(expected);
});

test.each([
  { lon: 179.5, expected: true },
  { lon: -179.5, expected: true },
  { lon: 0, expected: false },
])('across the date line, isInBounds is $expected for longitude $lon', ({ lon, expected }) => {
  expect(isInBounds({ lat: 45, lon }, { ...bounds, west: 179, east: -179 })).toBe(expected);
});

test('the selection camera keeps the zoom and puts the point in the upper part of the map', () => {
  const viewport = { centre: { lat: 45, lon: 11 }, spanKm: 150, bounds };

  const camera = getSelectionCamera({ lat: 41, lon: 11.9 }, viewport);

  expect(camera).toEqual({ centre: { lat: 39, lon: 11.9 }, spanKm: 150 });
});

test('a venue is absent from an unclustered map that does not list it', () => {
  expect(isAbsentFromMap(venue, { venues: [{ id: 'venue-2' }], clusters: [] })).toBe(true);
});

test('a venue is not absent from a clustered map that does not list it', () => {
  expect(isAbsentFromMap(venue, { venues: [], clusters: [{ count: 61 }] })).toBe(false);
});
