import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../core/format/quantities';
import { SPACING } from '../theme/tokens';
import { Text } from './Text';

interface ListHeadingProps {
  title: string;
  recordingCount: number;
  leading?: ReactNode;
}

export function ListHeading({ title, recordingCount, leading }: ListHeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      {leading}
      <Text variant="heading" role="heading" style={styles.title}>
        {title}
      </Text>
      <Text variant="caption" color="textSecondary">
        {formatCount(recordingCount, 'recording')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
  },
  title: { flexGrow: 1 },
});
