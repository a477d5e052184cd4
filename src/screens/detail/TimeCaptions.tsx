import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Text, type TextProps } from '../../components/Text';
import { formatDuration, formatTimer } from '../../core/format/quantities';
import { isSoundMissing, type Recording } from '../../core/library/recording';
import type { Player, PlayerState } from '../../core/playback/player';
import { useIsCaptureActive } from '../../hooks/useCaptureSettings';
import { SPACING, type ColorName } from '../../theme/tokens';
import { MAX_CONTROL_FONT_SCALE } from './controlFontScale';

const MIN_DESCRIBED_PRE_ROLL_SEC = 0.5;

function describeStart(recording: Recording): string {
  const { trigger, preRollSec } = recording;
  if (isSoundMissing(recording)) return 'No sound was recorded';
  if (trigger !== 'sound' || preRollSec < MIN_DESCRIBED_PRE_ROLL_SEC) return '';
  return `Starts ${formatDuration(preRollSec)} before the sound`;
}

/** `0:07`. A paused video has hundredths, `0:07.13`, which tell its frames apart. */
function formatPosition({ recording, status, timeSec }: PlayerState): string {
  if (recording?.kind !== 'video' || status !== 'paused') return formatTimer(timeSec);
  const centiseconds = Math.round(timeSec * 100);
  return `${formatTimer(Math.floor(centiseconds / 100))}.${String(centiseconds % 100).padStart(2, '0')}`;
}

interface TimeCaptionsProps {
  recording: Recording;
  player: Player;
  color: ColorName;
}

/** The line under the scrubber. */
export function TimeCaptions({ recording, player, color }: TimeCaptionsProps): ReactElement {
  const positionText = useStore(player.store, formatPosition);
  const isListening = useIsCaptureActive();
  const textProps: TextProps = {
    variant: 'caption',
    color,
    isTabular: true,
    maxFontSizeMultiplier: MAX_CONTROL_FONT_SCALE,
  };
  return (
    <View style={styles.row}>
      <Text {...textProps} style={styles.time}>
        {positionText}
      </Text>
      <Text {...textProps} isCentered style={styles.description}>
        {isListening ? 'Playing pauses listening' : describeStart(recording)}
      </Text>
      <Text {...textProps} style={[styles.time, styles.duration]}>
        {formatTimer(recording.durationSec ?? 0)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.xs, paddingVertical: SPACING.sm },
  time: { flexShrink: 0, minWidth: 50 },
  description: { flex: 1 },
  duration: { textAlign: 'right' },
});
