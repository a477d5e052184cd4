import { maxBy } from '../maxBy';
import type { Incident, Peak } from '../sessions/incident';
import { isInconclusive, type Night } from '../sessions/nights';
import { getNoiseTotals, isQuiet, type NoiseTotals, type TypeTotal } from '../sessions/noiseTotals';
import { getDurationMs, sumDurationsMs } from '../sessions/period';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../time/units';
import { preventLineBreaks } from './preventLineBreaks';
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

/** The label for `totals` without a counted incident. Unless `isQuiet`, `Quiet` is limited to `listenedText`. */
export function describeAbsentNoise(totals: NoiseTotals, listenedText = formatDurationMs(totals.listenedMs)): string {
  if (totals.excludedCount > 0) return 'Left out';
  if (totals.listenedMs === 0) return 'Not heard';
  return isQuiet(totals) ? 'Quiet' : `Quiet for ${preventLineBreaks(listenedText)}`;
}

/** `1 h 52 min of noise`, or `describeAbsentNoise`. */
export function describeNoise(totals: NoiseTotals): string {
  return totals.incidentCount > 0 ? `${formatNoiseTime(totals)} of noise` : describeAbsentNoise(totals);
}

/** `1 h 52`, `~18 min`, or `describeAbsentNoise`, for a narrow column. */
export function formatShortNoiseTime(totals: NoiseTotals): string {
  if (totals.incidentCount > 0) return (totals.isEstimated ? '~' : '') + formatShortDuration(totals.noiseMs);
  return describeAbsentNoise(totals, formatShortDuration(totals.listenedMs));
}

export function getTypeName({ type }: Pick<TypeTotal, 'type'>): string {
  return type?.name ?? 'No type';
}

/** `No noise in 40 min of listening`, for `totals` without a counted incident. */
export function describeListenedTime({ listenedMs, excludedCount }: NoiseTotals): string {
  if (listenedMs === 0) return 'The phone was not listening';
  return `No noise ${excludedCount > 0 ? 'counted ' : ''}in ${formatDurationMs(listenedMs)} of listening`;
}

function isLongestSessionAtNight({ reports }: Night): boolean {
  return isNightSession(maxBy(reports, ({ session }) => getDurationMs(session))!.session);
}

/** `Noise on 6 of 7 nights`. It counts only nights with an incident or `isQuiet`, and says `days` if any was a day. */
export function describeNights(nights: readonly Night[]): string {
  const noisyNights = nights.filter(({ totals }) => totals.incidentCount > 0);
  const quietNights = nights.filter(({ totals }) => isQuiet(totals));
  const countedNights = [...noisyNights, ...quietNights];
  const countText = formatCount(countedNights.length, countedNights.every(isLongestSessionAtNight) ? 'night' : 'day');
  if (noisyNights.length === 0) {
    const totals = getNoiseTotals(nights.flatMap(({ reports }) => reports));
    return quietNights.length > 0 && totals.excludedCount === 0
      ? `No noise on ${countText}`
      : describeListenedTime(totals);
  }
  // `2 of 2` would claim noise on every night on which the phone listened.
  const hasTotal = quietNights.length > 0 || (noisyNights.length > 1 && !nights.some(isInconclusive));
  return hasTotal ? `Noise on ${noisyNights.length} of ${countText}` : `Noise on ${countText}`;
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
