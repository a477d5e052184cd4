import AudioLines from 'lucide-react-native/icons/audio-lines';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import Video from 'lucide-react-native/icons/video';
import { useLayoutEffect, useMemo, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { useFeedback } from '../../hooks/useFeedback';
import { IconButton } from '../../components/IconButton';
import { RecordingList } from '../../components/RecordingList';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Sheet } from '../../components/Sheet';
import { Statistics } from '../../components/Statistics';
import { formatDuration } from '../../core/format/quantities';
import { formatSessionPeriod, getSessionTitle, STOP_REASON_TEXTS } from '../../core/format/sessionText';
import type { Recording } from '../../core/library/recording';
import { getDurationMs } from '../../core/sessions/period';
import { getListenedMs, isUnplannedStop, type Session } from '../../core/sessions/session';
import { createSessionReport, type IncidentReport } from '../../core/export/diary/diarySessionReport';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useServices } from '../../hooks/useServices';
import { useSessionRecordings } from '../../hooks/useSessionRecordings';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { IncidentList } from './IncidentList';
import { describeChart, describeClosestSound, describeCoverage } from './reportTexts';
import { SessionChart } from './SessionChart';
import { SessionFacts } from './SessionFacts';
import { sumDurationsMs } from '../../core/sessions/period';

/** A touch reaches an incident within this share of the chart's width, about half a fingertip. */
const TOUCH_TOLERANCE_FRACTION = 0.08;

function findNearestIncident(
  incidents: readonly IncidentReport[],
  epochMs: number,
  toleranceMs: number,
): IncidentReport | undefined {
  const getDistanceMs = ({ startMs, endMs }: IncidentReport): number => Math.max(0, startMs - epochMs, epochMs - endMs);
  return incidents
    .filter((incident) => getDistanceMs(incident) <= toleranceMs)
    .sort((a, b) => getDistanceMs(a) - getDistanceMs(b))[0];
}

function SessionReport({ session }: { session: Session }): ReactElement {
  const navigation = useAppNavigation();
  const { sessions } = useServices();
  const feedback = useFeedback();
  const formatter = useDateFormatter();
  const recordings = useSessionRecordings(session.id);
  const { incidents, otherRecordings } = useMemo(
    () => createSessionReport(session, [...recordings].reverse()),
    [session, recordings],
  );
  const [sheet, setSheet] = useState<{ title: string; recordings: readonly Recording[] } | null>(null);

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () => (
        <IconButton
          icon={Share}
          label="Share noise diary"
          onPress={() => navigation.navigate('Diary', { sessionId: session.id })}
        />
      ),
    });
  }, [navigation, session.id]);

  function openIncident(incident: IncidentReport): void {
    const title = formatSessionPeriod(session, incident, formatter);
    const [firstRecording] = incident.recordings;
    if (incident.recordings.length > 1) {
      setSheet({ title, recordings: incident.recordings });
    } else if (firstRecording) {
      navigation.push('Detail', {
        recordingId: firstRecording.id,
        orderedIds: recordings.map(({ id }) => id).reverse(),
      });
    } else {
      const message = 'This sound has no recording. It fell between two recordings, or its recording was deleted.';
      void feedback.showDialog({ icon: AudioLines, title, message });
    }
  }

  function handleChartPress(epochMs: number): void {
    const incident = findNearestIncident(incidents, epochMs, getDurationMs(session) * TOUCH_TOLERANCE_FRACTION);
    if (incident) openIncident(incident);
  }

  async function deleteSession(): Promise<void> {
    const isConfirmed = await feedback.showDialog({
      icon: Trash,
      title: 'Delete this session?',
      message: 'Its chart and incidents are deleted. Its recordings stay in your Library.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await sessions.deleteSession(session.id);
    navigation.goBack();
  }

  return (
    <Screen
      largeTitle={getSessionTitle(session, formatter)}
      subtitle={`${formatSessionPeriod(session, session, formatter)} · ${describeCoverage(session)}`}
    >
      {isUnplannedStop(session.stopReason) && (
        <Banner title="Stopped early" description={STOP_REASON_TEXTS[session.stopReason]} />
      )}
      <Card>
        <Statistics
          statistics={[
            { label: 'Listening', value: formatDuration(getListenedMs(session) / 1000) },
            {
              label: 'Above trigger',
              value: formatDuration(
                sumDurationsMs(session.incidents.flatMap(({ noisePeriods }) => noisePeriods)) / 1000,
              ),
            },
            { label: 'Loudest', value: String(session.loudestMoment?.level ?? '–') },
          ]}
        />
        {getDurationMs(session) > 0 && (
          <SessionChart session={session} summary={describeChart(session, formatter)} onPress={handleChartPress} />
        )}
      </Card>
      {incidents.length > 0 ? (
        <IncidentList
          session={session}
          incidents={incidents}
          recordingCount={recordings.length}
          onPress={openIncident}
        />
      ) : (
        <Banner
          icon={MoonStar}
          title="Nothing set off the trigger"
          description={describeClosestSound(session, formatter)}
        />
      )}
      {otherRecordings.length > 0 && (
        <Section>
          <Row
            icon={Video}
            label="Other recordings"
            value={String(otherRecordings.length)}
            onPress={() => setSheet({ title: 'Other recordings', recordings: otherRecordings })}
          />
        </Section>
      )}
      <SessionFacts session={session} />
      <Section>
        <Row
          isDestructive
          icon={Trash}
          label="Delete session"
          onPress={() => feedback.reportFailure(deleteSession(), 'The session could not be deleted. Try again.')}
        />
      </Section>
      {sheet && (
        <Sheet hasOwnScrolling title={sheet.title} onClose={() => setSheet(null)}>
          <RecordingList recordings={sheet.recordings} onOpen={() => setSheet(null)} />
        </Sheet>
      )}
    </Screen>
  );
}

export function SessionReportScreen({ route }: ScreenProps<'SessionReport'>): ReactElement | null {
  const session = useStore(useServices().sessions.store, (state) =>
    state.sessions.find(({ id }) => id === route.params.sessionId),
  );
  return session ? <SessionReport session={session} /> : null;
}
