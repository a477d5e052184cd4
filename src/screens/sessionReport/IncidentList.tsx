import AudioLines from 'lucide-react-native/icons/audio-lines';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListHeading } from '../../components/ListHeading';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { Thumbnail } from '../../components/Thumbnail';
import { formatCount, formatDuration } from '../../core/format/quantities';
import { formatSessionPeriod } from '../../core/format/sessionText';
import { getDurationMs, type Session } from '../../core/sessions/session';
import type { IncidentReport } from '../../core/sessions/sessionReport';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useTheme } from '../../theme/ThemeProvider';
import { SPACING } from '../../theme/tokens';

function describeIncident(incident: IncidentReport): string {
  const recordingCount = incident.recordings.length;
  const parts = [
    formatDuration(getDurationMs(incident) / 1000),
    recordingCount === 0 && 'no recording',
    recordingCount > 1 && formatCount(recordingCount, 'recording'),
    incident.peakLevel > 0 ? `peak ${incident.peakLevel}` : 'faint',
  ];
  return parts.filter(Boolean).join(' · ');
}

interface IncidentListProps {
  session: Session;
  incidents: readonly IncidentReport[];
  recordingCount: number;
  onPress: (incident: IncidentReport) => void;
}

export function IncidentList({ session, incidents, recordingCount, onPress }: IncidentListProps): ReactElement {
  const { colors } = useTheme();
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
              leading={
                <Thumbnail recording={firstRecording}>
                  {!firstRecording && <AudioLines size={20} color={colors.textSecondary} />}
                </Thumbnail>
              }
              label={formatSessionPeriod(session, incident, formatter)}
              description={describeIncident(incident)}
              onPress={firstRecording && (() => onPress(incident))}
            />
          );
        })}
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: SPACING.xs, marginTop: -SPACING.sm } });
