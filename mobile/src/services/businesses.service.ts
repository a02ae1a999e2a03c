import type { Business, CreateBusinessDto, EditBusinessDto, Page } from '@cuetown/contract';
import { api, type PageRequest } from './api';

export const businessesService = {
  list: (page: PageRequest, venueId?: string) => api.page<Page<Business>>('/businesses', page, { venueId }),
  read: (id: string) => api.get<Business>(`/businesses/${id}`),
  create: (dto: CreateBusinessDto) => api.post<Business>('/businesses', dto),
  edit: (id: string, dto: EditBusinessDto) => api.patch<Business>(`/businesses/${id}`, dto),
  delete: (id: string) => api.delete(`/businesses/${id}`),
};
