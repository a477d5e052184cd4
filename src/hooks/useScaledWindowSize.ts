import { useWindowDimensions } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import type { LayoutSize } from './useLayoutSize';

/** The window's size divided by the text's scale, so that one breakpoint covers a small phone and large text. */
export function useScaledWindowSize(): LayoutSize {
  const { width, height, fontScale } = useWindowDimensions();
  const textScale = Math.min(fontScale, useTheme().maxFontScale);
  return { width: width / textScale, height: height / textScale };
}
