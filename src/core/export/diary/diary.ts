import { groupBy } from '../../groupBy';
import type { Tag } from '../../library/tag';
import type { Night } from '../../sessions/nights';
import { getNoiseTotals, type NoiseTotals } from '../../sessions/noiseTotals';
import { getSessionNightIndex } from '../../sessions/session';
import type { ReportSource, SessionReport } from '../../sessions/sessionReport';
import type { DayRange } from '../../time/zonedTime';
import type { DiaryClip } from './diaryClip';
import { createIncidentEntries, createOtherEntries, type DiaryEntry, type IncidentEntry } from './diaryEntry';
import { selectScope, selectTypes, type DiaryContent, type DiaryScope, type TypeIds } from './diaryScope';

/** Every list of times is oldest first. */
export interface Diary {
  scopeType: DiaryScope['type'];
  /** Night indexes: those of the scope, else from the first to the last with any content. */
  dayRange: DayRange;
  /** The types that the scope's incidents have, longest noise time first, and any other member of `selectedTypes`. */
  availableTypes: (Tag | null)[];
  /** Empty if the diary is not limited to types. */
  selectedTypes: (Tag | null)[];
  /** Their `excludedIncidents` also hold the incidents outside `selectedTypes` or the selection. */
  reports: SessionReport[];
  /** Only those with a session. */
  nights: Night[];
  totals: NoiseTotals;
  incidents: IncidentEntry[];
  otherEntries: DiaryEntry[];
  /** True for the diary inside an archive. */
  hasAttachedClips: boolean;
}

function groupByNight(reports: readonly SessionReport[]): Night[] {
  const reportsByNightIndex = groupBy(reports, ({ session }) => getSessionNightIndex(session));
  return [...reportsByNightIndex]
    .map(([nightIndex, nightReports]) => ({ nightIndex, reports: nightReports, totals: getNoiseTotals(nightReports) }))
    .sort((a, b) => a.nightIndex - b.nightIndex);
}

function getContentRange({ reports, sessionlessRecordings }: DiaryContent): DayRange {
  const nightIndexes = new Set([
    ...reports.map(({ session }) => getSessionNightIndex(session)),
    ...sessionlessRecordings.map(({ nightIndex }) => nightIndex),
  ]);
  return { firstDayIndex: Math.min(...nightIndexes), lastDayIndex: Math.max(...nightIndexes) };
}

/** Returns `null` if `scope` holds neither a session nor a recording. */
export function createDiary(scope: DiaryScope, source: ReportSource, typeIds: TypeIds = []): Diary | null {
  const scopeContent = selectScope(scope, source);
  if (scopeContent.reports.length + scopeContent.sessionlessRecordings.length === 0) return null;

  const content = selectTypes(scopeContent, typeIds);
  const { reports } = content;
  const scopeTypes = getNoiseTotals(scopeContent.reports).typeTotals.map(({ type }) => type);
  const selectedTypes = [...source.tags, null].filter((type) => typeIds.includes(type?.id ?? null));
  return {
    scopeType: scope.type,
    dayRange: scope.type === 'dayRange' ? scope.range : getContentRange(scopeContent),
    availableTypes: [...new Set([...scopeTypes, ...selectedTypes])],
    selectedTypes,
    reports,
    nights: groupByNight(reports),
    totals: getNoiseTotals(reports),
    incidents: createIncidentEntries(reports, source.tags),
    otherEntries: createOtherEntries(content, source.tags),
    hasAttachedClips: false,
  };
}

export function listEntries({ incidents, otherEntries }: Diary): DiaryEntry[] {
  return [...incidents, ...otherEntries];
}

/** A clip that covers several incidents appears once. */
export function listClips(diary: Diary): DiaryClip[] {
  return [...new Set(listEntries(diary).flatMap(({ clips }) => clips))];
}

/** The diary for an archive that holds exactly `attachedClips`, which replace the clips with the same labels. */
export function attachClips(diary: Diary, attachedClips: readonly DiaryClip[]): Diary {
  const clipsByLabel = new Map(attachedClips.map((clip) => [clip.label, clip]));

  function replaceClips<Entry extends DiaryEntry>(entry: Entry): Entry {
    return { ...entry, clips: entry.clips.flatMap(({ label }) => clipsByLabel.get(label) ?? []) };
  }

  return {
    ...diary,
    incidents: diary.incidents.map(replaceClips),
    otherEntries: diary.otherEntries.map(replaceClips),
    hasAttachedClips: true,
  };
}
