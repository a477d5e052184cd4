import type { Edition } from '../ports/adapters';
import type { RecordingKind } from './library/recording';
import type { Settings } from './settings/settings';

export const LITE_MAX_VIDEO_COUNT = 5;
export const LITE_MAX_AUDIO_COUNT = 5;

/** A number of recordings for each kind that an edition can limit. */
export type QuotaCounts = Record<'video' | 'audio', number>;

/** Every difference between the editions. */
export interface EditionLimits {
  /** `null` means unlimited. */
  maxCounts: QuotaCounts | null;
  canTakePhotos: boolean;
  canShareMultiple: boolean;
}

export const EDITION_LIMITS: Record<Edition, EditionLimits> = {
  lite: {
    maxCounts: { video: LITE_MAX_VIDEO_COUNT, audio: LITE_MAX_AUDIO_COUNT },
    canTakePhotos: false,
    canShareMultiple: false,
  },
  full: { maxCounts: null, canTakePhotos: true, canShareMultiple: true },
};

/** How many more recordings of `kind` fit. `counts` include the captures that are not saved yet. */
export function getRemainingCount({ maxCounts }: EditionLimits, counts: QuotaCounts, kind: RecordingKind): number {
  return maxCounts === null || kind === 'photo' ? Infinity : Math.max(0, maxCounts[kind] - counts[kind]);
}

/** Replaces a stored `mode` that the edition lacks. */
export function applyEditionLimits(settings: Settings, limits: EditionLimits): Settings {
  return settings.mode === 'photo' && !limits.canTakePhotos ? { ...settings, mode: 'video' } : settings;
}

export function canShareRecordings(limits: EditionLimits, recordingCount: number): boolean {
  return recordingCount <= 1 || limits.canShareMultiple;
}
