import type { MediaKind } from '@cuetown/contract';

/** A photo or video on this device, ready to upload. */
export interface LocalMedia {
  uri: string;
  kind: MediaKind;
}

export interface LocalFiles {
  /** The file as `FormData` takes it. */
  toUploadPart(media: LocalMedia): Promise<Blob>;
  /** Removes every file that the app has picked, kept or downloaded. */
  clear(): Promise<void>;
}
