import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { DateFormatter } from '../../../core/format/dateFormatter';
import { describeNoise, formatDurationMs } from '../../../core/format/noiseText';
import { STOP_REASON_TEXTS } from '../../../core/format/sessionText';
import { getNoiseTotals } from '../../../core/sessions/noiseTotals';
import {
  getListenedMs,
  getSessionTime,
  isUnplannedStop,
  type Session,
  type UnplannedStopReason,
} from '../../../core/sessions/session';
import type { SessionReport } from '../../../core/sessions/sessionReport';
import type { Settings } from '../../../core/settings/settings';
import { describeNoIncidentsCause } from '../../sessionReport/reportTexts';
import { formatEventTime, SAVE_FAILED_TEXT, type NoticeText } from './noticeTexts';

export type SessionEndAction = 'upgrade' | 'armAgain' | 'selectAutomatic' | 'openReport';

function getUnplannedStopText(reason: UnplannedStopReason, timeText: string): NoticeText {
  const stopText = `Stopped listening at ${timeText}`;
  switch (reason) {
    case 'saveFailed':
      return { title: SAVE_FAILED_TEXT.title, description: `${stopText}. ${SAVE_FAILED_TEXT.description}` };
    case 'liteLimit':
      return { title: 'Storage limit reached', description: `${stopText}. ${STOP_REASON_TEXTS.liteLimit}` };
    case 'background':
      return { title: stopText, description: `${STOP_REASON_TEXTS.background} Sound mode would have kept listening.` };
    default:
      return { title: stopText, description: STOP_REASON_TEXTS[reason] };
  }
}

/** `report` is that of an ended session. */
export function getSessionEndText(
  report: SessionReport,
  formatter: DateFormatter,
  todayIndex: number,
): NoticeText & { icon: LucideIcon } {
  const { session } = report;
  const { stopReason } = session;
  const timeText = formatEventTime(getSessionTime(session, session.endMs), formatter, todayIndex);
  if (isUnplannedStop(stopReason)) return { icon: TriangleAlert, ...getUnplannedStopText(stopReason, timeText) };

  const totals = getNoiseTotals([report]);
  const listenedText = `Listened for ${formatDurationMs(totals.listenedMs)}`;
  const endText = `${listenedText}, until ${timeText}. ${STOP_REASON_TEXTS[stopReason ?? 'user']}`;
  if (session.incidents.length > 0) return { icon: CircleCheck, title: describeNoise(totals), description: endText };
  return {
    icon: Info,
    title: 'Nothing set off the trigger',
    description: `${endText} ${describeNoIncidentsCause(session, totals.listenedMs, formatter)}`,
  };
}

/** `triggerMode` is the current setting, which may differ from the trigger of `session`. */
export function listSessionEndActions(
  session: Session,
  { canArm, triggerMode }: { canArm: boolean; triggerMode: Settings['triggerMode'] },
): SessionEndAction[] {
  if (session.stopReason === 'liteLimit') return ['upgrade', 'openReport'];
  if (isUnplannedStop(session.stopReason)) return canArm ? ['armAgain', 'openReport'] : ['openReport'];
  const hasFixedLevelMissed =
    session.trigger.mode === 'level' && session.incidents.length === 0 && getListenedMs(session) > 0;
  return hasFixedLevelMissed && triggerMode === 'level' ? ['selectAutomatic', 'openReport'] : ['openReport'];
}
