import { createStore } from 'zustand/vanilla';
import type { Adapters } from '../../../ports/adapters';
import type { Observable } from '../../../ports/observable';
import { getRemainingCount, type EditionLimits, type QuotaCounts } from '../../edition';
import { exportLibrary } from './exportLibrary';
import { importLibrary, type ImportDestination } from './importLibrary';
import { TransferError, type TransferOutcome } from './outcome';
import { createTransfer, INITIAL_PROGRESS, type TransferProgress } from './transfer';

export type TransferDirection = 'export' | 'import';

export type BackupState =
  | { status: 'idle' | 'picking' }
  | { status: 'running' | 'cancelling'; direction: TransferDirection; progress: TransferProgress }
  | { status: 'finished'; direction: TransferDirection; outcome: TransferOutcome };

/** Runs one export or import at a time. */
export interface BackupService {
  store: Observable<BackupState>;
  /** Opens the directory picker and resolves when the transfer has ended. Never rejects. Does nothing while one runs. */
  runTransfer(direction: TransferDirection): Promise<void>;
  /**
   * Releases keep-awake at once and adds no further recording, so the trigger can be armed straight afterwards. The
   * status is `cancelling` until the current file operation ends.
   */
  cancelTransfer: () => void;
  dismissOutcome: () => void;
  /** Cancels any transfer and discards its outcome. */
  abandonTransfer: () => void;
}

type Dependencies = Omit<ImportDestination, 'getRemainingCount'> &
  Pick<Adapters, 'clock' | 'directoryPicker'> & {
    editionLimits: EditionLimits;
    quota: Observable<QuotaCounts>;
    /** Launch deletes temporary files, so no transfer may start before it ends. */
    waitForLaunch: () => Promise<void>;
  };

const OPERATIONS = { export: exportLibrary, import: importLibrary };

export function createBackupService(dependencies: Dependencies): BackupService {
  const { clock, directoryPicker, editionLimits, quota, logError, waitForLaunch } = dependencies;
  const store = createStore<BackupState>(() => ({ status: 'idle' }));
  let isAbandoned = false;

  const destination: ImportDestination = {
    ...dependencies,
    getRemainingCount: (kind) => getRemainingCount(editionLimits, quota.getState(), kind),
  };

  function isCancelled(): boolean {
    return store.getState().status === 'cancelling';
  }

  /** Resolves with `null` if the user closes the picker. */
  async function pickAndTransfer(direction: TransferDirection): Promise<TransferOutcome | null> {
    try {
      const directory = await directoryPicker.pickDirectory();
      if (!directory || isAbandoned) return null;
      store.setState({ status: 'running', direction, progress: INITIAL_PROGRESS }, true);
      await waitForLaunch();
      // The app that imports these sessions must not announce their stops again.
      if (direction === 'export') await dependencies.sessions.acknowledgeStops();
      // The first listing blocks on Android, so the progress view renders before it.
      await clock.yieldToEventLoop();
      const transfer = createTransfer(dependencies, isCancelled, (progress) => store.setState({ progress }));
      return await OPERATIONS[direction](destination, directory, transfer);
    } catch (error) {
      if (error instanceof TransferError) return error.failure;
      logError(`Library ${direction}`, error);
      return { type: 'ioError' };
    }
  }

  function cancelTransfer(): void {
    if (store.getState().status === 'running') store.setState({ status: 'cancelling' });
  }

  function dismissOutcome(): void {
    if (store.getState().status === 'finished') store.setState({ status: 'idle' }, true);
  }

  return {
    store,
    cancelTransfer,
    dismissOutcome,
    async runTransfer(direction) {
      const { status } = store.getState();
      if (status !== 'idle' && status !== 'finished') return;
      isAbandoned = false;
      store.setState({ status: 'picking' }, true);
      const outcome = await pickAndTransfer(direction);
      store.setState(outcome && !isAbandoned ? { status: 'finished', direction, outcome } : { status: 'idle' }, true);
    },
    abandonTransfer() {
      isAbandoned = true;
      cancelTransfer();
      dismissOutcome();
    },
  };
}
