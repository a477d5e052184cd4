import NativeSlider from '@react-native-community/slider';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { clamp } from '../core/clamp';
import type { IntegerRange } from '../core/settings/settings';
import { useTheme } from '../theme/ThemeProvider';
import { SPACING, SPLIT_ROW, TOUCH_TARGET_SIZE_PT } from '../theme/tokens';
import { getAdjustableProps } from './adjustableProps';
import { Card } from './Card';
import { IconButton } from './IconButton';
import { SecondTapBlocker } from './SecondTapBlocker';
import { Text } from './Text';

interface SliderProps {
  label: string;
  value: number;
  valueText: string;
  range: IntegerRange;
  onChange: (value: number) => void;
}

/** A card with the platform's slider between buttons that step by 1. */
export function Slider({ label, value, valueText, range, onChange }: SliderProps): ReactElement {
  const { colors, colorScheme } = useTheme();

  function stepValue(direction: number): void {
    onChange(clamp(value + direction, range.min, range.max));
  }

  return (
    <Card style={styles.card}>
      <View style={SPLIT_ROW}>
        <Text>{label}</Text>
        <Text variant="heading" weight="bold" color="accentText" isTabular>
          {valueText}
        </Text>
      </View>
      <View style={styles.controls}>
        <IconButton
          icon={Minus}
          label={`Decrease ${label.toLowerCase()}`}
          color="text"
          isDisabled={value <= range.min}
          onPress={() => stepValue(-1)}
        />
        {/* The native slider would announce a percentage and step by a tenth of its range. */}
        <View style={styles.track} {...getAdjustableProps({ label, value, valueText, range, onStep: stepValue })}>
          <View aria-hidden>
            <SecondTapBlocker>
              <NativeSlider
                value={value}
                minimumValue={range.min}
                maximumValue={range.max}
                step={1}
                tapToSeek
                onValueChange={(nextValue) => onChange(Math.round(nextValue))}
                minimumTrackTintColor={colors.accent}
                maximumTrackTintColor={colors.chartBar}
                thumbTintColor={colorScheme === 'dark' ? colors.text : colors.accent}
                style={styles.slider}
              />
            </SecondTapBlocker>
          </View>
        </View>
        <IconButton
          icon={Plus}
          label={`Increase ${label.toLowerCase()}`}
          color="text"
          isDisabled={value >= range.max}
          onPress={() => stepValue(1)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: SPACING.md, paddingBottom: SPACING.xs },
  controls: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -SPACING.md },
  track: { flex: 1 },
  slider: { height: TOUCH_TARGET_SIZE_PT },
});
