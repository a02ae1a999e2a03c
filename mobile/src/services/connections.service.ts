import type { Connection, ConnectionCounts, ConnectionList, Page } from '@cuetown/contract';
import { api, type PageRequest } from './api';

export const connectionsService = {
  list: (page: PageRequest, state: ConnectionList) =>
    api.page<Page<Connection>>('/connections', page, { state }),
  counts: () => api.get<ConnectionCounts>('/connections/counts'),
  request: (userId: string) => api.post('/connections', { userId }),
  accept: (userId: string) => api.post(`/connections/${userId}/accept`),
  decline: (userId: string) => api.post(`/connections/${userId}/decline`),
  remove: (userId: string) => api.delete(`/connections/${userId}`),
};
