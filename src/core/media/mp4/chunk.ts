import { convertTicksToSec, type Packet, type Track } from './track';

/** Consecutive packets of one track, which are adjacent in the output. */
interface Chunk {
  trackIndex: number;
  /** By decode order, so it increases from each chunk of a track to the next. */
  startSec: number;
  sizeBytes: number;
  packets: Packet[];
}

interface ByteRange {
  startOffset: number;
  endOffset: number;
}

/** The output alternates between its tracks at this interval, so that a player reads it in order. */
const CHUNK_DURATION_SEC = 0.5;
/** A range is held in memory, so it takes no further packet from this size on. */
const MAX_RANGE_SIZE_BYTES = 1024 * 1024;

export function splitIntoChunks(track: Track, trackIndex: number): Chunk[] {
  const { packets, ticksPerSec } = track;
  const chunks: Chunk[] = [];
  let decodeTicks = packets[0]!.timeTicks;
  let index = 0;

  while (index < packets.length) {
    const startIndex = index;
    const startSec = convertTicksToSec(track, decodeTicks);
    const endTicks = decodeTicks + CHUNK_DURATION_SEC * ticksPerSec;
    let sizeBytes = 0;
    do {
      const packet = packets[index++]!;
      sizeBytes += packet.sizeBytes;
      decodeTicks += packet.durationTicks;
    } while (index < packets.length && decodeTicks < endTicks);
    chunks.push({ trackIndex, startSec, sizeBytes, packets: packets.slice(startIndex, index) });
  }
  return chunks;
}

/** The data of `packets` in their input file. Adjacent packets share a range. */
export function listInputRanges(packets: readonly Packet[]): ByteRange[] {
  const ranges: ByteRange[] = [];
  let range: ByteRange | undefined;
  for (const { fileOffset, sizeBytes } of packets) {
    if (range?.endOffset !== fileOffset || fileOffset - range.startOffset >= MAX_RANGE_SIZE_BYTES) {
      range = { startOffset: fileOffset, endOffset: fileOffset };
      ranges.push(range);
    }
    range.endOffset += sizeBytes;
  }
  return ranges;
}
