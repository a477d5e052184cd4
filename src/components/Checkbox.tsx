import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, useTheme } from '../theme/ThemeProvider';
import { RADIUS } from '../theme/tokens';

/** Draws `isChecked` only. The parent control sets `role` and `aria-checked`. */
export function Checkbox({ isChecked }: { isChecked: boolean | 'mixed' }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const Icon = isChecked === 'mixed' ? Minus : Check;
  return (
    <View style={[styles.circle, isChecked ? styles.checked : styles.unchecked]}>
      {isChecked && <Icon size={15} strokeWidth={3} color={colors.onAccent} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  circle: { width: 24, height: 24, borderRadius: RADIUS.capsule, alignItems: 'center', justifyContent: 'center' },
  checked: { backgroundColor: colors.accent },
  unchecked: { borderWidth: 1.5, borderColor: colors.textSecondary },
}));
