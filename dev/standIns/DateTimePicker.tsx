import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import type { ReactElement } from 'react';
import type { DateTimePickerProps } from '../../src/ports/views';

const INPUT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

export function DateTimePicker({
  mode,
  value,
  accessibilityLabel,
  accentColor,
  backgroundColor,
  colorScheme,
  onChange,
}: DateTimePickerProps): ReactElement {
  function handleChange(text: string): void {
    const date = parse(text, INPUT_FORMATS[mode], value);
    if (isValid(date)) onChange(date);
  }

  return (
    <input
      type={mode}
      aria-label={accessibilityLabel}
      value={format(value, INPUT_FORMATS[mode])}
      onChange={(event) => handleChange(event.target.value)}
      style={{
        minHeight: 36,
        padding: '0 10px',
        border: 0,
        borderRadius: 8,
        fontSize: 16,
        accentColor,
        backgroundColor,
        colorScheme,
      }}
    />
  );
}
