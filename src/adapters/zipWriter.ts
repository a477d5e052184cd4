import { Directory, File } from 'expo-file-system';
import { cancel, NO_COMPRESSION, subscribe, zip } from 'react-native-zip-archive';
import type { SharedFile, TaskOptions, ZipWriter } from '../ports/media';
import { fileStore, getAbsolutePath, getStoreUri, prepareOutputFile, storeTemporaryFile } from './files/fileStore';

const WORK_DIRECTORY = 'cache/zip';
const ENTRY_DIRECTORY = `${WORK_DIRECTORY}/entries`;
const ARCHIVE_PATH = `${WORK_DIRECTORY}/archive.zip`;

/** Deletes the copies and the partial archive of a `writeZip` call, also after a process kill. */
export async function deleteZipWorkDirectory(): Promise<void> {
  const directory = new Directory(getStoreUri(WORK_DIRECTORY));
  if (directory.exists) directory.delete();
}

function assertNotAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new Error('writeZip was aborted by its signal');
}

/** react-native-zip-archive names an entry after its file. Resolves with the total size in bytes. */
async function copyEntries(entries: readonly SharedFile[], signal: AbortSignal): Promise<number> {
  let sizeBytes = 0;
  for (const { path, fileName } of entries) {
    assertNotAborted(signal);
    await new File(getStoreUri(path)).copy(prepareOutputFile(`${ENTRY_DIRECTORY}/${fileName}`));
    sizeBytes += await fileStore.getSizeBytes(path);
  }
  return sizeBytes;
}

async function zipEntryDirectory({ signal, onProgress }: TaskOptions): Promise<void> {
  assertNotAborted(signal);
  // With its `signal` option, `zip` rejects while the native side is still writing. `cancel` makes it reject afterwards.
  const cancelZip = (): void => void cancel();
  const subscription = subscribe(({ progress }) => onProgress(progress));
  signal.addEventListener('abort', cancelZip);
  try {
    // Only an array of one flat directory reports progress and can be cancelled on both platforms.
    await zip([getAbsolutePath(ENTRY_DIRECTORY)], getAbsolutePath(ARCHIVE_PATH), NO_COMPRESSION);
  } finally {
    signal.removeEventListener('abort', cancelZip);
    subscription.remove();
  }
  // Android ignores a `cancel` during the last entry.
  assertNotAborted(signal);
}

export const zipWriter: ZipWriter = {
  async writeZip(entries, outputPath, options) {
    // Android would append to an existing archive.
    await deleteZipWorkDirectory();
    try {
      const contentSizeBytes = await copyEntries(entries, options.signal);
      await zipEntryDirectory(options);
      // iOS does not report every failed write.
      const sizeBytes = await fileStore.getSizeBytes(ARCHIVE_PATH);
      if (sizeBytes <= contentSizeBytes) {
        throw new Error(`${ARCHIVE_PATH} must exceed its entries' ${contentSizeBytes} bytes, found ${sizeBytes}`);
      }
      await storeTemporaryFile(getStoreUri(ARCHIVE_PATH), outputPath);
    } finally {
      await deleteZipWorkDirectory();
    }
  },
};
