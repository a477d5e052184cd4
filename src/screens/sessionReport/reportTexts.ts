import type { DateFormatter } from '../../core/format/dateFormatter';
import { formatDurationMs } from '../../core/format/noiseText';
import { formatCount } from '../../core/format/quantities';
import { isNightSession } from '../../core/format/sessionText';
import { isQuiet, type NoiseTotals } from '../../core/sessions/noiseTotals';
import { getSessionTime, type Session } from '../../core/sessions/session';
import { HOUR_MS } from '../../core/time/units';

/** Below this `listenedMs`, the percentage reads "of the time" instead of "of the night". */
const MIN_NIGHT_LISTENED_MS = 5 * HOUR_MS;

/** `23% of the night`. It counts only measured noise, since an added incident can lie outside the listened time. */
function describeNoisePercent(session: Session, { noiseMs, addedNoiseMs, listenedMs }: NoiseTotals): string {
  const percent = Math.min(100, (100 * (noiseMs - addedNoiseMs)) / listenedMs);
  const isNight = isNightSession(session) && listenedMs >= MIN_NIGHT_LISTENED_MS;
  return `${percent < 1 ? 'Under 1' : Math.round(percent)}% of the ${isNight ? 'night' : 'time'}`;
}

/** Unless `isQuiet`, the headline of `describeAbsentNoise` already has `listenedMs`. */
function describeListenedTime(totals: NoiseTotals): string {
  if (totals.listenedMs === 0) return 'The phone did not listen';
  if (totals.excludedCount === 0 && !isQuiet(totals)) return 'No noise while the phone listened';
  return `Listened for ${formatDurationMs(totals.listenedMs)}`;
}

/** The line under a report's noise time. */
export function describeTotals(session: Session, totals: NoiseTotals, averageNoiseMs: number | null): string {
  const { noiseMs, addedNoiseMs, incidentCount, excludedCount } = totals;
  const parts: string[] = [];
  if (incidentCount === 0) {
    parts.push(describeListenedTime(totals));
  } else if (addedNoiseMs === noiseMs) {
    parts.push('Added by you, not measured');
  } else {
    parts.push(
      addedNoiseMs > 0 ? `${formatDurationMs(addedNoiseMs)} of it added by you` : describeNoisePercent(session, totals),
    );
  }
  if (incidentCount === 0 && excludedCount > 0) parts.push(`${formatCount(excludedCount, 'incident')} left out`);
  if (averageNoiseMs !== null && averageNoiseMs > 0) parts.push(`Your average is ${formatDurationMs(averageNoiseMs)}`);
  return parts.join(' · ');
}

/** For a `session` without a measured incident. */
export function describeNoIncidentsCause(session: Session, listenedMs: number, formatter: DateFormatter): string {
  const { loudestMoment, trigger } = session;
  if (loudestMoment === null || listenedMs === 0)
    return 'The microphone heard nothing, so sounds may have been missed.';
  if (trigger.mode === 'adaptive') {
    const hint =
      trigger.sensitivity === 'high' ? '' : ' If you heard one, raise the sensitivity or move the phone closer.';
    return `No sound stood out enough from the background.${hint}`;
  }
  const timeText = formatter.formatTime(getSessionTime(session, loudestMoment.epochMs));
  const loudestText = `The loudest sound reached level ${loudestMoment.level} at ${timeText}`;
  return loudestMoment.level >= trigger.threshold
    ? `${loudestText}, but was too brief for a fixed level.`
    : `${loudestText}, ${trigger.threshold - loudestMoment.level} below your fixed level of ${trigger.threshold}.`;
}
