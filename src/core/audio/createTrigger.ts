import { sumBy } from '../sumBy';
import { createAdaptiveTrigger } from './adaptiveTrigger';
import { LEARNING_BUFFER_COUNT } from './background';
import { createBandAnalyzer } from './bandAnalyzer';
import { computeLevel } from './level';
import { convertDbToMeterLevel, getThresholdDb } from './meterScale';
import { createRollingQuantile } from './rollingQuantile';
import { ADAPTIVE_METER_THRESHOLD, type Trigger, type TriggerConfig, type TriggerReading } from './trigger';

const convertPowerToDb = (power: number): number => 10 * Math.log10(power + 1e-11);
const sumLevelsDb = (levelsDb: readonly number[]): number =>
  convertPowerToDb(sumBy(levelsDb, (levelDb) => 10 ** (levelDb / 10)));

export function createTrigger(initialConfig: TriggerConfig, sampleRateHz: number): Trigger {
  const analyzer = createBandAnalyzer(sampleRateHz);
  const adaptiveTrigger = createAdaptiveTrigger(analyzer.bandCount);
  const backgrounds = Array.from({ length: analyzer.bandCount }, () => createRollingQuantile(0.4, 80));
  let config = initialConfig;
  let bandPowers = new Array<number>(analyzer.bandCount).fill(0);
  let bufferCount = 0;
  let previousLevel = -1;

  function createReading(samples: Float32Array, isIgnored: boolean): TriggerReading {
    const level = computeLevel(samples);
    const frameBandPowers = analyzer.measureFrames(samples);
    if (frameBandPowers.length > 0)
      bandPowers = bandPowers.map(
        (_, band) => sumBy(frameBandPowers, (powers) => powers[band]!) / frameBandPowers.length,
      );
    const bandLevelsDb = bandPowers.map(convertPowerToDb);
    if (!isIgnored) backgrounds.forEach((background, index) => background.addValue(bandLevelsDb[index]!));
    const backgroundBandLevelsDb = backgrounds.map((background) => background.getQuantile() ?? -110);
    const backgroundDb = sumLevelsDb(backgroundBandLevelsDb);
    const riseDb = Math.max(0, sumLevelsDb(bandLevelsDb) - backgroundDb);
    const sensitivity = config.mode === 'adaptive' ? config.sensitivity : 'medium';
    const score = isIgnored ? 0 : adaptiveTrigger(bandPowers, level, sensitivity) / ADAPTIVE_METER_THRESHOLD;
    const sustainedLevel = isIgnored ? -1 : Math.min(level, previousLevel);
    previousLevel = isIgnored ? -1 : level;
    bufferCount++;

    const measurement = { level, backgroundDb, bandLevelsDb, backgroundBandLevelsDb, frameBandPowers };
    if (config.mode === 'level') {
      const isTriggered = sustainedLevel >= config.threshold;
      return { ...measurement, aboveBackgroundDb: riseDb, meterLevel: level, isTriggered, isReady: true };
    }
    const thresholdDb = getThresholdDb(sensitivity);
    const aboveBackgroundDb = score >= 1 ? Math.max(riseDb, thresholdDb) : score * thresholdDb;
    return {
      ...measurement,
      aboveBackgroundDb,
      meterLevel: convertDbToMeterLevel(aboveBackgroundDb, sensitivity),
      isTriggered: score >= 1,
      isReady: bufferCount >= LEARNING_BUFFER_COUNT,
    };
  }

  return {
    processBuffer: (samples) => createReading(samples, false),
    processIgnoredBuffer: (samples) => createReading(samples, true),
    setConfig(nextConfig) {
      config = nextConfig;
    },
    handleRecorderRestart() {
      previousLevel = -1;
    },
  };
}
