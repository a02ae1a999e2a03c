import {
  foldText,
  type EditProfileDto,
  type GeoPoint,
  type MyProfile,
  type SetUpProfileDto,
  type UpForGameDto,
} from '@cuetown/contract';
import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Contributions } from '../common/contributions/contributions.service.js';
import { Db } from '../common/db.service.js';
import { Refusal } from '../common/refusal.js';
import { toSpot } from '../common/spots.js';
import { Attachments } from '../media/attachments.service.js';
import { User } from './entities/user.entity.js';
import { areaCentre, AreaFollower } from './home-area.js';
import { PLAYER_CARD_COLUMNS, PlayerMapper, type PlayerCardRow } from './player.mapper.js';

type ProfileRow = PlayerCardRow &
  Pick<
    User,
    'status' | 'bio' | 'homeLat' | 'homeLon' | 'homeLabel' | 'discoverable' | 'mutedNotices' | 'createdAt'
  > &
  Pick<MyProfile, 'email' | 'emailProven' | 'hasPassword'>;

function placeColumns(userId: string, home: GeoPoint, discoverable: boolean) {
  const centre = areaCentre(home, discoverable);
  return { homeLat: home.lat, homeLon: home.lon, discoverable, ...centre, spot: toSpot(centre, userId) };
}

@Injectable()
export class ProfileService {
  constructor(
    private readonly db: Db,
    private readonly players: PlayerMapper,
    private readonly attachments: Attachments,
    private readonly contributions: Contributions,
  ) {}

  async read(userId: string): Promise<MyProfile> {
    const row = await this.db.row<ProfileRow>(sql`
      SELECT ${PLAYER_CARD_COLUMNS}, u.status, u.bio, u.home_lat AS "homeLat", u.home_lon AS "homeLon",
        u.home_label AS "homeLabel", u.discoverable, u.muted_notices AS "mutedNotices", u.created_at AS "createdAt",
        a.email, a.email_proven_at IS NOT NULL AS "emailProven", a.password_hash IS NOT NULL AS "hasPassword"
      FROM users u JOIN accounts a USING (id) WHERE u.id = ${userId}`);
    if (!row) throw new Refusal(404, 'profile_needed', 'Set up your profile first');
    const { email, emailProven, hasPassword, status, bio, homeLabel, discoverable, mutedNotices } = row;
    return {
      ...this.players.toCard(row),
      authId: row.id,
      email,
      emailProven,
      hasPassword,
      status,
      bio,
      homeLabel,
      discoverable,
      mutedNotices,
      readOnly: status === 'suspended',
      homePoint: { lat: row.homeLat, lon: row.homeLon },
      createdAt: row.createdAt.toISOString(),
    };
  }

  /** Setting up twice, as a retry does, saves the second answer. */
  setUp(userId: string, dto: SetUpProfileDto): Promise<MyProfile> {
    const { displayName, gameTypes, skill, homePoint } = dto;
    return this.db.transaction(async () => {
      const place = placeColumns(userId, homePoint, false);
      await this.db.insertOnce(User, { id: userId, displayName, nameKey: '', gameTypes, skill, ...place });
      return this.edit(userId, dto);
    });
  }

  edit(userId: string, { photoUrl, homePoint, ...fields }: EditProfileDto): Promise<MyProfile> {
    return this.db.transaction(async () => {
      const user = await this.db.orm.findOneOrFail(User, {
        where: { id: userId },
        lock: { mode: 'for_no_key_update' },
      });
      const home = homePoint ?? { lat: user.homeLat, lon: user.homeLon };
      const place = placeColumns(userId, home, fields.discoverable ?? user.discoverable);
      await this.db.orm.update(User, userId, {
        ...fields,
        ...place,
        nameKey: foldText(fields.displayName ?? user.displayName),
        homeLabel: fields.homeLabel ?? (homePoint ? '' : user.homeLabel),
        photo: photoUrl === undefined ? user.photo : await this.setPhoto(userId, photoUrl),
      });
      if (place.lat !== user.lat || place.lon !== user.lon) {
        const centre = { lat: place.lat, lon: place.lon };
        for (const follower of this.contributions.of(AreaFollower))
          await follower.onAreaMoved(userId, centre);
      }
      return this.read(userId);
    });
  }

  async setUpForGame(userId: string, offer: UpForGameDto | null): Promise<MyProfile> {
    await this.db.orm.update(User, userId, {
      upUntil: offer && new Date(offer.until),
      upNote: offer?.note ?? '',
    });
    return this.read(userId);
  }

  /** Where a new post or listing sits. Inside a transaction, a move of the home area waits and then takes it along. */
  async holdArea(userId: string): Promise<{ centre: GeoPoint; discoverable: boolean }> {
    const { lat, lon, discoverable } = await this.db.orm.findOneOrFail(User, {
      where: { id: userId },
      lock: { mode: 'pessimistic_read' },
    });
    return { centre: { lat, lon }, discoverable };
  }

  private async setPhoto(ownerId: string, url: string | null): Promise<User['photo']> {
    const [photo] = await this.attachments.set({
      ownerId,
      to: ownerId,
      urls: url ? [url] : [],
      field: 'photoUrl',
    });
    return photo ?? null;
  }
}
