import {
  CONTENT_KINDS,
  offersUndo,
  type ContentCounts,
  type ContentKind,
  type DeleteContentDto,
  type OwnItem,
} from '@cuetown/contract';
import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { DateTime } from 'luxon';
import { useState } from 'react';
import { i18n } from '../i18n';
import { ownDataService } from '../services/ownData.service';
import { formatDate } from '../utils/format';
import { toast } from '../utils/toast';
import { AFFECTED_RESOURCES } from './affectedResources';
import { deleteContent, type Deletion } from './deleteContent';
import { useList } from './useList';

const COUNTS_QUERY = { queryKey: ['ownContent', 'counts'], queryFn: ownDataService.getCounts };

export const sumCounts = (counts: ContentCounts): number =>
  CONTENT_KINDS.reduce((total, kind) => total + counts[kind], 0);

/** Returns text such as "3 posts". */
export const formatItemCount = (kind: ContentKind, count: number): string =>
  i18n.t(`ownData.kinds.${kind}.count`, { count });

export const useOwnContentCounts = () => useQuery(COUNTS_QUERY);
export const useOwnContentTotal = (): number | undefined =>
  useQuery({ ...COUNTS_QUERY, select: sumCounts }).data;
export const useOwnItems = (kind: ContentKind) =>
  useList(['ownContent', kind], (page) => ownDataService.listItems(page, kind));

interface ItemDeletion extends Pick<Deletion, 'title' | 'ids' | 'onConfirmed'> {
  kind: ContentKind;
  request: DeleteContentDto;
  /** The number of items that `request` matches. `ids` holds only the loaded ones. */
  count: number;
}

function deleteItems({ kind, request, count, ...deletion }: ItemDeletion): Promise<boolean> {
  const hasUndo = offersUndo(kind, count);
  let undoIds: string[] = [];
  return deleteContent({
    ...deletion,
    from: AFFECTED_RESOURCES[kind],
    message: i18n.t(hasUndo ? 'ownData.confirm.undoable' : 'ownData.confirm.permanent', {
      effect: i18n.t(`ownData.kinds.${kind}.effect`, { count }),
    }),
    doneText: i18n.t('ownData.deleted', { items: formatItemCount(kind, count) }),
    async send() {
      undoIds = (await ownDataService.deleteItems(kind, request)).undoIds;
    },
    undo: hasUndo ? () => ownDataService.restoreItems(kind, undoIds) : undefined,
  });
}

export function deleteSelectedItems(
  kind: ContentKind,
  ids: string[],
  onConfirmed: () => void,
): Promise<boolean> {
  const count = ids.length;
  const title = i18n.t('ownData.confirm.selected', { items: formatItemCount(kind, count) });
  return deleteItems({ kind, request: { ids }, count, title, ids, onConfirmed });
}

type BulkDeletionStatus = 'idle' | 'countingAll' | 'countingOlder' | 'confirming' | 'deleting';

/** Deletes every item of `kind`, or those created before `cutoffDate`. The confirmation shows the server's count. */
export function useBulkDeletion(kind: ContentKind, loadedItems: OwnItem[]) {
  const navigation = useNavigation();
  const [status, setStatus] = useState<BulkDeletionStatus>('idle');

  async function countAndDeleteItems(cutoffDate?: string): Promise<void> {
    const cutoffTime = cutoffDate && DateTime.fromISO(cutoffDate).toJSDate().toISOString();
    const { count, before } = await ownDataService.countItems(kind, cutoffTime);
    // The user can leave while the count loads, and the confirmation must not open over another screen.
    if (!navigation.isFocused()) return;
    setStatus('confirming');
    const textValues = {
      count,
      items: formatItemCount(kind, count),
      date: cutoffDate ? formatDate(cutoffDate) : '',
    };
    if (count === 0)
      return toast.done(i18n.t(cutoffDate ? 'ownData.noneOlder' : 'ownData.noneLeft', textValues));
    await deleteItems({
      kind,
      request: { before },
      count,
      title: i18n.t(cutoffDate ? 'ownData.confirm.older' : 'ownData.confirm.all', textValues),
      ids: loadedItems.filter(({ createdAt }) => createdAt < before).map(({ id }) => id),
      onConfirmed: () => setStatus('deleting'),
    });
  }

  function startDeletion(cutoffDate?: string): void {
    setStatus(cutoffDate ? 'countingOlder' : 'countingAll');
    void countAndDeleteItems(cutoffDate)
      .catch(toast.failed)
      .finally(() => setStatus('idle'));
  }

  return { status, startDeletion };
}
