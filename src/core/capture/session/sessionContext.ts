import { BUFFER_DURATION_MS } from '../../../ports/microphone';
import type { StopReason } from '../../sessions/session';
import { DEFAULT_SETTINGS, getMaxLengthSec, type Settings } from '../../settings/settings';
import { SECOND_MS } from '../../time/units';
import { isCapturedAfter } from '../audioStream/bufferTimeline';
import { FLASH_SIGNAL_MS } from '../camera/torch';
import type { Limits } from '../limits/monitorLimits';
import type { AudioReading } from '../triggerStream';
import type { ClipRequest } from './clipRequest';
import type { SessionLog } from './sessionLog';

/** A sound-triggered photo keeps the pre-roll and this much sound after the capture's start. */
const PHOTO_SOUND_SEC = 2;
/** The longest delay that a timer accepts, about 24 days. */
const MAX_TIMER_DELAY_MS = 2 ** 31 - 1;

/** Times are monotonic. */
export interface SessionContext {
  /** Fixed from the start until Idle. */
  settings: Settings;
  limits: Limits;
  /** `null` outside a session: in Idle, and during a manual capture that started there. */
  sessionLog: SessionLog | null;
  /** `null` until the session is first armed. No pre-roll starts before it. */
  listeningStartMs: number | null;
  /** When the start delay, the capture or the cooldown began. */
  phaseStartMs: number;
  countdownRemainingSec: number;
  /** What starts the next capture, or started the running one. */
  trigger: 'sound' | 'manual';
  /** The time and the pre-roll of the next clip. */
  clipStart: { triggerMs: number; preRollSec: number };
  /** The running clip. A capture has several clips if a gap or a camera fault splits it. */
  clipRequest: ClipRequest | null;
  /** Until quiet counts from here: the last firing, or the start that `startQuietPeriod` set. */
  quietStartMs: number;
  /** True if Stop ended the last capture. */
  isStoppedByUser: boolean;
  /** True from Pause to Resume in Android's notification. */
  isPausedByUser: boolean;
  /** As of the last `freeSpaceMeasured`. */
  isOutOfSpace: boolean;
}

export type SessionEvent =
  /** Arms the trigger if `sessionLog` is set, and otherwise starts a manual capture. */
  | ({ type: 'start' } & Pick<SessionContext, 'settings' | 'limits' | 'sessionLog'>)
  /** A manual capture while armed. */
  | { type: 'record' }
  /** Ends the capture, or the countdown before a manual one. A session continues. */
  | { type: 'stopCapture' }
  | { type: 'setUserPause'; isPausedByUser: boolean }
  /** Ends any capture and returns to Idle. */
  | { type: 'end'; reason: StopReason }
  | { type: 'reading'; reading: AudioReading }
  /** Readings have stopped. The next one ends the gap. */
  | { type: 'inputPaused' }
  | { type: 'freeSpaceMeasured'; freeSpaceBytes: number }
  /** No capture is running or saving. */
  | { type: 'saveQueueDrained' };

export const INITIAL_CONTEXT: SessionContext = {
  settings: DEFAULT_SETTINGS,
  limits: { stopEpochMs: Infinity, stopsOnCriticalBattery: false },
  sessionLog: null,
  listeningStartMs: null,
  phaseStartMs: 0,
  countdownRemainingSec: 0,
  trigger: 'manual',
  clipStart: { triggerMs: 0, preRollSec: 0 },
  clipRequest: null,
  quietStartMs: 0,
  isStoppedByUser: false,
  isPausedByUser: false,
  isOutOfSpace: false,
};

/** False for audio from before Arm, and from the start delay or the countdown. */
export function isSessionReading({ listeningStartMs }: SessionContext, reading: AudioReading): boolean {
  return listeningStartMs !== null && isCapturedAfter(reading, listeningStartMs);
}

/** The longest time from a capture's start to its end. */
export function getCaptureLengthMs({ settings, trigger }: SessionContext): number {
  // A manual photo has no sound, so it lasts only until the torch goes off.
  if (settings.mode === 'photo' && trigger === 'manual') return FLASH_SIGNAL_MS;
  const lengthSec = settings.mode === 'photo' ? PHOTO_SOUND_SEC : getMaxLengthSec(settings);
  // A video ends at the stop call. Other audio ends with a buffer, and the last one arrives at about `lengthSec`.
  const marginMs = settings.mode === 'video' ? 0 : BUFFER_DURATION_MS / 2;
  return Math.min(lengthSec * SECOND_MS + marginMs, MAX_TIMER_DELAY_MS);
}

/** Takes a `reading`, so that Until quiet never ends a video that runs without a microphone. */
export function isQuietPeriodOver({ settings, quietStartMs }: SessionContext, reading: AudioReading): boolean {
  const isUntilQuiet = settings.lengthMode === 'untilQuiet' && settings.mode !== 'photo';
  return isUntilQuiet && reading.endMs - quietStartMs >= settings.quietSec * SECOND_MS;
}

export function getCooldownEndMs({ phaseStartMs, settings }: SessionContext): number {
  return phaseStartMs + settings.rearmCooldownSec * SECOND_MS;
}
