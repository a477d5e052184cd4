import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipGroup } from '../../components/Chip';
import { Slider } from '../../components/Slider';
import { Text } from '../../components/Text';
import type { IntegerRange } from '../../core/settings/settings';
import { SPACING } from '../../theme/tokens';

interface NumberPickerProps {
  label: string;
  value: number;
  range: IntegerRange;
  presets: readonly number[];
  footnote: string;
  formatValue: (value: number) => string;
  onChange: (value: number) => void;
}

/** A chip for each of `presets`, and a slider for any other value in `range`. */
export function NumberPicker({ presets, footnote, formatValue, ...sliderProps }: NumberPickerProps): ReactElement {
  const { value, onChange } = sliderProps;
  return (
    <View style={styles.picker}>
      <Slider valueText={formatValue(value)} {...sliderProps} />
      <ChipGroup>
        {presets.map((preset) => (
          <Chip
            key={preset}
            label={formatValue(preset)}
            isSelected={preset === value}
            onPress={() => onChange(preset)}
          />
        ))}
      </ChipGroup>
      <Text variant="caption" color="textSecondary" style={styles.footnote}>
        {footnote}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ picker: { gap: SPACING.sm }, footnote: { paddingHorizontal: SPACING.lg } });
