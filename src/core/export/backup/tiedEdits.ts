import { hasNote, MAX_NOTE_LENGTH, type Recording } from '../../library/recording';

/** Appends the lines of `otherNote` that `note` lacks, unless that exceeds `MAX_NOTE_LENGTH`. */
function combineNotes(note: string, otherNote: string): string {
  if (otherNote.includes(note)) return otherNote;
  const combinedNote = [note, ...otherNote.split('\n').filter((line) => !note.includes(line.trim()))].join('\n');
  return combinedNote.length <= MAX_NOTE_LENGTH ? combinedNote : note;
}

/** Keeps the order of `otherIds` if they are complete, so that both sides converge on one list. */
function combineIds(ids: string[], otherIds: string[]): string[] {
  return ids.every((id) => otherIds.includes(id)) ? otherIds : [...new Set([...ids, ...otherIds])];
}

/**
 * Returns `recording` with the note and the tags of both rows, where their edit times are equal. Storage format 1 has no
 * edit times, so nothing shows which of its values is the later one.
 */
export function combineTiedEdits(recording: Recording, other: Recording): Recording {
  const { note, tagIds, updatedAtMs } = recording;
  const areNotesTied = updatedAtMs.note === other.updatedAtMs.note && hasNote(recording) && hasNote(other);
  return {
    ...recording,
    note: areNotesTied ? combineNotes(note, other.note) : note,
    tagIds: updatedAtMs.tagIds === other.updatedAtMs.tagIds ? combineIds(tagIds, other.tagIds) : tagIds,
  };
}
