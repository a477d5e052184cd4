import isEqual from 'fast-deep-equal';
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

/** The members of `rowsById` that are new or differ from `previousRowsById`. */
export async function findChanges<Row>(
  previousRowsById: ReadonlyMap<string, Row>,
  rowsById: ReadonlyMap<string, Row>,
  transfer: Transfer,
): Promise<{ changedRows: Row[]; counts: ChangeCounts }> {
  const counts = createChangeCounts();
  const changedRows: Row[] = [];
  for (const [id, row] of rowsById) {
    await transfer.yieldIfDue();
    if (countChange(counts, previousRowsById.get(id), row)) changedRows.push(row);
  }
  return { changedRows, counts };
}
