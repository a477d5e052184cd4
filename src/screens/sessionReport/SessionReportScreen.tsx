import AudioLines from 'lucide-react-native/icons/audio-lines';
import Play from 'lucide-react-native/icons/play';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useLayoutEffect, type ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { isSessionStarting } from '../../components/incidents/isSessionStarting';
import { NoteField } from '../../components/NoteField';
import { PagedSection } from '../../components/PagedSection';
import { preventLineBreaks } from '../../core/format/preventLineBreaks';
import { CompactRecordingRow } from '../../components/RecordingList';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { formatDurationMs } from '../../core/format/noiseText';
import { formatSessionDateAndPeriod, getSessionTitle, STOP_REASON_TEXTS } from '../../core/format/sessionText';
import { isMeasured } from '../../core/sessions/incident';
import { getGapDurationMs, isUnplannedStop } from '../../core/sessions/session';
import type { SessionReport } from '../../core/sessions/sessionReport';
import { useDateFormatter, useTodayIndex } from '../../hooks/useDateFormatter';
import { useFeedback, type DialogOptions } from '../../hooks/useFeedback';
import { useGoBackWhen } from '../../hooks/useGoBackWhen';
import { hasPlaybackFile, useIncidentActions } from '../../hooks/useIncidentActions';
import { useSessionReport } from '../../hooks/useReports';
import { useServices } from '../../hooks/useServices';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { IncidentList } from './IncidentList';
import { NoIncidentsBanner } from './NoIncidentsBanner';
import { NoiseCard } from './NoiseCard';
import { PeriodSections } from './PeriodSections';
import { SessionDetails } from './SessionDetails';

const INITIAL_OTHER_RECORDING_COUNT = 4;

const DELETE_DIALOG: DialogOptions = {
  icon: Trash,
  title: 'Delete this session?',
  message: 'Its chart, incidents and note are deleted. Its recordings stay in your Library.',
  confirmLabel: 'Delete',
  isDestructive: true,
};

function ReportContent({ report }: { report: SessionReport }): ReactElement {
  const { session, incidents, otherRecordings } = report;
  const navigation = useAppNavigation();
  const services = useServices();
  const feedback = useFeedback();
  const formatter = useDateFormatter();
  const actions = useIncidentActions(session);
  const isRunning = session.stopReason === null;
  const gapDurationMs = getGapDurationMs(session);
  const pausedText = preventLineBreaks(`Paused ${formatDurationMs(gapDurationMs)}`);
  const periodText = formatSessionDateAndPeriod(session, session, formatter, useTodayIndex());

  useLayoutEffect(() => {
    const openDiary = (): void => navigation.navigate('Diary', { sessionId: session.id });
    navigation.setOptions({
      headerRight: isRunning
        ? undefined
        : () => <IconButton icon={Share} label="Share noise diary" onPress={openDiary} />,
    });
  }, [navigation, session.id, isRunning]);

  async function deleteSession(): Promise<void> {
    if (await feedback.showDialog(DELETE_DIALOG)) await services.sessions.deleteSession(session.id);
  }

  return (
    <Screen
      largeTitle={getSessionTitle(session, formatter)}
      subtitle={gapDurationMs > 0 ? `${periodText} · ${pausedText}` : periodText}
    >
      {isRunning && (
        <Banner icon={AudioLines} title="Still listening" description="This report grows until the session ends." />
      )}
      {isUnplannedStop(session.stopReason) && (
        <Banner title="Stopped early" description={STOP_REASON_TEXTS[session.stopReason]} />
      )}
      {!isSessionStarting(session) && <NoiseCard report={report} />}
      {!isRunning && !session.isManual && !session.incidents.some(isMeasured) && (
        <NoIncidentsBanner session={session} />
      )}
      {incidents.some(({ recordings }) => recordings.some(hasPlaybackFile)) && (
        <Button
          icon={Play}
          isIconFilled
          label="Play the loudest moments"
          onPress={() => actions.playHighlights(incidents)}
        />
      )}
      <IncidentList report={report} />
      <Section title="Note">
        <NoteField
          key={session.id}
          note={session.note}
          label="Session note"
          placeholder="Window open, guests…"
          onSave={(note) => services.incidents.setSessionNote(session.id, note)}
        />
      </Section>
      <PagedSection
        title="Other recordings"
        items={otherRecordings}
        initialRowCount={INITIAL_OTHER_RECORDING_COUNT}
        renderRow={(recording) => (
          <CompactRecordingRow
            key={recording.id}
            recording={recording}
            onPress={() => actions.openRecording(recording, otherRecordings)}
          />
        )}
      />
      <PeriodSections session={session} />
      {!session.isManual && <SessionDetails report={report} />}
      {!isRunning && (
        <Section>
          <Row
            isDestructive
            icon={Trash}
            label="Delete session"
            onPress={() => feedback.reportFailure(deleteSession(), 'The session could not be deleted. Try again.')}
          />
        </Section>
      )}
    </Screen>
  );
}

export function SessionReportScreen({ route }: ScreenProps<'SessionReport'>): ReactElement | null {
  const report = useSessionReport(route.params.sessionId);
  useGoBackWhen(report === undefined);
  return report ? <ReportContent report={report} /> : null;
}
