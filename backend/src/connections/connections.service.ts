import {
  type Connection,
  type ConnectionCounts,
  type ConnectionList,
  type ConnectionsQuery,
  type Page,
} from '@cuetown/contract';
import { Injectable } from '@nestjs/common';
import sql, { type Sql } from 'sql-template-tag';
import { Db } from '../common/db.service.js';
import { Paging } from '../common/paging.service.js';
import { notFound, Refusal, refuseField } from '../common/refusal.js';
import { NoticesService } from '../notifications/notices.service.js';
import { BlockEffect } from '../users/blocks.service.js';
import { PlayerMapper, playerOf, type PlayerRow } from '../users/player.mapper.js';
import { visibleTo } from '../users/visibility.js';
import { Visibility } from '../users/visibility.service.js';
import { ofPair } from './connections.sql.js';
import { ConnectionEntity } from './entities/connection.entity.js';

type ConnectionRow = ConnectionEntity & { player: PlayerRow };

const seenBy = (viewerId: string, which: Sql): Sql => sql`
  SELECT c.id, from_user_id AS "fromUserId", to_user_id AS "toUserId", status, created_at AS "createdAt",
    ${playerOf('other.id')} AS player
  FROM connections c, LATERAL (SELECT CASE WHEN from_user_id = ${viewerId} THEN to_user_id ELSE from_user_id END AS id) other
  WHERE ${which} AND ${visibleTo(viewerId, 'other.id')}`;

const inList = (viewerId: string, list: ConnectionList): Sql =>
  seenBy(
    viewerId,
    {
      connected: sql`status = 'accepted' AND ${viewerId} IN (from_user_id, to_user_id)`,
      received: sql`status = 'pending' AND to_user_id = ${viewerId}`,
      sent: sql`status = 'pending' AND from_user_id = ${viewerId}`,
    }[list],
  );

@Injectable()
export class ConnectionsService extends BlockEffect {
  constructor(
    private readonly db: Db,
    private readonly paging: Paging,
    private readonly players: PlayerMapper,
    private readonly visibility: Visibility,
    private readonly notices: NoticesService,
  ) {
    super();
  }

  list(viewerId: string, query: ConnectionsQuery): Promise<Page<Connection>> {
    const rows = inList(viewerId, query.state ?? 'connected');
    return this.paging.newestFirst({
      list: 'connections',
      query,
      rows,
      toItem: (row: ConnectionRow) => this.toConnection(row),
    });
  }

  async count(viewerId: string): Promise<ConnectionCounts> {
    const count = (list: ConnectionList) => this.db.count(inList(viewerId, list));
    return {
      connected: await count('connected'),
      received: await count('received'),
      sent: await count('sent'),
    };
  }

  request(viewerId: string, otherId: string): Promise<Connection> {
    if (viewerId === otherId)
      throw refuseField(400, 'invalid_input', 'userId', 'You cannot connect with yourself');
    return this.db.transaction(async () => {
      if (!(await this.visibility.hold(viewerId, otherId))) throw notFound('player');
      await this.removeWhere(sql`${ofPair(viewerId, otherId)} AND status = 'declined'`);
      const standing = await this.db.row<ConnectionRow>(seenBy(viewerId, ofPair(viewerId, otherId)));
      if (standing?.status === 'accepted')
        throw new Refusal(409, 'already_connected', 'You are already connected');
      if (standing) throw new Refusal(409, 'request_pending', 'A request between you is already pending');

      await this.db.orm.insert(ConnectionEntity, {
        fromUserId: viewerId,
        toUserId: otherId,
        status: 'pending',
      });
      const connection = await this.read(viewerId, otherId);
      await this.notices.send([otherId], {
        kind: 'connectionRequested',
        actorId: viewerId,
        subjectId: viewerId,
        causeId: connection.id,
      });
      return connection;
    });
  }

  answer(viewerId: string, otherId: string, status: 'accepted' | 'declined'): Promise<Connection> {
    return this.db.transaction(async () => {
      const request = { fromUserId: otherId, toUserId: viewerId, status: 'pending' } as const;
      const { affected } = await this.db.orm.update(ConnectionEntity, request, { status });
      if (!affected) throw notFound('request');
      const connection = await this.read(viewerId, otherId);
      await this.notices.withdraw([connection.id]);
      if (status === 'accepted') {
        await this.notices.send([otherId], {
          kind: 'connectionAccepted',
          actorId: viewerId,
          subjectId: viewerId,
          causeId: connection.id,
        });
      }
      return connection;
    });
  }

  /** Withdraws the viewer's request, or ends the connection. */
  async remove(viewerId: string, otherId: string): Promise<void> {
    const own = sql`(status = 'accepted' OR (status = 'pending' AND from_user_id = ${viewerId}))`;
    if (!(await this.removeWhere(sql`${ofPair(viewerId, otherId)} AND ${own}`))) throw notFound('connection');
  }

  async onBlock(userId: string, otherId: string): Promise<void> {
    await this.removeWhere(
      sql`from_user_id = ${userId} AND to_user_id = ${otherId} AND status <> 'declined'`,
    );
  }

  private removeWhere(which: Sql): Promise<boolean> {
    return this.db.transaction(async () => {
      const removed = await this.db.row<{ id: string }>(
        sql`DELETE FROM connections WHERE ${which} RETURNING id`,
      );
      if (removed) await this.notices.withdraw([removed.id]);
      return removed !== undefined;
    });
  }

  private async read(viewerId: string, otherId: string): Promise<Connection> {
    const row = await this.db.row<ConnectionRow>(seenBy(viewerId, ofPair(viewerId, otherId)));
    if (!row) throw notFound('request');
    return this.toConnection(row);
  }

  private toConnection({ id, fromUserId, toUserId, status, createdAt, player }: ConnectionRow): Connection {
    return {
      id,
      fromUserId,
      toUserId,
      status,
      createdAt: createdAt.toISOString(),
      player: this.players.toSummary(player),
    };
  }
}
