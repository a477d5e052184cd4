import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { Checkbox } from '../../components/Checkbox';
import { OptionRow } from '../../components/Row';
import { Section } from '../../components/Section';
import { Sheet } from '../../components/Sheet';
import { TagDot } from '../../components/TagDot';
import { TagForm } from '../../components/TagForm';
import { formatCount } from '../../core/format/quantities';
import type { Recording } from '../../core/library/recording';
import type { Tag } from '../../core/library/tag';
import { useServices } from '../../hooks/useServices';
import { useTagging } from '../../hooks/useTagging';

function getTagState(recordings: readonly Recording[], tag: Tag): boolean | 'mixed' {
  const taggedCount = recordings.filter(({ tagIds }) => tagIds.includes(tag.id)).length;
  return taggedCount > 0 && taggedCount < recordings.length ? 'mixed' : taggedCount > 0;
}

export function TagPickerSheet({
  recordings,
  onClose,
}: {
  recordings: readonly Recording[];
  onClose: () => void;
}): ReactElement {
  const tags = useStore(useServices().library.store, (state) => state.tags);
  const setTagApplied = useTagging(recordings);
  const [isAdding, setIsAdding] = useState(tags.length === 0);

  function applyNewTag(tag: Tag): void {
    setTagApplied(tag, true);
    setIsAdding(false);
  }

  if (isAdding) {
    return (
      <Sheet
        title="New tag"
        closeLabel="Cancel"
        hasUnsavedInput
        onClose={tags.length === 0 ? onClose : () => setIsAdding(false)}
      >
        <TagForm onSave={applyNewTag} />
      </Sheet>
    );
  }
  return (
    <Sheet title={`Tag ${formatCount(recordings.length, 'recording')}`} onClose={onClose}>
      <Section>
        {tags.map((tag) => {
          const state = getTagState(recordings, tag);
          return (
            <OptionRow
              key={tag.id}
              role="checkbox"
              leading={<TagDot tag={tag} size={14} />}
              label={tag.name}
              value={state === 'mixed' ? 'Some' : undefined}
              isChecked={state}
              trailing={<Checkbox isChecked={state} />}
              onPress={() => setTagApplied(tag, state !== true)}
            />
          );
        })}
      </Section>
      <Button variant="secondary" icon={Plus} label="New tag" onPress={() => setIsAdding(true)} />
    </Sheet>
  );
}
