import { fireEvent, screen } from '@testing-library/react-native';
import { useColorScheme } from 'react-native';
import type { Settings } from '../../src/core/settings/settings';
import { COLORS } from '../../src/theme/tokens';
import { failStorage } from '../harness/captureDriver';
import { openScreen, type Scenario } from './steps';

function openSettings(scenario: Scenario = {}) {
  return openScreen(scenario, 'Settings');
}

test.each<[string, string, Partial<Settings>]>([
  ['Countdown', '10 s', { countdownSec: 10 }],
  ['Wait before re-arming', '0 s', { rearmCooldownSec: 0 }],
  ['Length', '10 min', { lengthSec: 600 }],
  ['Length', 'Continuous', { lengthMode: 'continuous' }],
  ['Length', 'Until quiet', { lengthMode: 'untilQuiet' }],
  ['Before the sound', '5 s', { preRollSec: 5 }],
  ['Default camera', 'Front', { camera: 'front' }],
  ['Video quality', '1080p', { videoQuality: '1080p' }],
  ['Start delay', '60 min', { startDelayMinutes: 60 }],
  ['Appearance', 'Dark', { appearance: 'dark' }],
])('"%s" stores and shows "%s"', async (rowLabel, optionLabel, expectedChanges) => {
  const app = await openSettings();
  const previousSettings = await app.loadStoredSettings();

  await app.press(new RegExp(`^${rowLabel},`));
  await app.press(optionLabel);

  expect(await app.loadStoredSettings()).toEqual({ ...previousSettings, ...expectedChanges });
  expect(screen.getByLabelText(`${rowLabel}, ${optionLabel}`)).toBeOnTheScreen();
});

test.each<[string, Partial<Settings>]>([
  ['Countdown beeps', { countdownBeep: false }],
  ['Re-arm automatically', { autoRearm: false }],
  ['Video before the sound', { preRollVideo: true }],
  ['Flash signal', { flashSignal: true }],
  ['Light while recording', { lightWhileRecording: true }],
  ['Save location', { saveLocation: false }],
  ['Dim the screen', { dimScreen: false }],
])('the switch "%s" stores %j', async (label, expectedChanges) => {
  const app = await openSettings();
  const previousSettings = await app.loadStoredSettings();

  await app.toggleSwitch(label);

  expect(await app.loadStoredSettings()).toEqual({ ...previousSettings, ...expectedChanges });
});

test.each<[string, 'increment' | 'decrement', Partial<Settings>, Partial<Settings>, RegExp]>([
  ['Clip length', 'increment', { lengthSec: 36 }, { lengthSec: 37 }, /^Length/],
  ['Clip length', 'decrement', { lengthSec: 5 }, { lengthSec: 5 }, /^Length/],
  ['Clip length', 'increment', { lengthSec: 600 }, { lengthSec: 600 }, /^Length/],
  ['Quiet time', 'decrement', { lengthMode: 'untilQuiet', quietSec: 10 }, { quietSec: 9 }, /^Length/],
  ['Wait', 'increment', { rearmCooldownSec: 60 }, { rearmCooldownSec: 60 }, /^Wait before/],
])(
  'on "%s" a screen reader’s %s takes %j to %j',
  async (sliderLabel, actionName, settings, expectedSettings, rowLabel) => {
    const app = await openScreen({ settings }, 'Settings', rowLabel);

    await app.adjustSlider(sliderLabel, actionName);

    expect(await app.loadStoredSettings()).toMatchObject(expectedSettings);
  },
);

test('a picked stop time shows on Capture', async () => {
  const app = await openScreen({}, 'Settings', /^Stop time/);

  await app.toggleSwitch('Stop at a set time');
  await app.performAction(() => fireEvent(screen.getByLabelText('Time'), 'change', Date.UTC(2027, 0, 8, 6, 45)));

  await app.press('Done');
  await app.goBack();
  expect(screen.getByText(/Stops at 06:45/)).toBeOnTheScreen();
});

test('turning Stop time off and on keeps the time', async () => {
  const app = await openScreen(
    { settings: { hasStopTime: true, stopMinuteOfDay: 5 * 60 + 15 } },
    'Settings',
    /^Stop time/,
  );

  await app.toggleSwitch('Stop at a set time');
  await app.toggleSwitch('Stop at a set time');

  expect(screen.getByLabelText('Stop time, 05:15')).toBeOnTheScreen();
});

test('Flash signal and the light each say that they need the rear camera', async () => {
  await openSettings();

  expect(screen.getAllByText(/Needs the rear camera/)).toHaveLength(2);
});

test('in Sound mode, says what denied notifications mean', async () => {
  await openSettings({ settings: { mode: 'audio' }, permissions: { notifications: 'denied' } });

  expect(screen.getByText(/Nothing tells you if listening stops/)).toBeOnTheScreen();
});

test.each([
  ['system', 'dark', 'dark'],
  ['light', 'dark', 'light'],
  ['dark', 'light', 'dark'],
  ['system', 'light', 'light'],
] as const)('the appearance %s on a %s phone is %s', async (appearance, systemScheme, expectedScheme) => {
  jest.mocked(useColorScheme).mockReturnValue(systemScheme);

  await openSettings({ settings: { appearance } });

  expect(screen.getByText('Appearance')).toHaveStyle({ color: COLORS[expectedScheme].text });
});

test('shows the space that recordings use', async () => {
  await openSettings({ recordings: { '21:02': { sizeBytes: 700_000_000 }, '21:01': { sizeBytes: 500_000_000 } } });

  expect(screen.getByText('1.2 GB')).toBeOnTheScreen();
});

test('says when a change could not be stored', async () => {
  const app = await openSettings();
  failStorage(app.phone, 'writeBatch');

  await app.toggleSwitch('Flash signal');

  expect(screen.getByText(/That could not be saved/)).toBeOnTheScreen();
});

test('Privacy covers temporary sound, the locked screen, map tiles, contact mail and consent', async () => {
  await openScreen({}, 'Settings', 'Privacy');

  for (const text of [
    /temporary file/,
    'With the screen locked',
    'Map tiles',
    /contact form/,
    /may need their consent/,
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});
