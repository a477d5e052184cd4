import { Mutex } from 'async-mutex';
import type { FileTree } from '../../ports/files';
import { clamp } from '../clamp';
import { readTrack } from '../media/mp4/readTrack';
import { convertTicksToSec } from '../media/mp4/track';
import { createYielder, type YieldClock } from '../time/createYielder';

/** Android reports positions in whole milliseconds, rounded down. */
const POSITION_TOLERANCE_SEC = 0.001;

/** The presentation times of a video's frames, which are not evenly spaced: a camera slows down in the dark. */
export interface FrameIndex {
  /**
   * Resolves with the start of the frame that is `frameOffset` after the one shown at `timeSec`, clamped to the video.
   * Rejects if the file has no readable video track.
   */
  findFrameTime(timeSec: number, frameOffset: -1 | 0 | 1): Promise<number>;
}

export function createFrameIndex(
  { files, clock }: { files: FileTree; clock: YieldClock },
  videoPath: string,
): FrameIndex {
  // Overlapping calls would each parse the whole index.
  const mutex = new Mutex();
  let cachedTimesSec: Float64Array | undefined;

  async function readFrameTimes(): Promise<Float64Array> {
    const video = await readTrack({ files, yielder: createYielder(clock) }, videoPath, 'video');
    // Packets are in decode order.
    return new Float64Array(video.packets.map(({ timeTicks }) => convertTicksToSec(video, timeTicks))).sort();
  }

  return {
    async findFrameTime(timeSec, frameOffset) {
      const timesSec = await mutex.runExclusive(async () => (cachedTimesSec ??= await readFrameTimes()));
      const shownIndex = timesSec.findLastIndex((frameSec) => frameSec <= timeSec + POSITION_TOLERANCE_SEC);
      return timesSec[clamp(shownIndex + frameOffset, 0, timesSec.length - 1)]!;
    },
  };
}
