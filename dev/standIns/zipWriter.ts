import { zipSync } from 'fflate';
import { readFile, writeFile } from '../../src/core/storage/fileAccess';
import type { FileTree } from '../../src/ports/files';
import type { ZipWriter } from '../../src/ports/media';

/** Builds the archive in memory, for the preview and the tests. */
export function createZipWriter(files: FileTree): ZipWriter {
  return {
    async writeZip(entries, outputPath, { signal, onProgress }) {
      const bytesByFileName: Record<string, Uint8Array> = {};
      for (const [index, { path, fileName }] of entries.entries()) {
        if (fileName in bytesByFileName) throw new Error(`fileName must be unique, received ${fileName} twice`);
        bytesByFileName[fileName] = await readFile(files, path, (reader) => reader.readBytes(0, reader.sizeBytes));
        onProgress((index + 1) / entries.length);
        if (signal.aborted) throw new Error(`writeZip was aborted after ${fileName}`);
      }
      await writeFile(files, outputPath, (appendBytes) => appendBytes(zipSync(bytesByFileName, { level: 0 })));
    },
  };
}
