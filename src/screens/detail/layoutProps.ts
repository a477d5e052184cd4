import type { ReactNode } from 'react';
import type { BarAction } from '../../components/ActionBar';
import type { Amplification } from './useAmplification';
import type { DetailPlayback, Playlist } from './useDetailPlayback';

/** The props that `AudioLayout` and `ImageLayout` share. */
export interface LayoutProps {
  playlist: Playlist;
  playback: DetailPlayback;
  amplification: Amplification;
  /** In the toolbar, or in landscape in the header. */
  actions: readonly BarAction[];
  /** Opens `newTagSheet`. */
  onAddTag: () => void;
  /** Must keep its position in the tree through a rotation, or it loses the typed name. */
  newTagSheet: ReactNode;
}
