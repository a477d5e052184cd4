import type { Adapters } from '../../../ports/adapters';
import type { Observable } from '../../../ports/observable';
import type { TriggerConfig } from '../../audio/trigger';
import { applyEditionLimits, type EditionLimits } from '../../edition';
import type { PermissionService } from '../../permissionService';
import { getTriggerConfig, type Settings } from '../../settings/settings';
import { waitForState } from '../../waitForState';
import type { CaptureView } from '../captureView';
import type { StartBlocker, StartDecision, StartIntent, StartWarning } from '../limits/startLimits';
import type { Conditions } from './conditions';
import type { SessionActor } from './sessionActor';
import type { SessionLog } from './sessionLog';

/** A shorter gap may be a ringing alarm, which a retry can cut off. */
const MIN_GAP_DURATION_FOR_RETRY_MS = 45_000;

/**
 * Arms the trigger or starts a manual capture, after `confirmWarning` has accepted each warning. Resolves with the
 * limit that prevents it, if any. Only the capture state tells whether it started.
 */
export type RequestStart = (
  intent: StartIntent,
  confirmWarning: (warning: StartWarning) => Promise<boolean>,
) => Promise<StartBlocker | null>;

type Dependencies = Pick<Adapters, 'clock' | 'appVisibility' | 'logError'> & {
  editionLimits: EditionLimits;
  settingsStore: Observable<Settings>;
  permissionService: PermissionService;
  actor: SessionActor;
  conditions: Conditions;
  view: Observable<CaptureView>;
};

/** In the order in which a start calls them. */
interface StartSteps {
  /** Launch deletes temporary files, so no capture may start before it ends. */
  waitForLaunch(): Promise<void>;
  /** Frees the space of shared recordings' copies before `evaluateStartLimits` measures it. */
  deleteSharedCopies(): Promise<void>;
  evaluateStartLimits(intent: StartIntent, settings: Settings): Promise<StartDecision>;
  startSessionLog(triggerConfig: TriggerConfig, stopEpochMs: number): SessionLog;
  retryCamera(): void;
  retryInput(): void;
}

export function createRequestStart(
  {
    clock,
    appVisibility,
    logError,
    editionLimits,
    settingsStore,
    permissionService,
    actor,
    conditions,
    view,
  }: Dependencies,
  steps: StartSteps,
): RequestStart {
  async function requestNotificationPermission(): Promise<void> {
    if (permissionService.store.getState().notifications !== 'requestable') return;
    await permissionService
      .requestPermission('notifications')
      .catch((error: unknown) => logError('Requesting the notifications permission', error));
    // Android reports `background` during the dialog, and the request can resolve before it reports `foreground`.
    await waitForState(appVisibility, 'foreground');
  }

  /** At the audio limit a session still starts, and measures. */
  function findLiteBlocker(intent: StartIntent, { mode }: Settings): StartBlocker | null {
    if (!conditions.isAtLiteLimit(mode)) return null;
    if (mode === 'video') return 'liteLimit';
    return intent === 'record' ? 'liteAudioLimit' : null;
  }

  function canStart(intent: StartIntent, { mode }: Settings): boolean {
    const { camera, microphone } = permissionService.store.getState();
    const isVisible = appVisibility.getState() === 'foreground' && view.getState().screen === 'capture';
    const needsCameraPermission = mode !== 'audio' && camera !== 'granted';
    const needsMicrophonePermission = (mode === 'audio' || intent === 'arm') && microphone !== 'granted';
    return isVisible && !needsCameraPermission && !needsMicrophonePermission && actor.getSnapshot().matches('idle');
  }

  function retryDevices(): void {
    steps.retryCamera();
    const gap = conditions.gap.getState();
    if (gap !== null && clock.getMonotonicMs() - gap.startMs >= MIN_GAP_DURATION_FOR_RETRY_MS) steps.retryInput();
  }

  function recordWhileArmed(): StartBlocker | null {
    const { context } = actor.getSnapshot();
    const blocker = context.isOutOfSpace ? 'storage' : findLiteBlocker('record', context.settings);
    if (blocker === null) actor.send({ type: 'record' });
    return blocker;
  }

  return async (intent, confirmWarning) => {
    if (!actor.getSnapshot().matches('idle')) return intent === 'record' ? recordWhileArmed() : null;
    await steps.waitForLaunch();
    const settings = applyEditionLimits(settingsStore.getState(), editionLimits);
    const liteBlocker = findLiteBlocker(intent, settings);
    if (liteBlocker !== null) return liteBlocker;
    if (settings.mode === 'audio') await requestNotificationPermission();
    if (intent === 'arm') await steps.deleteSharedCopies();

    const decision = await steps.evaluateStartLimits(intent, settings);
    if (decision.blocker !== null) return decision.blocker;
    for (const warning of decision.warnings) {
      if (!(await confirmWarning(warning))) return null;
    }
    // The user can leave the screen, revoke a permission or tap again during the steps above.
    if (!canStart(intent, settings)) return null;

    const { limits } = decision;
    const sessionLog = intent === 'arm' ? steps.startSessionLog(getTriggerConfig(settings), limits.stopEpochMs) : null;
    retryDevices();
    actor.send({ type: 'start', settings, limits, sessionLog });
    return null;
  };
}
