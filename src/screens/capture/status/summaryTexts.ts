import type { UnsavedCapture } from '../../../core/capture/saving/saveQueue';
import { formatCount, formatDuration } from '../../../core/format/quantities';
import type { Settings } from '../../../core/settings/settings';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../core/time/units';

/** `Room for 8 h`, rounded down to its largest unit. */
export function describeRemainingCapacity(remainingSec: number): string {
  const remainingMs = remainingSec * SECOND_MS;
  if (remainingMs >= 2 * DAY_MS) return `Room for ${formatCount(Math.floor(remainingMs / DAY_MS), 'day')}`;
  const unitMs = [HOUR_MS, MINUTE_MS, SECOND_MS].find((candidateMs) => remainingMs >= candidateMs);
  if (unitMs === undefined) return 'No room left';
  return `Room for ${formatDuration((remainingMs - (remainingMs % unitMs)) / SECOND_MS)}`;
}

export function describeCaptures({ mode, lengthMode, lengthSec }: Settings): string {
  if (mode === 'photo') return 'Photos';
  if (lengthMode === 'fixed') return `${formatDuration(lengthSec)} clips`;
  return lengthMode === 'untilQuiet' ? 'Until quiet' : 'Continuous';
}

/** `3 recordings`, `3 recordings · 1 saving`. `unsavedCaptures` are the session's own, and not in `savedCount`. */
export function describeSessionRecordings(
  savedCount: number,
  unsavedCaptures: readonly Pick<UnsavedCapture, 'status'>[],
): string {
  const savingCount = unsavedCaptures.filter(({ status }) => status === 'saving').length;
  if (savedCount > 0) return formatCount(savedCount, 'recording') + (savingCount > 0 ? ` · ${savingCount} saving` : '');
  if (savingCount > 0) return `Saving ${formatCount(savingCount, 'recording')}`;
  return unsavedCaptures.some(({ status }) => status === 'capturing') ? 'First recording' : 'No new recordings';
}
