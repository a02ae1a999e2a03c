import { link, mkdir, readdir, rm } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { isId } from '@cuetown/contract';
import { Injectable } from '@nestjs/common';
import { Settings } from '../config/settings.js';
import { explainStorageFailure, fileNames, MediaFiles } from '../media/media-files.service.js';
import type { ContentCopy } from './entities/report.entity.js';

/** The photos and videos that reports keep, in a folder for each report, which only the console serves. */
@Injectable()
export class ReportFiles {
  private readonly root: string;

  constructor(
    settings: Settings,
    private readonly uploads: MediaFiles,
  ) {
    this.root = resolve(settings.MEDIA_DIR, 'reports');
  }

  pathOf(reportId: string, name = ''): string {
    return join(this.root, reportId, name);
  }

  /** A hard link outlives the upload, and a thousand reports of one video take no more room than the video. */
  async keep(reportId: string, media: ContentCopy['media']): Promise<void> {
    for (const name of media.flatMap(fileNames)) {
      await mkdir(this.pathOf(reportId), { recursive: true }).catch(explainStorageFailure);
      await link(this.uploads.pathOf(name), this.pathOf(reportId, name)).catch(
        (error: NodeJS.ErrnoException) => error.code === 'EEXIST' || explainStorageFailure(error),
      );
    }
  }

  async erase(reportId: string): Promise<void> {
    await rm(this.pathOf(reportId), { recursive: true, force: true });
  }

  /** The reports that have a folder. */
  async reportIds(): Promise<string[]> {
    await mkdir(this.root, { recursive: true });
    return (await readdir(this.root)).filter(isId);
  }
}
