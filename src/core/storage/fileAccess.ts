import type { FileReader, FileTree } from '../../ports/files';
import { deleteFileOnFailure } from '../media/deleteFileOnFailure';

/** Keeps the file open while `readContent` runs. */
export async function readFile<Result>(
  files: FileTree,
  path: string,
  readContent: (reader: FileReader) => Promise<Result>,
): Promise<Result> {
  const reader = await files.openReader(path);
  try {
    return await readContent(reader);
  } finally {
    await reader.close();
  }
}

export function readSizeBytes(files: FileTree, path: string): Promise<number> {
  return readFile(files, path, async (reader) => reader.sizeBytes);
}

/** A document provider can drop bytes without reporting an error. */
export async function assertSizeBytes(files: FileTree, path: string, expectedSizeBytes: number): Promise<void> {
  const sizeBytes = await readSizeBytes(files, path);
  if (sizeBytes !== expectedSizeBytes) {
    throw new Error(`${path} must have ${expectedSizeBytes} bytes after writing, found ${sizeBytes}`);
  }
}

/** Replaces the file with the bytes that `writeContent` appends. A failure deletes the partial file. */
export function writeFile(
  files: FileTree,
  path: string,
  writeContent: (appendBytes: (bytes: Uint8Array) => Promise<void>) => Promise<void>,
): Promise<void> {
  return deleteFileOnFailure(files, path, async () => {
    const writer = await files.openWriter(path);
    let sizeBytes = 0;
    try {
      await writeContent(async (bytes) => {
        await writer.writeBytes(bytes, sizeBytes);
        sizeBytes += bytes.length;
      });
    } finally {
      await writer.close();
    }
  });
}

export function writeTextFile(files: FileTree, path: string, text: string): Promise<void> {
  return writeFile(files, path, (appendBytes) => appendBytes(new TextEncoder().encode(text)));
}
