import {
  foldText,
  metresBetween,
  type GeoPoint,
  type NearbyPage,
  type NearbyPlayersQuery,
  type PlayerCard,
  type PlayerProfile,
  type RadiusQuery,
} from '@cuetown/contract';
import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { originOf, type Viewer } from '../accounts/caller.js';
import { Db } from '../common/db.service.js';
import { Nearest } from '../common/nearest.service.js';
import { notFound } from '../common/refusal.js';
import { allOf, matchesName } from '../common/sql.js';
import { connectionState } from '../connections/connections.sql.js';
import { CELL_SLACK_M, toDistanceKm } from '../users/home-area.js';
import { PLAYER_CARD_COLUMNS, PlayerMapper, type PlayerCardRow } from '../users/player.mapper.js';
import { findableBy, visibleTo } from '../users/visibility.js';

type ProfileRow = PlayerCardRow & Pick<PlayerProfile, 'bio' | 'connection'> & { discoverable: boolean };

const matching = (viewerId: string, { gameType, skill, upForGame, q }: NearbyPlayersQuery) =>
  allOf(
    sql`u.id <> ${viewerId}`,
    findableBy(viewerId, 'u'),
    gameType && sql`${gameType} = ANY(u.game_types)`,
    skill && sql`u.skill = ${skill}`,
    upForGame && sql`u.up_until > now()`,
    q && matchesName(sql`u.name_key`, foldText(q)),
  );

@Injectable()
export class PlayersService {
  constructor(
    private readonly db: Db,
    private readonly nearest: Nearest,
    private readonly players: PlayerMapper,
  ) {}

  nearby(viewer: Viewer, query: NearbyPlayersQuery): Promise<NearbyPage<PlayerCard>> {
    return this.nearest.page<PlayerCardRow, PlayerCard>({
      list: 'nearby-players',
      query,
      replan: !!query.q,
      origin: originOf(viewer, query),
      slackMetres: CELL_SLACK_M,
      rows: sql`SELECT ${PLAYER_CARD_COLUMNS}, u.spot FROM users u WHERE ${matching(viewer.id, query)}`,
      toItem: (row) => ({ distanceKm: toDistanceKm(row.metres), ...this.players.toCard(row) }),
    });
  }

  countUpForGame(viewer: Viewer, query: RadiusQuery, maxCount: number): Promise<number> {
    const rows = sql`SELECT u.spot, u.lat, u.lon FROM users u WHERE ${matching(viewer.id, { upForGame: true })}`;
    const origin = originOf(viewer, query);
    return this.nearest.countRows({ rows, query, origin, slackMetres: CELL_SLACK_M }, maxCount);
  }

  async profile(viewerId: string, playerId: string, origin: GeoPoint): Promise<PlayerProfile> {
    const row = await this.db.row<ProfileRow>(sql`
      SELECT ${PLAYER_CARD_COLUMNS}, u.bio, u.discoverable, ${connectionState(viewerId, playerId)} AS connection
      FROM users u WHERE u.id = ${playerId} AND ${visibleTo(viewerId, 'u.id')}`);
    if (!row) throw notFound('player');
    const distanceKm = row.discoverable ? toDistanceKm(metresBetween(origin, row)) : null;
    return { ...this.players.toCard(row), bio: row.bio, connection: row.connection, distanceKm };
  }
}
