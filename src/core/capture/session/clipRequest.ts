import { BUFFER_DURATION_MS } from '../../../ports/microphone';
import type { RecordingKind } from '../../library/recording';
import type { Settings } from '../../settings/settings';
import { SECOND_MS } from '../../time/units';
import type { AudioReading } from '../triggerStream';
import type { Conditions } from './conditions';
import { isSessionReading, type SessionContext } from './sessionContext';
import type { SessionPosition } from './sessionLog';

/** The session machine's request for one clip. */
export interface ClipRequest {
  kind: RecordingKind;
  hasSound: boolean;
  trigger: 'sound' | 'manual';
  settings: Settings;
  /** Monotonic time of the firing or of the tap on Record. After a look-back it is up to 5 s in the past. */
  triggerMs: number;
  /** The level of the sound that fired at `triggerMs`, if one did. */
  triggerLevel: number | null;
  /** The clip's audio up to now, from the start of its pre-roll. */
  pastReadings: readonly AudioReading[];
  /** The part of `pastReadings` before `triggerMs`. */
  preRollSec: number;
  /** The position of `triggerMs`. `null` outside a session. */
  sessionPosition: SessionPosition | null;
}

/** `recentReadings` begin after the last gap, so the pre-roll never reaches into a pause. */
export function createClipRequest(
  context: SessionContext,
  conditions: Conditions,
  recentReadings: readonly AudioReading[],
): ClipRequest {
  const { settings, trigger, clipStart, sessionLog } = context;
  const { triggerMs } = clipStart;
  const preRollStartMs = triggerMs - clipStart.preRollSec * SECOND_MS;
  // A buffer belongs to the pre-roll if its midpoint does.
  const pastReadings = recentReadings
    .filter(({ endMs }) => endMs - BUFFER_DURATION_MS / 2 > preRollStartMs)
    .filter((reading) => sessionLog === null || isSessionReading(context, reading));
  const preRollReadings = pastReadings.filter(({ endMs }) => endMs <= triggerMs);
  const sound = preRollReadings.at(-1)?.sound;
  return {
    kind: conditions.getClipKind(context),
    hasSound: conditions.recordsSound(context),
    trigger,
    settings,
    triggerMs,
    triggerLevel: sound ? Math.round(sound.peak.level) : null,
    pastReadings,
    preRollSec: (preRollReadings.length * BUFFER_DURATION_MS) / SECOND_MS,
    sessionPosition: sessionLog?.getPosition(triggerMs) ?? null,
  };
}

/** The duration at `nowMs`, pre-roll included. 0 unless `request` is a video. */
export function getVideoDurationSec(request: ClipRequest | null, nowMs: number): number {
  return request?.kind === 'video' ? request.preRollSec + (nowMs - request.triggerMs) / SECOND_MS : 0;
}
