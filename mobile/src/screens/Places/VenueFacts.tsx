import { metresBetween, TABLE_KINDS, WEEKDAYS, type Venue } from '@cuetown/contract';
import { DateTime } from 'luxon';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppMap } from '../../components/map/AppMap';
import {
  Card,
  GameTags,
  IconTile,
  Inline,
  SectionLabel,
  Stack,
  Tag,
  Text,
  useIsLargeText,
} from '../../components/ui';
import { useBrowsedPlace } from '../../hooks/useOrigin';
import { dotted, formatMetres } from '../../utils/format';
import { resolveTimeZone } from '../../utils/timeZones';
import { describeDay, describeOpening, describeSize, VENUE_ICONS } from '../../utils/venueText';
import { VenuePin } from './Pins';

interface Props {
  venue: Venue;
}

export function VenueHeading({ venue }: Props) {
  const { t } = useTranslation();
  const origin = useBrowsedPlace().point;
  const opening = describeOpening(venue);
  return (
    <Stack align="center">
      <IconTile name={VENUE_ICONS[venue.type]} size={64} />
      <Stack gap={2} style={styles.fullWidth}>
        <Text role="heading" variant="heading" centred>
          {venue.name}
        </Text>
        <Text variant="small" tone="muted" centred>
          {dotted(describeSize(venue), origin && formatMetres(metresBetween(origin, venue.point)))}
        </Text>
      </Stack>
      {opening ? (
        <Tag label={opening.text} tone={opening.isOpen ? 'accent' : 'warning'} />
      ) : (
        <Tag label={t('venues.opening.unknown')} tone="muted" />
      )}
      <GameTags centred games={venue.gameTypes} />
    </Stack>
  );
}

export function VenueTables({ venue: { tables, rateNote } }: Props) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const tileWidth = isLargeText ? '45%' : '28%';
  const kinds = TABLE_KINDS.filter((kind) => tables[kind]);
  if (kinds.length === 0 && !rateNote) return null;
  return (
    <Stack>
      <SectionLabel>{t('venues.detail.tables')}</SectionLabel>
      <Inline wrap align="stretch">
        {kinds.map((kind) => (
          <Card key={kind} accessible style={[styles.kind, { flexBasis: tileWidth }]}>
            <Text variant="heading">{tables[kind]}</Text>
            <Text variant="caption" tone="muted">
              {t(`venues.kinds.${kind}`)}
            </Text>
          </Card>
        ))}
        {!!rateNote && (
          <Card style={styles.rate}>
            {!isLargeText && <IconTile name="pricetag" />}
            <Text>{rateNote}</Text>
          </Card>
        )}
      </Inline>
    </Stack>
  );
}

export function VenueHours({ venue: { hours, timeZone } }: Props) {
  const { t } = useTranslation();
  const now = DateTime.now();
  const there = now.setZone(resolveTimeZone(timeZone));
  if (Object.keys(hours).length === 0) return null;
  return (
    <Stack>
      <SectionLabel>
        {t(there.offset === now.offset ? 'venues.detail.hours' : 'venues.detail.localHours')}
      </SectionLabel>
      <Card>
        {WEEKDAYS.map((day, index) => {
          const isToday = index + 1 === there.weekday;
          const variant = isToday ? 'smallStrong' : 'small';
          return (
            <Inline key={day} accessible wrap justify="space-between" style={styles.day}>
              <Text variant={variant} tone={isToday ? 'accent' : 'muted'}>
                {t(`common.weekdays.${day}`)}
              </Text>
              <Text variant={variant} tone={isToday ? 'accent' : 'text'}>
                {describeDay(hours[day])}
              </Text>
            </Inline>
          );
        })}
      </Card>
    </Stack>
  );
}

export function VenueWhereabouts({ venue: { name, type, point, address } }: Props) {
  const { t } = useTranslation();
  const camera = useMemo(() => ({ centre: point, spanKm: 1.5 }), [point]);
  const pin = { key: type, point, label: name, view: <VenuePin selected type={type} /> };
  return (
    <Stack>
      <SectionLabel>{t('venues.form.point')}</SectionLabel>
      {!!address && <Text selectable>{address}</Text>}
      <Card style={styles.map}>
        <AppMap label={t('venues.detail.map', { name })} camera={camera} markers={[pin]} />
      </Card>
    </Stack>
  );
}

const styles = StyleSheet.create({
  fullWidth: { width: '100%' },
  kind: { flexGrow: 1, gap: 0 },
  day: { rowGap: 0 },
  rate: { width: '100%', flexDirection: 'row', alignItems: 'center', gap: 12 },
  // A drag here scrolls the screen, and not the map.
  map: { height: 150, padding: 0, overflow: 'hidden', pointerEvents: 'none' },
});
