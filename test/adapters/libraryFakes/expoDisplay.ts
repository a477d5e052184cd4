// Models expo-screen-orientation, expo-brightness and expo-keep-awake 57.
import { AppState } from 'react-native';
import { isIos } from '../platform';

const ROTATION_DURATION_MS = 300;

export const Orientation = { PORTRAIT_UP: 1, LANDSCAPE_LEFT: 3, LANDSCAPE_RIGHT: 4 };
export const OrientationLock = { PORTRAIT_UP: 3, LANDSCAPE_LEFT: 6, LANDSCAPE_RIGHT: 7 };

type OrientationName = keyof typeof Orientation;

function createInitialState() {
  return {
    orientation: 'PORTRAIT_UP' as OrientationName,
    isLocked: false,
    ignoresLock: false,
    systemBrightness: 0.7,
    /** Android only. `null` follows the system. */
    windowBrightness: null as number | null,
    keepAwakeTags: new Set<string>(),
  };
}

export const fakeDisplay = {
  ...createInitialState(),
  reset() {
    Object.assign(this, createInitialState());
  },
  getBrightness() {
    return this.windowBrightness ?? this.systemBrightness;
  },
};

export async function lockAsync(lock: number) {
  const name = (Object.keys(OrientationLock) as OrientationName[]).find((key) => OrientationLock[key] === lock);
  if (!name) throw new TypeError(`Invalid Orientation Lock: ${lock}`);
  fakeDisplay.isLocked = true;
  if (!fakeDisplay.ignoresLock) setTimeout(() => (fakeDisplay.orientation = name), ROTATION_DURATION_MS);
}

export async function unlockAsync() {
  fakeDisplay.isLocked = false;
}

export async function getOrientationAsync() {
  return Orientation[fakeDisplay.orientation];
}

export async function getBrightnessAsync() {
  return fakeDisplay.getBrightness();
}

export async function setBrightnessAsync(brightness: number) {
  if (!isIos) fakeDisplay.windowBrightness = brightness;
  else if (AppState.currentState !== 'background') fakeDisplay.systemBrightness = brightness;
}

export async function restoreSystemBrightnessAsync() {
  fakeDisplay.windowBrightness = null;
}

export async function activateKeepAwakeAsync(tag: string) {
  await Promise.resolve();
  fakeDisplay.keepAwakeTags.add(tag);
}

export async function deactivateKeepAwake(tag: string) {
  fakeDisplay.keepAwakeTags.delete(tag);
}
