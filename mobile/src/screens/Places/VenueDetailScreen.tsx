import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Byline } from '../../components/cards/Byline';
import { EventCard } from '../../components/cards/EventCard';
import { Loaded, NotLoaded, Screen, Scroll } from '../../components/layout';
import { Button, IconButton, Row, RowCell, RowGroup, SwitchRow } from '../../components/ui';
import { shareLink } from '../../hooks/shareLink';
import { useBusinessesAt } from '../../hooks/useBusinesses';
import { useEventsOf } from '../../hooks/useEvents';
import { useMe } from '../../hooks/useProfile';
import {
  deleteVenue,
  useConfirmVenue,
  usePlaysHere,
  useRegulars,
  useVenue,
  type DisplayedVenue,
} from '../../hooks/useVenues';
import type { ScreenProps } from '../../utils/routes';
import { toast } from '../../utils/toast';
import { describeConfirmation } from '../../utils/venueText';
import { BusinessLink } from './BusinessLink';
import { ListSection } from './ListSection';
import { VenueHeading, VenueHours, VenueTables, VenueWhereabouts } from './VenueFacts';

interface Props {
  venue: DisplayedVenue;
}

function Events({ venue }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListSection
      title={t('venues.detail.events')}
      list={useEventsOf({ venueId: venue.id })}
      renderItem={(event) => <EventCard hideVenue event={event} />}
      emptyText={t('venues.detail.noEvents')}
    >
      <Button
        small
        writes
        variant="outline"
        icon="trophy"
        label={t('venues.detail.host')}
        onPress={() => navigation.navigate('EventForm', { venue })}
      />
    </ListSection>
  );
}

function Regulars({ venue: { id, playsHere = false, regularCount: count = 0 } }: Props) {
  const { t } = useTranslation();
  const { data: me } = useMe();
  const change = usePlaysHere(id);
  return (
    <>
      <RowGroup>
        <SwitchRow
          writes
          icon="person"
          label={t('venues.detail.playHere')}
          note={t(me?.discoverable ? 'venues.detail.playHereNote' : 'venues.detail.playHereHidden')}
          value={change.pendingInput ?? playsHere}
          disabled={change.isPending}
          onChange={change.run}
        />
      </RowGroup>
      <ListSection
        title={t('venues.detail.regularCount', { count })}
        list={useRegulars(id)}
        renderItem={(player) => (
          <RowGroup>
            <RowCell>
              <Byline of={player} />
            </RowCell>
          </RowGroup>
        )}
      />
    </>
  );
}

function Businesses({ venue }: Props) {
  const { t } = useTranslation();
  return (
    <ListSection
      title={t('venues.detail.businesses')}
      list={useBusinessesAt(venue.id)}
      renderItem={(business) => (
        <RowGroup>
          <BusinessLink business={business} />
        </RowGroup>
      )}
    />
  );
}

function Upkeep({ venue }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id } = venue;
  const confirmation = useConfirmVenue(id);
  const isMine = !!venue.createdBy;
  return (
    <RowGroup title={t('venues.detail.upkeep')}>
      <Row
        writes
        icon="checkmark-circle"
        label={t('venues.detail.confirm')}
        note={describeConfirmation(venue)}
        hasChevron={false}
        disabled={confirmation.isPending}
        onPress={() => confirmation.run(undefined, () => toast.done(t('venues.detail.confirmDone')))}
      />
      {isMine && (
        <Row
          writes
          icon="create"
          label={t('venues.detail.edit')}
          onPress={() => navigation.navigate('EditVenue', { id })}
        />
      )}
      {isMine ? (
        <Row
          writes
          icon="trash"
          tone="danger"
          label={t('venues.delete.action')}
          onPress={() => deleteVenue(id, () => navigation.goBack())}
        />
      ) : (
        <Row
          writes
          icon="flag"
          tone="warning"
          label={t('venues.detail.report')}
          onPress={() => navigation.navigate('Report', { targetKind: 'venue', targetId: id })}
        />
      )}
    </RowGroup>
  );
}

export function VenueDetailScreen({ route }: ScreenProps<'VenueDetail'>) {
  const { t } = useTranslation();
  const { id } = route.params;
  const query = useVenue(id);
  const name = query.data?.name;
  return (
    <Screen
      title={t('venues.title')}
      action={
        !!name && (
          <IconButton
            icon="share-outline"
            label={t('common.share')}
            onPress={() => shareLink('venue', id, name)}
          />
        )
      }
    >
      <Loaded query={query}>
        {(venue) => (
          <Scroll>
            <VenueHeading venue={venue} />
            <VenueTables venue={venue} />
            <Events venue={venue} />
            <VenueHours venue={venue} />
            <VenueWhereabouts venue={venue} />
            {!query.isPlaceholderData && <Regulars venue={venue} />}
            <Businesses venue={venue} />
            {!query.isPlaceholderData && <Upkeep venue={venue} />}
            {query.isLoadingError && <NotLoaded query={query} />}
          </Scroll>
        )}
      </Loaded>
    </Screen>
  );
}
