import isEqual from 'fast-deep-equal';
import { z } from 'zod';

/** For each field, the epoch time of the user's last edit. A field that the user never edited has no entry. */
type EditTimes<Field extends string> = Partial<Record<Field, number>>;

type EditableRow<Field extends string> = Record<Field, unknown> & { updatedAtMs: EditTimes<Field> };

export function createEditTimesSchema<const Field extends string>(
  fields: readonly Field[],
): z.ZodType<EditTimes<Field>> {
  return z.partialRecord(z.enum(fields), z.number().min(0));
}

/**
 * Returns `row` with the user's `changes`, and stamps each field whose value differs. A stamp always exceeds the one
 * that it replaces, so the edit also counts as the later one if the clock was set back.
 */
export function applyEdit<Field extends string, Row extends EditableRow<Field>>(
  row: Row,
  changes: { [Key in Field]?: Row[Key] },
  nowMs: number,
): Row {
  const updatedAtMs: EditTimes<Field> = { ...row.updatedAtMs };
  for (const field of Object.keys(changes) as Field[]) {
    if (isEqual(changes[field], row[field])) continue;
    updatedAtMs[field] = Math.max(nowMs, (updatedAtMs[field] ?? 0) + 1);
  }
  return { ...row, ...changes, updatedAtMs };
}

function hasContent(value: unknown): boolean {
  return Array.isArray(value) ? value.length > 0 : Boolean(typeof value === 'string' ? value.trim() : value);
}

/**
 * Returns `row` with each of `fields` that `otherRow` has edited later. If the edit times are equal, as they are in
 * rows from storage format 1, a non-empty value takes precedence over an empty one, and otherwise that of `row` does.
 */
export function mergeEdits<Field extends string, Row extends EditableRow<Field>>(
  row: Row,
  otherRow: Row,
  fields: readonly Field[],
): Row {
  let mergedRow = row;
  for (const field of fields) {
    const timeMs = row.updatedAtMs[field] ?? 0;
    const otherTimeMs = otherRow.updatedAtMs[field] ?? 0;
    if (otherTimeMs > timeMs) {
      mergedRow = {
        ...mergedRow,
        [field]: otherRow[field],
        updatedAtMs: { ...mergedRow.updatedAtMs, [field]: otherTimeMs },
      };
    } else if (otherTimeMs === timeMs && !hasContent(row[field]) && hasContent(otherRow[field])) {
      mergedRow = { ...mergedRow, [field]: otherRow[field] };
    }
  }
  return mergedRow;
}
