import type { FileReader } from '../../ports/files';
import { readRange } from '../storage/fileAccess';

export interface WavHeader {
  channelCount: number;
  sampleRateHz: number;
  /** One sample of every channel. */
  frameSizeBytes: number;
  dataOffset: number;
  /** As the header states it. A truncated file has less data, and a journal after a process kill can have more. */
  dataSizeBytes: number;
}

/** Allows for the tags that an audio editor puts before the data. */
const MAX_HEADER_SIZE_BYTES = 64 * 1024;
const RIFF_HEADER_SIZE_BYTES = 12;
const CHUNK_HEADER_SIZE_BYTES = 8;
const MIN_FORMAT_SIZE_BYTES = 16;

/** Resolves with `null` if the file at `path` is not a WAV file. */
export async function readWavHeader(reader: FileReader, path: string): Promise<WavHeader | null> {
  const bytes = await readRange(reader, path, 0, Math.min(reader.sizeBytes, MAX_HEADER_SIZE_BYTES));
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const readType = (offset: number): string => String.fromCharCode(...bytes.subarray(offset, offset + 4));
  if (readType(0) !== 'RIFF' || readType(8) !== 'WAVE') return null;

  let formatOffset: number | null = null;
  let offset = RIFF_HEADER_SIZE_BYTES;
  while (offset + CHUNK_HEADER_SIZE_BYTES <= bytes.length) {
    const sizeBytes = view.getUint32(offset + 4, true);
    const payloadOffset = offset + CHUNK_HEADER_SIZE_BYTES;
    if (readType(offset) === 'fmt ' && sizeBytes >= MIN_FORMAT_SIZE_BYTES) formatOffset = payloadOffset;
    if (readType(offset) === 'data' && formatOffset !== null) {
      return {
        channelCount: view.getUint16(formatOffset + 2, true),
        sampleRateHz: view.getUint32(formatOffset + 4, true),
        frameSizeBytes: view.getUint16(formatOffset + 12, true),
        dataOffset: payloadOffset,
        dataSizeBytes: sizeBytes,
      };
    }
    // A chunk is padded to an even size.
    offset = payloadOffset + sizeBytes + (sizeBytes % 2);
  }
  return null;
}
