import { Mutex } from 'async-mutex';
import * as Brightness from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getOrientationAsync, lockAsync, Orientation, OrientationLock, unlockAsync } from 'expo-screen-orientation';
import { Appearance, AppState, Platform } from 'react-native';
import type { Display, Orientation as PhoneOrientation } from '../ports/device';
import { logError } from './logError';

const KEEP_AWAKE_TAG = 'capture';
/** From 0 to 1. At 0 some Android phones turn the backlight off. */
const DIMMED_BRIGHTNESS = 0.01;
const ROTATION_POLL_INTERVAL_MS = 50;
/** The system ignores the lock in split-screen mode and on large Android screens. */
const ROTATION_TIMEOUT_MS = 1000;

/** expo-screen-orientation names a landscape after the interface's rotation, which is opposite to the phone's. */
const INTERFACE_ORIENTATIONS: Record<PhoneOrientation, 'PORTRAIT_UP' | 'LANDSCAPE_LEFT' | 'LANDSCAPE_RIGHT'> = {
  portrait: 'PORTRAIT_UP',
  landscapeLeft: 'LANDSCAPE_RIGHT',
  landscapeRight: 'LANDSCAPE_LEFT',
};

export function createDisplay(): Display {
  return {
    lockOrientation: serializeCalls(lockOrientation),
    setKeepAwake: serializeCalls((isEnabled) =>
      isEnabled ? activateKeepAwakeAsync(KEEP_AWAKE_TAG) : deactivateKeepAwake(KEEP_AWAKE_TAG),
    ),
    setDimmed: Platform.OS === 'ios' ? createIosDimmer() : serializeCalls(setAndroidWindowDimmed),
    setAppearance: (appearance) => Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
  };
}

function serializeCalls<T>(applyValue: (value: T) => Promise<void>): (value: T) => Promise<void> {
  const mutex = new Mutex();
  return (value) => mutex.runExclusive(() => applyValue(value));
}

async function lockOrientation(orientation: PhoneOrientation | null): Promise<void> {
  if (orientation === null) return unlockAsync();

  const interfaceOrientation = INTERFACE_ORIENTATIONS[orientation];
  await lockAsync(OrientationLock[interfaceOrientation]);
  // `lockAsync` resolves before the rotation, which the Android camera reads when it opens. A turn from one landscape to
  // the other emits no event there, so this polls.
  for (let elapsedMs = 0; elapsedMs < ROTATION_TIMEOUT_MS; elapsedMs += ROTATION_POLL_INTERVAL_MS) {
    if ((await getOrientationAsync()) === Orientation[interfaceOrientation]) return;
    await new Promise((resolve) => setTimeout(resolve, ROTATION_POLL_INTERVAL_MS));
  }
}

function setAndroidWindowDimmed(isDimmed: boolean): Promise<void> {
  return isDimmed ? Brightness.setBrightnessAsync(DIMMED_BRIGHTNESS) : Brightness.restoreSystemBrightnessAsync();
}

/** On iOS expo-brightness changes the brightness of the whole system, and nothing restores it. */
function createIosDimmer(): Display['setDimmed'] {
  let isDimmingEnabled = false;
  let userBrightness: number | null = null;

  const applyDimming = serializeCalls(async (isDimmed: boolean) => {
    if (isDimmed) {
      userBrightness ??= await Brightness.getBrightnessAsync();
      await Brightness.setBrightnessAsync(Math.min(DIMMED_BRIGHTNESS, userBrightness));
    } else if (userBrightness !== null) {
      await Brightness.setBrightnessAsync(userBrightness);
      userBrightness = null;
    }
  });

  // An app in the background cannot set the brightness, so it is restored at `inactive`, which comes first.
  AppState.addEventListener('change', (appState) => {
    applyDimming(isDimmingEnabled && appState === 'active').catch((error: unknown) =>
      logError('Setting the brightness failed', error),
    );
  });

  return (isDimmed) => {
    isDimmingEnabled = isDimmed;
    return applyDimming(isDimmed && AppState.currentState === 'active');
  };
}
