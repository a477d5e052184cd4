import NativeDateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import type { DateTimePickerProps } from '../../ports/views';

/** The compact iOS control. Android uses DateTimePicker.android.tsx. */
export function DateTimePicker({
  mode,
  value,
  accessibilityLabel,
  accentColor,
  colorScheme,
  onChange,
}: DateTimePickerProps): ReactElement {
  return (
    <NativeDateTimePicker
      display="compact"
      mode={mode}
      value={value}
      accessibilityLabel={accessibilityLabel}
      accentColor={accentColor}
      themeVariant={colorScheme}
      onValueChange={(_event, date) => onChange(date)}
    />
  );
}
