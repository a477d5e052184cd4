import { createRandom } from '../../dev/signalMath';
import { BUFFER_SAMPLE_COUNT, SAMPLE_RATE_HZ } from '../../src/ports/microphone';

/** Jest's sandbox makes each read of a global slow. */
const { exp, PI, sin } = Math;
const getRandom = createRandom(20_270_108);

/** Takes the time since the sound's start, and returns a sample of about unit amplitude. */
type Waveform = (timeSec: number) => number;

const getNoiseSample = (): number => 2 * getRandom() - 1;

function sumSines(frequenciesHz: number[], timeSec: number): number {
  return frequenciesHz.reduce((sum, frequencyHz, index) => sum + sin(2 * PI * frequencyHz * timeSec) / (index + 1), 0);
}

const WAVEFORMS = {
  bark: (timeSec) => sumSines([520, 1040, 1560, 2080], timeSec - 0.1 * timeSec ** 2) * sin((PI * timeSec) / 0.4),
  knock: (timeSec) => sumSines([110, 190, 270], timeSec) * exp(-30 * timeSec),
  hiss: (timeSec) => getNoiseSample() * sin((PI * timeSec) / 0.4),
  rattle: (timeSec) => getNoiseSample() * exp(-60 * (timeSec % 0.1)),
  whistle: (timeSec) => sumSines([3100], timeSec),
} satisfies Record<string, Waveform>;

const SOUND_DURATION_SEC = 0.4;
const LEAD_IN_SEC = 3;
const INTERVAL_SEC = 1.3;

export type SoundName = keyof typeof WAVEFORMS;

export interface SceneOptions {
  gain?: number;
  /** Scales pitch and tempo. */
  speed?: number;
  /** Of a steady hum that is added to the background noise. */
  humGain?: number;
}

/** Returns 3 s of background, then each of `soundNames` followed by a pause. */
export function generateScene(
  soundNames: readonly SoundName[],
  { gain = 0.05, speed = 1, humGain = 0 }: SceneOptions = {},
): Float32Array {
  const getStartIndex = (soundIndex: number): number =>
    Math.round((LEAD_IN_SEC + soundIndex * INTERVAL_SEC) * SAMPLE_RATE_HZ);
  const samples = new Float32Array(getStartIndex(soundNames.length)).map(
    (_, index) => 0.002 * getNoiseSample() + humGain * sin((2 * PI * 200 * index) / SAMPLE_RATE_HZ),
  );
  soundNames.forEach((name, soundIndex) => {
    const startIndex = getStartIndex(soundIndex);
    for (let index = 0; index < (SOUND_DURATION_SEC * SAMPLE_RATE_HZ) / speed; index++) {
      samples[startIndex + index]! += gain * WAVEFORMS[name]((index * speed) / SAMPLE_RATE_HZ);
    }
  });
  return samples;
}

export function splitIntoBuffers(samples: Float32Array): Float32Array[] {
  return Array.from({ length: samples.length / BUFFER_SAMPLE_COUNT }, (_, index) =>
    samples.subarray(index * BUFFER_SAMPLE_COUNT, (index + 1) * BUFFER_SAMPLE_COUNT),
  );
}
