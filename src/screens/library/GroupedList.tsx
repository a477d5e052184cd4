import { LegendList, type LegendListRef } from '@legendapp/list/react-native';
import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import type { RecordingFilter } from '../../core/library/filterRecordings';
import { listGroupItems, type RecordingGroup, type SortOrder } from '../../core/library/groupRecordings';
import type { ScrollListenerProps } from '../../hooks/useCollapsedTitle';
import { GroupHeadingRow } from './GroupHeadingRow';
import { RECORDING_ROW_HEIGHT_PT, RecordingRow } from './RecordingRow';
import { useListInsets } from './useListInsets';
import type { Selection } from './useSelection';

interface GroupedListProps {
  groups: readonly RecordingGroup[];
  order: SortOrder;
  filter: RecordingFilter;
  /** `null` outside selection mode. */
  selection: Selection | null;
  header: ReactElement;
  emptyView: ReactElement | null;
  scrollProps: ScrollListenerProps;
  onPress: (recordingId: string) => void;
  onLongPress: (recordingId: string) => void;
}

/** Mounts only the rows near the viewport. */
export function GroupedList({
  groups,
  order,
  filter,
  selection,
  header,
  emptyView,
  scrollProps,
  onPress,
  onLongPress,
}: GroupedListProps): ReactElement {
  const items = useMemo(() => listGroupItems(groups), [groups]);
  const rowInputs = useMemo(() => ({ order, selection, onPress }), [order, selection, onPress]);
  const listRef = useRef<LegendListRef>(null);

  useEffect(() => void listRef.current?.scrollToOffset({ offset: 0, animated: false }), [order, filter]);

  return (
    <LegendList
      {...scrollProps}
      ref={listRef}
      recycleItems
      data={items}
      extraData={rowInputs}
      estimatedItemSize={RECORDING_ROW_HEIGHT_PT}
      keyExtractor={({ group, recording }) => `${group.key}:${recording?.id ?? ''}`}
      getItemType={({ recording }) => (recording ? 'recording' : 'heading')}
      renderItem={({ item: { group, recording } }) =>
        recording ? (
          <RecordingRow
            recording={recording}
            sortBy={order.sortBy}
            isSelected={selection?.selectedIds.has(recording.id)}
            onPress={onPress}
            onLongPress={onLongPress}
          />
        ) : (
          <GroupHeadingRow group={group} order={order} selection={selection} />
        )
      }
      ListHeaderComponent={header}
      ListEmptyComponent={emptyView}
      maintainVisibleContentPosition={false}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={useListInsets()}
      style={{ flex: 1 }}
    />
  );
}
