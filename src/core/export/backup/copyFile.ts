import type { FileTree } from '../../../ports/files';
import { writeFile } from '../../storage/fileAccess';
import type { MediaFiles } from './exportDirectory';
import { guardRead } from './fileIntegrity';
import { FileProblemError } from './outcome';
import type { Transfer } from './transfer';

const COPY_CHUNK_SIZE_BYTES = 2 * 1024 * 1024;

/**
 * Copies the file whose row states `path`, in chunks. A fault of `source` rejects with a `FileProblemError`, and one of
 * `destination` with its own error. Either deletes the partial copy.
 */
export async function copyFile(
  source: MediaFiles,
  path: string,
  destination: FileTree,
  outputPath: string,
  transfer: Transfer,
): Promise<void> {
  const storedPath = source.storedPaths.get(path.toLowerCase());
  if (storedPath === undefined) throw new FileProblemError('fileMissing', path);
  const reader = await guardRead(path, source.files.openReader(storedPath));
  try {
    await writeFile(destination, outputPath, async (appendBytes) => {
      for (let offset = 0; offset < reader.sizeBytes; offset += COPY_CHUNK_SIZE_BYTES) {
        await transfer.yieldIfDue();
        const endOffset = Math.min(offset + COPY_CHUNK_SIZE_BYTES, reader.sizeBytes);
        const bytes = await guardRead(path, reader.readBytes(offset, endOffset));
        if (offset + bytes.length < endOffset) throw new FileProblemError('fileTruncated', path);
        await appendBytes(bytes);
        transfer.progress.completedBytes += bytes.length;
      }
    });
  } finally {
    await reader.close();
  }
}
