import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { formatInteger } from '../../core/format/quantities';

export const LIBRARY_TITLE = 'Library';

/** Resets everything but `headerTitle` that the other two sets of options change. */
export const PLAIN_HEADER_OPTIONS: NativeStackNavigationOptions = {
  headerLeft: undefined,
  headerRight: undefined,
  gestureEnabled: true,
};

interface BrowsingHeader {
  isSearching: boolean;
  onToggleSearch: () => void;
  onSort: () => void;
  onSelect: () => void;
}

export function createBrowsingHeaderOptions({
  isSearching,
  onToggleSearch,
  onSort,
  onSelect,
}: BrowsingHeader): NativeStackNavigationOptions {
  return {
    ...PLAIN_HEADER_OPTIONS,
    headerRight: () => (
      <View style={styles.buttons}>
        <IconButton
          icon={isSearching ? SearchX : Search}
          label={isSearching ? 'Close search' : 'Search'}
          onPress={onToggleSearch}
        />
        <IconButton icon={ArrowUpDown} label="Sort" onPress={onSort} />
        <IconButton icon={CircleCheck} label="Select" onPress={onSelect} />
      </View>
    ),
  };
}

interface SelectionHeader {
  selectedCount: number;
  isAllSelected: boolean;
  onCancel: () => void;
  onToggleAll: () => void;
}

export function createSelectionHeaderOptions({
  selectedCount,
  isAllSelected,
  onCancel,
  onToggleAll,
}: SelectionHeader): NativeStackNavigationOptions {
  return {
    headerTitle: `${formatInteger(selectedCount)} selected`,
    headerLeft: () => <Button variant="plain" isInHeader label="Cancel" onPress={onCancel} />,
    headerRight: () => (
      <Button variant="plain" isInHeader label={isAllSelected ? 'Clear' : 'Select all'} onPress={onToggleAll} />
    ),
    gestureEnabled: false,
  };
}

const styles = StyleSheet.create({ buttons: { flexDirection: 'row' } });
