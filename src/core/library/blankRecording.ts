import { getNightIndex } from '../time/night';
import { getDeviceTime } from '../time/zonedTime';
import type { Recording, RecordingKind, RecordingOfKind } from './recording';

/** A row with no details and no file yet. */
export function createBlankRecording<Kind extends RecordingKind>(
  id: string,
  kind: Kind,
  epochMs: number,
): RecordingOfKind<Kind> {
  const time = getDeviceTime(epochMs);
  const commonFields: Omit<Recording, 'kind'> = {
    id,
    filePath: '',
    createdAt: new Date(epochMs).toISOString(),
    utcOffsetMinutes: time.utcOffsetMinutes,
    nightIndex: getNightIndex(time),
    sessionId: null,
    sessionOffsetMs: null,
    durationSec: null,
    preRollSec: 0,
    sizeBytes: 0,
    trigger: 'unknown',
    triggerLevel: null,
    thresholdAtCapture: null,
    sensitivityAtCapture: null,
    peakLevel: null,
    peakAboveBackgroundDb: null,
    envelope: '',
    fingerprint: null,
    isWatched: false,
    lat: null,
    lon: null,
    accuracyM: null,
    note: '',
    tagIds: [],
    refusedTagIds: [],
    updatedAtMs: {},
  };
  const cameraFields = {
    thumbnailPath: null,
    isDark: null,
    camera: 'rear',
    orientation: 'portrait',
    isSilent: false,
  } as const;
  const recordingByKind: { [Key in RecordingKind]: RecordingOfKind<Key> } = {
    video: { ...commonFields, ...cameraFields, kind: 'video' },
    photo: { ...commonFields, ...cameraFields, kind: 'photo', audioPath: null },
    audio: { ...commonFields, kind: 'audio' },
  };
  return recordingByKind[kind];
}
