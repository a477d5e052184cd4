import { SAMPLE_RATE_HZ } from '../src/ports/microphone';
import { createRandom } from './signalMath';

const BASS_BEAT_SEC = 0.5;
const BASS_NOTES_HZ = [55, 55, 73.4, 65.4];

interface Waveform {
  durationSec: number;
  /** `noise` is a new random value from -1 to 1. */
  getSample: (timeSec: number, noise: number) => number;
}

function getSine(cycleCount: number): number {
  return Math.sin(2 * Math.PI * cycleCount);
}

/** `amplitudes` starts with the fundamental's. */
function sumHarmonics(cycleCount: number, amplitudes: readonly number[]): number {
  return amplitudes.reduce((sum, amplitude, index) => sum + amplitude * getSine((index + 1) * cycleCount), 0);
}

const WAVEFORMS = {
  bark: {
    durationSec: 0.3,
    getSample: (timeSec, noise) =>
      getSine(timeSec / 0.6) * (sumHarmonics((520 - 250 * timeSec) * timeSec, [0.7, 1, 0.6, 0.3]) + 0.3 * noise),
  },
  knock: {
    durationSec: 0.66,
    getSample: (timeSec, noise) =>
      Math.exp(-30 * (timeSec % 0.22)) * (getSine(190 * timeSec) + 0.6 * getSine(430 * timeSec) + 0.25 * noise),
  },
  door: {
    durationSec: 0.7,
    getSample: (timeSec, noise) =>
      Math.exp(-7 * timeSec) * (getSine(85 * timeSec) + 0.7 * getSine(140 * timeSec)) + Math.exp(-25 * timeSec) * noise,
  },
  bass: {
    durationSec: BASS_NOTES_HZ.length * BASS_BEAT_SEC,
    getSample(timeSec) {
      const beatTimeSec = timeSec % BASS_BEAT_SEC;
      const noteHz = BASS_NOTES_HZ[Math.floor(timeSec / BASS_BEAT_SEC)]!;
      return Math.exp(-7 * beatTimeSec) * sumHarmonics(noteHz * beatTimeSec, [1, 0.6, 0.3]);
    },
  },
  snore: {
    durationSec: 1.4,
    getSample: (timeSec, noise) =>
      getSine(timeSec / 2.8) * Math.exp(-4 * ((32 * timeSec) % 1)) * (getSine(288 * timeSec) + 0.15 * noise),
  },
  hoot: {
    durationSec: 0.8,
    getSample: (timeSec) => getSine(timeSec / 1.6) * sumHarmonics((760 - 40 * timeSec) * timeSec, [1, 0.05]),
  },
  hum: { durationSec: 1, getSample: (timeSec) => sumHarmonics(100 * timeSec, [1, 0.5, 0.4, 0.2, 0.15, 0.1]) },
  splash: { durationSec: 0.9, getSample: (timeSec, noise) => Math.exp(-5 * timeSec) * noise },
} satisfies Record<string, Waveform>;

export type SoundName = keyof typeof WAVEFORMS;

/** Returns the same samples on every call, at `SAMPLE_RATE_HZ` and with an RMS of 1. */
export function synthesizeSound(name: SoundName): Float32Array {
  const { durationSec, getSample }: Waveform = WAVEFORMS[name];
  const getRandom = createRandom(1);
  const samples = Float32Array.from({ length: Math.round(durationSec * SAMPLE_RATE_HZ) }, (_, index) =>
    getSample(index / SAMPLE_RATE_HZ, 2 * getRandom() - 1),
  );
  const rms = Math.sqrt(samples.reduce((sum, sample) => sum + sample * sample, 0) / samples.length);
  return samples.map((sample) => sample / rms);
}
