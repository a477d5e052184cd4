// Models react-native-zip-archive 9.5 over the files of expoFileSystem.ts. It takes paths, and does not decode them.
import { unzipSync, zipSync } from 'fflate';
import { isIos } from '../platform';
import { fakeFileSystem, File, readDirectoryAsync } from './expoFileSystem';

type ProgressListener = (event: { progress: number }) => void;

export const NO_COMPRESSION = 0;

export const fakeZipArchive = {
  listeners: new Set<ProgressListener>(),
  isCancelled: false,
  /** The disk is full at this archive size. Android then rejects, and iOS resolves. */
  maxSizeBytes: Infinity,
  reset() {
    Object.assign(this, { listeners: new Set(), isCancelled: false, maxSizeBytes: Infinity });
  },
};

export function subscribe(listener: ProgressListener) {
  fakeZipArchive.listeners.add(listener);
  return { remove: () => fakeZipArchive.listeners.delete(listener) };
}

export async function cancel() {
  fakeZipArchive.isCancelled = true;
}

function assertNotCancelled() {
  if (fakeZipArchive.isCancelled) throw Object.assign(new Error('Operation cancelled'), { code: 'ERR_CANCELLED' });
}

/** A failure or a cancellation leaves the partial archive. */
export async function zip(source: string | string[], targetPath: string, compressionLevel: number) {
  if (!Array.isArray(source) || source.length !== 1 || compressionLevel !== NO_COMPRESSION) {
    throw new Error('source must be an array of one directory, and compressionLevel must be NO_COMPRESSION');
  }
  fakeZipArchive.isCancelled = false;
  const directoryUri = `file://${encodeURI(source[0]!)}`;
  const target = new File(`file://${encodeURI(targetPath)}`);
  if (!target.parentDirectory.exists) throw new Error('unable to zip');

  const fileNames = await readDirectoryAsync(directoryUri);
  const bytesByFileName = !isIos && target.exists ? unzipSync(await target.bytes()) : {};
  for (const [index, fileName] of fileNames.entries()) {
    assertNotCancelled();
    bytesByFileName[fileName] = await new File(directoryUri, fileName).bytes();
    const bytes = zipSync(bytesByFileName, { level: 0 });
    fakeFileSystem.addEntry(target.uri, bytes.slice(0, fakeZipArchive.maxSizeBytes));
    if (!isIos && bytes.length > fakeZipArchive.maxSizeBytes) throw new Error('No space left on device');
    fakeZipArchive.listeners.forEach((listener) => listener({ progress: (index + 1) / fileNames.length }));
  }
  if (isIos) assertNotCancelled();
  return targetPath;
}
