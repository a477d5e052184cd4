import { useId, type ReactElement } from 'react';
import {
  Pressable,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { doubleTapGuard } from './doubleTapGuard';

const PRESSED_OPACITY = 0.6;
const DISABLED_OPACITY = 0.4;

export interface TouchableProps extends Omit<PressableProps, 'style' | 'aria-label'> {
  /** The accessibility label. */
  label: string;
  /** By default a double tap presses twice, unless the first tap changes `label`. With this it presses once. */
  ignoresSecondTap?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: it has a role and a label, and shows that it is pressed or disabled. */
export function Touchable({
  label,
  ignoresSecondTap,
  style,
  disabled,
  onPress,
  ...pressableProps
}: TouchableProps): ReactElement {
  const id = useId();

  function handlePress(event: GestureResponderEvent): void {
    if (doubleTapGuard.acceptPress(ignoresSecondTap ? undefined : `${id} ${label}`)) onPress?.(event);
  }

  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={handlePress}
      style={({ pressed }) => [
        style,
        pressed && { opacity: PRESSED_OPACITY },
        disabled && { opacity: DISABLED_OPACITY },
      ]}
      {...pressableProps}
    />
  );
}
