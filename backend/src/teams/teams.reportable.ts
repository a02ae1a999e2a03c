import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Reportable, type Evidence } from '../common/contributions/reportable.js';
import { Db } from '../common/db.service.js';
import { TeamEntity } from './entities/team.entity.js';
import { TeamEditing } from './team-editing.service.js';

@Injectable()
export class ReportableTeam extends Reportable {
  readonly kind = 'team';

  constructor(
    private readonly db: Db,
    private readonly editing: TeamEditing,
  ) {
    super();
  }

  async evidence(id: string): Promise<Evidence | undefined> {
    const team = await this.db.orm.findOneBy(TeamEntity, { id });
    if (!team) return undefined;
    return {
      authorId: team.captainId,
      text: `${team.name}\n${team.description}`.trim(),
      mediaIds: [],
      context: [],
    };
  }

  takeDown(id: string): Promise<void> {
    return this.editing.discard(sql`id = ${id}`);
  }
}
