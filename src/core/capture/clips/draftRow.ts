import type { Adapters } from '../../../ports/adapters';
import type { CameraConfiguration } from '../../../ports/camera';
import { createBlankRecording } from '../../library/blankRecording';
import type { Recording } from '../../library/recording';
import { getNightIndex } from '../../time/night';
import { getDeviceTime } from '../../time/zonedTime';
import type { ClipRequest } from '../session/clipRequest';

/** The row of `request`, without the fields that its files and its sound determine. */
export function createDraftRow(
  { clock, createId }: Pick<Adapters, 'clock' | 'createId'>,
  { kind, trigger, triggerLevel, preRollSec, settings, sessionPosition: position }: ClipRequest,
  cameraConfiguration: CameraConfiguration | null,
): Recording {
  const epochMs = position ? position.sessionStartMs + position.sessionOffsetMs : clock.getEpochMs();
  const row = {
    ...createBlankRecording(createId(), kind, epochMs),
    trigger,
    triggerLevel,
    preRollSec,
    thresholdAtCapture: settings.triggerMode === 'level' ? settings.threshold : null,
    sensitivityAtCapture: settings.triggerMode === 'adaptive' ? settings.sensitivity : null,
    ...(position && {
      sessionId: position.sessionId,
      sessionOffsetMs: position.sessionOffsetMs,
      nightIndex: getNightIndex(getDeviceTime(position.sessionStartMs)),
    }),
  };
  if (row.kind === 'audio' || cameraConfiguration === null) return row;
  return { ...row, camera: cameraConfiguration.facing, orientation: cameraConfiguration.orientation };
}
