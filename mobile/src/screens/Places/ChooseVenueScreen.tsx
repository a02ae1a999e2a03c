import { RADII_KM } from '@cuetown/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList, Screen, Toolbar } from '../../components/layout';
import { Chip, ChipRow, IconButton, Row, RowGroup, SearchBox } from '../../components/ui';
import { useBrowsedPlace } from '../../hooks/useOrigin';
import { useNearbyVenues } from '../../hooks/useVenues';
import { useVenueChoiceStore } from '../../store/venueChoiceStore';
import { dotted, formatKm, formatMetres } from '../../utils/format';
import type { ScreenProps } from '../../utils/routes';
import { VENUE_ICONS } from '../../utils/venueText';

const radiusKm = Math.max(...RADII_KM);

export function ChooseVenueScreen({ navigation }: ScreenProps<'ChooseVenue'>) {
  const { t } = useTranslation();
  const { choose } = useVenueChoiceStore();
  const place = useBrowsedPlace().label;
  const [name, setName] = useState('');
  const venues = useNearbyVenues({ radiusKm }, name);
  const add = {
    label: t('venues.add'),
    writes: true,
    onPress: () => navigation.navigate('AddVenue', { forField: true }),
  };
  return (
    <Screen title={t('venues.choose.title')} action={<IconButton icon="add" {...add} />}>
      <Toolbar>
        <SearchBox label={t('venues.list.search')} onSearch={setName} />
        <ChipRow>
          <Chip
            role="button"
            icon="location"
            label={t('location.browsing', { place })}
            text={place}
            onPress={() => navigation.navigate('ChoosePlace')}
          />
        </ChipRow>
      </Toolbar>
      <PagedList
        list={venues}
        renderItem={(venue) => (
          <RowGroup>
            <Row
              icon={VENUE_ICONS[venue.type]}
              label={venue.name}
              note={dotted(
                t(`venues.types.${venue.type}`),
                formatMetres(venue.distanceMetres),
                venue.address,
              )}
              onPress={() => {
                choose?.(venue);
                navigation.goBack();
              }}
            />
          </RowGroup>
        )}
        empty={{
          icon: 'map',
          title: t(name ? 'venues.list.filteredTitle' : 'venues.list.emptyTitle'),
          text: t('venues.choose.emptyText', { distance: formatKm(radiusKm) }),
          actions: [add],
        }}
      />
    </Screen>
  );
}
