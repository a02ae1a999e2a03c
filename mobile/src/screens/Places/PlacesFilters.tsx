import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow, FilterChip, IconButton, Inline, Stack } from '../../components/ui';
import { venueFilters } from '../../hooks/useVenues';
import { TablesAndGamesFilter } from './TablesAndGamesFilter';
import { useVenueTypeOptions } from './useVenueTypeOptions';

/** The filters, and the switch between the map and the list. `children` are extra chips. */
export function PlacesFilters({ children }: { children?: ReactNode }) {
  const { t } = useTranslation();
  const filters = venueFilters.useValues();
  const showsMap = filters.view === 'map';
  return (
    <Inline align="flex-start">
      <Stack grow>
        <ChipRow>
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
          <TablesAndGamesFilter />
          {children}
        </ChipRow>
      </Stack>
      <IconButton
        icon={showsMap ? 'list' : 'map-outline'}
        label={t(showsMap ? 'venues.filters.showList' : 'venues.filters.showMap')}
        onPress={() => venueFilters.set({ view: showsMap ? 'list' : 'map' })}
      />
    </Inline>
  );
}
