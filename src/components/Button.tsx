import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles, useTheme } from '../theme/ThemeProvider';
import { MEDIA_COLORS, RADIUS, SPACING, TOUCH_TARGET_SIZE_PT } from '../theme/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A labelled command. */
export interface Action {
  label: string;
  onPress: () => void;
}

interface ButtonProps extends Action {
  variant?: 'primary' | 'secondary' | 'danger' | 'plain';
  icon?: LucideIcon;
  isIconFilled?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  /** Uses the `callout` text size, for a button beside small text. */
  isCompact?: boolean;
  /** The header's height is fixed, so its text keeps its size, as the system's own does. */
  isInHeader?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon: Icon,
  isIconFilled,
  isDisabled,
  isBusy,
  isCompact,
  isInHeader,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  // A translucent accent turns brown on a dark background.
  const shownVariant = isDisabled && variant !== 'plain' ? 'secondary' : variant;
  const color = {
    primary: colors.onAccent,
    secondary: colors.text,
    danger: MEDIA_COLORS.white,
    plain: colors.accentText,
  }[shownVariant];

  return (
    <Touchable
      label={label}
      ignoresSecondTap
      onPress={isBusy ? undefined : onPress}
      disabled={isDisabled}
      aria-busy={isBusy}
      style={[styles.button, styles[shownVariant], style]}
    >
      {isBusy ? (
        <ActivityIndicator color={color} />
      ) : (
        Icon && <Icon size={20} color={color} fill={isIconFilled ? color : 'none'} />
      )}
      <Text
        variant={isCompact ? 'callout' : 'body'}
        weight="semibold"
        isCentered
        allowFontScaling={!isInHeader}
        style={{ color }}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: 52,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.capsule,
  },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.fill },
  danger: { backgroundColor: MEDIA_COLORS.recording },
  plain: { minHeight: TOUCH_TARGET_SIZE_PT, paddingHorizontal: SPACING.md },
}));
