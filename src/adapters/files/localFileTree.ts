import { hash } from '@dr.pogodin/react-native-fs';
import { Directory, File, FileMode } from 'expo-file-system';
import { readDirectoryAsync } from 'expo-file-system/legacy';
import type { FileReader, FileTree, FileWriter } from '../../ports/files';
import { convertUriToAbsolutePath, splitPath } from './paths';

/** A tree of `file://` URIs. `getUri` resolves a path of the tree, of which `''` is the root. */
export function createLocalFileTree(getUri: (path: string) => string): FileTree {
  /**
   * `Directory.list` would block while it creates a native object per entry, and on Android it returns an empty list
   * after an I/O error. `Directory.exists` is also false after an error, so only the parent's listing proves absence.
   */
  async function listEntryNames(directory: string): Promise<string[]> {
    try {
      return await readDirectoryAsync(getUri(directory));
    } catch (error) {
      const { directory: parent, name } = splitPath(directory);
      if (directory === '' || (await listEntryNames(parent)).includes(name)) throw error;
      return [];
    }
  }

  return {
    async listFileNames(directory) {
      const names = await listEntryNames(directory);
      // The listing has no types. A name with an extension counts as a file, which saves one native call per file.
      return names.filter((name) => name.includes('.') || new File(getUri(directory), name).exists);
    },
    async listDirectoryNames(directory) {
      return (await listEntryNames(directory)).filter((name) => new Directory(getUri(directory), name).exists);
    },
    openReader: async (path) => openLocalReader(new File(getUri(path))),
    computeSha256: (path) => computeLocalSha256(getUri(path)),
    openWriter: async (path) => openLocalWriter(new File(getUri(path))),
    async deleteFile(path) {
      const file = new File(getUri(path));
      if (file.exists) file.delete();
    },
  };
}

/** expo-file-system offers only MD5, and expo-crypto needs the whole file in memory. */
export function computeLocalSha256(fileUri: string): Promise<string> {
  return hash(convertUriToAbsolutePath(fileUri), 'sha256');
}

export function openLocalReader(file: File): FileReader {
  const handle = file.open(FileMode.ReadOnly);
  return {
    sizeBytes: file.size,
    async readBytes(startOffset, endOffset) {
      handle.offset = startOffset;
      // On iOS the result is native memory, which Hermes does not count, so a copy loop could fill the phone's memory
      // without a garbage collection. Hermes counts the slice, and the collection that follows frees both.
      return handle.readBytes(endOffset - startOffset).slice();
    },
    close: async () => handle.close(),
  };
}

function openLocalWriter(file: File): FileWriter {
  file.create({ intermediates: true, overwrite: true });
  const handle = file.open(FileMode.WriteOnly);
  return {
    async writeBytes(bytes, offset) {
      handle.offset = offset;
      handle.writeBytes(bytes);
    },
    close: async () => handle.close(),
  };
}
