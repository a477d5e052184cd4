import { useState } from 'react';
import type { ScrollViewProps } from 'react-native';
import { TEXT_VARIANTS } from '../theme/tokens';
import { useIsLandscape } from './useIsLandscape';

export type ScrollListenerProps = Pick<ScrollViewProps, 'onScroll' | 'scrollEventThrottle'>;

/**
 * Returns the header's text for a screen whose content starts with a large `title`, and the props for its scroll view.
 * The text is `title` in landscape or once that has scrolled out of view, and otherwise empty.
 */
export function useCollapsedTitle(title: string): [string, ScrollListenerProps] {
  const [isScrolled, setIsScrolled] = useState(false);
  return [
    useIsLandscape() || isScrolled ? title : '',
    {
      scrollEventThrottle: 16,
      onScroll: ({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > TEXT_VARIANTS.title.lineHeight),
    },
  ];
}
