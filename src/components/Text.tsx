import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import { TEXT_VARIANTS, type ColorName } from '../theme/tokens';

const FONT_WEIGHTS = { medium: '500', semibold: '600', bold: '700' } as const;

/** Large text grows less, as the system's own does, so that a word still fits on a line. */
const MAX_FONT_SCALES: Partial<Record<keyof typeof TEXT_VARIANTS, number>> = { display: 1, title: 1.5 };

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof TEXT_VARIANTS;
  color?: ColorName;
  weight?: keyof typeof FONT_WEIGHTS;
  isCentered?: boolean;
  /** Gives all digits one width, for a number that changes. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  isCentered,
  isTabular,
  maxFontSizeMultiplier,
  style,
  ...textProps
}: TextProps): ReactElement {
  const { colors, maxFontScale, systemFontScale } = useTheme();
  const maxScale = MAX_FONT_SCALES[variant] ?? maxFontSizeMultiplier ?? maxFontScale;
  return (
    <NativeText
      maxFontSizeMultiplier={maxScale}
      style={[
        TEXT_VARIANTS[variant],
        { color: colors[color], flexShrink: 1 },
        // Android applies the limit to the font size but not to the line height.
        systemFontScale > maxScale && { lineHeight: undefined },
        weight && { fontWeight: FONT_WEIGHTS[weight] },
        isCentered && { textAlign: 'center' },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...textProps}
    />
  );
}
