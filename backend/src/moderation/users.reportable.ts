import { Injectable } from '@nestjs/common';
import { Not } from 'typeorm';
import { Reportable, type Evidence } from '../common/contributions/reportable.js';
import { Db } from '../common/db.service.js';
import { User } from '../users/entities/user.entity.js';
import { ProfileService } from '../users/profile.service.js';

@Injectable()
export class UsersReportable extends Reportable {
  readonly kind = 'user';

  constructor(
    private readonly db: Db,
    private readonly profiles: ProfileService,
  ) {
    super();
  }

  async evidence(id: string): Promise<Evidence | undefined> {
    const user = await this.db.orm.findOneBy(User, { id, status: Not('deleting') });
    if (!user) return undefined;
    return {
      authorId: id,
      text: [user.displayName, user.rating, user.bio, user.upNote].filter(Boolean).join('\n'),
      mediaIds: user.photo ? [user.photo.id] : [],
      context: [],
    };
  }

  /** Clears what the player wrote or uploaded on their profile. The account stays. */
  async takeDown(id: string): Promise<void> {
    if (!(await this.db.orm.existsBy(User, { id }))) return;
    await this.profiles.edit(id, { displayName: 'Player', photoUrl: null, bio: '', rating: '' });
    await this.profiles.setUpForGame(id, null);
  }
}
