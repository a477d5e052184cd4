import { DAY_MS } from '../time/units';
import { hasNote, sumSizeBytes, type Recording, type RecordingKind } from './recording';

const KINDS: readonly RecordingKind[] = ['video', 'audio', 'photo'];

interface KindUsage {
  kind: RecordingKind;
  recordingCount: number;
  sizeBytes: number;
}

export function getUsageByKind(recordings: readonly Recording[]): KindUsage[] {
  return KINDS.map((kind) => {
    const matches = recordings.filter((recording) => recording.kind === kind);
    return { kind, recordingCount: matches.length, sizeBytes: sumSizeBytes(matches) };
  });
}

/** The members of `recordings` that are more than `minAgeDays` old at `nowMs` and have neither a tag nor a note. */
export function listCleanupCandidates(
  recordings: readonly Recording[],
  minAgeDays: number,
  nowMs: number,
): Recording[] {
  const cutoffIsoTime = new Date(nowMs - minAgeDays * DAY_MS).toISOString();
  return recordings.filter(
    (recording) => recording.createdAt < cutoffIsoTime && recording.tagIds.length === 0 && !hasNote(recording),
  );
}
