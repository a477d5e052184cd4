import { Image } from 'expo-image';
import type { LucideIcon } from 'lucide-react-native';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import ImageIcon from 'lucide-react-native/icons/image';
import Video from 'lucide-react-native/icons/video';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useStore } from 'zustand';
import { findVisibleThumbnailPath, type Recording, type RecordingKind } from '../core/library/recording';
import type { Tag } from '../core/library/tag';
import { useServices } from '../hooks/useServices';
import { createThemedStyles, useTheme } from '../theme/ThemeProvider';
import { getTintColor, MEDIA_COLORS, RADIUS } from '../theme/tokens';

export const KIND_ICONS: Record<RecordingKind, LucideIcon> = { video: Video, photo: ImageIcon, audio: AudioLines };

const DEFAULT_SIZE_PT = 44;
const ICON_SIZE_FRACTION = 0.45;

interface ThumbnailProps {
  recording: Recording | undefined;
  /** Gives the tile its colour. Defaults to the first tag of `recording` by name. */
  tag?: Tag;
  /** Shown if `recording` is undefined. */
  emptyIcon?: LucideIcon;
  /** Shown in a corner of the image, or as the icon of a tile without one. */
  badgeIcon?: LucideIcon;
  /** The side of the square, in points. */
  size?: number;
  style?: StyleProp<ViewStyle>;
}

/** A recording's image, over a tile that shows for audio and for a dark, missing or loading image. */
export function Thumbnail({
  recording,
  tag,
  emptyIcon,
  badgeIcon: BadgeIcon,
  size = DEFAULT_SIZE_PT,
  style,
}: ThumbnailProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { adapters, library } = useServices();
  const firstTag = useStore(library.store, ({ tags }) => tags.find(({ id }) => recording?.tagIds.includes(id)));
  const tagColor = (tag ?? firstTag)?.color;
  const Icon = BadgeIcon ?? (recording ? KIND_ICONS[recording.kind] : emptyIcon);
  const thumbnailPath = recording && findVisibleThumbnailPath(recording);
  return (
    <View aria-hidden style={[styles.tile, { width: size, height: size }, tagColor && styles.tintedTile, style]}>
      {tagColor && <View style={[StyleSheet.absoluteFill, { backgroundColor: getTintColor(tagColor) }]} />}
      {Icon && <Icon size={Math.round(size * ICON_SIZE_FRACTION)} color={tagColor ?? colors.textSecondary} />}
      {thumbnailPath && (
        <Image
          source={{ uri: adapters.files.getUri(thumbnailPath) }}
          recyclingKey={recording.id}
          // expo-image's disk cache would keep a copy of a deleted thumbnail.
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      )}
      {BadgeIcon && thumbnailPath && (
        <View style={styles.badge}>
          <BadgeIcon size={11} strokeWidth={2.5} color={MEDIA_COLORS.white} />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.control,
    backgroundColor: colors.fill,
  },
  badge: {
    position: 'absolute',
    right: 3,
    bottom: 3,
    padding: 4,
    borderRadius: RADIUS.capsule,
    backgroundColor: MEDIA_COLORS.capsule,
  },
  tintedTile: { backgroundColor: colors.surface },
}));
