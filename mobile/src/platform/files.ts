import type { MediaKind } from '@cuetown/contract';
import type { ImagePickerAsset } from 'expo-image-picker';

/** A photo or video on this device, ready to upload. */
export interface LocalMedia {
  uri: string;
  kind: MediaKind;
  durationSec?: number;
}

export interface LocalFiles {
  /** The file as `FormData` takes it. */
  toUploadPart(media: LocalMedia): Promise<Blob>;
  /** A picked video's length and size, which the picker does not report in the same way everywhere. */
  measureVideo(picked: ImagePickerAsset): { seconds: number; bytes: number };
  /** Makes these files all that is kept under a name, where they outlive a restart. */
  keep(name: string, media: LocalMedia[]): Promise<void>;
  readKept(name: string): Promise<LocalMedia[]>;
  /** Removes every file that the app has picked, kept or downloaded. */
  clear(): Promise<void>;
}
