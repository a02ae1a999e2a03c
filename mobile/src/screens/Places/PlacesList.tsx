import type { RadiusKm } from '@cuetown/contract';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { VenueCard } from '../../components/cards/VenueCard';
import { PagedList, Toolbar } from '../../components/layout';
import { Inline, RadiusFilter, SearchBox, Stack, useIsLargeText } from '../../components/ui';
import { useNearbyVenues, useVenueFilter, venueFilters } from '../../hooks/useVenues';
import { AddPlaceFab } from './AddPlaceFab';
import { PlacesFilters } from './PlacesFilters';

const setRadius = (radiusKm: RadiusKm) => venueFilters.set({ radiusKm });

export function PlacesList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { filter, radiusKm, isFiltered, clear } = useVenueFilter();
  const [name, setName] = useState('');
  const venues = useNearbyVenues({ ...filter, radiusKm }, name);
  const [searchBoxKey, setSearchBoxKey] = useState(0);
  const isLargeText = useIsLargeText();
  const isNarrowed = isFiltered || !!name;
  const isEmpty = !!venues.query.data && venues.items.length === 0;
  const clearFilters = () => {
    clear();
    setName('');
    setSearchBoxKey(searchBoxKey + 1);
  };
  const radiusFilter = <RadiusFilter value={radiusKm} onChange={setRadius} />;
  return (
    <>
      <Toolbar>
        <PlacesFilters>{isLargeText && radiusFilter}</PlacesFilters>
        <Inline>
          <Stack grow>
            <SearchBox key={searchBoxKey} label={t('venues.list.search')} onSearch={setName} />
          </Stack>
          {!isLargeText && radiusFilter}
        </Inline>
      </Toolbar>
      <PagedList
        list={venues}
        renderItem={(venue) => <VenueCard venue={venue} metres={venue.distanceMetres} />}
        onWiden={setRadius}
        empty={{
          icon: 'map',
          title: t(isNarrowed ? 'venues.list.filteredTitle' : 'venues.list.emptyTitle'),
          text: t(isNarrowed ? 'venues.list.filteredText' : 'venues.list.emptyText'),
          actions: [
            isNarrowed && { label: t('common.clearFilters'), onPress: clearFilters },
            { label: t('venues.add'), writes: true, onPress: () => navigation.navigate('AddVenue') },
            !isNarrowed && {
              label: t('venues.suggest.title'),
              writes: true,
              onPress: () => navigation.navigate('VenueSuggestions'),
            },
          ],
        }}
      />
      {!isEmpty && <AddPlaceFab />}
    </>
  );
}
