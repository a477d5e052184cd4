import type { Adapters } from '../../ports/adapters';
import type { Observable } from '../../ports/observable';
import type { TriggerConfig } from '../audio/trigger';
import type { QuotaCounts } from '../edition';
import { createAudioStream } from './audioStream/audioStream';
import { createRecorder } from './audioStream/recorder';
import type { CameraStatus } from './camera/cameraConnection';
import { createCameraController } from './camera/cameraController';
import { connectCaptureDevices } from './captureDevices';
import { createCaptureStore, type CaptureState } from './captureState';
import { createCaptureView, type CaptureView } from './captureView';
import { createFindLocation } from './clips/findLocation';
import { recordClip, type ClipDependencies } from './clips/recordClip';
import { connectFileRotation } from './fileRotation';
import { monitorLimits } from './limits/monitorLimits';
import { createMeter } from './meter';
import { connectNoticeExpiry } from './noticeExpiry';
import type { CameraFiles } from './saving/cameraFiles';
import type { ScreenDimmer } from './screenDimmer';
import { createConditions } from './session/conditions';
import { startSessionActor } from './session/sessionActor';
import { connectAudio, connectSaveQueue, connectSystem } from './session/sessionInputs';
import { createRequestStart, type RequestStart, type StartDependencies } from './startRequest';
import { createTriggerStream, type AudioReading } from './triggerStream';

/** What screens read of capture, and the user's commands. */
export interface CaptureService {
  store: Observable<CaptureState>;
  /** Up to 20 s, oldest first. Each change adds one reading, or empties the list because readings have stopped. */
  recentReadings: Observable<readonly AudioReading[]>;
  cameraStatus: Observable<CameraStatus>;
  view: Observable<CaptureView>;
  requestStart: RequestStart;
  /** Stops and saves the clip, or cancels the countdown before a manual one. A session continues. */
  stopClip: () => void;
  /** Saves any clip and returns to Idle. */
  disarmTrigger: () => void;
  /** Like `disarmTrigger`, after a rendering error. Call it before the screen's removal disarms as the user would. */
  reportAppError: () => void;
  /** Ends the user's pause, or tries at once to end another gap. */
  resumeListening: () => void;
  retryCamera: () => void;
  flipCamera: () => void;
  /** `zoom` is clamped to [0, 1]. */
  setZoom: (zoom: number) => void;
  /** Leaving Capture disarms, except in Sound mode. */
  setFocusedScreen(screen: CaptureView['screen']): void;
  /** In Idle, meters with `config` instead of the saved trigger, until it is called with `null`. */
  previewTrigger(config: TriggerConfig | null): void;
  /** Pauses listening until every such call's result has been called. */
  pauseForPlayback: () => () => void;
}

type Dependencies = StartDependencies &
  Omit<ClipDependencies, 'audioStream' | 'triggerStream' | 'cameraController' | 'findLocation'> &
  Pick<Adapters, 'microphone' | 'beeper' | 'display' | 'motionSensor' | 'location' | 'backgroundListening'> & {
    quota: Observable<QuotaCounts>;
    cameraFiles: CameraFiles;
    screenDimmer: ScreenDimmer;
  };

/**
 * Connects the parts through which a sound passes, in this order: `audioStream` (buffers and gaps), `triggerStream`
 * (readings), the session machine (capture requests), `recordClip` (pending captures) and `saveQueue` (recordings).
 */
export function createCaptureService(dependencies: Dependencies): CaptureService {
  const { clock, logError, appVisibility, editionLimits, notices, quota, saveQueue } = dependencies;
  const settings = dependencies.settings.store;
  const permissions = dependencies.permissionService.store;

  const audioStream = createAudioStream(dependencies, createRecorder(dependencies));
  const triggerStream = createTriggerStream(dependencies, audioStream);
  const cameraController = createCameraController(dependencies, dependencies.cameraFiles);
  const findLocation = createFindLocation(dependencies, permissions);
  const devices = { ...dependencies, audioStream, triggerStream, cameraController, findLocation };
  const { gap, retryInput } = audioStream;
  const { store: cameraStatus, retryCamera } = cameraController;

  const conditions = createConditions(editionLimits, { gap, cameraStatus, permissions, quota });
  const actor = startSessionActor({
    clock,
    logError,
    conditions,
    notices,
    triggerStream,
    monitorLimits: (limits, listener) => monitorLimits(dependencies, limits, listener),
    recordClip: (request, stopSignal) => recordClip(devices, request, stopSignal),
  });
  connectAudio(actor, { clock, gap, triggerStream, conditions });
  connectSystem(actor, dependencies, { gap, permissions });
  connectSaveQueue(actor, saveQueue.store, notices);

  const store = createCaptureStore(actor, conditions, gap);
  const view = createCaptureView(dependencies, settings);
  connectCaptureDevices(devices, { state: store, view, settings, permissions, appVisibility }, editionLimits);
  connectFileRotation(clock, audioStream, triggerStream, store);
  connectNoticeExpiry(dependencies, store, quota);
  // Sound mode starts in the foreground, and its clips in the background take this fix.
  store.subscribe(({ activeSettings }, previous) => {
    if (activeSettings?.mode === 'audio' && previous.activeSettings === null) void findLocation(activeSettings);
  });

  function disarmTrigger(): void {
    actor.send({ type: 'end', reason: 'user' });
  }

  return {
    store,
    view,
    cameraStatus,
    retryCamera,
    disarmTrigger,
    recentReadings: createMeter(dependencies, triggerStream),
    requestStart: createRequestStart(dependencies, { actor, conditions, view, retryCamera, retryInput }),
    stopClip: () => actor.send({ type: 'stopCapture' }),
    reportAppError: () => actor.send({ type: 'end', reason: 'appError' }),
    resumeListening() {
      if (store.getState().isPausedByUser) actor.send({ type: 'setUserPause', isPausedByUser: false });
      else audioStream.retryInput();
    },
    flipCamera: () => view.setState(({ isFlipped }) => ({ isFlipped: !isFlipped, zoom: 0 })),
    setZoom: (zoom) => view.setState({ zoom: Math.max(0, Math.min(1, zoom)) }),
    setFocusedScreen(screen) {
      if (screen !== 'capture' && store.getState().activeSettings?.mode !== 'audio') disarmTrigger();
      view.setState({ screen });
    },
    previewTrigger: (previewTrigger) => view.setState({ previewTrigger }),
    pauseForPlayback() {
      const playerId = Symbol();
      view.setState(({ playerIds }) => ({ playerIds: [...playerIds, playerId] }));
      return () => view.setState(({ playerIds }) => ({ playerIds: playerIds.filter((id) => id !== playerId) }));
    },
  };
}
