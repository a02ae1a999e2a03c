import type {
  Block,
  EditProfileDto,
  GeoPoint,
  MyProfile,
  NearbyPage,
  NearbyPlayersQuery,
  Page,
  PlayerCard,
  PlayerProfile,
  SetUpProfileDto,
  UpForGameDto,
} from '@cuetown/contract';
import { api, type PageRequest } from './api';

export const usersService = {
  me: () => api.get<MyProfile>('/users/me'),
  setUp: (dto: SetUpProfileDto) => api.put<MyProfile>('/users/me', dto),
  edit: (dto: EditProfileDto) => api.patch<MyProfile>('/users/me', dto),
  offerGame: (dto: UpForGameDto) => api.put<MyProfile>('/users/me/up-for-game', dto),
  withdrawGame: () => api.delete<MyProfile>('/users/me/up-for-game'),
  nearby: (page: PageRequest, query: NearbyPlayersQuery) =>
    api.page<NearbyPage<PlayerCard>>('/users/nearby', page, query),
  player: (id: string, origin?: GeoPoint) => api.get<PlayerProfile>(`/users/${id}`, origin),
  blocks: (page: PageRequest) => api.page<Page<Block>>('/blocks', page),
  block: (userId: string) => api.post<Block>('/blocks', { userId }),
  unblock: (userId: string) => api.delete(`/blocks/${userId}`),
};
