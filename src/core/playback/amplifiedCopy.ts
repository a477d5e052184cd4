import type { FileReader, FileStore } from '../../ports/files';
import { MIN_FREE_SPACE_BYTES } from '../capture/limits/freeSpace';
import { getPlaybackPath, type Recording } from '../library/recording';
import { readWavHeader } from '../media/readWavHeader';
import { createWavHeader, PCM_SAMPLE_SIZE_BYTES } from '../media/wav';
import { readFile, readRange, writeFile } from '../storage/fileAccess';
import { getExtension } from '../storage/paths';
import { createYielder, type YieldClock } from '../time/createYielder';
import { BLOCK_SAMPLE_COUNT, createAmplifier } from './amplifier';

/** 256 KB, which bounds the memory for a file of any length. */
const CHUNK_SIZE_BYTES = 512 * BLOCK_SAMPLE_COUNT * PCM_SAMPLE_SIZE_BYTES;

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

async function amplifyWav(
  clock: YieldClock,
  reader: FileReader,
  appendBytes: (bytes: Uint8Array) => Promise<void>,
  { inputPath, signal }: AmplifiedCopyRequest,
): Promise<void> {
  const header = await readWavHeader(reader, inputPath);
  const isMono16Bit = header?.channelCount === 1 && header.frameSizeBytes === PCM_SAMPLE_SIZE_BYTES;
  if (!isMono16Bit || header.dataOffset + header.dataSizeBytes > reader.sizeBytes) {
    throw new Error(`${inputPath} is not a complete 16-bit mono WAV file`);
  }
  await appendBytes(createWavHeader(header.sampleRateHz, header.dataSizeBytes));

  const endOffset = header.dataOffset + header.dataSizeBytes;
  const amplifySamples = createAmplifier();
  const yielder = createYielder(clock);
  for (let offset = header.dataOffset; offset < endOffset; offset += CHUNK_SIZE_BYTES) {
    if (signal.aborted) throw new Error(`Amplifying ${inputPath} was aborted at offset ${offset}`);
    const bytes = await readRange(reader, inputPath, offset, Math.min(endOffset, offset + CHUNK_SIZE_BYTES));
    amplifySamples(new Int16Array(bytes.buffer, bytes.byteOffset, bytes.length / PCM_SAMPLE_SIZE_BYTES));
    await appendBytes(bytes);
    if (yielder.isDue()) await yielder.yieldToEventLoop();
  }
}

/**
 * Writes a louder copy of a recording's WAV file, because the native player's volume ends at 1. Leaves no output if it
 * resolves with `noSpace` or rejects, which it also does after `signal` aborts.
 */
export function writeAmplifiedCopy(
  { files, clock }: { files: FileStore; clock: YieldClock },
  request: AmplifiedCopyRequest,
): Promise<'written' | 'noSpace'> {
  return readFile(files, request.inputPath, async (reader) => {
    if ((await files.getFreeSpaceBytes()) - reader.sizeBytes < MIN_FREE_SPACE_BYTES) return 'noSpace';
    await writeFile(files, request.outputPath, (appendBytes) => amplifyWav(clock, reader, appendBytes, request));
    return 'written';
  });
}
