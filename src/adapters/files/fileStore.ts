import { File, Paths } from 'expo-file-system';
import { getFreeDiskStorageAsync } from 'expo-file-system/legacy';
import { Platform } from 'react-native';
import type { FileStore } from '../../ports/files';
import { createLocalFileTree } from './localFileTree';
import { convertUriToAbsolutePath, parseStorePath } from './paths';

export function getStoreUri(path: string): string {
  const { root, relativePath } = parseStorePath(path);
  return Paths.join(Paths[root], relativePath);
}

/** For a library that takes a file system path and does not decode a URI. */
export function getAbsolutePath(path: string): string {
  return convertUriToAbsolutePath(getStoreUri(path));
}

/** Returns the file at a `FileStore` path after creating its directory. */
export function prepareOutputFile(path: string): File {
  const file = new File(getStoreUri(path));
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

/** Moves a file that a library wrote to a `FileStore` path, replacing it. A failure deletes the temporary file. */
export async function storeTemporaryFile(temporaryUri: string, outputPath: string): Promise<void> {
  const temporaryFile = new File(temporaryUri);
  try {
    await temporaryFile.move(prepareOutputFile(outputPath), { overwrite: true });
  } catch (error) {
    if (temporaryFile.exists) temporaryFile.delete();
    throw error;
  }
}

export const fileStore: FileStore = {
  ...createLocalFileTree(getStoreUri),
  getUri: getStoreUri,
  getSizeBytes: async (path) => getExistingFile(path).size,
  async getModifiedAtMs(path) {
    const { lastModified } = getExistingFile(path);
    if (lastModified === null) throw new Error(`File has no readable modification time: ${path}`);
    return lastModified;
  },
  async moveFile(sourcePath, destinationPath) {
    await new File(getStoreUri(sourcePath)).move(prepareOutputFile(destinationPath));
  },
  // On iOS `getFreeDiskStorageAsync` reads one long-lived `URL`, which caches its first result. On Android
  // `Paths.availableDiskSpace` includes blocks that are reserved for the system.
  getFreeSpaceBytes: async () => (Platform.OS === 'ios' ? Paths.availableDiskSpace : getFreeDiskStorageAsync()),
};

/** The properties of a missing `File` return a default instead of throwing. */
function getExistingFile(path: string): File {
  const file = new File(getStoreUri(path));
  if (!file.exists) throw new Error(`File does not exist: ${path}`);
  return file;
}
