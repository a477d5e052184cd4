import type { Adapters } from '../../../ports/adapters';
import { createYielder } from '../../time/createYielder';
import { TransferError, type Omission } from './outcome';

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
  const yielder = createYielder(clock);
  const transfer: Transfer = {
    progress: { ...INITIAL_PROGRESS },
    omissions: [],
    logError,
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
