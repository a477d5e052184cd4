import type { Adapters } from '../../ports/adapters';
import { BEEP_DURATION_MS, SAMPLE_RATE_HZ } from '../../ports/microphone';
import type { Unsubscribe } from '../../ports/observable';
import { convertSecToBufferCount } from '../audio/bufferCount';
import { createTrigger } from '../audio/createTrigger';
import { pushBounded } from '../audio/pushBounded';
import { createSoundTracker, type Sound } from '../audio/soundTracker';
import type { TriggerConfig, TriggerReading } from '../audio/trigger';
import { createEmitter } from '../createEmitter';
import { DEFAULT_SETTINGS, getTriggerConfig } from '../settings/settings';
import { MINUTE_MS } from '../time/units';
import type { AudioStream } from './audioStream/audioStream';
import type { AudioBuffer } from './audioStream/bufferTimeline';

/** Covers the look-back plus the longest pre-roll. */
const RECENT_READING_COUNT = convertSecToBufferCount(20);
/** Covers output and input latency and the echo. */
const BEEP_DECAY_MS = 600;
/** After a longer time without a buffer the phone may have moved, so the background is learned again. */
const MAX_BACKGROUND_AGE_MS = 5 * MINUTE_MS;

/** A buffer with the trigger's result for it. A reading with `isTriggered` is called a firing. */
export interface AudioReading extends AudioBuffer, TriggerReading {
  /** The sound up to this buffer. `null` unless `isTriggered`. */
  sound: Sound | null;
}

/** Runs one trigger over the audio stream, so that the meter, Calibrate and a session share its background model. */
export interface TriggerStream {
  subscribeToReadings: (listener: (reading: AudioReading) => void) => Unsubscribe;
  /** Contiguous, oldest first, and at most 20 s. During a listener's call, the last is that listener's `reading`. */
  getRecentReadings(): readonly AudioReading[];
  setTriggerConfig(config: TriggerConfig): void;
  /** Plays a beep that does not fire the trigger. */
  playBeep(): void;
}

export function createTriggerStream(
  { clock, beeper }: Pick<Adapters, 'clock' | 'beeper'>,
  audioStream: Pick<AudioStream, 'subscribeToBuffers'>,
): TriggerStream {
  const readings = createEmitter<AudioReading>();
  const soundTracker = createSoundTracker();
  let config = getTriggerConfig(DEFAULT_SETTINGS);
  let trigger = createTrigger(config, SAMPLE_RATE_HZ);
  let recentReadings: AudioReading[] = [];
  // Epoch time, because the monotonic clock can stop while the phone sleeps.
  let lastBufferEpochMs = -Infinity;
  let beepEndMs = -Infinity;

  function handleDiscontinuity(): void {
    recentReadings = [];
    if (clock.getEpochMs() - lastBufferEpochMs > MAX_BACKGROUND_AGE_MS) trigger = createTrigger(config, SAMPLE_RATE_HZ);
    trigger.handleRecorderRestart();
  }

  audioStream.subscribeToBuffers((buffer) => {
    const { samples, isAfterDiscontinuity, endMs } = buffer;
    if (isAfterDiscontinuity) handleDiscontinuity();
    lastBufferEpochMs = clock.getEpochMs();

    const result = endMs > beepEndMs ? trigger.processBuffer(samples) : trigger.processIgnoredBuffer(samples);
    const reading = { ...buffer, ...result, sound: soundTracker.addReading(result, endMs)?.sound ?? null };
    pushBounded(recentReadings, reading, RECENT_READING_COUNT);
    readings.emit(reading);
  });

  return {
    subscribeToReadings: readings.subscribe,
    getRecentReadings: () => recentReadings,
    setTriggerConfig(nextConfig) {
      config = nextConfig;
      trigger.setConfig(config);
    },
    playBeep() {
      beepEndMs = clock.getMonotonicMs() + BEEP_DURATION_MS + BEEP_DECAY_MS;
      beeper.playBeep();
    },
  };
}
