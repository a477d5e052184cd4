import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { LevelBars, type LevelBar } from '../../components/LevelBars';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { describeIncidentCount, formatSessionPeriod, getSessionTitle } from '../../core/format/sessionText';
import { getDurationMs } from '../../core/sessions/period';
import { getSessionTime, isUnplannedStop, type Session } from '../../core/sessions/session';
import { doPeriodsOverlap } from '../../core/export/diary/diarySessionReport';
import { getLocalDayIndex } from '../../core/time/zonedTime';
import { useDateFormatter, useTodayIndex } from '../../hooks/useDateFormatter';
import { useTheme } from '../../theme/ThemeProvider';
import { SPACING } from '../../theme/tokens';
import { useAppNavigation } from '../../navigation/routes';

const BAR_COUNT = 56;
const MIN_INCIDENT_HEIGHT_PERCENT = 40;

/** Marks when the incidents happened. It needs only the row, so a list loads no level history. */
function createTimelineBars(session: Session): LevelBar[] {
  const barDurationMs = getDurationMs(session) / BAR_COUNT;
  return Array.from({ length: BAR_COUNT }, (_, index) => {
    const startMs = session.startMs + index * barDurationMs;
    const incident = session.incidents.find((candidate) =>
      doPeriodsOverlap(candidate, { startMs, endMs: startMs + barDurationMs }),
    );
    return {
      heightPercent: incident ? Math.max(MIN_INCIDENT_HEIGHT_PERCENT, incident.peak?.level ?? 0) : 0,
      isHighlighted: incident !== undefined,
    };
  });
}

export function SessionRow({ session }: { session: Session }): ReactElement {
  const navigation = useAppNavigation();
  const { colors } = useTheme();
  const formatter = useDateFormatter();
  const title = getSessionTitle(session, formatter);
  const dateText = formatter.formatRelativeDate(
    getLocalDayIndex(getSessionTime(session, session.startMs)),
    useTodayIndex(),
  );
  const timeText = `${dateText} · ${formatSessionPeriod(session, session, formatter)}`;
  const incidentText = describeIncidentCount(session);
  const hasStoppedEarly = isUnplannedStop(session.stopReason);

  return (
    <Touchable
      label={`${title}, ${timeText}, ${incidentText}${hasStoppedEarly ? ', stopped early' : ''}`}
      onPress={() => navigation.navigate('SessionReport', { sessionId: session.id })}
      style={styles.row}
    >
      <Card style={styles.card}>
        <View style={styles.titleLine}>
          <Text weight="semibold" style={styles.title}>
            {title}
          </Text>
          <Text variant="callout" color="textSecondary">
            {incidentText}
          </Text>
          <ChevronRight size={18} color={colors.textSecondary} />
        </View>
        <Text variant="caption" color="textSecondary" style={styles.times}>
          {timeText}
          {hasStoppedEarly && (
            <Text variant="caption" weight="semibold" color="accentText">
              {'  Stopped\u00a0early'}
            </Text>
          )}
        </Text>
        <LevelBars bars={createTimelineBars(session)} height={24} alignment="center" />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: SPACING.sm },
  card: { gap: 0, paddingVertical: SPACING.md },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.xs,
    marginRight: -SPACING.xs,
  },
  title: { flexGrow: 1 },
  times: { marginBottom: SPACING.xs },
});
