import type { EventDetail } from '@cuetown/contract';
import { useTranslation } from 'react-i18next';
import { Byline } from '../../components/cards/Byline';
import { EventTags } from '../../components/cards/EventTags';
import { Loaded, Screen, Scroll } from '../../components/layout';
import { Card, SectionLabel, Stack, Text } from '../../components/ui';
import { useEvent } from '../../hooks/useEvents';
import { describeHours, describeZone, timesOf } from '../../utils/eventText';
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
            <EventLinks event={event} />
            <Passage label={t('events.detail.entry')} text={event.entryNote} />
            <Passage label={t('events.detail.about')} text={event.description} />
            <Hosts event={event} />
            <Roster event={event} />
          </Scroll>
        )}
      </Loaded>
    </Screen>
  );
}

function Heading({ event }: { event: EventDetail }) {
  const { t } = useTranslation();
  const { start } = timesOf(event);
  return (
    <Stack>
      <EventTags event={event} />
      <Text role="heading" variant="heading">
        {event.title}
      </Text>
      <Stack gap={0}>
        <Text variant="subheading" tone="accent">
          {formatDay(start)}
        </Text>
        <Text>{dotted(describeHours(event), describeZone(start))}</Text>
        {event.laterDates > 0 && (
          <Text variant="small" tone="muted">
            {t('events.detail.laterDates', { count: event.laterDates })}
          </Text>
        )}
      </Stack>
    </Stack>
  );
}

function Passage({ label, text }: { label: string; text: string }) {
  if (!text) return null;
  return (
    <Stack gap="xs">
      <SectionLabel>{label}</SectionLabel>
      <Text selectable>{text}</Text>
    </Stack>
  );
}

function Hosts({ event: { business, organizer } }: { event: EventDetail }) {
  const { t } = useTranslation();
  if (!business && !organizer) return null;
  return (
    <Stack>
      <SectionLabel>{t('events.detail.host')}</SectionLabel>
      <Card>
        {business && <Byline of={business} />}
        {organizer && <Byline of={organizer} note={t('events.detail.organiser')} />}
      </Card>
    </Stack>
  );
}
