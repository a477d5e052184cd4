import type { ReactElement } from 'react';
import type { DateTimePickerProps } from '../../src/ports/views';

export function DateTimePicker({
  mode,
  wallClockMs,
  accessibilityLabel,
  accentColor,
  backgroundColor,
  colorScheme,
  onChange,
}: DateTimePickerProps): ReactElement {
  const [dateText, timeText] = new Date(wallClockMs).toISOString().slice(0, 16).split('T');

  function handleChange(text: string): void {
    const pickedMs = Date.parse(mode === 'date' ? `${text}T${timeText}Z` : `${dateText}T${text}Z`);
    if (!Number.isNaN(pickedMs)) onChange(pickedMs);
  }

  return (
    <input
      type={mode}
      aria-label={accessibilityLabel}
      value={mode === 'date' ? dateText : timeText}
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
