import type { CreateTeamDto, Team, TeamSummary } from '@cuetown/contract';
import { useQuery } from '@tanstack/react-query';
import { i18n } from '../i18n';
import { teamsService } from '../services/teams.service';
import { patchCached } from './cache';
import { deleteContent } from './deleteContent';
import { useClientId } from './useClientId';
import { FLEETING, useList } from './useList';
import { useWrite } from './useWrite';

/** `leave` also withdraws a request, and refuses an invitation. */
export type MemberStep = 'request' | 'accept' | 'leave';
export type CaptainStep = 'invite' | 'uninvite' | 'approve' | 'decline' | 'remove' | 'transfer';

/** The teams that I play in, am invited to, or have asked to join: `myStatus` says which. */
export const useMyTeams = () => useList(['teams', 'mine'], teamsService.mine);

export const useTeamSearch = (q: string) =>
  useList(['teams', 'search', q], (page) => teamsService.search(page, q), { ...FLEETING, enabled: !!q });

export const useTeam = (id: string) =>
  useQuery({ queryKey: ['teams', id], queryFn: () => teamsService.read(id) });

const useTeamWrite = <Input>(send: (input: Input) => Promise<Team>) =>
  useWrite({
    send,
    refreshes: ['teams', 'notices'],
    onSuccess: (saved) => patchCached<TeamSummary>('teams', saved.id, () => saved),
  });

/** Edits the team with this id, or creates one. */
export function useSaveTeam(id?: string) {
  const clientId = useClientId();
  return useTeamWrite((dto: CreateTeamDto) =>
    id ? teamsService.edit(id, dto) : teamsService.create({ ...dto, clientId }),
  );
}

export const useMemberStep = (teamId: string) =>
  useTeamWrite((step: MemberStep) => teamsService[step](teamId));

export const useCaptainStep = (teamId: string) =>
  useTeamWrite(({ step, userId }: { step: CaptainStep; userId: string }) =>
    teamsService[step](teamId, userId),
  );

export const deleteTeam = ({ id, name, memberCount }: TeamSummary, onConfirmed: () => void) =>
  deleteContent({
    title: i18n.t('teams.delete.title', { name }),
    message: i18n.t('teams.delete.message', { count: memberCount }),
    ids: [id],
    from: ['teams', 'notices'],
    send: () => teamsService.delete(id),
    doneText: i18n.t('teams.delete.done'),
    onConfirmed,
  });
