import { CameraView } from 'expo-camera';
import { type ReactElement, type Ref, useDeferredValue } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import { type CameraConfiguration, VIDEO_BITS_PER_SEC } from '../../ports/camera';

/** iOS raises the camera's maximum factor, which can exceed 100, to the power of expo-camera's `zoom`. */
const MAX_NATIVE_ZOOM = Platform.OS === 'ios' ? 0.5 : 1;

export interface CameraSurfaceState {
  /** A new value replaces the native view. */
  viewKey: number;
  /** The latest configuration. It stays set while `isOpen` is false. */
  configuration: CameraConfiguration | null;
  isOpen: boolean;
  isTorchOn: boolean;
  zoom: number;
}

interface CameraSurfaceProps extends CameraSurfaceState {
  ref: Ref<CameraView>;
  onReady: (viewKey: number) => void;
  onError: (viewKey: number, message: string) => void;
}

export function CameraSurface({
  ref,
  viewKey,
  configuration,
  isOpen,
  isTorchOn,
  zoom,
  onReady,
  onError,
}: CameraSurfaceProps): ReactElement {
  // On Android a destroyed expo-camera view unbinds every camera, so it must go one commit before its successor comes.
  const isPreviousViewUnmounted = useDeferredValue(viewKey) === viewKey;
  // On iOS an inactive view releases the camera but goes on tracking the phone's orientation.
  const hasView = isPreviousViewUnmounted && (isOpen || Platform.OS === 'ios');

  return (
    // React Native moves the children of a collapsible view, and on iOS expo-camera stops for good when it is moved.
    <View collapsable={false} style={styles.container}>
      {hasView && configuration && (
        <CameraView
          key={viewKey}
          ref={ref}
          style={selectViewStyle(configuration)}
          active={isOpen}
          facing={configuration.facing === 'front' ? 'front' : 'back'}
          mode={configuration.mode === 'photo' ? 'picture' : 'video'}
          videoQuality={configuration.quality}
          videoBitrate={VIDEO_BITS_PER_SEC[configuration.quality]}
          // Stabilization delays frames against the separately recorded audio.
          videoStabilizationMode="off"
          enableTorch={isTorchOn}
          zoom={zoom * MAX_NATIVE_ZOOM}
          animateShutter={false}
          mute
          responsiveOrientationWhenOrientationLocked
          onCameraReady={() => onReady(viewKey)}
          onMountError={({ message }) => onError(viewKey, message)}
        />
      )}
    </View>
  );
}

/** On iOS expo-camera crops a photo to its view's aspect ratio, so that view has the sensor's 4:3. */
function selectViewStyle({ mode, orientation }: CameraConfiguration): ViewStyle {
  if (mode === 'video') return StyleSheet.absoluteFill;
  return orientation === 'portrait' ? styles.portraitPhoto : styles.landscapePhoto;
}

const styles = StyleSheet.create({
  container: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center', backgroundColor: 'black' },
  portraitPhoto: { width: '100%', aspectRatio: 3 / 4 },
  landscapePhoto: { height: '100%', aspectRatio: 4 / 3 },
});
