import { imageSize } from 'image-size';

import type { FileTree } from '../../ports/files';
import { readFile } from '../storage/fileAccess';
import type { DisplaySize } from './probeMedia';

/** A JPEG file states its size after its metadata segments, each of at most 64 KiB. */
const MAX_HEADER_SIZE_BYTES = 1024 * 1024;
/** The Exif orientations 5 to 8 swap the width and the height. */
const MIN_TRANSPOSED_ORIENTATION = 5;

/** Resolves with `null` if the file's header states no size. Rejects on an I/O error. */
export function readImageSize(files: FileTree, path: string): Promise<DisplaySize | null> {
  return readFile(files, path, async (reader) =>
    parseImageSize(await reader.readBytes(0, Math.min(reader.sizeBytes, MAX_HEADER_SIZE_BYTES))),
  );
}

function parseImageSize(header: Uint8Array): DisplaySize | null {
  try {
    const { width, height, orientation = 1 } = imageSize(header);
    return orientation >= MIN_TRANSPOSED_ORIENTATION
      ? { displayWidthPx: height, displayHeightPx: width }
      : { displayWidthPx: width, displayHeightPx: height };
  } catch {
    return null;
  }
}
