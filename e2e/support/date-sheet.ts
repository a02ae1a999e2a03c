import type { DateTime } from 'luxon';
import type { Phone } from './phone.js';

/** Taps a date of the month that the open date sheet shows. */
export async function selectDate(phone: Phone, { year, month, day }: DateTime) {
  await phone.page.getByTestId(`react-native-paper-dates-day-${year}-${month - 1}-${day}`).click();
}
