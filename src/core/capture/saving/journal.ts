import { Mutex } from 'async-mutex';
import type { Adapters } from '../../../ports/adapters';
import type { FileWriter } from '../../../ports/files';
import { SAMPLE_RATE_HZ } from '../../../ports/microphone';
import { convertToPcm16, createWavHeader, PCM_SAMPLE_SIZE_BYTES, WAV_HEADER_SIZE_BYTES } from '../../media/wav';
import { sumBy } from '../../sumBy';

export const JOURNAL_BYTES_PER_SEC = SAMPLE_RATE_HZ * PCM_SAMPLE_SIZE_BYTES;
/** Keeps the file under 2 GiB, because some players read a WAV size as a signed 32-bit number. */
const MAX_DURATION_SEC = 12 * 60 * 60;
/** One write is attempted per buffer, so this is 10 s of audio. */
const MAX_FAILED_WRITE_COUNT = 100;

/** The sound of one capture, as a WAV file that is valid after every write and therefore after a process kill. */
interface Journal {
  /** Copies `samples`. After a failed write they stay in memory, and the next write includes them. */
  appendSamples(samples: Float32Array): void;
  /** True after `MAX_DURATION_SEC` of audio, or `MAX_FAILED_WRITE_COUNT` consecutive failed writes. */
  isFull(): boolean;
  /** Writes what remains and closes the file. Call it again after a rejection, and append nothing afterwards. */
  close(): Promise<void>;
}

/** The first `appendSamples` call creates the file at `path`. */
export function createJournal({ files, logError }: Pick<Adapters, 'files' | 'logError'>, path: string): Journal {
  const mutex = new Mutex();
  const unwrittenChunks: Uint8Array[] = [];
  let writer: FileWriter | null = null;
  let writtenSizeBytes = 0;
  let failedWriteCount = 0;

  async function writeChunks(): Promise<void> {
    const chunkCount = unwrittenChunks.length;
    if (chunkCount === 0) return;
    const pcmBytes = concatenateBytes(unwrittenChunks);
    writer ??= await files.openWriter(path);
    // The data goes first, so that the header never counts bytes that the file lacks.
    await writer.writeBytes(pcmBytes, WAV_HEADER_SIZE_BYTES + writtenSizeBytes);
    await writer.writeBytes(createWavHeader(SAMPLE_RATE_HZ, writtenSizeBytes + pcmBytes.length), 0);
    unwrittenChunks.splice(0, chunkCount);
    writtenSizeBytes += pcmBytes.length;
    failedWriteCount = 0;
  }

  function handleWriteError(error: unknown): void {
    if (failedWriteCount++ === 0) logError(`Writing ${path}`, error);
  }

  return {
    appendSamples(samples) {
      unwrittenChunks.push(convertToPcm16(samples));
      if (!mutex.isLocked()) mutex.runExclusive(writeChunks).catch(handleWriteError);
    },
    isFull: () =>
      failedWriteCount >= MAX_FAILED_WRITE_COUNT || writtenSizeBytes >= MAX_DURATION_SEC * JOURNAL_BYTES_PER_SEC,
    close: () =>
      mutex.runExclusive(async () => {
        await writeChunks();
        await writer?.close();
        writer = null;
      }),
  };
}

function concatenateBytes(chunks: readonly Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(sumBy(chunks, ({ length }) => length));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}
