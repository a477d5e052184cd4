import type { Recording } from '../../library/recording';

type FileProblem = 'fileMissing' | 'fileTruncated' | 'fileChanged' | 'fileUnreadable';
type EntryProblem = 'entryInvalid' | 'idDuplicated' | 'pathOutside' | 'pathMismatched';
/**
 * - `libraryFileDamaged`: an export kept its own intact file instead of the library's.
 * - `libraryFileUnplayable`: an export copied a damaged file, because it had no better one.
 * - `photoSoundLost`: a photo was imported without its sound, whose file has a `FileProblem`.
 */
export type OmissionReason =
  | FileProblem
  | EntryProblem
  | 'libraryFileDamaged'
  | 'libraryFileUnplayable'
  | 'photoSoundLost'
  | 'liteLimit'
  | 'historyUnreadable';

/** An item that a transfer left out while it continued with the others. */
export interface Omission {
  reason: OmissionReason;
  /** A path, an id, or a position in the manifest such as `recordings[3].recording.note`. */
  subject: string;
  /** Set if `subject` is the path of its file. */
  recording?: Recording;
}

export interface ManifestDamage {
  fileName: string;
  cause: 'encoding' | 'syntax' | 'structure';
}

/** What stopped a whole transfer. */
export type TransferFailure =
  | { type: 'cancelled' }
  | { type: 'manifestMissing' }
  | ({ type: 'manifestDamaged' } & ManifestDamage)
  | { type: 'manifestNewer'; version: number }
  | { type: 'manifestTooLarge'; fileName: string; sizeBytes: number }
  | { type: 'libraryTooLarge' }
  | { type: 'noSpace'; requiredBytes: number; freeBytes: number }
  | { type: 'ioError' };

/** The changes of a transfer to one table of its destination. */
export interface ChangeCounts {
  addedCount: number;
  updatedCount: number;
  unchangedCount: number;
}

export interface TransferSummary {
  type: 'completed';
  recordings: ChangeCounts;
  sessions: ChangeCounts;
  tags: ChangeCounts;
  /** Recordings that the destination already had, and whose missing or damaged file was copied again. */
  repairedCount: number;
  /** Added recordings that no manifest lists, so that they have no date, note or tags. */
  recoveredCount: number;
  /** Manifests that were read only in part, or not at all. */
  damagedManifests: ManifestDamage[];
  omissions: Omission[];
}

export type TransferOutcome = TransferSummary | TransferFailure;

export class TransferError extends Error {
  readonly failure: TransferFailure;

  constructor(failure: TransferFailure) {
    super(`Transfer stopped with ${JSON.stringify(failure)}`);
    this.name = 'TransferError';
    this.failure = failure;
  }
}

/** Causes one recording or one thumbnail to be skipped. The transfer continues. */
export class FileProblemError extends Error {
  readonly problem: FileProblem;
  readonly path: string;

  constructor(problem: FileProblem, path: string, options?: ErrorOptions) {
    super(`Cannot transfer ${path}: ${problem}`, options);
    this.name = 'FileProblemError';
    this.problem = problem;
    this.path = path;
  }
}

/** A `catch` handler that gives `null` for a `FileProblemError`, and rethrows any other error. */
export function ignoreFileProblem(error: unknown): null {
  if (error instanceof FileProblemError) return null;
  throw error;
}
