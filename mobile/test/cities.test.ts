import { findCity, nearestCity, searchCities } from '../src/utils/cities';
import { homeTapped } from '../src/utils/homeArea';

const titleOf = (city) => `${city.name}, ${city.area}`;

test('the list is not loaded until a city is needed, and then only once', () => {
  const load = jest.fn(() => ({ areas: [], cities: [] }));
  jest.isolateModules(() => {
    jest.doMock('../src/data/cities.json', load);
    const cities = jest.requireActual('../src/utils/cities');
    cities.searchCities(' ');
    expect(load).not.toHaveBeenCalled();
    cities.searchCities('oslo');
    cities.nearestCity({ lat: 0, lon: 0 });
    expect(load).toHaveBeenCalledTimes(1);
  });
  jest.dontMock('../src/data/cities.json');
});

test.each([
  ['lodz', /^Łódź, .*Poland/],
  ['MUNCHEN', /^Munich, Bavaria/],
  ['Muenchen', /^Munich, /],
  ['sao paulo ', /^São Paulo, .*Brazil/],
  ['new york', /^New York, New York, United States/],
  ['New York City', /^New York, /],
  ['New York, NY', /^New York, /],
  ['nyc', /^New York, /],
  ['new y', /^New York, /],
  ['york', /^York, England/],
  ['Portland', /^Portland, Oregon/],
  ['Portland, Maine', /^Portland, Maine/],
  ['portland me', /^Portland, Maine/],
  ['Paris', /^Paris, .*France/],
  ['Paris, TX, U.S.A.', /^Paris, Texas/],
  ['london uk', /^London, England/],
  ['London, Ont', /^London, Ontario/],
  ['Washington, D.C.', /^Washington, District of Columbia/],
  ['St. Louis', /^St\. Louis, Missouri/],
  ['saint louis', /^St\. Louis, Missouri/],
  ['St. John’s, Canada', /^St\. John's, Newfoundland/],
  ['ft worth', /^Fort Worth, /],
  ['winston salem', /^Winston-Salem, /],
  ['frankfurt germany', /^Frankfurt am Main, /],
  ['cologne', /^Köln, /],
  ['geneva', /^Genève, /],
  ['vegas', /^Las Vegas, /],
  ['İSTANBUL', /^Istanbul, /],
  ['東京', /^Tokyo, /],
  ['서울', /^Seoul, /],
  ['москва', /^Moscow, /],
])('"%s" finds %s first', (typed, expected) => {
  expect(titleOf(findCity(typed))).toMatch(expected);
});

test.each(['', ' , ', '|', '🎱', '(.*)', 'qqqq', 'Portland, Japan'])('"%s" finds nothing', (typed) => {
  expect(searchCities(typed)).toEqual([]);
});

test('one letter gives a short list', () => {
  expect(searchCities('s')).toHaveLength(20);
});

test.each([
  ['Wall Street', { lat: 40.706, lon: -74.009 }, 'New York'],
  ['the middle of a small neighbour', { lat: 40.744, lon: -74.032 }, 'Hoboken'],
  ['longitude zero', { lat: 51.48, lon: 0 }, 'London'],
  ['the other side of the date line', { lat: -16.5, lon: -179.99 }, 'Labasa'],
  ['the open sea', { lat: 0, lon: -30 }, undefined],
])('the nearest city to %s', (_, point, name) => {
  expect(nearestCity(point)?.name).toBe(name);
});

test('a tap means a city from far out, and the very spot from close in', () => {
  const point = { lat: 48.3, lon: 11.7 };
  expect(homeTapped(point, 900)).toEqual({ homePoint: findCity('Munich').point, homeLabel: 'Munich' });
  expect(homeTapped(point, 30).homePoint).toEqual(point);
});
