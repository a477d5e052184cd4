import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { createThemedStyles, useTheme } from '../theme/ThemeProvider';
import { RADIUS, TOUCH_TARGET_SIZE_PT } from '../theme/tokens';
import type { Action } from './Button';
import { Touchable } from './Touchable';

const ICON_COLOR_NAMES = { primary: 'onAccent', secondary: 'text', error: 'danger' } as const;

interface RoundButtonProps extends Action {
  icon: LucideIcon;
  isIconFilled?: boolean;
  variant?: keyof typeof ICON_COLOR_NAMES;
}

/** An icon on a filled circle. Only screen readers get `label`. */
export function RoundButton({
  icon: Icon,
  isIconFilled,
  variant = 'secondary',
  ...action
}: RoundButtonProps): ReactElement {
  const styles = useStyles();
  const color = useTheme().colors[ICON_COLOR_NAMES[variant]];
  return (
    <Touchable {...action} style={[styles.button, variant === 'primary' && styles.primary]}>
      <Icon size={isIconFilled ? 16 : 20} color={color} fill={isIconFilled ? color : 'none'} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: TOUCH_TARGET_SIZE_PT,
    height: TOUCH_TARGET_SIZE_PT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.capsule,
    backgroundColor: colors.fill,
  },
  primary: { backgroundColor: colors.accent },
}));
