import type { EventSummary, RosterEntry } from '@cuetown/contract';
import { useTranslation } from 'react-i18next';
import { Byline } from '../../components/cards/Byline';
import { NotLoaded } from '../../components/layout';
import { Button, Card, IconButton, SectionLabel, Stack, Text } from '../../components/ui';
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
  const { items, query } = useRoster(event.id);
  const removal = useRemovePlayer(event.id);
  useRefetchOnFocus(query);
  const { participantCount } = event;
  const isScheduled = statusOf(event) === 'scheduled';
  const unnamedCount = participantCount - items.filter(({ attendance }) => attendance === 'going').length;

  async function remove({ id, displayName: name }: RosterEntry) {
    const question = {
      title: t('events.roster.removeTitle', { name }),
      message: t('events.roster.removeMessage'),
    };
    if (await confirm({ ...question, confirmLabel: t('common.remove'), destructive: true }))
      removal.run(id, () => toast.done(t('events.roster.removed', { name })));
  }

  if (!isScheduled && participantCount === 0) return null;
  if (!isOnline && !query.data) return null;
  if (!query.data && participantCount > 0) return <NotLoaded query={query} />;
  return (
    <Stack>
      <SectionLabel>{t('events.roster.title')}</SectionLabel>
      <Card>
        {items.map((player) => (
          <Byline
            key={player.id}
            of={player}
            note={player.attendance === 'waiting' ? t('events.roster.waiting') : undefined}
          >
            {isScheduled && event.organizerUserId === myId && player.id !== myId && (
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

        {!!query.data && !query.hasNextPage && !query.isFetching && unnamedCount > 0 && (
          <Text variant="small" tone="muted">
            {t('events.roster.unnamed', { count: unnamedCount })}
          </Text>
        )}
        {participantCount === 0 && (
          <Text variant="small" tone="muted">
            {t('events.roster.nobody')}
          </Text>
        )}
      </Card>
    </Stack>
  );
}
