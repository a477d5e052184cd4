import type { Orientation } from './device';

export type CameraFacing = 'front' | 'rear';
type CaptureMode = 'video' | 'photo';
type VideoQuality = '720p' | '1080p';

/** The encoder's target for each quality. */
export const VIDEO_BITS_PER_SEC: Record<VideoQuality, number> = { '720p': 4_000_000, '1080p': 8_000_000 };

/** The `FileStore` directory in which the camera writes videos and photos. */
export const CAMERA_DIRECTORY = 'cache/Camera';

export interface CameraConfiguration {
  facing: CameraFacing;
  mode: CaptureMode;
  quality: VideoQuality;
  /** Orientation of the captured media. The caller has already locked the interface to it. */
  orientation: Orientation;
}

/**
 * The camera behind the `CameraPreview` view. It is always muted. No call has a timeout of its own, and any promise
 * may stay pending after a native fault.
 */
export interface Camera {
  /**
   * Starts the camera or changes its configuration. Resolves when it can capture, which needs a mounted
   * `CameraPreview`. Rejects if the camera cannot start. Call it again only after it settled or after `close`, and
   * never during a recording.
   */
  open(configuration: CameraConfiguration): Promise<void>;
  /** Releases the camera and turns the torch off. A recording that is still running is abandoned. */
  close(): void;
  /**
   * Calls the native recorder synchronously; nothing signals when its first frame is written. Resolves with the file's
   * `FileStore` path when the recording ends, by `stopRecording` or by the system. A rejection can leave a file in
   * `CAMERA_DIRECTORY`.
   */
  recordVideo(): Promise<string>;
  /** Asks the running recording to end. iOS can lose a request that precedes the first frame, so repeat it. */
  stopRecording(): void;
  /** Resolves with the `FileStore` path of a JPEG file. Needs `mode: 'photo'`. */
  takePhoto(): Promise<string>;
  setTorch(isOn: boolean): void;
  /** `zoom` is from 0 (none) to 1. It applies immediately, also during a recording, and persists after `close`. */
  setZoom(zoom: number): void;
}
