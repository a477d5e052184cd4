import { useIsFocused } from '@react-navigation/native';
import { useCallback, useDeferredValue, useLayoutEffect, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { EMPTY_FILTER, filterRecordings } from '../../core/library/filterRecordings';
import { groupRecordings } from '../../core/library/groupRecordings';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useServices } from '../../hooks/useServices';
import { useAppNavigation } from '../../navigation/routes';
import { EmptyTab } from './EmptyTab';
import { FilterBar } from './FilterBar';
import { GroupedList } from './GroupedList';
import { createBrowsingHeaderOptions, createSelectionHeaderOptions, PLAIN_HEADER_OPTIONS } from './headerOptions';
import { NoResults } from './NoResults';
import { SearchField } from './SearchField';
import { SelectionBar } from './SelectionBar';
import { SortSheet } from './SortSheet';
import { useSelection } from './useSelection';

export function RecordingsTab({ header }: { header: ReactElement }): ReactElement {
  const navigation = useAppNavigation();
  const { library, settings } = useServices();
  const { isLoaded, recordings, tags } = useStore(library.store);
  const order = useStore(
    settings.store,
    useShallow(({ sortBy, sortDir }) => ({ sortBy, sortDir })),
  );
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const [isSearching, setIsSearching] = useState(false);
  const [isSorting, setIsSorting] = useState(false);

  const appliedFilter = useDeferredValue(filter);
  const groups = useMemo(
    () => groupRecordings(filterRecordings(recordings, tags, appliedFilter), tags, order),
    [recordings, tags, appliedFilter, order],
  );
  const listedRecordings = useMemo(() => groups.flatMap((group) => group.recordings), [groups]);
  const { selectedIds, selectedRecordings, selectRecordings, toggleRecording, endSelection } =
    useSelection(listedRecordings);
  const isAllSelected = selectedRecordings.length === listedRecordings.length;
  useAndroidBack(useIsFocused() && selectedIds ? endSelection : null);

  const openRecording = useCallback(
    (recordingId: string) =>
      navigation.navigate('Detail', { recordingId, orderedIds: listedRecordings.map(({ id }) => id) }),
    [navigation, listedRecordings],
  );

  function toggleSearch(): void {
    setIsSearching(!isSearching);
    setFilter({ ...filter, searchText: '' });
  }

  const headerOptions = selectedIds
    ? createSelectionHeaderOptions({
        selectedCount: selectedRecordings.length,
        isAllSelected,
        onCancel: endSelection,
        onToggleAll: () => selectRecordings(isAllSelected ? [] : listedRecordings),
      })
    : createBrowsingHeaderOptions({
        isSearching,
        onToggleSearch: toggleSearch,
        onSort: () => setIsSorting(true),
        onSelect: () => selectRecordings([]),
      });
  useLayoutEffect(() => navigation.setOptions(recordings.length === 0 ? PLAIN_HEADER_OPTIONS : headerOptions));

  if (recordings.length === 0) {
    return <EmptyTab header={header} isLoaded={isLoaded} title="No recordings yet — arm the trigger or tap Record." />;
  }
  return (
    <View style={styles.tab}>
      {isSearching && (
        <SearchField value={filter.searchText} onChange={(searchText) => setFilter({ ...filter, searchText })} />
      )}
      <GroupedList
        groups={groups}
        order={order}
        filter={appliedFilter}
        selectedIds={selectedIds}
        onPress={selectedIds ? toggleRecording : openRecording}
        onLongPress={toggleRecording}
        emptyView={<NoResults filter={appliedFilter} onClear={() => setFilter(EMPTY_FILTER)} />}
        header={
          <View>
            {!isSearching && header}
            <FilterBar filter={filter} onChange={setFilter} />
          </View>
        }
      />
      {selectedIds && (
        <SelectionBar selection={selectedRecordings} onDelete={(failed) => failed.length === 0 && endSelection()} />
      )}
      {isSorting && <SortSheet onClose={() => setIsSorting(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({ tab: { flex: 1 } });
