import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, type PinchGesture } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { IconButton } from '../../components/IconButton';
import { useServices } from '../../hooks/useServices';
import { COLORS, MEDIA_COLORS, RADIUS, SPACING } from '../../theme/tokens';

const STEP_PERCENT = 10;
/** The increase of `zoom` (0 to 1) for each doubling of the pinch scale. */
const ZOOM_PER_DOUBLING = 0.2;

export function useZoomGesture(isEnabled: boolean): PinchGesture {
  const { capture } = useServices();
  return useMemo(
    () =>
      Gesture.Pinch()
        .enabled(isEnabled)
        .runOnJS(true)
        .onChange(({ scaleChange }) =>
          capture.setZoom(capture.view.getState().zoom + ZOOM_PER_DOUBLING * Math.log2(scaleChange)),
        ),
    [capture, isEnabled],
  );
}

/** Zooms without a pinch. It shows no factor, because expo-camera does not expose the camera's maximum. */
export function ZoomControl(): ReactElement {
  const { capture } = useServices();
  const zoomPercent = useStore(capture.view, ({ zoom }) => Math.round(zoom * 100));

  function stepZoom(direction: 1 | -1): void {
    capture.setZoom((zoomPercent + direction * STEP_PERCENT) / 100);
  }

  return (
    <View style={styles.control}>
      <View style={styles.background} />
      <IconButton
        icon={ZoomOut}
        label="Zoom out"
        color="text"
        isDisabled={zoomPercent === 0}
        onPress={() => stepZoom(-1)}
      />
      <View
        accessible
        role="progressbar"
        aria-label="Zoom"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={zoomPercent}
        style={styles.track}
      >
        <View style={[styles.fill, { width: `${zoomPercent}%` }]} />
      </View>
      <IconButton
        icon={ZoomIn}
        label="Zoom in"
        color="text"
        isDisabled={zoomPercent === 100}
        onPress={() => stepZoom(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', alignItems: 'center' },
  background: {
    ...StyleSheet.absoluteFill,
    marginVertical: SPACING.xs,
    borderRadius: RADIUS.capsule,
    backgroundColor: MEDIA_COLORS.capsule,
  },
  track: { width: 30, height: 3, overflow: 'hidden', borderRadius: 2, backgroundColor: COLORS.dark.chartBar },
  fill: { height: '100%', backgroundColor: COLORS.dark.accent },
});
