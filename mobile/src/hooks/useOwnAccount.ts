import type { DeleteAccountDto } from '@cuetown/contract';
import { useNavigation } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { i18n } from '../i18n';
import { ownDataService } from '../services/ownData.service';
import { sessionService } from '../services/session.service';
import { inform } from '../store/dialogStore';
import { formatDate } from '../utils/format';
import { toast } from '../utils/toast';
import { useWrite } from './useWrite';

export function useArchiveDownload() {
  const navigation = useNavigation();
  const [receivedBytes, setReceivedBytes] = useState(0);
  const { mutate, isPending, error, data } = useMutation({
    mutationFn: () => ownDataService.downloadArchive(setReceivedBytes),
    onMutate: () => setReceivedBytes(0),
    // A user who has left the screen would miss its error, and might delete the account without a copy.
    onError(downloadError) {
      if (!navigation.isFocused()) toast.failed(downloadError);
    },
  });
  return { startDownload: mutate, isPending, receivedBytes, error, savedFileName: data };
}

/** Uncached, so that the user never confirms a deletion from a stale preview. */
export const useDeletionPreview = () =>
  useQuery({
    queryKey: ['ownContent', 'deletionPreview'],
    queryFn: ownDataService.previewDeletion,
    staleTime: 0,
    gcTime: 0,
    meta: { stored: 'never' },
  });

async function deleteAccount(dto: DeleteAccountDto): Promise<void> {
  const { purgeAt } = await ownDataService.deleteAccount(dto);
  await sessionService.forget();
  void inform({
    title: i18n.t('ownData.deleteAccount.done.title'),
    message: i18n.t('ownData.deleteAccount.done.message', { date: formatDate(purgeAt) }),
  });
}

export const useDeleteAccount = () => useWrite({ send: deleteAccount, refreshes: [] });
