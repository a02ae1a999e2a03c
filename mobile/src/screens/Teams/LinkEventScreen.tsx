import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList, Screen, Toolbar } from '../../components/layout';
import { Row, RowGroup, Segments } from '../../components/ui';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { EVENT_LISTS, useMyEvents, useNearbyEvents, type EventFilters } from '../../hooks/useEvents';
import { useEventStep, useTeamEvents } from '../../hooks/useTeams';
import { describeListDay, describeZone, statusOf, timesOf } from '../../utils/eventText';
import { dotted, formatTime } from '../../utils/format';
import type { ScreenProps } from '../../utils/routes';
import { toast } from '../../utils/toast';

export function LinkEventScreen({ navigation, route }: ScreenProps<'LinkEvent'>) {
  const { t } = useTranslation();
  const { teamId } = route.params;
  const [source, setSource] = useState<EventFilters['list']>('nearby');
  const events = {
    nearby: useNearbyEvents({ radiusKm: 50 }),
    going: useMyEvents('going'),
    hosting: useMyEvents('hosting'),
  }[source];
  const linked = useTeamEvents(teamId).items;
  const link = useEventStep(teamId, 'link');
  const closeScreen = useCloseScreen();
  const onLinked = () => {
    toast.done(t('teams.events.linked'));
    closeScreen();
  };
  const isLinked = (eventId: string) => linked.some(({ id }) => id === eventId);

  function describeLink(eventId: string) {
    if (link.pendingInput === eventId) return t('teams.events.linking');
    return isLinked(eventId) ? t('teams.events.alreadyLinked') : undefined;
  }

  return (
    <Screen title={t('teams.events.link')}>
      <Toolbar>
        <Segments
          options={EVENT_LISTS.map((value) => ({ value, label: t(`events.lists.${value}`) }))}
          value={source}
          onChange={setSource}
        />
      </Toolbar>
      <PagedList
        list={{ ...events, items: events.items.filter((event) => statusOf(event) === 'scheduled') }}
        sectionOf={describeListDay}
        renderItem={(event) => {
          const { start } = timesOf(event);
          return (
            <RowGroup>
              <Row
                writes
                icon="link"
                hasChevron={false}
                label={event.title}
                note={dotted(formatTime(start), describeZone(start), event.venue.name)}
                value={describeLink(event.id)}
                disabled={isLinked(event.id) || link.isPending}
                onPress={() => link.run(event.id, onLinked)}
              />
            </RowGroup>
          );
        }}
        empty={{
          icon: 'trophy',
          title: t('teams.events.emptyTitle'),
          text: t('teams.events.noneText'),
          actions: [
            {
              label: t('events.create'),
              writes: true,
              onPress: () => navigation.navigate('EventForm'),
            },
          ],
        }}
      />
    </Screen>
  );
}
