import type { Sensitivity, TriggerConfig } from '../audio/trigger';
import { CRITICAL_BATTERY_PERCENT } from '../capture/limits/battery';
import { LITE_MAX_VIDEO_COUNT } from '../edition';
import type { Period } from '../sessions/period';
import { getSessionTime, type Gap, type Restriction, type Session, type StopReason } from '../sessions/session';
import { getNightIndex } from '../time/night';
import { HOUR_MS } from '../time/units';
import { getLocalDayIndex, getWallClockMs, type ZonedTime } from '../time/zonedTime';
import type { DateFormatter } from './dateFormatter';

const MIN_DAYTIME_DURATION_MS = 5 * HOUR_MS;
const MIN_DAY_AND_NIGHT_DURATION_MS = 20 * HOUR_MS;

export const SENSITIVITY_LABELS: Record<Sensitivity, string> = { low: 'Low', medium: 'Medium', high: 'High' };

export const STOP_REASON_TEXTS: Record<StopReason, string> = {
  user: 'The trigger was disarmed.',
  stopTime: 'The stop time was reached.',
  completed: 'One recording was made, and re-arming was off.',
  continued: 'Listening went on in a new session.',
  call: 'A call or another app took the microphone.',
  background: 'The phone was locked or switched to another app.',
  storage: 'The phone ran out of space.',
  battery: `The battery fell to ${CRITICAL_BATTERY_PERCENT}%.`,
  liteLimit: `Lite keeps up to ${LITE_MAX_VIDEO_COUNT} videos.`,
  saveFailed: 'The phone’s storage refused a recording.',
  microphoneFailed: 'The microphone stopped working, or another app was using it.',
  cameraFailed: 'The camera stopped working.',
  appError: 'Something went wrong in the app.',
  processKilled: 'The app was closed, or the phone turned off.',
};

export const GAP_REASON_TEXTS: Record<Gap['reason'], string> = {
  interruption: 'An alarm, a call or another app had the microphone.',
  playback: 'A recording was being played.',
  userPause: 'Listening was paused from the notification.',
  noBuffers: 'The microphone stopped working for a while.',
  noSignal: 'The microphone gave no signal.',
  unknown: 'The microphone gave no sound.',
};

export const RESTRICTION_REASON_TEXTS: Record<Restriction['reason'], string> = {
  cameraFailed: 'The camera was not working, so only sound was recorded.',
  storage: 'The phone was low on space, so nothing was recorded.',
  liteLimit: 'Lite’s limit was reached, so nothing was recorded.',
};

export function describeTrigger(config: TriggerConfig): string {
  return config.mode === 'level'
    ? `Fixed level ${config.threshold}`
    : `Automatic, ${SENSITIVITY_LABELS[config.sensitivity].toLowerCase()}`;
}

type PartOfDay = 'morning' | 'afternoon' | 'evening' | 'night' | 'daytime' | 'day and night';

function getMiddleTime(start: ZonedTime, end: ZonedTime): ZonedTime {
  return { ...start, epochMs: (start.epochMs + end.epochMs) / 2 };
}

function getPartOfDay(start: ZonedTime, end: ZonedTime): PartOfDay {
  const durationMs = end.epochMs - start.epochMs;
  const hour = new Date(getWallClockMs(getMiddleTime(start, end))).getUTCHours();
  if (durationMs >= MIN_DAY_AND_NIGHT_DURATION_MS) return 'day and night';
  if (hour < 6 || hour >= 21) return 'night';
  if (hour >= 17) return 'evening';
  if (hour >= 10 && durationMs >= MIN_DAYTIME_DURATION_MS) return 'daytime';
  return hour < 12 ? 'morning' : 'afternoon';
}

/** `Thursday night`, `Friday daytime`, by the middle of the period. The small hours belong to the night before. */
export function getPeriodTitle(start: ZonedTime, end: ZonedTime, formatter: DateFormatter): string {
  const partOfDay = getPartOfDay(start, end);
  const dayIndex = getNightIndex(partOfDay === 'day and night' ? start : getMiddleTime(start, end));
  return `${formatter.formatWeekday(dayIndex)} ${partOfDay}`;
}

export function getSessionTitle(session: Session, formatter: DateFormatter): string {
  return getPeriodTitle(getSessionTime(session, session.startMs), getSessionTime(session, session.endMs), formatter);
}

export function isNightSession(session: Session): boolean {
  return getPartOfDay(getSessionTime(session, session.startMs), getSessionTime(session, session.endMs)) === 'night';
}

/** `2:10 am – 2:31 am`, in the session's own local time. */
export function formatSessionPeriod(session: Session, period: Period, formatter: DateFormatter): string {
  return formatter.formatTimeRange(getSessionTime(session, period.startMs), getSessionTime(session, period.endMs));
}

/** `Thu 7 Jan · 10:40 pm – 6:42 am`. The date is that of the period's start. */
export function formatSessionDateAndPeriod(
  session: Session,
  period: Period,
  formatter: DateFormatter,
  todayIndex: number,
): string {
  const dateText = formatter.formatDate(getLocalDayIndex(getSessionTime(session, period.startMs)), todayIndex);
  return `${dateText} · ${formatSessionPeriod(session, period, formatter)}`;
}
