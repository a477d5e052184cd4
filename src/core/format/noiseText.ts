import type { Incident, Peak } from '../sessions/incident';
import { countNights, type Night } from '../sessions/nights';
import type { NoiseTotals, TypeTotal } from '../sessions/noiseTotals';
import { getDurationMs, sumDurationsMs } from '../sessions/period';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../time/units';
import { formatCount, formatDb, formatDuration } from './quantities';
import { isNightSession } from './sessionText';

/**
 * An incident of this length, with this fraction of noise time, is described by its length and not by its sound count.
 */
const MIN_UNBROKEN_DURATION_MS = 5 * MINUTE_MS;
const MIN_UNBROKEN_NOISE_FRACTION = 0.9;

export const ADDED_ORIGIN_TEXTS: Record<Exclude<Incident['origin'], 'trigger'>, string> = {
  manual: 'Added by hand',
  recording: 'Added from a recording',
  raisedBackground: 'Added from a steady sound',
};

export function formatDurationMs(durationMs: number): string {
  return formatDuration(durationMs / SECOND_MS);
}

/** A `durationMs` under a minute stays as it is. */
function roundToMinutes(durationMs: number): number {
  return durationMs < MINUTE_MS ? durationMs : Math.round(durationMs / MINUTE_MS) * MINUTE_MS;
}

/** `42 s`, `18 min`, `3 h 05`, for a narrow column. */
export function formatShortDuration(durationMs: number): string {
  const roundedMs = roundToMinutes(durationMs);
  const minutes = (roundedMs % HOUR_MS) / MINUTE_MS;
  if (roundedMs < HOUR_MS || minutes === 0) return formatDurationMs(roundedMs);
  return `${Math.floor(roundedMs / HOUR_MS)} h ${String(minutes).padStart(2, '0')}`;
}

type NoiseTime = Pick<NoiseTotals, 'noiseMs' | 'isEstimated'>;

/** `formatNoiseTime` without its `about`. */
export function formatNoiseValue({ noiseMs, isEstimated }: NoiseTime): string {
  return formatDurationMs(isEstimated ? roundToMinutes(noiseMs) : noiseMs);
}

/** `1 h 52 min`, or `about 1 h 52 min`. */
export function formatNoiseTime(noiseTime: NoiseTime): string {
  return (noiseTime.isEstimated ? 'about ' : '') + formatNoiseValue(noiseTime);
}

/**
 * The label for totals without a counted incident. `Quiet` needs a positive `listenedMs` and an `excludedCount` of 0.
 */
export function describeAbsentNoise({ listenedMs, excludedCount }: NoiseTotals): string {
  if (excludedCount > 0) return 'Left out';
  return listenedMs > 0 ? 'Quiet' : 'Not heard';
}

/** `1 h 52 min of noise`, or `describeAbsentNoise`. */
export function describeNoise(totals: NoiseTotals): string {
  return totals.incidentCount > 0 ? `${formatNoiseTime(totals)} of noise` : describeAbsentNoise(totals);
}

/** `1 h 52`, `~18 min`, or `describeAbsentNoise`, for a narrow column. */
export function formatShortNoiseTime(totals: NoiseTotals): string {
  if (totals.incidentCount === 0) return describeAbsentNoise(totals);
  return (totals.isEstimated ? '~' : '') + formatShortDuration(totals.noiseMs);
}

export function getTypeName({ type }: Pick<TypeTotal, 'type'>): string {
  return type?.name ?? 'No type';
}

/** `Noise on 6 of 7 nights`. It counts only observed nights, and says `days` if no session lies in a night. */
export function describeNights(nights: readonly Night[]): string {
  const { noisyCount, observedCount } = countNights(nights);
  if (observedCount === 0) return 'The phone was not listening';
  const hasNightSession = nights.some(({ reports }) => reports.some(({ session }) => isNightSession(session)));
  const observedText = formatCount(observedCount, hasNightSession ? 'night' : 'day');
  if (noisyCount === 0) return `No noise on ${observedText}`;
  return observedCount === 1 ? `Noise on ${observedText}` : `Noise on ${noisyCount} of ${observedText}`;
}

/** `16 sounds in 1 h`, `Almost without a break for 2 h`, `Added by hand · 40 min`. */
export function describeIncident(incident: Incident): string {
  const durationMs = getDurationMs(incident);
  const durationText = formatDurationMs(durationMs);
  if (incident.origin !== 'trigger') return `${ADDED_ORIGIN_TEXTS[incident.origin]} · ${durationText}`;

  const noiseMs = sumDurationsMs(incident.noisePeriods);
  if (incident.soundCount === null) {
    const [noiseText, spanText] = [noiseMs, durationMs].map(roundToMinutes).map(formatDurationMs);
    return `About ${noiseText} of noise${noiseText === spanText ? '' : ` in ${spanText}`}`;
  }
  if (durationMs >= MIN_UNBROKEN_DURATION_MS && noiseMs >= MIN_UNBROKEN_NOISE_FRACTION * durationMs) {
    return `Almost without a break for ${durationText}`;
  }
  return `${formatCount(incident.soundCount, 'sound')} ${incident.soundCount === 1 ? 'of' : 'in'} ${durationText}`;
}

/** `17 dB`. Storage format 1 has no dB, so its peaks read `level 72`, or `faint` below the level scale. */
export function formatPeak({ aboveBackgroundDb, level }: Peak): string {
  if (aboveBackgroundDb !== null) return formatDb(aboveBackgroundDb);
  return level > 0 ? `level ${Math.round(level)}` : 'faint';
}
