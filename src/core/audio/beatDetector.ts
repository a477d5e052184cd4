import { sumBy } from '../sumBy';
import { convertSecToFrameCount } from './bandAnalyzer';
import { convertPowerToDb, sumPowers, type BandPowers } from './bands';
import { pushBounded } from './pushBounded';

/** 35 to 155 Hz. */
const BASS_BAND_COUNT = 3;
/** Smooths out the strokes of an idling engine. */
const SMOOTHING_FRAME_COUNT = convertSecToFrameCount(0.1);
const ENVELOPE_FRAME_COUNT = convertSecToFrameCount(6);
const UPDATE_FRAME_COUNT = convertSecToFrameCount(1);
/** From 214 down to 50 beats a minute. */
const MIN_PERIOD_FRAME_COUNT = convertSecToFrameCount(0.28);
const MAX_PERIOD_FRAME_COUNT = convertSecToFrameCount(1.2);
const MIN_CORRELATION = 0.8;
/** The peak's height above the lowest correlation at a shorter lag. A swell correlates at every lag, and has none. */
const MIN_PEAK_PROMINENCE = 1;

/** Recognizes the beat of music, by the autocorrelation of the bass level over 6 s. */
export interface BeatDetector {
  /** Takes the next frames. Returns true while there is a beat. */
  detectBeat(frames: readonly BandPowers[]): boolean;
}

function computeAutocovariance(deviations: readonly number[], lag: number): number {
  const count = deviations.length - lag;
  let sum = 0;
  for (let index = 0; index < count; index++) sum += deviations[index]! * deviations[index + lag]!;
  return sum / count;
}

function hasBeatPeriod(envelopeDb: readonly number[]): boolean {
  const meanDb = sumBy(envelopeDb, (levelDb) => levelDb) / envelopeDb.length;
  const deviations = envelopeDb.map((levelDb) => levelDb - meanDb);
  const variance = computeAutocovariance(deviations, 0);
  let minCorrelation = 1;
  for (let lag = 1; lag <= MAX_PERIOD_FRAME_COUNT; lag++) {
    const correlation = computeAutocovariance(deviations, lag) / variance;
    minCorrelation = Math.min(minCorrelation, correlation);
    // Only the first peak counts: a motor's faster period also repeats at the lags of a beat.
    if (correlation >= MIN_CORRELATION && correlation - minCorrelation >= MIN_PEAK_PROMINENCE) {
      return lag >= MIN_PERIOD_FRAME_COUNT;
    }
  }
  return false;
}

export function createBeatDetector(): BeatDetector {
  const bassPowers: number[] = [];
  const envelopeDb: number[] = [];
  let hasBeat = false;
  return {
    detectBeat(frames) {
      for (const frame of frames) {
        pushBounded(bassPowers, sumPowers(frame.slice(0, BASS_BAND_COUNT)), SMOOTHING_FRAME_COUNT);
        envelopeDb.push(convertPowerToDb(sumPowers(bassPowers)));
        if (envelopeDb.length < ENVELOPE_FRAME_COUNT) continue;
        hasBeat = hasBeatPeriod(envelopeDb);
        envelopeDb.splice(0, UPDATE_FRAME_COUNT);
      }
      return hasBeat;
    },
  };
}
