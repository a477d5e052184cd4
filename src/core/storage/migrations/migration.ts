import type { Yielder } from '../../time/createYielder';

export const TABLE_NAMES = ['settings', 'tag', 'session', 'recording', 'pendingCapture'] as const;

/** Parsed and unvalidated rows of one format version, by table name. */
export type RowSet = Record<(typeof TABLE_NAMES)[number], readonly unknown[]>;

export const EMPTY_ROW_SET: RowSet = { settings: [], tag: [], session: [], recording: [], pendingCapture: [] };

export interface MigrationContext {
  /** Resolves with the session's encoded level history, or with `''` if it has none. */
  readHistoryText: (sessionId: string) => Promise<string>;
  yielder: Yielder;
}

/**
 * Converts `rows` to the next format version. Each row keeps its index. A row of a later version is returned as it is,
 * and so is an invalid one, which the caller's validation reports.
 */
export type Migration = (rows: RowSet, context: MigrationContext) => Promise<RowSet>;
