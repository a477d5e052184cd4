import { getOverlapMs, subtractPeriods, sumDurationsMs, type Period } from './period';
import { getListenedPeriods, getSessionNightIndex } from './session';
import type { SessionReport } from './sessionReport';

// Sessions overlap after an import from a phone that listened at the same time. A total counts such time once.

/** The reports before `index` whose sessions overlap that one's. Other nights are ignored, so that nights add up. */
function findEarlierOverlaps(reports: readonly SessionReport[], index: number): SessionReport[] {
  const { session } = reports[index]!;
  return reports
    .slice(0, index)
    .filter((other) => getOverlapMs(other.session, session) > 0)
    .filter((other) => getSessionNightIndex(other.session) === getSessionNightIndex(session));
}

function subtractFromEach(periods: readonly Period[], removedPeriods: readonly Period[]): Period[] {
  return periods.flatMap((period) => subtractPeriods(period, removedPeriods));
}

/** Returns `reports` with each incident's `countedPeriods` and `noiseMs` reduced by what an earlier report counts. */
export function removeSharedNoise(reports: readonly SessionReport[]): SessionReport[] {
  return reports.map((report, index) => {
    const earlierPeriods = findEarlierOverlaps(reports, index)
      .flatMap(({ incidents }) => incidents)
      .flatMap(({ countedPeriods }) => countedPeriods);
    if (earlierPeriods.length === 0) return report;
    const incidents = report.incidents.map((incident) => {
      const sharedPeriods = earlierPeriods.filter((period) => getOverlapMs(period, incident) > 0);
      const countedPeriods = subtractFromEach(incident.countedPeriods, sharedPeriods);
      return { ...incident, countedPeriods, noiseMs: sumDurationsMs(countedPeriods) };
    });
    return { ...report, incidents };
  });
}

/** For each of `reports`, its `getListenedPeriods` without those of an earlier report. */
export function listUnsharedListenedPeriods(reports: readonly SessionReport[]): Period[][] {
  return reports.map(({ session }, index) => {
    const earlierPeriods = findEarlierOverlaps(reports, index).flatMap((other) => getListenedPeriods(other.session));
    return subtractFromEach(getListenedPeriods(session), earlierPeriods);
  });
}
