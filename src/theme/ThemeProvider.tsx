import { createContext, useContext, useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { COLORS, type Colors, type ColorScheme } from './tokens';

export interface Theme {
  colorScheme: ColorScheme;
  /** The `colorScheme` of the outermost provider: the app's appearance. */
  rootColorScheme: ColorScheme;
  colors: Colors;
  /** The largest multiple of its size that text takes from the system's text size. */
  maxFontScale: number;
  systemFontScale: number;
}

const DEFAULT_MAX_FONT_SCALE = 2;

const DEFAULT_THEME: Theme = {
  colorScheme: 'dark',
  rootColorScheme: 'dark',
  colors: COLORS.dark,
  maxFontScale: DEFAULT_MAX_FONT_SCALE,
  systemFontScale: 1,
};

const ThemeContext = createContext<Theme | null>(null);

interface ThemeProviderProps {
  colorScheme: ColorScheme;
  maxFontScale?: number;
  children: ReactNode;
}

export function ThemeProvider({
  colorScheme,
  maxFontScale = DEFAULT_MAX_FONT_SCALE,
  children,
}: ThemeProviderProps): ReactElement {
  const systemFontScale = useWindowDimensions().fontScale;
  const rootColorScheme = useContext(ThemeContext)?.rootColorScheme ?? colorScheme;
  const theme = useMemo(
    () => ({ colorScheme, rootColorScheme, colors: COLORS[colorScheme], maxFontScale, systemFontScale }),
    [colorScheme, rootColorScheme, maxFontScale, systemFontScale],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext) ?? DEFAULT_THEME;
}

/** Builds one style sheet per colour scheme, and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(createStyles(COLORS.light)),
    dark: StyleSheet.create(createStyles(COLORS.dark)),
  };
  return function useStyles(): Styles {
    return stylesByScheme[useTheme().colorScheme];
  };
}
