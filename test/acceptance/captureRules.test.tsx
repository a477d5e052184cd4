import { screen } from '@testing-library/react-native';
import { BUFFER_SAMPLE_COUNT } from '../../src/ports/microphone';
import { COOLDOWN_MS, failStorage } from '../harness/captureDriver';
import { findSoundTimesSec } from '../harness/savedMedia';
import { SETTLE_MS } from '../harness/testPhone';
import {
  backgroundAndResume,
  captureManually,
  captureSound,
  getButton,
  openArmedCapture,
  openCapture,
  openScreen,
} from './steps';

describe('level formula', () => {
  test.each([
    [-80, 0],
    [-60, 0],
    [-30, 50],
    [0, 100],
  ])('one window at %i dBFS shows as level %i', async (levelDb, expectedLevel) => {
    const app = await openCapture();
    const squareWave = new Float32Array(BUFFER_SAMPLE_COUNT).map((_, index) => (-1) ** index * 10 ** (levelDb / 20));

    await app.performAction(() => app.phone.microphone.emitBuffer(squareWave));

    expect(screen.getByText(new RegExp(`^Level ${expectedLevel}\\b`))).toBeOnTheScreen();
  });
});

describe('trigger', () => {
  test.each([
    { soundMs: 100, expectedStatus: /^Armed/ },
    { soundMs: 200, expectedStatus: /^Recording/ },
  ])('a sound of $soundMs ms leaves the status $expectedStatus', async ({ soundMs, expectedStatus }) => {
    const app = await openArmedCapture();

    await app.makeSound(61, soundMs);
    await app.advanceBy(SETTLE_MS);

    expect(screen.getByText(expectedStatus)).toBeOnTheScreen();
  });

  test('the saved clip contains the whole sound that triggered it', async () => {
    const app = await openArmedCapture();

    await captureSound(app, 77);

    const [recording] = await app.loadStoredRecordings();
    expect(recording).toMatchObject({ triggerLevel: 77, thresholdAtCapture: 60 });
    expect(await findSoundTimesSec(app.phone, recording!, 77)).toHaveLength(3);
  });
});

describe('states', () => {
  test('Disarm stops the countdown and its beeps', async () => {
    const app = await openScreen({ settings: { countdownSec: 10 } }, 'Arm');
    await app.advanceBy(1500);

    await app.press('Disarm');
    await app.advanceBy(10_000);

    expect(screen.getByText('Idle')).toBeOnTheScreen();
    expect(app.phone.beeper.beepCount).toBe(2);
  });

  test('the flash signal lasts 0.5 s', async () => {
    const app = await openArmedCapture({ settings: { flashSignal: true } });

    await app.makeSound(80, 200);

    await app.advanceBy(499);
    expect(app.phone.camera.isTorchOn()).toBe(true);
    await app.advanceBy(1);
    expect(app.phone.camera.isTorchOn()).toBe(false);
  });

  test('the front camera records without the flash signal', async () => {
    const app = await openArmedCapture({ settings: { flashSignal: true, camera: 'front' } });

    await app.makeSound();

    expect(app.phone.camera.isRecording()).toBe(true);
    expect(app.phone.camera.isTorchOn()).toBe(false);
  });

  test('Stop leads from Recording through Saving to Idle', async () => {
    const app = await openScreen({ settings: { lengthMode: 'continuous' } }, 'Record');
    await app.advanceBy(65_500);
    expect(screen.getByText('Recording 01:05')).toBeOnTheScreen();

    await app.press('Stop');

    expect(screen.getByText('Saving')).toBeOnTheScreen();
    await app.advanceBy(SETTLE_MS);
    expect(screen.getByText('Idle')).toBeOnTheScreen();
  });

  test('without auto re-arm a triggered recording ends in Idle', async () => {
    const app = await openArmedCapture({ settings: { autoRearm: false } });

    await captureSound(app);

    expect(screen.getByText('Idle')).toBeOnTheScreen();
  });

  test('auto re-arm shows the cooldown and skips the countdown', async () => {
    const app = await openArmedCapture({ settings: { countdownSec: 3 } });
    await app.advanceBy(3000);

    await captureSound(app);

    expect(screen.getByText(/^Re-arming in \d s/)).toBeOnTheScreen();
    await app.advanceBy(COOLDOWN_MS);
    expect(screen.getByText(/^Armed/)).toBeOnTheScreen();
    expect(app.phone.beeper.beepCount).toBe(3);
  });

  test('metering continues during a recording, so that a later sound prolongs "Until quiet"', async () => {
    const app = await openArmedCapture({ settings: { lengthMode: 'untilQuiet', quietSec: 10 } });
    await app.makeSound(70);
    await app.advanceBy(8000);

    await app.makeSound(95);
    await app.advanceBy(8000);

    expect(screen.getByText('Recording 00:16')).toBeOnTheScreen();
  });
});

describe('manual record', () => {
  test('the countdown applies', async () => {
    const app = await openScreen({ settings: { countdownSec: 3 } }, 'Record');

    await app.advanceBy(500);
    expect(screen.getByText('Countdown 3')).toBeOnTheScreen();
    await app.advanceBy(3000);
    expect(screen.getByText('Recording 00:00')).toBeOnTheScreen();
  });

  test('photo mode saves one photo', async () => {
    const app = await openScreen({}, 'Photo', 'Take photo');

    await app.advanceBy(10_000);

    expect(await app.loadStoredRecordings()).toMatchObject([{ kind: 'photo', trigger: 'manual', durationSec: null }]);
  });
});

