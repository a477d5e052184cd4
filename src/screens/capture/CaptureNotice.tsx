import CircleCheck from 'lucide-react-native/icons/circle-check';
import Sunrise from 'lucide-react-native/icons/sunrise';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Banner } from '../../components/Banner';
import type { Action } from '../../components/Button';
import { formatDuration } from '../../core/format/quantities';
import { describeIncidentCount, formatSessionPeriod } from '../../core/format/sessionText';
import {
  getListenedMs,
  getSessionTime,
  isUnplannedStop,
  type Session,
  type StopReason,
} from '../../core/sessions/session';
import { hasUnacknowledgedStop } from '../../core/sessions/sessionService';
import { getLocalDayIndex } from '../../core/time/zonedTime';
import { useDateFormatter, useTodayIndex } from '../../hooks/useDateFormatter';
import { useServices } from '../../hooks/useServices';
import { useAppNavigation } from '../../navigation/routes';
import { getNoticeText, getSessionStopText } from './noticeTexts';
import { useCaptureActions } from './useCaptureActions';

interface SessionStopBannerProps {
  session: Session;
  reason: StopReason;
  canArm: boolean;
}

function SessionStopBanner({ session, reason, canArm }: SessionStopBannerProps): ReactElement {
  const { sessions } = useServices();
  const navigation = useAppNavigation();
  const formatter = useDateFormatter();
  const todayIndex = useTodayIndex();
  const { startCapture, openScreen } = useCaptureActions();
  const stopTime = getSessionTime(session, session.endMs);
  const dayIndex = getLocalDayIndex(stopTime);
  const dateText = dayIndex === todayIndex ? '' : ` on ${formatter.formatDate(dayIndex, todayIndex)}`;

  const actions: Action[] = [];
  if (reason === 'liteLimit') actions.push({ label: 'Upgrade', onPress: () => openScreen('Upgrade') });
  if (canArm) actions.push({ label: 'Arm again', onPress: () => startCapture('arm') });
  if (reason !== 'liteLimit') {
    actions.push({ label: 'Report', onPress: () => navigation.navigate('SessionReport', { sessionId: session.id }) });
  }

  return (
    <Banner
      {...getSessionStopText(reason, `at ${formatter.formatTime(stopTime)}${dateText}`)}
      actions={actions}
      onDismiss={() => void sessions.acknowledgeStops()}
    />
  );
}

/** The morning after a session that ended as planned. */
function ReportBanner({ session }: { session: Session }): ReactElement {
  const { sessions } = useServices();
  const navigation = useAppNavigation();

  function openReport(): void {
    void sessions.acknowledgeStops();
    navigation.navigate('SessionReport', { sessionId: session.id });
  }

  return (
    <Banner
      icon={Sunrise}
      title={`Listened for ${formatDuration(getListenedMs(session) / 1000)}`}
      description={`${formatSessionPeriod(session, session, useDateFormatter())} · ${describeIncidentCount(session)}`}
      actions={[{ label: 'See the report', onPress: openReport }]}
      onDismiss={() => void sessions.acknowledgeStops()}
    />
  );
}

/** The most important event that the user has not seen. Dismissing it shows the next. */
export function CaptureNotice({ isIdle, canArm }: { isIdle: boolean; canArm: boolean }): ReactElement | null {
  const { notices, sessions } = useServices();
  const stoppedSession = useStore(sessions.store, (state) => state.sessions.find(hasUnacknowledgedStop));
  const [notice] = useStore(notices.store);

  if (isIdle && stoppedSession) {
    return isUnplannedStop(stoppedSession.stopReason) ? (
      <SessionStopBanner session={stoppedSession} reason={stoppedSession.stopReason} canArm={canArm} />
    ) : (
      <ReportBanner session={stoppedSession} />
    );
  }
  if (!notice) return null;
  return (
    <Banner
      {...getNoticeText(notice)}
      icon={notice.kind === 'recordingRecovered' ? CircleCheck : undefined}
      onDismiss={() => notices.dismissNotice(notice.kind)}
    />
  );
}
