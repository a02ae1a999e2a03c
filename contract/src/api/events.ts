export type EventStatus = 'scheduled' | 'cancelled' | 'finished';

export interface EventServerEvents {
  'event:cancelled': { eventId: string; title: string };
}
