import type { FileReader } from '../../ports/files';
import { readRange } from '../storage/fileAccess';
import { decodeAscii } from './decodeAscii';

interface WavFormat {
  channelCount: number;
  sampleRateHz: number;
  /** One sample of every channel. */
  frameSizeBytes: number;
}

interface WavHeader extends WavFormat {
  dataOffset: number;
  /** As the header states it. A truncated file has less data, and a journal after a process kill can have more. */
  dataSizeBytes: number;
}

/** Allows for the tags that an audio editor puts before the data. */
const MAX_CHUNK_COUNT = 100;
const RIFF_HEADER_SIZE_BYTES = 12;
/** The type and a 32-bit size. */
const CHUNK_HEADER_SIZE_BYTES = 8;
const FORMAT_SIZE_BYTES = 16;

function createView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

function parseFormat(bytes: Uint8Array): WavFormat {
  const view = createView(bytes);
  return {
    channelCount: view.getUint16(2, true),
    sampleRateHz: view.getUint32(4, true),
    frameSizeBytes: view.getUint16(12, true),
  };
}

/** Resolves with `null` if the file at `path` is not a WAV file. */
export async function readWavHeader(reader: FileReader, path: string): Promise<WavHeader | null> {
  const riffHeader = await readRange(reader, path, 0, Math.min(reader.sizeBytes, RIFF_HEADER_SIZE_BYTES));
  if (decodeAscii(riffHeader, 0, 4) !== 'RIFF' || decodeAscii(riffHeader, 8, 4) !== 'WAVE') return null;

  let format: WavFormat | null = null;
  let offset = RIFF_HEADER_SIZE_BYTES;
  for (let index = 0; index < MAX_CHUNK_COUNT && offset + CHUNK_HEADER_SIZE_BYTES <= reader.sizeBytes; index++) {
    const payloadOffset = offset + CHUNK_HEADER_SIZE_BYTES;
    const chunkHeader = await readRange(reader, path, offset, payloadOffset);
    const type = decodeAscii(chunkHeader, 0, 4);
    const sizeBytes = createView(chunkHeader).getUint32(4, true);
    if (type === 'data') return format && { ...format, dataOffset: payloadOffset, dataSizeBytes: sizeBytes };
    if (type === 'fmt ' && payloadOffset + FORMAT_SIZE_BYTES <= reader.sizeBytes) {
      format = parseFormat(await readRange(reader, path, payloadOffset, payloadOffset + FORMAT_SIZE_BYTES));
    }
    // A chunk is padded to an even size.
    offset = payloadOffset + sizeBytes + (sizeBytes % 2);
  }
  return null;
}
