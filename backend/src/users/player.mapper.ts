import type { GeoPoint, PlayerCard, PlayerSummary } from '@cuetown/contract';
import { Injectable } from '@nestjs/common';
import { raw, type Sql } from 'sql-template-tag';
import { MediaLinks } from '../media/media-links.service.js';
import type { User } from './entities/user.entity.js';

export type PlayerRow = Pick<User, 'id' | 'displayName' | 'photo'>;

export type PlayerCardRow = PlayerRow &
  GeoPoint &
  Pick<User, 'gameTypes' | 'skill' | 'rating' | 'playDays' | 'upUntil' | 'upNote'>;

/** Selects the user whose id is in this column as one `PlayerRow` value, or null. */
export const playerOf = (column: string): Sql =>
  raw(`(SELECT json_build_object('id', named.id, 'displayName', named.display_name, 'photo', named.photo)
    FROM users named WHERE named.id = ${column})`);

/** The columns of a `PlayerCardRow`, from `users u`. */
export const PLAYER_CARD_COLUMNS = raw(`
  u.id, u.display_name AS "displayName", u.photo, u.game_types AS "gameTypes", u.skill, u.rating,
  u.play_days AS "playDays", u.up_until AS "upUntil", u.up_note AS "upNote", u.lat, u.lon`);

@Injectable()
export class PlayerMapper {
  constructor(private readonly links: MediaLinks) {}

  toSummary({ id, displayName, photo }: PlayerRow): PlayerSummary {
    const media = photo && this.links.toMedia(photo);
    return { id, displayName, photoUrl: media?.url ?? null, thumbnailUrl: media?.thumbnailUrl ?? null };
  }

  toCard(row: PlayerCardRow): Omit<PlayerCard, 'distanceKm'> {
    const { gameTypes, skill, rating, playDays, upUntil, upNote } = row;
    const upForGame = upUntil && upUntil > new Date() ? { until: upUntil.toISOString(), note: upNote } : null;
    return { gameTypes, skill, rating, playDays, upForGame, ...this.toSummary(row) };
  }
}
