import { open } from 'node:fs/promises';
import { addAbortSignal, type Writable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { Injectable } from '@nestjs/common';
import { ZipFile } from 'yazl';
import { Contributions } from '../common/contributions/contributions.service.js';
import { PersonalData } from '../common/contributions/personal-data.js';
import { Settings } from '../config/settings.js';
import type { StoredMedia } from '../media/entities/upload.entity.js';
import { explainStorageFailure, fileName, MediaFiles } from '../media/media-files.service.js';
import { archivePath, MediaData } from '../media/media.data.js';

interface ArchiveContents {
  /** Each text file, by its name. */
  texts: Record<string, string>;
  media: StoredMedia[];
}

/** "Download my data". */
@Injectable()
export class Archives {
  constructor(
    private readonly contributions: Contributions,
    private readonly uploads: MediaData,
    private readonly files: MediaFiles,
    private readonly settings: Settings,
  ) {}

  /** All the reading comes first, so that a failure is still an error reply and a slow phone holds no connection. */
  async gather(userId: string): Promise<ArchiveContents> {
    const texts: Record<string, string> = {};
    for (const data of this.contributions.of(PersonalData)) {
      for (const [name, value] of Object.entries(await data.export(userId)))
        texts[`${name}.json`] = `${JSON.stringify(value, null, 2)}\n`;
    }
    const readme = this.readme(Object.keys(texts).sort());
    return { texts: { 'README.txt': readme, ...texts }, media: await this.uploads.ownedBy(userId) };
  }

  /** Streams the zip at the reader's pace, with one media file open at a time. */
  async write({ texts, media }: ArchiveContents, target: Writable): Promise<void> {
    const zip = new ZipFile();
    const reader = new AbortController();
    finished(zip.outputStream.pipe(target)).catch(() => reader.abort());
    for (const [name, text] of Object.entries(texts)) zip.addBuffer(Buffer.from(text), name);
    try {
      for (const stored of media) await this.addMedia(zip, stored, reader.signal);
      zip.end();
    } catch (error) {
      if (!reader.signal.aborted) throw error;
    }
  }

  private async addMedia(zip: ZipFile, stored: StoredMedia, signal: AbortSignal): Promise<void> {
    // An upload can still be on its way to the disk, or be erased during a long download.
    const file = await open(this.files.pathOf(fileName(stored))).catch((error: NodeJS.ErrnoException) =>
      error.code === 'ENOENT' ? undefined : explainStorageFailure(error),
    );
    if (!file) return;
    const bytes = addAbortSignal(signal, file.createReadStream());
    zip.addReadStream(bytes, archivePath(stored), { compress: false });
    await finished(bytes);
  }

  private readme(names: string[]): string {
    return [
      'Your Cuetown data',
      `This is what Cuetown held about you at ${new Date().toISOString()}.`,
      'It includes your e-mail address, your home point and the messages that you wrote, so keep it private.',
      'Each .json file opens in any text editor. Times are in UTC.',
      names.map((name) => `  ${name}`).join('\n'),
      'Your photos and videos are in the folder "media", under the names that those files give.',
      'Not included: what you have deleted, what other people wrote, and your password.',
      `Questions: ${this.settings.CONTACT_EMAIL}\n`,
    ].join('\n\n');
  }
}
