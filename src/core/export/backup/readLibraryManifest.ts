import { encodedLevelsSchema } from '../../audio/levelEncoding';
import type { LibraryIndex } from '../../library/libraryIndex';
import { tagTombstoneTable } from '../../library/tombstone';
import { readHistoryText } from '../../sessions/levelHistory';
import type { SessionService } from '../../sessions/sessionService';
import type { TableDependencies } from '../../storage/table';
import { createRecordingEntry, type Manifest, type SessionEntry } from './manifest';
import type { Transfer } from './transfer';

export interface LibraryRows extends TableDependencies {
  library: LibraryIndex;
  sessions: SessionService;
}

export interface LibraryManifest extends Manifest {
  /** These sessions have an empty history. */
  damagedHistoryIds: string[];
  deletedTagIds: ReadonlySet<string>;
}

export async function readLibraryManifest(rows: LibraryRows, transfer: Transfer): Promise<LibraryManifest> {
  const { keyValueStore, library, sessions } = rows;
  const sessionEntries = new Map<string, SessionEntry>();
  const damagedHistoryIds: string[] = [];
  const { sessions: endedSessions, emptySessions } = sessions.store.getState();
  for (const session of [...endedSessions, ...emptySessions]) {
    await transfer.yieldIfDue();
    const history = encodedLevelsSchema.safeParse(await readHistoryText(keyValueStore, session.id)).data;
    if (history === undefined) damagedHistoryIds.push(session.id);
    sessionEntries.set(session.id, { session, history: history ?? '' });
  }
  const tagTombstones = await tagTombstoneTable.loadRows(rows);
  const { recordings, tags } = library.store.getState();
  return {
    tags: new Map(tags.map((tag) => [tag.id, tag])),
    sessions: sessionEntries,
    recordings: new Map(recordings.map((recording) => [recording.id, createRecordingEntry(recording)])),
    damagedHistoryIds,
    deletedTagIds: new Set(tagTombstones.rows.map(({ id }) => id)),
  };
}
