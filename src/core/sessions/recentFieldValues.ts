import { foldCase } from '../library/foldCase';
import type { Session } from './session';

export type IncidentTextField = 'room' | 'effect';

/** The distinct values of `field` in `sessions`, the last edited first, followed by those of `defaultValues`. */
export function listRecentFieldValues(
  sessions: readonly Session[],
  field: IncidentTextField,
  defaultValues: readonly string[],
): string[] {
  const editTimesByValue = new Map<string, number>();
  for (const { incidents } of sessions) {
    for (const incident of incidents.filter((candidate) => candidate[field] !== '')) {
      const editedAtMs = Math.max(incident.updatedAtMs[field] ?? 0, editTimesByValue.get(incident[field]) ?? 0);
      editTimesByValue.set(incident[field], editedAtMs);
    }
  }
  const usedValues = [...editTimesByValue].sort((a, b) => b[1] - a[1]).map(([value]) => value);
  const usedKeys = new Set(usedValues.map(foldCase));
  return [...usedValues, ...defaultValues.filter((value) => !usedKeys.has(foldCase(value)))];
}
