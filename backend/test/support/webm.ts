import { BufferTarget, EncodedPacket, EncodedVideoPacketSource, Output, WebMOutputFormat } from 'mediabunny';

/** One green frame in each codec. Every build of Chromium can play VP9. */
const CODECS = {
  vp8: {
    codec: 'vp8',
    codedWidth: 32,
    codedHeight: 16,
    frame: 'cAIAnQEqIAAQAABHCIWFiJmEiAICAnWqAgmSLVD+9hNf43m81rW//hyn/hyn/hyn/C/g',
  },
  vp9: {
    codec: 'vp09.00.10.08',
    codedWidth: 64,
    codedHeight: 36,
    frame: 'gkmDQgAD8AI2ADgkHBhKAAAwYAAAE7//7A4AAI///9Xz////+20YAA==',
  },
};

export async function webmVideo(seconds: number, codec: keyof typeof CODECS): Promise<Buffer> {
  const { frame, ...decoderConfig } = CODECS[codec];
  const output = new Output({ format: new WebMOutputFormat(), target: new BufferTarget() });
  const frames = new EncodedVideoPacketSource(codec);
  output.addVideoTrack(frames, { frameRate: 1 });
  await output.start();
  for (let second = 0; second < seconds; second++)
    await frames.add(new EncodedPacket(Buffer.from(frame, 'base64'), 'key', second, 1), { decoderConfig });
  await output.finalize();
  return Buffer.from(output.target.buffer);
}
