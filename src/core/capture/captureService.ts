import type { Adapters } from '../../ports/adapters';
import type { NotificationAction } from '../../ports/backgroundListening';
import type { Observable } from '../../ports/observable';
import type { TriggerConfig } from '../audio/trigger';
import { clamp } from '../clamp';
import type { EditionLimits, QuotaCounts } from '../edition';
import type { SharingService } from '../library/sharing';
import type { Notices } from '../notices';
import type { PermissionService } from '../permissionService';
import type { SessionService } from '../sessions/sessionService';
import type { Settings } from '../settings/settings';
import type { CameraStatus } from './camera/cameraConnection';
import type { CapturePipeline } from './capturePipeline';
import { createCaptureStore, type CaptureState } from './captureState';
import { createCaptureView, type CaptureView } from './captureView';
import { connectBackgroundStatus } from './devices/backgroundStatus';
import { connectCaptureDevices } from './devices/captureDevices';
import { connectFileRotation } from './devices/fileRotation';
import type { ScreenDimmer } from './devices/screenDimmer';
import { evaluateStartLimits } from './limits/startLimits';
import { createMeter } from './meter';
import { connectNoticeExpiry } from './session/noticeExpiry';
import { startSessionLog } from './session/sessionLog';
import { createRequestStart, type RequestStart } from './session/startRequest';
import type { AudioReading } from './triggerStream';

/** The capture state that screens observe, and the user's commands. */
export interface CaptureService {
  store: Observable<CaptureState>;
  /** Up to 20 s, oldest first. Each change adds one reading, or empties the list because readings have stopped. */
  recentReadings: Observable<readonly AudioReading[]>;
  cameraStatus: Observable<CameraStatus>;
  view: Observable<CaptureView>;
  requestStart: RequestStart;
  /** Stops and saves the capture, or cancels the countdown before a manual one. A session continues. */
  stopCapture: () => void;
  /** Saves any capture and returns to Idle. */
  disarmTrigger: () => void;
  /** Like `disarmTrigger`, after a rendering error. Call it before the screen's removal disarms as the user would. */
  reportAppError: () => void;
  /** Clears `isPausedByUser` if it is set, and otherwise calls `AudioStream.retryInput`. */
  resumeListening: () => void;
  retryCamera: () => void;
  flipCamera: () => void;
  /** `zoom` is clamped to [0, 1]. */
  setZoom: (zoom: number) => void;
  /** Leaving Capture disarms, except in Sound mode. */
  setFocusedScreen(screen: CaptureView['screen']): void;
  /** In Idle, meters with `config` instead of the saved trigger, until it is called with `null`. */
  previewTrigger(config: TriggerConfig | null): void;
  /** Returns the function that ends this pause. Listening resumes when every such pause has ended. */
  pauseForPlayback: () => () => void;
}

interface CaptureDependencies {
  editionLimits: EditionLimits;
  quota: Observable<QuotaCounts>;
  settings: Observable<Settings>;
  permissionService: PermissionService;
  sessions: SessionService;
  sharing: SharingService;
  notices: Notices;
  screenDimmer: ScreenDimmer;
  waitForLaunch: () => Promise<void>;
}

/** Sends the user's commands to the pipeline, and derives the screens' state and the devices' state from it. */
export function createCaptureService(
  { appVisibility, backgroundListening, battery, camera, clock, createId, files, logError, motionSensor }: Adapters,
  { audioStream, triggerStream, actor, conditions, cameraController, findLocation }: CapturePipeline,
  {
    editionLimits,
    quota,
    settings,
    permissionService,
    sessions,
    sharing,
    notices,
    screenDimmer,
    waitForLaunch,
  }: CaptureDependencies,
): CaptureService {
  const store = createCaptureStore(actor, conditions);
  const view = createCaptureView({ camera, motionSensor, appVisibility }, settings);
  const requestStart = createRequestStart(
    {
      clock,
      appVisibility,
      logError,
      editionLimits,
      settingsStore: settings,
      permissionService,
      actor,
      conditions,
      view,
    },
    {
      waitForLaunch,
      deleteSharedCopies: () => sharing.deleteSharedCopies(),
      evaluateStartLimits: (intent, startSettings) =>
        evaluateStartLimits({ clock, files, battery, logError }, intent, startSettings),
      startSessionLog: (triggerConfig, stopEpochMs) =>
        startSessionLog({ appVisibility, clock, createId, logError, sessions }, triggerConfig, stopEpochMs),
      retryCamera: cameraController.retryCamera,
      retryInput: audioStream.retryInput,
    },
  );

  function disarmTrigger(): void {
    actor.send({ type: 'end', reason: 'user' });
  }

  function handleNotificationAction(action: NotificationAction): void {
    if (action === 'stop') {
      disarmTrigger();
      // The system has stopped the microphone, which a visible meter still needs.
      audioStream.restartRecorder();
    } else {
      actor.send({ type: 'setUserPause', isPausedByUser: action === 'pause' });
    }
  }

  connectCaptureDevices(
    { audioStream, triggerStream, cameraController, screenDimmer },
    { state: store, view, settings, permissions: permissionService.store, appVisibility },
    editionLimits,
  );
  connectBackgroundStatus({ backgroundListening, logError }, store);
  connectFileRotation(clock, audioStream, triggerStream, store);
  connectNoticeExpiry({ notices, sessions }, store, quota);
  // Requests a fix when Sound mode starts. `findLocation` reuses it for the clips in the background.
  store.subscribe(({ activeSettings }, previous) => {
    if (activeSettings?.mode === 'audio' && previous.activeSettings === null) void findLocation(activeSettings);
  });
  backgroundListening.subscribeToActions(handleNotificationAction);

  return {
    store,
    view,
    requestStart,
    disarmTrigger,
    cameraStatus: cameraController.store,
    retryCamera: cameraController.retryCamera,
    recentReadings: createMeter({ clock, appVisibility }, triggerStream),
    stopCapture: () => actor.send({ type: 'stopCapture' }),
    reportAppError: () => actor.send({ type: 'end', reason: 'appError' }),
    resumeListening() {
      if (store.getState().isPausedByUser) actor.send({ type: 'setUserPause', isPausedByUser: false });
      else audioStream.retryInput();
    },
    flipCamera: () => view.setState(({ isFlipped }) => ({ isFlipped: !isFlipped, zoom: 0 })),
    setZoom: (zoom) => view.setState({ zoom: clamp(zoom, 0, 1) }),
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
