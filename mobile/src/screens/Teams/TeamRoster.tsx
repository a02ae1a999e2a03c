import { TEAM_LIMITS, type PlayerSummary, type Team, type TeamMember } from '@cuetown/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Byline } from '../../components/cards/Byline';
import { IconButton, RowCell, RowGroup, Text } from '../../components/ui';
import { useCaptainStep } from '../../hooks/useTeams';
import { showMenu } from '../../store/dialogStore';
import { useMemberActions } from './useMemberActions';

interface GroupProps {
  title: string;
  entries: TeamMember[];
  controlsOf: (player: PlayerSummary) => ReactNode;
  footnote?: string | false;
}

function Group({ title, entries, controlsOf, footnote }: GroupProps) {
  const { t } = useTranslation();
  if (entries.length === 0 && !footnote) return null;
  return (
    <RowGroup title={title}>
      {entries.map(({ player, role }) => (
        <RowCell key={player.id}>
          <Byline of={player} note={role === 'captain' ? t('teams.captain') : undefined}>
            {role === 'member' && controlsOf(player)}
          </Byline>
        </RowCell>
      ))}
      {!!footnote && (
        <RowCell>
          <Text variant="small" tone="muted">
            {footnote}
          </Text>
        </RowCell>
      )}
    </RowGroup>
  );
}

/** The members and, for the captain, the open invitations. */
export function TeamRoster({ team }: { team: Team }) {
  const { t } = useTranslation();
  const { run, isPending, pendingInput } = useCaptainStep(team.id);
  const { transfer, remove, pendingUserId } = useMemberActions(team.id);
  const unnamed = team.memberCount - team.members.length;

  const manage = (player: PlayerSummary) =>
    showMenu(player.displayName, [
      { label: t('teams.transfer.action'), icon: 'star', writes: true, onPress: () => transfer(player) },
      {
        label: t('teams.remove.action'),
        icon: 'person-remove',
        writes: true,
        destructive: true,
        onPress: () => remove(player),
      },
    ]);

  return (
    <>
      <Group
        title={t('teams.roster.members', { count: team.memberCount, max: TEAM_LIMITS.members })}
        entries={team.members}
        footnote={unnamed > 0 && t('teams.roster.unnamed', { count: unnamed })}
        controlsOf={(player) =>
          team.isCaptain && (
            <IconButton
              plain
              icon="ellipsis-horizontal"
              tone="muted"
              label={t('teams.roster.manage', { name: player.displayName })}
              busy={player.id === pendingUserId}
              onPress={() => manage(player)}
            />
          )
        }
      />
      <Group
        title={t('teams.roster.invitations')}
        entries={team.invitations}
        controlsOf={(player) => (
          <IconButton
            icon="close"
            tone="muted"
            writes
            label={t('teams.roster.uninvite', { name: player.displayName })}
            disabled={isPending}
            busy={player.id === pendingInput?.userId}
            onPress={() => run({ step: 'uninvite', userId: player.id })}
          />
        )}
      />
    </>
  );
}
