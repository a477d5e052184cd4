import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { useVideoQuotaText } from '../../hooks/useVideoQuotaText';
import { SPACING, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { useAppNavigation } from '../../navigation/routes';

const TAB_OPTIONS = [
  { value: 'recordings', label: 'Recordings' },
  { value: 'sessions', label: 'Sessions' },
] as const;

export type LibraryTab = (typeof TAB_OPTIONS)[number]['value'];

/** In landscape the title is in the navigation bar instead; see `PLAIN_HEADER_OPTIONS`. */
export function LibraryHeader({
  tab,
  onTabChange,
}: {
  tab: LibraryTab;
  onTabChange: (tab: LibraryTab) => void;
}): ReactElement {
  const navigation = useAppNavigation();
  const quotaText = useVideoQuotaText();
  const quotaChip = quotaText !== null && <Chip label={quotaText} onPress={() => navigation.navigate('Upgrade')} />;
  const tabs = <SegmentedControl options={TAB_OPTIONS} value={tab} onChange={onTabChange} />;

  if (useIsLandscape()) {
    return (
      <View style={styles.landscapeHeader}>
        <View style={styles.landscapeTabs}>{tabs}</View>
        {quotaChip}
      </View>
    );
  }
  return (
    <View style={styles.header}>
      <View style={styles.titleLine}>
        <Text variant="title" role="heading">
          Library
        </Text>
        {quotaChip}
      </View>
      {tabs}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, paddingBottom: SPACING.sm },
  landscapeHeader: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  landscapeTabs: { width: 256 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: TOUCH_TARGET_SIZE,
  },
});
