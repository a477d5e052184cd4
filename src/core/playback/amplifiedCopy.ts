import type { FileReader, FileStore, FileWriter } from '../../ports/files';
import { MIN_FREE_SPACE_BYTES } from '../capture/limits/freeSpace';
import { getPlaybackPath, type Recording } from '../library/recording';
import { deleteFileOnFailure } from '../media/deleteFileOnFailure';
import { createWavHeader, PCM_SAMPLE_SIZE_BYTES, WAV_HEADER_SIZE_BYTES } from '../media/wav';
import { getExtension } from '../storage/paths';
import { createYielder, type YieldClock } from '../time/createYielder';
import { BLOCK_SAMPLE_COUNT, createAmplifier } from './amplifier';

/** 256 KB, which bounds the memory for a file of any length. */
const CHUNK_SIZE_BYTES = 512 * BLOCK_SAMPLE_COUNT * PCM_SAMPLE_SIZE_BYTES;
const WAV_SAMPLE_RATE_OFFSET = 24;
const WAV_DATA_SIZE_OFFSET = 40;

export interface AmplifiedCopyRequest {
  inputPath: string;
  outputPath: string;
  signal: AbortSignal;
}

/** The WAV file of `recording`. A video's soundtrack is AAC, for which the app has no decoder. */
export function findAmplifiablePath(recording: Recording): string | null {
  const path = getPlaybackPath(recording);
  return path !== null && getExtension(path) === 'wav' ? path : null;
}

/** A journal that was recovered after a process kill can continue beyond `endOffset`. */
async function readWavHeader(reader: FileReader, path: string): Promise<{ header: Uint8Array; endOffset: number }> {
  const header = await reader.readBytes(0, WAV_HEADER_SIZE_BYTES);
  if (header.length === WAV_HEADER_SIZE_BYTES) {
    const view = new DataView(header.buffer, header.byteOffset);
    const dataSizeBytes = view.getUint32(WAV_DATA_SIZE_OFFSET, true);
    const expectedHeader = createWavHeader(view.getUint32(WAV_SAMPLE_RATE_OFFSET, true), dataSizeBytes);
    const endOffset = WAV_HEADER_SIZE_BYTES + dataSizeBytes;
    const isValid = endOffset <= reader.sizeBytes && expectedHeader.every((byte, index) => byte === header[index]);
    if (isValid) return { header, endOffset };
  }
  throw new Error(`${path} is not a complete 16-bit mono WAV file with a ${WAV_HEADER_SIZE_BYTES}-byte header`);
}

async function amplifyWav(
  clock: YieldClock,
  reader: FileReader,
  writer: FileWriter,
  { inputPath, signal }: AmplifiedCopyRequest,
): Promise<void> {
  const { header, endOffset } = await readWavHeader(reader, inputPath);
  await writer.writeBytes(header, 0);

  const amplifySamples = createAmplifier();
  const yielder = createYielder(clock);
  for (let offset = WAV_HEADER_SIZE_BYTES; offset < endOffset; offset += CHUNK_SIZE_BYTES) {
    if (signal.aborted) throw new Error(`Amplifying ${inputPath} was aborted at offset ${offset}`);
    const bytes = await reader.readBytes(offset, Math.min(endOffset, offset + CHUNK_SIZE_BYTES));
    amplifySamples(new Int16Array(bytes.buffer, bytes.byteOffset, bytes.length / PCM_SAMPLE_SIZE_BYTES));
    await writer.writeBytes(bytes, offset);
    if (yielder.isDue()) await yielder.yieldToEventLoop();
  }
}

/**
 * Writes a louder copy of a recording's WAV file, because the native player's volume ends at 1. Leaves no output if it
 * resolves with `noSpace` or rejects, which it also does after `signal` aborts.
 */
export async function writeAmplifiedCopy(
  { files, clock }: { files: FileStore; clock: YieldClock },
  request: AmplifiedCopyRequest,
): Promise<'written' | 'noSpace'> {
  const { inputPath, outputPath } = request;
  const reader = await files.openReader(inputPath);
  try {
    if ((await files.getFreeSpaceBytes()) - reader.sizeBytes < MIN_FREE_SPACE_BYTES) return 'noSpace';
    await deleteFileOnFailure(files, outputPath, async () => {
      const writer = await files.openWriter(outputPath);
      try {
        await amplifyWav(clock, reader, writer, request);
      } finally {
        await writer.close();
      }
    });
    return 'written';
  } finally {
    await reader.close();
  }
}
