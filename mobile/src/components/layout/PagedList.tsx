import type { RadiusKm } from '@cuetown/contract';
import { useIsFocused } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { useInfiniteScroll } from '../../hooks/useInfiniteScroll';
import type { List } from '../../hooks/useList';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { useIsOnline } from '../../hooks/useSession';
import { colors, spacing } from '../../theme';
import { messageOf } from '../../utils/failure';
import {
  Button,
  EmptyState,
  FAB_CLEARANCE,
  Note,
  SectionLabel,
  Skeleton,
  Stack,
  useIsLargeText,
  type EmptyStateProps,
} from '../ui';
import { ListCell } from './ListCell';
import { NotLoaded } from './Loaded';

const HALF_GAP = 5;

interface Props<Item> {
  list: List<Item>;
  /** Rows are recycled, so they must not keep state of their own. */
  renderItem: (item: Item) => ReactNode;
  empty: EmptyStateProps;
  /** Scrolls with the rows, and shows in every state. */
  header?: ReactNode;
  /** Refetches the data shown in `header` whenever the user reloads the list. */
  onReload?: () => Promise<unknown>;
  /** For a `header` whose controls switch `list`. By default, a change of `list.queryHash` scrolls to the top. */
  keepsScrollOffset?: boolean;
  /** Puts a label above each run of rows that share one. */
  sectionOf?: (item: Item) => string;
  /** Large text always gets one column. */
  columns?: number;
  /** Lets an empty search by distance offer the next radius that has results. */
  onWiden?: (radiusKm: RadiusKm) => void;
}

/** Every list, in its five states: skeleton, content, empty, error, and offline with what was cached. */
export function PagedList<Item extends { id: string }>({
  list,
  renderItem,
  empty,
  header,
  onReload,
  keepsScrollOffset,
  sectionOf,
  columns,
  onWiden,
}: Props<Item>) {
  const { t } = useTranslation();
  const { items, query, widerRadiusKm: km } = list;
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const isLargeText = useIsLargeText();
  const [isReloading, setIsReloading] = useState(false);
  const handleEndReached = useInfiniteScroll(list);
  useRefetchOnFocus(query);

  const listRef = useRef<FlashListRef<Item>>(null);
  useEffect(() => {
    if (!keepsScrollOffset) listRef.current?.scrollToTop({ animated: false });
  }, [list.queryHash, keepsScrollOffset]);

  const refetchAll = () => Promise.all([list.reload(), onReload?.()]);
  const reload = () => {
    setIsReloading(true);
    void refetchAll().finally(() => setIsReloading(false));
  };
  const widen = km && onWiden && { label: t('common.widen', { km: String(km) }), onPress: () => onWiden(km) };
  const renderError = (retry: () => unknown) =>
    isOnline && (
      <Note tone="danger" text={messageOf(query.error)}>
        <Button small variant="glass" label={t('common.retry')} onPress={retry} />
      </Note>
    );

  function renderRow({ item, index }: { item: Item; index: number }) {
    const section = sectionOf?.(item);
    const previous = items[index - 1];
    const startsSection = !!section && (!previous || sectionOf?.(previous) !== section);
    return (
      <View style={[styles.cell, startsSection && !!previous && styles.sectionStart]}>
        {startsSection && <SectionLabel>{section}</SectionLabel>}
        {renderItem(item)}
      </View>
    );
  }

  function renderEnd() {
    if (query.isFetchNextPageError) return renderError(list.loadNextPage);
    if (query.hasNextPage && query.isRefetchError) return renderError(query.refetch);
    if (query.hasNextPage) return <Skeleton rows={1} label={t('common.loadingMore')} />;
    // Pulling down is not open to everyone: a mouse or a screen reader needs a button.
    return (
      <Button
        small
        variant="ghost"
        icon="refresh"
        label={t('common.refresh')}
        busy={isReloading}
        onPress={reload}
        style={styles.refresh}
      />
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={renderRow}
      CellRendererComponent={ListCell}
      numColumns={isLargeText ? 1 : columns}
      // A hidden list can measure as zero high, and would then load page after page.
      onEndReached={isFocused ? handleEndReached : undefined}
      onEndReachedThreshold={1.5}
      maintainVisibleContentPosition={{ disabled: true }}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      refreshControl={
        <RefreshControl refreshing={isReloading && isOnline} onRefresh={reload} tintColor={colors.accent} />
      }
      ListHeaderComponent={
        header || query.isRefetchError ? (
          <Stack gap="md" style={styles.header}>
            {header}
            {query.isRefetchError && !!query.data && renderError(reload)}
          </Stack>
        ) : null
      }
      ListEmptyComponent={
        <View style={styles.cell}>
          {query.data ? (
            <EmptyState {...empty} actions={[widen, ...(empty.actions ?? [])]} />
          ) : (
            <NotLoaded query={query} onRetry={refetchAll} />
          )}
        </View>
      }
      ListFooterComponent={query.data && isOnline ? <View style={styles.cell}>{renderEnd()}</View> : null}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.md - HALF_GAP, paddingBottom: FAB_CLEARANCE },
  header: { padding: HALF_GAP },
  cell: { flexGrow: 1, gap: spacing.sm, padding: HALF_GAP },
  sectionStart: { paddingTop: spacing.md },
  refresh: { alignSelf: 'center' },
});
