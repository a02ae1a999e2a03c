import type { CreateTeamDto, EditTeamDto, EventSummary, Page, Team, TeamSummary } from '@cuetown/contract';
import { api, type PageRequest } from './api';

export const teamsService = {
  mine: (page: PageRequest) => api.page<Page<TeamSummary>>('/teams/mine', page),
  search: (page: PageRequest, q: string) => api.page<Page<TeamSummary>>('/teams', page, { q }),
  read: (id: string) => api.get<Team>(`/teams/${id}`),
  create: (dto: CreateTeamDto) => api.post<Team>('/teams', dto),
  edit: (id: string, dto: EditTeamDto) => api.patch<Team>(`/teams/${id}`, dto),
  delete: (id: string) => api.delete(`/teams/${id}`),

  request: (id: string) => api.post(`/teams/${id}/requests`),
  accept: (id: string) => api.post(`/teams/${id}/invitations/accept`),
  leave: (id: string) => api.post(`/teams/${id}/leave`),

  invite: (id: string, userId: string) => api.post(`/teams/${id}/invitations`, { userId }),
  uninvite: (id: string, userId: string) => api.delete(`/teams/${id}/invitations/${userId}`),
  approve: (id: string, userId: string) => api.post(`/teams/${id}/requests/${userId}/approve`),
  decline: (id: string, userId: string) => api.post(`/teams/${id}/requests/${userId}/decline`),
  remove: (id: string, userId: string) => api.delete(`/teams/${id}/members/${userId}`),
  transfer: (id: string, userId: string) => api.put(`/teams/${id}/captain`, { userId }),

  events: (page: PageRequest, id: string) => api.page<Page<EventSummary>>(`/teams/${id}/events`, page),
  link: (id: string, eventId: string) => api.put(`/teams/${id}/events/${eventId}`),
  unlink: (id: string, eventId: string) => api.delete(`/teams/${id}/events/${eventId}`),
};
