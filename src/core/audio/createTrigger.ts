import { createBandAnalyzer, FINE_RESOLUTION } from './bandAnalyzer';
import { averagePowers, convertPowerToDb, MIN_POWER, sumPowers } from './bands';
import { convertSecToBufferCount } from './bufferCount';
import { computePower, convertDbToLevel, isLevelSustained, type LevelReading } from './level';
import { convertDbToMeterLevel, getThresholdDb } from './meterScale';
import { createSoundDetector, NO_DETECTION, scoreDetection, type BufferSpectra, type Detection } from './soundDetector';
import type { Sensitivity, Trigger, TriggerConfig, TriggerReading } from './trigger';
import { computeRiseDb, measureLevelsDb } from './weightedLevels';

/** Covers the pop with which a recorder may start. */
const START_TRANSIENT_BUFFER_COUNT = convertSecToBufferCount(0.2);

type Decision = Pick<TriggerReading, 'aboveBackgroundDb' | 'meterLevel' | 'isTriggered' | 'isReady'>;

export function createTrigger(initialConfig: TriggerConfig, sampleRateHz: number): Trigger {
  const analyzer = createBandAnalyzer(sampleRateHz);
  const fineAnalyzer = createBandAnalyzer(sampleRateHz, FINE_RESOLUTION);
  const detector = createSoundDetector(analyzer.bandCount);
  let config = initialConfig;
  let remainingTransientBufferCount = 0;
  let previousReading: LevelReading | undefined;

  function detectSound(power: number, spectra: BufferSpectra): Detection {
    if (spectra.frames.length === 0) return NO_DETECTION;
    return power > MIN_POWER ? detector.processSignal(spectra) : detector.processSilence();
  }

  function decideAdaptively(detection: Detection, sensitivity: Sensitivity): Decision {
    const score = scoreDetection(detection, sensitivity);
    const isTriggered = score >= 1;
    // A gust is part of the background, so it reads below the line however far it lifts the level.
    const aboveBackgroundDb = isTriggered ? detection.riseDb : score * getThresholdDb(sensitivity);
    const meterLevel = convertDbToMeterLevel(aboveBackgroundDb, sensitivity);
    return { aboveBackgroundDb, meterLevel, isTriggered, isReady: detector.isReady() };
  }

  function createReading(samples: Float32Array, isAppSound: boolean): TriggerReading {
    const isIgnored = isAppSound || remainingTransientBufferCount > 0;
    remainingTransientBufferCount = Math.max(0, remainingTransientBufferCount - 1);

    const power = computePower(samples);
    const level = convertDbToLevel(convertPowerToDb(power));

    const frames = analyzer.measureFrames(samples);
    const powers = frames.length > 0 ? averagePowers(frames) : detector.getBackgroundPowers();
    const frameBandPowers = isIgnored ? [] : frames;
    const finePowers = fineAnalyzer.measureFrames(samples).pop();
    const detection = detectSound(power, { frames: frameBandPowers, powers, finePowers });
    const backgroundPowers = detector.getBackgroundPowers();
    const decision: Decision =
      config.mode === 'adaptive'
        ? decideAdaptively(detection, config.sensitivity)
        : {
            aboveBackgroundDb: isIgnored
              ? 0
              : computeRiseDb(measureLevelsDb(powers), measureLevelsDb(backgroundPowers)),
            meterLevel: level,
            isTriggered: isLevelSustained(previousReading, { level, isIgnored }, config.threshold),
            isReady: true,
          };
    previousReading = { level, isIgnored };
    return {
      level,
      isIgnored,
      backgroundDb: convertPowerToDb(sumPowers(backgroundPowers)),
      backgroundBandLevelsDb: backgroundPowers.map(convertPowerToDb),
      frameBandPowers,
      ...decision,
    };
  }

  return {
    processBuffer: (samples) => createReading(samples, false),
    processIgnoredBuffer: (samples) => createReading(samples, true),
    setConfig(nextConfig) {
      config = nextConfig;
    },
    handleRecorderRestart() {
      remainingTransientBufferCount = START_TRANSIENT_BUFFER_COUNT;
    },
  };
}
