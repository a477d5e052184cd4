import type { Recording } from '../../library/recording';

export type FileProblem = 'fileMissing' | 'fileTruncated' | 'fileChanged' | 'fileUnreadable';
export type EntryProblem = 'entryInvalid' | 'idDuplicated' | 'pathOutside' | 'pathMismatched';
export type OmissionReason = FileProblem | EntryProblem | 'liteLimit' | 'historyUnreadable';

/** An item that a transfer left out while it continued with the others. */
export interface Omission {
  reason: OmissionReason;
  /** A path, an id, or a position in the manifest such as `recordings[3].recording.note`. */
  subject: string;
  /** Set for a `FileProblem`. */
  recording?: Recording;
}

/** What stopped a whole transfer. */
export type TransferFailure =
  | { type: 'cancelled' }
  | { type: 'manifestMissing' }
  | { type: 'manifestDamaged'; fileName: string; cause: 'encoding' | 'syntax' | 'structure' }
  | { type: 'manifestNewer'; version: number }
  | { type: 'manifestTooLarge'; fileName: string; sizeBytes: number }
  | { type: 'libraryTooLarge' }
  | { type: 'noSpace'; requiredBytes: number; freeBytes: number }
  | { type: 'ioError' };

export interface ExportSummary {
  type: 'exported';
  recordingCount: number;
  sessionCount: number;
  sizeBytes: number;
  /** Recordings that only an earlier export to the same directory holds. */
  retainedCount: number;
  omissions: Omission[];
}

export interface ImportSummary {
  type: 'imported';
  recordingCount: number;
  sessionCount: number;
  tagCount: number;
  /** Recordings that the library already had. */
  existingCount: number;
  /** True if the newest manifest is damaged and the one before it was read. */
  isManifestOutdated: boolean;
  omissions: Omission[];
}

export type TransferOutcome = ExportSummary | ImportSummary | TransferFailure;

export class TransferError extends Error {
  readonly failure: TransferFailure;

  constructor(failure: TransferFailure) {
    super(`Transfer stopped with ${JSON.stringify(failure)}`);
    this.name = 'TransferError';
    this.failure = failure;
  }
}
