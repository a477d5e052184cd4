import { z } from 'zod';
import { createBlankRecording } from '../../library/blankRecording';
import { copyValidFields } from '../../library/copyValidFields';
import {
  findThumbnailPath,
  getKindFromPath,
  getMediaPaths,
  type Recording,
  type RecordingKind,
} from '../../library/recording';
import { tagSchema } from '../../library/tag';
import { FORMAT_VERSION, migrateRows } from '../../storage/migrations/migrateRows';
import { EMPTY_ROW_SET } from '../../storage/migrations/migration';
import { getExtension, getRecordingPath, getThumbnailPath, idSchema } from '../../storage/paths';
import { flatMapWithYields } from '../../time/flatMapWithYields';
import { recordingEntrySchema, sessionEntrySchema, type Manifest, type RecordingEntry } from './manifest';
import type { Omission } from './outcome';
import type { Transfer } from './transfer';

/** An absolute path, a URI or drive letter, or a `..` segment. */
const OUTSIDE_PATH_PATTERN = /^[/\\]|^\w+:|(^|[/\\])\.\.([/\\]|$)/;

const objectSchema = z.record(z.string(), z.unknown()).catch({});
const historyEntrySchema = z.object({ session: z.object({ id: z.string() }), history: z.string() });
const repairableEntrySchema = z.looseObject({
  recording: z.looseObject({
    id: idSchema,
    kind: z.enum(['video', 'photo', 'audio']),
    filePath: z.string(),
    createdAt: z.iso.datetime(),
  }),
});

/** The unvalidated lists of a manifest. */
export type EntryLists = Record<keyof Manifest, unknown[]>;

async function migrateLists(lists: EntryLists, version: number, { yielder }: Transfer): Promise<EntryLists> {
  if (version === FORMAT_VERSION) return lists;
  const sessionEntries = lists.sessions.map((entry) => objectSchema.parse(entry));
  const recordingEntries = await flatMapWithYields(lists.recordings, yielder, (entry) => [objectSchema.parse(entry)]);
  const historyEntries = lists.sessions.flatMap((entry) => historyEntrySchema.safeParse(entry).data ?? []);
  const historyBySessionId = new Map(historyEntries.map(({ session, history }) => [session.id, history]));
  const rows = await migrateRows(
    {
      ...EMPTY_ROW_SET,
      tag: lists.tags,
      session: sessionEntries.map(({ session }) => session),
      recording: recordingEntries.map(({ recording }) => recording),
    },
    version,
    { yielder, readHistoryText: async (sessionId) => historyBySessionId.get(sessionId) ?? '' },
  );
  return {
    tags: [...rows.tag],
    sessions: sessionEntries.map((entry, index) => ({ ...entry, session: rows.session[index] })),
    recordings: recordingEntries.map((entry, index) => ({ ...entry, recording: rows.recording[index] })),
  };
}

/** Blanks the invalid fields of the entry's row. Returns `undefined` if one that identifies the recording is invalid. */
function repairRecordingEntry(value: unknown): RecordingEntry | undefined {
  const entry = repairableEntrySchema.safeParse(value).data;
  if (!entry) return undefined;
  const { id, kind, createdAt } = entry.recording;
  const recording = copyValidFields(createBlankRecording(id, kind, Date.parse(createdAt)), entry.recording);
  return recordingEntrySchema.safeParse({ ...entry, recording }).data;
}

function isMediaPathValid(recording: Recording, path: string): boolean {
  const expectedKind: RecordingKind = path === recording.filePath ? recording.kind : 'audio';
  return getKindFromPath(path) === expectedKind && path === getRecordingPath(recording.id, getExtension(path));
}

/** A path is used in the app's storage as well, so it must be exactly the one that the recording's id gives. */
function findPathProblem({ recording }: RecordingEntry): Omission | null {
  const thumbnailPath = findThumbnailPath(recording);
  const invalidPath =
    getMediaPaths(recording).find((path) => !isMediaPathValid(recording, path)) ??
    (thumbnailPath === getThumbnailPath(recording.id) ? null : thumbnailPath);
  if (invalidPath === null) return null;
  return { reason: OUTSIDE_PATH_PATTERN.test(invalidPath) ? 'pathOutside' : 'pathMismatched', subject: invalidPath };
}

/**
 * Migrates and validates `lists`, whose rows have the format `version`. An invalid entry adds to `rejectedEntries` and
 * affects no other.
 */
export async function parseEntries(
  lists: EntryLists,
  version: number,
  transfer: Transfer,
): Promise<{ manifest: Manifest; rejectedEntries: Omission[] }> {
  const migratedLists = await migrateLists(lists, version, transfer);
  const rejectedEntries: Omission[] = [];

  async function parseList<Entry>(
    listName: keyof Manifest,
    schema: z.ZodType<Entry>,
    getId: (entry: Entry) => string,
    findProblem?: (entry: Entry) => Omission | null,
    repairEntry?: (value: unknown) => Entry | undefined,
  ): Promise<Map<string, Entry>> {
    const entriesById = new Map<string, Entry>();
    for (const [index, value] of migratedLists[listName].entries()) {
      await transfer.yieldIfDue();
      const { data, error } = schema.safeParse(value);
      if (error) {
        const subject = [`${listName}[${index}]`, ...error.issues[0]!.path].join('.');
        rejectedEntries.push({ reason: 'entryInvalid', subject });
      }
      const entry = data ?? repairEntry?.(value);
      if (entry === undefined) continue;
      const id = getId(entry);
      const problem = findProblem?.(entry);
      if (problem) rejectedEntries.push(problem);
      else if (entriesById.has(id)) rejectedEntries.push({ reason: 'idDuplicated', subject: id });
      else entriesById.set(id, entry);
    }
    return entriesById;
  }

  const manifest = {
    tags: await parseList('tags', tagSchema, (tag) => tag.id),
    sessions: await parseList('sessions', sessionEntrySchema, ({ session }) => session.id),
    recordings: await parseList(
      'recordings',
      recordingEntrySchema,
      ({ recording }) => recording.id,
      findPathProblem,
      repairRecordingEntry,
    ),
  };
  return { manifest, rejectedEntries };
}
