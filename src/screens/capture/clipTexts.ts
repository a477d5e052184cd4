import type { CaptureState } from '../../core/capture/captureState';
import { formatDuration } from '../../core/format/quantities';
import type { Settings } from '../../core/settings/settings';

/** `Started by a sound at 78`. Only the level trigger names a level, and only for a capture's first clip. */
export function describeClipStart({ trigger, clip }: CaptureState, { triggerMode }: Settings): string {
  if (trigger === 'manual') return 'Started by you';
  const level = triggerMode === 'level' ? (clip?.triggerLevel ?? null) : null;
  return level === null ? 'Started by a sound' : `Started by a sound at ${level}`;
}

/** `18 s left`, `Until quiet` or `Until stopped`. */
export function describeClipEnd({ lengthMode, lengthSec }: Settings, elapsedSec: number): string {
  if (lengthMode === 'fixed') return `${formatDuration(Math.max(0, lengthSec - elapsedSec))} left`;
  return lengthMode === 'untilQuiet' ? 'Until quiet' : 'Until stopped';
}
