import { isNightSession } from '../format/sessionText';
import { groupBy } from '../groupBy';
import type { Tag } from '../library/tag';
import { sumBy } from '../sumBy';
import { HOUR_MS, MINUTE_MS } from '../time/units';
import { isMeasured } from './incident';
import { sumDurationsMs } from './period';
import { getGapDurationMs, getListenedMs, type Session } from './session';
import { createSessionReports, type SessionReport } from './sessionReport';
import { listUnsharedListenedPeriods, removeSharedNoise } from './sharedTime';

/** Half of `NIGHT_HOURS`. */
export const MIN_QUIET_LISTENED_MS = 4 * HOUR_MS;
export const MAX_QUIET_GAP_MS = 30 * MINUTE_MS;
const MIN_AVERAGED_SESSION_COUNT = 3;
const MAX_AVERAGED_SESSION_COUNT = 14;
/** A shorter session is not comparable with a night. */
const MIN_AVERAGED_LISTENED_MS = HOUR_MS;

export interface TypeTotal {
  type: Tag | null;
  noiseMs: number;
  incidentCount: number;
}

export interface NoiseTotals {
  noiseMs: number;
  /** The part of `noiseMs` that the user added, which was not measured as noise. */
  addedNoiseMs: number;
  /** True if part of `noiseMs` is an estimate, so that it reads "about". */
  isEstimated: boolean;
  listenedMs: number;
  gapMs: number;
  incidentCount: number;
  excludedCount: number;
  /** Longest first, and the incidents without a type last. These add up to `noiseMs`. */
  typeTotals: TypeTotal[];
}

export function getNoiseTotals(reports: readonly SessionReport[]): NoiseTotals {
  const incidents = removeSharedNoise(reports).flatMap((report) => report.incidents);
  const typeTotals = Array.from(
    groupBy(incidents, ({ type }) => type),
    ([type, typeIncidents]) => ({
      type,
      noiseMs: sumBy(typeIncidents, ({ noiseMs }) => noiseMs),
      incidentCount: typeIncidents.length,
    }),
  );
  return {
    noiseMs: sumBy(incidents, ({ noiseMs }) => noiseMs),
    addedNoiseMs: sumBy(incidents, (incident) => (isMeasured(incident) ? 0 : incident.noiseMs)),
    isEstimated: reports.some((report) => report.session.isEstimated && report.incidents.some(isMeasured)),
    listenedMs: sumBy(listUnsharedListenedPeriods(reports), sumDurationsMs),
    gapMs: sumBy(reports, ({ session }) => getGapDurationMs(session)),
    incidentCount: incidents.length,
    excludedCount: sumBy(reports, ({ excludedIncidents }) => excludedIncidents.length),
    typeTotals: typeTotals.sort((a, b) => Number(a.type === null) - Number(b.type === null) || b.noiseMs - a.noiseMs),
  };
}

/** True if `totals` has no incident, and enough listening for that to describe a whole night or day. */
export function isQuiet({ incidentCount, listenedMs, gapMs }: NoiseTotals): boolean {
  return incidentCount === 0 && listenedMs >= MIN_QUIET_LISTENED_MS && gapMs <= MAX_QUIET_GAP_MS;
}

/**
 * The mean noise time of the sessions before `session` in `sessions` (newest first): of the nights for a night, and
 * otherwise of the others. `null` if too few compare.
 */
export function findAverageNoiseMs(session: Session, sessions: readonly Session[]): number | null {
  const isComparable = (candidate: Session): boolean =>
    getListenedMs(candidate) >= MIN_AVERAGED_LISTENED_MS && isNightSession(candidate) === isNightSession(session);
  const earlierSessions = sessions
    .filter((other) => other.startMs < session.startMs && isComparable(other))
    .slice(0, MAX_AVERAGED_SESSION_COUNT);
  if (!isComparable(session) || earlierSessions.length < MIN_AVERAGED_SESSION_COUNT) return null;
  const reports = createSessionReports(earlierSessions, { sessions, recordings: [], tags: [] });
  return getNoiseTotals(reports).noiseMs / reports.length;
}
