import Plus from 'lucide-react-native/icons/plus';
import TagIcon from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { useFeedback } from '../../hooks/useFeedback';
import { LoadingView, MessageView } from '../../components/MessageView';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { TagDot } from '../../components/TagDot';
import { TagSheet } from '../../components/TagSheet';
import { formatCount, formatInteger } from '../../core/format/quantities';
import type { Tag } from '../../core/library/tag';
import { useServices } from '../../hooks/useServices';

export function TagsScreen(): ReactElement {
  const { adapters, library, tags: tagService } = useServices();
  const feedback = useFeedback();
  const { isLoaded, recordings, tags } = useStore(library.store);
  const [editor, setEditor] = useState<{ tag?: Tag } | null>(null);
  const editedTag = editor?.tag;

  function countRecordings(tag: Tag): number {
    return recordings.filter(({ tagIds }) => tagIds.includes(tag.id)).length;
  }

  async function deleteTag(tag: Tag): Promise<void> {
    setEditor(null);
    const recordingCount = countRecordings(tag);
    const isConfirmed = await feedback.showDialog({
      icon: Trash,
      title: `Delete “${tag.name}”?`,
      message:
        recordingCount === 0
          ? 'No recording has this tag.'
          : `It is removed from ${formatCount(recordingCount, 'recording')}. No recording is deleted.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await tagService.deleteTag(tag.id);
    adapters.haptics.playFeedback('deletion');
  }

  if (!isLoaded) return <LoadingView label="Opening your library" />;
  return (
    <Screen largeTitle="Tags" footer={<Button icon={Plus} label="New tag" onPress={() => setEditor({})} />}>
      {tags.length === 0 ? (
        <MessageView
          icon={TagIcon}
          title="No tags yet"
          description="Tags group your recordings by colour, such as Barking, Garden or Upstairs."
        />
      ) : (
        <Section>
          {tags.map((tag) => (
            <Row
              key={tag.id}
              leading={<TagDot tag={tag} size={14} />}
              label={tag.name}
              value={formatInteger(countRecordings(tag))}
              onPress={() => setEditor({ tag })}
            />
          ))}
        </Section>
      )}
      {editor && (
        <TagSheet tag={editedTag} onClose={() => setEditor(null)}>
          {editedTag && (
            <Section>
              <Row
                isDestructive
                icon={Trash}
                label="Delete tag"
                onPress={() => feedback.reportFailure(deleteTag(editedTag), 'The tag could not be deleted. Try again.')}
              />
            </Section>
          )}
        </TagSheet>
      )}
    </Screen>
  );
}
