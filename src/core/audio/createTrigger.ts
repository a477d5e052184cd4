import { createBandAnalyzer, FINE_RESOLUTION } from './bandAnalyzer';
import { averagePowers, convertPowerToDb, MIN_POWER } from './bands';
import { convertSecToBufferCount } from './bufferCount';
import { decimateSamples } from './decimateSamples';
import { convertDbToLevel, isLevelSustained, type LevelReading } from './level';
import { convertDbToMeterLevel, getThresholdDb } from './meterScale';
import { createSoundDetector, NO_DETECTION, scoreDetection, type BufferSpectra, type Detection } from './soundDetector';
import type { Sensitivity, Trigger, TriggerConfig, TriggerReading } from './trigger';
import { computeRiseDb, measureSpectrum } from './weightedLevels';

const MIN_SAMPLE_RATE_HZ = 8000;
/** Covers the pop with which a recorder may start. */
const START_TRANSIENT_BUFFER_COUNT = convertSecToBufferCount(0.2);

type Decision = Pick<TriggerReading, 'aboveBackgroundDb' | 'meterLevel' | 'isTriggered' | 'isReady'>;

export function createTrigger(initialConfig: TriggerConfig, sampleRateHz: number): Trigger {
  if (sampleRateHz < MIN_SAMPLE_RATE_HZ) {
    throw new RangeError(`sampleRateHz must be at least ${MIN_SAMPLE_RATE_HZ}, received ${sampleRateHz}`);
  }
  const analyzer = createBandAnalyzer(sampleRateHz);
  const decimationFactor = Math.floor(sampleRateHz / FINE_RESOLUTION.analysisRateHz);
  const fineAnalyzer = createBandAnalyzer(sampleRateHz / decimationFactor, FINE_RESOLUTION);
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

    const { decimatedSamples, inputPower } = decimateSamples(samples, decimationFactor);
    const level = convertDbToLevel(convertPowerToDb(inputPower));

    const frames = analyzer.measureFrames(samples);
    const powers = frames.length > 0 ? averagePowers(frames) : detector.getBackgroundSpectrum().powers;
    const frameBandPowers = isIgnored ? [] : frames;
    const finePowers = fineAnalyzer.measureFrames(decimatedSamples).pop();
    const detection = detectSound(inputPower, { frames: frameBandPowers, powers, finePowers });
    const background = detector.getBackgroundSpectrum();
    const decision: Decision =
      config.mode === 'adaptive'
        ? decideAdaptively(detection, config.sensitivity)
        : {
            aboveBackgroundDb: isIgnored ? 0 : computeRiseDb(measureSpectrum(powers), background),
            meterLevel: level,
            isTriggered: isLevelSustained(previousReading, { level, isIgnored }, config.threshold),
            isReady: true,
          };
    previousReading = { level, isIgnored };
    return {
      level,
      isIgnored,
      backgroundDb: background.levelsDb.unweighted,
      backgroundBandPowers: background.powers,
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
