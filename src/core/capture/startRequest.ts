import type { Adapters } from '../../ports/adapters';
import type { Observable } from '../../ports/observable';
import { applyEditionLimits, type EditionLimits } from '../edition';
import type { SharingService } from '../library/sharing';
import type { PermissionService } from '../permissionService';
import { getTriggerConfig, type Settings } from '../settings/settings';
import type { SettingsService } from '../settings/settingsService';
import type { CaptureView } from './captureView';
import { checkStart, type StartBlocker, type StartIntent, type StartWarning } from './limits/checkStart';
import type { LimitDependencies } from './limits/monitorLimits';
import type { Conditions } from './session/conditions';
import type { SessionActor } from './session/sessionActor';
import { startSessionLog, type SessionLogDependencies } from './session/sessionLog';

/** A younger gap may be a ringing alarm, which a retry can cut off. */
const MIN_GAP_AGE_FOR_RETRY_MS = 45_000;

/**
 * Arms the trigger or starts a manual capture, after `confirmWarning` has accepted each warning. Resolves with the
 * reason if a limit prevents it.
 */
export type RequestStart = (
  intent: StartIntent,
  confirmWarning: (warning: StartWarning) => Promise<boolean>,
) => Promise<StartBlocker | null>;

export type StartDependencies = LimitDependencies &
  SessionLogDependencies &
  Pick<Adapters, 'appVisibility'> & {
    editionLimits: EditionLimits;
    settings: SettingsService;
    permissionService: PermissionService;
    sharing: SharingService;
    /** Launch deletes temporary files, so no capture may start before it ends. */
    waitForLaunch: () => Promise<void>;
  };

interface StartTarget {
  actor: SessionActor;
  conditions: Conditions;
  view: Observable<CaptureView>;
  retryCamera: () => void;
  retryInput: () => void;
}

export function createRequestStart(
  dependencies: StartDependencies,
  { actor, conditions, view, retryCamera, retryInput }: StartTarget,
): RequestStart {
  const { clock, appVisibility, logError, editionLimits, permissionService, sharing, waitForLaunch } = dependencies;

  function waitForForeground(): Promise<void> {
    return new Promise((resolve) => {
      if (appVisibility.getState() === 'foreground') return resolve();
      const unsubscribe = appVisibility.subscribe(() => {
        unsubscribe();
        resolve();
      });
    });
  }

  async function requestNotificationPermission(): Promise<void> {
    if (permissionService.store.getState().notifications !== 'requestable') return;
    await permissionService
      .requestPermission('notifications')
      .catch((error: unknown) => logError('Requesting the notifications permission', error));
    // Android reports `background` during the dialog, and can answer before it reports the return.
    await waitForForeground();
  }

  /** At the audio limit a session still starts, and measures. */
  function findLiteBlocker(intent: StartIntent, { mode }: Settings): StartBlocker | null {
    if (!conditions.isAtLimit(mode)) return null;
    if (mode === 'video') return 'liteLimit';
    return intent === 'record' ? 'liteAudioLimit' : null;
  }

  function canStart(intent: StartIntent, { mode }: Settings): boolean {
    const { camera, microphone } = permissionService.store.getState();
    const isVisible = appVisibility.getState() === 'foreground' && view.getState().screen === 'capture';
    const lacksCamera = mode !== 'audio' && camera !== 'granted';
    const lacksMicrophone = (mode === 'audio' || intent === 'arm') && microphone !== 'granted';
    return isVisible && !lacksCamera && !lacksMicrophone && actor.getSnapshot().matches('idle');
  }

  function retryDevices(): void {
    retryCamera();
    const gap = conditions.getGap();
    if (gap !== null && clock.getMonotonicMs() - gap.startMs >= MIN_GAP_AGE_FOR_RETRY_MS) retryInput();
  }

  function recordWhileArmed(): StartBlocker | null {
    const { context } = actor.getSnapshot();
    const blocker = context.isOutOfSpace ? 'storage' : findLiteBlocker('record', context.settings);
    if (blocker === null) actor.send({ type: 'record' });
    return blocker;
  }

  return async (intent, confirmWarning) => {
    if (!actor.getSnapshot().matches('idle')) return intent === 'record' ? recordWhileArmed() : null;
    await waitForLaunch();
    const settings = applyEditionLimits(dependencies.settings.store.getState(), editionLimits);
    const liteBlocker = findLiteBlocker(intent, settings);
    if (liteBlocker !== null) return liteBlocker;
    if (settings.mode === 'audio') await requestNotificationPermission();
    // Copies of shared recordings would take up the night's space.
    if (intent === 'arm') await sharing.deleteSharedCopies();

    const decision = await checkStart(dependencies, intent, settings);
    if (decision.blocker !== null) return decision.blocker;
    for (const warning of decision.warnings) {
      if (!(await confirmWarning(warning))) return null;
    }
    if (!canStart(intent, settings)) return null;

    const { limits } = decision;
    const trigger = getTriggerConfig(settings);
    const sessionLog = intent === 'arm' ? startSessionLog(dependencies, trigger, limits.stopEpochMs) : null;
    retryDevices();
    actor.send({ type: 'start', settings, limits, sessionLog });
    return null;
  };
}
