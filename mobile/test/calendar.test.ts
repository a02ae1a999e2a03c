import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import { addToCalendar } from '../src/platform/native/calendar';

jest.mock('expo-calendar/legacy', () => ({
  createEventInCalendarAsync: jest.fn(),
  requestCalendarPermissionsAsync: jest.fn(),
}));

const entry = {
  title: 'Sommerturnier',
  startDate: new Date('2030-07-10T17:00Z'),
  endDate: new Date('2030-07-10T21:00Z'),
  timeZone: 'Europe/Berlin',
  location: 'Billardsalon Mitte',
  notes: '',
};

beforeEach(() => jest.clearAllMocks());

test('the system form opens without a permission request on a current system', async () => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(Platform.select({ ios: '17.0', android: 35 }));

  await addToCalendar(entry);

  expect(createEventInCalendarAsync).toHaveBeenCalledWith(entry);
  expect(requestCalendarPermissionsAsync).not.toHaveBeenCalled();
});

test('on the oldest supported systems, only iOS requests calendar permission', async () => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(Platform.select({ ios: '16.4', android: 24 }));

  await addToCalendar(entry);

  expect(requestCalendarPermissionsAsync).toHaveBeenCalledTimes(Platform.select({ ios: 1, android: 0 }));
});
