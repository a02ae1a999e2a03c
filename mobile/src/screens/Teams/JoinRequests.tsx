import type { PlayerSummary, Team } from '@cuetown/contract';
import { useTranslation } from 'react-i18next';
import { Byline } from '../../components/cards/Byline';
import { Button, ButtonRow, Card, SectionLabel, Stack } from '../../components/ui';
import { useCaptainStep } from '../../hooks/useTeams';

function RequestCard({ teamId, player }: { teamId: string; player: PlayerSummary }) {
  const { t } = useTranslation();
  const { run, isPending, pendingInput } = useCaptainStep(teamId);
  return (
    <Card>
      <Byline of={player} />
      <ButtonRow>
        {(['approve', 'decline'] as const).map((step) => (
          <Button
            key={step}
            small
            grow
            writes
            variant={step === 'approve' ? 'outline' : 'glass'}
            label={t(`teams.join.${step}`)}
            aria-label={t(`teams.roster.${step}`, { name: player.displayName })}
            disabled={isPending}
            busy={pendingInput?.step === step}
            onPress={() => run({ step, userId: player.id })}
          />
        ))}
      </ButtonRow>
    </Card>
  );
}

/** `team.requests` is empty for everyone but the captain. */
export function JoinRequests({ team }: { team: Team }) {
  const { t } = useTranslation();
  if (team.requests.length === 0) return null;
  return (
    <Stack>
      <SectionLabel>{t('teams.roster.requests')}</SectionLabel>
      {team.requests.map(({ player }) => (
        <RequestCard key={player.id} teamId={team.id} player={player} />
      ))}
    </Stack>
  );
}
