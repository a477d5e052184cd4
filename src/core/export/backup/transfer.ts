import type { Adapters } from '../../../ports/adapters';
import { sumSizeBytes, type Recording } from '../../library/recording';
import { createYielder, type Yielder } from '../../time/createYielder';
import { FileProblemError, TransferError, type Omission } from './outcome';

export interface TransferProgress {
  phase: 'checking' | 'copying' | 'finishing';
  completedCount: number;
  totalCount: number;
  completedBytes: number;
  totalBytes: number;
}

export const INITIAL_PROGRESS: TransferProgress = {
  phase: 'checking',
  completedCount: 0,
  totalCount: 0,
  completedBytes: 0,
  totalBytes: 0,
};

/** The state of one running export or import. Its steps update `progress` and append to `omissions`. */
export interface Transfer {
  progress: TransferProgress;
  omissions: Omission[];
  logError: Adapters['logError'];
  yielder: Yielder;
  /**
   * Call it between steps. At intervals it publishes `progress` and yields to the event loop, which synchronous file
   * I/O never does. Rejects with a `TransferError` once the transfer is cancelled.
   */
  yieldIfDue: () => Promise<void>;
}

export function createTransfer(
  { clock, logError }: Pick<Adapters, 'clock' | 'logError'>,
  isCancelled: () => boolean,
  onProgress: (progress: TransferProgress) => void,
): Transfer {
  const yielder = createYielder(clock);
  const transfer: Transfer = {
    progress: { ...INITIAL_PROGRESS },
    omissions: [],
    logError,
    yielder,
    async yieldIfDue() {
      if (yielder.isDue()) {
        onProgress({ ...transfer.progress });
        await yielder.yieldToEventLoop();
      }
      if (isCancelled()) throw new TransferError({ type: 'cancelled' });
    },
  };
  return transfer;
}

export function startCopyingPhase(transfer: Transfer, recordings: readonly Recording[]): void {
  const totals = { totalCount: recordings.length, totalBytes: sumSizeBytes(recordings) };
  transfer.progress = { ...INITIAL_PROGRESS, ...totals, phase: 'copying' };
}

/**
 * Runs `transferFiles` for one recording of the copying phase, and advances the progress. A `FileProblemError` adds an
 * omission and gives `null`, so that the transfer continues.
 */
export async function transferRecording<Result>(
  transfer: Transfer,
  recording: Recording,
  transferFiles: () => Promise<Result>,
): Promise<Result | null> {
  await transfer.yieldIfDue();
  const { progress } = transfer;
  const endBytes = progress.completedBytes + recording.sizeBytes;
  try {
    return await transferFiles();
  } catch (error) {
    if (!(error instanceof FileProblemError)) throw error;
    // Only `fileUnreadable` has a `cause`, which the omission lacks.
    if (error.problem === 'fileUnreadable') transfer.logError(`Transferring recording ${recording.id}`, error);
    transfer.omissions.push({ reason: error.problem, subject: error.path, recording });
    return null;
  } finally {
    progress.completedCount++;
    progress.completedBytes = endBytes;
  }
}
