import type { Orientation } from '../../../ports/device';
import { recordingSchema, type CameraRecording, type Recording } from '../../library/recording';
import type { DisplaySize } from '../../media/probeMedia';
import { getExtension, getRecordingPath } from '../../storage/paths';
import type { TimedFile } from './captureInputs';
import type { CaptureOutputs } from './createOutputs';
import { createEnvelope } from './levelTrace';
import { getSeparateAudioId, type PendingCapture } from './pendingCapture';

/** A row whose files are still at `sourcePaths`. Each moves to `getDestinationPath`. */
interface UncommittedRow {
  row: Recording;
  sourcePaths: string[];
}

type PlaybackFields = Pick<Recording, 'durationSec' | 'preRollSec' | 'envelope'>;

export function getDestinationPath(recordingId: string, sourcePath: string): string {
  return getRecordingPath(recordingId, getExtension(sourcePath));
}

/**
 * The camera reads the sensor itself, so `size` overrides `draft.orientation`, which only selects the landscape side.
 */
function getOrientation(draft: CameraRecording, size: DisplaySize | null): Orientation {
  if (size === null) return draft.orientation;
  if (size.displayHeightPx >= size.displayWidthPx) return 'portrait';
  return draft.orientation === 'portrait' ? 'landscapeLeft' : draft.orientation;
}

function getPlaybackFields({ levelTrace }: PendingCapture, { startOffsetSec, durationSec }: TimedFile): PlaybackFields {
  return {
    durationSec,
    preRollSec: Math.max(0, -startOffsetSec),
    envelope: createEnvelope(levelTrace, startOffsetSec, durationSec),
  };
}

function createAudioRow(capture: PendingCapture, id: string, sound: TimedFile): UncommittedRow {
  // The schema drops the camera fields of a video's or a photo's draft.
  const row = recordingSchema.parse({
    ...capture.draft,
    ...getPlaybackFields(capture, sound),
    id,
    kind: 'audio',
    filePath: getDestinationPath(id, sound.path),
    sizeBytes: sound.sizeBytes,
  });
  return { row, sourcePaths: [sound.path] };
}

/** The first row has the id of `capture`. Only a video whose soundtrack is incomplete has a second. */
export function createRows(capture: PendingCapture, { video, photo, sound }: CaptureOutputs): UncommittedRow[] {
  const { id, draft } = capture;
  if (draft.kind === 'video' && video) {
    const row = {
      ...draft,
      ...getPlaybackFields(capture, video),
      filePath: getDestinationPath(id, video.path),
      sizeBytes: video.sizeBytes,
      orientation: getOrientation(draft, video.video),
      isSilent: !video.hasAudio,
    };
    const audioRows = sound ? [createAudioRow(capture, getSeparateAudioId(id), sound)] : [];
    return [{ row, sourcePaths: [video.path] }, ...audioRows];
  }
  if (draft.kind === 'photo' && photo) {
    const row = {
      ...draft,
      ...(sound ? getPlaybackFields(capture, sound) : { durationSec: null, preRollSec: 0 }),
      filePath: getDestinationPath(id, photo.path),
      audioPath: sound && getDestinationPath(id, sound.path),
      sizeBytes: photo.sizeBytes + (sound?.sizeBytes ?? 0),
      orientation: getOrientation(draft, photo.displaySize),
      isSilent: sound === null && draft.trigger === 'sound',
    };
    return [{ row, sourcePaths: sound ? [photo.path, sound.path] : [photo.path] }];
  }
  return sound ? [createAudioRow(capture, id, sound)] : [];
}
