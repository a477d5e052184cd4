import { createDisplay } from '../../src/adapters/display';
import type { Display } from '../../src/ports/device';
import { fakeDisplay } from './libraryFakes/expoDisplay';
import { describeOnPlatform, fakeAppState } from './platform';

jest.mock('expo-brightness', () => jest.requireActual('./libraryFakes/expoDisplay'));
jest.mock('expo-keep-awake', () => jest.requireActual('./libraryFakes/expoDisplay'));
jest.mock('expo-screen-orientation', () => jest.requireActual('./libraryFakes/expoDisplay'));
jest.useFakeTimers();

let display: Display;
let setAppState: ReturnType<typeof fakeAppState>;

beforeEach(() => {
  fakeDisplay.reset();
  setAppState = fakeAppState();
  display = createDisplay();
});

describe('lockOrientation', () => {
  test.each([
    ['landscapeLeft', 'LANDSCAPE_RIGHT'],
    ['landscapeRight', 'LANDSCAPE_LEFT'],
  ] as const)('%s resolves once the interface has rotated to %s', async (orientation, expectedOrientation) => {
    const orientationAtResolution = display.lockOrientation(orientation).then(() => fakeDisplay.orientation);
    await jest.runAllTimersAsync();

    expect(await orientationAtResolution).toBe(expectedOrientation);
  });

  test('resolves when the system ignores the lock', async () => {
    fakeDisplay.ignoresLock = true;

    const pendingLock = display.lockOrientation('landscapeLeft');
    await jest.runAllTimersAsync();

    await expect(pendingLock).resolves.toBeUndefined();
  });

  test('null releases the lock', async () => {
    await Promise.all([display.lockOrientation('portrait'), display.lockOrientation(null)]);

    expect(fakeDisplay.isLocked).toBe(false);
  });
});

describe('setKeepAwake', () => {
  test('keeps the screen awake', async () => {
    await display.setKeepAwake(true);

    expect(fakeDisplay.keepAwakeTags.size).toBe(1);
  });

  test('applies overlapping calls in call order', async () => {
    await Promise.all([display.setKeepAwake(true), display.setKeepAwake(false)]);

    expect(fakeDisplay.keepAwakeTags.size).toBe(0);
  });
});

describe('setDimmed', () => {
  test('lowers the brightness', async () => {
    await display.setDimmed(true);

    expect(fakeDisplay.getBrightness()).toBe(0.01);
  });

  test("restores the user's brightness after repeated, overlapping calls", async () => {
    await Promise.all([display.setDimmed(true), display.setDimmed(true), display.setDimmed(false)]);

    expect(fakeDisplay).toMatchObject({ systemBrightness: 0.7, windowBrightness: null });
  });

  test('keeps a brightness that the user chose after the last dimming', async () => {
    await display.setDimmed(true);
    await display.setDimmed(false);
    fakeDisplay.systemBrightness = 0.3;

    await display.setDimmed(false);

    expect(fakeDisplay.getBrightness()).toBe(0.3);
  });

  describeOnPlatform('ios', () => {
    beforeEach(async () => {
      await display.setDimmed(true);
      setAppState('inactive');
      await jest.runAllTimersAsync();
    });

    test('restores the brightness before the app reaches the background', async () => {
      setAppState('background');
      await display.setDimmed(false);

      expect(fakeDisplay.getBrightness()).toBe(0.7);
    });

    test('dims again when the app returns from inactive', async () => {
      setAppState('active');
      await jest.runAllTimersAsync();

      expect(fakeDisplay.getBrightness()).toBe(0.01);
    });
  });
});
