import type { CameraView } from 'expo-camera';
import type { ComponentType, ReactElement } from 'react';
import { Platform } from 'react-native';
import { createStore, useStore } from 'zustand';
import { shallow } from 'zustand/shallow';
import { CAMERA_DIRECTORY, type Camera, type CameraConfiguration } from '../ports/camera';
import type { CancelTimer, Clock } from '../ports/clock';
import { CameraSurface, type CameraSurfaceState } from './views/CameraSurface';

/** Time allowed for a mounted view to restart or reconfigure on iOS, where expo-camera signals neither. */
const IOS_RECONFIGURATION_DELAY_MS = 1000;
const PHOTO_JPEG_QUALITY = 0.85;

interface PendingOpen {
  resolve: () => void;
  reject: (error: Error) => void;
  cancelTimer?: CancelTimer;
}

/**
 * `open` mounts a new native view, because only that signals readiness on iOS, and because Android takes a video's
 * rotation from the interface when the view binds the camera. The exception is landscape on iOS: there the view alone
 * remembers how a flat phone was last held, and a new one would record portrait.
 */
export function createCamera(clock: Clock): { camera: Camera; CameraPreview: ComponentType } {
  const surface = createStore<CameraSurfaceState>(() => ({
    viewKey: 0,
    configuration: null,
    isOpen: false,
    isTorchOn: false,
    zoom: 0,
  }));
  let view: CameraView | null = null;
  let viewStatus: 'starting' | 'ready' | 'failed' = 'starting';
  let pendingOpen: PendingOpen | null = null;
  let pendingCapture: Promise<unknown> | null = null;

  function settleOpen(error?: Error): void {
    pendingOpen?.cancelTimer?.();
    if (error) pendingOpen?.reject(error);
    else pendingOpen?.resolve();
    pendingOpen = null;
  }

  function setView(nextView: CameraView | null): void {
    view = nextView;
    viewStatus = 'starting';
    pendingCapture = null;
  }

  function handleReady(viewKey: number): void {
    // On iOS `onCameraReady` also follows `onMountError`.
    if (viewKey !== surface.getState().viewKey || viewStatus === 'failed') return;
    viewStatus = 'ready';
    settleOpen();
  }

  function handleError(viewKey: number, message: string): void {
    if (viewKey !== surface.getState().viewKey) return;
    viewStatus = 'failed';
    settleOpen(new Error(`CameraView ${viewKey} failed to mount: ${message}`));
  }

  function openCamera(configuration: CameraConfiguration): Promise<void> {
    const previousState = surface.getState();
    // After a capture that never settled, a view ignores or rejects every further capture.
    const isViewUsable = viewStatus === 'ready' && pendingCapture === null;
    if (isViewUsable && previousState.isOpen && isSameNativeConfiguration(previousState.configuration, configuration)) {
      return Promise.resolve();
    }

    return new Promise((resolve, reject) => {
      pendingOpen = { resolve, reject };
      if (isViewUsable && Platform.OS === 'ios' && configuration.orientation !== 'portrait') {
        pendingOpen.cancelTimer = clock.startTimer(IOS_RECONFIGURATION_DELAY_MS, () => settleOpen());
        surface.setState({ configuration, isOpen: true });
      } else {
        viewStatus = 'starting';
        surface.setState({ configuration, isOpen: true, viewKey: previousState.viewKey + 1 });
      }
    });
  }

  async function captureFile(
    methodName: 'recordVideo' | 'takePhoto',
    startCapture: (openView: CameraView) => Promise<{ uri: string } | undefined>,
  ): Promise<string> {
    const { isOpen } = surface.getState();
    if (!view) throw new Error(`The camera is not open for ${methodName}: CameraView is not mounted`);
    if (viewStatus === 'starting' || pendingOpen || !isOpen) {
      throw new Error(
        `The camera is not open for ${methodName}: isOpen=${isOpen}, isOpening=${pendingOpen !== null}, viewStatus=${viewStatus}`,
      );
    }
    if (pendingCapture) throw new Error(`${methodName} was called while the previous capture has not settled`);

    const capture = startCapture(view);
    pendingCapture = capture;
    try {
      const result = await capture;
      if (!result) throw new Error(`${methodName} returned no file, because CameraView has no native view`);
      return CAMERA_DIRECTORY + result.uri.slice(result.uri.lastIndexOf('/'));
    } finally {
      if (pendingCapture === capture) pendingCapture = null;
    }
  }

  function CameraPreview(): ReactElement {
    return <CameraSurface {...useStore(surface)} ref={setView} onReady={handleReady} onError={handleError} />;
  }

  const camera: Camera = {
    open: openCamera,
    close() {
      surface.setState({ isOpen: false, isTorchOn: false });
      settleOpen(new Error(`The camera was closed before open resolved: viewStatus=${viewStatus}`));
    },
    // On iOS expo-camera applies `videoBitrate` only together with a codec.
    recordVideo: () => captureFile('recordVideo', (openView) => openView.recordAsync({ codec: 'avc1' })),
    stopRecording: () => view?.stopRecording(),
    takePhoto: () =>
      captureFile('takePhoto', (openView) =>
        openView.takePictureAsync({ quality: PHOTO_JPEG_QUALITY, shutterSound: false }),
      ),
    setTorch: (isOn) => surface.setState(({ isOpen }) => ({ isTorchOn: isOn && isOpen })),
    setZoom: (zoom) => surface.setState({ zoom }),
  };
  return { camera, CameraPreview };
}

/** The iOS view reads the orientation from the accelerometer, so a rotation needs no reconfiguration there. */
function isSameNativeConfiguration(current: CameraConfiguration | null, next: CameraConfiguration): boolean {
  if (!current) return false;
  return shallow(current, Platform.OS === 'ios' ? { ...next, orientation: current.orientation } : next);
}
