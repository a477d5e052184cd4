import type { EncodedPacket } from 'mediabunny';
import type { FileTree } from '../../ports/files';
import { clamp } from '../clamp';
import { readMediaFile } from '../media/readMediaFile';
import type { VideoTrack } from '../media/readTracks';
import { UnreadableMediaError } from '../media/UnreadableMediaError';

/** Frame times are read this far on both sides of a position, so that their number is bounded for any video. */
const WINDOW_RADIUS_SEC = 4;
/** Android reports positions in whole milliseconds, rounded down. */
const POSITION_TOLERANCE_SEC = 0.001;
const METADATA_ONLY = { metadataOnly: true };

/** The presentation times of a video's frames, which are not evenly spaced: a camera slows down in the dark. */
export interface FrameIndex {
  /**
   * Resolves with the start of the frame that is `frameOffset` after the one shown at `timeSec`, clamped to the video.
   * Rejects if the file has no readable video track.
   */
  findFrameTime(timeSec: number, frameOffset: -1 | 0 | 1): Promise<number>;
}

/** In ascending order, from the last key frame at or before `startSec` to the first key frame after `endSec`. */
async function readFrameTimes(track: VideoTrack, startSec: number, endSec: number): Promise<number[]> {
  const { packetSink, firstKeyPacket } = track;
  const timesSec: number[] = [];
  let packet: EncodedPacket | null = (await packetSink.getKeyPacket(startSec, METADATA_ONLY)) ?? firstKeyPacket;
  while (packet) {
    timesSec.push(packet.timestamp);
    const isLast: boolean = packet.type === 'key' && packet.timestamp > endSec;
    packet = isLast ? null : await packetSink.getNextPacket(packet, METADATA_ONLY);
  }
  // Packets are in decode order.
  return timesSec.sort((a, b) => a - b);
}

export function createFrameIndex(files: FileTree, videoPath: string): FrameIndex {
  let cachedWindow: { centerSec: number; timesSec: number[] } | null = null;

  async function loadFrameTimes(centerSec: number): Promise<number[]> {
    if (!cachedWindow || Math.abs(centerSec - cachedWindow.centerSec) > WINDOW_RADIUS_SEC / 2) {
      const timesSec = await readMediaFile(files, videoPath, ({ video }) => {
        if (!video) throw new UnreadableMediaError(videoPath, 'the file has no video track');
        return readFrameTimes(video, centerSec - WINDOW_RADIUS_SEC, centerSec + WINDOW_RADIUS_SEC);
      });
      cachedWindow = { centerSec, timesSec };
    }
    return cachedWindow.timesSec;
  }

  return {
    async findFrameTime(timeSec, frameOffset) {
      const timesSec = await loadFrameTimes(timeSec);
      const shownIndex = timesSec.findLastIndex((frameSec) => frameSec <= timeSec + POSITION_TOLERANCE_SEC);
      return timesSec[clamp(shownIndex + frameOffset, 0, timesSec.length - 1)]!;
    },
  };
}
