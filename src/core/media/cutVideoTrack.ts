import { convertSecToTicks, convertTicksToSec, cutTrack, type Track } from './mp4/track';

/**
 * The video from `startSec` to its end, with the time at which it really starts. A start before the first key frame
 * holds that frame. A later start moves back to a key frame.
 */
export function cutVideoTrack(video: Track, startSec: number): { track: Track; startSec: number } {
  const { packets } = video;
  const startTicks = convertSecToTicks(video, startSec);
  const keyIndex = Math.max(
    0,
    packets.findLastIndex(({ isKey, timeTicks }) => isKey && timeTicks <= startTicks),
  );
  const keyPacket = packets[keyIndex]!;
  const originTicks = Math.min(startTicks, keyPacket.timeTicks);
  const holdTicks = keyPacket.timeTicks - originTicks;
  const heldPacket = {
    ...keyPacket,
    // Some files do not mark their first frame as a key frame.
    isKey: true,
    timeTicks: originTicks,
    durationTicks: holdTicks + keyPacket.durationTicks,
  };
  // In an open GOP, the frames that are presented before the key frame refer to frames that were cut.
  const laterPackets = packets.slice(keyIndex + 1).filter(({ timeTicks }) => timeTicks >= keyPacket.timeTicks);

  return {
    track: cutTrack(video, [heldPacket].concat(laterPackets), originTicks),
    startSec: Math.min(startSec, convertTicksToSec(video, keyPacket.timeTicks)),
  };
}
