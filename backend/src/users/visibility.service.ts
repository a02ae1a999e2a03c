import { Injectable } from '@nestjs/common';
import sql, { join, raw, type Sql } from 'sql-template-tag';
import { Contributions } from '../common/contributions/contributions.service.js';
import { Db } from '../common/db.service.js';
import { Circle } from './circle.js';
import { notLeaving, visibleTo } from './visibility.js';

/** The parts of the visibility rule that need more than SQL. */
@Injectable()
export class Visibility {
  constructor(
    private readonly db: Db,
    private readonly contributions: Contributions,
  ) {}

  /** Whether a roster names this row of `users` to the viewer. `hostColumn` holds its organiser or captain. */
  namedOnRoster(viewerId: string, alias: string, hostColumn: string): Sql {
    const known = join(
      this.contributions.of(Circle).map((circle) => circle.knownTo(viewerId)),
      ' UNION ALL ',
    );
    const id = raw(`${alias}.id`);
    return sql`(${visibleTo(viewerId, `${alias}.id`)}
      AND (${raw(alias)}.discoverable OR ${viewerId} IN (${id}, ${raw(hostColumn)}) OR ${id} IN (${known})))`;
  }

  /**
   * Whether two players can see each other. Inside a transaction the answer holds until its end: a block between them,
   * or either one's deletion, waits and then undoes what was written. Call it before locking any other row.
   * With one id, it holds off that player's own deletion.
   */
  async hold(viewerId: string, otherId = viewerId): Promise<boolean> {
    await this.db.rows(sql`SELECT FROM accounts WHERE id IN (${viewerId}, ${otherId}) FOR KEY SHARE`);
    await this.db.lock(`pair:${[viewerId, otherId].sort().join()}`);
    const pair = await this.db.row(sql`
      SELECT FROM users viewer, users other
      WHERE viewer.id = ${viewerId} AND other.id = ${otherId} AND ${notLeaving('viewer.id')} AND ${visibleTo(viewerId, 'other.id')}`);
    return pair !== undefined;
  }
}
