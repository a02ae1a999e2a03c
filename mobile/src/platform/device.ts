import type { ComponentType } from 'react';
import type { LocalFiles } from './files';
import type { MapViewProps } from './map';

export interface TokenStore {
  read(): Promise<string | null>;
  write(value: string): Promise<void>;
  clear(): Promise<void>;
}

export interface PushMessage {
  title: string;
  body: string;
}

export interface PushService {
  /** Asks to show notifications, and answers with this device's push token if the service has such. */
  register(): Promise<string | null>;
  /** Calls back for each message that arrives while the app is open, until the returned function is called. */
  onMessage(callback: (message: PushMessage) => void): () => void;
}

export interface CalendarEntry {
  title: string;
  startDate: Date;
  endDate: Date;
  timeZone: string;
  location: string;
  notes: string;
}

export interface DownloadRequest {
  url: string;
  fileName: string;
  headers: Record<string, string>;
  onProgress: (receivedBytes: number) => void;
}

export interface Sharing {
  shareLink(title: string, url: string): Promise<void>;
  /** Downloads a file and offers to save it. Resolves to `false` if the platform reports that the user cancelled. */
  saveDownload(request: DownloadRequest): Promise<boolean>;
}

/** What an entry point hands to the app. */
export interface DeviceServices {
  apiUrl: string;
  MapView: ComponentType<MapViewProps>;
  tokens: TokenStore;
  files: LocalFiles;
  sharing: Sharing;
  addToCalendar(entry: CalendarEntry): Promise<void>;
  /** Returns the URL with which the app was last opened, once. */
  takeLaunchUrl(): string | null;
  push?: PushService;
}

let installed: DeviceServices | undefined;

export function installDevice(services: DeviceServices): void {
  installed = { ...services, apiUrl: services.apiUrl.replace(/\/+$/, '') };
}

export function device(): DeviceServices {
  if (!installed) throw new Error('The entry point must hand its device services to createApp first.');
  return installed;
}
