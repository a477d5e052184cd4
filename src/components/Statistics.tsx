import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatInteger } from '../core/format/quantities';
import { SPACING } from '../theme/tokens';
import { Text } from './Text';

export interface Statistic {
  label: string;
  value: string;
}

export function createCountStatistic(count: number, singularLabel: string): Statistic {
  return { label: count === 1 ? singularLabel : `${singularLabel}s`, value: formatInteger(count) };
}

/** A row of `statistics`, each with its `value` above its `label`. */
export function Statistics({
  statistics,
  isCentered,
}: {
  statistics: readonly Statistic[];
  isCentered?: boolean;
}): ReactElement {
  return (
    <View style={styles.line}>
      {statistics.map(({ label, value }) => (
        <View key={label} accessible aria-label={`${label}: ${value}`} style={styles.statistic}>
          <Text variant="heading" weight="bold" isTabular isCentered={isCentered}>
            {value}
          </Text>
          <Text variant="caption" color="textSecondary" isCentered={isCentered}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.sm, columnGap: SPACING.md },
  statistic: { flexGrow: 1 },
});
