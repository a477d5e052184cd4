import { getMeterThreshold } from '../../core/audio/trigger';
import type { DateFormatter } from '../../core/format/dateFormatter';
import { formatCount } from '../../core/format/quantities';
import { getDurationMs } from '../../core/sessions/period';
import { getSessionTime, type Session } from '../../core/sessions/session';

export function describeCoverage(session: Session): string {
  if (getDurationMs(session) === 0) return 'Never began listening';
  return session.gaps.length === 0
    ? 'Listened the whole time'
    : `${formatCount(session.gaps.length, 'gap')} in listening`;
}

/** `91 at 2:14 am`, or `null` if nothing was heard. */
export function describeLoudestMoment(session: Session, formatter: DateFormatter): string | null {
  const moment = session.loudestMoment;
  return moment && `${moment.level} at ${formatter.formatTime(getSessionTime(session, moment.epochMs))}`;
}

/** How close the loudest sound of a session without incidents came to firing. */
export function describeClosestSound(session: Session, formatter: DateFormatter): string {
  const loudestText = describeLoudestMoment(session, formatter);
  if (loudestText === null) return 'The microphone heard nothing at all, so sounds may have been missed.';
  const threshold = getMeterThreshold(session.trigger);
  const margin = threshold - session.peakMeterLevel;
  if (margin <= 0) return `The loudest sound was ${loudestText}, but it was too brief to start a recording.`;
  return session.trigger.mode === 'level'
    ? `The loudest sound was ${loudestText}, ${margin} below your trigger level of ${threshold}.`
    : `The sound that stood out most came ${Math.round((100 * session.peakMeterLevel) / threshold)}% of the way to starting a recording.`;
}

/** The chart in words. */
export function describeChart(session: Session, formatter: DateFormatter): string {
  const loudestText = describeLoudestMoment(session, formatter);
  const parts = [
    `Level chart with ${formatCount(session.incidents.length, 'incident')}`,
    loudestText && `Loudest ${loudestText}`,
    describeCoverage(session),
  ];
  return parts.filter(Boolean).join('. ');
}
