import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { Chip, ChipGroup } from '../../components/Chip';
import { Sheet } from '../../components/Sheet';
import { TagForm } from '../../components/TagForm';
import type { Recording } from '../../core/library/recording';
import type { Tag } from '../../core/library/tag';
import { useServices } from '../../hooks/useServices';
import { useTagging } from '../../hooks/useTagging';

export function TagChips({ recording }: { recording: Recording }): ReactElement {
  const tags = useStore(useServices().library.store, (state) => state.tags);
  const setTagApplied = useTagging([recording]);
  const [isAdding, setIsAdding] = useState(false);

  function applyNewTag(tag: Tag): void {
    setTagApplied(tag, true);
    setIsAdding(false);
  }

  return (
    <ChipGroup>
      {tags.map((tag) => {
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
      <Chip icon={Plus} label="New tag" onPress={() => setIsAdding(true)} />
      {isAdding && (
        <Sheet title="New tag" closeLabel="Cancel" hasUnsavedInput onClose={() => setIsAdding(false)}>
          <TagForm onSave={applyNewTag} />
        </Sheet>
      )}
    </ChipGroup>
  );
}
