import { regionOf, viewOf } from '../src/platform/mapGeometry';

const between = (west, east) => viewOf({ west, south: -17, east, north: -16 });

test.each([
  [179, -179],
  [179, 181],
  [-181, -179],
  [539, 541],
])('edges at %d and %d are one view across the date line', (west, east) => {
  const { bounds, centre, spanKm } = between(west, east);
  expect(bounds).toMatchObject({ west: 179, east: -179 });
  expect(Math.abs(centre.lon)).toBe(180);
  expect(spanKm).toBeCloseTo(213, 0);
});

test('a view wider than the world covers it once', () => {
  expect(between(-250, 170).bounds).toMatchObject({ west: -180, east: 180 });
});

test('a camera at the pole, or wider than the world, still gives a region that a phone map accepts', () => {
  const region = regionOf({ centre: { lat: 90, lon: 0 }, spanKm: 100_000 });
  expect(region.latitude + region.latitudeDelta / 2).toBeLessThan(90);
  expect(region.longitudeDelta).toBeLessThan(360);
});
