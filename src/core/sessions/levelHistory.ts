import type { KeyValueEntry, KeyValueStore, KeyValueWrite } from '../../ports/keyValueStore';
import { decodeLevels, encodedLevelsSchema, encodeLevels } from '../audio/levelEncoding';

/** A history holds the highest meter level of each interval since the session's start. */
export const HISTORY_INTERVAL_MS = 1000;
/** A history is stored in chunks, so that a flush rewrites only the last one. */
const CHUNK_VALUE_COUNT = 3600;
const CHUNK_TEXT_LENGTH = 2 * CHUNK_VALUE_COUNT;
const CHUNK_INDEX_DIGIT_COUNT = 4;

function getKeyPrefix(sessionId: string): string {
  return `history:${sessionId}:`;
}

function listChunks(keyValueStore: KeyValueStore, sessionId: string): Promise<KeyValueEntry[]> {
  return keyValueStore.listEntries(getKeyPrefix(sessionId), '', 10 ** CHUNK_INDEX_DIGIT_COUNT);
}

/** Writes for the encoded levels `historyText`, which start at the chunk `firstChunkIndex`. */
export function createHistoryTextPuts(sessionId: string, historyText: string, firstChunkIndex = 0): KeyValueWrite[] {
  return Array.from({ length: Math.ceil(historyText.length / CHUNK_TEXT_LENGTH) }, (_, index) => ({
    key: getKeyPrefix(sessionId) + String(firstChunkIndex + index).padStart(CHUNK_INDEX_DIGIT_COUNT, '0'),
    value: historyText.slice(index * CHUNK_TEXT_LENGTH, (index + 1) * CHUNK_TEXT_LENGTH),
  }));
}

/** Writes for every chunk that holds a value at or after `firstChangedIndex`. */
export function createHistoryPuts(
  sessionId: string,
  levels: readonly number[],
  firstChangedIndex: number,
): KeyValueWrite[] {
  const chunkIndex = Math.floor(firstChangedIndex / CHUNK_VALUE_COUNT);
  return createHistoryTextPuts(sessionId, encodeLevels(levels.slice(chunkIndex * CHUNK_VALUE_COUNT)), chunkIndex);
}

export async function createHistoryDeletes(keyValueStore: KeyValueStore, sessionId: string): Promise<KeyValueWrite[]> {
  return (await listChunks(keyValueStore, sessionId)).map(({ key }) => ({ key, value: null }));
}

/** The encoded levels, not validated. */
export async function readHistoryText(keyValueStore: KeyValueStore, sessionId: string): Promise<string> {
  return (await listChunks(keyValueStore, sessionId)).map(({ value }) => value).join('');
}

/** Rejects if a chunk is damaged. */
export async function readHistory(keyValueStore: KeyValueStore, sessionId: string): Promise<number[]> {
  return decodeLevels(encodedLevelsSchema.parse(await readHistoryText(keyValueStore, sessionId)));
}
