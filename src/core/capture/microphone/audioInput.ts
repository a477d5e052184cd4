import { shallow } from 'zustand/vanilla/shallow';
import { createStore } from 'zustand/vanilla';
import type { Adapters } from '../../../ports/adapters';
import { BEEP_DURATION_MS, BUFFER_DURATION_MS, SAMPLE_RATE_HZ } from '../../../ports/microphone';
import type { Observable, Unsubscribe } from '../../../ports/observable';
import { createTrigger } from '../../audio/createTrigger';
import { getMeterThreshold, type TriggerConfig, type TriggerReading } from '../../audio/trigger';
import { DEFAULT_SETTINGS, getTriggerConfig } from '../../settings/settings';
import { MINUTE_MS } from '../../time/units';
import { createRecorder, type RecorderDependencies, type RecorderMode, type RecorderRun } from './recorder';
import { startWatchdog, type Watchdog } from './watchdog';

/** A firing rests on this many buffers. */
export const TRIGGER_BUFFER_COUNT = 2;
export const TRIGGER_SPAN_MS = TRIGGER_BUFFER_COUNT * BUFFER_DURATION_MS;
/** Covers the longest pre-roll and the distance to the key frame before it. */
const RECENT_READING_COUNT = 150;
/** From this duration on, an unclaimed file is replaced after `QUIET_BEFORE_ROTATION_MS` without a loud buffer. */
const ROTATION_DURATION_MS = 30 * MINUTE_MS;
const QUIET_BEFORE_ROTATION_MS = 10_000;
/** From this duration on, one quiet buffer is enough. A ticking clock would otherwise prevent rotation all night. */
const MAX_FILE_DURATION_MS = 35 * MINUTE_MS;
/** Covers output and input latency and the room's echo. */
const BEEP_DECAY_MS = 600;

export interface AudioReading extends TriggerReading {
  /** Monotonic time of arrival. */
  timeMs: number;
  /** Estimated monotonic time of the buffer's last sample. For a while after a dropped buffer it is too early. */
  capturedMs: number;
  /** False for a buffer of only zeros, which no working microphone delivers. */
  hasSignal: boolean;
}

export interface AudioInputState {
  /** True after the watchdog gave up. The microphone is then off until `retryMicrophone` or a change of mode. */
  hasFailed: boolean;
  /** How often the watchdog has found the microphone without a signal. */
  stallCount: number;
}

/** The microphone as a stream of trigger readings, with a temporary audio file that a capture can claim. */
export interface AudioInput {
  store: Observable<AudioInputState>;
  setMode(mode: RecorderMode): void;
  setTriggerConfig(config: TriggerConfig): void;
  retryMicrophone(): void;
  /** Resolves when no start or stop is in progress. */
  waitUntilSettled(): Promise<void>;
  /** Oldest first. */
  getRecentReadings(): readonly AudioReading[];
  subscribeToReadings(listener: (reading: AudioReading) => void): Unsubscribe;
  /** Keeps the current file for the caller, who must close it and later delete it. `null` if none is being written. */
  claimRun(): RecorderRun | null;
  /** Closes the claimed file, and continues in a new one. */
  closeRun(run: RecorderRun): Promise<void>;
  /** Plays a beep that does not fire the trigger. */
  playBeep(): void;
}

