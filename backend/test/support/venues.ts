import { randomUUID } from 'node:crypto';

export const venueAt = (point, details = {}) => ({
  name: `Hall ${randomUUID().slice(0, 8)}`,
  type: 'hall',
  point,
  ...details,
});

export const addVenue = (author, point, details = {}) => author.post('/venues', venueAt(point, details));
