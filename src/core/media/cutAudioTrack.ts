import {
  AUDIO_PRIMING_PACKET_COUNT,
  convertSecToTicks,
  convertTicksToSec,
  cutTrack,
  getEndSec,
  type Track,
} from './mp4/track';
import { UnreadableMediaError } from './UnreadableMediaError';

/** A shorter overlap with the range is a rounding error, and would give a packet of zero length. */
const MIN_OVERLAP_SEC = 0.001;

/**
 * The audio in [`startSec`, `endSec`), with `startSec` at 0 s. The range may extend beyond either end of `audio`.
 * Throws `UnreadableMediaError` if it has no audio.
 */
export function cutAudioTrack(audio: Track, startSec: number, endSec: number): Track {
  const audioStartSec = Math.max(0, convertTicksToSec(audio, audio.packets[0]!.timeTicks));
  const audioEndSec = getEndSec(audio);
  if (Math.min(endSec, audioEndSec) - Math.max(startSec, audioStartSec) < MIN_OVERLAP_SEC) {
    const reason = `the file has no audio between ${startSec.toFixed(3)} s and ${endSec.toFixed(3)} s`;
    throw new UnreadableMediaError(audio.path, `${reason}; it ends at ${audioEndSec.toFixed(3)} s`);
  }

  const firstIndex = Math.max(0, findPacketIndex(audio, startSec) - AUDIO_PRIMING_PACKET_COUNT);
  const lastIndex = findPacketIndex(audio, endSec - MIN_OVERLAP_SEC);
  const lastPacket = audio.packets[lastIndex]!;
  const durationTicks = Math.min(lastPacket.durationTicks, convertSecToTicks(audio, endSec) - lastPacket.timeTicks);
  const packets = audio.packets.slice(firstIndex, lastIndex).concat({ ...lastPacket, durationTicks });
  return cutTrack(audio, packets, convertSecToTicks(audio, startSec));
}

/** The packet that plays at `timeSec`, or the nearest one. */
function findPacketIndex(audio: Track, timeSec: number): number {
  const timeTicks = convertSecToTicks(audio, timeSec);
  return Math.max(
    0,
    audio.packets.findLastIndex((packet) => packet.timeTicks <= timeTicks),
  );
}
