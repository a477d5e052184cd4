import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Chip, ChipGroup } from '../../components/Chip';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { useCaptureSettings } from '../../hooks/useCaptureSettings';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { useQuotaText } from '../../hooks/useQuotaText';
import { useServices } from '../../hooks/useServices';
import { useAppNavigation } from '../../navigation/routes';
import { SPACING, SPLIT_ROW, TOUCH_TARGET_SIZE_PT } from '../../theme/tokens';
import { LIBRARY_TITLE } from './headerOptions';

const TAB_OPTIONS = [
  { value: 'recordings', label: 'Recordings' },
  { value: 'sessions', label: 'Sessions' },
] as const;

export type LibraryTab = (typeof TAB_OPTIONS)[number]['value'];

function QuotaChips(): ReactElement | null {
  const navigation = useAppNavigation();
  const { library, quota } = useServices();
  const isLoaded = useStore(library.store, (state) => state.isLoaded);
  const hasAudio = useStore(quota, ({ audio }) => audio > 0);
  const isSoundMode = useCaptureSettings().mode === 'audio';
  const videoText = useQuotaText('video');
  const audioText = useQuotaText('audio');
  if (!isLoaded || videoText === null || audioText === null) return null;
  return (
    <ChipGroup>
      <Chip label={videoText} onPress={() => navigation.navigate('Upgrade')} />
      {(hasAudio || isSoundMode) && <Chip label={audioText} onPress={() => navigation.navigate('Upgrade')} />}
    </ChipGroup>
  );
}

/** In landscape the title is in the navigation bar instead; see `useCollapsedTitle`. */
export function LibraryHeader({
  tab,
  onTabChange,
}: {
  tab: LibraryTab;
  onTabChange: (tab: LibraryTab) => void;
}): ReactElement {
  const tabs = <SegmentedControl options={TAB_OPTIONS} value={tab} onChange={onTabChange} />;

  if (useIsLandscape()) {
    return (
      <View style={styles.landscapeHeader}>
        <View style={styles.landscapeTabs}>{tabs}</View>
        <QuotaChips />
      </View>
    );
  }
  return (
    <View style={styles.header}>
      <View style={styles.titleLine}>
        <Text variant="title" role="heading">
          {LIBRARY_TITLE}
        </Text>
        <QuotaChips />
      </View>
      {tabs}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, paddingBottom: SPACING.sm },
  landscapeHeader: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  landscapeTabs: { width: 256 },
  titleLine: { ...SPLIT_ROW, minHeight: TOUCH_TARGET_SIZE_PT },
});
