import { getMediaPaths, getRecordingTime, RECORDING_EDIT_FIELDS, type Recording } from '../../library/recording';
import { INCIDENT_EDIT_FIELDS, type Incident } from '../../sessions/incident';
import { SESSION_EDIT_FIELDS, type Session } from '../../sessions/session';
import { mergeEdits } from '../../storage/edits';
import type { Manifest, RecordingEntry, SessionEntry } from './manifest';
import { mergeTags, replaceRecordingTags, replaceSessionTags } from './mergeTags';
import { combineTiedEdits } from './tiedEdits';
import type { Transfer } from './transfer';

function countKnownFields(recording: Recording): number {
  return Object.values(recording).filter((value) => value !== null).length;
}

/**
 * Positive if `a` is more complete. A row that was rebuilt from its file has the trigger `unknown`, and as `createdAt`
 * the file's modification time, which each copy makes later.
 */
function compareCompleteness(a: Recording, b: Recording): number {
  return (
    Number(b.trigger === 'unknown') - Number(a.trigger === 'unknown') ||
    getMediaPaths(a).length - getMediaPaths(b).length ||
    getRecordingTime(b).epochMs - getRecordingTime(a).epochMs ||
    countKnownFields(a) - countKnownFields(b)
  );
}

/** Returns `recording` with the user's edits from `editedRecording`. */
export function copyEdits(recording: Recording, editedRecording: Recording): Recording {
  const { note, tagIds, refusedTagIds, updatedAtMs } = editedRecording;
  return { ...recording, note, tagIds, refusedTagIds, updatedAtMs };
}

function mergeRecordings(primary: Recording, other: Recording): Recording {
  const baseRow = compareCompleteness(other, primary) > 0 ? other : primary;
  const isWatched = primary.isWatched || other.isWatched;
  const editedRow = mergeEdits(combineTiedEdits(primary, other), other, RECORDING_EDIT_FIELDS);
  return copyEdits({ ...baseRow, isWatched }, editedRow);
}

function mergeIncidents(primaryIncidents: readonly Incident[], otherIncidents: readonly Incident[]): Incident[] {
  const incidentsById = new Map(primaryIncidents.map((incident) => [incident.id, incident]));
  for (const other of otherIncidents) {
    const primary = incidentsById.get(other.id) ?? other;
    const inheritedTagId = primary.inheritedTagId ?? other.inheritedTagId;
    incidentsById.set(other.id, { ...mergeEdits(primary, other, INCIDENT_EDIT_FIELDS), inheritedTagId });
  }
  return [...incidentsById.values()].sort((a, b) => a.startMs - b.startMs);
}

function mergeSessions(primary: Session, other: Session): Session {
  const deletedIds = new Set([...primary.deletedIncidentIds, ...other.deletedIncidentIds]);
  return {
    ...mergeEdits(primary, other, SESSION_EDIT_FIELDS),
    incidents: mergeIncidents(primary.incidents, other.incidents).filter(({ id }) => !deletedIds.has(id)),
    deletedIncidentIds: [...deletedIds].sort(),
  };
}

function mergeSessionEntries(primary: SessionEntry, other: SessionEntry): SessionEntry {
  const history = other.history.length > primary.history.length ? other.history : primary.history;
  return { session: mergeSessions(primary.session, other.session), history };
}

function mergeRecordingEntries(primary: RecordingEntry, other: RecordingEntry): RecordingEntry {
  return {
    recording: mergeRecordings(primary.recording, other.recording),
    sizeBytesByPath: { ...other.sizeBytesByPath, ...primary.sizeBytesByPath },
    sha256ByPath: { ...other.sha256ByPath, ...primary.sha256ByPath },
  };
}

/**
 * The one merge of export and import. The result has every row of both sides, and the later edit of each field. Merging
 * it with either side again changes nothing. `primary` takes precedence in a tie; the library is always primary.
 * `destination` is the side that the result replaces.
 */
export async function mergeManifests(
  primary: Manifest,
  other: Manifest,
  { yieldIfDue }: Pick<Transfer, 'yieldIfDue'>,
  destination = primary,
): Promise<Manifest> {
  const { tags, replacements } = mergeTags([...primary.tags.values(), ...other.tags.values()], destination.tags);

  async function mergeLists<Entry>(
    primaryEntries: ReadonlyMap<string, Entry>,
    otherEntries: ReadonlyMap<string, Entry>,
    mergeEntries: (primaryEntry: Entry, otherEntry: Entry) => Entry,
    replaceTags: (entry: Entry) => Entry,
  ): Promise<Map<string, Entry>> {
    const entriesById = new Map<string, Entry>();
    for (const [id, storedEntry] of [...primaryEntries, ...otherEntries]) {
      await yieldIfDue();
      const entry = replaceTags(storedEntry);
      const primaryEntry = entriesById.get(id);
      entriesById.set(id, primaryEntry ? mergeEntries(primaryEntry, entry) : entry);
    }
    return entriesById;
  }

  return {
    tags,
    sessions: await mergeLists(primary.sessions, other.sessions, mergeSessionEntries, (entry) => ({
      ...entry,
      session: replaceSessionTags(entry.session, replacements),
    })),
    recordings: await mergeLists(primary.recordings, other.recordings, mergeRecordingEntries, (entry) => ({
      ...entry,
      recording: replaceRecordingTags(entry.recording, replacements),
    })),
  };
}
