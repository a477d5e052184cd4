import type { Edition } from '../ports/adapters';

export const LITE_MAX_VIDEO_COUNT = 5;

/** Every difference between the editions. */
export interface EditionLimits {
  /** `null` means unlimited. */
  maxVideoCount: number | null;
  canTakePhotos: boolean;
  canShareMultiple: boolean;
}

export const EDITION_LIMITS: Record<Edition, EditionLimits> = {
  lite: { maxVideoCount: LITE_MAX_VIDEO_COUNT, canTakePhotos: false, canShareMultiple: false },
  full: { maxVideoCount: null, canTakePhotos: true, canShareMultiple: true },
};

/** How many more videos fit. `videoCount` includes pending captures. */
export function getRemainingVideoCount(limits: EditionLimits, videoCount: number): number {
  return limits.maxVideoCount === null ? Infinity : Math.max(0, limits.maxVideoCount - videoCount);
}

export function canShareRecordings(limits: EditionLimits, recordingCount: number): boolean {
  return recordingCount <= 1 || limits.canShareMultiple;
}
