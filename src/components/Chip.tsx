import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { Tag } from '../core/library/tag';
import { createThemedStyles, useTheme } from '../theme/ThemeProvider';
import { getTintColor, RADIUS, SPACING, TOUCH_TARGET_SIZE_PT } from '../theme/tokens';
import type { Action } from './Button';
import { TagDot } from './TagDot';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps extends Action {
  icon?: LucideIcon;
  /** `undefined` gives the chip the role `button` instead of `checkbox`. */
  isSelected?: boolean;
  /** Gives the chip the tag's colour. */
  tag?: Tag;
}

export function Chip({ label, onPress, icon: Icon, isSelected, tag }: ChipProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const textColor = isSelected && !tag ? 'background' : 'text';
  const selectedColor = tag ? getTintColor(tag.color) : colors.text;

  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && { backgroundColor: selectedColor }]}>
        {tag && (
          <View style={styles.tagMark}>
            {isSelected ? <Check size={14} strokeWidth={3} color={tag.color} /> : <TagDot tag={tag} />}
          </View>
        )}
        {Icon && <Icon size={16} color={colors[textColor]} />}
        <Text variant="callout" weight="medium" color={textColor}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** Chips that wrap onto further lines. */
export function ChipGroup({ children }: { children: ReactNode }): ReactElement {
  return <View style={useStyles().group}>{children}</View>;
}

const useStyles = createThemedStyles((colors) => ({
  group: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  target: {
    minHeight: TOUCH_TARGET_SIZE_PT,
    minWidth: TOUCH_TARGET_SIZE_PT,
    flexShrink: 1,
    justifyContent: 'center',
    paddingVertical: SPACING.xs,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.capsule,
    backgroundColor: colors.fill,
  },
  tagMark: { width: 14, marginLeft: -2, alignItems: 'center' },
}));
