import { useState, type ReactElement } from 'react';
import { Platform, TextInput, View, type TextInputProps } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { createThemedStyles, useTheme } from '../theme/ThemeProvider';
import { RADIUS, SPACING, TEXT_VARIANTS } from '../theme/tokens';
import { SecondTapBlocker } from './SecondTapBlocker';
import { Text } from './Text';

interface TextFieldProps extends Omit<TextInputProps, 'onBlur' | 'onFocus'> {
  label: string;
  /** Leaves the label to screen readers, where the placeholder names the field. */
  isLabelHidden?: boolean;
  hint?: string;
  /** Replaces the hint. */
  error?: string;
  onFocus?: () => void;
  onBlur?: () => void;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colors, colorScheme, maxFontScale } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const message = error ?? hint;
  useAnnouncement(error ?? null);

  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <Text variant="caption" weight="semibold" color="textSecondary" style={styles.caption}>
          {label}
        </Text>
      )}
      <SecondTapBlocker>
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textSecondary}
          // Android paints this colour opaquely behind selected text.
          selectionColor={Platform.OS === 'android' ? colors.chartBar : colors.accent}
          cursorColor={colors.accent}
          selectionHandleColor={colors.accent}
          keyboardAppearance={colorScheme}
          maxFontSizeMultiplier={maxFontScale}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          onFocus={() => {
            setIsFocused(true);
            onFocus?.();
          }}
          onBlur={() => {
            setIsFocused(false);
            onBlur?.();
          }}
          style={[styles.input, isFocused && styles.focused, error !== undefined && styles.invalid, style]}
          {...inputProps}
        />
      </SecondTapBlocker>
      {message !== undefined && (
        <Text
          variant="caption"
          weight={error ? 'semibold' : undefined}
          color={error ? 'dangerText' : 'textSecondary'}
          style={styles.caption}
        >
          {message}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: SPACING.sm },
  caption: { paddingHorizontal: SPACING.lg },
  input: {
    minHeight: 48,
    paddingHorizontal: SPACING.lg - 1,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.md,
    borderWidth: 1,
    borderColor: colors.surface,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
    color: colors.text,
    fontSize: TEXT_VARIANTS.body.fontSize,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
}));