describe('location', () => {
  const lastKnownFix = { lat: 1, lon: 2, accuracyM: 30 };
  const currentFix = { lat: 3, lon: 4, accuracyM: 5 };

  test.each([
    ['the last known fix', { lastKnownFix, currentFix }, lastKnownFix],
    ['the current fix when none is known', { currentFix }, currentFix],
    ['no coordinates when the fix times out', { currentFix: null }, { lat: null, lon: null }],
  ])('a recording is saved with %s', async (_, deviceInputs, expectedLocation) => {
    const app = await openCapture({ deviceInputs });

    await captureManually(app);

    expect(await app.loadStoredRecordings()).toMatchObject([expectedLocation]);
  });
});

describe('permissions', () => {
  test('a denied camera disables all capture', async () => {
    await openCapture({ permissions: { camera: 'denied' } });

    expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
    expect(getButton('Arm')).toBeDisabled();
    expect(getButton('Record')).toBeDisabled();
  });

  test.each(['camera', 'microphone'])('a denied %s offers "Open Settings"', async (name) => {
    const app = await openScreen({ permissions: { [name]: 'denied' } }, 'Open Settings');

    expect(app.phone.device.outputs.getState().systemSettingsOpenCount).toBe(1);
  });

  test('a denied microphone disables arming, and a manual video is silent', async () => {
    const app = await openCapture({ permissions: { microphone: 'denied' } });
    expect(getButton('Arm')).toBeDisabled();

    await captureManually(app);

    expect(await app.loadStoredRecordings()).toMatchObject([{ kind: 'video', isSilent: true }]);
  });
});

describe('storage errors', () => {
  test.each([
    ['Arm anyway', /^Armed/],
    ['Cancel', /^Idle/],
  ])('under 200 MB the app warns before arming, and "%s" is obeyed', async (label, expectedStatus) => {
    const app = await openCapture();
    app.phone.files.disk.freeSpaceBytes = 199_000_000;

    await app.press('Arm');
    expect(screen.getByText(/Only 199 MB is free/)).toBeOnTheScreen();
    await app.press(label);
    await app.advanceBy(SETTLE_MS);

    expect(screen.getByText(expectedStatus)).toBeOnTheScreen();
  });

  test('a failed write shows "Recording could not be saved", leaves no recording and does not re-arm', async () => {
    const app = await openArmedCapture();
    failStorage(app.phone, 'writeBytes');

    await captureSound(app);
    await app.advanceBy(COOLDOWN_MS);

    expect(screen.getByText('Recording could not be saved')).toBeOnTheScreen();
    expect(screen.getByText('Idle')).toBeOnTheScreen();
    expect(app.phone.files.listPaths().filter((path) => path.endsWith('.mp4'))).toEqual([]);
  });

  test('a continuous recording is saved when only 100 MB and its own size are free', async () => {
    const app = await openScreen({ settings: { lengthMode: 'continuous' } }, 'Record');
    await app.advanceBy(20_000);

    app.phone.files.disk.freeSpaceBytes = 110_000_000;
    await app.advanceBy(2000 + SETTLE_MS);

    expect(screen.getByText('The phone ran out of space.')).toBeOnTheScreen();
    expect(await app.loadStoredRecordings()).toHaveLength(1);
  });

  test('Record explains that there is no room under 100 MB', async () => {
    const app = await openCapture();
    app.phone.files.disk.freeSpaceBytes = 99_000_000;

    await app.press('Record');

    expect(screen.getByText('No room to record')).toBeOnTheScreen();
  });
});

describe('interruptions', () => {
  test.each(['ios', 'android'] as const)('backgrounding on %s saves the clip and disarms', async (platform) => {
    const app = await openArmedCapture({ platform, settings: { lengthSec: 60 } });
    await app.makeSound(80, 2000);

    await backgroundAndResume(app);

    expect(await app.loadStoredRecordings()).toMatchObject([{ isSilent: false }]);
    expect(screen.getByText('Idle')).toBeOnTheScreen();
  });

  test.each([
    ['ios', /^Idle/],
    ['android', /^Armed/],
  ] as const)('a call on %s saves the clip and leaves the status %s', async (platform, expectedStatus) => {
    const app = await openArmedCapture({ platform, settings: { lengthSec: 60 } });
    await app.makeSound(80, 2000);

    await app.performAction(app.phone.microphone.beginInterruption);
    await app.advanceBy(SETTLE_MS + COOLDOWN_MS);

    expect(await app.loadStoredRecordings()).toMatchObject([{ isSilent: false }]);
    expect(screen.getByText(expectedStatus)).toBeOnTheScreen();
  });

  test.each([
    ['Arm', 'Disarm'],
    ['Record', 'Stop'],
  ])('the screen stays awake from %s until %s', async (startLabel, stopLabel) => {
    const app = await openScreen({}, startLabel);
    await app.advanceBy(2000);
    expect(app.phone.device.outputs.getState().isKeptAwake).toBe(true);

    await app.press(stopLabel);
    await app.advanceBy(SETTLE_MS);

    expect(app.phone.device.outputs.getState().isKeptAwake).toBe(false);
  });
});
