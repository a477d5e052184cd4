import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH_PT, SPACING } from '../theme/tokens';

export interface ContentInsets {
  paddingHorizontal: number;
  paddingBottom: number;
}

/** Padding that clears the safe area and centres content of at most `maxWidth`. */
export function useContentInsets(maxWidth = MAX_CONTENT_WIDTH_PT): ContentInsets {
  const { width } = useWindowDimensions();
  const { left, right, bottom } = useSafeAreaInsets();
  return {
    paddingHorizontal: Math.max(SPACING.lg + Math.max(left, right), (width - maxWidth) / 2),
    paddingBottom: Math.max(SPACING.lg, bottom + SPACING.sm),
  };
}
