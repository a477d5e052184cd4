import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { DayRangePicker, getRecentDayRange } from '../../components/DayRangePicker';
import { Sheet } from '../../components/Sheet';
import { EMPTY_FILTER, type RecordingFilter } from '../../core/library/filterRecordings';
import { useDateFormatter, useTodayIndex } from '../../hooks/useDateFormatter';
import { useServices } from '../../hooks/useServices';
import { SPACING } from '../../theme/tokens';

const DEFAULT_DAY_COUNT = 7;

interface FilterBarProps {
  filter: RecordingFilter;
  onChange: (filter: RecordingFilter) => void;
}

export function FilterBar({ filter, onChange }: FilterBarProps): ReactElement {
  const tags = useStore(useServices().library.store, (state) => state.tags);
  const formatter = useDateFormatter();
  const todayIndex = useTodayIndex();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { searchText, isUnwatchedOnly, tagIds, dayRange } = filter;

  function toggleTag(tagId: string): void {
    onChange({ ...filter, tagIds: tagIds.includes(tagId) ? tagIds.filter((id) => id !== tagId) : [...tagIds, tagId] });
  }

  function openDateSheet(): void {
    onChange({ ...filter, dayRange: dayRange ?? getRecentDayRange(todayIndex, DEFAULT_DAY_COUNT) });
    setIsSheetOpen(true);
  }

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.bar}
        contentContainerStyle={styles.chips}
      >
        <Chip
          label="All"
          isSelected={!isUnwatchedOnly && tagIds.length === 0 && !dayRange}
          onPress={() => onChange({ ...EMPTY_FILTER, searchText })}
        />
        <Chip
          label="Unwatched"
          isSelected={isUnwatchedOnly}
          onPress={() => onChange({ ...filter, isUnwatchedOnly: !isUnwatchedOnly })}
        />
        <Chip
          icon={Calendar}
          label={dayRange ? formatter.formatDayRange(dayRange) : 'Dates'}
          isSelected={dayRange !== null}
          onPress={openDateSheet}
        />
        {tags.map((tag) => (
          <Chip
            key={tag.id}
            tag={tag}
            label={tag.name}
            isSelected={tagIds.includes(tag.id)}
            onPress={() => toggleTag(tag.id)}
          />
        ))}
      </ScrollView>
      {isSheetOpen && dayRange && (
        <Sheet title="Dates" onClose={() => setIsSheetOpen(false)}>
          <DayRangePicker range={dayRange} onChange={(range) => onChange({ ...filter, dayRange: range })} />
          <Button variant="secondary" label="Show all dates" onPress={() => onChange({ ...filter, dayRange: null })} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, marginHorizontal: -SPACING.lg },
  chips: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
