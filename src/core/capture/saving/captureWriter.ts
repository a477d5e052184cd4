import type { Adapters } from '../../../ports/adapters';
import type { LocationFix } from '../../../ports/location';
import { convertSecToBufferCount } from '../../audio/bufferCount';
import type { TriggerReading } from '../../audio/trigger';
import type { Recording } from '../../library/recording';
import { createFingerprintBuilder } from '../../similarity/fingerprintBuilder';
import { SECOND_MS } from '../../time/units';
import { applyForegroundTimeout } from '../../time/foregroundTimeout';
import { identifyCameraFile, type CameraFile, type CameraFiles } from './cameraFiles';
import { createJournal } from './journal';
import { createLevelTracer } from './levelTrace';
import {
  createPendingCapture,
  getCameraInputPath,
  getJournalPath,
  storePendingCapture,
  type PendingCapture,
} from './pendingCapture';
import type { AudioTiming } from './timing';

/** The stored level trace, peaks and fingerprint are at most this far behind the journal. */
const CHECKPOINT_BUFFER_COUNT = convertSecToBufferCount(2);
const COLLECT_TIMEOUT_MS = 10_000;

/** Stores a running capture so that it survives a process kill. Every offset counts from the trigger. */
export interface CaptureWriter {
  /** Takes each buffer from the start of the pre-roll to the end of the clip. Copies `samples`. */
  appendAudio(samples: Float32Array, reading: TriggerReading): void;
  /** True if the clip must end, because the journal has reached its size limit or cannot be written. */
  isJournalFull(): boolean;
  setLocation(fix: LocationFix): void;
  /** For a video and a photo. `startCallOffsetSec` is negative if the video continues a pre-roll segment. */
  markCameraStart(startCallOffsetSec: number): void;
  /** Call it only if the app's stop call ended the video. */
  markVideoStop(stopCallOffsetSec: number): void;
  /** Names the AAC file that holds a video's soundtrack. Call it again with `endOffsetSec` before closing that file. */
  setRecorderFile(file: AudioTiming): void;
  /**
   * Moves the camera's file out of the cache, which the system may empty. `path` is `null` if the camera reported none.
   * Await it before the camera starts again. Never rejects: the save repeats a failed move.
   */
  collectCameraFile(path: string | null): Promise<void>;
  /** For the save queue. Later calls of the other methods store nothing. `closeJournal` can be repeated. */
  finishCapture(): { capture: PendingCapture; closeJournal: () => Promise<void> };
}

type Dependencies = Pick<Adapters, 'files' | 'keyValueStore' | 'clock' | 'appVisibility' | 'logError'> & {
  cameraFiles: CameraFiles;
};

export function createCaptureWriter(
  { files, keyValueStore, clock, appVisibility, logError, cameraFiles }: Dependencies,
  draft: Recording,
  assumedStartLatencySec: number,
): CaptureWriter {
  const journal = createJournal({ files, logError }, getJournalPath(draft.id));
  const levelTracer = createLevelTracer(-draft.preRollSec);
  const fingerprintBuilder = createFingerprintBuilder();
  const startMs = clock.getMonotonicMs();
  const peaks = { peakLevel: draft.peakLevel, peakAboveBackgroundDb: draft.peakAboveBackgroundDb };
  let capture = createPendingCapture(draft);
  let bufferCountSinceTrigger = -convertSecToBufferCount(draft.preRollSec);
  let isFinished = false;

  /** Stores `capture` with `changes` and the measurements so far. */
  function storeCheckpoint(changes: Partial<PendingCapture> = {}): void {
    if (isFinished) return;
    const durationSec = draft.preRollSec + (clock.getMonotonicMs() - startMs) / SECOND_MS;
    capture = { ...capture, ...changes, levelTrace: levelTracer.getTrace() };
    capture.draft = { ...capture.draft, ...peaks, durationSec, fingerprint: fingerprintBuilder.getFingerprint() };
    void storePendingCapture({ keyValueStore, logError }, capture);
  }

  async function identifyAndMoveCameraFile(path: string | null): Promise<void> {
    const cameraFile: CameraFile =
      path === null ? await identifyCameraFile(files, capture.cameraFile, draft.kind) : { status: 'named', path };
    storeCheckpoint({ cameraFile });
    if (cameraFile.status !== 'named') return;
    await cameraFiles.moveCameraFile(cameraFile.path, getCameraInputPath(draft.id, cameraFile.path));
  }

  storeCheckpoint();

  return {
    appendAudio(samples, reading) {
      if (isFinished) return;
      const { level, meterLevel, aboveBackgroundDb } = reading;
      journal.appendSamples(samples);
      levelTracer.addLevel(meterLevel);
      fingerprintBuilder.addReading(reading);
      peaks.peakLevel = Math.max(peaks.peakLevel ?? 0, Math.round(level));
      peaks.peakAboveBackgroundDb = Math.max(peaks.peakAboveBackgroundDb ?? 0, Math.round(aboveBackgroundDb));
      bufferCountSinceTrigger++;
      if (bufferCountSinceTrigger >= 0 && bufferCountSinceTrigger % CHECKPOINT_BUFFER_COUNT === 0) storeCheckpoint();
    },
    isJournalFull: () => journal.isFull(),
    setLocation: (fix) => storeCheckpoint({ draft: { ...capture.draft, ...fix } }),
    markCameraStart(startCallOffsetSec) {
      storeCheckpoint({
        cameraFile: { status: 'started', foreignPaths: cameraFiles.listStalePaths() },
        video: draft.kind === 'video' ? { startCallOffsetSec, stopCallOffsetSec: null, assumedStartLatencySec } : null,
      });
    },
    markVideoStop: (stopCallOffsetSec) =>
      storeCheckpoint({ video: capture.video && { ...capture.video, stopCallOffsetSec } }),
    setRecorderFile: (audio) => storeCheckpoint({ audio }),
    async collectCameraFile(path) {
      try {
        const collection = identifyAndMoveCameraFile(path);
        await applyForegroundTimeout({ clock, appVisibility }, 'collectCameraFile', COLLECT_TIMEOUT_MS, collection);
      } catch (error) {
        logError(`Collecting the camera file of ${draft.id}`, error);
        // A later search would find the camera's next file.
        if (capture.cameraFile.status === 'started') storeCheckpoint({ cameraFile: { status: 'none' } });
      }
    },
    finishCapture() {
      storeCheckpoint();
      isFinished = true;
      return { capture, closeJournal: () => journal.close() };
    },
  };
}
