import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Chip, ChipGroup } from '../../components/Chip';
import { Sheet } from '../../components/Sheet';
import { TagForm } from '../../components/TagForm';
import type { Recording } from '../../core/library/recording';
import type { Tag } from '../../core/library/tag';
import { useServices } from '../../hooks/useServices';
import { useTagging } from '../../hooks/useTagging';
import { SPACING } from '../../theme/tokens';

interface TagChipsProps {
  recording: Recording;
  /** The chips scroll sideways and do not wrap. */
  isSingleLine?: boolean;
  onAddStart: () => void;
}

export function TagChips({ recording, isSingleLine, onAddStart }: TagChipsProps): ReactElement {
  const tags = useStore(useServices().library.store, (state) => state.tags);
  // In one line the applied tags come first, to be in view. The order is fixed at mount, so a tap moves no chip.
  const [leadingTagIds] = useState(isSingleLine ? recording.tagIds : []);
  const orderedTags = [...tags].sort(
    (a, b) => Number(leadingTagIds.includes(b.id)) - Number(leadingTagIds.includes(a.id)),
  );
  const setTagApplied = useTagging([recording]);
  const [formState, setFormState] = useState<'closed' | 'empty' | 'edited'>('closed');

  function startAdding(): void {
    onAddStart();
    setFormState('empty');
  }

  function applyNewTag(tag: Tag): void {
    setTagApplied(tag, true);
    setFormState('closed');
  }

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
      <Chip icon={Plus} label="New tag" onPress={startAdding} />
    </>
  );

  return (
    <>
      {isSingleLine ? (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.line}
        >
          {chips}
        </ScrollView>
      ) : (
        <ChipGroup>{chips}</ChipGroup>
      )}
      {formState !== 'closed' && (
        <Sheet
          title="New tag"
          closeLabel="Cancel"
          hasUnsavedInput={formState === 'edited'}
          onClose={() => setFormState('closed')}
        >
          <TagForm onEdit={() => setFormState('edited')} onSave={applyNewTag} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ line: { gap: SPACING.sm, paddingHorizontal: SPACING.md } });
