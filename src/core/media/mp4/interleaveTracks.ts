import { maxBy } from '../../maxBy';
import { convertTicksToSec, type Packet, type Track } from './track';

/** Consecutive packets of one track, which are adjacent in the output. */
interface Chunk {
  trackIndex: number;
  packets: Packet[];
}

/** The next packet of a track, and the time at which it is decoded. */
interface Cursor {
  track: Track;
  packetIndex: number;
  decodeTicks: number;
}

interface ByteRange {
  startOffset: number;
  endOffset: number;
}

/** The output alternates between its tracks at this interval, so that a player reads it in order. */
const CHUNK_DURATION_SEC = 0.5;
/** A range is held in memory, so it takes no further packet from this size on. */
const MAX_RANGE_SIZE_BYTES = 1024 * 1024;

/** Advances `cursor` by `CHUNK_DURATION_SEC`, and returns the packets that it passed. */
function takePackets(cursor: Cursor): Packet[] {
  const { packets, ticksPerSec } = cursor.track;
  const startIndex = cursor.packetIndex;
  const endTicks = cursor.decodeTicks + CHUNK_DURATION_SEC * ticksPerSec;
  do {
    cursor.decodeTicks += packets[cursor.packetIndex]!.durationTicks;
    cursor.packetIndex++;
  } while (cursor.packetIndex < packets.length && cursor.decodeTicks < endTicks);
  return packets.slice(startIndex, cursor.packetIndex);
}

/** Every packet of `tracks`, in chunks that are ordered by time. */
export function* interleaveTracks(tracks: readonly Track[]): Generator<Chunk> {
  let cursors: Cursor[] = tracks.map((track) => ({ track, packetIndex: 0, decodeTicks: track.packets[0]!.timeTicks }));
  while (cursors.length > 0) {
    const earliestCursor = maxBy(cursors, ({ track, decodeTicks }) => -convertTicksToSec(track, decodeTicks))!;
    yield { trackIndex: tracks.indexOf(earliestCursor.track), packets: takePackets(earliestCursor) };
    cursors = cursors.filter(({ track, packetIndex }) => packetIndex < track.packets.length);
  }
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
