import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useScaledWindowSize } from '../../hooks/useScaledWindowSize';
import { useTheme } from '../../theme/ThemeProvider';
import { MEDIA_COLORS, RADIUS, SPACING, TOUCH_TARGET_SIZE_PT, type ColorName } from '../../theme/tokens';

/** In a narrower window, the text takes the icons' width. */
const MIN_WIDTH_WITH_ICONS_PT = 350;

interface MediaChipProps {
  text: string;
  /** The accessibility label. */
  label: string;
  leadingIcon?: LucideIcon;
  trailingIcon: LucideIcon;
  color?: ColorName;
  /** Lets a narrow row shorten `text`. */
  canTruncate?: boolean;
  onPress: () => void;
}

/** A chip that stays readable over the camera's image. */
export function MediaChip(props: MediaChipProps): ReactElement {
  const { text, label, leadingIcon: LeadingIcon, trailingIcon: TrailingIcon, color = 'text', onPress } = props;
  const iconColor = useTheme().colors[color];
  const hasIcons = useScaledWindowSize().width >= MIN_WIDTH_WITH_ICONS_PT;
  return (
    <Touchable label={label} onPress={onPress} style={[styles.target, props.canTruncate && styles.truncatedTarget]}>
      <View style={styles.chip}>
        {hasIcons && LeadingIcon && <LeadingIcon size={16} color={iconColor} />}
        <Text variant="callout" weight="semibold" color={color} numberOfLines={1}>
          {text}
        </Text>
        {hasIcons && <TrailingIcon size={16} color={iconColor} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET_SIZE_PT, justifyContent: 'center' },
  truncatedTarget: { flexShrink: 1 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.capsule,
    backgroundColor: MEDIA_COLORS.capsule,
  },
});
