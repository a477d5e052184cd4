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
import type { Tag } from '../../core/library/tag';
import { cycleTagState, getTagState, type TagChanges } from '../../core/library/tagDraft';
import { useFeedback } from '../../hooks/useFeedback';
import { useRecordings } from '../../hooks/useRecordings';
import { useServices } from '../../hooks/useServices';

interface TagPickerSheetProps {
  recordingIds: readonly string[];
  onClose: () => void;
}

/** Edits a draft of the tags of `recordingIds`. Done stores it in one transaction, and keeps it if that fails. */
export function TagPickerSheet({ recordingIds, onClose }: TagPickerSheetProps): ReactElement {
  const { library, tags: tagService } = useServices();
  const feedback = useFeedback();
  const tags = useStore(library.store, (state) => state.tags);
  const recordings = useRecordings(recordingIds);
  const [changes, setChanges] = useState<TagChanges>(new Map());
  const [formStatus, setFormStatus] = useState<'closed' | 'blank' | 'edited'>(tags.length === 0 ? 'blank' : 'closed');

  function selectNewTag(tag: Tag): void {
    setChanges(new Map(changes).set(tag.id, true));
    setFormStatus('closed');
  }

  function saveChanges(): void {
    feedback.reportFailure(
      tagService.applyTagChanges(recordingIds, changes).then(onClose),
      'The tags could not be changed. Try again.',
    );
  }

  if (formStatus !== 'closed') {
    return (
      <Sheet
        title="New tag"
        closeLabel="Cancel"
        hasUnsavedInput={formStatus === 'edited'}
        onClose={tags.length === 0 ? onClose : () => setFormStatus('closed')}
      >
        <TagForm onEdit={() => setFormStatus('edited')} onSave={selectNewTag} />
      </Sheet>
    );
  }
  return (
    <Sheet
      title={`Tag ${formatCount(recordings.length, 'recording')}`}
      confirmAction={{ label: 'Done', onPress: saveChanges }}
      hasUnsavedInput={changes.size > 0}
      onClose={onClose}
    >
      <Section>
        {tags.map((tag) => {
          const storedState = getTagState(recordings, tag.id);
          const state = changes.get(tag.id) ?? storedState;
          return (
            <OptionRow
              key={tag.id}
              role="checkbox"
              leading={<TagDot tag={tag} size={14} />}
              label={tag.name}
              value={state === 'mixed' ? 'Some' : undefined}
              isChecked={state}
              trailing={<Checkbox isChecked={state} />}
              onPress={() => setChanges(cycleTagState(changes, tag.id, storedState))}
            />
          );
        })}
      </Section>
      <Button variant="secondary" icon={Plus} label="New tag" onPress={() => setFormStatus('blank')} />
    </Sheet>
  );
}
