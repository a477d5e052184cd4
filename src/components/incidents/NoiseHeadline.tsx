import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../Text';

interface NoiseHeadlineProps {
  prefix?: string;
  value: string;
  suffix?: string;
  description: string;
}

/** The large `value` at the top of a report's card. */
export function NoiseHeadline({ prefix, value, suffix, description }: NoiseHeadlineProps): ReactElement {
  return (
    <View accessible aria-label={`${[prefix, value, suffix].filter(Boolean).join(' ')}. ${description}`}>
      <View style={styles.line}>
        {prefix !== undefined && <Text color="textSecondary">{prefix}</Text>}
        <Text variant="title" style={styles.value}>
          {value}
        </Text>
        {suffix !== undefined && <Text color="textSecondary">{suffix}</Text>}
      </View>
      <Text variant="caption" color="textSecondary">
        {description}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  value: { fontSize: 38, lineHeight: 46, letterSpacing: -0.5 },
});
