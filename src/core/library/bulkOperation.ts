import type { Adapters } from '../../ports/adapters';
import { createYielder } from '../time/createYielder';
import type { Recording } from './recording';

export type ProgressListener = (completedCount: number) => void;

export interface BulkResult {
  succeeded: Recording[];
  failed: Recording[];
}

/** Runs `operation` on each recording in turn. One failure does not stop the others. */
export async function runBulkOperation(
  { clock, logError }: Pick<Adapters, 'clock' | 'logError'>,
  recordings: readonly Recording[],
  operation: (recording: Recording) => Promise<void>,
  onProgress: ProgressListener,
): Promise<BulkResult> {
  const result: BulkResult = { succeeded: [], failed: [] };
  const yielder = createYielder(clock);
  for (const recording of recordings) {
    try {
      await operation(recording);
      result.succeeded.push(recording);
    } catch (error) {
      logError(`Bulk operation on ${recording.filePath}`, error);
      result.failed.push(recording);
    }
    if (yielder.isDue()) {
      onProgress(result.succeeded.length + result.failed.length);
      await yielder.yieldToEventLoop();
    }
  }
  return result;
}
