import {
  pottedFault,
  type EditPracticeDto,
  type LogPracticeDto,
  type Page,
  type PageQuery,
  type PracticeSession,
  type PracticeWeek,
  type PracticeWeeksQuery,
} from '@cuetown/contract';
import { Injectable } from '@nestjs/common';
import sql, { join } from 'sql-template-tag';
import { Db } from '../common/db.service.js';
import { Paging } from '../common/paging.service.js';
import { invalid, notFound } from '../common/refusal.js';
import { Secrets } from '../common/secrets.service.js';
import { allOf } from '../common/sql.js';
import { PracticeSessionEntity } from './entities/practice-session.entity.js';

/** The date is read as text, which no time zone can shift. */
export const PRACTICE_COLUMNS = sql`
  p.id, to_char(p.date, 'YYYY-MM-DD') AS date, p.game_type AS "gameType", p.minutes, p.drill_note AS "drillNote",
  p.attempts, p.potted, p.created_at AS "createdAt"`;

function toSession(row: PracticeSessionEntity): PracticeSession {
  const { id, userId, date, gameType, minutes, drillNote, attempts, potted, createdAt } = row;
  return {
    id,
    userId,
    date,
    gameType,
    minutes,
    drillNote,
    attempts,
    potted,
    createdAt: createdAt.toISOString(),
  };
}

@Injectable()
export class PracticeService {
  constructor(
    private readonly db: Db,
    private readonly paging: Paging,
    private readonly secrets: Secrets,
  ) {}

  async list(userId: string, query: PageQuery): Promise<Page<PracticeSession>> {
    const paged = { list: 'practice-sessions', query, toItem: toSession };
    const after = this.paging.open<string[]>(paged);
    const found = await this.db.rows<PracticeSessionEntity>(sql`
      SELECT ${PRACTICE_COLUMNS}, p.user_id AS "userId" FROM practice_sessions p
      WHERE p.user_id = ${userId} AND ${allOf(after && sql`(p.date, p.created_at, p.id) < (${join(after)})`)}
      ORDER BY p.date DESC, p.created_at DESC, p.id DESC LIMIT ${this.paging.rowsToFetch(query)}`);
    return this.paging.pageOf(paged, found, ({ date, createdAt, id }) => [date, createdAt, id]);
  }

  weeks(userId: string, query: PracticeWeeksQuery): Promise<Page<PracticeWeek>> {
    return this.paging.orderedBy(['id'], 'DESC', {
      list: 'practice-weeks',
      query,
      rows: sql`
        SELECT to_char(monday, 'YYYY-MM-DD') AS id, sum(minutes)::int AS minutes, count(*)::int AS "sessionCount"
        FROM practice_sessions, LATERAL (SELECT date_trunc('week', date::timestamp)::date AS monday) week
        WHERE user_id = ${userId} AND ${allOf(query.until && sql`monday <= ${query.until}`)} GROUP BY monday`,
      toItem: (week: PracticeWeek) => week,
    });
  }

  async read(userId: string, id: string): Promise<PracticeSession> {
    const session = await this.db.orm.findOneBy(PracticeSessionEntity, { id, userId });
    if (!session) throw notFound('practice session');
    return toSession(session);
  }

  async log(userId: string, { clientId, ...details }: LogPracticeDto): Promise<PracticeSession> {
    const id = this.secrets.creationId(userId, clientId);
    await this.db.insertOnce(PracticeSessionEntity, { ...details, id, userId });
    return this.read(userId, id);
  }

  edit(userId: string, id: string, changes: EditPracticeDto): Promise<PracticeSession> {
    return this.db.transaction(async () => {
      await this.db.lock(`practice:${id}`);
      const before = await this.read(userId, id);
      const { potted = before.potted, attempts = before.attempts } = changes;
      const fault = pottedFault(potted, { attempts });
      if (fault) throw invalid({ potted: fault });
      await this.db.orm.update(PracticeSessionEntity, id, { ...changes, potted, attempts });
      return this.read(userId, id);
    });
  }

  async delete(userId: string, id: string): Promise<void> {
    const { affected } = await this.db.orm.delete(PracticeSessionEntity, { id, userId });
    if (!affected) throw notFound('practice session');
  }
}
