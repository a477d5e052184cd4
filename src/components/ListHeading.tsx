import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import { SPACING, SPLIT_ROW, TOUCH_TARGET_SIZE_PT } from '../theme/tokens';
import type { Action } from './Button';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface HeadingAction extends Action {
  /** Drawn filled. */
  icon?: LucideIcon;
}

interface ListHeadingProps {
  title: string;
  /** Follows `title`, such as a date. */
  caption?: string;
  leading?: ReactNode;
  action?: HeadingAction;
}

export function ListHeading({ title, caption, leading, action }: ListHeadingProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.heading}>
      <View style={styles.titles}>
        {leading}
        <Text variant="heading" role="heading">
          {title}
        </Text>
        {caption !== undefined && (
          <Text variant="callout" color="textSecondary">
            {caption}
          </Text>
        )}
      </View>
      {action && (
        <Touchable label={`${action.label}: ${title}`} onPress={action.onPress} style={styles.action}>
          {action.icon && <action.icon size={13} color={colors.accentText} fill={colors.accentText} />}
          <Text variant="callout" weight="semibold" color="accentText">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { ...SPLIT_ROW, paddingTop: SPACING.xs },
  titles: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    paddingVertical: 6,
  },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: TOUCH_TARGET_SIZE_PT,
    minWidth: TOUCH_TARGET_SIZE_PT,
  },
});
