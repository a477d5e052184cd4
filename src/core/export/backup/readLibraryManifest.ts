import type { KeyValueStore } from '../../../ports/keyValueStore';
import { encodedLevelsSchema } from '../../audio/levelEncoding';
import type { LibraryIndex } from '../../library/libraryIndex';
import { readHistoryText } from '../../sessions/levelHistory';
import type { SessionService } from '../../sessions/sessionService';
import { createRecordingEntry, type Manifest, type SessionEntry } from './manifest';
import type { Transfer } from './transfer';

export interface LibraryRows {
  keyValueStore: KeyValueStore;
  library: LibraryIndex;
  sessions: SessionService;
}

/** The library's rows. A session of `damagedHistoryIds` has an empty history. */
export async function readLibraryManifest(
  { keyValueStore, library, sessions }: LibraryRows,
  transfer: Transfer,
): Promise<{ manifest: Manifest; damagedHistoryIds: string[] }> {
  const sessionEntries = new Map<string, SessionEntry>();
  const damagedHistoryIds: string[] = [];
  const { sessions: endedSessions, emptySessions } = sessions.store.getState();
  for (const session of [...endedSessions, ...emptySessions]) {
    await transfer.yieldIfDue();
    const history = encodedLevelsSchema.safeParse(await readHistoryText(keyValueStore, session.id)).data;
    if (history === undefined) damagedHistoryIds.push(session.id);
    sessionEntries.set(session.id, { session, history: history ?? '' });
  }
  const { recordings, tags } = library.store.getState();
  const manifest = {
    tags: new Map(tags.map((tag) => [tag.id, tag])),
    sessions: sessionEntries,
    recordings: new Map(recordings.map((recording) => [recording.id, createRecordingEntry(recording)])),
  };
  return { manifest, damagedHistoryIds };
}
