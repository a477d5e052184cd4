// Real containers around tiny payloads that no decoder accepts: enough for probing and muxing, and cheap to create.
import {
  BufferSource,
  BufferTarget,
  EncodedAudioPacketSource,
  EncodedPacket,
  EncodedVideoPacketSource,
  Input,
  MovOutputFormat,
  MP4,
  Mp4OutputFormat,
  Output,
  QTFF,
} from 'mediabunny';
import { readPackets } from './readPackets';

export interface SyntheticVideoOptions {
  durationSec: number;
  container: 'mov' | 'mp4';
  isPortrait: boolean;
  /** An integer. Each second starts with a key frame. */
  frameRate?: number;
}

const AUDIO_PACKET_DURATION_SEC = 0.1;
const ROUNDING_TOLERANCE_SEC = 0.001;

const VIDEO_METADATA = {
  decoderConfig: {
    codec: 'avc1.42001f',
    codedWidth: 1280,
    codedHeight: 720,
    // An AVCDecoderConfigurationRecord: Baseline profile, level 3.1, no parameter sets.
    description: Uint8Array.of(0x01, 0x42, 0x00, 0x1f, 0xff, 0xe0, 0x00),
  },
};

const AUDIO_METADATA = {
  decoderConfig: {
    codec: 'mp4a.40.2',
    sampleRate: 48_000,
    numberOfChannels: 1,
    // An AudioSpecificConfig: AAC-LC, 48 kHz, mono.
    description: Uint8Array.of(0x11, 0x88),
  },
};

/** One length-prefixed NAL unit that has only its header. */
const FRAME_PAYLOADS = { key: Uint8Array.of(0, 0, 0, 1, 0x65), delta: Uint8Array.of(0, 0, 0, 1, 0x41) };

/** A 1280×720 H.264 video, rotated by 90° if `isPortrait`. A `durationSec` of 0 gives a file with no track. */
export async function createSyntheticVideo({
  durationSec,
  container,
  isPortrait,
  frameRate = 5,
}: SyntheticVideoOptions): Promise<Uint8Array> {
  const format =
    container === 'mov' ? new MovOutputFormat({ fastStart: false }) : new Mp4OutputFormat({ fastStart: false });
  const output = new Output({ format, target: new BufferTarget() });
  const source = new EncodedVideoPacketSource('avc');
  output.addVideoTrack(source, { rotation: isPortrait ? 90 : 0 });
  await output.start();

  const frameCount = Math.ceil((durationSec - ROUNDING_TOLERANCE_SEC) * frameRate);
  for (let index = 0; index < frameCount; index++) {
    const type = index % frameRate === 0 ? 'key' : 'delta';
    const timestampSec = index / frameRate;
    const frameDurationSec = Math.min(1 / frameRate, durationSec - timestampSec);
    await source.add(new EncodedPacket(FRAME_PAYLOADS[type], type, timestampSec, frameDurationSec), VIDEO_METADATA);
  }
  return finalizeOutput(output);
}

/** An AAC M4A file with one packet for each level, which is its payload. `tailSec` lengthens the last. */
export async function createSyntheticAudio(
  levels: readonly number[],
  { packetSizeBytes = Float64Array.BYTES_PER_ELEMENT, tailSec = 0 } = {},
): Promise<Uint8Array> {
  const output = new Output({ format: new Mp4OutputFormat({ fastStart: false }), target: new BufferTarget() });
  const source = new EncodedAudioPacketSource('aac');
  output.addAudioTrack(source);
  await output.start();

  for (const [index, level] of levels.entries()) {
    const timestampSec = index * AUDIO_PACKET_DURATION_SEC;
    const durationSec = AUDIO_PACKET_DURATION_SEC + (index === levels.length - 1 ? tailSec : 0);
    await source.add(
      new EncodedPacket(encodeLevel(level, packetSizeBytes), 'key', timestampSec, durationSec),
      AUDIO_METADATA,
    );
  }
  return finalizeOutput(output);
}

/** The level of each 100 ms packet that a player would play, in whole or in part. Empty if there is no audio track. */
export async function readSyntheticAudioLevels(bytes: Uint8Array): Promise<number[]> {
  const track = await new Input({ formats: [MP4, QTFF], source: new BufferSource(bytes) }).getPrimaryAudioTrack();
  return (await readPackets(track))
    .filter(({ timestamp, duration }) => timestamp + duration > ROUNDING_TOLERANCE_SEC)
    .map(({ data }) => decodeLevel(data));
}

function encodeLevel(level: number, sizeBytes: number): Uint8Array {
  const payload = new Uint8Array(sizeBytes);
  new DataView(payload.buffer).setFloat64(0, level);
  return payload;
}

export function decodeLevel(payload: Uint8Array): number {
  return new DataView(payload.buffer, payload.byteOffset).getFloat64(0);
}

async function finalizeOutput(output: Output<MovOutputFormat | Mp4OutputFormat, BufferTarget>): Promise<Uint8Array> {
  await output.finalize();
  return new Uint8Array(output.target.buffer!);
}
