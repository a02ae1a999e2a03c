import { isVideoTooLong, MEDIA_LIMITS } from '@cuetown/contract';
import * as ImagePicker from 'expo-image-picker';
import { Duration } from 'luxon';
import { i18n } from '../i18n';
import { device } from '../platform/device';
import type { LocalMedia } from '../platform/files';
import { Failure } from './failure';

const toMegabytes = (bytes: number) => String(Math.ceil(bytes / 2 ** 20));

/** The limits, as texts name them. */
export const VIDEO_LIMITS = {
  maxSeconds: String(MEDIA_LIMITS.videoSeconds),
  maxMegabytes: toMegabytes(MEDIA_LIMITS.videoBytes),
};

export const formatLength = (seconds: number): string =>
  Duration.fromObject({ seconds: Math.max(1, Math.round(seconds)) }).toFormat('m:ss');

function checkVideo(picked: ImagePicker.ImagePickerAsset): LocalMedia {
  // Some pickers let a photo through, which must never be sent as it is.
  if (picked.type === 'image') throw new Failure(i18n.t('media.notVideo'));
  const { seconds, bytes } = device().files.measureVideo(picked);
  if (isVideoTooLong(seconds))
    throw new Failure(i18n.t('media.tooLong', { ...VIDEO_LIMITS, length: formatLength(seconds) }));
  if (bytes > MEDIA_LIMITS.videoBytes)
    throw new Failure(i18n.t('media.tooLarge', { ...VIDEO_LIMITS, megabytes: toMegabytes(bytes) }));
  return { uri: picked.uri, kind: 'video', durationSec: seconds };
}

/** Lets the user choose one video, and refuses it here if the server would. */
export async function pickVideo(): Promise<LocalMedia[]> {
  const { assets } = await ImagePicker.launchImageLibraryAsync({
    mediaTypes: 'videos',
    shouldDownloadFromNetwork: true,
  });
  return assets?.map(checkVideo) ?? [];
}
