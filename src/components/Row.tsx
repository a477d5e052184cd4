import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import { MEDIA_COLORS, SPACING, SPLIT_ROW } from '../theme/tokens';
import { doubleTapGuard } from './doubleTapGuard';
import { preventUnitBreaks } from '../core/format/preventLineBreaks';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RowContentProps {
  label: string;
  description?: string;
  value?: string;
  icon?: LucideIcon;
  /** Drawn instead of an icon, such as a thumbnail or a tag's dot. */
  leading?: ReactNode;
  isDestructive?: boolean;
}

function RowContent({ label, description, value, icon: Icon, leading, isDestructive }: RowContentProps): ReactElement {
  const { colors } = useTheme();
  return (
    <>
      {leading}
      {Icon && <Icon size={20} color={isDestructive ? colors.danger : colors.textSecondary} />}
      <View style={styles.texts}>
        <View style={SPLIT_ROW}>
          <Text color={isDestructive ? 'danger' : 'text'} weight={leading && description ? 'semibold' : undefined}>
            {label}
          </Text>
          {value !== undefined && <Text color="textSecondary">{value}</Text>}
        </View>
        {description !== undefined && (
          <Text variant="caption" color="textSecondary">
            {preventUnitBreaks(description)}
          </Text>
        )}
      </View>
    </>
  );
}

function getAccessibilityLabel({ label, value, description }: RowContentProps): string {
  return [label, value, description].filter(Boolean).join(', ');
}

interface RowProps extends RowContentProps {
  onPress?: () => void;
  /** A control at the end of a row that is not pressable itself. */
  trailing?: ReactNode;
}

/** A line of a `Section`. */
export function Row({ onPress, trailing, ...content }: RowProps): ReactElement {
  const { colors } = useTheme();
  if (!onPress) {
    return (
      <View accessible={trailing === undefined} style={styles.row}>
        <RowContent {...content} />
        {trailing}
      </View>
    );
  }
  // With a `description`, the line of `label` is above the chevron, so `value` gets its own column.
  const hasValueColumn = content.value !== undefined && content.description !== undefined;
  return (
    <Touchable label={getAccessibilityLabel(content)} onPress={onPress} style={styles.row}>
      <RowContent {...content} value={hasValueColumn ? undefined : content.value} />
      {hasValueColumn && <Text color="textSecondary">{content.value}</Text>}
      {!content.isDestructive && (
        <View style={styles.chevron}>
          <ChevronRight size={18} color={colors.textSecondary} />
        </View>
      )}
    </Touchable>
  );
}

interface SwitchRowProps extends RowContentProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ isOn, onChange, ...content }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  const trackColor = { false: colors.chartBar, true: colors.accent };

  function handleValueChange(value: boolean): void {
    if (doubleTapGuard.acceptPress()) onChange(value);
  }

  return (
    <Row
      {...content}
      trailing={
        <Switch
          // Switch does not convert `aria-label`.
          accessibilityLabel={content.label}
          style={styles.switch}
          value={isOn}
          onValueChange={handleValueChange}
          trackColor={trackColor}
          thumbColor={MEDIA_COLORS.white}
        />
      }
    />
  );
}

interface OptionRowProps extends RowContentProps {
  role?: 'radio' | 'checkbox';
  isChecked: boolean | 'mixed';
  onPress: () => void;
  /** Replaces the check mark. */
  trailing?: ReactNode;
}

export function OptionRow({ role = 'radio', isChecked, onPress, trailing, ...content }: OptionRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      role={role}
      label={content.label}
      accessibilityHint={content.description}
      aria-checked={isChecked}
      onPress={onPress}
      style={styles.row}
    >
      <RowContent {...content} />
      {trailing ?? (
        <View style={styles.checkMark}>
          {isChecked && <Check size={20} strokeWidth={2.5} color={colors.accentText} />}
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 48,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  texts: { flex: 1, paddingVertical: 2 },
  chevron: { marginLeft: -SPACING.sm, marginRight: -SPACING.xs },
  switch: { alignSelf: 'center' },
  checkMark: { width: 20 },
});
