import type { Sensitivity, TriggerConfig } from '../audio/trigger';
import { CRITICAL_BATTERY_PERCENT } from '../capture/limits/battery';
import { LITE_MAX_VIDEO_COUNT } from '../edition';
import { getDurationMs, type Period } from '../sessions/period';
import { getSessionTime, type Session, type StopReason } from '../sessions/session';
import { MINUTE_MS } from '../time/units';
import { getLocalDayIndex, getWallClockMs } from '../time/zonedTime';
import type { DateFormatter } from './dateFormatter';
import { formatCount, formatDuration } from './quantities';

/** A shorter session would repeat a minute along its chart's axis. */
const MIN_DURATION_WITHOUT_SECONDS_MS = 5 * MINUTE_MS;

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

export function describeTrigger(config: TriggerConfig): string {
  return config.mode === 'level'
    ? `Fixed level ${config.threshold}`
    : `Automatic, ${SENSITIVITY_LABELS[config.sensitivity].toLowerCase()}`;
}

/** `Thursday night`. A session that starts in the small hours belongs to the night before. */
export function getSessionTitle(session: Session, formatter: DateFormatter): string {
  const start = getSessionTime(session, session.startMs);
  const dayIndex = getLocalDayIndex(start);
  const hour = new Date(getWallClockMs(start)).getUTCHours();
  if (hour < 5) return `${formatter.formatWeekday(dayIndex - 1)} night`;
  const weekday = formatter.formatWeekday(dayIndex);
  if (hour < 12) return `${weekday} morning`;
  if (hour < 17) return `${weekday} afternoon`;
  return hour < 21 ? `${weekday} evening` : `${weekday} night`;
}

/** `2:10 am – 2:31 am`, in the session's own local time. */
export function formatSessionPeriod(session: Session, period: Period, formatter: DateFormatter): string {
  return formatter.formatTimeRange(getSessionTime(session, period.startMs), getSessionTime(session, period.endMs));
}

/** The time at `fraction` (0 to 1) of the session. */
export function formatAxisTime(session: Session, fraction: number, formatter: DateFormatter): string {
  const durationMs = getDurationMs(session);
  const time = getSessionTime(session, session.startMs + fraction * durationMs);
  return durationMs < MIN_DURATION_WITHOUT_SECONDS_MS
    ? formatter.formatTimeWithSeconds(time)
    : formatter.formatTime(time);
}

/** `21 min · 6 recordings · peak 91`. A `recordingCount` of 1 is omitted. */
export function describeIncident(durationSec: number, recordingCount: number, peakLevel: number | null): string {
  const parts = [
    formatDuration(durationSec),
    recordingCount === 0 && 'no recording',
    recordingCount > 1 && formatCount(recordingCount, 'recording'),
    peakLevel !== null && (peakLevel > 0 ? `peak ${Math.round(peakLevel)}` : 'faint'),
  ];
  return parts.filter(Boolean).join(' · ');
}

export function describeIncidentCount({ incidents }: Session): string {
  return incidents.length === 0 ? 'No incidents' : formatCount(incidents.length, 'incident');
}
