import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, useTheme } from '../theme/ThemeProvider';
import { SPACING } from '../theme/tokens';
import type { Action } from './Button';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Six labels must fit across a 320 pt phone. As in a system toolbar, a long press enlarges one on iOS. */
const MAX_FONT_SCALE = 1.2;

export interface BarAction extends Action {
  icon: LucideIcon;
  /** Shown instead of a `label` that is too long for the bar. */
  shortLabel?: string;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

/** The toolbar at the bottom of a screen. */
export function ActionBar({ actions }: { actions: readonly BarAction[] }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { left, right, bottom } = useSafeAreaInsets();
  return (
    <View role="toolbar" style={[styles.bar, { paddingLeft: left, paddingRight: right, paddingBottom: bottom }]}>
      {actions.map(({ icon: Icon, label, shortLabel, onPress, isDestructive, isDisabled }) => {
        const color = isDestructive ? 'danger' : 'text';
        return (
          <Touchable
            key={label}
            label={label}
            onPress={onPress}
            disabled={isDisabled}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={label}
            style={styles.action}
          >
            <Icon size={22} color={colors[color]} />
            <Text variant="caption" weight="medium" color={color} maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {shortLabel ?? label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { flexDirection: 'row', borderTopWidth: 1, borderColor: colors.separator, backgroundColor: colors.surface },
  action: { flex: 1, alignItems: 'center', gap: 2, paddingTop: 10, paddingBottom: SPACING.xs },
}));
