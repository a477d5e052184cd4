import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DAY_MS } from '../core/time/units';
import type { DayRange } from '../core/time/zonedTime';
import { useDateFormatter, useTodayIndex } from '../hooks/useDateFormatter';
import { SPACING } from '../theme/tokens';
import { Chip, ChipGroup } from './Chip';
import { DateTimeRow } from './DateTimeRow';
import { Section } from './Section';

const PRESETS = [
  { label: 'Today', dayCount: 1 },
  { label: '7 days', dayCount: 7 },
  { label: '14 days', dayCount: 14 },
  { label: '30 days', dayCount: 30 },
];

export function getRecentDayRange(lastDayIndex: number, dayCount: number): DayRange {
  return { firstDayIndex: lastDayIndex - dayCount + 1, lastDayIndex };
}

interface DayRowProps {
  label: string;
  dayIndex: number;
  onChange: (dayIndex: number) => void;
}

function DayRow({ label, dayIndex, onChange }: DayRowProps): ReactElement {
  return (
    <DateTimeRow
      mode="date"
      label={label}
      wallClockMs={dayIndex * DAY_MS}
      valueLabel={useDateFormatter().formatFullDate(dayIndex)}
      onChange={(wallClockMs) => onChange(Math.floor(wallClockMs / DAY_MS))}
    />
  );
}

/** Moving one end past the other takes the other along. */
export function DayRangePicker({
  range,
  onChange,
}: {
  range: DayRange;
  onChange: (range: DayRange) => void;
}): ReactElement {
  const todayIndex = useTodayIndex();
  const { firstDayIndex, lastDayIndex } = range;
  return (
    <View style={styles.picker}>
      <ChipGroup>
        {PRESETS.map(({ label, dayCount }) => (
          <Chip
            key={label}
            label={label}
            isSelected={lastDayIndex === todayIndex && lastDayIndex - firstDayIndex + 1 === dayCount}
            onPress={() => onChange(getRecentDayRange(todayIndex, dayCount))}
          />
        ))}
      </ChipGroup>
      <Section>
        <DayRow
          label="From"
          dayIndex={firstDayIndex}
          onChange={(index) => onChange({ firstDayIndex: index, lastDayIndex: Math.max(index, lastDayIndex) })}
        />
        <DayRow
          label="To"
          dayIndex={lastDayIndex}
          onChange={(index) => onChange({ firstDayIndex: Math.min(index, firstDayIndex), lastDayIndex: index })}
        />
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({ picker: { gap: SPACING.sm } });
