import type { FileReader, FileTree } from '../../ports/files';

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

/** Reads [`startOffset`, `endOffset`) of the file at `path`, and rejects if the result is shorter. */
export async function readRange(
  reader: FileReader,
  path: string,
  startOffset: number,
  endOffset: number,
): Promise<Uint8Array> {
  const bytes = await reader.readBytes(startOffset, endOffset);
  if (bytes.length < endOffset - startOffset) {
    throw new Error(`Read of range [${startOffset}, ${endOffset}) of ${path} returned only ${bytes.length} bytes`);
  }
  return bytes;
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
export async function writeFile(
  files: FileTree,
  path: string,
  writeContent: (appendBytes: (bytes: Uint8Array) => Promise<void>) => Promise<void>,
): Promise<void> {
  try {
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
  } catch (error) {
    await files.deleteFile(path);
    throw error;
  }
}

export function writeTextFile(files: FileTree, path: string, text: string): Promise<void> {
  return writeFile(files, path, (appendBytes) => appendBytes(new TextEncoder().encode(text)));
}
