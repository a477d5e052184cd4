import type { ReactElement } from 'react';
import { Banner } from '../../../components/Banner';
import type { Action } from '../../../components/Button';
import { useCaptureSettings } from '../../../hooks/useCaptureSettings';
import { useDateFormatter, useTodayIndex } from '../../../hooks/useDateFormatter';
import { useSessionReport } from '../../../hooks/useReports';
import { useServices } from '../../../hooks/useServices';
import { useSettings } from '../../../hooks/useSettings';
import { useAppNavigation } from '../../../navigation/routes';
import { useCaptureActions } from '../useCaptureActions';
import { useIsAtLimit } from '../useIsAtLimit';
import { getSessionEndText, listSessionEndActions, type SessionEndAction } from './sessionEnd';

/** Shows the `endMs` and `stopReason` of `sessionId`, with the actions of `listSessionEndActions`. */
export function SessionEndBanner({ sessionId, canArm }: { sessionId: string; canArm: boolean }): ReactElement | null {
  const { sessions } = useServices();
  const navigation = useAppNavigation();
  const formatter = useDateFormatter();
  const todayIndex = useTodayIndex();
  const { startCapture } = useCaptureActions();
  const { mode, triggerMode } = useCaptureSettings();
  const [, updateSettings] = useSettings();
  const isAtVideoLimit = useIsAtLimit('video');
  const report = useSessionReport(sessionId);
  if (!report) return null;

  function openReport(): void {
    void sessions.acknowledgeStops();
    navigation.navigate('SessionReport', { sessionId });
  }

  const actionNames = listSessionEndActions(report.session, {
    canArm: canArm && !(mode === 'video' && isAtVideoLimit),
    triggerMode,
  });
  const actions: Record<SessionEndAction, Action> = {
    upgrade: { label: 'Upgrade', onPress: () => navigation.navigate('Upgrade') },
    armAgain: { label: 'Arm again', onPress: () => startCapture('arm') },
    selectAutomatic: { label: 'Use Automatic', onPress: () => updateSettings({ triggerMode: 'adaptive' }) },
    openReport: { label: actionNames.length > 1 ? 'Report' : 'See the report', onPress: openReport },
  };
  return (
    <Banner
      {...getSessionEndText(report, formatter, todayIndex)}
      actions={actionNames.map((name) => actions[name])}
      onDismiss={() => void sessions.acknowledgeStops()}
    />
  );
}
