import { Mp4OutputFormat, Output, StreamTarget, type EncodedPacket, type StreamTargetChunk } from 'mediabunny';

import type { FileTree, FileWriter } from '../../ports/files';
import { createYielder, type YieldClock } from '../time/createYielder';
import { UnreadableMediaError } from './UnreadableMediaError';

export interface MuxDependencies {
  files: FileTree;
  clock: YieldClock;
}

/** The part of one input track that goes into the output, as a sequence of input packets in decode order. */
export interface TrackSegment {
  inputPath: string;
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

/**
 * Streams `segments` to `outputPath`, interleaved by time. Rejects with `UnreadableMediaError` if mediabunny refuses a
 * packet. An I/O error passes through unchanged.
 */
export async function writeMp4(
  { files, clock }: MuxDependencies,
  segments: readonly TrackSegment[],
  outputPath: string,
): Promise<void> {
  const writer = await files.openWriter(outputPath);
  const writeErrors: unknown[] = [];
  const output = createOutput(writer, (error) => writeErrors.push(error));

  function convertPacketError({ inputPath }: TrackSegment, cause: unknown): unknown {
    return (
      writeErrors[0] ?? new UnreadableMediaError(inputPath, 'a packet cannot be written to an MP4 file', { cause })
    );
  }

  try {
    for (const segment of segments) segment.addTrack(output);
    await output.start();
    // mediabunny parses and writes an index in one synchronous step, so no packet is copied in the same turn as either.
    await clock.yieldToEventLoop();
    await interleavePackets(clock, segments, convertPacketError);
    await clock.yieldToEventLoop();
    await output.finalize();
  } catch (error) {
    await output.cancel();
    throw error;
  } finally {
    await writer.close();
  }
}

function createOutput(writer: FileWriter, onWriteError: (error: unknown) => void): Output {
  const stream = new WritableStream<StreamTargetChunk>({
    write: ({ data, position }) =>
      writer.writeBytes(data, position).catch((error: unknown) => {
        onWriteError(error);
        throw error;
      }),
  });
  return new Output({
    // An index at the start would keep every packet in memory, and ExoPlayer cannot seek in a fragmented file.
    format: new Mp4OutputFormat({ fastStart: false }),
    // mediabunny already writes 0.5 s of a track at a time, so `chunked` would only add a copy.
    target: new StreamTarget(stream),
  });
}

async function interleavePackets(
  clock: YieldClock,
  segments: readonly TrackSegment[],
  convertPacketError: (segment: TrackSegment, cause: unknown) => unknown,
): Promise<void> {
  let cursors: Cursor[] = segments.map((segment) => ({ segment, packet: segment.firstPacket }));
  const yielder = createYielder(clock);

  while (cursors.length > 0) {
    const cursor = cursors.reduce((left, right) => (getOutputTimeSec(right) < getOutputTimeSec(left) ? right : left));
    try {
      await cursor.segment.writePacket(cursor.packet);
    } catch (error) {
      throw convertPacketError(cursor.segment, error);
    }

    const nextPacket = await cursor.segment.readNextPacket(cursor.packet);
    if (nextPacket) cursor.packet = nextPacket;
    else cursors = cursors.filter((other) => other !== cursor);

    if (yielder.isDue()) await yielder.yieldToEventLoop();
  }
}

function getOutputTimeSec({ segment, packet }: Cursor): number {
  return packet.timestamp + segment.offsetSec;
}
