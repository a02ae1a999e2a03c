import type { Team } from '@cuetown/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow, Note } from '../../components/ui';
import { deleteTeam, useMemberStep, type MemberStep } from '../../hooks/useTeams';
import { confirm, showMenu } from '../../store/dialogStore';
import { toast } from '../../utils/toast';
import { useMemberActions } from './useMemberActions';

/** Where the viewer stands with a team, and what they can do about it. */
export function MyStanding({ team }: { team: Team }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const step = useMemberStep(team.id);
  const { transfer, pendingUserId } = useMemberActions(team.id);
  const { name, myStatus, isCaptain } = team;
  const taking = (next: MemberStep) => ({
    writes: true,
    disabled: step.isPending,
    busy: step.pendingInput === next,
    onPress: () => step.run(next),
  });

  async function leave() {
    const isSure = await confirm({
      title: t('teams.leave.title', { name }),
      message: t('teams.leave.message'),
      confirmLabel: t('teams.leave.action'),
      cancelLabel: t('teams.leave.stay'),
      destructive: true,
    });
    if (isSure) step.run('leave', () => toast.done(t('teams.leave.done', { name })));
  }

  async function leaveAsCaptain() {
    const others = team.members.filter(({ role }) => role === 'member').map(({ player }) => player);
    if (others.length === 0) return deleteTeam(team, () => navigation.goBack());
    const willChoose = await confirm({
      title: t('teams.leave.captainTitle'),
      message: t('teams.leave.captainMessage'),
      confirmLabel: t('teams.leave.choose'),
    });
    if (!willChoose) return;
    showMenu(
      t('teams.leave.choose'),
      others.map((player) => ({
        label: player.displayName,
        icon: 'person',
        writes: true,
        onPress: () => transfer(player),
      })),
    );
  }

  if (!myStatus) return <Button label={t('teams.join.request')} {...taking('request')} />;
  if (myStatus === 'removed') return <Note text={t('teams.join.removed')} />;
  if (myStatus === 'requested')
    return (
      <Note icon="time" text={t('teams.join.requested')}>
        <Button small variant="glass" label={t('teams.join.withdraw')} {...taking('leave')} />
      </Note>
    );
  if (myStatus === 'invited')
    return (
      <Note tone="accent" icon="mail-open" text={t('teams.join.invited')}>
        <ButtonRow>
          <Button small grow label={t('teams.join.accept')} {...taking('accept')} />
          <Button small grow variant="glass" label={t('teams.join.decline')} {...taking('leave')} />
        </ButtonRow>
      </Note>
    );
  return (
    <ButtonRow>
      {isCaptain && (
        <Button
          small
          grow
          writes
          label={t('teams.invite.title')}
          onPress={() => navigation.navigate('InvitePlayers', { teamId: team.id })}
        />
      )}
      <Button
        small
        grow
        variant="glass"
        label={t('teams.leave.action')}
        {...taking('leave')}
        busy={step.isPending || !!pendingUserId}
        onPress={isCaptain ? leaveAsCaptain : leave}
      />
    </ButtonRow>
  );
}
