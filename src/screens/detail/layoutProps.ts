import type { BarAction } from '../../components/ActionBar';
import type { Amplification } from './useAmplification';
import type { DetailPlayback, Playlist } from './useDetailPlayback';

/** What `AudioLayout` and `ImageLayout` arrange. */
export interface LayoutProps {
  playlist: Playlist;
  playback: DetailPlayback;
  amplification: Amplification;
  /** In the toolbar, or in landscape in the header. */
  actions: readonly BarAction[];
}
