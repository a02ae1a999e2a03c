import { isDeepStrictEqual } from 'node:util';
import { Injectable } from '@nestjs/common';
import { DateTime } from 'luxon';
import sql from 'sql-template-tag';
import { LessThan } from 'typeorm';
import { Sweep } from '../common/contributions/sweep.js';
import { Db } from '../common/db.service.js';
import { ReportEntity } from './entities/report.entity.js';
import { ReportFiles } from './report-files.service.js';
import { ReportTargets } from './report-targets.service.js';
import { ReportsService } from './reports.service.js';

/** Just under the promised 30 days, so that a sweep which runs late still keeps the promise. */
const KEPT_AFTER_DELETION = { days: 29, hours: 23 };

/** Compares each open report with the thing itself once a day, so that no feature has to announce its deletions. */
@Injectable()
export class ReportsSweep extends Sweep {
  constructor(
    private readonly db: Db,
    private readonly reports: ReportsService,
    private readonly targets: ReportTargets,
    private readonly files: ReportFiles,
  ) {
    super();
  }

  async run(): Promise<void> {
    while (await this.db.transaction(() => this.compareNext()));
    const closed = await this.db.rows<{ id: string }>(sql`
      SELECT id FROM unnest(${await this.files.reportIds()}::uuid[]) folder(id)
      WHERE NOT EXISTS (SELECT FROM reports r WHERE r.id = folder.id AND r.status = 'open')`);
    for (const { id } of closed) await this.files.erase(id);
  }

  /** A copy that has run out gives way to the edited thing; with nothing left to judge, its report closes. */
  private async compareNext(): Promise<boolean> {
    const now = DateTime.utc();
    const cutOff = now.minus(KEPT_AFTER_DELETION).toJSDate();
    const report = await this.db.orm.findOne(ReportEntity, {
      where: [
        { status: 'open', comparedAt: LessThan(now.minus({ days: 1 }).toJSDate()) },
        { status: 'open', matchedAt: LessThan(cutOff) },
      ],
      lock: { mode: 'for_no_key_update' },
    });
    if (!report) return false;

    const { id } = report;
    const comparedAt = now.toJSDate();
    const current = await this.targets.read(report);
    if (isDeepStrictEqual(current?.copy, report.copy)) {
      await this.db.orm.update(ReportEntity, id, { comparedAt, matchedAt: comparedAt });
    } else if (report.matchedAt >= cutOff) {
      await this.db.orm.update(ReportEntity, id, { comparedAt });
    } else if (current) {
      await this.db.orm.update(ReportEntity, id, { ...current, comparedAt, matchedAt: comparedAt });
      await this.files.erase(id);
      await this.files.keep(id, current.copy.media);
    } else {
      await this.reports.close({ id }, 'dismissed');
    }
    return true;
  }
}
