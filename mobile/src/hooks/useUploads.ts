import type { Media } from '@cuetown/contract';
import { useState } from 'react';
import type { LocalMedia } from '../platform/files';
import { mediaService } from '../services/media.service';
import { currentSession } from '../store/sessionStore';
import { refusalWith } from '../utils/failure';

/** An item of a `MediaField`: still on this device, or on the server already. */
export type FormMedia = LocalMedia | Media;

export const isLocalMedia = (item: FormMedia): item is LocalMedia => 'uri' in item;

/** A form validates its input before the upload, so a local item's `uri` substitutes for its `url`. */
export const getMediaUri = (item: FormMedia): string => (isLocalMedia(item) ? item.uri : item.url);

/** Uploads a form's media. A resubmitted form skips the files that are already uploaded. */
export function useUploads() {
  const [progress, setProgress] = useState<number>();
  const [uploadedUrls] = useState(() => new Map<string, string>());

  async function uploadMedia(items: FormMedia[]): Promise<string[]> {
    const ownerId = currentSession()?.userId;
    const pendingItems = items.filter(isLocalMedia).filter(({ uri }) => !uploadedUrls.has(uri));
    for (const [index, item] of pendingItems.entries()) {
      const reportProgress = (fraction: number) => setProgress((index + fraction) / pendingItems.length);
      reportProgress(0);
      uploadedUrls.set(item.uri, (await mediaService.upload(item, reportProgress)).url);
      if (currentSession()?.userId !== ownerId) throw new Error('The account changed during an upload.');
    }
    return items.map(getMediaUri).map((uri) => uploadedUrls.get(uri) ?? uri);
  }

  /** Uploads what is local, then calls `send` with the URL of every item, in order. */
  async function sendWith<Result>(
    items: FormMedia[],
    send: (urls: string[]) => Promise<Result>,
  ): Promise<Result> {
    const mayHaveExpired = uploadedUrls.size > 0;
    try {
      return await send(await uploadMedia(items));
    } catch (error) {
      if (!mayHaveExpired || !refusalWith('upload_unavailable', error)) throw error;
      uploadedUrls.clear();
      return await send(await uploadMedia(items));
    } finally {
      setProgress(undefined);
    }
  }

  return { progress, sendWith };
}
