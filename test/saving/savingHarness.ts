import { convertLevelToRms } from '../../dev/signalMath';
import { createServices } from '../../src/core/createServices';
import { createBlankRecording } from '../../src/core/library/blankRecording';
import type { Recording, RecordingKind } from '../../src/core/library/recording';
import { CAMERA_DIRECTORY } from '../../src/ports/camera';
import { BUFFER_DURATION_MS, BUFFER_SAMPLE_COUNT } from '../../src/ports/microphone';
import { createSyntheticPhoto } from '../fakes/fakeCamera';
import { UNFINALIZED_MEDIA } from '../fakes/fakeHardware';
import { createReading } from '../fakes/readings';
import { createSyntheticAudio, createSyntheticVideo } from '../fakes/syntheticMedia';
import { createTestPhone, type TestPhone } from '../harness/testPhone';

export const SOUND_LEVEL = 80;
/** One for each buffer: 1 s of pre-roll that ends with the sound, then 2 s. */
export const LEVELS = Array.from({ length: 30 }, (_, index) => (index === 8 || index === 9 ? SOUND_LEVEL : 20));
export const SOUND_TIMES_SEC = [0.8, 0.9];
/** Longer than all retry delays together. */
export const RETRY_PERIOD_MS = 10_000;
export const VIDEO_PATH = `${CAMERA_DIRECTORY}/clip.mov`;
export const PHOTO_PATH = `${CAMERA_DIRECTORY}/image.jpg`;
export const RECORDER_PATH = 'pending/recorder.m4a';

/** A square wave. */
function createSamples(level: number) {
  const amplitude = convertLevelToRms(level);
  return new Float32Array(BUFFER_SAMPLE_COUNT).fill(amplitude).fill(-amplitude, BUFFER_SAMPLE_COUNT / 2);
}

export function createVideo(durationSec: number, isPortrait = true) {
  return createSyntheticVideo({ durationSec, container: 'mov', isPortrait });
}

/** The launched core with no device running. The test writes the camera's and the recorder's files. */
export async function launchSaving(phone: TestPhone = createTestPhone()) {
  const services = createServices(phone.adapters);
  const { adapters, saveQueue } = services;
  void services.launcher.launchApp();
  await phone.advanceBy(RETRY_PERIOD_MS);

  function writeDeviceFile(path: string, content: Uint8Array) {
    if (phone.adapters === adapters) phone.files.writeFile(path, content);
  }

  /** A capture that has received `LEVELS`, and whose devices have not finished their files. */
  async function startCapture(kind: RecordingKind, changes: Partial<Recording> = {}) {
    const row = createBlankRecording('capture', kind, phone.clock.getEpochMs());
    const writer = saveQueue.openCapture({ ...row, trigger: 'sound', preRollSec: 1, ...changes } as Recording);
    if (kind !== 'audio') writer.markCameraStart(0);
    if (kind === 'video') {
      writer.setRecorderFile({ path: RECORDER_PATH, startCallOffsetSec: -1, endOffsetSec: null });
      await phone.advanceBy(0);
      writeDeviceFile(VIDEO_PATH, UNFINALIZED_MEDIA);
      writeDeviceFile(RECORDER_PATH, UNFINALIZED_MEDIA);
    }
    for (const level of LEVELS) {
      writer.appendAudio(
        createSamples(level),
        createReading({ level, meterLevel: level, aboveBackgroundDb: level / 2 }),
      );
    }
    await phone.advanceBy(20 * BUFFER_DURATION_MS);
    return writer;
  }

  /** A capture that is ready for `saveCapture`. `inputs` replaces the content of a device's file. */
  async function recordCapture(
    kind: RecordingKind,
    inputs: { camera?: Uint8Array; recorder?: Uint8Array } = {},
    changes?: Partial<Recording>,
  ) {
    const writer = await startCapture(kind, changes);
    if (kind === 'video') {
      writer.markVideoStop(2);
      writer.setRecorderFile({ path: RECORDER_PATH, startCallOffsetSec: -1, endOffsetSec: 2 });
      writeDeviceFile(RECORDER_PATH, inputs.recorder ?? (await createSyntheticAudio(LEVELS)));
      writeDeviceFile(VIDEO_PATH, inputs.camera ?? (await createVideo(1.6)));
    }
    if (kind === 'photo') writeDeviceFile(PHOTO_PATH, inputs.camera ?? createSyntheticPhoto());
    await phone.advanceBy(0);

    /** Collects the camera's file and queues the capture. Does not advance the clock. */
    async function queueCapture() {
      if (kind !== 'audio') await writer.collectCameraFile(kind === 'video' ? VIDEO_PATH : PHOTO_PATH);
      return saveQueue.saveCapture(writer);
    }

    /** Resolves with `undefined` if the save has not settled after `durationMs`. */
    async function saveCapture(durationMs = RETRY_PERIOD_MS) {
      const outcome = queueCapture();
      await phone.advanceBy(durationMs);
      return Promise.race([outcome, undefined]);
    }

    return { writer, queueCapture, saveCapture };
  }

  return {
    ...services,
    phone,
    startCapture,
    recordCapture,
    getRecordings: () => services.library.store.getState().recordings,
    getStatuses: () => saveQueue.store.getState().map(({ status }) => status),
    getNoticeKinds: () => services.notices.store.getState().map(({ kind }) => kind),
  };
}

export function relaunchSaving(phone: TestPhone) {
  phone.killProcess();
  phone.interceptStorage(null);
  return launchSaving(phone);
}

export function listPendingKeys({ keyValueStore }: TestPhone) {
  return [...keyValueStore.values.keys()].filter((key) => key.includes('pendingCapture:'));
}
