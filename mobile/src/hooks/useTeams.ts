import type { TeamSummary } from '@cuetown/contract';
import { useQuery } from '@tanstack/react-query';
import { i18n } from '../i18n';
import { queryClient } from '../services/queryCache';
import { teamsService } from '../services/teams.service';
import { AFFECTED_RESOURCES } from './affectedResources';
import { refresh } from './cache';
import { deleteContent } from './deleteContent';
import { useCreateOrEdit } from './useIdempotentCreate';
import { FLEETING, useList } from './useList';
import { useSocketEvent } from './useSocketEvent';
import { useWrite } from './useWrite';

/** `leave` also withdraws a request, and refuses an invitation. */
export type MemberStep = 'request' | 'accept' | 'leave';
type CaptainStep = 'invite' | 'uninvite' | 'approve' | 'decline' | 'remove' | 'transfer';

/** The teams that I play in, am invited to, or have asked to join: `myStatus` says which. */
export const useMyTeams = () => useList(['teams', 'mine'], teamsService.mine);

export const useTeamSearch = (q: string) =>
  useList(['teams', 'search', q], (page) => teamsService.search(page, q), { ...FLEETING, enabled: !!q });

export const useTeam = (id: string) =>
  useQuery({ queryKey: ['teams', id], queryFn: () => teamsService.read(id) });

export const useTeamEvents = (id: string) =>
  useList(['events', 'ofTeam', id], (page) => teamsService.events(page, id));

/** Edits the team with this id, or creates one. */
export function useSaveTeam(id?: string) {
  const saveTeam = useCreateOrEdit(id, teamsService.create, teamsService.edit);
  return useWrite({
    send: saveTeam,
    refreshes: AFFECTED_RESOURCES.team,
    updateCache: (team) => queryClient.setQueryData(['teams', team.id], team),
  });
}

export const useMemberStep = (teamId: string) =>
  useWrite({ send: (step: MemberStep) => teamsService[step](teamId), refreshes: AFFECTED_RESOURCES.team });

export const useCaptainStep = (teamId: string) =>
  useWrite({
    send: ({ step, userId }: { step: CaptainStep; userId: string }) => teamsService[step](teamId, userId),
    refreshes: AFFECTED_RESOURCES.team,
  });

export const useEventStep = (teamId: string, step: 'link' | 'unlink') =>
  useWrite({
    send: (eventId: string) => teamsService[step](teamId, eventId),
    refreshes: ['events'],
    awaitsRefresh: true,
  });

export const deleteTeam = ({ id, name, memberCount }: TeamSummary, onConfirmed: () => void) =>
  deleteContent({
    title: i18n.t('teams.delete.title', { name }),
    message: i18n.t('teams.delete.message', { count: memberCount }),
    ids: [id],
    from: AFFECTED_RESOURCES.team,
    send: () => teamsService.delete(id),
    doneText: i18n.t('teams.delete.done'),
    onConfirmed,
  });

export function useTeamUpdates(): void {
  useSocketEvent('team:roster', () => refresh(['teams']));
  useSocketEvent('connect', () => refresh(['teams']));
}
