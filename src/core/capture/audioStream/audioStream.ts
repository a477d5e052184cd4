import { createStore } from 'zustand/vanilla';
import type { Adapters } from '../../../ports/adapters';
import { BUFFER_DURATION_MS, type AudioInterruption } from '../../../ports/microphone';
import type { Observable, Unsubscribe } from '../../../ports/observable';
import { createEmitter } from '../../createEmitter';
import { createBufferTimeline, type AudioBuffer } from './bufferTimeline';
import type { Recorder, RecorderBuffer, RecorderFile, RecorderMode } from './recorder';
import { startWatchdog, type Watchdog } from './watchdog';

/** A noise gate also delivers constant samples, so a shorter run of them is no gap. */
const NO_SIGNAL_TIMEOUT_MS = 30_000;
/** After a longer time without a buffer, the recorder's file is assumed to have stalled too. */
const MAX_DELIVERY_DELAY_MS = 500;
/** The input stays paused this long after playback, which covers output and input latency and the echo. */
const PLAYBACK_DECAY_MS = 500;

/** The reasons for which the app itself discards the input. */
export type PauseReason = 'playback' | 'userPause';

export interface AudioGap {
  /** Buffers continue only during `noSignal`. `Gap` in session.ts describes each reason. */
  reason: PauseReason | 'interruption' | 'noBuffers' | 'noSignal';
  /** Monotonic. It precedes the gap's detection. */
  startMs: number;
}

interface SoundtrackFile extends RecorderFile {
  /** The monotonic time of the file's last sample, if it is closed now. */
  getEndMs(): number;
}

/** The microphone as timed buffers and gaps. A `Watchdog` retries the input after a stall or an interruption. */
export interface AudioStream {
  /** The open gap. It closes before the next buffer is delivered, and when the mode becomes `off`. */
  gap: Observable<AudioGap | null>;
  subscribeToBuffers: (listener: (buffer: AudioBuffer) => void) => Unsubscribe;
  /** A pause leaves the recorder started, because iOS could not start it again in the background. */
  configureStream(mode: RecorderMode, pauseReason: PauseReason | null): void;
  /** Resumes or restarts the recorder immediately. Does nothing without a `gap`, or during a pause. */
  retryInput: () => void;
  /** The caller must close and later delete the file. `null` unless the recorder is writing one. */
  claimFile(): SoundtrackFile | null;
  /** 0 unless the recorder is writing a file. */
  getFileDurationMs(): number;
  /** Deletes an unclaimed file. A restart opens no `gap`, but a session logs one that lasts `MIN_GAP_MS`. */
  restartRecorder: () => void;
}

/** True if no buffers are delivered, whether the app, the system or a fault has stopped them. */
export function isInputPaused(gap: AudioGap | null): boolean {
  return gap !== null && gap.reason !== 'noSignal';
}

