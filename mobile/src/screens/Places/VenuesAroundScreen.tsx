import { useTranslation } from 'react-i18next';
import { VenueCard } from '../../components/cards/VenueCard';
import { PagedList, Screen } from '../../components/layout';
import { useVenuesAround } from '../../hooks/useVenues';
import type { ScreenProps } from '../../utils/routes';

/** Venues so close together that no zoom would part their pins. */
export function VenuesAroundScreen({ route }: ScreenProps<'VenuesAround'>) {
  const { t } = useTranslation();
  return (
    <Screen title={t('venues.map.spot')}>
      <PagedList
        list={useVenuesAround(route.params.point)}
        renderItem={(venue) => <VenueCard venue={venue} />}
        empty={{ icon: 'map', title: t('venues.list.emptyTitle'), text: t('venues.list.emptyText') }}
      />
    </Screen>
  );
}
