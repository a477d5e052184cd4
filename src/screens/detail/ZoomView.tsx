import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { fitContainer, ResumableZoom, type ResumableZoomRefType } from 'react-native-zoom-toolkit';
import { useLayoutSize } from '../../hooks/useLayoutSize';

const MAX_SCALE = 6;

interface ZoomViewProps {
  /** The aspect ratio of `children`. If it is `undefined`, they fill the view. */
  aspectRatio?: number;
  onTap: () => void;
  children: ReactNode;
}

/** Fills its parent. A pinch or a double tap zooms. */
export function ZoomView({ aspectRatio, onTap, children }: ZoomViewProps): ReactElement {
  const zoomRef = useRef<ResumableZoomRefType>(null);
  const [size, handleLayout] = useLayoutSize();
  const [isZoomed, setIsZoomed] = useState(false);
  return (
    <View onLayout={handleLayout} style={StyleSheet.absoluteFill}>
      <ResumableZoom
        ref={zoomRef}
        maxScale={MAX_SCALE}
        extendGestures
        // At scale 1, a drag is a swipe to another recording.
        panEnabled={isZoomed}
        onGestureEnd={() => setIsZoomed((zoomRef.current?.getState().scale ?? 1) > 1)}
        onTap={onTap}
      >
        <View style={aspectRatio === undefined ? size : fitContainer(aspectRatio, size)}>{children}</View>
      </ResumableZoom>
    </View>
  );
}
