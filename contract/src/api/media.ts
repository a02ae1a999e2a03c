export type MediaKind = 'photo' | 'video';

export interface Media {
  url: string;
  /** A small copy of a photo, for lists. */
  thumbnailUrl: string | null;
  kind: MediaKind;
  width: number;
  height: number;
  durationSec: number | null;
}

export const MEDIA_LIMITS = {
  url: { min: 1, max: 500 },
  photoEdge: 2048,
  photoBytes: 25 * 1024 * 1024,
  photoPixels: 110_000_000,
  videoSeconds: 60,
  videoBytes: 50 * 1024 * 1024,
} as const;

/** Whole seconds count: a clip recorded as 60 s measures a few frames more. */
export const isVideoTooLong = (seconds: number): boolean => Math.round(seconds) > MEDIA_LIMITS.videoSeconds;
