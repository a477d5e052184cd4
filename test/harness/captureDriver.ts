import type { StartIntent, StartWarning } from '../../src/core/capture/limits/startLimits';
import { PENDING_DIRECTORY, RECORDINGS_DIRECTORY } from '../../src/core/storage/paths';
import { waitForDelay } from '../../src/core/time/timers';
import { CAMERA_DIRECTORY } from '../../src/ports/camera';
import type { Sound } from '../fakes/fakeAcousticScene';
import { findSoundTimesSec } from './savedMedia';
import { createTestPhone, SETTLE_MS, type TestPhone, type TestPhoneOptions } from './testPhone';

export const CLIP_LENGTH_MS = 5000;
export const COOLDOWN_MS = 3000;
/** Longer than the default pre-roll. */
export const LEAD_IN_MS = 3000;
/** Until a failing save has used up its retries. */
export const SAVE_RETRIES_MS = 6000;
export const NO_SIGNAL_TIMEOUT_MS = 30_000;
/** Of the camera's pre-roll recordings. */
export const SEGMENT_DURATION_MS = 120_000;

/** Launches the core on `phone`, with the user's commands and what a screen would show. */
export async function launchDriver(phone: TestPhone) {
  const services = await phone.launchApp();
  const warnings: StartWarning[] = [];

  /** Accepts every warning and does not advance the clock. */
  function requestStart(intent: StartIntent) {
    return services.capture.requestStart(intent, async (warning) => {
      warnings.push(warning);
      return true;
    });
  }

  return {
    ...services,
    phone,
    warnings,
    requestStart,
    getState: () => services.capture.store.getState(),
    getPhase: () => services.capture.store.getState().phase,
    /** Newest first. */
    getRecordings: () => services.library.store.getState().recordings,
    /** Newest first. */
    getSessions: () => services.sessions.store.getState().sessions,
    getStopReason: () => services.sessions.store.getState().sessions[0]?.stopReason,
    getNoticeKinds: () => services.notices.store.getState().map(({ kind }) => kind),
    async armTrigger() {
      await requestStart('arm');
      await phone.advanceBy(LEAD_IN_MS);
    },
    /** Makes a sound, and advances the clock to the cooldown after its clip. */
    async captureSound(level?: number) {
      const sound = await phone.makeSound(level);
      await phone.advanceBy(CLIP_LENGTH_MS + SETTLE_MS);
      return sound;
    },
    async captureManually() {
      await requestStart('record');
      await phone.advanceBy(CLIP_LENGTH_MS + SETTLE_MS);
    },
    async disarmTrigger() {
      services.capture.disarmTrigger();
      await phone.advanceBy(2 * SETTLE_MS);
    },
  };
}

export type CaptureDriver = Awaited<ReturnType<typeof launchDriver>>;

/** A new phone on Capture, with the level trigger, whose clips last `CLIP_LENGTH_MS`. */
export function launchIdleApp(options: TestPhoneOptions = {}) {
  const settings = { triggerMode: 'level' as const, lengthSec: CLIP_LENGTH_MS / 1000, ...options.settings };
  return launchDriver(createTestPhone({ ...options, settings }));
}

export async function launchArmedApp(options?: TestPhoneOptions) {
  const app = await launchIdleApp(options);
  await app.armTrigger();
  return app;
}

/** A sound has started a capture, which has run for `elapsedMs`. */
export async function launchRecordingApp(options?: TestPhoneOptions, elapsedMs = 2000) {
  const app = await launchArmedApp(options);
  await app.phone.makeSound(80, 200);
  await app.phone.advanceBy(elapsedMs);
  return app;
}

export async function relaunchApp(phone: TestPhone) {
  phone.killProcess();
  phone.interceptStorage(null);
  phone.setVisibility('foreground');
  await phone.advanceBy(SETTLE_MS);
  return launchDriver(phone);
}

export function listTemporaryPaths({ files }: TestPhone) {
  return files.listPaths().filter((path) => path.startsWith(PENDING_DIRECTORY) || path.startsWith(CAMERA_DIRECTORY));
}

/** Makes each storage call fail whose method is `methodName` and whose first argument, as JSON, contains `text`. */
export function failStorage(phone: TestPhone, methodName: string, text = '') {
  phone.interceptStorage((calledName, firstArgument) => {
    if (calledName === methodName && JSON.stringify(firstArgument ?? null).includes(text)) {
      throw new Error(`Injected I/O error in ${methodName}`);
    }
  });
}

/** Oldest first: for each recording, the times in its file at which `level` sounds. */
export function findSoundInRecordings({ phone, getRecordings }: CaptureDriver, level: number) {
  return Promise.all([...getRecordings()].reverse().map((recording) => findSoundTimesSec(phone, recording, level)));
}

/** Positive if the video that filmed `sound` plays it later than it shows it. `NaN` if no video plays it. */
export async function measureSyncErrorMs({ phone, getRecordings }: CaptureDriver, sound: Sound) {
  const { endMs } = phone.camera.captures.findLast(({ callMs }) => callMs <= sound.startMs)!;
  for (const recording of getRecordings().filter(({ kind }) => kind === 'video')) {
    const [audioSec] = await findSoundTimesSec(phone, recording, sound.level);
    // A clip ends at the camera's last frame.
    if (audioSec !== undefined) return (audioSec - recording.durationSec!) * 1000 + endMs! - sound.startMs;
  }
  return NaN;
}

/** Delays each save's move of its output into the library. */
export function delaySaves(phone: TestPhone, getDelayMs: () => number) {
  const { moveFile } = phone.files;
  phone.files.moveFile = async (sourcePath, destinationPath) => {
    const isOutput = destinationPath.startsWith(RECORDINGS_DIRECTORY) && !destinationPath.endsWith('.jpg');
    if (isOutput) await waitForDelay(phone.clock, getDelayMs());
    await moveFile(sourcePath, destinationPath);
  };
}
