import { z } from 'zod';

/** For each field, the epoch time of the user's last edit. A field that the user never edited has no entry. */
export type EditTimes<Field extends string> = Partial<Record<Field, number>>;

export function createEditTimesSchema<const Field extends string>(
  fields: readonly Field[],
): z.ZodType<EditTimes<Field>> {
  return z.partialRecord(z.enum(fields), z.number().min(0));
}

/**
 * Returns `row` with the user's `changes`, and stamps each field whose value differs. A stamp always exceeds the one
 * that it replaces, so the edit also counts as the later one if the clock was set back.
 */
export function applyEdit<Field extends string, Row extends Record<Field, unknown> & { updatedAtMs: EditTimes<Field> }>(
  row: Row,
  changes: { [Key in Field]?: Row[Key] },
  nowMs: number,
): Row {
  const updatedAtMs: EditTimes<Field> = { ...row.updatedAtMs };
  for (const field of Object.keys(changes) as Field[]) {
    if (JSON.stringify(changes[field]) === JSON.stringify(row[field])) continue;
    updatedAtMs[field] = Math.max(nowMs, (updatedAtMs[field] ?? 0) + 1);
  }
  return { ...row, ...changes, updatedAtMs };
}
