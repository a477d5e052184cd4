import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getNightIndex } from '../core/time/night';
import { DAY_MS } from '../core/time/units';
import { getDeviceTime, type DayRange } from '../core/time/zonedTime';
import { useDateFormatter, useTodayIndex } from '../hooks/useDateFormatter';
import { useServices } from '../hooks/useServices';
import { SPACING } from '../theme/tokens';
import { Chip, ChipGroup } from './Chip';
import { DateTimeRow } from './DateTimeRow';
import { Section } from './Section';

const PRESET_DAY_COUNTS = [7, 14, 30];

export interface DayRangePreset {
  label: string;
  range: DayRange;
}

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

interface DayRangePickerProps {
  /** Both ends are night indexes. */
  range: DayRange;
  /** Shown after Today. */
  extraPresets?: readonly DayRangePreset[];
  footnote?: string;
  onChange: (range: DayRange) => void;
}

/** Moving one end of `range` past the other moves both. */
export function DayRangePicker({ range, extraPresets = [], footnote, onChange }: DayRangePickerProps): ReactElement {
  const { clock } = useServices().adapters;
  const todayIndex = useTodayIndex();
  const { firstDayIndex, lastDayIndex } = range;
  // Until 06:00 the current night has yesterday's index.
  const currentNightIndex = getNightIndex(getDeviceTime(clock.getEpochMs()));
  const presets: DayRangePreset[] = [
    { label: 'Today', range: { firstDayIndex: currentNightIndex, lastDayIndex: todayIndex } },
    ...extraPresets,
    ...PRESET_DAY_COUNTS.map((dayCount) => ({
      label: `${dayCount} days`,
      range: getRecentDayRange(todayIndex, dayCount),
    })),
  ];
  return (
    <View style={styles.picker}>
      <ChipGroup>
        {presets.map((preset) => (
          <Chip
            key={preset.label}
            label={preset.label}
            isSelected={preset.range.firstDayIndex === firstDayIndex && preset.range.lastDayIndex === lastDayIndex}
            onPress={() => onChange(preset.range)}
          />
        ))}
      </ChipGroup>
      <Section footnote={footnote}>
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
