import { reportsService } from '../services/reports.service';
import { useWrite } from './useWrite';

export const useSendReport = () => useWrite({ send: reportsService.create, refreshes: [] });
