import type { Media } from '@cuetown/contract';
import { device } from '../platform/device';
import type { LocalMedia } from '../platform/files';
import { currentSession } from '../store/sessionStore';
import { isPassing } from '../utils/failure';
import { api } from './api';

const RETRIES = 3;
const FIRST_PAUSE_MS = 500;
const TIMEOUT_MS = { photo: 60_000, video: 300_000 };

export const mediaService = {
  /** Tries three more times when the network or the server fails. A refusal is final. */
  async upload(media: LocalMedia, onProgress?: (fraction: number) => void): Promise<Media> {
    const ownerId = currentSession()?.userId;
    const form = new FormData();
    form.append('file', await device().files.toUploadPart(media));
    for (let retries = 0; ; retries++) {
      try {
        return await api.post<Media>('/media', form, {
          timeout: TIMEOUT_MS[media.kind],
          headers: { 'Content-Type': 'multipart/form-data' },
          onUploadProgress: ({ progress }) => onProgress?.(progress ?? 0),
        });
      } catch (error) {
        if (retries === RETRIES || !isPassing(error)) throw error;
        await new Promise((resolve) => setTimeout(resolve, FIRST_PAUSE_MS * 2 ** retries));
        if (currentSession()?.userId !== ownerId) throw error;
      }
    }
  },
};
