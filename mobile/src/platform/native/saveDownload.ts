import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { DownloadRequest } from '../device';
import { DOWNLOADS } from './files';

/** The iOS share sheet offers "Save to Files". It does not report whether the user saved. */
async function openShareSheet(file: File): Promise<boolean> {
  await shareAsync(file.uri);
  return true;
}

/** The Android share sheet has no built-in save action, so the user picks a directory. */
async function copyToPickedDirectory(file: File): Promise<boolean> {
  try {
    await file.copy(await Directory.pickDirectoryAsync());
    return true;
  } catch (error) {
    if ((error as { code?: string }).code === 'ERR_PICKER_CANCELLED') return false;
    throw error;
  }
}

export async function saveDownload({
  url,
  fileName,
  headers,
  onProgress,
}: DownloadRequest): Promise<boolean> {
  const file = new File(Paths.cache, DOWNLOADS, fileName);
  file.parentDirectory.create({ idempotent: true });
  try {
    // Unlike `downloadFileAsync`, a task continues in the background on iOS and has a 60 s read timeout on Android.
    const task = File.createDownloadTask(url, file, {
      headers,
      onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
    });
    await task.downloadAsync();
    return await (Platform.OS === 'ios' ? openShareSheet(file) : copyToPickedDirectory(file));
  } finally {
    if (file.exists) file.delete();
  }
}
