import type { GeoPoint, Venue } from '@cuetown/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Button, Inline, PinnedFontScale, Text, type ActionProps } from '../../components/ui';
import type { List } from '../../hooks/useList';
import { useVenueFilter, venueFilters } from '../../hooks/useVenues';
import { colors, glass, radius, spacing, TOUCH_TARGET } from '../../theme';
import { messageOf } from '../../utils/failure';

interface StatusMessageProps {
  text: string;
  action?: ActionProps;
  isLoading?: boolean;
}

function StatusMessage({ text, action, isLoading }: StatusMessageProps) {
  const { t } = useTranslation();
  return (
    <Inline wrap gap={0} justify="center" style={styles.status}>
      {isLoading && (
        <ActivityIndicator aria-label={t('common.loading')} color={colors.accent} style={styles.spinner} />
      )}
      <PinnedFontScale>
        <Text variant="small" centred style={styles.text}>
          {text}
        </Text>
        {action && <Button small variant="ghost" {...action} />}
      </PinnedFontScale>
    </Inline>
  );
}

interface Props {
  /** No marker is within the map's bounds. */
  isEmpty: boolean;
  query: UseQueryResult;
  /** The venues around the origin that match the map's filters. */
  nearby: List<Venue>;
  onMoveTo: (point: GeoPoint) => void;
  onAdd: () => void;
}

/** The map's error, offline, loading and empty states. */
export function MapStatus({ isEmpty, query, nearby, onMoveTo, onAdd }: Props) {
  const { t } = useTranslation();
  const { isFiltered, clear } = useVenueFilter();

  function getEmptyAction(): ActionProps {
    const [nearest] = nearby.items;
    const { widerRadiusKm } = nearby;
    if (nearest) return { label: t('venues.map.nearest'), onPress: () => onMoveTo(nearest.point) };
    if (widerRadiusKm)
      return {
        label: t('common.widen', { km: String(widerRadiusKm) }),
        onPress: () => venueFilters.set({ radiusKm: widerRadiusKm, view: 'list' }),
      };
    if (isFiltered) return { label: t('common.clearFilters'), onPress: clear };
    return { label: t('venues.map.addFirst'), writes: true, onPress: onAdd };
  }

  if (query.isError && !query.isFetching)
    return (
      <StatusMessage
        text={messageOf(query.error)}
        action={{ label: t('common.retry'), onPress: query.refetch }}
      />
    );
  if (!isEmpty) return null;
  if (query.isPaused) return <StatusMessage text={t('common.offline.emptyText')} />;
  // `getEmptyAction` depends on `nearby`, so the empty state waits for it too.
  if (!query.data || query.isFetching || nearby.query.isLoading)
    return <StatusMessage isLoading text={t('venues.map.loading')} />;
  return (
    <StatusMessage
      text={t(isFiltered ? 'venues.map.filteredEmpty' : 'venues.map.empty')}
      action={getEmptyAction()}
    />
  );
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
  spinner: { marginLeft: 14 },
  text: { paddingHorizontal: 14, paddingVertical: spacing.sm },
});
