import { IsoBoxReadView } from '@svta/cml-iso-bmff';

import type { FileReader } from '../../../ports/files';
import { readFile, readRange } from '../../storage/fileAccess';
import type { MediaDependencies } from '../mediaDependencies';
import { UnreadableMediaError } from '../UnreadableMediaError';
import { LARGE_BOX_HEADER_SIZE_BYTES, LARGE_SIZE_MARKER, type Box } from './box';

export interface TopLevelBox extends Box {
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

interface BoxHeader {
  type: string;
  fileOffset: number;
  payloadOffset: number;
  endOffset: number;
}

/** An hour of video with sound has an index of about 2 MB. */
const MAX_INDEX_SIZE_BYTES = 100_000_000;

/** Resolves with `null` unless a complete box starts at `fileOffset`. */
async function readBoxHeader(reader: FileReader, path: string, fileOffset: number): Promise<BoxHeader | null> {
  const headerEndOffset = fileOffset + LARGE_BOX_HEADER_SIZE_BYTES;
  if (headerEndOffset > reader.sizeBytes) return null;
  const view = new IsoBoxReadView(await readRange(reader, path, fileOffset, headerEndOffset));
  const sizeField = view.readUint(4);
  const type = view.readString(4);
  const endOffset = fileOffset + (sizeField === LARGE_SIZE_MARKER ? view.readUint(8) : sizeField);
  const payloadOffset = fileOffset + view.cursor;
  // The box that a recorder is still writing has the size 0.
  return endOffset < payloadOffset || endOffset > reader.sizeBytes
    ? null
    : { type, fileOffset, payloadOffset, endOffset };
}

/** Reads no packet data. Rejects with `UnreadableMediaError` if the file has no complete `moov` box. */
export function readIndex({ files, yielder }: MediaDependencies, path: string): Promise<Mp4Index> {
  return readFile(files, path, async (reader) => {
    const boxes: TopLevelBox[] = [];
    let header = await readBoxHeader(reader, path, 0);
    while (header) {
      const { type, fileOffset, payloadOffset, endOffset } = header;
      if (type === 'moov' || type === 'moof') {
        if (endOffset - payloadOffset > MAX_INDEX_SIZE_BYTES) {
          throw new UnreadableMediaError(path, `the ${type} box has more than ${MAX_INDEX_SIZE_BYTES} bytes`);
        }
        boxes.push({ type, fileOffset, payload: await readRange(reader, path, payloadOffset, endOffset) });
      }
      if (yielder.isDue()) await yielder.yieldToEventLoop();
      header = await readBoxHeader(reader, path, endOffset);
    }

    const moov = boxes.find((box) => box.type === 'moov');
    if (!moov) throw new UnreadableMediaError(path, 'the file is not a MOV, MP4 or M4A file with an index');
    return { path, fileSizeBytes: reader.sizeBytes, moov, moofs: boxes.filter((box) => box.type === 'moof') };
  });
}