export function createAudioStream(
  { microphone, clock, appVisibility }: Pick<Adapters, 'microphone' | 'clock' | 'appVisibility'>,
  recorder: Recorder,
): AudioStream {
  const gap = createStore<AudioGap | null>(() => null);
  const buffers = createEmitter<AudioBuffer>();
  let timeline = createBufferTimeline();
  let watchdog: Watchdog | null = null;
  let pauseReason: PauseReason | null = null;
  /** True from `inputLost` to the next interruption event or buffer. */
  let isInterrupted = false;
  /** True if `recorder.resume` cannot repair the input. Only Android's events set it. */
  let needsRestart = false;
  let playbackDecayEndMs = -Infinity;
  /** The `endMs` of the last delivered buffer, or the recorder's start before the first one. */
  let lastSampleMs = 0;
  /** The duration of the current run of constant buffers. */
  let constantMs = 0;

  /** An open gap with another reason ends now, and `startMs` is then ignored. */
  function openGap(reason: AudioGap['reason'], startMs = lastSampleMs): void {
    const currentGap = gap.getState();
    if (currentGap === null) gap.setState({ reason, startMs });
    else if (currentGap.reason !== reason) gap.setState({ reason, startMs: clock.getMonotonicMs() });
  }

  function deliverBuffer(buffer: AudioBuffer): void {
    const { samples, endMs } = buffer;
    lastSampleMs = endMs;
    constantMs = samples.every((sample) => sample === samples[0]) ? constantMs + BUFFER_DURATION_MS : 0;
    if (constantMs >= NO_SIGNAL_TIMEOUT_MS) openGap('noSignal', endMs - constantMs);
    else gap.setState(null);
    buffers.emit(buffer);
  }

  function handleRecorderBuffer(arrival: RecorderBuffer): void {
    isInterrupted = false;
    needsRestart = false;
    watchdog?.reportBuffer();
    if (arrival.isFirst) timeline = createBufferTimeline();
    if (arrival.arrivalMs <= playbackDecayEndMs) return;
    const result = timeline.addArrival(arrival);
    // A dropout is detected only after its end, so `deliverBuffer` closes this gap at once.
    if (result.isAfterDropout) openGap('noBuffers');
    for (const buffer of result.buffers) {
      // A listener can end a video and so restart the recorder, whose next file lacks the remaining buffers.
      if (recorder.isDelivering()) deliverBuffer(buffer);
    }
  }

  function retryInput(): void {
    const reason = gap.getState()?.reason;
    if (reason === undefined || pauseReason !== null) return;
    // Android pauses the microphone itself before it reports the notification's Pause.
    const isSuspendedBySystem = reason === 'interruption' || reason === 'userPause';
    // iOS refuses a start in the background.
    const canRestart = appVisibility.getState() === 'foreground';
    if (needsRestart || (canRestart && !isSuspendedBySystem)) recorder.restart();
    else recorder.resume();
  }

  /** The watchdog does not tick in a suspended app, or without buffers in the background on Android. */
  function detectMissedStall(): void {
    if (!isInputPaused(gap.getState()) && watchdog?.isBufferOverdue()) openGap('noBuffers');
  }

  function restartWatchdog(): void {
    watchdog?.stopWatching();
    watchdog = null;
    if (recorder.getMode() === 'off') return;
    watchdog = startWatchdog(clock, {
      getStatus() {
        if (pauseReason !== null || recorder.isBusy()) return 'waiting';
        return isInterrupted ? 'interrupted' : 'running';
      },
      onStall: () => openGap('noBuffers'),
      onRetry: retryInput,
    });
  }

  /** Call it after `pauseReason` or `isInterrupted` has changed. */
  function suspendOrRetryInput(): void {
    const reason = pauseReason ?? (isInterrupted ? 'interruption' : null);
    restartWatchdog();
    if (reason === null) return retryInput();
    recorder.suspend();
    openGap(reason);
  }

  function handleInterruption(interruption: AudioInterruption): void {
    if (recorder.getMode() === 'off') return;
    detectMissedStall();
    isInterrupted = interruption === 'inputLost';
    needsRestart = interruption === 'inputChanged';
    if (needsRestart && pauseReason === null) openGap('noBuffers');
    suspendOrRetryInput();
  }

  function changePauseReason(nextPauseReason: PauseReason | null): void {
    if (pauseReason === 'playback') playbackDecayEndMs = clock.getMonotonicMs() + PLAYBACK_DECAY_MS;
    pauseReason = nextPauseReason;
    detectMissedStall();
    // `userPause` is about to replace the gap's reason, and `retryInput` would then only resume the stalled recorder.
    if (pauseReason === 'userPause' && gap.getState()?.reason === 'noBuffers') needsRestart = true;
    suspendOrRetryInput();
  }

  function changeMode(mode: RecorderMode): void {
    if (recorder.getMode() === 'off') lastSampleMs = clock.getMonotonicMs();
    recorder.setMode(mode);
    restartWatchdog();
    if (mode !== 'off') return;
    pauseReason = null;
    isInterrupted = false;
    constantMs = 0;
    gap.setState(null);
  }

  /** The file continues after `lastSampleMs`, unless the input has stalled. */
  function getFileEndMs(): number {
    const nowMs = clock.getMonotonicMs();
    return isInputPaused(gap.getState()) || nowMs - lastSampleMs > MAX_DELIVERY_DELAY_MS ? lastSampleMs : nowMs;
  }

  recorder.subscribeToBuffers(handleRecorderBuffer);
  microphone.subscribeToInterruptions(handleInterruption);
  appVisibility.subscribe((visibility) => {
    if (visibility === 'background') return;
    detectMissedStall();
    if (isInputPaused(gap.getState())) retryInput();
  });

  return {
    gap,
    retryInput,
    subscribeToBuffers: buffers.subscribe,
    getFileDurationMs: recorder.getFileDurationMs,
    restartRecorder: () => recorder.restart(),
    configureStream(mode, nextPauseReason) {
      if (mode !== recorder.getMode()) changeMode(mode);
      if (mode !== 'off' && nextPauseReason !== pauseReason) changePauseReason(nextPauseReason);
    },
    claimFile() {
      const file = isInputPaused(gap.getState()) ? null : recorder.claimFile();
      return file && { ...file, getEndMs: getFileEndMs };
    },
  };
}
