import { TABLE_KINDS } from '@cuetown/contract';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Chip, FilterChip, GameFilter, IconButton, Inline } from '../../components/ui';
import { venueFilters } from '../../hooks/useVenues';
import { useVenueTypeOptions } from './useVenueTypeOptions';

/** The filters, and the switch between the map and the list. */
export function PlacesFilters() {
  const { t } = useTranslation();
  const filters = venueFilters.useValues();
  const showsMap = filters.view === 'map';
  return (
    <Inline>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled">
        <Inline gap={6}>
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
      <IconButton
        icon={showsMap ? 'list' : 'map-outline'}
        label={t(showsMap ? 'venues.filters.showList' : 'venues.filters.showMap')}
        onPress={() => venueFilters.set({ view: showsMap ? 'list' : 'map' })}
      />
    </Inline>
  );
}
