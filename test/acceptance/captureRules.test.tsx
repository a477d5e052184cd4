import { screen } from '@testing-library/react-native';
import { COOLDOWN_MS, failStorage, SAVE_RETRIES_MS } from '../harness/captureDriver';
import { SETTLE_MS } from '../harness/testPhone';
import { captureManually, captureSound, getButton, openArmedCapture, openCapture, openScreen } from './steps';

describe('states', () => {
  test('Stop leads from Recording through Saving to Idle', async () => {
    const app = await openScreen({ settings: { lengthMode: 'continuous' } }, 'Record');
    await app.advanceBy(65_500);
    expect(screen.getByText('Recording 01:05')).toBeOnTheScreen();

    await app.press('Stop');

    expect(screen.getByText('Saving')).toBeOnTheScreen();
    await app.advanceBy(SETTLE_MS);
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
    await app.advanceBy(SAVE_RETRIES_MS);

    expect(screen.getByText('Recording could not be saved')).toBeOnTheScreen();
    expect(screen.getByText('Idle')).toBeOnTheScreen();
    expect(app.phone.files.listPaths().filter((path) => path.endsWith('.mp4'))).toEqual([]);
  });

  test('a continuous recording is saved when only 100 MB and its own size are free', async () => {
    const app = await openScreen({ settings: { lengthMode: 'continuous' } }, 'Record');
    await app.advanceBy(20_000);

    app.phone.files.disk.freeSpaceBytes = 110_000_000;
    await app.advanceBy(2000 + SETTLE_MS);

    expect(screen.getByText(/The phone ran out of space/)).toBeOnTheScreen();
    expect(await app.loadStoredRecordings()).toHaveLength(1);
  });

  test('Record explains that there is no room under 100 MB', async () => {
    const app = await openCapture();
    app.phone.files.disk.freeSpaceBytes = 99_000_000;

    await app.press('Record');

    expect(screen.getByText('No room to record')).toBeOnTheScreen();
  });

  test('the dialog for a full phone leads to Space used', async () => {
    const app = await openCapture();
    app.phone.files.disk.freeSpaceBytes = 99_000_000;

    for (const label of ['Record', 'Free up space']) await app.press(label);

    expect(screen.getByRole('heading', { name: 'Space used' })).toBeOnTheScreen();
  });
});
