import type { Session } from '../../core/sessions/session';
import { SECOND_MS } from '../../core/time/units';

/** True for a running session until its first flush. Its totals would read as if the microphone had failed. */
export function isSessionStarting({ stopReason, startMs, endMs, incidents }: Session): boolean {
  return stopReason === null && endMs - startMs < SECOND_MS && incidents.length === 0;
}
