import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Banner } from '../../../components/Banner';
import type { Action } from '../../../components/Button';
import { CONDITION_TEXTS } from '../../../components/captureCondition';
import { MicrophoneProblem } from '../../../components/MicrophoneProblem';
import type { Notice } from '../../../core/notices';
import type { Restriction } from '../../../core/sessions/session';
import { hasUnacknowledgedStop } from '../../../core/sessions/sessionService';
import { getDeviceTime } from '../../../core/time/zonedTime';
import { useCaptureSettings } from '../../../hooks/useCaptureSettings';
import { useDateFormatter, useTodayIndex } from '../../../hooks/useDateFormatter';
import { useServices } from '../../../hooks/useServices';
import type { ControlStates } from '../controlStates';
import { useCaptureActions } from '../useCaptureActions';
import { useIsAtLimit } from '../useIsAtLimit';
import { BriefSoundBanner } from './BriefSoundBanner';
import { DarkImageBanner } from './DarkImageBanner';
import { formatEventTime, getNoticeText } from './noticeTexts';
import { SessionEndBanner } from './SessionEndBanner';

function RestrictionBanner({ reason }: { reason: Restriction['reason'] }): ReactElement {
  const { capture } = useServices();
  const { openScreen } = useCaptureActions();
  const actions: Record<Restriction['reason'], Action> = {
    cameraFailed: { label: 'Try again', onPress: capture.retryCamera },
    storage: { label: 'Free up space', onPress: () => openScreen('StorageUsage') },
    liteLimit: { label: 'Upgrade', onPress: () => openScreen('Upgrade') },
  };
  return <Banner {...CONDITION_TEXTS[reason]} actions={[actions[reason]]} />;
}

function NoticeBanner({ notice }: { notice: Notice }): ReactElement {
  const { notices } = useServices();
  const { title, description } = getNoticeText(notice);
  const timeText = formatEventTime(getDeviceTime(notice.epochMs), useDateFormatter(), useTodayIndex());
  return (
    <Banner
      title={title}
      description={`${timeText} · ${description}`}
      icon={notice.kind === 'recordingRecovered' ? CircleCheck : undefined}
      onDismiss={() => notices.dismissNotice(notice.kind)}
    />
  );
}

/** Banners for the current gap or `restriction`, the last session's end, and the newest undismissed `Notice`. */
export function CaptureNotices({ controls }: { controls: ControlStates }): ReactElement {
  const { capture, notices, sessions } = useServices();
  const restriction = useStore(capture.store, (state) => (state.gap ? null : state.restriction));
  const isSoundMode = useCaptureSettings().mode === 'audio';
  const isIdleAtAudioLimit = useIsAtLimit('audio') && isSoundMode && controls.isIdle;
  const endedSession = useStore(sessions.store, (state) =>
    controls.isIdle ? state.sessions.find(hasUnacknowledgedStop) : undefined,
  );
  const notice = useStore(notices.store).find(({ kind }) => kind !== endedSession?.stopReason);

  return (
    <>
      <MicrophoneProblem />
      {restriction && <RestrictionBanner reason={restriction} />}
      {endedSession && <SessionEndBanner sessionId={endedSession.id} canArm={controls.canArm} />}
      {notice && <NoticeBanner notice={notice} />}
      {isIdleAtAudioLimit && <RestrictionBanner reason="liteLimit" />}
      <BriefSoundBanner isHidden={endedSession !== undefined} />
      <DarkImageBanner isHidden={!controls.canArm || endedSession !== undefined || notice !== undefined} />
    </>
  );
}
