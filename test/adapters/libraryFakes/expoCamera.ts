// Models CameraView.swift, CameraVideoRecording.swift and ExpoCameraView.kt of expo-camera 57.
import type { CameraPictureOptions, CameraRecordingOptions, CameraViewProps } from 'expo-camera';
import { Component } from 'react';
import type { Orientation } from '../../../src/ports/device';
import { isIos } from '../platform';
import { CACHE_DIRECTORY_URI } from './systemDirectories';

interface CapturedFile {
  uri: string;
  facing: CameraViewProps['facing'];
  orientation: Orientation;
  durationMs?: number;
  bitsPerSec?: number;
  hasAudio?: boolean;
  playedShutterSound?: boolean;
}

function createInitialState() {
  return {
    mountedViews: new Set<CameraView>(),
    capturedFiles: [] as CapturedFile[],
    attitude: 'portrait' as Orientation | 'flat',
    interfaceOrientation: 'portrait' as Orientation,
    /** Every view that starts reports this error. */
    mountErrorMessage: null as string | null,
    ignoresStopRecording: false,
    /** Hook: the clock that measures a recording's duration. */
    getTimeMs: () => 0,
    /** Hook: stores the bytes of a finished file. */
    writeFile: (() => {}) as (file: CapturedFile) => void | Promise<void>,
  };
}

export const fakeCamera = {
  ...createInitialState(),
  reset() {
    Object.assign(this, createInitialState());
  },
  /** Moves the phone. The interface follows, and keeps its orientation while the phone is flat. */
  setAttitude(attitude: Orientation | 'flat') {
    this.attitude = attitude;
    if (attitude !== 'flat') this.interfaceOrientation = attitude;
    this.mountedViews.forEach((view) => view.readAccelerometer());
  },
  getRunningView() {
    return [...this.mountedViews].find((view) => view.isRunning);
  },
};

const REBINDING_PROPS = ['facing', 'mode', 'videoQuality', 'videoBitrate'] as const;

export class CameraView extends Component<CameraViewProps> {
  isRunning = false;
  private orientation: Orientation = 'portrait';
  private finishRecording: (() => void) | null = null;
  /** Android creates a view during render. If its predecessor is destroyed after that, this view is unbound too. */
  private readonly isUnboundByPredecessor = !isIos && fakeCamera.mountedViews.size > 0;

  override componentDidMount() {
    fakeCamera.mountedViews.add(this);
    this.readAccelerometer();
    this.startSession({ signalsReady: true });
  }

  override componentDidUpdate(previousProps: CameraViewProps) {
    const isReconfigured = REBINDING_PROPS.some((name) => previousProps[name] !== this.props[name]);
    if (isReconfigured || (isIos && previousProps.active !== this.props.active)) {
      this.startSession({ signalsReady: !isIos });
    }
  }

  override componentWillUnmount() {
    fakeCamera.mountedViews.delete(this);
  }

  override render() {
    return null;
  }

  readAccelerometer() {
    if (!isIos) return;
    if (fakeCamera.attitude !== 'flat') this.orientation = fakeCamera.attitude;
    else if (!this.props.responsiveOrientationWhenOrientationLocked) this.orientation = 'portrait';
  }

  get isRecording() {
    return this.finishRecording !== null;
  }

  async recordAsync(options: CameraRecordingOptions = {}) {
    if (this.isRecording && isIos) return new Promise(() => {});
    if (this.isRecording) throw new Error('A recording is already in progress');
    if (!this.isRunning || this.props.mode !== 'video') throw new Error('Camera is not ready yet');

    const { orientation } = this;
    const startMs = fakeCamera.getTimeMs();
    await new Promise<void>((resolve) => (this.finishRecording = resolve));
    this.finishRecording = null;
    return this.saveFile(isIos ? 'mov' : 'mp4', {
      orientation,
      durationMs: fakeCamera.getTimeMs() - startMs,
      bitsPerSec: isIos && !options.codec ? undefined : this.props.videoBitrate,
      hasAudio: !this.props.mute,
    });
  }

  stopRecording() {
    if (!fakeCamera.ignoresStopRecording) this.finishRecording?.();
  }

  async takePictureAsync(options: CameraPictureOptions = {}) {
    if (!this.isRunning || (!isIos && this.props.mode !== 'picture')) throw new Error('Failed to capture image');
    return this.saveFile('jpg', { orientation: this.orientation, playedShutterSound: options.shutterSound ?? true });
  }

  private startSession({ signalsReady }: { signalsReady: boolean }) {
    this.isRunning = false;
    void Promise.resolve().then(() => {
      if (!fakeCamera.mountedViews.has(this) || this.isUnboundByPredecessor) return;
      const message = fakeCamera.mountErrorMessage;
      this.isRunning = message === null && !(isIos && this.props.active === false);
      if (!isIos) this.orientation = fakeCamera.interfaceOrientation;
      if (message !== null) this.props.onMountError?.({ message });
      if (signalsReady && (isIos || this.isRunning)) this.props.onCameraReady?.();
    });
  }

  private async saveFile(extension: string, properties: Omit<CapturedFile, 'uri' | 'facing'>) {
    const uri = `${CACHE_DIRECTORY_URI}/Camera/capture-${fakeCamera.capturedFiles.length + 1}.${extension}`;
    const file = { uri, facing: this.props.facing, ...properties };
    fakeCamera.capturedFiles.push(file);
    await fakeCamera.writeFile(file);
    return { uri };
  }
}
