import type { Media } from '@cuetown/contract';
import { useState } from 'react';
import type { LocalMedia } from '../platform/files';
import { mediaService } from '../services/media.service';
import { currentSession } from '../store/sessionStore';
import { refusalWith } from '../utils/failure';

/** An item of a `MediaField`: still on this device, or on the server already. */
export type FormMedia = LocalMedia | Media;

/** Stands for an item's URL while a form checks its input, which is before anything is uploaded. */
export const addressOf = (item: FormMedia): string => ('url' in item ? item.url : item.uri);

/** Uploads a form's media. When the form is sent again, files that have already arrived are not sent twice. */
export function useUploads() {
  const [progress, setProgress] = useState<number>();
  const [arrived] = useState(() => new Map<string, string>());

  async function upload(items: FormMedia[]): Promise<string[]> {
    const ownerId = currentSession()?.userId;
    const waiting = items.filter((item) => 'uri' in item).filter(({ uri }) => !arrived.has(uri));
    for (const [done, item] of waiting.entries()) {
      const show = (fraction: number) => setProgress((done + fraction) / waiting.length);
      show(0);
      arrived.set(item.uri, (await mediaService.upload(item, show)).url);
      if (currentSession()?.userId !== ownerId) throw new Error('The account changed during an upload.');
    }
    return items.map(addressOf).map((address) => arrived.get(address) ?? address);
  }

  /** Uploads what is local, then calls `send` with the URL of every item, in order. */
  async function sendWith<Result>(
    items: FormMedia[],
    send: (urls: string[]) => Promise<Result>,
  ): Promise<Result> {
    const mayHaveExpired = arrived.size > 0;
    try {
      return await send(await upload(items));
    } catch (error) {
      if (!mayHaveExpired || !refusalWith('upload_unavailable', error)) throw error;
      arrived.clear();
      return await send(await upload(items));
    } finally {
      setProgress(undefined);
    }
  }

  return { progress, sendWith };
}
