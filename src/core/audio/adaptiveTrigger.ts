import { LEARNING_BUFFER_COUNT } from './background';
import { clampLevel } from './level';
import { createLoudnessDetector } from './loudnessDetector';
import { createSpectrumDetector } from './spectrumDetector';
import { ADAPTIVE_METER_THRESHOLD, type Sensitivity } from './trigger';

const THRESHOLDS: Record<Sensitivity, { spectrumExcess: number; loudRiseDb: number }> = {
  low: { spectrumExcess: 0.8, loudRiseDb: 14 },
  medium: { spectrumExcess: 0.28, loudRiseDb: 8 },
  high: { spectrumExcess: 0.16, loudRiseDb: 7 },
};
/** -110 dBFS: above the rounding noise of 16-bit audio in one band, and below the noise of any microphone. */
const MIN_POWER = 1e-11;
/** A sound out of digital silence has no background to be compared with, so it fires from this level (-36 dBFS). */
const THRESHOLD_AFTER_SILENCE = 40;

function convertPowerToDb(power: number): number {
  return 10 * Math.log10(power + MIN_POWER);
}

/** Follows the background and fires on what stands out from it. docs/triggers.md explains the rules. */
export function createAdaptiveTrigger(
  bandCount: number,
): (bandPowers: readonly number[], level: number, sensitivity: Sensitivity) => number {
  let thresholds = THRESHOLDS.medium;
  const spectrumDetector = createSpectrumDetector(bandCount, () => thresholds.spectrumExcess);
  const loudnessDetector = createLoudnessDetector(() => thresholds.loudRiseDb);
  let consecutiveSilentBufferCount = 0;
  let remainingLearningBufferCount = LEARNING_BUFFER_COUNT;
  let isAfterSilence = false;
  let meterLevel = 0;

  /** Digital silence is never learned, or the room's own noise would stand out from it. */
  function processSilence(): number {
    consecutiveSilentBufferCount++;
    if (consecutiveSilentBufferCount >= LEARNING_BUFFER_COUNT) {
      remainingLearningBufferCount = LEARNING_BUFFER_COUNT;
      isAfterSilence = true;
    }
    return 0;
  }

  function processSignal(bandPowers: readonly number[], totalPower: number, level: number): number {
    consecutiveSilentBufferCount = 0;
    const loudnessMeterLevel = loudnessDetector.processLevel(convertPowerToDb(totalPower));
    const shouldLearn = !loudnessDetector.isInSustainedSound();
    const spectrumMeterLevel = spectrumDetector.processLevels(bandPowers.map(convertPowerToDb), shouldLearn);
    if (remainingLearningBufferCount === 0) return Math.max(loudnessMeterLevel, spectrumMeterLevel);

    remainingLearningBufferCount--;
    return isAfterSilence ? ADAPTIVE_METER_THRESHOLD + level - THRESHOLD_AFTER_SILENCE : 0;
  }

  return (bandPowers, level, sensitivity) => {
    thresholds = THRESHOLDS[sensitivity];
    const totalPower = bandPowers.reduce((sum, power) => sum + power, 0);
    return clampLevel(totalPower > MIN_POWER ? processSignal(bandPowers, totalPower, level) : processSilence());
  };
}
