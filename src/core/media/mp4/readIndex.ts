import { readFile, readRange } from '../../storage/fileAccess';
import type { MediaDependencies } from '../mediaDependencies';
import { UnreadableMediaError } from '../UnreadableMediaError';
import { LARGE_BOX_HEADER_SIZE_BYTES, parseBoxHeader, type Box } from './box';

interface TopLevelBox extends Box {
  fileOffset: number;
}

/** The boxes that describe a file's packets. */
export interface Mp4Index {
  path: string;
  fileSizeBytes: number;
  moov: Box;
  /** An iPhone appends a fragment every 10 s, and merges them into `moov` only if the recording ends normally. */
  moofs: TopLevelBox[];
}

/** An hour of video with sound has an index of about 2 MB. */
const MAX_INDEX_SIZE_BYTES = 100_000_000;

/** Reads no packet data. Rejects with `UnreadableMediaError` if the file has no complete `moov` box. */
export function readIndex({ files, yielder }: MediaDependencies, path: string): Promise<Mp4Index> {
  return readFile(files, path, async (reader) => {
    const boxes: TopLevelBox[] = [];
    let fileOffset = 0;
    while (fileOffset < reader.sizeBytes) {
      const headerEndOffset = Math.min(fileOffset + LARGE_BOX_HEADER_SIZE_BYTES, reader.sizeBytes);
      const headerBytes = await readRange(reader, path, fileOffset, headerEndOffset);
      const header = parseBoxHeader(headerBytes, reader.sizeBytes - fileOffset);
      if (!header) break;

      const { type, headerSizeBytes, sizeBytes } = header;
      if (type === 'moov' || type === 'moof') {
        if (sizeBytes > MAX_INDEX_SIZE_BYTES) {
          throw new UnreadableMediaError(path, `the ${type} box has more than ${MAX_INDEX_SIZE_BYTES} bytes`);
        }
        const payload = await readRange(reader, path, fileOffset + headerSizeBytes, fileOffset + sizeBytes);
        boxes.push({ type, fileOffset, payload });
      }
      fileOffset += sizeBytes;
      if (yielder.isDue()) await yielder.yieldToEventLoop();
    }

    const moov = boxes.find((box) => box.type === 'moov');
    if (!moov) throw new UnreadableMediaError(path, 'the file is not a MOV, MP4 or M4A file with an index');
    return { path, fileSizeBytes: reader.sizeBytes, moov, moofs: boxes.filter((box) => box.type === 'moof') };
  });
}
