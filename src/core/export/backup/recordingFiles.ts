import type { FileTree } from '../../../ports/files';
import type { Recording } from '../../library/recording';
import { listFilePaths, RECORDINGS_DIRECTORY, THUMBNAILS_DIRECTORY } from '../../storage/paths';
import { sumBy } from '../../sumBy';
import { readSizeBytes, writeFile } from '../fileAccess';
import { getEntrySizeBytes, getRecordingPaths, type RecordingEntry } from './manifest';
import type { FileProblem } from './outcome';
import { INITIAL_PROGRESS, type Transfer } from './transfer';

export const COPY_CHUNK_SIZE_BYTES = 2 * 1024 * 1024;

/** Resolves with a file's size in bytes, or with the reason why it has none. */
export type MeasureFile = (path: string) => Promise<number | 'fileMissing' | 'fileUnreadable'>;

export interface FileCopy {
  sourcePath: string;
  destinationPath: string;
  sizeBytes: number;
}

class SourceFileError extends Error {
  readonly problem: FileProblem;

  constructor(problem: FileProblem, path: string) {
    super(`Cannot copy ${path}: ${problem}`);
    this.name = 'SourceFileError';
    this.problem = problem;
  }
}

/** Lists each media directory of `files` once, because a listing is slow on Android. */
export async function createFileMeasurer(files: FileTree, transfer: Transfer): Promise<MeasureFile> {
  const mediaPaths = await listFilePaths(files, RECORDINGS_DIRECTORY);
  const existingPaths = new Set(mediaPaths.concat(await listFilePaths(files, THUMBNAILS_DIRECTORY)));
  return async (path) => {
    if (!existingPaths.has(path)) return 'fileMissing';
    try {
      return await readSizeBytes(files, path);
    } catch (error) {
      transfer.logError(`Opening ${path}`, error);
      return 'fileUnreadable';
    }
  };
}

function compareSize(sizeBytes: number, expectedSizeBytes = sizeBytes): number | FileProblem {
  if (sizeBytes === expectedSizeBytes) return sizeBytes;
  return sizeBytes < expectedSizeBytes ? 'fileTruncated' : 'fileChanged';
}

/**
 * Measures a recording's files and compares them with any expected sizes. A bad thumbnail is dropped from the row,
 * because it can be made again. Any other bad file adds an omission and gives `null`.
 */
export async function checkRecordingFiles(
  measureFile: MeasureFile,
  recording: Recording,
  expectedSizeBytesByPath: Record<string, number>,
  transfer: Transfer,
): Promise<RecordingEntry | null> {
  await transfer.yieldIfDue();
  const entry: RecordingEntry = { recording, sizeBytesByPath: {} };
  for (const path of getRecordingPaths(recording)) {
    const measurement = await measureFile(path);
    const result =
      typeof measurement === 'number' ? compareSize(measurement, expectedSizeBytesByPath[path]) : measurement;
    if (typeof result === 'number') {
      entry.sizeBytesByPath[path] = result;
    } else if (recording.kind !== 'audio' && path === recording.thumbnailPath) {
      entry.recording = { ...recording, thumbnailPath: null };
    } else {
      transfer.omissions.push({ reason: result, subject: path, recording });
      return null;
    }
  }
  return entry;
}

export function startCopyingPhase(transfer: Transfer, entries: readonly RecordingEntry[]): void {
  const totalBytes = sumBy(entries, getEntrySizeBytes);
  transfer.progress = { ...INITIAL_PROGRESS, phase: 'copying', totalCount: entries.length, totalBytes };
}

async function copyFile(source: FileTree, destination: FileTree, copy: FileCopy, transfer: Transfer): Promise<void> {
  const { sourcePath, destinationPath, sizeBytes } = copy;

  function throwUnreadable(error: unknown): never {
    transfer.logError(`Reading ${sourcePath}`, error);
    throw new SourceFileError('fileUnreadable', sourcePath);
  }

  const reader = await source.openReader(sourcePath).catch(throwUnreadable);
  try {
    await writeFile(destination, destinationPath, async (appendBytes) => {
      for (let offset = 0; offset < sizeBytes; offset += COPY_CHUNK_SIZE_BYTES) {
        await transfer.yieldIfDue();
        const endOffset = Math.min(offset + COPY_CHUNK_SIZE_BYTES, sizeBytes);
        const bytes = await reader.readBytes(offset, endOffset).catch(throwUnreadable);
        if (offset + bytes.length < endOffset) throw new SourceFileError('fileTruncated', sourcePath);
        await appendBytes(bytes);
        transfer.progress.completedBytes += bytes.length;
      }
    });
  } finally {
    await reader.close();
  }
}

/**
 * Copies the files of one recording in chunks. A source that cannot be read adds an omission and gives `false`, so that
 * one bad file never blocks the rest. Rejects if `destination` cannot be written.
 */
export async function copyRecordingFiles(
  source: FileTree,
  destination: FileTree,
  recording: Recording,
  copies: readonly FileCopy[],
  transfer: Transfer,
): Promise<boolean> {
  await transfer.yieldIfDue();
  for (const copy of copies) {
    try {
      await copyFile(source, destination, copy, transfer);
    } catch (error) {
      if (!(error instanceof SourceFileError)) throw error;
      transfer.omissions.push({ reason: error.problem, subject: copy.sourcePath, recording });
      return false;
    }
  }
  transfer.progress.completedCount++;
  return true;
}
