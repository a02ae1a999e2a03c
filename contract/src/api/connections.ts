import { OneOf } from '../rules/fields.js';
import { PageQuery } from './common.js';
import type { PlayerSummary } from './users.js';

export type ConnectionStatus = 'pending' | 'accepted' | 'declined';

export const CONNECTION_LISTS = ['connected', 'received', 'sent'] as const;
export type ConnectionList = (typeof CONNECTION_LISTS)[number];

export class ConnectionsQuery extends PageQuery {
  @OneOf(CONNECTION_LISTS, { optional: true }) state?: ConnectionList;
}

export interface Connection {
  id: string;
  fromUserId: string;
  toUserId: string;
  status: ConnectionStatus;
  createdAt: string;
  /** The other one of the pair. */
  player: PlayerSummary;
}

export type ConnectionCounts = Record<ConnectionList, number>;
