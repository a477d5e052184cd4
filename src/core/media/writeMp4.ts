import { Mp4OutputFormat, Output, StreamTarget, type EncodedPacket, type StreamTargetChunk } from 'mediabunny';

import type { FileTree, FileWriter } from '../../ports/files';
import { createYielder, type YieldClock } from '../time/createYielder';

export interface MuxDependencies {
  files: FileTree;
  clock: YieldClock;
}

/** The part of one input track that goes into the output, as a sequence of input packets in decode order. */
export interface TrackSegment {
  firstPacket: EncodedPacket;
  /** Resolves with `null` after the segment's last packet. */
  readNextPacket(packet: EncodedPacket): Promise<EncodedPacket | null>;
  /** Added to an input timestamp, gives the output timestamp. */
  offsetSec: number;
  addTrack(output: Output): void;
  writePacket(packet: EncodedPacket): Promise<void>;
}

interface Cursor {
  segment: TrackSegment;
  packet: EncodedPacket;
}

const WRITE_CHUNK_SIZE_BYTES = 256 * 1024;

/** Streams `segments` to `outputPath`, interleaved by time. */
export async function writeMp4(
  { files, clock }: MuxDependencies,
  segments: readonly TrackSegment[],
  outputPath: string,
): Promise<void> {
  const writer = await files.openWriter(outputPath);
  const output = createOutput(writer);
  try {
    for (const segment of segments) segment.addTrack(output);
    await output.start();
    // mediabunny parses and writes an index in one synchronous step, so no packet is copied in the same turn as either.
    await clock.yieldToEventLoop();
    await interleavePackets(clock, segments);
    await clock.yieldToEventLoop();
    await output.finalize();
  } catch (error) {
    await output.cancel();
    throw error;
  } finally {
    await writer.close();
  }
}

function createOutput(writer: FileWriter): Output {
  const stream = new WritableStream<StreamTargetChunk>({
    write: ({ data, position }) => writer.writeBytes(data, position),
  });
  return new Output({
    // An index at the start of the file would keep every packet in memory until the end.
    format: new Mp4OutputFormat({ fastStart: false }),
    target: new StreamTarget(stream, { chunked: true, chunkSize: WRITE_CHUNK_SIZE_BYTES }),
  });
}

async function interleavePackets(clock: YieldClock, segments: readonly TrackSegment[]): Promise<void> {
  let cursors: Cursor[] = segments.map((segment) => ({ segment, packet: segment.firstPacket }));
  const yielder = createYielder(clock);

  while (cursors.length > 0) {
    const cursor = cursors.reduce((left, right) => (getOutputTimeSec(right) < getOutputTimeSec(left) ? right : left));
    await cursor.segment.writePacket(cursor.packet);

    const nextPacket = await cursor.segment.readNextPacket(cursor.packet);
    if (nextPacket) cursor.packet = nextPacket;
    else cursors = cursors.filter((other) => other !== cursor);

    if (yielder.isDue()) await yielder.yieldToEventLoop();
  }
}

function getOutputTimeSec({ segment, packet }: Cursor): number {
  return packet.timestamp + segment.offsetSec;
}
