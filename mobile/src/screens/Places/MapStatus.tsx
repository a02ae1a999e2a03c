import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Button, Inline, Text } from '../../components/ui';
import { useVenueFilter, type useVenueMap } from '../../hooks/useVenues';
import { colors, glass, radius, spacing, TOUCH_TARGET } from '../../theme';
import { messageOf } from '../../utils/failure';

/** Says why the map has no pins, or why those that it has may be out of date. */
export function MapStatus({ map, query }: ReturnType<typeof useVenueMap>) {
  const { t } = useTranslation();
  const { isFiltered, clear } = useVenueFilter();
  const say = (text: string, action?: { label: string; onPress: () => unknown }) => (
    <Inline style={styles.status}>
      <Text variant="small" style={styles.text}>
        {text}
      </Text>
      {action && <Button small variant="ghost" {...action} />}
    </Inline>
  );
  if (query.isError && !query.isFetching)
    return say(messageOf(query.error), { label: t('common.retry'), onPress: query.refetch });
  if (map.venues.length + map.clusters.length > 0) return null;
  if (query.isPaused) return say(t('common.offline.emptyText'));
  if (!query.data) return <ActivityIndicator aria-label={t('common.loading')} color={colors.accent} />;
  if (isFiltered)
    return say(t('venues.map.filteredEmpty'), { label: t('common.clearFilters'), onPress: clear });
  return say(t('venues.map.empty'));
}

const styles = StyleSheet.create({
  status: {
    ...glass,
    minHeight: TOUCH_TARGET,
    maxWidth: '90%',
    alignSelf: 'center',
    borderRadius: radius.md,
    backgroundColor: colors.surface,
  },
  text: { paddingHorizontal: 14, paddingVertical: spacing.sm },
});
