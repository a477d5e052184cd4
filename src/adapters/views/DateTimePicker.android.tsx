import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Text } from 'react-native';
import type { DateTimePickerProps } from '../../ports/views';
import { logError } from '../logError';
import { readRegionalSettings } from '../regionalSettings';

/** Android's pickers are dialogs, so this draws the button that opens one. */
export function DateTimePicker({
  mode,
  wallClockMs,
  valueLabel,
  accessibilityLabel,
  accentColor,
  backgroundColor,
  onChange,
}: DateTimePickerProps): ReactElement {
  function openDialog(): void {
    DateTimePickerAndroid.open({
      mode,
      value: new Date(wallClockMs),
      timeZoneName: 'GMT',
      is24Hour: readRegionalSettings().uses24HourClock,
      positiveButton: { textColor: accentColor },
      negativeButton: { textColor: accentColor },
      onValueChange: (_event, date) => onChange(date.getTime()),
      onError: (error) => logError('Opening the date and time picker failed', error),
    });
  }

  return (
    <Pressable
      accessibilityRole="button"
      accessibilityLabel={accessibilityLabel}
      accessibilityValue={{ text: valueLabel }}
      style={({ pressed }) => [styles.button, { backgroundColor }, pressed && styles.pressed]}
      onPress={openDialog}
    >
      <Text style={[styles.label, { color: accentColor }]}>{valueLabel}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: 44, justifyContent: 'center', paddingHorizontal: 12, borderRadius: 12 },
  pressed: { opacity: 0.6 },
  label: { fontSize: 17, fontVariant: ['tabular-nums'] },
});
