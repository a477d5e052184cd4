import { getMediaPaths, RECORDING_EDIT_FIELDS, type Recording } from '../../library/recording';
import { INCIDENT_EDIT_FIELDS, type Incident } from '../../sessions/incident';
import { SESSION_EDIT_FIELDS, type Session } from '../../sessions/session';
import { mergeEdits } from '../../storage/edits';
import type { Manifest, RecordingEntry, SessionEntry } from './manifest';
import { mergeTags, replaceRecordingTags, replaceSessionTags } from './mergeTags';
import type { Transfer } from './transfer';

function countKnownFields(recording: Recording): number {
  return Object.values(recording).filter((value) => value !== null).length;
}

/** Positive if `a` is more complete. A row that was rebuilt from its file has the trigger `unknown`. */
function compareCompleteness(a: Recording, b: Recording): number {
  return (
    Number(b.trigger === 'unknown') - Number(a.trigger === 'unknown') ||
    getMediaPaths(a).length - getMediaPaths(b).length ||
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
  return copyEdits({ ...baseRow, isWatched }, mergeEdits(primary, other, RECORDING_EDIT_FIELDS));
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
  return {
    ...mergeEdits(primary, other, SESSION_EDIT_FIELDS),
    incidents: mergeIncidents(primary.incidents, other.incidents),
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
 * it with either side again changes nothing. `primary` wins where nothing else decides; the library is always primary.
 */
export async function mergeManifests(
  primary: Manifest,
  other: Manifest,
  { yieldIfDue }: Pick<Transfer, 'yieldIfDue'>,
): Promise<Manifest> {
  const { tags, replacements } = mergeTags(primary.tags, other.tags);

  async function mergeLists<Entry>(
    primaryEntries: ReadonlyMap<string, Entry>,
    otherEntries: ReadonlyMap<string, Entry>,
    mergeEntries: (primaryEntry: Entry, otherEntry: Entry) => Entry,
    replaceTags: (entry: Entry) => Entry,
  ): Promise<Map<string, Entry>> {
    const entriesById = new Map<string, Entry>();
    for (const [id, entry] of [...primaryEntries, ...otherEntries]) {
      await yieldIfDue();
      const primaryEntry = entriesById.get(id);
      entriesById.set(id, replaceTags(primaryEntry ? mergeEntries(primaryEntry, entry) : entry));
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
