import type { PlayerSummary } from '@cuetown/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Byline } from '../../components/cards/Byline';
import { PagedList, Screen, Toolbar } from '../../components/layout';
import { Card, IconButton, SearchBox } from '../../components/ui';
import { useConnections } from '../../hooks/useConnections';
import { useNearbyPlayers } from '../../hooks/usePlayers';
import { useCaptainStep, useTeam } from '../../hooks/useTeams';
import { formatKm } from '../../utils/format';
import type { ScreenProps } from '../../utils/routes';

const ANYONE = { radiusKm: 50, upForGame: false } as const;

type RenderPlayer = (player: PlayerSummary) => ReactNode;

function InviteButton({ teamId, player }: { teamId: string; player: PlayerSummary }) {
  const { t } = useTranslation();
  const { run, isPending } = useCaptainStep(teamId);
  return (
    <IconButton
      writes
      icon="person-add"
      tone="accent"
      label={t('teams.invite.action', { name: player.displayName })}
      busy={isPending}
      onPress={() => run({ step: 'invite', userId: player.id })}
    />
  );
}

function FoundPlayers({ name, renderPlayer }: { name: string; renderPlayer: RenderPlayer }) {
  const { t } = useTranslation();
  return (
    <PagedList
      list={useNearbyPlayers(ANYONE, name)}
      renderItem={renderPlayer}
      empty={{
        icon: 'search',
        title: t('teams.invite.searchTitle'),
        text: t('teams.invite.searchText', { distance: formatKm(ANYONE.radiusKm) }),
      }}
    />
  );
}

export function InvitePlayersScreen({ route }: ScreenProps<'InvitePlayers'>) {
  const { t } = useTranslation();
  const { teamId } = route.params;
  const [name, setName] = useState('');
  const connections = useConnections('connected');
  const { data: team } = useTeam(teamId);
  const entries = team ? [...team.members, ...team.invitations] : [];

  const renderPlayer: RenderPlayer = (player) => {
    const status = entries.find(({ userId }) => userId === player.id)?.status;
    return (
      <Card>
        <Byline of={player} note={status && t(`teams.status.${status}`)}>
          {/* The key resets the pending state when the list recycles this row. */}
          {!status && <InviteButton key={player.id} teamId={teamId} player={player} />}
        </Byline>
      </Card>
    );
  };

  return (
    <Screen title={t('teams.invite.title')}>
      <Toolbar>
        <SearchBox label={t('teams.invite.search')} onSearch={setName} />
      </Toolbar>
      {name ? (
        <FoundPlayers name={name} renderPlayer={renderPlayer} />
      ) : (
        <PagedList
          list={connections}
          renderItem={({ player }) => renderPlayer(player)}
          sectionOf={() => t('teams.invite.connections')}
          empty={{ icon: 'people', title: t('teams.invite.emptyTitle'), text: t('teams.invite.emptyText') }}
        />
      )}
    </Screen>
  );
}
