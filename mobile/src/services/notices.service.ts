import type { Notice, Page, UnreadCount } from '@cuetown/contract';
import { api, type PageRequest } from './api';

export const noticesService = {
  list: (page: PageRequest) => api.page<Page<Notice>>('/notices', page),
  unread: () => api.get<UnreadCount>('/notices/unread'),
  markRead: () => api.post('/notices/read'),
};
