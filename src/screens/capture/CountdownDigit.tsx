import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { MEDIA_COLORS, RADIUS } from '../../theme/tokens';

/** Hidden from screen readers, because `StatusChip` also has `remainingSec`. */
export function CountdownDigit({ remainingSec }: { remainingSec: number }): ReactElement {
  return (
    <View aria-hidden style={styles.container}>
      <View style={styles.disc}>
        <Text variant="display">{remainingSec}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  disc: {
    width: 148,
    height: 148,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.capsule,
    backgroundColor: MEDIA_COLORS.capsule,
  },
});
