import { CAMERA_DIRECTORY, type Camera, type CameraConfiguration } from '../../src/ports/camera';
import { assertContract, UNFINALIZED_MEDIA, type FakeHardware } from './fakeHardware';
import { createFaultQueue, simulateNativeCall, type Fault } from './faultQueue';
import { createSyntheticVideo } from './syntheticMedia';

const IOS_FRAGMENT_DURATION_MS = 10_000;

/** The ground truth of one `recordVideo` or `takePhoto`. Times are monotonic. */
export interface CameraCapture {
  path: string;
  configuration: CameraConfiguration;
  callMs: number;
  firstFrameMs: number;
  /** `null` while it records. */
  endMs: number | null;
  /** Where the playable part of its file ends. `null` if there is none. */
  playableEndMs: number | null;
}

interface RunningVideo {
  capture: CameraCapture;
  resolve: (path: string) => void;
  reject: (error: unknown) => void;
}

/** JPEG markers around `serialNumber`. */
export function createSyntheticPhoto(serialNumber = 0) {
  return Uint8Array.of(0xff, 0xd8, serialNumber >> 8, serialNumber & 0xff, 0xff, 0xd9);
}

export function createFakeCamera(hardware: FakeHardware) {
  const { platform, clock, files, appVisibility } = hardware;
  const { takeFault, ...faultControls } = createFaultQueue<'open' | 'recordVideo' | 'stopRecording' | 'takePhoto'>();
  const latencies = { openMs: 400, firstFrameMs: 300, finalizationMs: 100, photoMs: 300 };
  const captures: CameraCapture[] = [];
  let connection: { configuration: CameraConfiguration; isReady: boolean } | null = null;
  let video: RunningVideo | null = null;
  let photo: CameraCapture | null = null;
  let isTorchOn = false;
  let zoom = 0;

  function beginCapture(mode: CameraConfiguration['mode'], extension: string, latencyMs: number) {
    assertContract(hardware, connection?.isReady === true, `A ${mode} was requested before open resolved`);
    assertContract(hardware, connection!.configuration.mode === mode, `A ${mode} was requested in the other mode`);
    assertContract(hardware, !video && !photo, `A ${mode} was requested before the previous capture settled`);
    const capture: CameraCapture = {
      path: `${CAMERA_DIRECTORY}/capture-${captures.length + 1}.${extension}`,
      configuration: connection!.configuration,
      callMs: clock.getMonotonicMs(),
      firstFrameMs: clock.getMonotonicMs() + latencyMs,
      endMs: null,
      playableEndMs: null,
    };
    captures.push(capture);
    return capture;
  }

  /** A file that the app has moved or deleted is not created again. */
  async function writeVideo(capture: CameraCapture, durationMs: number) {
    if (durationMs <= 0) return;
    const bytes = await createSyntheticVideo({
      durationSec: durationMs / 1000,
      container: platform === 'ios' ? 'mov' : 'mp4',
      isPortrait: capture.configuration.orientation === 'portrait',
    });
    if (!files.contents.has(capture.path)) return;
    files.writeFile(capture.path, bytes);
    capture.playableEndMs = capture.firstFrameMs + durationMs;
  }

  /** Updates the file's modification time too. Returns the video's duration. */
  function markLastFrame(capture: CameraCapture) {
    capture.endMs ??= clock.getMonotonicMs();
    if (files.contents.has(capture.path) && capture.playableEndMs === null)
      files.writeFile(capture.path, UNFINALIZED_MEDIA);
    return capture.endMs - capture.firstFrameMs;
  }

  function waitForForeground() {
    return new Promise<void>((resolve) => {
      const unsubscribe = appVisibility.subscribe(() => {
        unsubscribe();
        resolve();
      });
    });
  }

  /** With `reject` the file is complete, but its path is not reported. */
  async function finishVideo(fault?: Fault) {
    const finishingVideo = video;
    if (!finishingVideo || finishingVideo.capture.endMs !== null) return;
    const durationMs = markLastFrame(finishingVideo.capture);
    await simulateNativeCall(clock, latencies.finalizationMs, fault === 'reject' ? undefined : fault);
    if (video !== finishingVideo) return;
    markLastFrame(finishingVideo.capture);
    await writeVideo(finishingVideo.capture, durationMs);
    if (platform === 'ios' && appVisibility.getState() === 'background') await waitForForeground();
    if (video === finishingVideo) video = null;
    if (fault === 'reject' || durationMs <= 0) finishingVideo.reject(new Error('The recording failed'));
    else finishingVideo.resolve(finishingVideo.capture.path);
  }

  /** An abandoned video is playable to its last fragment on iOS, and not at all on Android. */
  function closeCamera() {
    if (video && video.capture.playableEndMs === null) {
      const durationMs = markLastFrame(video.capture);
      if (platform === 'ios') void writeVideo(video.capture, durationMs - (durationMs % IOS_FRAGMENT_DURATION_MS));
    }
    connection = video = photo = null;
    isTorchOn = false;
  }

  appVisibility.subscribe((visibility) => {
    if (visibility === 'background' && video) void finishVideo(takeFault('stopRecording'));
  });

  const camera: Camera = {
    close: closeCamera,
    async open(configuration) {
      assertContract(hardware, connection?.isReady !== false, 'open was called before the previous open settled');
      assertContract(hardware, video === null, 'open was called during a recording');
      const newConnection = { configuration, isReady: false };
      connection = newConnection;
      try {
        await simulateNativeCall(clock, latencies.openMs, takeFault('open'));
      } catch (error) {
        if (connection === newConnection) connection = null;
        throw error;
      }
      if (connection !== newConnection) throw new Error('The camera was closed before it was ready');
      newConnection.isReady = true;
    },
    recordVideo: () =>
      new Promise((resolve, reject) => {
        const capture = beginCapture('video', platform === 'ios' ? 'mov' : 'mp4', latencies.firstFrameMs);
        files.writeFile(capture.path, UNFINALIZED_MEDIA);
        video = { capture, resolve, reject };
        const fault = takeFault('recordVideo');
        if (fault) void finishVideo(fault);
      }),
    stopRecording() {
      if (!video || video.capture.endMs !== null) return;
      const isRequestLost = platform === 'ios' && clock.getMonotonicMs() <= video.capture.firstFrameMs;
      if (!isRequestLost) void finishVideo(takeFault('stopRecording'));
    },
    async takePhoto() {
      const capture = beginCapture('photo', 'jpg', latencies.photoMs);
      photo = capture;
      try {
        await simulateNativeCall(clock, latencies.photoMs, takeFault('takePhoto'));
        if (photo !== capture) throw new Error('The camera was closed before the photo was taken');
      } finally {
        capture.endMs = clock.getMonotonicMs();
        if (photo === capture) photo = null;
      }
      files.writeFile(capture.path, createSyntheticPhoto(captures.length));
      capture.playableEndMs = capture.endMs;
      return capture.path;
    },
    setZoom(nextZoom) {
      zoom = nextZoom;
    },
    setTorch(isOn) {
      isTorchOn = isOn && connection !== null;
    },
  };

  return {
    port: camera,
    ...faultControls,
    latencies,
    captures,
    /** `null` unless the camera is ready. */
    getConfiguration: () => (connection?.isReady ? connection.configuration : null),
    isOpen: () => connection !== null,
    isRecording: () => video !== null,
    getZoom: () => zoom,
    isTorchOn: () => isTorchOn,
    /** The system ends the running recording, as it does when the phone overheats. */
    endRecording: (fault?: Fault) => void finishVideo(fault),
  };
}
