import type { ViewStyle } from 'react-native';
import { useContentInsets } from '../../hooks/useContentInsets';
import { SPACING } from '../../theme/tokens';

/** The content padding of `Screen`, side by side, because LegendList does not read `paddingHorizontal` everywhere. */
export function useListInsets(): ViewStyle {
  const { paddingHorizontal, paddingBottom } = useContentInsets();
  return { paddingTop: SPACING.xs, paddingLeft: paddingHorizontal, paddingRight: paddingHorizontal, paddingBottom };
}
