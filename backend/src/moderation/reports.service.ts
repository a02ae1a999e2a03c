import type { CreateReportDto, Report } from '@cuetown/contract';
import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import type { FindOptionsWhere } from 'typeorm';
import { Db } from '../common/db.service.js';
import { notFound, refuseField } from '../common/refusal.js';
import { fileNames } from '../media/media-files.service.js';
import { ReportEntity, type ContentCopy } from './entities/report.entity.js';
import { ReportFiles } from './report-files.service.js';
import { ReportTargets } from './report-targets.service.js';

@Injectable()
export class ReportsService {
  constructor(
    private readonly db: Db,
    private readonly targets: ReportTargets,
    private readonly files: ReportFiles,
  ) {}

  /** While a report is open, reporting the same thing again gives it the new reason and note, and keeps its copy. */
  async create(
    reporterId: string,
    { targetKind, targetId, reason, note = '' }: CreateReportDto,
  ): Promise<Report> {
    if (targetId === reporterId)
      throw refuseField(400, 'invalid_input', 'targetId', 'You cannot report yourself');
    const found = await this.targets.read({ targetKind, targetId, reporterId });
    const saved =
      found &&
      (await this.db.row<Pick<ReportEntity, 'id' | 'note' | 'createdAt'> & Pick<ContentCopy, 'media'>>(sql`
        INSERT INTO reports (reporter_id, target_kind, target_id, author_id, reason, note, copy)
        VALUES (${reporterId}, ${targetKind}, ${targetId}, ${found.authorId}, ${reason}, ${note}, ${found.copy})
        ON CONFLICT (target_id, target_kind, reporter_id) WHERE status = 'open'
        DO UPDATE SET reason = excluded.reason, note = coalesce(nullif(excluded.note, ''), reports.note)
        RETURNING id, note, created_at AS "createdAt", copy->'media' AS media`));
    if (!saved) throw notFound(targetKind === 'user' ? 'player' : targetKind);
    // The row comes before its files, so the sweep never takes them for left-overs, and a retry completes them.
    const stillUploaded = found.copy.media.filter(({ id }) => saved.media.some((kept) => kept.id === id));
    await this.files.keep(saved.id, stillUploaded);
    return {
      id: saved.id,
      reporterId,
      targetKind,
      targetId,
      reason,
      note: saved.note,
      status: 'open',
      createdAt: saved.createdAt.toISOString(),
    };
  }

  /** The path of a file that an open report keeps. */
  async pathOfKept(id: string, name: string): Promise<string> {
    const report = await this.db.orm.findOneBy(ReportEntity, { id });
    if (!report?.copy?.media.flatMap(fileNames).includes(name)) throw notFound('file');
    return this.files.pathOf(id, name);
  }

  /** Closing drops a report's copy. Its files cannot be opened from then on, and the next sweep erases them. */
  async close(which: FindOptionsWhere<ReportEntity>, status: 'actioned' | 'dismissed'): Promise<void> {
    await this.db.orm.update(ReportEntity, { ...which, status: 'open' }, { status, copy: null });
  }
}
