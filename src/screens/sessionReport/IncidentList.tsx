import AudioLines from 'lucide-react-native/icons/audio-lines';
import EyeOff from 'lucide-react-native/icons/eye-off';
import PenLine from 'lucide-react-native/icons/pen-line';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { AddIncidentSheet } from '../../components/incidents/AddIncidentSheet';
import { PagedSection } from '../../components/PagedSection';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { Thumbnail } from '../../components/Thumbnail';
import { Touchable } from '../../components/Touchable';
import { describeIncident } from '../../core/format/noiseText';
import { formatCount } from '../../core/format/quantities';
import { formatSessionPeriod } from '../../core/format/sessionText';
import { findVisibleThumbnailPath } from '../../core/library/recording';
import { isMeasured } from '../../core/sessions/incident';
import { listAllIncidents, type IncidentReport, type SessionReport } from '../../core/sessions/sessionReport';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useIncidentActions, type IncidentActions } from '../../hooks/useIncidentActions';
import { useScaledWindowSize } from '../../hooks/useScaledWindowSize';
import { SPACING } from '../../theme/tokens';

const INITIAL_ROW_COUNT = 20;
/** In a narrower window, Undo is under the texts of its row. */
const MIN_ROW_WIDTH_PT = 240;

interface IncidentRowProps {
  incident: IncidentReport;
  periodText: string;
  actions: IncidentActions;
}

function CountedRow({ incident, periodText, actions }: IncidentRowProps): ReactElement {
  const { type, recordings } = incident;
  return (
    <Row
      leading={
        <Thumbnail
          recording={recordings.find(findVisibleThumbnailPath)}
          tag={type ?? undefined}
          emptyIcon={isMeasured(incident) ? AudioLines : PenLine}
        />
      }
      label={type ? `${periodText} · ${type.name}` : periodText}
      description={describeIncident(incident)}
      onPress={() => actions.openIncident(incident)}
    />
  );
}

function ExcludedRow({ incident, periodText, actions }: IncidentRowProps): ReactElement {
  const label = `${periodText} · Left out`;
  const isRow = useScaledWindowSize().width >= MIN_ROW_WIDTH_PT;
  return (
    <View style={isRow && styles.excludedRow}>
      <Touchable label={label} onPress={() => actions.openIncident(incident)} style={styles.excludedContent}>
        <Thumbnail recording={undefined} emptyIcon={EyeOff} />
        <View style={styles.excludedTexts}>
          <Text weight="semibold" color="textSecondary">
            {label}
          </Text>
          <Text variant="caption" color="textSecondary">
            Not in totals or the diary
          </Text>
        </View>
      </Touchable>
      <Button variant="plain" label="Undo" onPress={() => actions.editIncident(incident, { isExcluded: false })} />
    </View>
  );
}

export function IncidentList({ report }: { report: SessionReport }): ReactElement {
  const { session, incidents } = report;
  const formatter = useDateFormatter();
  const actions = useIncidentActions(session);
  const [isAdding, setIsAdding] = useState(false);

  function renderRow(incident: IncidentReport): ReactElement {
    const IncidentRow = incident.isExcluded ? ExcludedRow : CountedRow;
    // Undo leaves space for the start time only.
    const period = incident.isExcluded ? { ...incident, endMs: incident.startMs } : incident;
    const periodText = formatSessionPeriod(session, period, formatter);
    return <IncidentRow key={incident.id} incident={incident} periodText={periodText} actions={actions} />;
  }

  return (
    <View>
      <View style={styles.heading}>
        <Text variant="heading" role="heading" style={styles.title}>
          {incidents.length === 0 ? 'No incidents' : formatCount(incidents.length, 'incident')}
        </Text>
        <IconButton icon={Plus} label="Add an incident" onPress={() => setIsAdding(true)} />
      </View>
      <PagedSection items={listAllIncidents(report)} initialRowCount={INITIAL_ROW_COUNT} renderRow={renderRow} />
      {isAdding && <AddIncidentSheet session={session} onClose={() => setIsAdding(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', marginTop: -SPACING.sm },
  title: { paddingVertical: SPACING.sm },
  excludedRow: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.xs },
  excludedContent: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  excludedTexts: { flex: 1, paddingVertical: 2 },
});
