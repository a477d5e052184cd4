import { LegendList } from '@legendapp/list/react-native';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListHeading } from '../../components/ListHeading';
import { Text } from '../../components/Text';
import type { Recording } from '../../core/library/recording';
import { SPACING } from '../../theme/tokens';
import { useListInsets } from '../library/useListInsets';
import { createGroupSelectionAction, type Selection } from '../library/useSelection';
import { REVIEW_ROW_HEIGHT_PT, ReviewRow } from './ReviewRow';

export interface ReviewSection {
  /** Unique within a list. A section without it has no heading. */
  title?: string;
  recordings: readonly Recording[];
}

type ListItem = { section: ReviewSection } & ({ title: string } | { recording: Recording });

function listItems(section: ReviewSection): ListItem[] {
  const { title, recordings } = section;
  const rows = recordings.map((recording) => ({ section, recording }));
  return title === undefined || rows.length === 0 ? rows : [{ section, title }, ...rows];
}

interface ReviewListProps {
  title: string;
  subtitle: string;
  sections: readonly ReviewSection[];
  selection: Selection;
  renderLeading: (recording: Recording) => ReactNode;
  describeRecording?: (recording: Recording) => string;
}

/** Cards of recordings, each with a checkbox. Mounts only the rows near the viewport. */
export function ReviewList({
  title,
  subtitle,
  sections,
  selection,
  renderLeading,
  describeRecording,
}: ReviewListProps): ReactElement {
  const items = useMemo(() => sections.flatMap(listItems), [sections]);

  function renderItem({ item }: { item: ListItem }): ReactElement {
    const { recordings } = item.section;
    if ('title' in item) {
      return <ListHeading title={item.title} action={createGroupSelectionAction(selection, recordings)} />;
    }
    const { recording } = item;
    return (
      <ReviewRow
        recording={recording}
        leading={renderLeading(recording)}
        description={describeRecording?.(recording)}
        isFirst={recording === recordings[0]}
        isLast={recording === recordings.at(-1)}
        isSelected={selection.selectedIds.has(recording.id)}
        onToggle={() => selection.toggleRecording(recording.id)}
      />
    );
  }

  return (
    <LegendList
      recycleItems
      data={items}
      extraData={selection}
      estimatedItemSize={REVIEW_ROW_HEIGHT_PT}
      keyExtractor={(item) => ('title' in item ? item.title : item.recording.id)}
      getItemType={(item) => ('title' in item ? 'heading' : 'recording')}
      renderItem={renderItem}
      ListHeaderComponent={
        <View style={styles.titles}>
          <Text variant="title" role="heading">
            {title}
          </Text>
          <Text variant="callout" color="textSecondary">
            {subtitle}
          </Text>
        </View>
      }
      maintainVisibleContentPosition={false}
      contentContainerStyle={[useListInsets(), styles.content]}
      style={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { paddingBottom: SPACING.lg },
  titles: { gap: SPACING.xs, paddingBottom: SPACING.md },
});
