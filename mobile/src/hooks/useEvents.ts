import {
  DEFAULT_RADIUS_KM,
  type CancelScope,
  type EditEventDto,
  type EventDay,
  type EventDetail,
  type EventSummary,
  type GameType,
  type RadiusKm,
} from '@cuetown/contract';
import { i18n } from '../i18n';
import { updateRetriedEvent } from '../services/eventRetry';
import { eventsService, type SeatAction } from '../services/events.service';
import { queryClient } from '../services/queryCache';
import { rememberedFilters } from '../store/filterStore';
import { statusOf } from '../utils/eventText';
import { AFFECTED_RESOURCES } from './affectedResources';
import { patchCached, refresh } from './cache';
import { deleteContent } from './deleteContent';
import { useIdempotentCreate } from './useIdempotentCreate';
import { useList } from './useList';
import { useListedItem } from './useListedItem';
import { useOrigin } from './useOrigin';
import { useSocketEvent } from './useSocketEvent';
import { useWrite } from './useWrite';

export const EVENT_LISTS = ['nearby', 'going', 'hosting'] as const;

export interface EventFilters {
  list: (typeof EVENT_LISTS)[number];
  radiusKm: RadiusKm;
  gameType?: GameType;
  /** At most one of `day` and `date` is set. */
  day?: EventDay;
  date?: string;
}

export const eventFilters = rememberedFilters<EventFilters>('events', {
  list: 'nearby',
  radiusKm: DEFAULT_RADIUS_KM,
  gameType: undefined,
  day: undefined,
  date: undefined,
});

/** Whatever lists or counts events. */
const SHOWN_IN = ['events', 'tonight', 'teams'] as const;

export function useNearbyEvents({ radiusKm, gameType, day, date }: Omit<EventFilters, 'list'>) {
  const origin = useOrigin();
  const query = { radiusKm, gameType, day, date };
  return useList(['events', 'nearby', origin.key, query], async (page) =>
    eventsService.nearby(page, { ...query, ...(await origin.resolve()) }),
  );
}

export const useMyEvents = (which: 'going' | 'hosting') =>
  useList(['events', which], (page) => eventsService.mine(page, which));

export const useEventsOf = (of: { venueId: string } | { businessId: string }) =>
  useList(['events', 'of', of], (page) =>
    'venueId' in of ? eventsService.ofVenue(page, of.venueId) : eventsService.ofBusiness(page, of.businessId),
  );

/** The fields that `EventDetail` adds are undefined while a list's cached copy is shown, such as offline. */
export type DisplayedEvent = EventSummary & Partial<EventDetail>;

export const useEvent = (id: string) =>
  useListedItem<DisplayedEvent>(['events', id], () => eventsService.event(id));

export const useRoster = (id: string) =>
  useList(['events', id, 'roster'], (page) => eventsService.roster(page, id));

const useEventWrite = <Input>(send: (input: Input) => Promise<EventDetail>) =>
  useWrite({
    send,
    refreshes: SHOWN_IN,
    // Each list keeps its own day for the event, and so its order, until it reloads.
    updateCache: (event) =>
      patchCached<EventSummary>('events', event.id, (old) => ({ ...old, ...event, day: old.day })),
  });

export function useCreateEvent() {
  const createEvent = useIdempotentCreate(eventsService.create, updateRetriedEvent);
  return useWrite({
    send: createEvent,
    refreshes: SHOWN_IN,
    updateCache: (event) => queryClient.setQueryData(['events', event.id], event),
  });
}

export const useEditEvent = (id: string) => useEventWrite((dto: EditEventDto) => eventsService.edit(id, dto));

export const useCancelEvent = (id: string) =>
  useEventWrite((scope: CancelScope) => eventsService.cancel(id, scope));

export const useSeat = (id: string) => useEventWrite((action: SeatAction) => eventsService.seat(id, action));

export const useRemovePlayer = (id: string) =>
  useWrite({ send: (userId: string) => eventsService.removePlayer(id, userId), refreshes: SHOWN_IN });

/** Who hears of it if the organiser cancels, as a sentence. */
export function describeWhoIsTold(event: DisplayedEvent): string {
  const count = event.participantCount + (event.waitingCount ?? 0) - (event.attendance ? 1 : 0);
  return count > 0 && statusOf(event) === 'scheduled'
    ? i18n.t('events.told', { count })
    : i18n.t('events.nobodyTold');
}

export const deleteEvent = (event: DisplayedEvent, onConfirmed: () => void) =>
  deleteContent({
    title: i18n.t(event.seriesId ? 'events.delete.dateTitle' : 'events.delete.title'),
    message: i18n.t('events.delete.message', { told: describeWhoIsTold(event) }),
    ids: [event.id],
    from: AFFECTED_RESOURCES.event,
    send: () => eventsService.delete(event.id),
    doneText: i18n.t('events.delete.done'),
    onConfirmed,
  });

export function useEventUpdates(): void {
  useSocketEvent('event:cancelled', ({ eventId }) => {
    patchCached<EventSummary>('events', eventId, (event) => ({ ...event, status: 'cancelled' }));
    return refresh(SHOWN_IN);
  });
  useSocketEvent('event:roster', ({ eventId }) => {
    for (const key of [eventId, 'going', 'hosting'])
      void queryClient.invalidateQueries({ queryKey: ['events', key] });
  });
  // A seat or a cancellation may have come while the socket was down.
  useSocketEvent('connect', () => refresh(['events']));
}
