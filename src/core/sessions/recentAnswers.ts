import { foldCase } from '../library/foldCase';
import type { Session } from './session';

export type AnswerField = 'room' | 'effect';

/** The distinct values of `field` in `sessions`, the last edited first, followed by those of `defaultAnswers`. */
export function listRecentAnswers(
  sessions: readonly Session[],
  field: AnswerField,
  defaultAnswers: readonly string[],
): string[] {
  const editTimesByValue = new Map<string, number>();
  for (const { incidents } of sessions) {
    for (const incident of incidents.filter((candidate) => candidate[field] !== '')) {
      const editedAtMs = Math.max(incident.updatedAtMs[field] ?? 0, editTimesByValue.get(incident[field]) ?? 0);
      editTimesByValue.set(incident[field], editedAtMs);
    }
  }
  const usedValues = [...editTimesByValue].sort((a, b) => b[1] - a[1]).map(([answer]) => answer);
  const usedKeys = new Set(usedValues.map(foldCase));
  return [...usedValues, ...defaultAnswers.filter((answer) => !usedKeys.has(foldCase(answer)))];
}
