import { BufferTarget, EncodedPacket, EncodedVideoPacketSource, MovOutputFormat, Output } from 'mediabunny';

export const VIDEO_LOCATION = '+40.7143-074.0060/';

const H264_SETUP = Buffer.from('0142c00affe1000a6742c00ada7b0110000301000468ce0fc8', 'hex');

/** A geotagged QuickTime file of this length. Its frames are filler: the server copies them and never decodes one. */
export async function fillerVideo(seconds: number, bytesPerSecond = 100): Promise<Buffer> {
  const output = new Output({ format: new MovOutputFormat(), target: new BufferTarget() });
  const frames = new EncodedVideoPacketSource('avc');
  output.addVideoTrack(frames, { rotation: 90 });
  output.setMetadataTags({ raw: { '©xyz': VIDEO_LOCATION } });
  await output.start();
  for (let second = 0; second < seconds; second++) {
    const frame = Buffer.alloc(bytesPerSecond, 0x65);
    frame.writeUInt32BE(bytesPerSecond - 4);
    const decoderConfig = { codec: 'avc1.42c00a', codedWidth: 32, codedHeight: 16, description: H264_SETUP };
    await frames.add(new EncodedPacket(frame, 'key', second, Math.min(1, seconds - second)), {
      decoderConfig,
    });
  }
  await output.finalize();
  return Buffer.from(output.target.buffer as ArrayBuffer);
}
