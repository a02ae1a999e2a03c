import { isVideoTooLong, MEDIA_LIMITS } from '@cuetown/contract';
import {
  Conversion,
  FilePathSource,
  FilePathTarget,
  Input,
  MP4,
  Mp4OutputFormat,
  Output,
  QTFF,
  WEBM,
  type InputVideoTrack,
} from 'mediabunny';
import { Refusal, refuseField } from '../common/refusal.js';

const unreadable = () =>
  refuseField(
    415,
    'unsupported_media',
    'file',
    'This file is damaged, or is not a JPEG, PNG, WebP, MP4 or MOV',
  );

async function withVideo<Result>(path: string, work: (input: Input) => Promise<Result>): Promise<Result> {
  const input = new Input({
    source: new FilePathSource(path, { maxCacheSize: 2 ** 20 }),
    formats: [MP4, QTFF, WEBM],
  });
  try {
    return await work(input);
  } catch (error) {
    throw error instanceof Refusal || (error as NodeJS.ErrnoException).syscall ? error : unreadable();
  } finally {
    input.dispose();
  }
}

/** Tracks are copied, never re-encoded, so any other would give an MP4 that is silent or does not play. */
async function assertPlayable(input: Input, picture: InputVideoTrack): Promise<void> {
  const sounds = await Promise.all((await input.getAudioTracks()).map((track) => track.getCodec()));
  const keepsSound = sounds.length === 0 || sounds.some(Boolean);
  if (keepsSound && ['avc', 'hevc', 'vp9', 'av1'].includes((await picture.getCodec()) ?? '')) return;
  throw refuseField(
    415,
    'unsupported_media',
    'file',
    'Phones cannot play this kind of video. Send H.264 or HEVC, with AAC sound.',
  );
}

export function measureVideo(path: string) {
  return withVideo(path, async (input) => {
    const track = await input.getPrimaryVideoTrack();
    const seconds = await input.computeDuration();
    if (!track || seconds <= 0) throw unreadable();
    await assertPlayable(input, track);
    if (isVideoTooLong(seconds)) {
      throw refuseField(
        400,
        'video_too_long',
        'file',
        `A video can be at most ${MEDIA_LIMITS.videoSeconds} seconds long`,
      );
    }
    return {
      width: await track.getDisplayWidth(),
      height: await track.getDisplayHeight(),
      durationSec: Math.round(seconds * 10) / 10,
    };
  });
}

/** Copies picture and sound into a new MP4, leaving every tag behind, the location among them. */
export function cleanVideo(path: string, target: string): Promise<void> {
  return withVideo(path, async (input) => {
    const output = new Output({
      format: new Mp4OutputFormat({ fastStart: false }),
      target: new FilePathTarget(target, { chunkSize: 2 ** 20 }),
    });
    const conversion = await Conversion.init({ input, output, tags: {}, showWarnings: false });
    if (!conversion.utilizedTracks.some((track) => track.isVideoTrack())) throw unreadable();
    await conversion.execute();
  });
}
