import AudioLines from 'lucide-react-native/icons/audio-lines';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListHeading } from '../../components/ListHeading';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { Thumbnail } from '../../components/Thumbnail';
import { formatCount } from '../../core/format/quantities';
import { describeIncident, formatSessionPeriod } from '../../core/format/sessionText';
import { getDurationMs } from '../../core/sessions/period';
import type { Session } from '../../core/sessions/session';
import type { IncidentReport } from '../../core/export/diary/diarySessionReport';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { SPACING } from '../../theme/tokens';

interface IncidentListProps {
  session: Session;
  incidents: readonly IncidentReport[];
  recordingCount: number;
  onPress: (incident: IncidentReport) => void;
}

export function IncidentList({ session, incidents, recordingCount, onPress }: IncidentListProps): ReactElement {
  const formatter = useDateFormatter();
  return (
    <View style={styles.list}>
      <ListHeading title={formatCount(incidents.length, 'incident')} recordingCount={recordingCount} />
      <Section>
        {incidents.map((incident) => {
          const [firstRecording] = incident.recordings;
          return (
            <Row
              key={incident.startMs}
              leading={<Thumbnail recording={firstRecording} emptyIcon={AudioLines} />}
              label={formatSessionPeriod(session, incident, formatter)}
              description={describeIncident(
                getDurationMs(incident) / 1000,
                incident.recordings.length,
                incident.peak?.level ?? null,
              )}
              onPress={firstRecording && (() => onPress(incident))}
            />
          );
        })}
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: SPACING.xs, marginTop: -SPACING.sm } });
