import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { DayRangePicker, getRecentDayRange, type DayRangePreset } from '../../components/DayRangePicker';
import { Sheet } from '../../components/Sheet';
import type { DayRange } from '../../core/time/zonedTime';
import { useDateFormatter, useTodayIndex } from '../../hooks/useDateFormatter';

const DEFAULT_DAY_COUNT = 7;
const PRESET_NIGHT_OFFSETS = [1, 2, 3, 4, 5, 6];

interface DateFilterSheetProps {
  /** `null` means all dates. */
  range: DayRange | null;
  onChange: (range: DayRange | null) => void;
  onClose: () => void;
}

/** Edits a draft of `range`, so that dismissing the sheet changes nothing. */
export function DateFilterSheet({ range, onChange, onClose }: DateFilterSheetProps): ReactElement {
  const formatter = useDateFormatter();
  const todayIndex = useTodayIndex();
  const [draftRange, setDraftRange] = useState(range ?? getRecentDayRange(todayIndex, DEFAULT_DAY_COUNT));
  const nightPresets = PRESET_NIGHT_OFFSETS.map((offset): DayRangePreset => ({
    label: offset === 1 ? 'Last night' : formatter.formatWeekday(todayIndex - offset),
    range: getRecentDayRange(todayIndex - offset, 1),
  }));

  function applyRange(nextRange: DayRange | null): void {
    onChange(nextRange);
    onClose();
  }

  return (
    <Sheet title="Dates" confirmAction={{ label: 'Done', onPress: () => applyRange(draftRange) }} onClose={onClose}>
      <DayRangePicker
        range={draftRange}
        extraPresets={nightPresets}
        footnote="A date includes the night that follows it."
        onChange={setDraftRange}
      />
      {range && <Button variant="secondary" label="Show all dates" onPress={() => applyRange(null)} />}
    </Sheet>
  );
}
