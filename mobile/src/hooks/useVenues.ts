import {
  DEFAULT_RADIUS_KM,
  type GeoPoint,
  type NearbyVenuesQuery,
  type RadiusKm,
  type Venue,
  type VenueDetail,
  type VenueFilter,
  type VenueMap,
} from '@cuetown/contract';
import { hashKey, skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { i18n } from '../i18n';
import type { MapBounds } from '../platform/map';
import { venuesService } from '../services/venues.service';
import { rememberedFilters } from '../store/filterStore';
import { AFFECTED_RESOURCES } from './affectedResources';
import { patchCached, type Resource } from './cache';
import { deleteContent } from './deleteContent';
import { useCreateOrEdit } from './useIdempotentCreate';
import { FLEETING, useList } from './useList';
import { useListedItem } from './useListedItem';
import { useOrigin } from './useOrigin';
import { useRefetchOnFocus } from './useRefetchOnFocus';
import { useWrite } from './useWrite';

const NO_FILTER = { type: undefined, gameType: undefined, tableKind: undefined, openNow: false };

export const venueFilters = rememberedFilters<VenueFilter & { view: 'map' | 'list'; radiusKm: RadiusKm }>(
  'venues',
  {
    ...NO_FILTER,
    view: 'map',
    radiusKm: DEFAULT_RADIUS_KM,
  },
);

/** The remembered filters that the map and the list share. */
export function useVenueFilter() {
  const { view, radiusKm, ...filter } = venueFilters.useValues();
  return {
    filter,
    radiusKm,
    isFiltered: Object.values(filter).some(Boolean),
    clear: () => venueFilters.set(NO_FILTER),
  };
}

export function useNearbyVenues(query: NearbyVenuesQuery, q = '') {
  const origin = useOrigin();
  return useList(
    ['venues', 'nearby', origin.key, query, q],
    async (page) => venuesService.nearby(page, { ...query, q, ...(await origin.resolve()) }),
    q ? FLEETING : undefined,
  );
}

/**
 * What the map shows. Views are never stored: there is no end to them, and their bounds would give away a position.
 * The stored list by distance stands in at start-up and offline.
 */
export function useVenueMap(bounds?: MapBounds) {
  const { filter, radiusKm } = useVenueFilter();
  const nearby = useNearbyVenues({ ...filter, radiusKm });
  const filterKey = hashKey([filter]);
  const query = useQuery({
    ...FLEETING,
    queryKey: ['venues', 'map', filterKey, bounds],
    queryFn: bounds
      ? async ({ signal }) => {
          const { venues, clusters } = await venuesService.map({ ...bounds, ...filter }, signal);
          // In a list's shape, so that a deletion reaches the pins as it does every list.
          return { pages: [{ items: venues, clusters }] };
        }
      : skipToken,
    placeholderData: (shown, earlier) => (earlier?.queryKey[2] === filterKey ? shown : undefined),
  });
  useRefetchOnFocus(query);

  const { items = [], clusters = [] } = query.data?.pages[0] ?? {};
  const isAnswered = !!query.data && !(query.isPlaceholderData && query.isPaused);
  const known = new Map([...nearby.items, ...items].map((venue) => [venue.id, venue]));
  const map: VenueMap = isAnswered
    ? { venues: items, clusters }
    : { venues: [...known.values()], clusters: [] };
  return { map, query, filterKey, nearby };
}

export function useVenuesAround(point: GeoPoint) {
  const query = { ...useVenueFilter().filter, ...point, radiusKm: 1 };
  return useList(['venues', 'around', query], (page) => venuesService.nearby(page, query), FLEETING);
}

export function useVenueSuggestions() {
  const origin = useOrigin();
  return useList(['venues', 'suggestions', origin.key], async (page) =>
    venuesService.suggestions(page, await origin.resolve()),
  );
}

/** A cached list's copy of a venue, until the remaining `VenueDetail` fields are loaded. */
export type DisplayedVenue = Venue & Partial<VenueDetail>;

export const useVenue = (id: string) =>
  useListedItem<DisplayedVenue>(['venues', id], () => venuesService.detail(id));

/** Cached with players, so that a change to a profile reaches it. */
export const useRegulars = (id: string) =>
  useList(['players', 'regulars', id], (page) => venuesService.regulars(page, id));

function useVenueWrite<Input = void>(send: (input: Input) => Promise<VenueDetail>, also: Resource[] = []) {
  const cache = useQueryClient();
  return useWrite({
    send,
    refreshes: ['venues', ...also],
    updateCache(venue) {
      patchCached<Venue>('venues', venue.id, (cached) => ({ ...cached, ...venue }));
      cache.setQueryData(['venues', venue.id], venue);
    },
  });
}

export function useSaveVenue(id?: string) {
  const saveVenue = useCreateOrEdit(id, venuesService.create, venuesService.edit);
  return useVenueWrite(saveVenue, ['events', 'teams', 'businesses', 'tonight']);
}

export const useConfirmVenue = (id: string) => useVenueWrite(() => venuesService.confirm(id));

export const usePlaysHere = (id: string) =>
  useVenueWrite((playsHere: boolean) => venuesService.setPlaysHere(id, playsHere), ['players']);

export const deleteVenue = (id: string, onConfirmed: () => void) =>
  deleteContent({
    title: i18n.t('venues.delete.title'),
    message: i18n.t('venues.delete.message'),
    doneText: i18n.t('venues.delete.done'),
    ids: [id],
    from: AFFECTED_RESOURCES.venue,
    send: () => venuesService.remove(id),
    onConfirmed,
  });
