import type {
  CreateVenueDto,
  EditVenueDto,
  GeoPoint,
  NearbyPage,
  NearbyVenue,
  NearbyVenuesQuery,
  Page,
  PlayerSummary,
  VenueDetail,
  VenueMap,
  VenueMapQuery,
  VenueSuggestion,
} from '@cuetown/contract';
import { api, type PageRequest } from './api';

export const venuesService = {
  map: (view: VenueMapQuery, signal: AbortSignal) => api.get<VenueMap>('/venues/map', view, signal),
  nearby: (page: PageRequest, query: NearbyVenuesQuery) =>
    api.page<NearbyPage<NearbyVenue>>('/venues', page, query),
  suggestions: (page: PageRequest, origin?: GeoPoint) =>
    api.page<Page<VenueSuggestion>>('/venues/suggestions', page, origin),
  detail: (id: string) => api.get<VenueDetail>(`/venues/${id}`),
  create: (dto: CreateVenueDto) => api.post<VenueDetail>('/venues', dto),
  edit: (id: string, dto: EditVenueDto) => api.patch<VenueDetail>(`/venues/${id}`, dto),
  remove: (id: string) => api.delete(`/venues/${id}`),
  confirm: (id: string) => api.post<VenueDetail>(`/venues/${id}/confirm`),
  regulars: (page: PageRequest, id: string) => api.page<Page<PlayerSummary>>(`/venues/${id}/regulars`, page),
  setPlaysHere: (id: string, playsHere: boolean) =>
    (playsHere ? api.put : api.delete)<VenueDetail>(`/venues/${id}/regulars/me`),
};
