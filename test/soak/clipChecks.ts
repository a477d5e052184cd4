import { getMediaPaths, isSoundMissing, type Recording } from '../../src/core/library/recording';
import type { Settings } from '../../src/core/settings/settings';
import { sumBy } from '../../src/core/sumBy';
import { SECOND_MS } from '../../src/core/time/units';
import { BUFFER_DURATION_MS } from '../../src/ports/microphone';
import type { TestPhone } from '../harness/testPhone';
import { readClip, type Clip } from './readClip';
import { findAudibleEpisodes, isTolerated, MAX_LOSS_MS, type Episode, type SessionRecord } from './sessionRecord';

const MAX_TIMING_ERROR_MS = 20;
/** With the damage `timingError`: delivery jitter, or a dropout too short to detect. */
const MAX_TOLERATED_TIMING_ERROR_MS = 500;
const PHOTO_SOUND_MS = 2000;
/** Allows for the time to fire and the shortest video. */
const MAX_OVERRUN_MS = 1500;

/** From the firing to the clip's end. */
function getClipLengthMs({ mode, lengthMode, lengthSec, quietSec }: Settings) {
  if (mode === 'photo') return PHOTO_SOUND_MS;
  return (lengthMode === 'untilQuiet' ? quietSec : lengthSec) * SECOND_MS;
}

function findAudioError({ row, buffers, startMs, endMs }: Clip, record: SessionRecord, episode: Episode) {
  // The pre-roll can reach into the previous episode, and across its fault.
  const firstEpisode = record.episodes.findLast((candidate) => candidate.startMs <= startMs) ?? episode;
  const hasTimingError = isTolerated(firstEpisode, 'timingError') || isTolerated(episode, 'timingError');
  const maxErrorMs = hasTimingError ? MAX_TOLERATED_TIMING_ERROR_MS : MAX_TIMING_ERROR_MS;
  for (const { statedEndMs, source } of buffers) {
    if (!source) return `has audio at ${statedEndMs - startMs} ms that is not the session's input`;
    // Silenced buffers are all alike.
    if (source.level === 0) continue;
    if (source.endMs <= record.startMs - maxErrorMs) return 'has audio from before the session';
    if (Math.abs(statedEndMs - source.endMs) > maxErrorMs) return `has audio ${statedEndMs - source.endMs} ms late`;
  }
  const missingMs = endMs - startMs - buffers.length * BUFFER_DURATION_MS;
  if (row.kind !== 'video' && Math.abs(missingMs) > 1) return `has ${missingMs} ms less audio than its durationSec`;
  return isSoundMissing(row) === (buffers.length === 0) ? null : 'has the wrong isSilent';
}

function findVideoError({ row, endMs }: Clip, { cameraCaptures }: SessionRecord, episode: Episode) {
  if (row.kind !== 'video' || isTolerated(episode, 'lostVideo')) return null;
  const errorMs = Math.min(...cameraCaptures.map(({ playableEndMs }) => Math.abs((playableEndMs ?? 0) - endMs)));
  return errorMs > MAX_TIMING_ERROR_MS ? `has its last frame ${errorMs} ms from the camera's` : null;
}

function findLengthError({ startMs, endMs }: Clip, { settings }: SessionRecord, { sound }: Episode) {
  // Until quiet counts again in the clip that continues a capture after a gap.
  const countStartMs = settings.lengthMode === 'untilQuiet' ? Math.max(startMs, sound.endMs) : sound.endMs;
  const overrunMs = endMs - countStartMs - getClipLengthMs(settings);
  if (endMs < sound.startMs) return 'follows no sound';
  return overrunMs > MAX_OVERRUN_MS ? `ends ${overrunMs} ms too late` : null;
}

/** `clips` must have the input from the pre-roll to the clip's length, as far as the signal lasted. */
function findLoss(clips: Clip[], record: SessionRecord, episode: ReturnType<typeof findAudibleEpisodes>[number]) {
  const { settings } = record;
  const { sound, signalRange } = episode;
  const startMs = Math.max(signalRange.startMs + MAX_LOSS_MS, sound.endMs - settings.preRollSec * SECOND_MS);
  const endMs = Math.min(signalRange.endMs, sound.endMs + getClipLengthMs(settings)) - MAX_LOSS_MS;
  const savedBuffers = new Set(clips.flatMap(({ buffers }) => buffers.map(({ source }) => source)));
  const lostBuffer = record.buffers.find(
    (buffer) => buffer.endMs - BUFFER_DURATION_MS >= startMs && buffer.endMs <= endMs && !savedBuffers.has(buffer),
  );
  if (lostBuffer) return `no recording has the input at ${lostBuffer.endMs - sound.startMs} ms from the sound`;

  const kinds = clips.map(({ row }) => row.kind);
  const hasUnexpectedKind = kinds.some((kind) => kind !== settings.mode) && !isTolerated(episode, 'lostVideo');
  return hasUnexpectedKind || (kinds.length > 1 && !episode.fault)
    ? `the sound was saved as ${kinds.join(' and ')}`
    : null;
}

/** Describes each difference between `rows`, the recordings of the session, and what the devices delivered. */
export async function findClipErrors(phone: TestPhone, record: SessionRecord, rows: readonly Recording[]) {
  const errors: string[] = [];
  const clipsByEpisodeStart = new Map(record.episodes.map(({ startMs }) => [startMs, [] as Clip[]]));

  for (const row of rows) {
    const episode = record.episodes.findLast(({ startMs }) => startMs <= record.startMs + row.sessionOffsetMs!);
    const sizeBytes = sumBy(getMediaPaths(row), (path) => phone.files.contents.get(path)?.length ?? NaN);
    if (!episode || row.sessionId !== record.id || sizeBytes !== row.sizeBytes) {
      errors.push(`${record.description}: ${row.filePath} is missing, or has the wrong session or sizeBytes`);
      continue;
    }
    const clip = await readClip(phone, record, row);
    clipsByEpisodeStart.get(episode.startMs)!.push(clip);
    for (const findError of [findAudioError, findVideoError, findLengthError]) {
      const error = findError(clip, record, episode);
      if (error) errors.push(`${episode.description}: the ${row.kind} recording ${error}`);
    }
  }
  for (const episode of findAudibleEpisodes(record).filter((candidate) => !isTolerated(candidate, 'lostSound'))) {
    const loss = findLoss(clipsByEpisodeStart.get(episode.startMs)!, record, episode);
    if (loss) errors.push(`${episode.description}: ${loss}`);
  }
  return errors;
}
