import type { CreateTeamDto, TeamSummary } from '@cuetown/contract';
import { useQuery } from '@tanstack/react-query';
import { i18n } from '../i18n';
import { teamsService } from '../services/teams.service';
import { refresh } from './cache';
import { deleteContent } from './deleteContent';
import { useClientId } from './useClientId';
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

/** The write lasts until the roster has reloaded, so that a control which is spent cannot be tapped again. */
const useTeamWrite = <Input, Result>(send: (input: Input) => Promise<Result>) =>
  useWrite({ send: (input: Input) => send(input).finally(() => refresh(['teams'])), refreshes: ['notices'] });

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

export const useEventStep = (teamId: string, step: 'link' | 'unlink') =>
  useWrite({ send: (eventId: string) => teamsService[step](teamId, eventId), refreshes: ['events'] });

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

export function useTeamUpdates(): void {
  useSocketEvent('team:roster', () => refresh(['teams']));
  useSocketEvent('connect', () => refresh(['teams']));
}
