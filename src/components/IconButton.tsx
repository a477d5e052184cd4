import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import { MEDIA_COLORS, RADIUS, TOUCH_TARGET_SIZE_PT, type ColorName } from '../theme/tokens';
import type { Action } from './Button';
import { Touchable } from './Touchable';

interface IconButtonProps extends Action {
  icon: LucideIcon;
  color?: ColorName;
  /** Draws a white icon on a dark circle, for use over an image. */
  isOverMedia?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon: Icon,
  label,
  onPress,
  color = 'accentText',
  isOverMedia,
  isDisabled,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={[styles.button, isOverMedia && styles.overMedia]}
    >
      <Icon size={22} color={isOverMedia ? MEDIA_COLORS.white : colors[color]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: TOUCH_TARGET_SIZE_PT, height: TOUCH_TARGET_SIZE_PT, alignItems: 'center', justifyContent: 'center' },
  overMedia: { borderRadius: RADIUS.capsule, backgroundColor: MEDIA_COLORS.capsule },
});
