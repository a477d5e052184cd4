import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { PlayerSurface } from '../../components/PlayerSurface';
import { findThumbnailPath, type Recording } from '../../core/library/recording';
import type { Player } from '../../core/playback/player';
import { useServices } from '../../hooks/useServices';
import { UnplayableMessage } from './UnplayableMessage';
import { ZoomView } from './ZoomView';

interface ImagePageProps {
  recording: Recording;
  onTap: () => void;
}

/** The thumbnail, uncropped. It shows during a swipe and until a video has a frame. */
export function Poster({ recording }: { recording: Recording }): ReactElement | null {
  const { files } = useServices().adapters;
  const thumbnailPath = findThumbnailPath(recording);
  if (thumbnailPath === null) return null;
  return (
    <Image
      source={{ uri: files.getUri(thumbnailPath) }}
      cachePolicy="memory"
      contentFit="contain"
      style={StyleSheet.absoluteFill}
    />
  );
}

export function VideoPage({ recording, player, onTap }: ImagePageProps & { player: Player }): ReactElement {
  const hasFailed = useStore(player.store, ({ status }) => status === 'failed');
  if (hasFailed) return <UnplayableMessage kind="video" />;
  return (
    <ZoomView onTap={onTap}>
      <Poster recording={recording} />
      <PlayerSurface player={player} recordingId={recording.id} />
    </ZoomView>
  );
}

export function PhotoPage({ recording, onTap }: ImagePageProps): ReactElement {
  const { files } = useServices().adapters;
  const [aspectRatio, setAspectRatio] = useState<number>();
  const [hasFailed, setHasFailed] = useState(false);
  if (hasFailed) return <UnplayableMessage kind="photo" />;
  return (
    <ZoomView aspectRatio={aspectRatio} onTap={onTap}>
      <Poster recording={recording} />
      <Image
        accessible
        accessibilityLabel="Photo"
        source={{ uri: files.getUri(recording.filePath) }}
        cachePolicy="none"
        // Zooming needs the full resolution. With `fill`, Android reduces only a bitmap that is too large to draw.
        contentFit={aspectRatio === undefined ? 'contain' : 'fill'}
        allowDownscaling={Platform.OS === 'android'}
        onLoad={({ source }) => setAspectRatio(source.width / source.height)}
        onError={() => setHasFailed(true)}
        style={StyleSheet.absoluteFill}
      />
    </ZoomView>
  );
}
