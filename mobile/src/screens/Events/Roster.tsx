import type { EventDetail, RosterEntry } from '@cuetown/contract';
import { useTranslation } from 'react-i18next';
import { Byline } from '../../components/cards/Byline';
import { SeatsBar } from '../../components/cards/EventTags';
import { NotLoaded } from '../../components/layout';
import { Button, Card, IconButton, Inline, SectionLabel, Stack, Text } from '../../components/ui';
import { useRemovePlayer, useRoster } from '../../hooks/useEvents';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { useMyId } from '../../hooks/useSession';
import { confirm } from '../../store/dialogStore';
import { describeSeats, statusOf } from '../../utils/eventText';
import { dotted } from '../../utils/format';
import { toast } from '../../utils/toast';

export function Roster({ event }: { event: EventDetail }) {
  const { t } = useTranslation();
  const myId = useMyId();
  const { items, query } = useRoster(event.id);
  const removal = useRemovePlayer(event.id);
  useRefetchOnFocus(query);
  const { capacity, participantCount, waitingCount } = event;
  const isOn = statusOf(event) === 'scheduled';
  const seatsLeft = capacity && capacity - participantCount;
  const unnamed = participantCount - items.filter(({ attendance }) => attendance === 'going').length;

  async function remove({ id, displayName: name }: RosterEntry) {
    const question = {
      title: t('events.roster.removeTitle', { name }),
      message: t('events.roster.removeMessage'),
    };
    if (await confirm({ ...question, confirmLabel: t('common.remove'), destructive: true }))
      removal.run(id, () => toast.done(t('events.roster.removed', { name })));
  }

  return (
    <Stack>
      <SectionLabel>{t('events.roster.title')}</SectionLabel>
      <Card>
        <Inline justify="space-between">
          <Text variant="strong">{describeSeats(event)}</Text>
          {isOn && (
            <Text variant="small" tone="muted">
              {dotted(
                seatsLeft === 0
                  ? t('events.seats.full')
                  : !!seatsLeft && t('events.seats.left', { count: seatsLeft }),
                waitingCount > 0 && t('events.seats.waiting', { count: waitingCount }),
              )}
            </Text>
          )}
        </Inline>
        <SeatsBar event={event} />
        {items.map((player) => (
          <Byline
            key={player.id}
            of={player}
            note={player.attendance === 'waiting' ? t('events.roster.waiting') : undefined}
          >
            {isOn && event.organizerUserId === myId && player.id !== myId && (
              <IconButton
                plain
                writes
                icon="person-remove-outline"
                tone="muted"
                label={t('events.roster.remove', { name: player.displayName })}
                disabled={removal.isPending}
                onPress={() => remove(player)}
              />
            )}
          </Byline>
        ))}
        {query.hasNextPage && (
          <Button
            small
            variant="ghost"
            label={t('events.roster.showMore')}
            busy={query.isFetchingNextPage}
            onPress={() => query.fetchNextPage()}
          />
        )}
        {!query.data && participantCount > 0 && <NotLoaded query={query} />}
        {!!query.data && !query.hasNextPage && !query.isFetching && unnamed > 0 && (
          <Text variant="small" tone="muted">
            {t('events.roster.unnamed', { count: unnamed })}
          </Text>
        )}
        {isOn && participantCount === 0 && (
          <Text variant="small" tone="muted">
            {t('events.roster.nobody')}
          </Text>
        )}
      </Card>
    </Stack>
  );
}
