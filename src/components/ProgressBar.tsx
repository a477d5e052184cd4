import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../theme/ThemeProvider';
import { RADIUS } from '../theme/tokens';

/** `fraction` is from 0 to 1. */
export function ProgressBar({ label, fraction }: { label: string; fraction: number }): ReactElement {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.progress, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { alignSelf: 'stretch', overflow: 'hidden', borderRadius: RADIUS.capsule, backgroundColor: colors.fill },
  progress: { height: 6, minWidth: 6, borderRadius: RADIUS.capsule, backgroundColor: colors.accent },
}));
