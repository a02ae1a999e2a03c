import { Injectable } from '@nestjs/common';
import sql, { type Sql } from 'sql-template-tag';
import { OwnContent } from '../common/contributions/own-content.js';
import { TeamEditing } from './team-editing.service.js';

/** A team is its captain's to delete, whoever founded it. */
@Injectable()
export class OwnTeams extends OwnContent {
  readonly kind = 'team';

  constructor(private readonly editing: TeamEditing) {
    super();
  }

  rows(userId: string): Sql {
    return sql`
      SELECT id, created_at AS "createdAt", name AS text, NULL::jsonb AS photo, id AS "opensId"
      FROM teams WHERE captain_id = ${userId}`;
  }

  remove(userId: string, ids: string[]): Promise<void> {
    return this.editing.discard(sql`captain_id = ${userId} AND id = ANY(${ids})`);
  }
}
