import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Chip } from '../../components/Chip';
import { EMPTY_FILTER, type RecordingFilter } from '../../core/library/filterRecordings';
import { useDateFormatter, useTodayIndex } from '../../hooks/useDateFormatter';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { useServices } from '../../hooks/useServices';
import { SPACING } from '../../theme/tokens';
import { DateFilterSheet } from './DateFilterSheet';

interface FilterBarProps {
  filter: RecordingFilter;
  onChange: (filter: RecordingFilter) => void;
}

export function FilterBar({ filter, onChange }: FilterBarProps): ReactElement {
  const tags = useStore(useServices().library.store, (state) => state.tags);
  const formatter = useDateFormatter();
  const todayIndex = useTodayIndex();
  const isLandscape = useIsLandscape();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { searchText, isUnwatchedOnly, tagIds, dayRange } = filter;

  function toggleTag(tagId: string): void {
    onChange({ ...filter, tagIds: tagIds.includes(tagId) ? tagIds.filter((id) => id !== tagId) : [...tagIds, tagId] });
  }

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={isLandscape ? styles.inlineBar : styles.edgeToEdgeBar}
        contentContainerStyle={[styles.chips, !isLandscape && styles.edgeToEdgeChips]}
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
          label={dayRange ? formatter.formatDayRange(dayRange, todayIndex) : 'Dates'}
          isSelected={dayRange !== null}
          onPress={() => setIsSheetOpen(true)}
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
      {isSheetOpen && (
        <DateFilterSheet
          range={dayRange}
          onChange={(range) => onChange({ ...filter, dayRange: range })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chips: { gap: SPACING.sm },
  // With less than this width beside the tabs, the bar wraps under them.
  inlineBar: { width: 200, flexGrow: 1 },
  edgeToEdgeBar: { flexGrow: 0, marginHorizontal: -SPACING.lg },
  edgeToEdgeChips: { paddingHorizontal: SPACING.lg },
});
