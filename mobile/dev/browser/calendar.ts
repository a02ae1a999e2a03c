import type { CalendarEntry } from '../../src/platform/device';
import { saveBlob } from './sharing';

const asText = (text: string) => text.replace(/[\\;,]/g, '\\$&').replace(/\n/g, '\\n');
const asInstant = (date: Date) => date.toISOString().replace(/[-:]|\.\d+/g, '');

/** A browser has no calendar, so it gets an iCalendar file. */
export function addToCalendar({ title, startDate, endDate, location, notes }: CalendarEntry): Promise<void> {
  const lines = [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//Cuetown//EN',
    'BEGIN:VEVENT',
    `UID:${crypto.randomUUID()}`,
    `DTSTAMP:${asInstant(new Date())}`,
    `DTSTART:${asInstant(startDate)}`,
    `DTEND:${asInstant(endDate)}`,
    `SUMMARY:${asText(title)}`,
    `LOCATION:${asText(location)}`,
    `DESCRIPTION:${asText(notes)}`,
    'END:VEVENT',
    'END:VCALENDAR',
    '',
  ];
  return Promise.resolve(saveBlob(new Blob([lines.join('\r\n')], { type: 'text/calendar' }), 'event.ics'));
}
