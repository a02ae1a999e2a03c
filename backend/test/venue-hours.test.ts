import { openState, WEEKDAYS } from '@cuetown/contract';
import { DateTime } from 'luxon';
import { afterEach, beforeAll, expect, test, vi } from 'vitest';
import { serverForFile } from './support/index.js';
import { addVenue } from './support/venues.js';

const server = serverForFile();

const AUCKLAND = { lat: -36.85, lon: 174.76 };
const at = (time: string) => DateTime.fromISO(time, { zone: 'Pacific/Auckland' });
const HOURS = {
  late: {
    fri: { opens: '18:00', closes: '02:00' },
    sat: { opens: '18:00', closes: '04:00' },
    sun: { opens: '20:00', closes: '01:30' },
  },
  daytime: { mon: { opens: '09:00', closes: '17:00' } },
  always: Object.fromEntries(WEEKDAYS.map((day) => [day, { opens: '06:00', closes: '06:00' }])),
  unknown: {},
};

beforeAll(async () => {
  const author = await server.player();
  for (const [name, hours] of Object.entries(HOURS)) await addVenue(author, AUCKLAND, { name, hours });
});
afterEach(() => vi.useRealTimers());

test.each([
  ['Friday, a minute before opening', '2030-01-04T17:59', []],
  ['Friday, at opening', '2030-01-04T18:00', ['late']],
  ['past midnight', '2030-01-05T01:59:59', ['late']],
  ['at closing', '2030-01-05T02:00', []],
  ['in the small hours of Friday, after a closed Thursday', '2030-01-04T01:00', []],
  ["across the week's end", '2030-01-07T01:00', ['late']],
  ['Monday morning, when it is Sunday in UTC', '2030-01-07T09:00', ['daytime']],
  ['on the night that clocks go forward', '2030-09-29T03:30', ['late']],
  ['at closing on that night', '2030-09-29T04:00', []],
])('the list, the map, the count and the card agree on what is open: %s', async (_, time, open) => {
  vi.setSystemTime(at(time).toJSDate());
  const viewer = await server.player({ homePoint: AUCKLAND });
  const expected = ['always', ...open];
  const names = (venues) => venues.map(({ name }) => name).sort();
  const map = await viewer.get('/venues/map', {
    west: 174,
    south: -37,
    east: 175,
    north: -36,
    openNow: true,
  });
  expect(names(map.venues)).toEqual(expected);
  expect(names(await viewer.all('/venues', { openNow: true }))).toEqual(expected);
  expect(
    names((await viewer.all('/venues')).filter(({ hours }) => openState(hours, at(time)).isOpen)),
  ).toEqual(expected);
  expect(await viewer.get('/tonight')).toMatchObject({ placesOpen: expected.length });
});

test.each([
  ['late', '2030-01-04T23:00', '2030-01-05T02:00'],
  ['late', '2030-01-06T21:00', '2030-01-07T01:30'],
  ['late', '2030-01-07T01:30', '2030-01-11T18:00'],
  ['daytime', '2030-01-07T17:00', '2030-01-14T09:00'],
  ['always', '2030-01-06T23:00', undefined],
  ['unknown', '2030-01-06T23:00', undefined],
])('the %s venue, at %s, next opens or closes at %s', (name, time, next) => {
  expect(openState(HOURS[name], at(time)).changesAt?.toISO()).toBe(next && at(next).toISO());
});
