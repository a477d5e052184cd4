import type { Observable } from '../../../ports/observable';
import { getRemainingCount, type EditionLimits, type QuotaCounts } from '../../edition';
import type { RecordingKind } from '../../library/recording';
import type { PermissionStatuses } from '../../permissionService';
import type { Restriction } from '../../sessions/session';
import { isInputPaused, type AudioGap } from '../audioStream/audioStream';
import type { CameraStatus } from '../camera/cameraConnection';
import type { SessionContext } from './sessionContext';

/** What can be recorded now, given the state outside the machine: `gap`, `cameraStatus`, `permissions` and `quota`. */
export interface Conditions {
  gap: Observable<AudioGap | null>;
  /** False for a manual photo, and without the microphone permission. */
  expectsSound(context: SessionContext): boolean;
  /** Like `expectsSound`, and also false while the input is paused. */
  recordsSound(context: SessionContext): boolean;
  isAtLiteLimit(kind: RecordingKind): boolean;
  /** The kind of the next clip: that of the mode, or audio while the camera has failed. */
  getClipKind(context: SessionContext): RecordingKind;
  /** Why no clip can start. `null` if one can. */
  findClipBlocker(context: SessionContext): 'storage' | 'liteLimit' | null;
  /** Why sounds are recorded without the camera, or only measured. */
  findRestriction(context: SessionContext): Restriction['reason'] | null;
}

interface Sources {
  gap: Observable<AudioGap | null>;
  cameraStatus: Observable<CameraStatus>;
  permissions: Observable<PermissionStatuses>;
  quota: Observable<QuotaCounts>;
}

export function createConditions(editionLimits: EditionLimits, sources: Sources): Conditions {
  function expectsSound({ settings, trigger }: SessionContext): boolean {
    if (settings.mode === 'photo' && trigger === 'manual') return false;
    return sources.permissions.getState().microphone === 'granted';
  }

  function recordsSound(context: SessionContext): boolean {
    return expectsSound(context) && !isInputPaused(sources.gap.getState());
  }

  function isAtLiteLimit(kind: RecordingKind): boolean {
    return getRemainingCount(editionLimits, sources.quota.getState(), kind) === 0;
  }

  function getClipKind(context: SessionContext): RecordingKind {
    return sources.cameraStatus.getState() === 'failed' && recordsSound(context) ? 'audio' : context.settings.mode;
  }

  return {
    expectsSound,
    recordsSound,
    isAtLiteLimit,
    getClipKind,
    gap: sources.gap,
    findClipBlocker(context) {
      if (context.isOutOfSpace) return 'storage';
      return isAtLiteLimit(getClipKind(context)) ? 'liteLimit' : null;
    },
    findRestriction(context) {
      if (context.isOutOfSpace) return 'storage';
      // A running clip counts towards the limit. The video limit restricts nothing, because it ends the session.
      if (context.clipRequest === null && getClipKind(context) === 'audio' && isAtLiteLimit('audio'))
        return 'liteLimit';
      return sources.cameraStatus.getState() === 'failed' ? 'cameraFailed' : null;
    },
  };
}
