import { mkdir, open, opendir, rm, stat, writeFile } from 'node:fs/promises';
import { randomUUID } from 'node:crypto';
import { dirname, join, resolve } from 'node:path';
import { Injectable, Logger } from '@nestjs/common';
import { Refusal } from '../common/refusal.js';
import { Settings } from '../config/settings.js';
import type { StoredMedia } from './entities/upload.entity.js';

type Named = Pick<StoredMedia, 'id' | 'kind'>;

export const fileName = ({ id, kind }: Named) => `${id}.${kind === 'photo' ? 'jpg' : 'mp4'}`;
export const thumbnailName = (id: string) => `${id}.small.jpg`;
export const fileNames = (media: Named) =>
  media.kind === 'photo' ? [fileName(media), thumbnailName(media.id)] : [fileName(media)];

/** A disk's failure as a refusal. Any other error passes through. */
export function explainStorageFailure(error: unknown): never {
  const { syscall, code } = error as NodeJS.ErrnoException;
  if (!syscall) throw error;
  Logger.error(`The media folder failed: ${code}`, undefined, 'MediaFiles');
  throw new Refusal(
    503,
    'storage_unavailable',
    'Cuetown cannot store files right now. Try again in a few minutes.',
  );
}

/** The media folder. */
@Injectable()
export class MediaFiles {
  private readonly root: string;

  constructor(settings: Settings) {
    this.root = resolve(settings.MEDIA_DIR);
  }

  pathOf(name: string): string {
    return join(this.root, name.slice(0, 2), name);
  }

  /** Where uploads wait, as they were sent, until they are checked and cleaned. */
  async incomingFolder(): Promise<string> {
    const folder = join(this.root, 'incoming');
    await mkdir(folder, { recursive: true });
    return folder;
  }

  /** Has `write` fill the named file, and returns once that is on the disk. */
  async save(name: string, write: (path: string) => Promise<unknown>): Promise<void> {
    const path = this.pathOf(name);
    await mkdir(dirname(path), { recursive: true });
    await write(path);
    const file = await open(path, 'r+');
    await file.datasync().finally(() => file.close());
  }

  async remove(media: Named): Promise<void> {
    for (const name of fileNames(media)) await rm(this.pathOf(name), { force: true });
  }

  /** Removes what a crash left in the incoming folder. */
  async clearIncoming(olderThan: Date): Promise<void> {
    const folder = await this.incomingFolder();
    for await (const { name } of await opendir(folder)) {
      const file = await stat(join(folder, name)).catch(() => undefined);
      if (file && file.mtime < olderThan) await rm(join(folder, name), { force: true });
    }
  }

  async check(): Promise<void> {
    const probe = join(await this.incomingFolder(), randomUUID());
    await writeFile(probe, 'probe');
    await rm(probe);
  }
}
