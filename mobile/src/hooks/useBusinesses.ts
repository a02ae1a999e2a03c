import type { Business } from '@cuetown/contract';
import { i18n } from '../i18n';
import { businessesService } from '../services/businesses.service';
import { queryClient } from '../services/queryCache';
import { AFFECTED_RESOURCES } from './affectedResources';
import { patchCached, prependCached } from './cache';
import { deleteContent } from './deleteContent';
import { useCreateOrEdit } from './useIdempotentCreate';
import { useList } from './useList';
import { useListedItem } from './useListedItem';
import { useWrite } from './useWrite';

/** Posts and events carry a business's badge. */
const SHOWN_IN = ['businesses', 'posts', 'events'] as const;

export const useMyBusinesses = () => useList(['businesses', 'mine'], businessesService.list);

export const useBusinessesAt = (venueId: string) =>
  useList(['businesses', 'at', venueId], (page) => businessesService.list(page, venueId));

export const useBusiness = (id: string) =>
  useListedItem(['businesses', id], () => businessesService.read(id));

/** Edits the business with this id, or creates one. */
export function useSaveBusiness(id?: string) {
  const saveBusiness = useCreateOrEdit(id, businessesService.create, businessesService.edit);
  return useWrite({
    send: saveBusiness,
    refreshes: SHOWN_IN,
    updateCache(saved) {
      if (id) patchCached<Business>('businesses', id, () => saved);
      else prependCached(['businesses', 'mine'], saved);
      queryClient.setQueryData(['businesses', saved.id], saved);
    },
  });
}

export const deleteBusiness = (id: string, onConfirmed: () => void) =>
  deleteContent({
    title: i18n.t('businesses.delete.title'),
    message: i18n.t('businesses.delete.message'),
    ids: [id],
    from: AFFECTED_RESOURCES.business,
    send: () => businessesService.delete(id),
    doneText: i18n.t('businesses.delete.done'),
    onConfirmed,
  });
