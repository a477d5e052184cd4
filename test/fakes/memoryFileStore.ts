import type { FileStore } from '../../src/ports/files';

export function createMemoryFileStore() {
  const contents = new Map<string, Uint8Array>();
  const disk = { freeSpaceBytes: 16_000_000_000 };

  function getContent(path: string) {
    const content = contents.get(path);
    if (!content) throw new Error(`File does not exist: ${path}`);
    return content;
  }

  const files: FileStore = {
    async listFileNames(directory) {
      const prefix = directory === '' ? '' : `${directory}/`;
      const names = [];
      for (const path of contents.keys()) {
        if (path.startsWith(prefix) && !path.includes('/', prefix.length)) names.push(path.slice(prefix.length));
      }
      return names;
    },
    async openReader(path) {
      const content = getContent(path);
      return {
        sizeBytes: content.length,
        readBytes: async (startOffset, endOffset) => content.slice(startOffset, endOffset),
        close: async () => {},
      };
    },
    async openWriter(path) {
      contents.set(path, new Uint8Array());
      return {
        async writeBytes(bytes, offset) {
          if (disk.freeSpaceBytes < bytes.length) throw new Error(`No space left on device: ${path}`);
          const content = getContent(path);
          const nextContent = new Uint8Array(Math.max(content.length, offset + bytes.length));
          nextContent.set(content);
          nextContent.set(bytes, offset);
          contents.set(path, nextContent);
        },
        close: async () => {},
      };
    },
    async deleteFile(path) {
      contents.delete(path);
    },
    getSizeBytes: async (path) => getContent(path).length,
    async moveFile(sourcePath, destinationPath) {
      if (contents.has(destinationPath)) throw new Error(`Destination exists: ${destinationPath}`);
      contents.set(destinationPath, getContent(sourcePath));
      contents.delete(sourcePath);
    },
    getUri: (path) => `file:///documents/${path}`,
    getFreeSpaceBytes: async () => disk.freeSpaceBytes,
  };

  return { ...files, contents, disk, listPaths: () => [...contents.keys()].sort() };
}

export type MemoryFileStore = ReturnType<typeof createMemoryFileStore>;
