import { formatMetres } from '../src/utils/format';
import { describeDay, describeOpening } from '../src/utils/venueText';

const venue = { timeZone: 'Asia/Manila', hours: { fri: { opens: '18:00', closes: '02:00' } } };

test.each([
  ['2030-01-04T17:00+08:00', /^Closed until (6|18):00/],
  ['2030-01-04T23:00+08:00', /^Open until 0?2:00/],
  ['2030-01-05T01:59+08:00', /^Open until 0?2:00/],
  ['2030-01-05T02:00+08:00', /^Closed until Fri (6|18):00/],
])('at %s, a Manila venue with Friday hours of 18:00 to 02:00 reads %s', (now, expected) => {
  jest.useFakeTimers({ now: new Date(now) });
  expect(describeOpening(venue).text).toMatch(expected);
});

test('a day with equal opening and closing times reads as 24 hours', () => {
  expect(describeDay({ opens: '10:00', closes: '10:00' })).toMatch(/^24 hours from 10:00/);
});

test.each([
  { measuredMetres: 804.6, serverMetres: 805 },
  { measuredMetres: 1049.6, serverMetres: 1050 },
])("$measuredMetres m reads the same as the server's $serverMetres m", ({ measuredMetres, serverMetres }) => {
  expect(formatMetres(measuredMetres)).toBe(formatMetres(serverMetres));
});
