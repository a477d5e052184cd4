import { Mutex } from 'async-mutex';
import type { Adapters } from '../../../ports/adapters';
import { BUFFER_DURATION_MS } from '../../../ports/microphone';
import type { Unsubscribe } from '../../../ports/observable';
import { createEmitter } from '../../createEmitter';
import { PENDING_DIRECTORY } from '../../storage/paths';
import { applyTimeout } from '../../time/timers';

const CALL_TIMEOUT_MS = 5000;

/** `file` delivers buffers too, and writes an AAC file in `PENDING_DIRECTORY` for a video's soundtrack. */
export type RecorderMode = 'off' | 'buffers' | 'file';

export interface RecorderBuffer {
  samples: Float32Array;
  arrivalMs: number;
  /** True for the first buffer after a start or a resume. */
  isFirst: boolean;
}

export interface RecorderFile {
  path: string;
  /** Monotonic time of the file's first sample. */
  startMs: number;
  /** Resolves when the file is readable. The recorder continues in a new one. */
  close(): Promise<void>;
}

/** Serializes the microphone's calls and gives each a timeout. A failure is logged, and shows as missing buffers. */
export interface Recorder {
  getMode(): RecorderMode;
  setMode(mode: RecorderMode): void;
  /** Drops buffers and starts nothing until `resume` or `restart`. */
  suspend(): void;
  /** Continues the started microphone and its file. Restarts a microphone that failed to start. */
  resume(): void;
  restart(): void;
  /** True while a call of the microphone is running or queued. */
  isBusy(): boolean;
  /** True if the microphone has started and the recorder is not suspended. */
  isDelivering(): boolean;
  /** 0 if no file is being written. */
  getFileDurationMs: () => number;
  /** The caller must close and later delete the file. `null` if none is being written. */
  claimFile(): RecorderFile | null;
  subscribeToBuffers(listener: (buffer: RecorderBuffer) => void): Unsubscribe;
}

/** The time from one `Microphone.start` to its `stop`. */
interface Run {
  readonly path: string | null;
  /** An `obsolete` run failed to start or awaits its stop. */
  status: 'starting' | 'running' | 'obsolete';
  /** An unclaimed file is deleted when its run stops. */
  isClaimed: boolean;
  bufferCount: number;
  /** The earliest estimate so far, since delivery only adds delay. */
  firstSampleMs: number;
}

type Dependencies = Pick<Adapters, 'microphone' | 'files' | 'clock' | 'createId' | 'logError'>;

export function createRecorder({ microphone, files, clock, createId, logError }: Dependencies): Recorder {
  const mutex = new Mutex();
  const buffers = createEmitter<RecorderBuffer>();
  let mode: RecorderMode = 'off';
  let run: Run | null = null;
  let isSuspended = false;
  let isNextBufferFirst = true;

  /** Resolves with `false` if `call` rejects or times out. */
  async function awaitCall(methodName: string, call: Promise<void>): Promise<boolean> {
    try {
      await applyTimeout(clock, `microphone.${methodName}`, CALL_TIMEOUT_MS, call);
      return true;
    } catch (error) {
      logError(`Calling microphone.${methodName}`, error);
      return false;
    }
  }

  async function startRun(): Promise<void> {
    if (run !== null || mode === 'off' || isSuspended) return;
    const path = mode === 'file' ? `${PENDING_DIRECTORY}/${createId()}.m4a` : null;
    const newRun: Run = { path, status: 'starting', isClaimed: false, bufferCount: 0, firstSampleMs: Infinity };
    run = newRun;
    isNextBufferFirst = true;
    const hasStarted = await awaitCall('start', microphone.start(path));
    // The file has begun by now, also if the callback drops its first buffers.
    newRun.firstSampleMs = clock.getMonotonicMs();
    if (newRun.status === 'starting') newRun.status = hasStarted ? 'running' : 'obsolete';
  }

  async function stopObsoleteRun(): Promise<void> {
    if (run?.status !== 'obsolete') return;
    const { path, isClaimed } = run;
    await awaitCall('stop', microphone.stop());
    run = null;
    if (path !== null && !isClaimed) {
      files.deleteFile(path).catch((error: unknown) => logError(`Deleting ${path}`, error));
    }
  }

  /** Stops `obsoleteRun`, if any, and then starts a run if `mode` needs one. Resolves after the stop. */
  function replaceRun(obsoleteRun: Run | null): Promise<void> {
    if (obsoleteRun) obsoleteRun.status = 'obsolete';
    const stopPromise = mutex.runExclusive(stopObsoleteRun);
    void mutex.runExclusive(startRun);
    return stopPromise;
  }

  async function releaseAudioSession(): Promise<void> {
    if (run === null) await awaitCall('releaseSession', microphone.releaseSession());
  }

  async function resumeRun(): Promise<void> {
    if (run?.status === 'running' && !isSuspended) await awaitCall('resume', microphone.resume());
  }

  function isDelivering(): boolean {
    return run?.status === 'running' && !isSuspended;
  }

  microphone.subscribeToBuffers((samples) => {
    // A buffer that arrives before `start` has resolved belongs to the previous run.
    if (!run || !isDelivering()) return;
    const buffer = { samples: samples.slice(), arrivalMs: clock.getMonotonicMs(), isFirst: isNextBufferFirst };
    isNextBufferFirst = false;
    run.bufferCount++;
    run.firstSampleMs = Math.min(run.firstSampleMs, buffer.arrivalMs - run.bufferCount * BUFFER_DURATION_MS);
    buffers.emit(buffer);
  });

  return {
    isDelivering,
    subscribeToBuffers: buffers.subscribe,
    getMode: () => mode,
    getFileDurationMs: () => (run?.path ? run.bufferCount * BUFFER_DURATION_MS : 0),
    isBusy: () => mutex.isLocked(),
    setMode(nextMode) {
      mode = nextMode;
      void replaceRun(run);
      if (mode !== 'off') return;
      isSuspended = false;
      void mutex.runExclusive(releaseAudioSession);
    },
    suspend() {
      isSuspended = true;
      isNextBufferFirst = true;
    },
    resume() {
      isSuspended = false;
      if (run && run.status !== 'obsolete') void mutex.runExclusive(resumeRun);
      else void replaceRun(run);
    },
    restart() {
      isSuspended = false;
      void replaceRun(run);
    },
    claimFile() {
      const claimedRun = run;
      if (!claimedRun?.path || !isDelivering() || claimedRun.bufferCount === 0) return null;
      claimedRun.isClaimed = true;
      return { path: claimedRun.path, startMs: claimedRun.firstSampleMs, close: () => replaceRun(claimedRun) };
    },
  };
}
