import type { Team } from '@cuetown/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EventCard } from '../../components/cards/EventCard';
import { PagedList } from '../../components/layout';
import { Button, Inline, SectionLabel, Stack } from '../../components/ui';
import { useEventStep, useTeamEvents } from '../../hooks/useTeams';
import { toast } from '../../utils/toast';

interface Props {
  team: Team;
  /** What scrolls above the events. */
  children: ReactNode;
  /** Reloads that too, when the list is refreshed. */
  onReload: () => Promise<unknown>;
}

export function LinkedEvents({ team: { id, isCaptain }, children, onReload }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const events = useTeamEvents(id);
  const unlink = useEventStep(id, 'unlink');
  const link = {
    label: t('teams.events.link'),
    writes: true,
    onPress: () => navigation.navigate('LinkEvent', { teamId: id }),
  };
  return (
    <PagedList
      list={events}
      onReload={onReload}
      header={
        <>
          {children}
          <Inline wrap justify="space-between">
            <SectionLabel>{t('teams.events.title')}</SectionLabel>
            {isCaptain && events.items.length > 0 && <Button small variant="ghost" icon="add" {...link} />}
          </Inline>
        </>
      }
      renderItem={(event) => (
        <Stack gap={0}>
          <EventCard event={event} />
          {isCaptain && (
            <Inline justify="flex-end">
              <Button
                small
                writes
                variant="ghost"
                icon="unlink"
                label={t('teams.events.unlink')}
                busy={unlink.pendingInput === event.id}
                onPress={() => unlink.run(event.id, () => toast.done(t('teams.events.unlinked')))}
              />
            </Inline>
          )}
        </Stack>
      )}
      empty={{
        icon: 'trophy',
        title: t('teams.events.emptyTitle'),
        text: t(isCaptain ? 'teams.events.emptyOwnText' : 'teams.events.emptyText'),
        actions: [isCaptain && link],
      }}
    />
  );
}
