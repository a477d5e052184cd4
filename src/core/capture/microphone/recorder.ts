import { Mutex } from 'async-mutex';
import type { Adapters } from '../../../ports/adapters';
import { PENDING_DIRECTORY } from '../../storage/paths';
import { applyTimeout } from '../../time/timers';
import { createAudioTimeline, type AudioTimeline } from './audioTimeline';

const RECORDER_TIMEOUT_MS = 5000;

/** `meter` only delivers buffers. `record` also writes a file in the pending directory. */
export type RecorderMode = 'off' | 'meter' | 'record';

/** The time from one `Microphone.start` to its `stop`. */
export interface RecorderRun {
  readonly path: string | null;
  readonly timeline: AudioTimeline;
  /** A claimed file belongs to a capture. Any other file is deleted when its run stops. */
  isClaimed: boolean;
  /** A run whose start failed stays `starting`. `closing` lasts beyond the end of the run. */
  status: 'starting' | 'running' | 'closing';
}

/** Serializes the microphone's calls and gives each a timeout. No method rejects; the watchdog notices a failure. */
export interface Recorder {
  getRun(): RecorderRun | null;
  isBusy(): boolean;
  waitUntilSettled(): Promise<void>;
  /** Stops `run` if it is still the current one, then starts a run unless the mode is `off`. */
  restartRun(run: RecorderRun | null): Promise<void>;
  setMode(mode: RecorderMode): void;
}

export type RecorderDependencies = Pick<Adapters, 'microphone' | 'files' | 'clock' | 'createId' | 'logError'>;

export function createRecorder({ microphone, files, clock, createId, logError }: RecorderDependencies): Recorder {
  const mutex = new Mutex();
  let mode: RecorderMode = 'off';
  let currentRun: RecorderRun | null = null;

  async function startRun(): Promise<void> {
    const run: RecorderRun = {
      path: mode === 'record' ? `${PENDING_DIRECTORY}/${createId()}.m4a` : null,
      timeline: createAudioTimeline(clock.getMonotonicMs()),
      isClaimed: false,
      status: 'starting',
    };
    currentRun = run;
    try {
      await applyTimeout(clock, 'microphone.start', RECORDER_TIMEOUT_MS, microphone.start(run.path));
      if (run.status === 'starting') run.status = 'running';
    } catch (error) {
      logError('Starting the microphone', error);
    }
  }

  async function stopRun({ path, isClaimed }: RecorderRun): Promise<void> {
    try {
      await applyTimeout(clock, 'microphone.stop', RECORDER_TIMEOUT_MS, microphone.stop());
    } catch (error) {
      logError('Stopping the microphone', error);
    }
    currentRun = null;
    if (path !== null && !isClaimed) {
      files.deleteFile(path).catch((error: unknown) => logError(`Deleting ${path}`, error));
    }
  }

  function restartRun(run: RecorderRun | null): Promise<void> {
    if (run) run.status = 'closing';
    return mutex.runExclusive(async () => {
      if (currentRun?.status === 'closing') await stopRun(currentRun);
      if (currentRun === null && mode !== 'off') await startRun();
    });
  }

  return {
    restartRun,
    getRun: () => currentRun,
    isBusy: () => mutex.isLocked(),
    waitUntilSettled: () => mutex.waitForUnlock(),
    setMode(nextMode) {
      if (nextMode === mode) return;
      mode = nextMode;
      void restartRun(currentRun);
    },
  };
}
