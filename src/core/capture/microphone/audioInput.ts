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

/** A firing rests on this much audio. */
export const TRIGGER_SPAN_MS = 2 * BUFFER_DURATION_MS;
/** Covers the longest pre-roll and the distance to the key frame before it. */
const RECENT_READING_COUNT = 150;
const MAX_FILE_DURATION_MS = 30 * MINUTE_MS;
const QUIET_BEFORE_ROTATION_MS = 10_000;
/** Covers output and input latency and the room's echo. */
const BEEP_DECAY_MS = 600;

export interface AudioReading extends TriggerReading {
  /** Monotonic time of arrival. */
  timeMs: number;
  /** False for a buffer of only zeros, which no working microphone delivers. */
  hasSignal: boolean;
}

export interface AudioInputState {
  /** True after the watchdog gave up. The microphone is then off until `retryMicrophone` or a change of mode. */
  hasFailed: boolean;
  /** How often the watchdog has restarted the microphone. */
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

  function handleStall(): void {
    void recorder.restartRun(recorder.getRun());
    store.setState(({ stallCount }) => ({ stallCount: stallCount + 1 }));
  }

  function applyMode(hasFailed: boolean): void {
    const effectiveMode = hasFailed ? 'off' : mode;
    watchdog?.stopWatching();
    watchdog = null;
    recorder.setMode(effectiveMode);
    if (effectiveMode === 'off') {
      recentReadings = [];
      trigger = createTrigger(triggerConfig, SAMPLE_RATE_HZ);
    } else {
      watchdog = startWatchdog(clock, recorder, { onStall: handleStall, onFailure: () => applyMode(true) });
    }
    store.setState({ hasFailed });
  }

  function createReading(run: RecorderRun, samples: Float32Array, timeMs: number): AudioReading {
    const { level, meterLevel, isTriggered } = trigger.processBuffer(samples);
    // The sound of a firing must lie in this run's file.
    const canTrigger = run.timeline.getDurationMs() >= TRIGGER_SPAN_MS && timeMs > beepEndMs;
    const hasSignal = level > 0 || samples.some((sample) => sample !== 0);
    return { level, meterLevel, isTriggered: isTriggered && canTrigger, timeMs, hasSignal };
  }

  function rotateFileIfDue(run: RecorderRun, { meterLevel, timeMs }: AudioReading): void {
    if (meterLevel >= getMeterThreshold(triggerConfig)) lastLoudMs = timeMs;
    const isDue = run.path !== null && !run.isClaimed && run.timeline.getDurationMs() >= MAX_FILE_DURATION_MS;
    if (isDue && timeMs - lastLoudMs >= QUIET_BEFORE_ROTATION_MS) void recorder.restartRun(run);
  }

  microphone.subscribeToBuffers((samples) => {
    const run = recorder.getRun();
    if (!run) return;
    const timeMs = clock.getMonotonicMs();
    run.timeline.addBuffer(samples.length, timeMs);
    if (run.isStopping) return;

    const reading = createReading(run, samples, timeMs);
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
      applyMode(false);
    },
    setTriggerConfig(config) {
      if (shallow(config, triggerConfig)) return;
      triggerConfig = config;
      trigger = createTrigger(config, SAMPLE_RATE_HZ);
    },
    retryMicrophone() {
      if (store.getState().hasFailed) applyMode(false);
    },
    subscribeToReadings(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    claimRun() {
      const run = recorder.getRun();
      if (!run || run.path === null || run.isStopping) return null;
      run.isClaimed = true;
      return run;
    },
    playBeep() {
      beepEndMs = clock.getMonotonicMs() + BEEP_DURATION_MS + BEEP_DECAY_MS;
      beeper.playBeep();
    },
  };
}
