import EyeOff from 'lucide-react-native/icons/eye-off';
import Play from 'lucide-react-native/icons/play';
import Trash from 'lucide-react-native/icons/trash';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { PagedSection } from '../../components/PagedSection';
import { CompactRecordingRow } from '../../components/RecordingList';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { formatCount } from '../../core/format/quantities';
import { formatSessionDateAndPeriod, RESTRICTION_REASON_TEXTS } from '../../core/format/sessionText';
import { isMeasured } from '../../core/sessions/incident';
import { getOverlapMs } from '../../core/sessions/period';
import type { Session } from '../../core/sessions/session';
import { listAllIncidents, type IncidentReport } from '../../core/sessions/sessionReport';
import { useDateFormatter, useTodayIndex } from '../../hooks/useDateFormatter';
import { useFeedback, type DialogOptions } from '../../hooks/useFeedback';
import { useGoBackWhen } from '../../hooks/useGoBackWhen';
import { hasPlaybackFile, useIncidentActions } from '../../hooks/useIncidentActions';
import { useSessionReport } from '../../hooks/useReports';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/routes';
import { EQUAL_COLUMN, SPACING } from '../../theme/tokens';
import { IncidentTextChips } from './IncidentTextChips';
import { IncidentCard } from './IncidentCard';
import { TypeField } from './TypeField';

const INITIAL_RECORDING_COUNT = 3;

const DELETE_DIALOG: DialogOptions = {
  icon: Trash,
  title: 'Delete this incident?',
  message: 'It is removed from reports and the diary. Any recordings stay in your Library.',
  confirmLabel: 'Delete',
  isDestructive: true,
};

interface IncidentProps {
  session: Session;
  incident: IncidentReport;
}

function describeNoRecordingsCause({ session, incident }: IncidentProps): string {
  const restriction = session.restrictions.find(
    (candidate) => candidate.reason !== 'cameraFailed' && getOverlapMs(candidate, incident) > 0,
  );
  if (restriction) return RESTRICTION_REASON_TEXTS[restriction.reason];
  return session.stopReason === null
    ? 'A recording appears here once it is saved.'
    : 'They were deleted, or none was made.';
}

function Footer({ session, incident }: IncidentProps): ReactElement {
  const actions = useIncidentActions(session);
  const { isExcluded, recordings } = incident;
  return (
    <View style={styles.footer}>
      <Button
        variant="secondary"
        icon={isExcluded ? Undo : EyeOff}
        label={isExcluded ? 'Undo' : 'Leave out'}
        onPress={() => actions.editIncident(incident, { isExcluded: !isExcluded })}
        style={styles.footerButton}
      />
      {recordings.some(hasPlaybackFile) && (
        <Button
          icon={Play}
          isIconFilled
          label={recordings.length > 1 ? 'Play all' : 'Play'}
          onPress={() => actions.playAll(recordings)}
          style={styles.footerButton}
        />
      )}
    </View>
  );
}

function IncidentContent({ session, incident }: IncidentProps): ReactElement {
  const { incidents } = useServices();
  const feedback = useFeedback();
  const actions = useIncidentActions(session);
  const subtitle = formatSessionDateAndPeriod(session, incident, useDateFormatter(), useTodayIndex());
  const incidentKey = { sessionId: session.id, incidentId: incident.id };
  const { recordings } = incident;

  async function deleteIncident(): Promise<void> {
    if (await feedback.showDialog(DELETE_DIALOG)) await incidents.deleteAddedIncident(incidentKey);
  }

  return (
    <Screen
      largeTitle={incident.type?.name ?? 'Incident'}
      subtitle={subtitle}
      footer={<Footer session={session} incident={incident} />}
    >
      {incident.isExcluded && (
        <Banner icon={EyeOff} title="Left out" description="This incident is in no total, chart or diary." />
      )}
      <IncidentCard session={session} incident={incident} />
      <PagedSection
        title={formatCount(recordings.length, 'recording')}
        items={recordings}
        initialRowCount={INITIAL_RECORDING_COUNT}
        renderRow={(recording) => (
          <CompactRecordingRow
            key={recording.id}
            recording={recording}
            onPress={() => actions.openRecording(recording, recordings)}
          />
        )}
      />
      {recordings.length === 0 && isMeasured(incident) && (
        <Section>
          <Row label="No recordings" description={describeNoRecordingsCause({ session, incident })} />
        </Section>
      )}
      <Section title="For the noise diary">
        <TypeField incident={incident} onChange={(chosenTagId) => actions.editIncident(incident, { chosenTagId })} />
        <IncidentTextChips incidentKey={incidentKey} field="room" value={incident.room} />
        <IncidentTextChips incidentKey={incidentKey} field="effect" value={incident.effect} />
      </Section>
      {!isMeasured(incident) && (
        <Section>
          <Row
            isDestructive
            icon={Trash}
            label="Delete incident"
            onPress={() => feedback.reportFailure(deleteIncident(), 'The incident could not be deleted. Try again.')}
          />
        </Section>
      )}
    </Screen>
  );
}

export function IncidentScreen({ route }: ScreenProps<'Incident'>): ReactElement | null {
  const report = useSessionReport(route.params.sessionId);
  const incident = report && listAllIncidents(report).find(({ id }) => id === route.params.incidentId);
  useGoBackWhen(incident === undefined);
  return incident ? <IncidentContent key={incident.id} session={report.session} incident={incident} /> : null;
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', gap: SPACING.sm },
  footerButton: { ...EQUAL_COLUMN, paddingHorizontal: SPACING.md },
});
