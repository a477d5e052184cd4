import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Chip } from '../../components/Chip';
import { Text } from '../../components/Text';
import { findFixedLevelProblem, type Calibration, type FixedLevelProblem } from '../../core/audio/calibration';
import type { TriggerConfig } from '../../core/audio/trigger';
import { describeMeterValue, getMeterValue } from '../../core/format/meterText';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useScaledWindowSize } from '../../hooks/useScaledWindowSize';
import type { Observable } from '../../ports/observable';
import { EQUAL_COLUMN, SPACING, TOUCH_TARGET_SIZE_PT } from '../../theme/tokens';

const HINTS: Record<TriggerConfig['mode'], string> = {
  level: 'Stay quiet for a moment, then tap Suggest',
  adaptive: 'above the background. Try a knock.',
};

const PROBLEM_TEXTS: Record<FixedLevelProblem, string> = {
  belowBackground: 'The trigger is under the background, so it would record without end. Raise it, or tap Suggest.',
  tooBrief: 'That sound was too brief for a fixed level.',
  belowScale: 'It is too quiet here for a fixed level.',
  unsteady: 'The noise is too uneven for a fixed level.',
};

/** In a narrower window, the button is under the problem's text. */
const MIN_ROW_WIDTH_PT = 300;

interface LiveLevelProps {
  store: Observable<Calibration>;
  config: TriggerConfig;
  isCompact: boolean;
  onSelectAutomatic: () => void;
}

/**
 * The current reading above a hint, which a problem replaces so that the layout never shifts during a drag of the
 * slider.
 */
export function LiveLevel({ store, config, isCompact, onSelectAutomatic }: LiveLevelProps): ReactElement {
  const value = useStore(store, ({ readings }) => getMeterValue(readings.at(-1), config.mode));
  const problem = useStore(store, (calibration) =>
    config.mode === 'level' ? findFixedLevelProblem(calibration, config.threshold) : null,
  );
  useAnnouncement(problem && PROBLEM_TEXTS[problem]);
  const showsAutomaticAction = problem !== null && problem !== 'belowBackground';
  const isRow = useScaledWindowSize().width >= MIN_ROW_WIDTH_PT && showsAutomaticAction;

  return (
    <View style={isCompact && styles.compact}>
      <View accessible aria-label={describeMeterValue(value, config.mode)} style={styles.readout}>
        <View style={EQUAL_COLUMN} />
        <Text variant={isCompact ? 'title' : 'display'} isTabular>
          {value}
        </Text>
        <Text variant="heading" color="textSecondary" style={EQUAL_COLUMN}>
          {config.mode === 'adaptive' && 'dB'}
        </Text>
      </View>
      <View style={[config.mode === 'level' && styles.problemArea, isRow && styles.row]}>
        <Text
          variant={isCompact ? 'caption' : 'callout'}
          color={problem ? 'accentText' : 'textSecondary'}
          weight={problem ? 'semibold' : undefined}
          isCentered={!isRow}
        >
          {problem ? PROBLEM_TEXTS[problem] : HINTS[config.mode]}
        </Text>
        {showsAutomaticAction && (
          <View>
            <Chip label="Use Automatic" onPress={onSelectAutomatic} />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  compact: { marginVertical: -SPACING.xs },
  readout: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.xs },
  row: { flexDirection: 'row' },
  problemArea: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: TOUCH_TARGET_SIZE_PT,
  },
});
