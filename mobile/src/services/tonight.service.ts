import type { GeoPoint, Tonight } from '@cuetown/contract';
import { api } from './api';

export const tonightService = { count: (origin?: GeoPoint) => api.get<Tonight>('/tonight', origin) };
