import NativeDateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import type { DateTimePickerProps } from '../../ports/views';

/** The compact iOS control. Android uses DateTimePicker.android.tsx. */
export function DateTimePicker({
  mode,
  wallClockMs,
  accessibilityLabel,
  accentColor,
  colorScheme,
  onChange,
}: DateTimePickerProps): ReactElement {
  return (
    <NativeDateTimePicker
      display="compact"
      mode={mode}
      // The native view ignores a prop that equals its default, which for the date is 0.
      value={new Date(wallClockMs || 1)}
      timeZoneName="GMT"
      accessibilityLabel={accessibilityLabel}
      accentColor={accentColor}
      themeVariant={colorScheme}
      onValueChange={(_event, date) => onChange(date.getTime())}
    />
  );
}
