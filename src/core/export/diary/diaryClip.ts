import type { SharedFile } from '../../../ports/media';
import type { Recording } from '../../library/recording';

const LETTERS = 'abcdefghijklmnopqrstuvwxyz';

/** A recording as a diary lists it. One that covers several incidents is one clip, labelled after the first of them. */
export interface DiaryClip {
  /** `12a`, or `R3` for a recording outside any incident. */
  label: string;
  /** The `reference` of the entry that `label` starts with. */
  reference: string;
  /** The position among the clips with this `reference`. */
  index: number;
  recording: Recording;
  files: readonly SharedFile[];
}

/** `a` to `z` for an `index` of 0 to 25, then `aa`, `ab` and so on. */
export function formatClipLetters(index: number): string {
  const prefix = index < LETTERS.length ? '' : formatClipLetters(Math.floor(index / LETTERS.length) - 1);
  return prefix + LETTERS[index % LETTERS.length];
}

/** `3f, 4a–4c, 4e`. A range has no omissions. */
export function formatClipLabels(clips: readonly DiaryClip[]): string {
  const runs: { first: DiaryClip; last: DiaryClip }[] = [];
  for (const clip of clips) {
    const run = runs.at(-1);
    if (run?.last.reference === clip.reference && run.last.index === clip.index - 1) run.last = clip;
    else runs.push({ first: clip, last: clip });
  }
  return runs.map(({ first, last }) => (first === last ? first.label : `${first.label}–${last.label}`)).join(', ');
}

export function listFileNames(clips: readonly DiaryClip[]): string[] {
  return clips.flatMap(({ files }) => files.map(({ fileName }) => fileName));
}
