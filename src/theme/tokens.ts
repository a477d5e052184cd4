import type { TextStyle, ViewStyle } from 'react-native';

export type ColorScheme = 'light' | 'dark';

const DARK_COLORS = {
  background: '#0c0d10',
  surface: '#191b20',
  fill: '#262930',
  /** The selected segment, on `fill`. */
  raisedFill: '#3a3e48',
  separator: '#2b2e36',
  text: '#f5f5f7',
  textSecondary: '#a0a4ae',
  chartBar: '#565b67',
  accent: '#ffb829',
  onAccent: '#1a1200',
  accentText: '#ffb829',
  danger: '#ff5147',
  /** For text on `background`, where the light `danger` falls short of 4.5:1. */
  dangerText: '#ff5147',
};

export type ColorName = keyof typeof DARK_COLORS;
export type Colors = Record<ColorName, string>;

export const COLORS: Record<ColorScheme, Colors> = {
  dark: DARK_COLORS,
  light: {
    background: '#f6f5f2',
    surface: '#ffffff',
    fill: '#e9e7e2',
    raisedFill: '#ffffff',
    separator: '#ebe9e4',
    text: '#16171a',
    textSecondary: '#64676f',
    chartBar: '#c3c2be',
    accent: '#f5a400',
    onAccent: '#1a1200',
    accentText: '#925a00',
    danger: '#d92d20',
    dangerText: '#c4261a',
  },
};

/** Colours on and around images, the same in both appearances. */
export const MEDIA_COLORS = {
  black: '#000000',
  white: '#ffffff',
  /** Dark enough for 4.5:1 text over a white image, and light enough to show on a black one. */
  capsule: 'rgba(33, 36, 42, 0.9)',
  backdrop: 'rgba(0, 0, 0, 0.6)',
  /** A red that carries white text. */
  recording: '#d92d20',
  dimmedAccent: '#8f6a17',
  dimmedBar: '#4d3a0e',
  dimmedText: '#62646b',
};

/** `hexColor` (`#rrggbb`) at 22% opacity. */
export function getTintColor(hexColor: string): string {
  return `${hexColor}38`;
}

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const RADIUS = { control: 12, card: 18, sheet: 26, capsule: 999 };
export const TOUCH_TARGET_SIZE_PT = 44;
/** Keeps lines readable in landscape. */
export const MAX_CONTENT_WIDTH_PT = 620;
export const TRANSITION_MS = 200;

/** An equal share of a row. With `flex: 1`, Yoga would keep a view's portrait height as its basis after a rotation. */
export const EQUAL_COLUMN = { width: 0, flexGrow: 1 };

/** Two children at the ends of a row. The second wraps under the first when they do not fit. */
export const SPLIT_ROW = {
  flexDirection: 'row',
  flexWrap: 'wrap',
  alignItems: 'center',
  alignContent: 'center',
  justifyContent: 'space-between',
  columnGap: SPACING.sm,
} satisfies ViewStyle;

export const TEXT_VARIANTS = {
  display: { fontSize: 84, lineHeight: 92, fontWeight: '200' },
  title: { fontSize: 30, lineHeight: 36, fontWeight: '700', letterSpacing: -0.6 },
  heading: { fontSize: 19, lineHeight: 25, fontWeight: '600', letterSpacing: -0.3 },
  body: { fontSize: 17, lineHeight: 23, letterSpacing: -0.3 },
  callout: { fontSize: 15, lineHeight: 20, letterSpacing: -0.2 },
  caption: { fontSize: 13, lineHeight: 18, letterSpacing: -0.1 },
} satisfies Record<string, TextStyle>;
