import type {
  CreateListingDto,
  EditListingDto,
  GeoPoint,
  Listing,
  ListingsQuery,
  NearbyPage,
  Page,
} from '@cuetown/contract';
import { api, type PageRequest } from './api';

export const listingsService = {
  browse: (page: PageRequest, query: ListingsQuery) =>
    api.page<NearbyPage<Listing>>('/listings', page, query),
  mine: (page: PageRequest) => api.page<Page<Listing>>('/listings/mine', page),
  read: (id: string, origin?: GeoPoint) => api.get<Listing>(`/listings/${id}`, origin),
  create: (dto: CreateListingDto) => api.post<Listing>('/listings', dto),
  edit: (id: string, dto: EditListingDto) => api.patch<Listing>(`/listings/${id}`, dto),
  delete: (id: string) => api.delete(`/listings/${id}`),
  restore: (id: string) => api.post(`/listings/${id}/restore`),
};
