import type { Recording } from '../library/recording';
import type { Yielder } from '../time/createYielder';
import { computeDistance, MATCH_DISTANCE } from './distance';
import { decodeFingerprint } from './fingerprint';

const MEDIUM_SIMILARITY_DISTANCE = 8.5;
const BUCKET_WIDTH = 0.02;

export interface SimilarRecording {
  recordingId: string;
  /** `high` is probably the same source. */
  similarity: 'high' | 'medium' | 'low';
}

function classifyDistance(distance: number): SimilarRecording['similarity'] {
  if (distance < MATCH_DISTANCE) return 'high';
  return distance < MEDIUM_SIMILARITY_DISTANCE ? 'medium' : 'low';
}

/** Orders the other recordings that have a fingerprint by their distance from `reference`. Ties keep their order. */
export async function rankBySimilarity(
  reference: Recording,
  recordings: readonly Recording[],
  yielder: Yielder,
): Promise<SimilarRecording[]> {
  const referenceFingerprint = decodeFingerprint(reference.fingerprint);
  if (!referenceFingerprint) return [];
  // A bucket sort, because Array.prototype.sort cannot yield to the event loop.
  const buckets: SimilarRecording[][] = [];
  for (const recording of recordings) {
    if (yielder.isDue()) await yielder.yieldToEventLoop();
    const fingerprint = decodeFingerprint(recording.fingerprint);
    if (!fingerprint || recording.id === reference.id) continue;
    const distance = computeDistance(referenceFingerprint, fingerprint);
    const bucket = (buckets[Math.floor(distance / BUCKET_WIDTH)] ??= []);
    bucket.push({ recordingId: recording.id, similarity: classifyDistance(distance) });
  }
  return buckets.flat();
}
