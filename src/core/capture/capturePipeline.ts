import type { Adapters } from '../../ports/adapters';
import type { Observable } from '../../ports/observable';
import type { EditionLimits, QuotaCounts } from '../edition';
import type { RecordingService } from '../library/recordingService';
import type { Notices } from '../notices';
import type { PermissionStatuses } from '../permissionService';
import { createAudioStream, type AudioStream } from './audioStream/audioStream';
import { createRecorder } from './audioStream/recorder';
import { createCameraController, type CameraController } from './camera/cameraController';
import { captureAudio } from './clips/captureAudio';
import { capturePhoto } from './clips/capturePhoto';
import { captureVideo } from './clips/captureVideo';
import { createFindLocation, type FindLocation } from './clips/findLocation';
import { createRecordClip } from './clips/recordClip';
import { saveClip } from './clips/saveClip';
import { monitorLimits } from './limits/monitorLimits';
import type { CameraFiles } from './saving/cameraFiles';
import type { SaveQueue } from './saving/saveQueue';
import { createConditions, type Conditions } from './session/conditions';
import { createMachineSetup } from './session/machineSetup';
import { startSessionActor, type SessionActor } from './session/sessionActor';
import { connectAudio, connectSaveQueue, connectSystem } from './session/sessionInputs';
import { createSessionMachine } from './session/sessionMachine';
import { createTriggerStream, type TriggerStream } from './triggerStream';

export interface CapturePipeline {
  audioStream: AudioStream;
  triggerStream: TriggerStream;
  actor: SessionActor;
  conditions: Conditions;
  cameraController: CameraController;
  findLocation: FindLocation;
}

interface PipelineDependencies {
  editionLimits: EditionLimits;
  quota: Observable<QuotaCounts>;
  permissions: Observable<PermissionStatuses>;
  cameraFiles: CameraFiles;
  saveQueue: SaveQueue;
  recordings: RecordingService;
  notices: Notices;
}

/**
 * Connects the parts through which a sound passes:
 * 1. `audioStream` turns the microphone into timed buffers and gaps.
 * 2. `triggerStream` turns each buffer into a reading.
 * 3. The session machine (`actor`) starts a capture when a reading fires, and decides when it ends.
 * 4. `recordClip` writes each clip of that capture as a pending capture.
 * 5. `saveQueue` turns each pending capture into a recording.
 *
 * Terms:
 * - A session lasts from Arm until listening ends, and has a report.
 * - A capture is what one firing or one tap on Record starts. A manual one needs no session.
 * - A clip is an uninterrupted part of a capture. Only a gap or a fault causes a second one.
 * - A pending capture is one clip on disk, until it is a recording in the library.
 */
export function createCapturePipeline(
  { appVisibility, battery, beeper, camera, clock, createId, display, files, location, logError, microphone }: Adapters,
  { editionLimits, quota, permissions, cameraFiles, saveQueue, recordings, notices }: PipelineDependencies,
): CapturePipeline {
  const recorder = createRecorder({ microphone, files, clock, createId, logError });
  const audioStream = createAudioStream({ microphone, clock, appVisibility }, recorder);
  const triggerStream = createTriggerStream({ clock, beeper }, audioStream);
  const { gap } = audioStream;

  const cameraController = createCameraController({ camera, display, clock, appVisibility, logError }, cameraFiles);
  const findLocation = createFindLocation({ location, clock, appVisibility, logError }, permissions);
  const recordClip = createRecordClip(
    { clock, createId, logError, cameraController, saveQueue, findLocation },
    {
      captureVideo: (clip) =>
        captureVideo(
          { camera, clock, appVisibility, logError, audioStream, triggerStream, cameraController, notices },
          clip,
        ),
      capturePhoto: (clip) => capturePhoto({ camera, clock, logError, triggerStream, cameraController }, clip),
      captureAudio: (clip) => captureAudio(triggerStream, clip),
      saveClip: (clip, pendingFix) => saveClip({ saveQueue, recordings, notices }, clip, pendingFix),
    },
  );

  const conditions = createConditions(editionLimits, { gap, cameraStatus: cameraController.store, permissions, quota });
  const machineSetup = createMachineSetup({
    clock,
    logError,
    conditions,
    notices,
    triggerStream,
    recordClip,
    monitorLimits: (limits, listener) => monitorLimits({ clock, files, battery, logError }, limits, listener),
  });
  const actor = startSessionActor(clock, createSessionMachine(machineSetup));
  connectAudio(actor, { clock, triggerStream, conditions });
  connectSystem(actor, { appVisibility, gap, permissions });
  connectSaveQueue(actor, saveQueue.store, notices);

  return { audioStream, triggerStream, actor, conditions, cameraController, findLocation };
}
