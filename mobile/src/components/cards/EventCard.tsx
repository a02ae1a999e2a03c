import type { BusinessSummary, EventSummary } from '@cuetown/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radius, spacing, tint } from '../../theme';
import {
  describeListDay,
  describeSeats,
  describeZone,
  isFull,
  statusOf,
  timesOf,
} from '../../utils/eventText';
import { dotted, formatDay, formatMetres, formatTime } from '../../utils/format';
import { CardButton, IconButton, Stack, Text, useIsLargeText } from '../ui';
import { CardBody } from './CardLayout';
import { EventTags, marksOf, SeatsBar } from './EventTags';

interface Props {
  event: EventSummary;
  /** The list has a heading for each day, which the card need not repeat. */
  grouped?: boolean;
  /** Omits the venue's name, on that venue's own screen. */
  hideVenue?: boolean;
  /** Omits the business badge, on that business's own screen. */
  hideBusiness?: boolean;
}

function TimeTile({ time, tone }: { time: string; tone: 'accent' | 'muted' }) {
  const isLargeText = useIsLargeText();
  return (
    <View
      style={[styles.time, isLargeText && styles.inlineTime, { backgroundColor: tint(colors[tone], 0.12) }]}
    >
      {time.split(/\s+/).map((part) => (
        <Text key={part} variant={/\d/.test(part) ? 'strong' : 'caption'} tone={tone}>
          {part}
        </Text>
      ))}
    </View>
  );
}

/** Overlays the card as a sibling, because screen readers cannot reach a control nested in another. */
function BusinessBadge({ business: { id, name } }: { business: BusinessSummary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      plain
      icon="storefront"
      tone="business"
      label={t('events.hostedBy', { name })}
      onPress={() => navigation.navigate('BusinessProfile', { id })}
      style={styles.badge}
    />
  );
}

export function EventCard({ event, grouped, hideVenue, hideBusiness }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const { id, title, venue, distanceMetres } = event;
  const business = hideBusiness ? null : event.business;
  const { start } = timesOf(event);
  const [day, time] = [formatDay(start), formatTime(start)];
  const isOn = statusOf(event) === 'scheduled';
  const tone = isOn ? 'accent' : 'muted';
  const seats = isOn && (isFull(event) ? t('events.seats.full') : describeSeats(event));
  const details = dotted(
    grouped ? day !== describeListDay(event) && t('events.from', { day }) : day,
    !hideVenue && venue.name,
    distanceMetres !== undefined && formatMetres(distanceMetres),
    event.seriesId && t('events.weekly'),
    describeZone(start),
  );
  const marks = marksOf(event).map((mark) => t(`events.marks.${mark}`));
  return (
    <View>
      <CardButton
        label={dotted(
          title,
          time,
          details,
          business && t('events.hostedBy', { name: business.name }),
          t(`common.games.${event.gameType}`),
          ...marks,
          seats,
        )}
        onPress={() => navigation.navigate('EventDetail', { id })}
      >
        <CardBody picture={<TimeTile time={time} tone={tone} />}>
          <Stack gap={0}>
            <Text
              variant="strong"
              numberOfLines={3}
              style={business && !isLargeText && styles.titleBesideBadge}
            >
              {title}
            </Text>
            <Text variant="small" tone="muted">
              {details}
            </Text>
          </Stack>
          <EventTags event={event}>
            {!!seats && (
              <Text variant="small" tone="muted" style={styles.seats}>
                {seats}
              </Text>
            )}
          </EventTags>
          <SeatsBar event={event} />
        </CardBody>
      </CardButton>
      {business && <BusinessBadge business={business} />}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: spacing.xs, right: spacing.xs },
  titleBesideBadge: { marginRight: spacing.lg },
  seats: { marginLeft: 'auto' },
  time: {
    minWidth: 56,
    minHeight: 56,
    padding: spacing.xs,
    borderRadius: radius.button,
    alignItems: 'center',
    justifyContent: 'center',
  },
  inlineTime: { minHeight: 0, flexDirection: 'row', gap: spacing.sm, paddingHorizontal: 12 },
});
