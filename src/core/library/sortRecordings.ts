import type { Yielder } from '../time/createYielder';
import { compareNewestFirst, type Recording } from './recording';

/** Small enough that sorting one batch does not delay the level meter. */
const SORT_BATCH_ROW_COUNT = 2000;

/** Merges instead of sorting again, because Hermes takes as long to sort an ordered array as a shuffled one. */
export function insertNewestFirst(
  recordings: readonly Recording[],
  addedRecordings: readonly Recording[],
): Recording[] {
  const mergedRecordings: Recording[] = [];
  let index = 0;
  for (const addedRecording of [...addedRecordings].sort(compareNewestFirst)) {
    while (index < recordings.length && compareNewestFirst(recordings[index]!, addedRecording) < 0) {
      mergedRecordings.push(recordings[index++]!);
    }
    mergedRecordings.push(addedRecording);
  }
  return mergedRecordings.concat(recordings.slice(index));
}

export async function sortNewestFirst(recordings: readonly Recording[], yielder: Yielder): Promise<Recording[]> {
  let sortedRecordings: Recording[] = [];
  for (let index = 0; index < recordings.length; index += SORT_BATCH_ROW_COUNT) {
    await yielder.yieldToEventLoop();
    sortedRecordings = insertNewestFirst(sortedRecordings, recordings.slice(index, index + SORT_BATCH_ROW_COUNT));
  }
  return sortedRecordings;
}
