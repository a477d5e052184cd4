import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import type { Observable } from '../../ports/observable';
import type { TableDependencies } from '../storage/table';
import { createYielder } from '../time/createYielder';
import { recordingTable, type Recording } from './recording';
import { insertNewestFirst, sortNewestFirst } from './sortRecordings';
import { tagTable, type Tag } from './tag';
import { tagTombstoneTable, tombstoneTable } from './tombstone';

export interface LibraryState {
  isLoaded: boolean;
  /** Newest first. */
  recordings: readonly Recording[];
  /** Ordered by name. */
  tags: readonly Tag[];
}

interface LibraryChange {
  addedRecordings?: readonly Recording[];
  /** Replaces rows with the same `id`. */
  updatedRecordings?: readonly Recording[];
  removedRecordingIds?: readonly string[];
  /** Removed rows whose file is missing. They move to `damaged:` keys, where `restoreRecording` finds them. */
  damagedRecordings?: readonly Recording[];
  addedTombstoneIds?: readonly string[];
  removedTombstoneIds?: readonly string[];
  /** Added or replaced. */
  savedTags?: readonly Tag[];
  removedTagIds?: readonly string[];
  addedTagTombstoneIds?: readonly string[];
}

/** The rows of recordings and tags, in storage and in memory. It touches no media file. */
export interface LibraryIndex {
  store: Observable<LibraryState>;
  loadRows(): Promise<{ damagedRowCount: number }>;
  getRecording(id: string): Recording | undefined;
  /** The rows of `ids`, in that order, without those that have been deleted. */
  getRecordings(ids: readonly string[]): Recording[];
  /**
   * Writes the change in one transaction, then publishes it. Calls run one at a time, so `createChange` sees the result
   * of every earlier call. Rejects, and changes nothing, if it throws or the write fails.
   */
  commitChange(createChange: (state: LibraryState) => LibraryChange): Promise<void>;
}

export function createLibraryIndex(dependencies: TableDependencies): LibraryIndex {
  const store = createStore<LibraryState>(() => ({ isLoaded: false, recordings: [], tags: [] }));
  const recordingsById = new Map<string, Recording>();
  const tagsById = new Map<string, Tag>();
  const mutex = new Mutex();

  function getRecordings(ids: readonly string[]): Recording[] {
    return ids.map((id) => recordingsById.get(id)).filter((recording) => recording !== undefined);
  }

  function applyRecordingChange(recordings: readonly Recording[], change: LibraryChange): readonly Recording[] {
    const { addedRecordings = [], updatedRecordings = [], removedRecordingIds = [] } = change;
    const movedRecordings = updatedRecordings.filter(
      ({ id, createdAt }) => recordingsById.get(id)?.createdAt !== createdAt,
    );
    const insertedRecordings = [...addedRecordings, ...movedRecordings];
    for (const recording of updatedRecordings) recordingsById.set(recording.id, recording);
    for (const id of [...removedRecordingIds, ...movedRecordings.map(({ id }) => id)]) recordingsById.delete(id);
    const remainingRecordings =
      updatedRecordings.length + removedRecordingIds.length === 0
        ? recordings
        : getRecordings(recordings.map(({ id }) => id));
    for (const recording of insertedRecordings) recordingsById.set(recording.id, recording);
    return insertedRecordings.length === 0
      ? remainingRecordings
      : insertNewestFirst(remainingRecordings, insertedRecordings);
  }

  function applyTagChange(tags: readonly Tag[], { savedTags = [], removedTagIds = [] }: LibraryChange): readonly Tag[] {
    if (savedTags.length + removedTagIds.length === 0) return tags;
    for (const tag of savedTags) tagsById.set(tag.id, tag);
    for (const id of removedTagIds) tagsById.delete(id);
    return [...tagsById.values()].sort((a, b) => a.name.localeCompare(b.name));
  }

  return {
    store,
    getRecording: (id) => recordingsById.get(id),
    getRecordings,
    loadRows: () =>
      mutex.runExclusive(async () => {
        const tags = await tagTable.loadRows(dependencies);
        const recordings = await recordingTable.loadRows(dependencies);
        await dependencies.clock.yieldToEventLoop();
        recordingsById.clear();
        tagsById.clear();
        for (const recording of recordings.rows) recordingsById.set(recording.id, recording);
        const sortedRecordings = await sortNewestFirst(recordings.rows, createYielder(dependencies.clock));
        store.setState({
          isLoaded: true,
          recordings: sortedRecordings,
          tags: applyTagChange([], { savedTags: tags.rows }),
        });
        return { damagedRowCount: tags.damagedRowCount + recordings.damagedRowCount };
      }),
    commitChange: (createChange) =>
      mutex.runExclusive(async () => {
        const state = store.getState();
        const change = createChange(state);
        const writes = [
          ...(change.addedRecordings ?? []).map(recordingTable.createPut),
          ...(change.updatedRecordings ?? []).map(recordingTable.createPut),
          ...(change.removedRecordingIds ?? []).flatMap(recordingTable.createDeletes),
          ...(change.damagedRecordings ?? []).map(recordingTable.createDamagedPut),
          ...(change.addedTombstoneIds ?? []).map((id) => tombstoneTable.createPut({ id })),
          ...(change.removedTombstoneIds ?? []).flatMap(tombstoneTable.createDeletes),
          ...(change.savedTags ?? []).map(tagTable.createPut),
          ...(change.removedTagIds ?? []).flatMap(tagTable.createDeletes),
          ...(change.addedTagTombstoneIds ?? []).map((id) => tagTombstoneTable.createPut({ id })),
        ];
        if (writes.length === 0) return;
        await dependencies.keyValueStore.writeBatch(writes);
        store.setState({
          recordings: applyRecordingChange(state.recordings, change),
          tags: applyTagChange(state.tags, change),
        });
      }),
  };
}
