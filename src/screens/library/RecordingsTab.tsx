import { useIsFocused } from '@react-navigation/native';
import { useCallback, useDeferredValue, useLayoutEffect, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { EMPTY_FILTER, filterRecordings, type RecordingFilter } from '../../core/library/filterRecordings';
import { groupRecordings, listDistinctRecordings } from '../../core/library/groupRecordings';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useCollapsedTitle } from '../../hooks/useCollapsedTitle';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { useServices } from '../../hooks/useServices';
import { useAppNavigation } from '../../navigation/routes';
import { SPACING } from '../../theme/tokens';
import { EmptyTab } from './EmptyTab';
import { FilterBar } from './FilterBar';
import { GroupedList } from './GroupedList';
import {
  createBrowsingHeaderOptions,
  createSelectionHeaderOptions,
  LIBRARY_TITLE,
  PLAIN_HEADER_OPTIONS,
} from './headerOptions';
import { NoResults } from './NoResults';
import { SearchField } from './SearchField';
import { SelectionBar } from './SelectionBar';
import { SortSheet } from './SortSheet';
import { SuggestionBanner } from './SuggestionBanner';
import { UnsavedCaptureRow } from './UnsavedCaptureRow';
import { useSelection } from './useSelection';

interface RecordingsTabProps {
  header: ReactElement;
  filter: RecordingFilter;
  onFilterChange: (filter: RecordingFilter) => void;
}

export function RecordingsTab({ header, filter, onFilterChange }: RecordingsTabProps): ReactElement {
  const navigation = useAppNavigation();
  const isLandscape = useIsLandscape();
  const { library, saveQueue, settings } = useServices();
  const { isLoaded, recordings, tags } = useStore(library.store);
  const unsavedCaptures = useStore(saveQueue.store)
    .filter(({ row }) => !library.getRecording(row.id))
    .reverse();
  const isEmpty = recordings.length === 0;
  const hasList = isLoaded && (!isEmpty || unsavedCaptures.length > 0);
  const [collapsedTitle, scrollProps] = useCollapsedTitle(LIBRARY_TITLE);
  const order = useStore(
    settings.store,
    useShallow(({ sortBy, sortDir }) => ({ sortBy, sortDir })),
  );
  const [isSearching, setIsSearching] = useState(false);
  const [isSorting, setIsSorting] = useState(false);
  const [isSelecting, setIsSelecting] = useState(false);

  const deferredFilter = useDeferredValue(filter);
  const groups = useMemo(
    () => groupRecordings(filterRecordings(recordings, tags, deferredFilter), tags, order),
    [recordings, tags, deferredFilter, order],
  );
  const listedRecordings = useMemo(() => listDistinctRecordings(groups), [groups]);
  const selection = useSelection(listedRecordings, 'none');
  const { selectedRecordings, toggleRecording } = selection;
  const isAllSelected = selectedRecordings.length > 0 && selectedRecordings.length === listedRecordings.length;

  const openRecording = useCallback(
    (recordingId: string) =>
      navigation.navigate('Detail', { recordingId, orderedIds: listedRecordings.map(({ id }) => id) }),
    [navigation, listedRecordings],
  );
  const startSelection = useCallback(
    (recordingId: string) => {
      setIsSelecting(true);
      toggleRecording(recordingId);
    },
    [toggleRecording],
  );

  function endSelection(): void {
    setIsSelecting(false);
    selection.clearSelection();
  }

  function toggleSearch(): void {
    setIsSearching(!isSearching);
    onFilterChange({ ...filter, searchText: '' });
  }

  const headerOptions = isSelecting
    ? createSelectionHeaderOptions({
        selectedCount: selectedRecordings.length,
        isAllSelected,
        onCancel: endSelection,
        onToggleAll: () => (isAllSelected ? selection.clearSelection() : selection.setSelected(listedRecordings, true)),
      })
    : createBrowsingHeaderOptions({
        isSearching,
        onToggleSearch: toggleSearch,
        onSort: () => setIsSorting(true),
        onSelect: () => setIsSelecting(true),
      });
  // `EmptyTab` sets its own `headerTitle`.
  const titleOptions = hasList && { headerTitle: isSearching ? LIBRARY_TITLE : collapsedTitle };
  useLayoutEffect(() =>
    navigation.setOptions({ ...titleOptions, ...(isEmpty ? PLAIN_HEADER_OPTIONS : headerOptions) }),
  );
  useAndroidBack(useIsFocused() && isSelecting ? endSelection : null);

  if (!hasList) {
    return <EmptyTab header={header} isLoaded={isLoaded} title="No recordings yet — arm the trigger or tap Record." />;
  }
  return (
    <View style={styles.tab}>
      {isSearching && (
        <SearchField value={filter.searchText} onChange={(searchText) => onFilterChange({ ...filter, searchText })} />
      )}
      <GroupedList
        groups={groups}
        order={order}
        filter={deferredFilter}
        selection={isSelecting ? selection : null}
        onPress={isSelecting ? toggleRecording : openRecording}
        onLongPress={startSelection}
        scrollProps={scrollProps}
        emptyView={isEmpty ? null : <NoResults filter={deferredFilter} onClear={() => onFilterChange(EMPTY_FILTER)} />}
        header={
          <View>
            <View style={isLandscape && styles.landscapeControls}>
              {!isSearching && header}
              {!isEmpty && <FilterBar filter={filter} onChange={onFilterChange} />}
            </View>
            {!isSearching && listedRecordings.length > 0 && <SuggestionBanner filterTagIds={filter.tagIds} />}
            {unsavedCaptures.map((capture) => (
              <UnsavedCaptureRow key={capture.row.id} {...capture} />
            ))}
          </View>
        }
      />
      {isSelecting && <SelectionBar selection={selectedRecordings} onDelete={endSelection} />}
      {isSorting && <SortSheet onClose={() => setIsSorting(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1 },
  landscapeControls: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', columnGap: SPACING.md },
});
