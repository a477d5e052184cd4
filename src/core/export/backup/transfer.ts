import type { Adapters } from '../../../ports/adapters';
import { TransferError, type Omission } from './outcome';

const YIELD_INTERVAL_MS = 50;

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
  /**
   * Call it between steps. At intervals it publishes `progress` and yields to the event loop, which synchronous file
   * I/O never does. Rejects with a `TransferError` once the transfer is cancelled.
   */
  yieldIfDue(): Promise<void>;
}

export function createTransfer(
  { clock, logError }: Pick<Adapters, 'clock' | 'logError'>,
  isCancelled: () => boolean,
  onProgress: (progress: TransferProgress) => void,
): Transfer {
  let lastYieldMs = clock.getMonotonicMs();
  const transfer: Transfer = {
    progress: { ...INITIAL_PROGRESS },
    omissions: [],
    logError,
    async yieldIfDue() {
      if (clock.getMonotonicMs() - lastYieldMs >= YIELD_INTERVAL_MS) {
        onProgress({ ...transfer.progress });
        await clock.yieldToEventLoop();
        lastYieldMs = clock.getMonotonicMs();
      }
      if (isCancelled()) throw new TransferError({ type: 'cancelled' });
    },
  };
  return transfer;
}
