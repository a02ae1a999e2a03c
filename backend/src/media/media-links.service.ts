import type { Media } from '@cuetown/contract';
import { Injectable } from '@nestjs/common';
import { Settings } from '../config/settings.js';
import type { StoredMedia } from './entities/upload.entity.js';
import { fileName, thumbnailName } from './media-files.service.js';

/** The upload that a URL or a file name names. */
export const uploadIdIn = (url: string): string | undefined =>
  /(?:^|\/)([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})\.[a-z4.]+$/.exec(url)?.[1];

/** URLs are made when they are read, so stored data outlives a change of `PUBLIC_URL`. */
@Injectable()
export class MediaLinks {
  constructor(private readonly settings: Settings) {}

  toMedia(stored: StoredMedia): Media {
    const { id, kind, width, height, durationSec } = stored;
    const base = `${this.settings.PUBLIC_URL}/media/`;
    return {
      url: base + fileName(stored),
      thumbnailUrl: kind === 'photo' ? base + thumbnailName(id) : null,
      kind,
      width,
      height,
      durationSec,
    };
  }
}
