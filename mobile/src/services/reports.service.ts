import type { CreateReportDto, Report } from '@cuetown/contract';
import { api } from './api';

export const reportsService = {
  create: (report: CreateReportDto) => api.post<Report>('/reports', report),
};
