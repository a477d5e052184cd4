import { writeFileSync } from 'node:fs';
import { WaveFile } from 'wavefile';
import { convertLevelToRms, createRandom } from '../../dev/signalMath';
import { SAMPLE_RATE_HZ } from '../../src/ports/microphone';

/** As low and as faint as a knock: -30 dBFS, which is below the default of Fixed level. */
export const TONE = { startSec: 3, durationMs: 300, frequencyHz: 200, level: 50 };
export const BACKGROUND_LEVEL = 10;
/** Longer than any test, because Chromium delivers zeros after the file's end. */
const FILE_DURATION_SEC = 60;

/** Writes a noise floor with one `TONE` in it. */
export function writeMicrophoneWav(outputPath: string): void {
  const getRandom = createRandom(1);
  const noiseRange = convertLevelToRms(BACKGROUND_LEVEL) * Math.sqrt(12);
  const toneAmplitude = convertLevelToRms(TONE.level) * Math.SQRT2;
  const samples = new Int16Array(FILE_DURATION_SEC * SAMPLE_RATE_HZ).map((_, index) => {
    const toneTimeSec = index / SAMPLE_RATE_HZ - TONE.startSec;
    const isInTone = toneTimeSec >= 0 && toneTimeSec < TONE.durationMs / 1000;
    const tone = isInTone ? toneAmplitude * Math.sin(2 * Math.PI * TONE.frequencyHz * toneTimeSec) : 0;
    return (tone + noiseRange * (getRandom() - 0.5)) * 2 ** 15;
  });
  const wav = new WaveFile();
  wav.fromScratch(1, SAMPLE_RATE_HZ, '16', samples);
  writeFileSync(outputPath, wav.toBuffer());
}
