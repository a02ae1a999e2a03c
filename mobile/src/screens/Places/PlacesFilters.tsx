import { TABLE_KINDS } from '@cuetown/contract';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip, FilterChip, GameFilter, IconButton, Inline } from '../../components/ui';
import { venueFilters } from '../../hooks/useVenues';
import { colors, spacing, tint } from '../../theme';
import { useVenueTypeOptions } from './useVenueTypeOptions';

/** The filters, and the switch between the map and the list. */
export function PlacesFilters() {
  const { t } = useTranslation();
  const filters = venueFilters.useValues();
  const showsMap = filters.view === 'map';
  return (
    <Inline gap={0}>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled">
        <Inline gap={6} style={styles.chips}>
          <FilterChip
            title={t('venues.filters.type')}
            options={[{ value: undefined, label: t('venues.filters.anyType') }, ...useVenueTypeOptions()]}
            value={filters.type}
            onChange={(type) => venueFilters.set({ type })}
          />
          <Chip
            label={t('venues.filters.openNow')}
            selected={filters.openNow}
            onPress={() => venueFilters.set({ openNow: !filters.openNow })}
          />
          <FilterChip
            title={t('venues.filters.tables')}
            options={[
              { value: undefined, label: t('venues.filters.anyTables') },
              ...TABLE_KINDS.map((value) => ({ value, label: t(`venues.kinds.${value}`) })),
            ]}
            value={filters.tableKind}
            onChange={(tableKind) => venueFilters.set({ tableKind })}
          />
          <GameFilter value={filters.gameType} onChange={(gameType) => venueFilters.set({ gameType })} />
        </Inline>
      </ScrollView>
      <LinearGradient
        colors={[tint(colors.background, 0), colors.background]}
        start={[0, 0]}
        end={[1, 0]}
        style={styles.fade}
      />
      <IconButton
        icon={showsMap ? 'list' : 'map-outline'}
        label={t(showsMap ? 'venues.filters.showList' : 'venues.filters.showMap')}
        onPress={() => venueFilters.set({ view: showsMap ? 'list' : 'map' })}
      />
    </Inline>
  );
}

const styles = StyleSheet.create({
  chips: { paddingRight: spacing.lg },
  fade: { width: spacing.lg, marginLeft: -spacing.lg, alignSelf: 'stretch', pointerEvents: 'none' },
});
