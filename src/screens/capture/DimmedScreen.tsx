import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { formatCount } from '../../core/format/quantities';
import { getDeviceTime } from '../../core/time/zonedTime';
import { useContentInsets } from '../../hooks/useContentInsets';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useServices } from '../../hooks/useServices';
import { useSessionRecordings } from '../../hooks/useSessionRecordings';
import { MEDIA_COLORS, SPACING } from '../../theme/tokens';
import { TriggerWaveform } from './meter/TriggerWaveform';
import { useCaptureStatus, useConditionTitle } from './status/useCaptureStatus';

function TimeAndStatus({ recordingCount }: { recordingCount: number }): ReactElement {
  const { clock } = useServices().adapters;
  const { name, icon: Icon, tone } = useCaptureStatus();
  const conditionTitle = useConditionTitle();
  const isRecording = tone === 'recording';
  return (
    <>
      <Text variant="display" isTabular style={styles.time}>
        {useDateFormatter().formatTime(getDeviceTime(clock.getEpochMs()))}
      </Text>
      <View style={styles.status}>
        <Icon
          size={isRecording ? 11 : 15}
          color={MEDIA_COLORS.dimmedAccent}
          fill={isRecording ? MEDIA_COLORS.dimmedAccent : 'none'}
        />
        <Text variant="callout" style={styles.statusText}>
          {recordingCount > 0 && !isRecording ? `${name} · ${formatCount(recordingCount, 'recording')}` : name}
        </Text>
      </View>
      {conditionTitle && (
        <Text variant="callout" isCentered style={styles.statusText}>
          {conditionTitle}
        </Text>
      )}
    </>
  );
}

/** Covers every control, so that the first tap only wakes the screen. */
export function DimmedScreen({ sessionId }: { sessionId: string }): ReactElement {
  const { screenDimmer } = useServices();
  return (
    <Pressable
      role="button"
      aria-label="Wake the screen"
      onPress={screenDimmer.wakeScreen}
      style={[styles.screen, useContentInsets()]}
    >
      <View style={styles.content}>
        <TimeAndStatus recordingCount={useSessionRecordings(sessionId).length} />
        <View style={styles.levels}>
          <TriggerWaveform height={72} color={MEDIA_COLORS.dimmedBar} highlightColor={MEDIA_COLORS.dimmedAccent} />
        </View>
      </View>
      <Text variant="caption" style={styles.hint}>
        Tap to wake
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  screen: { ...StyleSheet.absoluteFill, alignItems: 'center', backgroundColor: MEDIA_COLORS.black },
  content: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
  time: { fontSize: 56, color: MEDIA_COLORS.dimmedAccent },
  status: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  statusText: { color: MEDIA_COLORS.dimmedAccent },
  levels: { width: 220, marginTop: SPACING.md },
  hint: { marginBottom: SPACING.lg, color: MEDIA_COLORS.dimmedText },
});
