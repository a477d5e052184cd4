import { z } from 'zod';
import { encodedLevelsSchema } from '../../audio/levelEncoding';
import { findThumbnailPath, getMediaPaths, recordingSchema, type Recording } from '../../library/recording';
import type { Tag } from '../../library/tag';
import { getDurationMs } from '../../sessions/period';
import { sessionSchema } from '../../sessions/session';
import { FORMAT_VERSION } from '../../storage/migrations/migrateRows';

export const MANIFEST_FORMAT = 'sound-trigger-library';
const LIST_NAMES = ['tags', 'sessions', 'recordings'] as const;

export const recordingEntrySchema = z.object({
  recording: recordingSchema,
  sizeBytesByPath: z.record(z.string(), z.int().min(0)),
  /** Export format 1 has none. */
  sha256ByPath: z.record(z.string(), z.string()).default({}),
});
export const sessionEntrySchema = z.object({
  session: sessionSchema.refine((session) => session.stopReason !== null && getDurationMs(session) >= 0),
  history: encodedLevelsSchema,
});

export type RecordingEntry = z.infer<typeof recordingEntrySchema>;
export type SessionEntry = z.infer<typeof sessionEntrySchema>;

/** The rows of an export or of the library, each by its id. */
export interface Manifest {
  tags: ReadonlyMap<string, Tag>;
  sessions: ReadonlyMap<string, SessionEntry>;
  recordings: ReadonlyMap<string, RecordingEntry>;
}

export const EMPTY_MANIFEST: Manifest = { tags: new Map(), sessions: new Map(), recordings: new Map() };

/** An entry that states no size or hash. */
export function createRecordingEntry(recording: Recording): RecordingEntry {
  return { recording, sizeBytesByPath: {}, sha256ByPath: {} };
}

export function getRecordingPaths(recording: Recording): string[] {
  return [...getMediaPaths(recording), findThumbnailPath(recording)].filter((path) => path !== null);
}

/** The earlier manifests whose content a manifest includes, by SHA-256. */
export interface ManifestAncestry {
  supersededSha256s: string[];
  /** Damaged ones, of which it includes what could be read. */
  salvagedSha256s: string[];
}

/**
 * The manifest's JSON text in fragments. Each entry has its own line, so that a corrupt line invalidates only one
 * entry.
 */
export function* serializeManifest(manifest: Manifest, ancestry?: ManifestAncestry): Generator<string> {
  yield JSON.stringify({ format: MANIFEST_FORMAT, version: FORMAT_VERSION, ...ancestry }).slice(0, -1);
  for (const listName of LIST_NAMES) {
    yield `,\n"${listName}":[`;
    let separator = '';
    for (const entry of manifest[listName].values()) {
      yield `${separator}\n${JSON.stringify(entry)}`;
      separator = ',';
    }
    yield '\n]';
  }
  yield '}\n';
}
