import type { Response } from 'express';
import { notFound } from '../common/refusal.js';

/** Sends a file, in ranges if asked. A cache must check back each time, so a deleted file is gone at once. */
export function sendMediaFile(response: Response, path: string): Promise<void> {
  return new Promise((resolve, reject) => {
    const options = { dotfiles: 'allow', headers: { 'Cache-Control': 'private, no-cache' } } as const;
    response.sendFile(path, options, (error?: NodeJS.ErrnoException) => {
      if (!error || response.headersSent || error.code === 'ECONNABORTED') resolve();
      else reject(error.syscall ? notFound('file') : error);
    });
  });
}
