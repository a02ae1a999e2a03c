import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import type { CalendarEntry } from '../device';

/**
 * Opens the system's event form, prefilled with `entry`. The form of the `legacy` API needs calendar permission only
 * before iOS 17, whereas `addEventWithForm` of the current API always needs it.
 */
export async function addToCalendar(entry: CalendarEntry): Promise<void> {
  if (Platform.OS === 'ios' && parseInt(Platform.Version, 10) < 17) await requestCalendarPermissionsAsync();
  await createEventInCalendarAsync(entry);
}
