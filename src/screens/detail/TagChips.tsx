import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Chip, ChipGroup } from '../../components/Chip';
import type { Recording } from '../../core/library/recording';
import { useServices } from '../../hooks/useServices';
import { useTagging } from '../../hooks/useTagging';
import { SPACING } from '../../theme/tokens';

interface TagChipsProps {
  recording: Recording;
  /** The chips scroll sideways and do not wrap. */
  isSingleLine?: boolean;
  onAddTag: () => void;
}

export function TagChips({ recording, isSingleLine, onAddTag }: TagChipsProps): ReactElement {
  const tags = useStore(useServices().library.store, (state) => state.tags);
  // In one line the applied tags come first, to be in view. The order is fixed at mount, so a tap moves no chip.
  const [leadingTagIds] = useState(isSingleLine ? recording.tagIds : []);
  const orderedTags = [...tags].sort(
    (a, b) => Number(leadingTagIds.includes(b.id)) - Number(leadingTagIds.includes(a.id)),
  );
  const setTagApplied = useTagging([recording]);

  const chips = (
    <>
      {orderedTags.map((tag) => {
        const isApplied = recording.tagIds.includes(tag.id);
        return (
          <Chip
            key={tag.id}
            tag={tag}
            label={tag.name}
            isSelected={isApplied}
            onPress={() => setTagApplied(tag, !isApplied)}
          />
        );
      })}
      <Chip icon={Plus} label="New tag" onPress={onAddTag} />
    </>
  );

  if (!isSingleLine) return <ChipGroup>{chips}</ChipGroup>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.line}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ line: { gap: SPACING.sm, paddingHorizontal: SPACING.md } });
