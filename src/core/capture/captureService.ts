import type { Observable } from '../../ports/observable';
import type { TriggerConfig } from '../audio/trigger';
import { getRemainingVideoCount } from '../edition';
import type { SharingService } from '../library/sharing';
import { startSessionLog, type SessionLog } from '../sessions/sessionLog';
import type { SessionService } from '../sessions/sessionService';
import { getTriggerConfig } from '../settings/settings';
import { SECOND_MS } from '../time/units';
import { startCaptureActor, type CaptureState } from './captureActor';
import { connectCaptureDevices, type CaptureView, type DeviceDependencies } from './captureDevices';
import type { CaptureContext, CaptureEvent } from './captureMachine';
import { connectCaptureEvents, type EventDependencies } from './connectCaptureEvents';
import { checkStart, type StartBlocker, type StartIntent, type StartWarning } from './limits/checkStart';
import { monitorLimits, type LimitDependencies } from './limits/monitorLimits';
import { runCapture, type ActiveCapture, type CaptureDependencies } from './runCapture';

/** The user's commands on the Capture and Calibrate screens. */
export interface CaptureService {
  store: Observable<CaptureState>;
  /**
   * Arms the trigger or starts a manual capture, after `confirmWarning` has accepted each warning. Resolves with the
   * reason if a limit prevents it.
   */
  requestStart(
    intent: StartIntent,
    confirmWarning: (warning: StartWarning) => Promise<boolean>,
  ): Promise<StartBlocker | null>;
  /** Stops and saves the clip, or cancels the countdown before a manual one. A session continues. */
  stopClip: () => void;
  /** Saves any clip and returns to Idle. */
  disarmTrigger: () => void;
  /** Like `disarmTrigger`, after a rendering error. Call it before the screen's removal disarms as the user would. */
  reportAppError: () => void;
  flipCamera: () => void;
  /** Leaving Capture disarms. */
  setFocusedScreen(screen: CaptureView['screen']): void;
  /** Meters with `config` instead of the saved trigger, until it is called with `null`. */
  previewTrigger(config: TriggerConfig | null): void;
}

type Dependencies = CaptureDependencies &
  DeviceDependencies &
  EventDependencies &
  LimitDependencies & {
    sessions: SessionService;
    sharing: SharingService;
    videoCount: Observable<number>;
    /** Launch deletes temporary files, so no capture may start before it ends. */
    waitForLaunch: () => Promise<void>;
  };

export function createCaptureService(dependencies: Dependencies): CaptureService {
  const { clock, appVisibility, audioInput, settings, sessions, permissionService, editionLimits, videoCount } =
    dependencies;
  const actor = startCaptureActor({
    ...dependencies,
    isAtVideoLimit,
    startCapture,
    monitorLimits: (limits, onLimit) => monitorLimits(dependencies, limits, getClipDurationSec, onLimit),
  });
  let sessionLog: SessionLog | null = null;

  // The log subscribes first, so that it holds a sound by the time that sound starts a capture.
  audioInput.subscribeToReadings((reading) => {
    if (reading.hasSignal && actor.store.getState().sessionId !== null) sessionLog?.addReading(reading);
  });
  connectCaptureEvents(dependencies, actor);
  const devices = connectCaptureDevices(dependencies, actor.store);

  function isAtVideoLimit(): boolean {
    const isVideoMode = devices.getCameraConfiguration().mode === 'video';
    return isVideoMode && getRemainingVideoCount(editionLimits, videoCount.getState()) === 0;
  }

  function getClipDurationSec(): number {
    const { phase, phaseStartMs, capture } = actor.store.getState();
    if (phase !== 'recording' || capture?.kind !== 'video') return 0;
    return capture.preRollSec + (clock.getMonotonicMs() - phaseStartMs) / SECOND_MS;
  }

  function startCapture(context: CaptureContext): ActiveCapture {
    const { location, microphone } = permissionService.store.getState();
    const request = {
      trigger: context.trigger,
      settings: context.settings,
      configuration: devices.getCameraConfiguration(),
      sessionId: context.session?.sessionId ?? null,
      shouldSaveLocation: context.settings.saveLocation && location === 'granted',
      hasMicrophonePermission: microphone === 'granted',
    };
    return runCapture(dependencies, request, () => actor.sendEvent({ type: 'stopClip', kind: 'interruption' }));
  }

  function canStart(intent: StartIntent): boolean {
    const { camera, microphone } = permissionService.store.getState();
    const isVisible = appVisibility.getState() === 'foreground' && devices.view.getState().screen === 'capture';
    const hasPermissions = camera === 'granted' && (intent === 'record' || microphone === 'granted');
    return isVisible && hasPermissions && actor.store.getState().phase === 'idle';
  }

  /** `event` can restart the recorder, so the wait begins after it. */
  function beginPreparation(event: CaptureEvent): void {
    actor.sendEvent(event);
    void audioInput.waitUntilSettled().then(() => actor.sendEvent({ type: 'microphoneSettled' }));
  }

  function disarmTrigger(): void {
    actor.sendEvent({ type: 'end', reason: 'user' });
  }

  return {
    store: actor.store,
    disarmTrigger,
    reportAppError: () => actor.sendEvent({ type: 'end', reason: 'appError' }),
    async requestStart(intent, confirmWarning) {
      if (actor.store.getState().phase !== 'idle') {
        if (intent === 'record') beginPreparation({ type: 'record' });
        return null;
      }
      await dependencies.waitForLaunch();
      if (isAtVideoLimit()) return 'liteLimit';
      const currentSettings = settings.store.getState();
      // Copies of shared recordings would take up the night's space.
      if (intent === 'arm') await dependencies.sharing.deleteSharedCopies();
      const check = await checkStart(dependencies, intent, currentSettings);
      if (check.blocker !== null) return check.blocker;
      for (const warning of check.warnings) {
        if (!(await confirmWarning(warning))) return null;
      }
      if (!canStart(intent)) return null;

      dependencies.cameraController.retryCamera();
      if (intent === 'arm') void sessions.acknowledgeStops();
      sessionLog = intent === 'arm' ? startSessionLog(dependencies, getTriggerConfig(currentSettings)) : null;
      beginPreparation({ type: 'start', settings: currentSettings, limits: check.limits, session: sessionLog });
      return null;
    },
    stopClip() {
      const { phase, trigger } = actor.store.getState();
      if (phase === 'recording' || trigger === 'manual') actor.sendEvent({ type: 'stopClip', kind: 'normal' });
    },
    flipCamera: () => devices.view.setState(({ isFlipped }) => ({ isFlipped: !isFlipped })),
    setFocusedScreen(screen) {
      if (screen !== 'capture') disarmTrigger();
      devices.view.setState({ screen });
    },
    previewTrigger: (previewTrigger) => devices.view.setState({ previewTrigger }),
  };
}
