import { createTrigger } from '../../src/core/audio/createTrigger';
import type { TriggerReading } from '../../src/core/audio/trigger';
import { createFingerprintBuilder } from '../../src/core/similarity/fingerprintBuilder';
import { BUFFER_SAMPLE_COUNT, SAMPLE_RATE_HZ } from '../../src/ports/microphone';
import { convertLevelToRms, createRandom } from '../signalMath';
import { synthesizeSound } from '../synthesizeSound';
import type { Soundtrack } from './clipTemplates';

export const SAMPLE_TRIGGER = { mode: 'adaptive', sensitivity: 'medium' } as const;
export const BACKGROUND_LEVEL = 12;
/** The trigger learns the background from this much audio before the soundtrack. */
const LEARNING_SEC = 10;

export interface RenderedSoundtrack {
  samples: Float32Array;
  /** Of the app's trigger, one for each buffer of `samples`. */
  readings: TriggerReading[];
  fingerprint: string | null;
}

const renderedSoundtracks = new Map<Soundtrack, RenderedSoundtrack>();

function mixSamples({ soundName, aboveBackgroundDb, onsetsSec, durationSec }: Soundtrack): Float32Array {
  const getRandom = createRandom(7);
  const backgroundRms = convertLevelToRms(BACKGROUND_LEVEL);
  // Uniform noise in a range of width 1 has an RMS of 1 / sqrt(12).
  const samples = new Float32Array((LEARNING_SEC + durationSec) * SAMPLE_RATE_HZ).map(
    () => backgroundRms * Math.sqrt(12) * (getRandom() - 0.5),
  );
  const sound = synthesizeSound(soundName);
  for (const onsetSec of onsetsSec) {
    const firstIndex = Math.round((LEARNING_SEC + onsetSec) * SAMPLE_RATE_HZ);
    const gain = backgroundRms * 10 ** ((aboveBackgroundDb - 5 * getRandom()) / 20);
    sound.forEach((sample, index) => (samples[firstIndex + index]! += gain * sample));
  }
  return samples;
}

function analyzeSamples(samples: Float32Array): RenderedSoundtrack {
  const trigger = createTrigger(SAMPLE_TRIGGER, SAMPLE_RATE_HZ);
  const learningSampleCount = LEARNING_SEC * SAMPLE_RATE_HZ;
  const readings = Array.from({ length: samples.length / BUFFER_SAMPLE_COUNT }, (_, index) =>
    trigger.processBuffer(samples.subarray(index * BUFFER_SAMPLE_COUNT, (index + 1) * BUFFER_SAMPLE_COUNT)),
  ).slice(learningSampleCount / BUFFER_SAMPLE_COUNT);
  const fingerprintBuilder = createFingerprintBuilder();
  for (const reading of readings) fingerprintBuilder.addReading(reading);
  return { samples: samples.subarray(learningSampleCount), readings, fingerprint: fingerprintBuilder.getFingerprint() };
}

/** Synthesizes `soundtrack` and runs it through the app's trigger and fingerprint builder. The result is cached. */
export function renderSoundtrack(soundtrack: Soundtrack): RenderedSoundtrack {
  const renderedSoundtrack = renderedSoundtracks.get(soundtrack) ?? analyzeSamples(mixSamples(soundtrack));
  renderedSoundtracks.set(soundtrack, renderedSoundtrack);
  return renderedSoundtrack;
}
