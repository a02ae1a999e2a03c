import { randomUUID } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { MEDIA_LIMITS, type Media } from '@cuetown/contract';
import { Injectable } from '@nestjs/common';
import type { Request, Response } from 'express';
import multer, { MulterError } from 'multer';
import pLimit from 'p-limit';
import sql from 'sql-template-tag';
import { Db } from '../common/db.service.js';
import { notFound, refuseField } from '../common/refusal.js';
import { cleanPhoto, isPhoto } from './clean-photo.js';
import { cleanVideo, measureVideo } from './clean-video.js';
import { Upload, type StoredMedia } from './entities/upload.entity.js';
import {
  explainStorageFailure,
  fileName,
  fileNames,
  MediaFiles,
  thumbnailName,
} from './media-files.service.js';
import { MediaLinks, uploadIdIn } from './media-links.service.js';

/** Bounds the memory that photo decoding and video copying use. Other uploads wait on disk. */
const MAX_CONCURRENT_CONVERSIONS = 2;

const noFile = () => refuseField(400, 'invalid_input', 'file', 'Send one photo or video in the field "file"');

@Injectable()
export class UploadsService {
  private readonly limitPhotos = pLimit(MAX_CONCURRENT_CONVERSIONS);
  private readonly limitVideos = pLimit(MAX_CONCURRENT_CONVERSIONS);

  constructor(
    private readonly db: Db,
    private readonly files: MediaFiles,
    private readonly links: MediaLinks,
  ) {}

  async accept(ownerId: string, request: Request, response: Response): Promise<Media> {
    const { path, size } = await this.receive(request, response).catch(explainStorageFailure);
    try {
      const stored = (await isPhoto(path, size))
        ? this.storePhoto(ownerId, path)
        : this.storeVideo(ownerId, path);
      return this.links.toMedia(await stored.catch(explainStorageFailure));
    } finally {
      await rm(path, { force: true });
    }
  }

  /** The path of a file that this caller, or anyone if there is none, may open. */
  async pathFor(name: string, callerId: string | null): Promise<string> {
    const upload = await this.db.row<Pick<Upload, 'id' | 'kind'>>(sql`
      SELECT u.id, u.kind FROM uploads u JOIN accounts a ON a.id = u.owner_id
      WHERE u.id = ${uploadIdIn(name) ?? null} AND u.hidden_at IS NULL AND a.status <> 'deleting'
        AND (u.reader_ids IS NULL OR ${callerId} = ANY(u.reader_ids))`);
    if (!upload || !fileNames(upload).includes(name)) throw notFound('file');
    return this.files.pathOf(name);
  }

  private async receive(request: Request, response: Response): Promise<Express.Multer.File> {
    const limits = { fileSize: MEDIA_LIMITS.videoBytes, files: 1, fields: 10, fieldSize: 1024 };
    const parse = multer({ dest: await this.files.incomingFolder(), limits }).single('file');
    await promisify((done: (error?: unknown) => void) => void parse(request, response, done))().catch(
      (error: NodeJS.ErrnoException) => {
        if (error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE') {
          throw refuseField(
            413,
            'too_large',
            'file',
            `A file can be at most ${limits.fileSize / 2 ** 20} MB`,
          );
        }
        throw error.syscall ? error : noFile();
      },
    );
    if (!request.file) throw noFile();
    return request.file;
  }

  private async storePhoto(ownerId: string, path: string): Promise<StoredMedia> {
    const { photo, thumbnail, width, height } = await this.limitPhotos(() => cleanPhoto(path));
    const stored = await this.record(ownerId, { kind: 'photo', width, height, durationSec: null });
    await this.files.save(fileName(stored), (target) => writeFile(target, photo));
    await this.files.save(thumbnailName(stored.id), (target) => writeFile(target, thumbnail));
    return stored;
  }

  private async storeVideo(ownerId: string, path: string): Promise<StoredMedia> {
    const stored = await this.record(ownerId, { kind: 'video', ...(await measureVideo(path)) });
    await this.files.save(fileName(stored), (target) => this.limitVideos(() => cleanVideo(path, target)));
    return stored;
  }

  /** The row comes before its files, so the sweep finds whatever a crash leaves behind. */
  private async record(ownerId: string, facts: Omit<StoredMedia, 'id'>): Promise<StoredMedia> {
    const stored = { id: randomUUID(), ...facts };
    await this.db.orm.insert(Upload, { ...stored, ownerId });
    return stored;
  }
}
