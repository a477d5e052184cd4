import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import type { Adapters } from '../../../ports/adapters';
import type { Observable } from '../../../ports/observable';
import type { Recording } from '../../library/recording';
import type { RecordingService } from '../../library/recordingService';
import { TimeoutError, waitForDelay } from '../../time/timers';
import { SECOND_MS } from '../../time/units';
import { applyForegroundTimeout } from '../../time/foregroundTimeout';
import type { CameraFiles } from './cameraFiles';
import { createCaptureWriter, type CaptureWriter } from './captureWriter';
import { storePendingCapture, type PendingCapture } from './pendingCapture';
import type { SaveSteps } from './saveSteps';

/** The delay before each retry. */
const RETRY_DELAYS_MS = [1000, 5000];
/** One attempt may take this long plus the clip's duration. */
const BASE_SAVE_TIMEOUT_MS = 60_000;

/**
 * - `saved`: a video or photo without a playable camera file gives an audio recording. A video with an incomplete
 *   soundtrack gives the video and then an audio recording.
 * - `empty`: no input was playable.
 * - `failed`: every attempt rejected, or one timed out. The inputs stay until a launch can save them.
 */
export type SaveOutcome = { status: 'saved'; recordings: Recording[] } | { status: 'empty' } | { status: 'failed' };

/** `row` has blank file fields. */
export interface UnsavedCapture {
  row: Recording;
  status: 'capturing' | 'saving' | 'failed';
  /** True if an earlier process left it. */
  isRecovered: boolean;
}

/** Turns captures into recordings, one at a time. No method rejects, and no edition limit applies. */
export interface SaveQueue {
  /** Oldest first. A capture leaves this list just after the library gains its id. */
  store: Observable<readonly UnsavedCapture[]>;
  /** `draft.preRollSec` is the duration of the audio from before the trigger that the caller will append. */
  openCapture(draft: Recording): CaptureWriter;
  /** Call it after `collectCameraFile` has resolved and the recorder's file is closed. */
  saveCapture(writer: CaptureWriter): Promise<SaveOutcome>;
  /** Saves a capture that an earlier process left. */
  recoverCapture(capture: PendingCapture): Promise<SaveOutcome>;
}

type Dependencies = Pick<Adapters, 'files' | 'keyValueStore' | 'clock' | 'appVisibility' | 'logError'> & {
  cameraFiles: CameraFiles;
  saveSteps: SaveSteps;
  recordings: RecordingService;
};

/** Runs a whole save. `retryCount` is 0 for the first. */
type Attempt = (retryCount: number) => Promise<Recording[]>;

export function createSaveQueue(dependencies: Dependencies): SaveQueue {
  const { files, keyValueStore, clock, appVisibility, logError, cameraFiles, saveSteps, recordings } = dependencies;
  const store = createStore<readonly UnsavedCapture[]>(() => []);
  const mutex = new Mutex();

  function addUnsavedCapture(capture: UnsavedCapture): void {
    store.setState([...store.getState(), capture], true);
  }

  /** Does nothing if the capture of `row` has been committed. */
  function setStatus(row: Recording, status: UnsavedCapture['status']): void {
    const captures = store
      .getState()
      .map((capture) => (capture.row.id === row.id ? { ...capture, row, status } : capture));
    store.setState(captures, true);
  }

  async function runSaveSteps(capture: PendingCapture): Promise<Recording[]> {
    await saveSteps.collectCameraFile(capture);
    const rows = await saveSteps.commitCapture(capture);
    store.setState((captures) => captures.filter(({ row }) => row.id !== capture.id), true);
    await saveSteps.deleteInputs(capture);
    for (const row of rows) void recordings.createThumbnail(row);
    return rows;
  }

  /** `recoveryCount` stays incremented only if the process ends meanwhile, not after an error such as a full disk. */
  async function attemptRecovery(capture: PendingCapture): Promise<Recording[]> {
    await storePendingCapture({ keyValueStore, logError }, { ...capture, recoveryCount: capture.recoveryCount + 1 });
    try {
      await saveSteps.rollBackCapture(capture);
      return await runSaveSteps(capture);
    } catch (error) {
      await storePendingCapture({ keyValueStore, logError }, capture);
      throw error;
    }
  }

  /** Other captures are saved during a retry delay. An attempt that timed out may still run, so it is the last. */
  async function runWithRetries(capture: PendingCapture, attempt: Attempt): Promise<Recording[]> {
    const timeoutMs = BASE_SAVE_TIMEOUT_MS + (capture.draft.durationSec ?? 0) * SECOND_MS;
    for (let retryCount = 0; ; retryCount++) {
      try {
        return await mutex.runExclusive(() =>
          applyForegroundTimeout(
            { clock, appVisibility },
            `The save of capture ${capture.id}`,
            timeoutMs,
            attempt(retryCount),
          ),
        );
      } catch (error) {
        const delayMs = RETRY_DELAYS_MS[retryCount];
        if (delayMs === undefined || error instanceof TimeoutError) throw error;
        logError(`Saving capture ${capture.id}, attempt ${retryCount + 1}`, error);
        await waitForDelay(clock, delayMs);
      }
    }
  }

  async function enqueueCapture(capture: PendingCapture, attempt: Attempt): Promise<SaveOutcome> {
    try {
      const rows = await runWithRetries(capture, attempt);
      return rows.length > 0 ? { status: 'saved', recordings: rows } : { status: 'empty' };
    } catch (error) {
      logError(`Saving capture ${capture.id}`, error);
      setStatus(capture.draft, 'failed');
      return { status: 'failed' };
    }
  }

  return {
    store,
    openCapture(draft) {
      addUnsavedCapture({ row: draft, status: 'capturing', isRecovered: false });
      return createCaptureWriter(
        { files, keyValueStore, clock, appVisibility, logError, cameraFiles },
        draft,
        saveSteps.getStartLatencySec(),
      );
    },
    saveCapture(writer) {
      const { capture, closeJournal } = writer.finishCapture();
      setStatus(capture.draft, 'saving');
      return enqueueCapture(capture, async (retryCount) => {
        await closeJournal();
        // The previous attempt's own rollback may have failed too.
        if (retryCount > 0) await saveSteps.rollBackCapture(capture);
        return runSaveSteps(capture);
      });
    },
    recoverCapture(capture) {
      addUnsavedCapture({ row: capture.draft, status: 'saving', isRecovered: true });
      return enqueueCapture(capture, () => attemptRecovery(capture));
    },
  };
}