export function createAudioInput(dependencies: RecorderDependencies & Pick<Adapters, 'beeper'>): AudioInput {
  const { clock, microphone, beeper } = dependencies;
  const store = createStore<AudioInputState>(() => ({ hasFailed: false, stallCount: 0 }));
  const recorder = createRecorder(dependencies);
  const listeners = new Set<(reading: AudioReading) => void>();
  let recentReadings: AudioReading[] = [];
  let mode: RecorderMode = 'off';
  let watchdog: Watchdog | null = null;
  let triggerConfig = getTriggerConfig(DEFAULT_SETTINGS);
  let trigger = createTrigger(triggerConfig, SAMPLE_RATE_HZ);
  let beepEndMs = -Infinity;
  let lastLoudMs = -Infinity;

  function applyMode(effectiveMode: RecorderMode): void {
    watchdog?.stopWatching();
    watchdog = effectiveMode === 'off' ? null : startWatchdog(clock, recorder, handleStall);
    recorder.setMode(effectiveMode);
    if (effectiveMode !== 'off') return;
    recentReadings = [];
    trigger = createTrigger(triggerConfig, SAMPLE_RATE_HZ);
  }

  function handleStall(hasFailed: boolean): void {
    if (hasFailed) applyMode('off');
    else void recorder.restartRun(recorder.getRun());
    store.setState(({ stallCount }) => ({ hasFailed, stallCount: stallCount + 1 }));
  }

  function applyRequestedMode(): void {
    applyMode(mode);
    store.setState({ hasFailed: false });
  }

  function createReading({ timeline }: RecorderRun, samples: Float32Array): AudioReading {
    const timeMs = clock.getMonotonicMs();
    const capturedMs = timeline.getEndMs();
    const hasSignal = samples.some((sample) => sample !== 0);
    // A stall's zeros would restart the adaptive trigger's learning, and a beep would keep it firing for a while.
    const isRoomSound = hasSignal && capturedMs > beepEndMs;
    const reading = isRoomSound ? trigger.processBuffer(samples) : trigger.processIgnoredBuffer(samples);
    // The sound of a firing must lie in this run's file.
    const canTrigger = timeline.getDurationMs() >= TRIGGER_SPAN_MS;
    return { ...reading, isTriggered: reading.isTriggered && canTrigger, timeMs, capturedMs, hasSignal };
  }

  function rotateFileIfDue(run: RecorderRun, { meterLevel, timeMs }: AudioReading): void {
    if (meterLevel >= getMeterThreshold(triggerConfig)) lastLoudMs = timeMs;
    const durationMs = run.timeline.getDurationMs();
    if (run.path === null || run.isClaimed || durationMs < ROTATION_DURATION_MS) return;
    const requiredQuietMs = durationMs < MAX_FILE_DURATION_MS ? QUIET_BEFORE_ROTATION_MS : 0;
    if (timeMs - lastLoudMs > requiredQuietMs) void recorder.restartRun(run);
  }

  microphone.subscribeToBuffers((samples) => {
    const run = recorder.getRun();
    // A buffer that arrives before the start has resolved belongs to the previous run.
    if (run?.status !== 'running') return;
    run.timeline.addBuffer(samples.length, clock.getMonotonicMs());

    const reading = createReading(run, samples);
    if (reading.hasSignal) watchdog?.reportSignal();
    recentReadings.push(reading);
    if (recentReadings.length > RECENT_READING_COUNT) recentReadings.shift();
    // A listener may subscribe another, which finds this reading in `recentReadings`.
    for (const listener of [...listeners]) listener(reading);
    rotateFileIfDue(run, reading);
  });

  return {
    store,
    waitUntilSettled: () => recorder.waitUntilSettled(),
    closeRun: (run) => recorder.restartRun(run),
    getRecentReadings: () => recentReadings,
    setMode(nextMode) {
      if (nextMode === mode) return;
      mode = nextMode;
      applyRequestedMode();
    },
    setTriggerConfig(config) {
      if (shallow(config, triggerConfig)) return;
      triggerConfig = config;
      trigger.setConfig(config);
    },
    retryMicrophone() {
      if (store.getState().hasFailed) applyRequestedMode();
    },
    subscribeToReadings(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    claimRun() {
      const run = recorder.getRun();
      if (!run || run.path === null || run.status === 'closing') return null;
      run.isClaimed = true;
      return run;
    },
    playBeep() {
      beepEndMs = clock.getMonotonicMs() + BEEP_DURATION_MS + BEEP_DECAY_MS;
      beeper.playBeep();
    },
  };
}
