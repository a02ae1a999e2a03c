import { isDeepStrictEqual } from 'node:util';
import type { PageQuery } from '@cuetown/contract';
import { Injectable } from '@nestjs/common';
import sql, { raw, type Sql } from 'sql-template-tag';
import { Db } from '../../common/db.service.js';
import { Paging } from '../../common/paging.service.js';
import { notFound } from '../../common/refusal.js';
import { allOf } from '../../common/sql.js';
import { venueOf } from '../../venues/venue-summary.sql.js';
import type { LogEntry } from '../entities/log-entry.entity.js';
import type { ReportEntity } from '../entities/report.entity.js';
import { ReportTargets } from '../report-targets.service.js';

/** Selects the account in this column as one value, or null. Moderators see no address and no home area. */
const personOf = (column: string): Sql =>
  raw(`(SELECT json_build_object('id', person.id, 'status', person.status, 'statusIfKept', person.status_if_kept,
      'name', coalesce(profile.display_name, 'Account ' || left(person.id::text, 8)))
    FROM accounts person LEFT JOIN users profile USING (id) WHERE person.id = ${column})`);

const REPORTS = sql`
  SELECT r.id, r.created_at AS "createdAt", r.reporter_id AS "reporterId", r.target_kind AS "targetKind",
    r.target_id AS "targetId", r.reason, r.note, r.status, r.copy,
    ${personOf('r.reporter_id')} AS reporter, ${personOf('r.author_id')} AS author,
    (SELECT json_agg(${personOf(`(line->>'authorId')::uuid`)} ORDER BY place)
      FROM jsonb_array_elements(r.copy->'context') WITH ORDINALITY lines(line, place)) AS "contextAuthors",
    (SELECT count(*)::int FROM reports other
      WHERE other.target_id = r.target_id AND other.status = 'open' AND other.id <> r.id) AS "otherCount"
  FROM reports r`;

const asItIs = <Row>(row: Row) => row;

/** What the console's pages read. */
@Injectable()
export class ConsoleRecords {
  constructor(
    private readonly db: Db,
    private readonly paging: Paging,
    private readonly targets: ReportTargets,
  ) {}

  async queue(query: PageQuery) {
    const rows = sql`${REPORTS} WHERE r.status = 'open'`;
    const paged = { list: 'open-reports', query, rows, toItem: asItIs<ReportEntity> };
    return {
      page: await this.paging.orderedBy(['createdAt', 'id'], 'ASC', paged),
      openCount: await this.db.count(sql`SELECT FROM reports WHERE status = 'open'`),
    };
  }

  /** With an open report comes the thing as it is now, which its author may have edited or deleted. */
  async report(id: string) {
    const report = await this.db.row<ReportEntity>(sql`${REPORTS} WHERE r.id = ${id}`);
    if (!report) throw notFound('report');
    const { copy } = report;
    const current = copy && (await this.targets.read(report))?.copy;
    const isEdited = current && !isDeepStrictEqual([current.text, current.media], [copy.text, copy.media]);
    return { report, current, isEdited };
  }

  reportsOn(authorId: string, query: PageQuery) {
    const rows = sql`${REPORTS} WHERE r.author_id = ${authorId}`;
    return this.paging.newestFirst({ list: 'reports-on', query, rows, toItem: asItIs<ReportEntity> });
  }

  async account(id: string) {
    const found = await this.db.row(sql`
      SELECT ${personOf('a.id')} AS account, a.created_at AS "joinedAt", a.is_moderator AS "isModerator"
      FROM accounts a WHERE a.id = ${id}`);
    if (!found) throw notFound('account');
    return found;
  }

  suspended(query: PageQuery) {
    const rows = sql`
      SELECT a.id, ${personOf('a.id')} AS account, coalesce(
        (SELECT max(created_at) FROM moderation_log WHERE account_id = a.id AND action = 'suspend'), a.created_at) AS since
      FROM accounts a WHERE 'suspended' IN (a.status, a.status_if_kept)`;
    const toItem = asItIs<{ id: string; since: Date }>;
    return this.paging.orderedBy(['since', 'id'], 'DESC', { list: 'suspended', query, rows, toItem });
  }

  log(query: PageQuery, { accountId, reportId }: Partial<LogEntry> = {}) {
    const rows = sql`
      SELECT l.id, l.created_at AS "createdAt", l.action, l.target_kind AS "targetKind", l.report_id AS "reportId",
        ${personOf('l.moderator_id')} AS moderator, ${personOf('l.account_id')} AS account,
        ${venueOf('l.venue_id')} AS venue
      FROM moderation_log l
      WHERE ${allOf(accountId && sql`l.account_id = ${accountId}`, reportId && sql`l.report_id = ${reportId}`)}`;
    return this.paging.orderedBy(['id'], 'DESC', {
      list: 'moderation-log',
      query,
      rows,
      toItem: asItIs<LogEntry>,
    });
  }
}
