import type { EventSummary, RosterEntry } from '@cuetown/contract';
import { useTranslation } from 'react-i18next';
import { Byline } from '../../components/cards/Byline';
import { NotLoaded } from '../../components/layout';
import { Button, IconButton, RowCell, RowGroup, Skeleton, Text } from '../../components/ui';
import { useRemovePlayer, useRoster } from '../../hooks/useEvents';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { useIsOnline, useMyId } from '../../hooks/useSession';
import { confirm } from '../../store/dialogStore';
import { statusOf } from '../../utils/eventText';
import { toast } from '../../utils/toast';

export function Roster({ event }: { event: EventSummary }) {
  const { t } = useTranslation();
  const myId = useMyId();
  const isOnline = useIsOnline();
  const { items, query, loadNextPage } = useRoster(event.id);
  useRefetchOnFocus(query);
  const { participantCount } = event;
  const isScheduled = statusOf(event) === 'scheduled';
  const canRemove = isScheduled && event.organizerUserId === myId;
  // After Join or Leave, `participantCount` is updated one request before `items`.
  const players = participantCount === 0 ? [] : items;
  const isLoading = participantCount > 0 && players.length === 0 && query.isFetching;
  const unnamedCount = participantCount - players.filter(({ attendance }) => attendance === 'going').length;

  if (!isScheduled && participantCount === 0) return null;
  if (!isOnline && !query.data) return null;
  if (isLoading) return <Skeleton rows={1} />;
  if (!query.data && participantCount > 0) return <NotLoaded query={query} />;
  return (
    <RowGroup title={t('events.roster.title')}>
      {players.map((player) => (
        <RowCell key={player.id}>
          <Byline of={player} note={player.attendance === 'waiting' ? t('events.roster.waiting') : undefined}>
            {canRemove && player.id !== myId && <RemovePlayerButton eventId={event.id} player={player} />}
          </Byline>
        </RowCell>
      ))}
      {query.hasNextPage && (
        <Button
          small
          variant="ghost"
          label={t('events.roster.showMore')}
          disabled={!isOnline}
          busy={query.isFetching}
          onPress={() => loadNextPage().then(({ error }) => error && toast.failed(error))}
        />
      )}
      {!!query.data && !query.hasNextPage && !query.isFetching && unnamedCount > 0 && (
        <RowCell>
          <Text variant="small" tone="muted">
            {t('events.roster.unnamed', { count: unnamedCount })}
          </Text>
        </RowCell>
      )}
      {participantCount === 0 && (
        <RowCell>
          <Text variant="small" tone="muted">
            {t('events.roster.nobody')}
          </Text>
        </RowCell>
      )}
    </RowGroup>
  );
}

function RemovePlayerButton({ eventId, player }: { eventId: string; player: RosterEntry }) {
  const { t } = useTranslation();
  const removal = useRemovePlayer(eventId);
  const name = player.displayName;

  async function confirmRemoval() {
    const isConfirmed = await confirm({
      title: t('events.roster.removeTitle', { name }),
      message: t('events.roster.removeMessage'),
      confirmLabel: t('common.remove'),
      destructive: true,
    });
    if (isConfirmed) removal.run(player.id, () => toast.done(t('events.roster.removed', { name })));
  }

  return (
    <IconButton
      plain
      writes
      icon="person-remove-outline"
      tone="muted"
      label={t('events.roster.remove', { name })}
      busy={removal.isPending}
      onPress={confirmRemoval}
    />
  );
}
