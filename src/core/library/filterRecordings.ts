import type { DayRange } from '../time/zonedTime';
import { foldCase } from './foldCase';
import type { Recording } from './recording';
import type { Tag } from './tag';

export interface RecordingFilter {
  /** Each word must occur in the note or in a tag's name. */
  searchText: string;
  isUnwatchedOnly: boolean;
  /** A recording must have one of these tags. Empty means any. */
  tagIds: readonly string[];
  /** Applies to `nightIndex`, so it never splits a session. */
  dayRange: DayRange | null;
}

export const EMPTY_FILTER: RecordingFilter = { searchText: '', isUnwatchedOnly: false, tagIds: [], dayRange: null };

/** On Hermes, `normalize` is a slow call into the platform, which such a text does not need. */
const ASCII_PATTERN = /^[\n -~]*$/;

/** Ignores case, Latin accents, and the difference between straight and typographic quotes. */
function normalizeForSearch(text: string): string {
  if (ASCII_PATTERN.test(text)) return text.toUpperCase();
  return foldCase(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"');
}

/** Rows are immutable, so each note is normalized once and not on every keystroke. */
const normalizedNotes = new WeakMap<Recording, string>();

function getNormalizedNote(recording: Recording): string {
  if (recording.note === '') return '';
  let note = normalizedNotes.get(recording);
  if (note === undefined) {
    note = normalizeForSearch(recording.note);
    normalizedNotes.set(recording, note);
  }
  return note;
}

function hasAnyTag(recording: Recording, tagIds: readonly string[]): boolean {
  return tagIds.some((tagId) => recording.tagIds.includes(tagId));
}

/** Keeps the order of `recordings`. */
export function filterRecordings(
  recordings: readonly Recording[],
  tags: readonly Tag[],
  { searchText, isUnwatchedOnly, tagIds, dayRange }: RecordingFilter,
): readonly Recording[] {
  let matches = recordings;
  if (isUnwatchedOnly) matches = matches.filter((recording) => !recording.isWatched);
  if (tagIds.length > 0) matches = matches.filter((recording) => hasAnyTag(recording, tagIds));
  if (dayRange) {
    const { firstDayIndex, lastDayIndex } = dayRange;
    matches = matches.filter(({ nightIndex }) => nightIndex >= firstDayIndex && nightIndex <= lastDayIndex);
  }
  for (const word of normalizeForSearch(searchText).match(/\S+/g) ?? []) {
    const matchingTagIds = tags.filter((tag) => normalizeForSearch(tag.name).includes(word)).map((tag) => tag.id);
    matches = matches.filter(
      (recording) => getNormalizedNote(recording).includes(word) || hasAnyTag(recording, matchingTagIds),
    );
  }
  return matches;
}
