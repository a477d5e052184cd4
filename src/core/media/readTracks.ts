import {
  EncodedPacketSink,
  type AudioCodec,
  type EncodedPacket,
  type Input,
  type InputTrack,
  type Rotation,
  type VideoCodec,
} from 'mediabunny';

/** Timestamps are presentation times in the track's own file, after its edit list and encoder priming. */
interface TrackPackets {
  packetSink: EncodedPacketSink;
  firstKeyPacket: EncodedPacket;
  /** The end of the last packet whose data is in the file. */
  endSec: number;
}

export interface VideoTrack extends TrackPackets {
  codec: VideoCodec;
  decoderConfig: VideoDecoderConfig;
  rotation: Rotation;
  isMirrored: boolean;
  displayWidthPx: number;
  displayHeightPx: number;
}

export interface AudioTrack extends TrackPackets {
  codec: AudioCodec;
  decoderConfig: AudioDecoderConfig;
  /** How much preceding audio the decoder needs before its output is correct. */
  primingSec: number;
}

/** Resolves with `null` unless `input` has a video track with a known codec and a key frame. */
export async function readVideoTrack(input: Input): Promise<VideoTrack | null> {
  const track = await input.getPrimaryVideoTrack();
  if (!track) return null;

  const codec = await track.getCodec();
  const decoderConfig = await track.getDecoderConfig();
  const packets = await readTrackPackets(track);
  if (!codec || !decoderConfig || !packets) return null;

  return {
    ...packets,
    codec,
    decoderConfig,
    rotation: await track.getRotation(),
    isMirrored: await track.getFlip(),
    displayWidthPx: await track.getDisplayWidth(),
    displayHeightPx: await track.getDisplayHeight(),
  };
}

/** Resolves with `null` unless `input` has an audio track with a known codec and a packet. */
export async function readAudioTrack(input: Input): Promise<AudioTrack | null> {
  const track = await input.getPrimaryAudioTrack();
  if (!track) return null;

  const codec = await track.getCodec();
  const decoderConfig = await track.getDecoderConfig();
  const primingSec = await track.getPreRollDuration();
  const packets = await readTrackPackets(track);
  if (!codec || !decoderConfig || primingSec === null || !packets) return null;

  return { ...packets, codec, decoderConfig, primingSec };
}

async function readTrackPackets(track: InputTrack): Promise<TrackPackets | null> {
  const packetSink = new EncodedPacketSink(track);
  const firstKeyPacket = await packetSink.getFirstKeyPacket();
  return firstKeyPacket && { packetSink, firstKeyPacket, endSec: await track.computeDuration() };
}
