import type { ReactElement } from 'react';
import { useServices } from '../hooks/useServices';
import type { DateTimePickerProps } from '../ports/views';
import { useTheme } from '../theme/ThemeProvider';
import { Row } from './Row';
import { SecondTapBlocker } from './SecondTapBlocker';

interface DateTimeRowProps extends Pick<DateTimePickerProps, 'mode' | 'wallClockMs' | 'valueLabel' | 'onChange'> {
  label: string;
}

/** A row that ends in the platform's date or time picker. */
export function DateTimeRow({ label, ...pickerProps }: DateTimeRowProps): ReactElement {
  const { DateTimePicker } = useServices().adapters.views;
  const { colors, colorScheme } = useTheme();
  return (
    <Row
      label={label}
      trailing={
        <SecondTapBlocker>
          <DateTimePicker
            accessibilityLabel={label}
            accentColor={colors.accentText}
            backgroundColor={colors.fill}
            colorScheme={colorScheme}
            {...pickerProps}
          />
        </SecondTapBlocker>
      }
    />
  );
}
