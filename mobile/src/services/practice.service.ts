import type { EditPracticeDto, LogPracticeDto, Page, PracticeSession, PracticeWeek } from '@cuetown/contract';
import { api, type PageRequest } from './api';

export const practiceService = {
  list: (page: PageRequest) => api.page<Page<PracticeSession>>('/practice-sessions', page),
  weeks: (page: PageRequest, until: string) =>
    api.page<Page<PracticeWeek>>('/practice-sessions/weeks', page, { until }),
  log: (dto: LogPracticeDto) => api.post<PracticeSession>('/practice-sessions', dto),
  edit: (id: string, dto: EditPracticeDto) => api.patch<PracticeSession>(`/practice-sessions/${id}`, dto),
  delete: (id: string) => api.delete(`/practice-sessions/${id}`),
};
