import type { StartIntent, StartWarning } from '../../src/core/capture/limits/checkStart';
import { PENDING_DIRECTORY } from '../../src/core/storage/paths';
import { CAMERA_DIRECTORY } from '../../src/ports/camera';
import { createTestPhone, SETTLE_MS, type TestPhone, type TestPhoneOptions } from './testPhone';

export const CLIP_LENGTH_MS = 5000;
export const COOLDOWN_MS = 3000;
/** Longer than the default pre-roll. */
export const LEAD_IN_MS = 3000;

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
