import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Contributions } from '../common/contributions/contributions.service.js';
import { Reportable } from '../common/contributions/reportable.js';
import { Db } from '../common/db.service.js';
import { notFound } from '../common/refusal.js';
import type { ContentCopy, ReportEntity } from './entities/report.entity.js';

export type Target = Pick<ReportEntity, 'targetKind' | 'targetId'>;

/** Reaches a reported thing through the feature that owns it. */
@Injectable()
export class ReportTargets {
  constructor(
    private readonly db: Db,
    private readonly contributions: Contributions,
  ) {}

  /** The thing as it is now; nothing if it is deleted or was never the reporter's to see. */
  async read(target: Target & { reporterId: string }) {
    const evidence = await this.ownerOf(target).evidence(target.targetId, target.reporterId);
    if (!evidence) return undefined;
    const { authorId, text, context, mediaIds } = evidence;
    const media = await this.db.rows<ContentCopy['media'][number]>(sql`
      SELECT id, kind FROM uploads WHERE id = ANY(${mediaIds}) ORDER BY array_position(${mediaIds}, id)`);
    return { authorId, copy: { text, context, media } satisfies ContentCopy };
  }

  takeDown(target: Target): Promise<void> {
    return this.ownerOf(target).takeDown(target.targetId);
  }

  private ownerOf({ targetKind }: Target): Reportable {
    const owner = this.contributions.of(Reportable).find(({ kind }) => kind === targetKind);
    if (!owner) throw notFound(targetKind);
    return owner;
  }
}
