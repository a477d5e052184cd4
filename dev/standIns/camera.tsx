import type { ComponentType, ReactElement } from 'react';
import { CAMERA_DIRECTORY, type Camera, type CameraConfiguration } from '../../src/ports/camera';
import type { PreviewStore } from '../previewState';
import { waitForTimeout } from '../waitForTimeout';
import type { BlobStore } from './blobStore';
import { addVideoTrack, createMp4Output, finalizeMp4 } from './mp4Encoder';
import { drawCoverImage, encodeJpeg, loadScene, setFrameSize, type SourceImage, type SceneName } from './images';

/** Low enough for a software encoder on a busy machine. */
const FRAME_INTERVAL_MS = 100;
const LAST_FRAME_DURATION_SEC = 0.01;
const FLASH_FRAME_COUNT = 3;
const DRIFT_PERIOD_MS = 20_000;
/** Gives a 4:3 frame. */
const PHOTO_SHORT_SIDE_PX = 960;
const MAX_ZOOM_FACTOR = 8;

export interface CameraControls {
  /** Turns the next few frames white. */
  flashScene: () => void;
  /** Rejects if the browser cannot open the computer's camera. */
  setComputerCamera: (isEnabled: boolean) => Promise<void>;
}

interface CameraStandIn extends CameraControls {
  camera: Camera;
  CameraPreview: ComponentType;
}

interface RecordingPeriod {
  startMs: number;
  stopMs: number | null;
}

function selectScene({ facing, orientation }: CameraConfiguration): SceneName {
  if (orientation === 'portrait') return facing === 'rear' ? 'dogs' : 'livingRoom';
  return facing === 'rear' ? 'garden' : 'stream';
}

/** Encodes `canvas` until `period.stopMs` is set. */
async function recordCanvas(canvas: HTMLCanvasElement, period: RecordingPeriod): Promise<Blob> {
  const output = createMp4Output();
  const track = addVideoTrack(output, canvas);
  await output.start();
  let frameMs = period.startMs;
  do {
    await Promise.all([track.add((frameMs - period.startMs) / 1000), waitForTimeout(FRAME_INTERVAL_MS)]);
    frameMs = performance.now();
  } while (period.stopMs === null);
  // The app derives the video's start from its end, so the file ends at the stop call even if frames were late.
  await track.add((period.stopMs - period.startMs) / 1000, LAST_FRAME_DURATION_SEC);
  return finalizeMp4(output);
}

export function createCameraStandIn(blobs: BlobStore, store: PreviewStore): CameraStandIn {
  const canvas = document.createElement('canvas');
  canvas.style.cssText = 'display: block; width: 100%; height: 100%';
  const context = canvas.getContext('2d', { alpha: false })!;
  const webcamVideo = Object.assign(document.createElement('video'), { muted: true });
  let webcamStream: MediaStream | null = null;
  let frameTimer: number | undefined;
  let isTorchOn = false;
  let zoomFactor = 1;
  let activeRecording: RecordingPeriod | null = null;
  let remainingFlashFrameCount = 0;

  function fillFrame(color: string): void {
    context.fillStyle = color;
    context.fillRect(0, 0, canvas.width, canvas.height);
  }

  function drawFrame(scene: SourceImage): void {
    if (webcamStream) {
      const { videoWidth: width, videoHeight: height } = webcamVideo;
      drawCoverImage(canvas, { source: webcamVideo, width, height, focusX: 0.5, focusY: 0.5 }, zoomFactor);
    } else {
      const driftFactor = 1.02 - 0.02 * Math.cos((2 * Math.PI * performance.now()) / DRIFT_PERIOD_MS);
      drawCoverImage(canvas, scene, zoomFactor * driftFactor);
    }
    if (store.getState().isSceneDark) fillFrame(`rgb(0 0 0 / ${isTorchOn ? 0.3 : 0.98})`);
    else if (isTorchOn) fillFrame('rgb(255 250 235 / 0.35)');
    if (remainingFlashFrameCount > 0) {
      remainingFlashFrameCount--;
      fillFrame('white');
    }
  }

  function stopRecording(): void {
    if (activeRecording) activeRecording.stopMs = performance.now();
    activeRecording = null;
  }

  store.subscribe(({ isCameraUnavailable }) => {
    if (isCameraUnavailable) stopRecording();
  });

  async function writeCameraFile(blob: Blob, extension: string): Promise<string> {
    const path = `${CAMERA_DIRECTORY}/${crypto.randomUUID()}.${extension}`;
    await blobs.writeBlobs([[path, blob]]);
    return path;
  }

  const camera: Camera = {
    async open(configuration) {
      if (store.getState().isCameraUnavailable) throw new Error('Simulated fault: isCameraUnavailable');
      setFrameSize(canvas, configuration.orientation);
      if (configuration.mode === 'photo')
        canvas[canvas.width < canvas.height ? 'width' : 'height'] = PHOTO_SHORT_SIDE_PX;
      canvas.style.objectFit = configuration.mode === 'photo' ? 'contain' : 'cover';
      canvas.style.visibility = '';
      const scene = loadScene(selectScene(configuration));
      window.clearInterval(frameTimer);
      frameTimer = window.setInterval(() => void scene.then(drawFrame), FRAME_INTERVAL_MS);
      drawFrame(await scene);
    },
    close() {
      window.clearInterval(frameTimer);
      canvas.style.visibility = 'hidden';
      isTorchOn = false;
      stopRecording();
    },
    async recordVideo() {
      if (activeRecording) throw new Error('recordVideo was called during a recording');
      activeRecording = { startMs: performance.now(), stopMs: null };
      return writeCameraFile(await recordCanvas(canvas, activeRecording), 'mp4');
    },
    stopRecording,
    takePhoto: async () => writeCameraFile(await encodeJpeg(canvas), 'jpg'),
    setZoom(zoom) {
      zoomFactor = MAX_ZOOM_FACTOR ** zoom;
    },
    setTorch(isOn) {
      isTorchOn = isOn;
    },
  };

  function attachCanvas(container: HTMLDivElement | null): void {
    container?.append(canvas);
  }

  function CameraPreview(): ReactElement {
    return <div ref={attachCanvas} style={{ position: 'absolute', inset: 0, background: 'black' }} />;
  }

  return {
    camera,
    CameraPreview,
    flashScene() {
      fillFrame('white');
      remainingFlashFrameCount = FLASH_FRAME_COUNT;
    },
    async setComputerCamera(isEnabled) {
      webcamStream?.getTracks().forEach((track) => track.stop());
      webcamStream = isEnabled ? await navigator.mediaDevices.getUserMedia({ video: { height: 720 } }) : null;
      webcamVideo.srcObject = webcamStream;
      if (webcamStream) await webcamVideo.play();
    },
  };
}
