import { IANAZone } from 'luxon';
import { resolveTimeZone } from '../src/utils/timeZones';

afterEach(() => {
  jest.restoreAllMocks();
  IANAZone.resetCache();
});

test('an identifier that the device supports is unchanged', () => {
  expect(resolveTimeZone('Europe/Kyiv')).toBe('Europe/Kyiv');
});

test('an identifier that the device lacks resolves to its older equivalent', () => {
  jest.spyOn(IANAZone, 'isValidZone').mockImplementation((timeZone) => timeZone !== 'Europe/Kyiv');

  expect(resolveTimeZone('Europe/Kyiv')).toBe('Europe/Kiev');
});
