import type { FileTree } from '../../../ports/files';
import { getKindFromPath } from '../../library/recording';
import { probeMedia } from '../../media/probeMedia';
import { UnreadableMediaError } from '../../media/UnreadableMediaError';
import { readFile, readSizeBytes } from '../../storage/fileAccess';
import type { Yielder } from '../../time/createYielder';
import type { MediaFiles } from './exportDirectory';
import type { RecordingEntry } from './manifest';
import { FileProblemError } from './outcome';

const JPEG_SIGNATURE = [0xff, 0xd8];

/** One side's copy of the file whose row states `path`. */
export interface FileReplica {
  path: string;
  files: FileTree;
  storedPath: string;
  sizeBytes: number;
  sha256: string;
}

/** Converts a rejection of `operation`, which reads `path`, to a `FileProblemError`. */
export function guardRead<Result>(path: string, operation: Promise<Result>): Promise<Result> {
  return operation.catch((cause: unknown) => {
    throw new FileProblemError('fileUnreadable', path, { cause });
  });
}

export async function measureReplica(files: FileTree, storedPath: string, path: string): Promise<FileReplica> {
  const sizeBytes = await readSizeBytes(files, storedPath);
  return { path, files, storedPath, sizeBytes, sha256: await files.computeSha256(storedPath) };
}

/** Resolves with `null` if the file does not exist. Rejects with a `FileProblemError` if it cannot be read. */
export async function findReplica({ files, storedPaths }: MediaFiles, path: string): Promise<FileReplica | null> {
  const storedPath = storedPaths.get(path.toLowerCase());
  return storedPath === undefined ? null : guardRead(path, measureReplica(files, storedPath, path));
}

async function canParseFile({ files, path, storedPath }: FileReplica, yielder: Yielder): Promise<boolean> {
  if (getKindFromPath(path) === 'photo') {
    const header = await readFile(files, storedPath, (reader) => reader.readBytes(0, JPEG_SIGNATURE.length));
    return JPEG_SIGNATURE.every((byte, index) => header[index] === byte);
  }
  try {
    await probeMedia({ files, yielder }, storedPath);
    return true;
  } catch (error) {
    if (error instanceof UnreadableMediaError) return false;
    throw error;
  }
}

export function isPlayable(replica: FileReplica, yielder: Yielder): Promise<boolean> {
  return guardRead(replica.path, canParseFile(replica, yielder));
}

function matchesManifest({ path, sizeBytes, sha256 }: FileReplica, entry: RecordingEntry): boolean {
  return sizeBytes === entry.sizeBytesByPath[path] && sha256 === (entry.sha256ByPath[path] ?? sha256);
}

/**
 * True if `destination` is a damaged copy of `source`. The manifest's hash is not the first criterion, because it may be
 * that of a file which was already damaged when it was exported. Rejects with a `FileProblemError` if the two differ and
 * nothing shows which one is intact.
 */
export async function needsRepair(
  destination: FileReplica,
  source: FileReplica,
  entry: RecordingEntry,
  yielder: Yielder,
): Promise<boolean> {
  if (destination.sha256 === source.sha256) return false;
  const criteria: ((replica: FileReplica) => Promise<boolean> | boolean | number)[] = [
    (replica) => isPlayable(replica, yielder),
    ({ sizeBytes }) => sizeBytes === entry.recording.sizeBytes,
    (replica) => matchesManifest(replica, entry),
    ({ sizeBytes }) => sizeBytes,
  ];
  for (const getScore of criteria) {
    const difference = Number(await getScore(source)) - Number(await getScore(destination));
    if (difference !== 0) return difference > 0;
  }
  throw new FileProblemError('fileChanged', source.path);
}

/** Rejects with a `FileProblemError` unless `replica` is the file that `entry` describes. */
export async function assertIntact(replica: FileReplica, entry: RecordingEntry, yielder: Yielder): Promise<void> {
  const { path, sizeBytes, sha256 } = replica;
  const expectedSizeBytes = entry.sizeBytesByPath[path] ?? sizeBytes;
  const expectedSha256 = entry.sha256ByPath[path];
  if (sizeBytes < expectedSizeBytes) throw new FileProblemError('fileTruncated', path);
  const isContentValid = expectedSha256 === undefined ? await isPlayable(replica, yielder) : sha256 === expectedSha256;
  if (sizeBytes > expectedSizeBytes || !isContentValid) throw new FileProblemError('fileChanged', path);
}
