import { ASSUMED_BACKGROUND_DB, createBackgroundModel } from './background';
import { MIN_POWER, sumPowers, type BandPowers } from './bands';
import { createBeatDetector } from './beatDetector';
import { convertSecToBufferCount } from './bufferCount';
import { createFadeInDetector } from './fadeInDetector';
import { getThresholdDb } from './meterScale';
import { createNoteDetector } from './noteDetector';
import { createNoveltyDetector } from './noveltyDetector';
import { createSpectrumWindow, WINDOW_BUFFER_COUNT, type SpectrumStatistics } from './spectrumWindow';
import { createTickFilter } from './tickFilter';
import type { Sensitivity } from './trigger';
import { scoreVariation } from './variation';
import { computeRiseDb, measureSpectrum, type Spectrum } from './weightedLevels';

const THRESHOLDS: Record<Sensitivity, { novelty: number; variation: number }> = {
  low: { novelty: 1.6, variation: 1.5 },
  medium: { novelty: 0.57, variation: 1 },
  high: { novelty: 0.3, variation: 0.75 },
};
/** Nothing is detected in this many buffers at the start of the stream. */
const LEARNING_BUFFER_COUNT = convertSecToBufferCount(1);
/** While the microphone may be fading in, only a sound of this level counts. */
const FADE_IN_LEVEL_DB = ASSUMED_BACKGROUND_DB + getThresholdDb('medium');
/** Loud ticks have a beat and a pitch too. Music keeps at least this fraction of its power in the tick filter. */
const MIN_MUSIC_FRACTION = 0.5;

export interface BufferSpectra {
  frames: readonly BandPowers[];
  /** The mean of `frames`. */
  powers: BandPowers;
  /** At `FINE_RESOLUTION`. `undefined` if no such frame ended in the buffer, as in a short final one. */
  finePowers: BandPowers | undefined;
}

/** The evidence for a sound in one buffer. It does not depend on the sensitivity. */
export interface Detection {
  /** How far the buffer, without its ticks, lies above the background. */
  riseDb: number;
  novelty: number;
  variation: number;
}

export const NO_DETECTION: Detection = { riseDb: 0, novelty: 0, variation: 0 };

/** Distinguishes sounds from the background. docs/triggers.md explains the rules. */
export interface SoundDetector {
  processSignal(spectra: BufferSpectra): Detection;
  /**
   * Takes a buffer of digital silence. It is not learned, because ambient noise would fire against a silent background.
   */
  processSilence(): Detection;
  getBackgroundSpectrum(): Spectrum;
  isReady(): boolean;
}

/** Returns how close `detection` comes to firing at `sensitivity`: 0 for nothing, and at least 1 if it fires. */
export function scoreDetection({ riseDb, novelty, variation }: Detection, sensitivity: Sensitivity): number {
  const thresholds = THRESHOLDS[sensitivity];
  const ruleScore = Math.max(novelty / thresholds.novelty, variation / thresholds.variation);
  return Math.min(ruleScore, riseDb / getThresholdDb(sensitivity));
}

export function createSoundDetector(bandCount: number): SoundDetector {
  const tickFilter = createTickFilter();
  const noveltyDetector = createNoveltyDetector(bandCount);
  const detectFadeIn = createFadeInDetector();
  const detectBeat = createBeatDetector();
  const detectNote = createNoteDetector();
  const advanceWindow = createSpectrumWindow(bandCount);
  const backgroundModel = createBackgroundModel(bandCount);
  let window: SpectrumStatistics | undefined;
  let bufferCount = 0;
  let buffersSinceSilence = Infinity;

  const isReady = (): boolean => bufferCount > LEARNING_BUFFER_COUNT;

  function measureNovelty(spectrum: Spectrum): number {
    if (!window) return 0;
    const novelty = noveltyDetector.measureNovelty(spectrum, window.upperPowers);
    // A held background lags behind a gradual rise, so `spectrum` must exceed `window.median` as well.
    const windowRiseDb = computeRiseDb(spectrum, window.median);
    return Math.min(novelty, (THRESHOLDS.medium.novelty * windowRiseDb) / getThresholdDb('medium'));
  }

  function detectMusic({ powers, finePowers }: BufferSpectra, powersWithoutTicks: BandPowers): boolean {
    if (!finePowers) return false;
    const totalPower = Math.max(MIN_POWER, sumPowers(powers), sumPowers(finePowers));
    const isBeat = detectBeat(finePowers);
    const isNote = detectNote(finePowers, totalPower);
    return (isBeat || isNote) && sumPowers(powersWithoutTicks) >= MIN_MUSIC_FRACTION * totalPower;
  }

  function detectSound(spectrum: Spectrum, isMusic: boolean): Detection {
    const levelDb = spectrum.levelsDb.unweighted;
    const novelty = measureNovelty(spectrum);
    const isFadeIn = detectFadeIn(levelDb) && levelDb < FADE_IN_LEVEL_DB;
    if (!isReady() || isFadeIn) return NO_DETECTION;

    const background = backgroundModel.getBackground();
    // Behind a noise gate the window holds only sounds, so the silence before this one is its trough.
    const trough = window && buffersSinceSilence > WINDOW_BUFFER_COUNT ? window.trough : background.spectrum;
    // An unsteady background under music contains it, and the ambient noise is no louder than the troughs.
    const ambientSpectrum = isMusic && !background.isSteady ? trough : background.spectrum;
    return {
      riseDb: computeRiseDb(spectrum, ambientSpectrum),
      novelty,
      variation: scoreVariation(spectrum, { background, trough, isMusic }),
    };
  }

  return {
    isReady,
    getBackgroundSpectrum: () => backgroundModel.getBackground().spectrum,
    processSignal(spectra) {
      bufferCount++;
      buffersSinceSilence++;
      const spectrum = measureSpectrum(tickFilter.removeTicks(spectra.frames, spectra.powers));
      const isMusic = detectMusic(spectra, spectrum.powers);
      if (isMusic) backgroundModel.restoreBaseline();
      const detection = detectSound(spectrum, isMusic);
      window = advanceWindow(spectrum, isMusic);
      // One sensitivity decides what the background leaves out, so that a sound reads the same dB under every config.
      const soundRiseDb = scoreDetection(detection, 'medium') >= 1 ? detection.riseDb : null;
      backgroundModel.addWindow(window, soundRiseDb);
      return detection;
    },
    processSilence() {
      bufferCount++;
      buffersSinceSilence = 0;
      return NO_DETECTION;
    },
  };
}
