import type { Adapters } from '../../ports/adapters';
import type { Recording } from './recording';

const YIELD_INTERVAL_MS = 30;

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
  let lastYieldMs = clock.getMonotonicMs();
  for (const recording of recordings) {
    try {
      await operation(recording);
      result.succeeded.push(recording);
    } catch (error) {
      logError(`Bulk operation on ${recording.fileUri}`, error);
      result.failed.push(recording);
    }
    if (clock.getMonotonicMs() - lastYieldMs >= YIELD_INTERVAL_MS) {
      onProgress(result.succeeded.length + result.failed.length);
      await clock.yieldToEventLoop();
      lastYieldMs = clock.getMonotonicMs();
    }
  }
  return result;
}
