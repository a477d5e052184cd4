import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { fitContainer, ResumableZoom } from 'react-native-zoom-toolkit';
import { useLayoutSize } from '../../hooks/useLayoutSize';

const MAX_SCALE = 6;

interface ZoomablePhotoProps {
  uri: string;
  /** Off inside a scrolling page, whose own drag it would take. */
  isPanEnabled: boolean;
  onError: () => void;
}

/** Fills its parent. A pinch or a double tap zooms. */
export function ZoomablePhoto({ uri, isPanEnabled, onError }: ZoomablePhotoProps): ReactElement {
  const [size, handleLayout] = useLayoutSize();
  const [aspectRatio, setAspectRatio] = useState<number | null>(null);
  return (
    <View onLayout={handleLayout} style={StyleSheet.absoluteFill}>
      <ResumableZoom key={String(isPanEnabled)} maxScale={MAX_SCALE} panEnabled={isPanEnabled} extendGestures>
        <Image
          accessible
          accessibilityLabel="Photo"
          source={{ uri }}
          cachePolicy="none"
          // Zooming needs the full resolution. With `fill`, Android reduces only a bitmap that is too large to draw.
          contentFit={aspectRatio === null ? 'contain' : 'fill'}
          allowDownscaling={Platform.OS === 'android'}
          onLoad={({ source }) => setAspectRatio(source.width / source.height)}
          onError={onError}
          style={aspectRatio === null ? size : fitContainer(aspectRatio, size)}
        />
      </ResumableZoom>
    </View>
  );
}
