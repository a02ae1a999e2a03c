import type {
  CancelScope,
  CreateEventDto,
  EditEventDto,
  EventDetail,
  EventSummary,
  NearbyEventsQuery,
  NearbyPage,
  Page,
  RosterEntry,
} from '@cuetown/contract';
import { api, type PageRequest } from './api';

export type SeatAction = 'join' | 'wait' | 'leave';

const list = (path: string, page: PageRequest) => api.page<Page<EventSummary>>(path, page);

export const eventsService = {
  nearby: (page: PageRequest, query: NearbyEventsQuery) =>
    api.page<NearbyPage<EventSummary>>('/events', page, query),
  mine: (page: PageRequest, which: 'going' | 'hosting') => list(`/events/${which}`, page),
  ofVenue: (page: PageRequest, id: string) => list(`/venues/${id}/events`, page),
  ofBusiness: (page: PageRequest, id: string) => list(`/businesses/${id}/events`, page),
  event: (id: string) => api.get<EventDetail>(`/events/${id}`),
  create: (dto: CreateEventDto) => api.post<EventDetail>('/events', dto),
  edit: (id: string, dto: EditEventDto) => api.patch<EventDetail>(`/events/${id}`, dto),
  cancel: (id: string, scope: CancelScope) => api.post<EventDetail>(`/events/${id}/cancel`, { scope }),
  delete: (id: string) => api.delete(`/events/${id}`),
  seat: (id: string, action: SeatAction) => api.post<EventDetail>(`/events/${id}/${action}`),
  roster: (page: PageRequest, id: string) => api.page<Page<RosterEntry>>(`/events/${id}/participants`, page),
  removePlayer: (id: string, userId: string) =>
    api.delete<EventDetail>(`/events/${id}/participants/${userId}`),
};
