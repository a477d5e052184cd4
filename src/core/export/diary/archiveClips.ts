import { AUDIO_BITS_PER_SEC, SAMPLE_RATE_HZ } from '../../../ports/microphone';
import { getPlaybackPath, isSoundMissing, type Recording } from '../../library/recording';
import { PCM_SAMPLE_SIZE_BYTES } from '../../media/wav';
import { findLoudestRecording } from '../../sessions/incidentRecordings';
import { sumBy } from '../../sumBy';
import { listClips, type Diary } from './diary';
import type { DiaryClip } from './diaryClip';

export interface ClipOptions {
  /** `loudest` takes one clip of each incident, and no recording outside an incident. */
  selection: 'loudest' | 'all';
  isSoundOnly: boolean;
}

export const DEFAULT_CLIP_OPTIONS: ClipOptions = { selection: 'loudest', isSoundOnly: true };

/** Its `files` have their names in the archive, such as `12a_2027-01-08_05-42-07_250.m4a`. */
export interface ArchiveClip extends DiaryClip {
  /** True if the archive gets only the audio track of the clip's one file. */
  isSoundtrack: boolean;
  /** An estimate if the archive gets only part of the recording. */
  sizeBytes: number;
}

function hasSound(recording: Recording): boolean {
  return getPlaybackPath(recording) !== null && !isSoundMissing(recording);
}

function estimateSoundSizeBytes({ kind, durationSec, sizeBytes }: Recording): number {
  if (kind === 'audio' || durationSec === null) return sizeBytes;
  const bytesPerSec = kind === 'video' ? AUDIO_BITS_PER_SEC / 8 : SAMPLE_RATE_HZ * PCM_SAMPLE_SIZE_BYTES;
  return Math.min(sizeBytes, durationSec * bytesPerSec);
}

function createArchiveClip(clip: DiaryClip, isSoundOnly: boolean): ArchiveClip {
  const { label, recording } = clip;
  const isSoundtrack = isSoundOnly && recording.kind === 'video';
  const files = clip.files
    .filter(({ path }) => !isSoundOnly || path === getPlaybackPath(recording))
    .map(({ path, fileName }) => ({
      path,
      fileName: `${label}_${isSoundtrack ? fileName.replace(/\.\w+$/, '.m4a') : fileName}`,
    }));
  return {
    ...clip,
    files,
    isSoundtrack,
    sizeBytes: isSoundOnly ? estimateSoundSizeBytes(recording) : recording.sizeBytes,
  };
}

/** The clips keep the labels that they have in `diary`. With `isSoundOnly`, a recording without sound is skipped. */
export function selectArchiveClips(diary: Diary, { selection, isSoundOnly }: ClipOptions): ArchiveClip[] {
  const isEligible = (recording: Recording): boolean => !isSoundOnly || hasSound(recording);
  const loudestRecordings = new Set(
    diary.incidents.map(({ recordings }) => findLoudestRecording(recordings.filter(isEligible))),
  );
  return listClips(diary)
    .filter(({ recording }) => (selection === 'all' ? isEligible(recording) : loudestRecordings.has(recording)))
    .map((clip) => createArchiveClip(clip, isSoundOnly));
}

export function sumClipSizeBytes(clips: readonly ArchiveClip[]): number {
  return sumBy(clips, ({ sizeBytes }) => sizeBytes);
}
