import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { Scrim } from '../../components/Scrim';
import { useCaptureSettings } from '../../hooks/useCaptureSettings';
import { useServices } from '../../hooks/useServices';
import { ThemeProvider } from '../../theme/ThemeProvider';
import { MEDIA_COLORS } from '../../theme/tokens';
import { CaptureControls } from './CaptureControls';
import { DimmedScreen } from './DimmedScreen';
import { useZoomGesture } from './ZoomControl';

/** Darkens the image behind the status bar and the summary line. */
const SCRIM_STOPS = [
  { offset: 0, stopOpacity: 0.55 },
  { offset: 0.16, stopOpacity: 0 },
  { offset: 0.6, stopOpacity: 0 },
  { offset: 0.84, stopOpacity: 0.68 },
  { offset: 1, stopOpacity: 0.85 },
];

/** Larger text would push the controls over the whole image. */
const MAX_FONT_SCALE = 1.4;

export function CaptureScreen(): ReactElement {
  const { adapters, capture, screenDimmer } = useServices();
  const { CameraPreview } = adapters.views;
  const sessionId = useStore(capture.store, (state) => state.sessionId);
  const isDimmed = useStore(screenDimmer.isDimmed);
  const usesCamera = useCaptureSettings().mode !== 'audio';
  const zoomGesture = useZoomGesture(usesCamera && !isDimmed);

  /** Returns false, so that the touch still reaches its target. */
  function postponeDimming(): boolean {
    screenDimmer.wakeScreen();
    return false;
  }

  return (
    <ThemeProvider colorScheme="dark" maxFontScale={MAX_FONT_SCALE}>
      <View style={styles.screen}>
        {/* It must never remount: on iOS the native view remembers how a flat phone was last held. */}
        <View style={StyleSheet.absoluteFill}>
          <CameraPreview />
        </View>
        <GestureDetector gesture={zoomGesture}>
          <View
            aria-hidden={isDimmed}
            onStartShouldSetResponderCapture={postponeDimming}
            style={[StyleSheet.absoluteFill, !usesCamera && styles.screen]}
          >
            {usesCamera && <Scrim stops={SCRIM_STOPS} />}
            <CaptureControls />
          </View>
        </GestureDetector>
        {isDimmed && sessionId !== null && <DimmedScreen sessionId={sessionId} />}
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, overflow: 'hidden', backgroundColor: MEDIA_COLORS.black } });
