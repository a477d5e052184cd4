import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChipGroup } from '../../components/Chip';
import { Text } from '../../components/Text';
import { SPACING } from '../../theme/tokens';

/** A line of a `Section` with a `label` above a group of chips. */
export function ChipField({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.field}>
      <Text variant="caption" weight="semibold" color="textSecondary" role="heading">
        {label}
      </Text>
      <ChipGroup>{children}</ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, paddingBottom: SPACING.sm },
});
