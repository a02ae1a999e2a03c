import type { OwnItem } from '@cuetown/contract';
import { DateTime } from 'luxon';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DateSheet } from '../../components/form/DateField';
import { PagedList, Screen, Scroll, Toolbar } from '../../components/layout';
import { Button, ButtonRow, EmptyState, Inline, Text } from '../../components/ui';
import { useOpenTab } from '../../hooks/useOpenTab';
import {
  deleteSelectedItems,
  formatItemCount,
  useBulkDeletion,
  useOwnContentCounts,
  useOwnItems,
} from '../../hooks/useOwnContent';
import { mapTab } from '../../store/filterStore';
import type { ScreenProps } from '../../utils/routes';
import { CONTENT_ICONS, CREATION_ROUTES, DETAIL_SCREENS } from './contentKinds';
import { OwnItemCard } from './OwnItemCard';

const formatMonth = ({ createdAt }: OwnItem) =>
  DateTime.fromISO(createdAt).toLocaleString({ month: 'long', year: 'numeric' });

export function OwnItemsScreen({ navigation, route }: ScreenProps<'OwnItems'>) {
  const { t } = useTranslation();
  const { kind } = route.params;
  const creationRoute = CREATION_ROUTES[kind];
  const list = useOwnItems(kind);
  const serverCount = useOwnContentCounts().data?.[kind];
  // A fully loaded list reflects a deletion before `serverCount` is refetched.
  const itemCount = list.query.hasNextPage ? serverCount : list.items.length;
  const bulkDeletion = useBulkDeletion(kind, list.items);
  const openTab = useOpenTab();
  const [checkedIds, setCheckedIds] = useState<string[]>([]);
  const [isDateSheetOpen, setIsDateSheetOpen] = useState(false);

  // Excludes checked items that another device has deleted since.
  const selectedIds = list.items.map(({ id }) => id).filter((id) => checkedIds.includes(id));
  const hasSelection = selectedIds.length > 0;
  const clearSelection = () => setCheckedIds([]);
  const toggleItem = (id: string) =>
    setCheckedIds((ids) => (ids.includes(id) ? ids.filter((otherId) => otherId !== id) : [...ids, id]));

  function getOpenHandler({ opensId }: OwnItem) {
    if (kind === 'practice') return () => navigation.navigate('Practice');
    return opensId ? () => navigation.navigate(DETAIL_SCREENS[kind], { id: opensId }) : undefined;
  }

  function openCreationRoute() {
    if ('screen' in creationRoute) return navigation.navigate(creationRoute.screen);
    if (creationRoute.tab === 'Map') mapTab.set({ pane: 'places' });
    openTab(creationRoute.tab);
  }

  function deleteOlderItems(cutoffDate?: string) {
    setIsDateSheetOpen(false);
    if (cutoffDate) bulkDeletion.startDeletion(cutoffDate);
  }

  const bulkButtonProps = {
    small: true,
    grow: true,
    writes: true,
    variant: 'glass',
    disabled: bulkDeletion.status !== 'idle',
  } as const;
  return (
    <Screen
      title={itemCount ? formatItemCount(kind, itemCount) : t(`ownData.kinds.${kind}.title`)}
      footer={
        hasSelection && (
          <Button
            writes
            variant="danger"
            icon="trash"
            label={t('ownData.deleteItems', { items: formatItemCount(kind, selectedIds.length) })}
            onPress={() => deleteSelectedItems(kind, selectedIds, clearSelection)}
          />
        )
      }
    >
      {list.items.length > 0 && (
        <Toolbar>
          {hasSelection ? (
            <Inline justify="space-between">
              <Text variant="strong">{t('ownData.selected', { count: selectedIds.length })}</Text>
              <Button small variant="ghost" label={t('ownData.clearSelection')} onPress={clearSelection} />
            </Inline>
          ) : (
            <ButtonRow>
              <Button
                {...bulkButtonProps}
                icon="calendar-outline"
                label={t('ownData.deleteOlder')}
                busy={bulkDeletion.status === 'countingOlder'}
                onPress={() => setIsDateSheetOpen(true)}
              />
              <Button
                {...bulkButtonProps}
                icon="trash-outline"
                label={t('ownData.deleteAll')}
                busy={bulkDeletion.status === 'countingAll'}
                onPress={() => bulkDeletion.startDeletion()}
              />
            </ButtonRow>
          )}
        </Toolbar>
      )}
      {/* An emptied list would fetch its next pages, whose items are also being deleted. */}
      {bulkDeletion.status === 'deleting' && list.query.hasNextPage ? (
        <Scroll>
          <EmptyState
            icon="hourglass"
            title={t('ownData.deleting.title')}
            text={t('ownData.deleting.text')}
          />
        </Scroll>
      ) : (
        <PagedList
          list={list}
          sectionOf={formatMonth}
          renderItem={(item) => (
            <OwnItemCard
              kind={kind}
              item={item}
              selected={selectedIds.includes(item.id)}
              onToggle={() => toggleItem(item.id)}
              onOpen={hasSelection ? undefined : getOpenHandler(item)}
            />
          )}
          empty={{
            icon: CONTENT_ICONS[kind],
            title: t('ownData.emptyTitle'),
            text: t(`ownData.kinds.${kind}.empty`),
            actions: [
              {
                label: t(`ownData.kinds.${kind}.emptyAction`),
                writes: 'writes' in creationRoute,
                onPress: openCreationRoute,
              },
            ],
          }}
        />
      )}
      {isDateSheetOpen && (
        <DateSheet
          title={t('ownData.olderThan')}
          latest={DateTime.now().toISODate()}
          onDone={deleteOlderItems}
        />
      )}
    </Screen>
  );
}
