import { createHash } from 'node:crypto';
import { listChildNames } from '../../dev/standIns/listChildNames';
import type { FileStore } from '../../src/ports/files';

export function createMemoryFileStore(getEpochMs = () => 0) {
  const modifiedAtMsByPath = new Map<string, number>();
  const contents = new Map<string, Uint8Array>();
  const disk = { freeSpaceBytes: 16_000_000_000 };

  function readFile(path: string) {
    const content = contents.get(path);
    if (!content) throw new Error(`File does not exist: ${path}`);
    return content;
  }

  function writeFile(path: string, content: Uint8Array, modifiedAtMs = getEpochMs()) {
    contents.set(path, content);
    modifiedAtMsByPath.set(path, modifiedAtMs);
  }

  async function deleteFile(path: string) {
    contents.delete(path);
    modifiedAtMsByPath.delete(path);
  }

  const files: FileStore = {
    listFileNames: async (directory) => listChildNames(contents.keys(), directory).fileNames,
    listDirectoryNames: async (directory) => listChildNames(contents.keys(), directory).directoryNames,
    async openReader(path) {
      const content = readFile(path);
      return {
        sizeBytes: content.length,
        readBytes: async (startOffset, endOffset) => content.slice(startOffset, endOffset),
        close: async () => {},
      };
    },
    async openWriter(path) {
      // `capacity` doubles, so that appending takes constant time.
      let capacity = new Uint8Array();
      writeFile(path, capacity);
      return {
        async writeBytes(bytes, offset) {
          if (disk.freeSpaceBytes < bytes.length) throw new Error(`No space left on device: ${path}`);
          const content = readFile(path);
          const sizeBytes = Math.max(content.length, offset + bytes.length);
          if (sizeBytes > capacity.length) {
            capacity = new Uint8Array(2 * sizeBytes);
            capacity.set(content);
          }
          capacity.set(bytes, offset);
          writeFile(path, capacity.subarray(0, sizeBytes));
        },
        async close() {
          if (contents.has(path)) contents.set(path, readFile(path).slice());
        },
      };
    },
    deleteFile,
    getSizeBytes: async (path) => readFile(path).length,
    async getModifiedAtMs(path) {
      readFile(path);
      return modifiedAtMsByPath.get(path) ?? 0;
    },
    computeSha256: async (path) => createHash('sha256').update(readFile(path)).digest('hex'),
    async moveFile(sourcePath, destinationPath) {
      if (contents.has(destinationPath)) throw new Error(`Destination exists: ${destinationPath}`);
      writeFile(destinationPath, readFile(sourcePath), modifiedAtMsByPath.get(sourcePath));
      await deleteFile(sourcePath);
    },
    getUri: (path) => `file:///documents/${path}`,
    getFreeSpaceBytes: async () => disk.freeSpaceBytes,
  };

  return { ...files, contents, disk, readFile, writeFile, listPaths: () => [...contents.keys()].sort() };
}

export type MemoryFileStore = ReturnType<typeof createMemoryFileStore>;
