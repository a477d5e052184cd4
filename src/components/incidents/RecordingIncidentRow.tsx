import ListPlus from 'lucide-react-native/icons/list-plus';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import { useMemo, type ReactElement } from 'react';
import { describeIncident } from '../../core/format/noiseText';
import { formatSessionPeriod } from '../../core/format/sessionText';
import type { Recording } from '../../core/library/recording';
import { createIncidentFinder } from '../../core/sessions/incidentRecordings';
import { findRecordingSessions } from '../../core/sessions/sessionReport';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useOpenAddedIncident } from '../../hooks/useOpenAddedIncident';
import { useAllSessions } from '../../hooks/useReports';
import { useServices } from '../../hooks/useServices';
import { useAppNavigation } from '../../navigation/routes';
import { Row } from '../Row';

/** A line of a `Section` that opens the recording's incident, or adds one if it has none. */
export function RecordingIncidentRow({ recording }: { recording: Recording }): ReactElement {
  const navigation = useAppNavigation();
  const { incidents } = useServices();
  const formatter = useDateFormatter();
  const openAddedIncident = useOpenAddedIncident();
  const sessions = useAllSessions();
  const [match] = useMemo(
    () =>
      findRecordingSessions([recording], sessions).flatMap((session) =>
        createIncidentFinder(session)(recording).map((incident) => ({ session, incident })),
      ),
    [recording, sessions],
  );

  if (!match) {
    return (
      <Row
        icon={ListPlus}
        label="Add as an incident"
        description="Counts it in reports and the noise diary"
        onPress={() => openAddedIncident(incidents.addRecordingIncident(recording))}
      />
    );
  }
  const { session, incident } = match;
  const summary = incident.isExcluded ? 'Left out' : describeIncident(incident);
  return (
    <Row
      icon={NotebookText}
      label="Incident"
      description={`${formatSessionPeriod(session, incident, formatter)} · ${summary}`}
      onPress={() => navigation.navigate('Incident', { sessionId: session.id, incidentId: incident.id })}
    />
  );
}
