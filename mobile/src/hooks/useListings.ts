import {
  DEFAULT_RADIUS_KM,
  type EditListingDto,
  type Listing,
  type ListingCategory,
  type RadiusKm,
} from '@cuetown/contract';
import { i18n } from '../i18n';
import { listingsService } from '../services/listings.service';
import { rememberedFilters } from '../store/filterStore';
import { AFFECTED_RESOURCES } from './affectedResources';
import { patchCached } from './cache';
import { deleteContent } from './deleteContent';
import { useList } from './useList';
import { useListedItem } from './useListedItem';
import { useOrigin } from './useOrigin';
import { useWrite } from './useWrite';

interface MarketFilters {
  radiusKm: RadiusKm;
  category?: ListingCategory;
}

export const marketFilters = rememberedFilters<MarketFilters>('market', {
  radiusKm: DEFAULT_RADIUS_KM,
  category: undefined,
});

export function useMarket(filters: MarketFilters) {
  const origin = useOrigin();
  return useList(['listings', 'market', origin.key, filters], async (page) =>
    listingsService.browse(page, { ...filters, ...(await origin.resolve()) }),
  );
}

export const useMyListings = () => useList(['listings', 'mine'], listingsService.mine);

export function useListing(id: string) {
  const origin = useOrigin();
  return useListedItem(['listings', id, origin.key], async () =>
    listingsService.read(id, await origin.resolve()),
  );
}

export const useCreateListing = () => useWrite({ send: listingsService.create, refreshes: ['listings'] });

export const useEditListing = () =>
  useWrite({
    send: ({ id, ...dto }: EditListingDto & { id: string }) => listingsService.edit(id, dto),
    refreshes: AFFECTED_RESOURCES.listing,
    updateCache: (saved) =>
      patchCached<Listing>('listings', saved.id, ({ distanceKm }) => ({ ...saved, distanceKm })),
  });

export const deleteListing = (id: string, onConfirmed: () => void) =>
  deleteContent({
    title: i18n.t('listings.delete.title'),
    message: i18n.t('listings.delete.message'),
    doneText: i18n.t('listings.delete.done'),
    ids: [id],
    from: AFFECTED_RESOURCES.listing,
    send: () => listingsService.delete(id),
    undo: () => listingsService.restore(id),
    onConfirmed,
  });
