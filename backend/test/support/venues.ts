import { randomUUID } from 'node:crypto';
import { WEEKDAYS } from '@cuetown/contract';

export const ALWAYS_OPEN = Object.fromEntries(
  WEEKDAYS.map((day) => [day, { opens: '00:00', closes: '00:00' }]),
);

export const venueAt = (point, details = {}) => ({
  name: `Hall ${randomUUID().slice(0, 8)}`,
  type: 'hall',
  point,
  ...details,
});

export const addVenue = (author, point, details = {}) => author.post('/venues', venueAt(point, details));
