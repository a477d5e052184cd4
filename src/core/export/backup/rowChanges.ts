import isEqual from 'fast-deep-equal';
import { isEmptyManualSession } from '../../sessions/session';
import type { SessionEntry } from './manifest';
import type { ChangeCounts } from './outcome';
import type { Transfer } from './transfer';

export function createChangeCounts(): ChangeCounts {
  return { addedCount: 0, updatedCount: 0, unchangedCount: 0 };
}

/** Adds the change from `previousRow` to `row` to `counts`. Returns true if the two differ. */
export function countChange<Row>(counts: ChangeCounts, previousRow: Row | undefined, row: Row): boolean {
  const isChanged = !isEqual(previousRow, row);
  if (previousRow === undefined) counts.addedCount++;
  else if (isChanged) counts.updatedCount++;
  else counts.unchangedCount++;
  return isChanged;
}

interface RowChanges<Row> {
  changedRows: Row[];
  counts: ChangeCounts;
}

/** The members of `rowsById` that are new or differ from `previousRowsById`. `isCounted` limits only the `counts`. */
export async function findChanges<Row>(
  previousRowsById: ReadonlyMap<string, Row>,
  rowsById: ReadonlyMap<string, Row>,
  transfer: Transfer,
  isCounted: (row: Row, previousRow?: Row) => boolean = () => true,
): Promise<RowChanges<Row>> {
  const counts = createChangeCounts();
  const changedRows: Row[] = [];
  for (const [id, row] of rowsById) {
    await transfer.yieldIfDue();
    const previousRow = previousRowsById.get(id);
    if (isCounted(row, previousRow)) countChange(counts, previousRow, row);
    if (!isEqual(previousRow, row)) changedRows.push(row);
  }
  return { changedRows, counts };
}

/** False if the user sees the session neither before nor after the change. */
export function isSessionVisible(entry: SessionEntry, previousEntry = entry): boolean {
  return !isEmptyManualSession(entry.session) || !isEmptyManualSession(previousEntry.session);
}
