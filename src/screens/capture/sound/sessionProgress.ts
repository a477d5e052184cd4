import { getNextTimeOfDayMs } from '../../../core/time/timeOfDay';
import { describeNoise } from '../../../core/format/noiseText';
import { isNightSession } from '../../../core/format/sessionText';
import { getNoiseTotals } from '../../../core/sessions/noiseTotals';
import type { Period } from '../../../core/sessions/period';
import type { SessionReport } from '../../../core/sessions/sessionReport';
import type { Settings } from '../../../core/settings/settings';
import { HOUR_MS } from '../../../core/time/units';

/** Assumed for a session without a stop time. */
const EXPECTED_DURATION_MS = 8 * HOUR_MS;

export interface SessionProgress {
  title: 'Tonight' | 'Today';
  noiseText: string;
  /** From the session's start to its expected end. */
  period: Period;
}

/** `report` is that of the running session, and `settings` are those that it began with. */
export function getSessionProgress(report: SessionReport, { hasStopTime, stopMinuteOfDay }: Settings): SessionProgress {
  const { startMs, endMs } = report.session;
  const expectedEndMs = hasStopTime ? getNextTimeOfDayMs(stopMinuteOfDay, startMs) : startMs + EXPECTED_DURATION_MS;
  const period = { startMs, endMs: Math.max(endMs, expectedEndMs) };
  const totals = getNoiseTotals([report]);
  // A session that starts at 3 am is a night's, although most of its expected period is not.
  const isNight = isNightSession(report.session) || isNightSession({ ...report.session, ...period });
  return {
    title: isNight ? 'Tonight' : 'Today',
    noiseText: totals.incidentCount + totals.excludedCount > 0 ? describeNoise(totals) : 'Nothing heard so far',
    period,
  };
}
