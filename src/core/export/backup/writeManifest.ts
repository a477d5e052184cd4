import { assertSizeBytes, writeFile } from '../../storage/fileAccess';
import { getManifestPath, type ExportDirectory } from './exportDirectory';
import { serializeManifest, type Manifest } from './manifest';
import { TransferError } from './outcome';
import { MAX_MANIFEST_SIZE_BYTES, type StoredManifests } from './readManifests';
import type { Transfer } from './transfer';

const CHUNK_LENGTH = 64 * 1024;
/** The most that copying adds to a recording's entry: three files, each with a size and a hash under its path. */
const MAX_FILE_METADATA_BYTES = 750;

/** Passes the UTF-8 text of `fragments` to `onChunk`, and resolves with its size. */
async function encodeInChunks(
  fragments: Iterable<string>,
  transfer: Transfer,
  onChunk?: (bytes: Uint8Array) => Promise<void>,
): Promise<number> {
  let sizeBytes = 0;
  let bufferedText = '';

  async function flushText(): Promise<void> {
    await transfer.yieldIfDue();
    const bytes = new TextEncoder().encode(bufferedText);
    bufferedText = '';
    sizeBytes += bytes.length;
    if (sizeBytes > MAX_MANIFEST_SIZE_BYTES) throw new TransferError({ type: 'libraryTooLarge' });
    await onChunk?.(bytes);
  }

  for (const fragment of fragments) {
    if (bufferedText.length >= CHUNK_LENGTH) await flushText();
    bufferedText += fragment;
  }
  await flushText();
  return sizeBytes;
}

/** Rejects with a `TransferError` if `manifest` could exceed the size limit once all its files have been copied. */
export async function assertManifestFits(manifest: Manifest, transfer: Transfer): Promise<void> {
  const entries = [...manifest.recordings.values()];
  const unhashedCount = entries.filter(({ recording, sha256ByPath }) => !(recording.filePath in sha256ByPath)).length;
  const sizeBytes = await encodeInChunks(serializeManifest(manifest), transfer);
  if (sizeBytes + unhashedCount * MAX_FILE_METADATA_BYTES > MAX_MANIFEST_SIZE_BYTES) {
    throw new TransferError({ type: 'libraryTooLarge' });
  }
}

/**
 * Writes the next generation, because a picked directory cannot rename, and checks its size. It then deletes the
 * manifests that were already superseded. The previous manifest stays, and so does any that could not be read whole.
 */
export async function writeManifest(
  directory: ExportDirectory,
  manifest: Manifest,
  { intactManifests, salvagedSha256s }: StoredManifests,
  transfer: Transfer,
): Promise<void> {
  const { files, manifestFiles } = directory;
  const outputPath = getManifestPath(directory, (manifestFiles[0]?.generation ?? 0) + 1);
  const supersededSha256s = intactManifests.map(({ sha256 }) => sha256);
  const fragments = serializeManifest(manifest, { supersededSha256s, salvagedSha256s });
  let sizeBytes = 0;
  await writeFile(files, outputPath, async (appendBytes) => {
    sizeBytes = await encodeInChunks(fragments, transfer, appendBytes);
  });
  await assertSizeBytes(files, outputPath, sizeBytes);

  for (const { path } of intactManifests.filter(({ isSuperseded }) => isSuperseded)) {
    await files.deleteFile(path).catch((error: unknown) => transfer.logError(`Deleting ${path}`, error));
  }
}
