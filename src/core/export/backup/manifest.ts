import { z } from 'zod';
import { encodedLevelsSchema } from '../../audio/levelEncoding';
import {
  findThumbnailPath,
  getKindFromPath,
  getMediaPaths,
  recordingSchema,
  type Recording,
} from '../../library/recording';
import { tagSchema, type Tag } from '../../library/tag';
import { getDurationMs } from '../../sessions/period';
import { sessionSchema } from '../../sessions/session';
import { getExtension, getRecordingPath, getThumbnailPath } from '../../storage/paths';
import { sumBy } from '../../sumBy';
import { TransferError, type Omission } from './outcome';
import type { Transfer } from './transfer';

const MANIFEST_VERSION = 1;
const MANIFEST_FORMAT = 'sound-trigger-library';
/** An absolute path, a URI or drive letter, or a `..` segment. */
const OUTSIDE_PATH_PATTERN = /^[/\\]|^\w+:|(^|[/\\])\.\.([/\\]|$)/;

export function getRecordingPaths(recording: Recording): string[] {
  return [...getMediaPaths(recording), findThumbnailPath(recording)].filter((path) => path !== null);
}

const recordingEntrySchema = z.object({
  recording: recordingSchema,
  sizeBytesByPath: z.record(z.string(), z.int().min(0)),
});
const sessionEntrySchema = z.object({
  session: sessionSchema.refine((session) => session.stopReason !== null && getDurationMs(session) >= 0),
  history: encodedLevelsSchema,
});
const headerSchema = z.object({ format: z.literal(MANIFEST_FORMAT), version: z.int().min(1) });
const listSchema = z.array(z.unknown());
const listsSchema = z.object({ tags: listSchema, sessions: listSchema, recordings: listSchema });

export type RecordingEntry = z.infer<typeof recordingEntrySchema>;
export type SessionEntry = z.infer<typeof sessionEntrySchema>;

export interface Manifest {
  tags: readonly Tag[];
  sessions: readonly SessionEntry[];
  recordings: readonly RecordingEntry[];
}

export interface ParsedManifest extends Manifest {
  rejectedEntries: Omission[];
}

export function getEntrySizeBytes({ recording, sizeBytesByPath }: RecordingEntry): number {
  return sumBy(getRecordingPaths(recording), (path) => sizeBytesByPath[path]!);
}

/** A path is used in the app's storage as well, so it must be exactly the one that the recording's id gives. */
function findPathProblem(recording: Recording): Omission | null {
  const { id, kind, filePath } = recording;
  const [, audioPath = null] = getMediaPaths(recording);
  const thumbnailPath = findThumbnailPath(recording);
  const isMediaPathValid =
    getKindFromPath(filePath) === kind && filePath === getRecordingPath(id, getExtension(filePath));
  const invalidPath = [
    isMediaPathValid ? null : filePath,
    audioPath === getRecordingPath(id, 'm4a') ? null : audioPath,
    thumbnailPath === getThumbnailPath(id) ? null : thumbnailPath,
  ].find((path) => path !== null);
  if (invalidPath === undefined) return null;
  return { reason: OUTSIDE_PATH_PATTERN.test(invalidPath) ? 'pathOutside' : 'pathMismatched', subject: invalidPath };
}

function findRecordingProblem({ recording, sizeBytesByPath }: RecordingEntry, position: string): Omission | null {
  const hasAllSizes = getRecordingPaths(recording).every((path) => path in sizeBytesByPath);
  const sizeProblem: Omission = { reason: 'entryInvalid', subject: `${position}.sizeBytesByPath` };
  return findPathProblem(recording) ?? (hasAllSizes ? null : sizeProblem);
}

/** The manifest's JSON text in pieces, with one entry on each line. */
export function* serializeManifest({ tags, sessions, recordings }: Manifest): Generator<string> {
  yield `{"format":"${MANIFEST_FORMAT}","version":${MANIFEST_VERSION}`;
  for (const [listName, entries] of Object.entries({ tags, sessions, recordings })) {
    yield `,\n"${listName}":[`;
    for (const [index, entry] of entries.entries()) yield `${index === 0 ? '' : ','}\n${JSON.stringify(entry)}`;
    yield '\n]';
  }
  yield '}\n';
}

function parseLists(text: string, fileName: string): z.infer<typeof listsSchema> {
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch {
    throw new TransferError({ type: 'manifestDamaged', fileName, cause: 'syntax' });
  }
  const header = headerSchema.safeParse(json).data;
  if (header && header.version > MANIFEST_VERSION) {
    throw new TransferError({ type: 'manifestNewer', version: header.version });
  }
  const lists = listsSchema.safeParse(json).data;
  if (!header || !lists) throw new TransferError({ type: 'manifestDamaged', fileName, cause: 'structure' });
  return lists;
}

/** Rejects with a `TransferError` if `text` is not a manifest of this version. An invalid entry costs only itself. */
export async function parseManifest(text: string, fileName: string, transfer: Transfer): Promise<ParsedManifest> {
  const lists = parseLists(text, fileName);
  const rejectedEntries: Omission[] = [];

  async function parseEntries<Entry>(
    listName: keyof Manifest,
    schema: z.ZodType<Entry>,
    getId: (entry: Entry) => string,
    findProblem?: (entry: Entry, position: string) => Omission | null,
  ): Promise<Entry[]> {
    const entriesById = new Map<string, Entry>();
    for (const [index, value] of lists[listName].entries()) {
      await transfer.yieldIfDue();
      const position = `${listName}[${index}]`;
      const { data: entry, error } = schema.safeParse(value);
      if (error) {
        rejectedEntries.push({ reason: 'entryInvalid', subject: [position, ...error.issues[0]!.path].join('.') });
        continue;
      }
      const id = getId(entry);
      const problem = findProblem?.(entry, position);
      if (problem) rejectedEntries.push(problem);
      else if (entriesById.has(id)) rejectedEntries.push({ reason: 'idDuplicated', subject: id });
      else entriesById.set(id, entry);
    }
    return [...entriesById.values()];
  }

  return {
    tags: await parseEntries('tags', tagSchema, (tag) => tag.id),
    sessions: await parseEntries('sessions', sessionEntrySchema, ({ session }) => session.id),
    recordings: await parseEntries(
      'recordings',
      recordingEntrySchema,
      ({ recording }) => recording.id,
      findRecordingProblem,
    ),
    rejectedEntries,
  };
}
