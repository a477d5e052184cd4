import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { SessionNoiseChart } from '../../../components/charts/SessionNoiseChart';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useCaptureSettings } from '../../../hooks/useCaptureSettings';
import { useSessionReport } from '../../../hooks/useReports';
import { useScaledWindowSize } from '../../../hooks/useScaledWindowSize';
import { useAppNavigation } from '../../../navigation/routes';
import { useTheme } from '../../../theme/ThemeProvider';
import { SPACING } from '../../../theme/tokens';
import { meterStyles } from '../meter/meterStyles';
import { getSessionProgress } from './sessionProgress';

/** In a lower window the chart shrinks, so that a notice fits above the card. */
const MIN_FULL_SIZE_HEIGHT_PT = 600;

/** The running session's noise so far. It opens the report. */
export function TonightCard({ sessionId }: { sessionId: string }): ReactElement | null {
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const settings = useCaptureSettings();
  const isCompact = useScaledWindowSize().height < MIN_FULL_SIZE_HEIGHT_PT;
  const report = useSessionReport(sessionId);
  if (!report) return null;

  const { title, noiseText, period } = getSessionProgress(report, settings);
  return (
    <Touchable label={`${title}, ${noiseText}`} onPress={() => navigation.navigate('SessionReport', { sessionId })}>
      <Card style={styles.card}>
        <View style={meterStyles.header}>
          <Text weight="semibold">{title}</Text>
          <View style={meterStyles.link}>
            <Text variant="caption" color="textSecondary" isTabular>
              {noiseText}
            </Text>
            <ChevronRight size={16} color={colors.textSecondary} />
          </View>
        </View>
        <SessionNoiseChart report={report} period={period} height={isCompact ? 20 : 44} />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.sm, paddingVertical: SPACING.md } });
