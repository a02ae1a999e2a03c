import { Injectable } from '@nestjs/common';
import sql, { type Sql } from 'sql-template-tag';
import { Circle } from '../users/circle.js';

@Injectable()
export class TeammatesCircle extends Circle {
  knownTo(viewerId: string): Sql {
    return sql`
      SELECT teammate.user_id AS id FROM team_members membership JOIN team_members teammate USING (team_id)
      WHERE membership.user_id = ${viewerId} AND membership.status = 'active' AND teammate.status = 'active'`;
  }
}
