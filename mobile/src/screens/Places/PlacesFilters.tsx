import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow, FilterChip, IconButton, Inline, Stack, useWindowMetrics } from '../../components/ui';
import { venueFilters } from '../../hooks/useVenues';
import { CombinedFilter } from './CombinedFilter';
import { useVenueTypeOptions } from './useVenueTypeOptions';

/** The smallest `width / fontScale` at which three chips fit beside the view button. */
const MIN_SCALED_WIDTH = 372;

/** The filters, and the switch between the map and the list. `children` are extra chips. */
export function PlacesFilters({ children }: { children?: ReactNode }) {
  const { t } = useTranslation();
  const filters = venueFilters.useValues();
  const typeOptions = useVenueTypeOptions();
  const { width, fontScale } = useWindowMetrics();
  const isCompact = width / fontScale < MIN_SCALED_WIDTH;
  const showsMap = filters.view === 'map';
  return (
    <Inline align="flex-start">
      <Stack grow>
        <ChipRow>
          {!isCompact && (
            <FilterChip
              title={t('venues.filters.type')}
              options={[{ value: undefined, label: t('venues.filters.anyType') }, ...typeOptions]}
              value={filters.type}
              onChange={(type) => venueFilters.set({ type })}
            />
          )}
          <Chip
            label={t('venues.filters.openNow')}
            selected={filters.openNow}
            onPress={() => venueFilters.set({ openNow: !filters.openNow })}
          />
          <CombinedFilter isCompact={isCompact} />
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
