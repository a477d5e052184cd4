import { LegendList } from '@legendapp/list/react-native';
import { useLayoutEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, type Action } from '../../components/Button';
import { ListHeading } from '../../components/ListHeading';
import { LargeTitle, FOOTER_FADE_HEIGHT_PT } from '../../components/Screen';
import type { Recording } from '../../core/library/recording';
import { useCollapsedTitle } from '../../hooks/useCollapsedTitle';
import { useAppNavigation } from '../../navigation/routes';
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
  /** Replaces `title` in the header. */
  headerTitle?: string;
  headerAction?: Action;
}

/** Cards of recordings, each with a checkbox. Mounts only the rows near the viewport. */
export function ReviewList({
  title,
  subtitle,
  sections,
  selection,
  renderLeading,
  describeRecording,
  headerTitle,
  headerAction,
}: ReviewListProps): ReactElement {
  const navigation = useAppNavigation();
  const [collapsedTitle, scrollProps] = useCollapsedTitle(title);
  const items = useMemo(() => sections.flatMap(listItems), [sections]);

  useLayoutEffect(() =>
    navigation.setOptions({
      headerTitle: headerTitle ?? collapsedTitle,
      headerRight: headerAction && (() => <Button variant="plain" isInHeader {...headerAction} />),
    }),
  );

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
      {...scrollProps}
      recycleItems
      data={items}
      extraData={selection}
      estimatedItemSize={REVIEW_ROW_HEIGHT_PT}
      keyExtractor={(item) => ('title' in item ? item.title : item.recording.id)}
      getItemType={(item) => ('title' in item ? 'heading' : 'recording')}
      renderItem={renderItem}
      ListHeaderComponent={
        <View style={styles.titles}>
          <LargeTitle title={title} subtitle={subtitle} />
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
  content: { paddingBottom: FOOTER_FADE_HEIGHT_PT },
  titles: { paddingBottom: SPACING.md },
});
