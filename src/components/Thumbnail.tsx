import { Image } from 'expo-image';
import type { LucideIcon } from 'lucide-react-native';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import ImageIcon from 'lucide-react-native/icons/image';
import Video from 'lucide-react-native/icons/video';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { findThumbnailPath, type Recording } from '../core/library/recording';
import { useServices } from '../hooks/useServices';
import { createThemedStyles, useTheme } from '../theme/ThemeProvider';
import { RADIUS } from '../theme/tokens';

interface ThumbnailProps {
  recording: Recording | undefined;
  /** Shown if there is no recording. */
  emptyIcon?: LucideIcon;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** A recording's picture. An icon lies beneath it, for a thumbnail that is missing or still loading. */
export function Thumbnail({ recording, emptyIcon, style, children }: ThumbnailProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { files } = useServices().adapters;
  const Icon = recording ? { photo: ImageIcon, video: Video, audio: AudioLines }[recording.kind] : emptyIcon;
  const thumbnailPath = recording && findThumbnailPath(recording);
  return (
    <View aria-hidden style={[styles.tile, style]}>
      {Icon && <Icon size={22} color={colors.textSecondary} />}
      {thumbnailPath && (
        <Image
          source={{ uri: files.getUri(thumbnailPath) }}
          recyclingKey={recording.id}
          // expo-image's disk cache would keep a copy of a deleted thumbnail.
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      )}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    width: 56,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.control,
    backgroundColor: colors.fill,
  },
}));
