import { LegendList, type LegendListRef } from '@legendapp/list/react-native';
import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { ListHeading } from '../../components/ListHeading';
import { TagDot } from '../../components/TagDot';
import type { RecordingFilter } from '../../core/library/filterRecordings';
import type { GroupHeading, RecordingGroup, SortOrder } from '../../core/library/groupRecordings';
import type { Recording } from '../../core/library/recording';

import { useDateFormatter, useTodayIndex } from '../../hooks/useDateFormatter';
import { RECORDING_ROW_HEIGHT, RecordingRow } from './RecordingRow';
import { DIRECTION_OPTIONS } from './SortSheet';
import { useListInsets } from './useListInsets';

/** In a browser, LegendList would pass these on to the DOM, which logs an error. */
const KEYBOARD_PROPS = Platform.select({
  native: { keyboardDismissMode: 'on-drag', keyboardShouldPersistTaps: 'handled' } as const,
});

type ListItem = RecordingGroup | Recording;

function isGroup(item: ListItem): item is RecordingGroup {
  return 'heading' in item;
}

function useGroupTitle(heading: GroupHeading, { sortBy, sortDir }: SortOrder): string {
  const formatter = useDateFormatter();
  const todayIndex = useTodayIndex();
  switch (heading.type) {
    case 'day':
      return formatter.formatRelativeDate(heading.dayIndex, todayIndex);
    case 'tag':
      return heading.tag.name;
    case 'untagged':
      return 'No tag';
    case 'all':
      return DIRECTION_OPTIONS[sortBy].find(({ value }) => value === sortDir)!.label;
  }
}

function GroupHeadingRow({
  group: { heading, recordings },
  order,
}: {
  group: RecordingGroup;
  order: SortOrder;
}): ReactElement {
  return (
    <ListHeading
      title={useGroupTitle(heading, order)}
      recordingCount={recordings.length}
      leading={heading.type === 'tag' && <TagDot tag={heading.tag} size={12} />}
    />
  );
}

interface GroupedListProps {
  groups: readonly RecordingGroup[];
  order: SortOrder;
  filter: RecordingFilter;
  /** `null` outside selection mode. */
  selectedIds: ReadonlySet<string> | null;
  header: ReactElement;
  emptyView: ReactElement;
  onPress: (recordingId: string) => void;
  onLongPress: (recordingId: string) => void;
}

/** Mounts only the rows near the viewport. */
export function GroupedList({
  groups,
  order,
  filter,
  selectedIds,
  header,
  emptyView,
  onPress,
  onLongPress,
}: GroupedListProps): ReactElement {
  const items = useMemo(() => groups.flatMap((group): ListItem[] => [group, ...group.recordings]), [groups]);
  const rowInputs = useMemo(() => ({ order, selectedIds, onPress }), [order, selectedIds, onPress]);

  const listRef = useRef<LegendListRef>(null);

  useEffect(() => void listRef.current?.scrollToOffset({ offset: 0, animated: false }), [order, filter]);

  return (
    <LegendList
      ref={listRef}
      recycleItems
      data={items}
      extraData={rowInputs}
      estimatedItemSize={RECORDING_ROW_HEIGHT}
      keyExtractor={(item) => (isGroup(item) ? `group:${item.recordings[0]?.id}` : item.id)}
      getItemType={(item) => (isGroup(item) ? 'group' : 'recording')}
      renderItem={({ item }) =>
        isGroup(item) ? (
          <GroupHeadingRow group={item} order={order} />
        ) : (
          <RecordingRow
            recording={item}
            sortBy={order.sortBy}
            isSelected={selectedIds?.has(item.id)}
            onPress={onPress}
            onLongPress={onLongPress}
          />
        )
      }
      ListHeaderComponent={header}
      ListEmptyComponent={emptyView}
      maintainVisibleContentPosition={false}
      {...KEYBOARD_PROPS}
      contentContainerStyle={useListInsets()}
      style={{ flex: 1 }}
    />
  );
}
