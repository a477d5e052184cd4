import { EncodedAudioPacketSource, type EncodedPacket } from 'mediabunny';

import type { FileTree } from '../../ports/files';
import { readMediaFile } from './readMediaFile';
import type { AudioTrack } from './readTracks';
import { UnreadableMediaError } from './UnreadableMediaError';
import type { TrackSegment } from './writeMp4';

/** The range [`startSec`, `endSec`) of an audio file. It may extend beyond either end of the file. */
export interface AudioRange {
  audioPath: string;
  startSec: number;
  endSec: number;
}

/** A shorter overlap with the range is a rounding error, and would give a packet of zero length. */
const MIN_OVERLAP_SEC = 0.001;

/**
 * Passes `callback` the audio of `range`, with `startSec` at time 0, and keeps the file open until `callback` settles.
 * Rejects with `UnreadableMediaError` if the file has no audio in `range`.
 */
export function readAudioSegment(
  files: FileTree,
  range: AudioRange,
  callback: (segment: TrackSegment) => Promise<void>,
): Promise<void> {
  const { audioPath, startSec, endSec } = range;

  return readMediaFile(files, audioPath, async ({ audio }) => {
    if (!audio) throw new UnreadableMediaError(audioPath, 'the file has no playable audio track');

    const overlapSec = Math.min(endSec, audio.endSec) - Math.max(startSec, audio.firstKeyPacket.timestamp, 0);
    if (overlapSec < MIN_OVERLAP_SEC) {
      const reason = `the file has no audio between ${startSec.toFixed(3)} s and ${endSec.toFixed(3)} s`;
      throw new UnreadableMediaError(audioPath, `${reason}; it ends at ${audio.endSec.toFixed(3)} s`);
    }

    // Packets before startSec get negative timestamps, which mediabunny writes as an edit list: decoded, not played.
    const firstPacket = (await audio.packetSink.getPacket(startSec - audio.primingSec)) ?? audio.firstKeyPacket;
    await callback(createAudioSegment(audio, firstPacket, range));
  });
}

function createAudioSegment(
  audio: AudioTrack,
  firstPacket: EncodedPacket,
  { audioPath, startSec, endSec }: AudioRange,
): TrackSegment {
  const source = new EncodedAudioPacketSource(audio.codec);
  const metadata = { decoderConfig: audio.decoderConfig };

  return {
    inputPath: audioPath,
    firstPacket,
    async readNextPacket(packet) {
      const nextPacket = await audio.packetSink.getNextPacket(packet);
      return nextPacket && endSec - nextPacket.timestamp >= MIN_OVERLAP_SEC ? nextPacket : null;
    },
    offsetSec: -startSec,
    addTrack: (output) => output.addAudioTrack(source),
    writePacket(packet) {
      const duration = Math.min(packet.duration, endSec - packet.timestamp);
      return source.add(packet.clone({ timestamp: packet.timestamp - startSec, duration }), metadata);
    },
  };
}
