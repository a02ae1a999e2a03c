import type { PracticeSession, PracticeWeek } from '@cuetown/contract';
import { i18n } from '../i18n';
import { practiceService } from '../services/practice.service';
import { today, weeksAgo } from '../utils/weeks';
import { AFFECTED_RESOURCES } from './affectedResources';
import { deleteContent } from './deleteContent';
import { useCreateOrEdit } from './useIdempotentCreate';
import { useList } from './useList';
import { useWrite } from './useWrite';

export const usePracticeSessions = () => useList(['practice', 'sessions'], practiceService.list);

export const usePracticeWeeks = () =>
  useList(['practice', 'weeks'], (page) => practiceService.weeks(page, today()));

/** Undefined until it is known. A total that was cached last week is never taken for this week's. */
export function useThisWeek(): Omit<PracticeWeek, 'id'> | undefined {
  const { items, query } = usePracticeWeeks();
  if (!query.data) return undefined;
  return items.find(({ id }) => weeksAgo(id) === 0) ?? { minutes: 0, sessionCount: 0 };
}

export const useThisWeekMinutes = (): number | undefined => useThisWeek()?.minutes;

/** Edits the session with this id, or logs one. */
export function useSavePractice(id?: string) {
  const saveSession = useCreateOrEdit(id, practiceService.log, practiceService.edit);
  return useWrite({
    send: saveSession,
    refreshes: AFFECTED_RESOURCES.practice,
    awaitsRefresh: true,
  });
}

export const deletePractice = ({ id, minutes }: PracticeSession) =>
  deleteContent({
    title: i18n.t('practice.delete.title'),
    message: i18n.t('practice.delete.message', { count: minutes }),
    ids: [id],
    from: AFFECTED_RESOURCES.practice,
    send: () => practiceService.delete(id),
    doneText: i18n.t('practice.delete.done'),
  });
