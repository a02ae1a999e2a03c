import { useTranslation } from 'react-i18next';
import { Byline } from '../../components/cards/Byline';
import { EventTags, SeatsBar } from '../../components/cards/EventTags';
import { TextSection } from '../../components/cards/TextSection';
import { Loaded, Screen, Scroll } from '../../components/layout';
import { Inline, RowCell, RowGroup, Stack, Text } from '../../components/ui';
import { useEvent, type DisplayedEvent } from '../../hooks/useEvents';
import { describeHours, describeSeats, describeZone, isFull, statusOf, timesOf } from '../../utils/eventText';
import { dotted, formatDay } from '../../utils/format';
import type { ScreenProps } from '../../utils/routes';
import { EventLinks } from './EventLinks';
import { EventMenu } from './EventMenu';
import { Roster } from './Roster';
import { SeatControls } from './SeatControls';

export function EventDetailScreen({ route }: ScreenProps<'EventDetail'>) {
  const { t } = useTranslation();
  const query = useEvent(route.params.id);
  const { data } = query;
  return (
    <Screen
      title={t('events.title')}
      action={data && <EventMenu event={data} />}
      footer={data && <SeatControls key={data.id} event={data} />}
    >
      <Loaded query={query}>
        {(event) => (
          <Scroll>
            <Heading event={event} />
            <SeatSummary event={event} />
            <TextSection label={t('events.detail.entry')} text={event.entryNote} />
            <EventLinks event={event} />
            <TextSection label={t('events.detail.about')} text={event.description} />
            <Hosts event={event} />
            <Roster event={event} />
          </Scroll>
        )}
      </Loaded>
    </Screen>
  );
}

function Heading({ event }: { event: DisplayedEvent }) {
  const { t } = useTranslation();
  const { start } = timesOf(event);
  return (
    <Stack>
      <EventTags event={event} />
      <Text role="heading" variant="heading">
        {event.title}
      </Text>
      <Stack gap={0}>
        <Text variant="subheading" tone={statusOf(event) === 'scheduled' ? 'accent' : 'muted'}>
          {formatDay(start)}
        </Text>
        <Text>{dotted(describeHours(event), describeZone(start))}</Text>
        {!!event.laterDates && (
          <Text variant="small" tone="muted">
            {t('events.detail.laterDates', { count: event.laterDates })}
          </Text>
        )}
      </Stack>
    </Stack>
  );
}

function SeatSummary({ event }: { event: DisplayedEvent }) {
  const { t } = useTranslation();
  const { capacity, participantCount, waitingCount = 0 } = event;
  const freeSeatCount = capacity === null ? 0 : capacity - participantCount;
  if (statusOf(event) !== 'scheduled') return null;
  return (
    <Stack>
      <Inline wrap justify="space-between">
        <Text variant="strong">{describeSeats(event)}</Text>
        <Text variant="small" tone="muted">
          {dotted(
            isFull(event) && t('events.seats.full'),
            freeSeatCount > 0 && t('events.seats.left', { count: freeSeatCount }),
            waitingCount > 0 && t('events.seats.waiting', { count: waitingCount }),
          )}
        </Text>
      </Inline>
      <SeatsBar event={event} />
    </Stack>
  );
}

function Hosts({ event: { business, organizer } }: { event: DisplayedEvent }) {
  const { t } = useTranslation();
  if (!business && !organizer) return null;
  return (
    <RowGroup title={t('events.detail.host')}>
      {business && (
        <RowCell>
          <Byline of={business} />
        </RowCell>
      )}
      {organizer && (
        <RowCell>
          <Byline of={organizer} note={t('events.detail.organiser')} />
        </RowCell>
      )}
    </RowGroup>
  );
}
