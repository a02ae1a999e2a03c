import type { Venue } from '@cuetown/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { VenueCard } from '../../components/cards/VenueCard';
import { Button, Divider, PinnedFontScale, Row } from '../../components/ui';
import { useBusinessesAt } from '../../hooks/useBusinesses';
import { useEventsOf } from '../../hooks/useEvents';
import { useVenue } from '../../hooks/useVenues';
import { colors, glass, radius } from '../../theme';
import { describeSeats, timesOf } from '../../utils/eventText';
import { isGone } from '../../utils/failure';
import { dotted, formatDay, formatTime } from '../../utils/format';
import { BusinessLink } from './BusinessLink';

/** The card of the pin that was tapped, with its next event and its business. */
export function VenuePreview({ venue, metres }: { venue: Venue; metres: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const latest = useVenue(venue.id);
  const [next, ...laterEvents] = useEventsOf({ venueId: venue.id }).items;
  const [business] = useBusinessesAt(venue.id).items;
  const start = next && timesOf(next).start;
  if (isGone(latest.error)) return null;
  return (
    <PinnedFontScale>
      <ScrollView style={styles.card} alwaysBounceVertical={false}>
        <VenueCard venue={latest.data ?? venue} metres={metres} style={styles.facts} />
        {next && start && (
          <>
            <Divider />
            <Row
              icon="trophy"
              label={next.title}
              note={dotted(formatDay(start), formatTime(start), describeSeats(next))}
              onPress={() => navigation.navigate('EventDetail', { id: next.id })}
            />
          </>
        )}
        {laterEvents.length > 0 && (
          <Button
            small
            variant="ghost"
            label={t('venues.map.allEvents')}
            onPress={() => navigation.navigate('VenueDetail', { id: venue.id })}
          />
        )}
        {business && (
          <>
            <Divider />
            <BusinessLink business={business} />
          </>
        )}
      </ScrollView>
    </PinnedFontScale>
  );
}

const styles = StyleSheet.create({
  card: { ...glass, flexGrow: 0, maxHeight: '60%', borderRadius: radius.md, backgroundColor: colors.surface },
  facts: { borderWidth: 0, backgroundColor: colors.surface },
});
