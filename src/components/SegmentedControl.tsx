import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, useTheme } from '../theme/ThemeProvider';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE_PT } from '../theme/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** At this size the longest label still fits its segment on a 320 pt phone. */
const MAX_FONT_SCALE = 1.4;

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
}

export interface OptionsProps<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({ options, value, onChange }: OptionsProps<Value>): ReactElement {
  const styles = useStyles();
  const hasLargeText = useTheme().systemFontScale > 1;
  return (
    <View role="radiogroup" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.target, hasLargeText ? styles.proportionalTarget : styles.equalTarget]}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <Text
                variant="callout"
                weight="semibold"
                color={isSelected ? 'text' : 'textSecondary'}
                isCentered
                maxFontSizeMultiplier={MAX_FONT_SCALE}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const SEGMENT_INSET_PT = 3;

const useStyles = createThemedStyles((colors) => ({
  track: { flexDirection: 'row', borderRadius: RADIUS.control, backgroundColor: colors.fill },
  target: { minHeight: TOUCH_TARGET_SIZE_PT, padding: SEGMENT_INSET_PT },
  equalTarget: { flex: 1 },
  // Gives a longer label more of the width.
  proportionalTarget: { flexGrow: 1, flexShrink: 1 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: SPACING.xs,
    borderRadius: RADIUS.control - SEGMENT_INSET_PT,
  },
  selectedSegment: { backgroundColor: colors.raisedFill },
}));
