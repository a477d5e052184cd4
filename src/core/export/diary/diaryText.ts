import type { DateFormatter } from '../../format/dateFormatter';
import {
  describeListenedTime,
  describeNights,
  formatDurationMs,
  formatNoiseTime,
  formatNoiseValue,
  getTypeName,
} from '../../format/noiseText';
import { formatCount, formatInteger } from '../../format/quantities';
import { getNightHoursNoiseMs, isInconclusive, NIGHT_HOURS } from '../../sessions/nights';
import type { NoiseTotals } from '../../sessions/noiseTotals';
import { NIGHT_OFFSET_MS } from '../../time/night';
import { MINUTE_MS } from '../../time/units';
import type { Diary } from './diary';

/** `All`, `12 min` or `About 12 min`, for the start of a sentence. */
function describeNoisePortion(noiseMs: number, totals: NoiseTotals): string {
  if (noiseMs === totals.noiseMs) return 'All';
  return (totals.isEstimated ? 'About ' : '') + formatNoiseValue({ ...totals, noiseMs });
}

/** `1 incident was`, `3 incidents were`. */
function formatIncidentSubject(count: number): string {
  return `${formatCount(count, 'incident')} ${count === 1 ? 'was' : 'were'}`;
}

/** `Noise on 6 of 7 nights, 8 h 8 min in all`. */
export function describeDiarySummary({ nights, totals, otherEntries, scopeType }: Diary): string {
  if (totals.incidentCount > 0) return `${describeNights(nights)}, ${formatNoiseTime(totals)} in all`;
  if (totals.listenedMs > 0 && totals.excludedCount === 0) {
    // Another scope omits sessions, which can have noise on the same night.
    return scopeType === 'dayRange' ? describeNights(nights) : describeListenedTime(totals);
  }
  return otherEntries.length > 0 ? formatCount(otherEntries.length, 'recording') : 'No incidents listed';
}

/** Sentences that split the noise time by hour, type and origin. */
export function describeNoiseBreakdown({ reports, totals }: Diary, formatter: DateFormatter): string[] {
  if (totals.incidentCount === 0) return [];
  const { addedNoiseMs, isEstimated, typeTotals } = totals;
  const formatTypeTime = (noiseMs: number): string => formatNoiseTime({ noiseMs, isEstimated });
  const [startText, endText] = [NIGHT_HOURS.startMs, NIGHT_HOURS.endMs].map((clockMs) =>
    formatter.formatAxisTime(clockMs / MINUTE_MS),
  );
  const nightHoursNoiseMs = getNightHoursNoiseMs(reports);

  const sentences: string[] = [];
  // A value of 0 is not stated, because the phone may not have listened in those hours.
  if (nightHoursNoiseMs > 0) {
    sentences.push(`${describeNoisePortion(nightHoursNoiseMs, totals)} of it between ${startText} and ${endText}.`);
  }
  if (typeTotals.some(({ type }) => type !== null)) {
    sentences.push(
      `${typeTotals.map((total) => `${getTypeName(total)} ${formatTypeTime(total.noiseMs)}`).join(', ')}.`,
    );
  }
  if (addedNoiseMs > 0) {
    sentences.push(`${formatDurationMs(addedNoiseMs)} of the total was added by the author, not counted by the app.`);
  }
  return sentences;
}

/** How long the phone listened, and on how many of the diary's dates. */
export function describeListening({ dayRange, nights, scopeType, totals }: Diary): string {
  if (totals.listenedMs === 0) return 'This diary has no period of listening.';
  const dateCount = dayRange.lastDayIndex - dayRange.firstDayIndex + 1;
  const listenedCount = nights.filter((night) => night.totals.listenedMs > 0).length;
  const hasDatesWithoutListening = scopeType === 'dayRange' && listenedCount < dateCount;
  const datesText = hasDatesWithoutListening
    ? `, on ${formatInteger(listenedCount)} of the ${formatCount(dateCount, 'date')}`
    : '';
  const inconclusiveCount = scopeType === 'dayRange' ? nights.filter(isInconclusive).length : 0;
  const inconclusiveText =
    inconclusiveCount > 0
      ? ` ${formatCount(inconclusiveCount, 'date')} without noise had too much unheard time to count as quiet.`
      : '';
  return `The phone listened for ${formatDurationMs(totals.listenedMs)}${datesText}.${inconclusiveText}`;
}

/** Sentences that count the incidents which the diary does not list. */
export function describeOmissions(
  { selectedTypes, reports, scopeType, totals }: Diary,
  authorText = 'the author',
): string[] {
  const userExcludedCount = reports
    .flatMap((report) => report.excludedIncidents)
    .filter(({ isExcluded }) => isExcluded).length;
  const unlistedCount = totals.excludedCount - userExcludedCount;
  const sentences: string[] = [];
  if (scopeType === 'selection') sentences.push('Limited to selected recordings and the incidents that hold them.');
  if (selectedTypes.length > 0)
    sentences.push(`Limited to: ${selectedTypes.map((type) => getTypeName({ type })).join(', ')}.`);
  if (unlistedCount > 0) sentences.push(`${formatIncidentSubject(unlistedCount)} outside that limit.`);
  if (userExcludedCount > 0) sentences.push(`${formatIncidentSubject(userExcludedCount)} left out by ${authorText}.`);
  return sentences;
}

/** What a date of the diary includes. */
export function describeDateRule(formatter: DateFormatter): string {
  const timeText = formatter.formatAxisTime(NIGHT_OFFSET_MS / MINUTE_MS);
  return `A date includes the whole of each session that began between ${timeText} that day and ${timeText} the next.`;
}
