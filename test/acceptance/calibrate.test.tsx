import { screen } from '@testing-library/react-native';
import { getHeaderTitle } from '../harness/renderApp';
import { SETTLE_MS } from '../harness/testPhone';
import { AUTOMATIC, makeBriefSound } from './captureSteps';
import { captureSound, getButton, openArmedCapture, openScreen, type Scenario } from './steps';

async function openCalibrate(scenario: Scenario = {}, labels: (string | RegExp)[] = [/^Calibrate/]) {
  const app = await openScreen(scenario, ...labels);
  await app.advanceBy(5000);
  return app;
}

describe('Fixed level', () => {
  test('holds the peak after the live level has fallen', async () => {
    const app = await openCalibrate();

    await app.makeSound(74);
    expect(screen.getByLabelText('Level 74')).toBeOnTheScreen();
    await app.advanceBy(1000);

    expect(screen.getByLabelText('Level 20')).toBeOnTheScreen();
    expect(screen.getByLabelText('Peak: 74')).toBeOnTheScreen();
  });

  test.each([
    ['increment', 61],
    ['decrement', 59],
  ] as const)('a screen reader can %s the threshold by 1', async (actionName, expectedThreshold) => {
    const app = await openCalibrate();

    await app.adjustSlider('Trigger level', actionName);
    await app.press('Save');

    expect(getHeaderTitle()).toBe('Capture');
    expect(await app.loadStoredSettings()).toMatchObject({ threshold: expectedThreshold });
  });

  test('marks a sound in the chart once the threshold is lowered to its level', async () => {
    const app = await openCalibrate();
    await app.makeSound(59.2, 500);
    await app.advanceBy(1000);
    expect(screen.getByLabelText('Would record: 0×')).toBeOnTheScreen();

    await app.adjustSlider('Trigger level', 'decrement');

    expect(screen.getByLabelText('Would record: 1×')).toBeOnTheScreen();
  });

  test('warns of a level under the background', async () => {
    await openCalibrate({ settings: { threshold: 10 } });

    expect(screen.getByText(/would record without end/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Would record: Always')).toBeOnTheScreen();
  });

  test('says that a sound was too brief, and selects Automatic with one tap', async () => {
    const app = await openCalibrate();
    await makeBriefSound(app);
    expect(screen.getByText(/too brief/)).toBeOnTheScreen();

    await app.press('Use Automatic');

    expect(screen.getByRole('radio', { name: 'Automatic' })).toBeChecked();
  });

  test('recommends Automatic when the background is below the scale', async () => {
    const app = await openCalibrate();

    app.phone.acousticScene.setBackgroundLevel(-10);
    await app.advanceBy(5000);

    expect(screen.getByText(/too quiet here/)).toBeOnTheScreen();
  });
});

describe('Automatic', () => {
  test('shows the reading, the peak and the trigger line in dB above the background', async () => {
    const app = await openCalibrate(AUTOMATIC);

    await app.makeSound(50);

    expect(screen.getByLabelText('18 dB above the background')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Peak: 1[89] dB$/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Trigger line: \d dB$/)).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Background/)).toBeNull();
  });

  test('Suggest selects a fixed level 10 above the background, without a test sound just before it', async () => {
    const app = await openCalibrate(AUTOMATIC);
    await app.makeSound(90, 1000);

    await app.press('Suggest');
    expect(screen.getByLabelText('Background: 20')).toBeOnTheScreen();
    await app.press('Save');

    expect(await app.loadStoredSettings()).toMatchObject({ triggerMode: 'level', threshold: 30 });
  });
});

test.each(['level', 'adaptive'] as const)('the %s trigger counts each sound that would record', async (triggerMode) => {
  const app = await openCalibrate({ settings: { triggerMode } });

  for (const delayMs of [0, 2000]) app.phone.acousticScene.startSound(80, 300, delayMs);
  await app.advanceBy(4000);

  expect(screen.getByLabelText('Would record: 2×')).toBeOnTheScreen();
});

test.each([
  ['Capture', [/^Calibrate/]],
  ['Settings', ['Settings', /^Trigger level/]],
])('opened from %s, a soft sound that it marks records after Arm', async (origin, labels) => {
  const app = await openCalibrate({}, [...labels, 'Automatic']);
  await app.makeSound(35);
  expect(screen.getByLabelText('Would record: 1×')).toBeOnTheScreen();

  await app.press('Save');
  if (origin === 'Settings') await app.goBack();
  await app.press('Arm');
  await app.advanceBy(SETTLE_MS);
  await captureSound(app, 35);

  expect(await app.loadStoredRecordings()).toMatchObject([{ sensitivityAtCapture: 'medium' }]);
});

describe('going back', () => {
  test('does not ask without a change', async () => {
    const app = await openCalibrate();

    await app.goBack();

    expect(getHeaderTitle()).toBe('Capture');
  });

  test('asks after a change, which "Keep editing" keeps', async () => {
    const app = await openCalibrate();
    await app.press('Suggest');

    await app.goBack();
    await app.press('Keep editing');

    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ now: 30 });
  });

  test('leaves the saved trigger in force after "Discard"', async () => {
    const app = await openCalibrate();
    await app.press('Suggest');

    await app.goBack();
    await app.press('Discard');
    await app.press('Arm');
    await app.makeSound(45, 3000);

    expect(screen.getByText('Trigger at 60')).toBeOnTheScreen();
    expect(app.phone.camera.captures).toEqual([]);
  });
});

test('during a Sound session it meters that session’s trigger, and says when a change applies', async () => {
  const app = await openArmedCapture({ settings: { mode: 'audio' } });

  for (const label of ['Settings', /^Trigger level/, 'Automatic']) await app.press(label);
  await app.advanceBy(1000);

  expect(screen.getByText('A change applies next time')).toBeOnTheScreen();
  expect(screen.getByLabelText('Level 20')).toBeOnTheScreen();
});

test('cannot suggest without the microphone, and says why', async () => {
  await openScreen({ permissions: { microphone: 'denied' } }, 'Settings', /^Trigger level/);

  expect(screen.getByText('Microphone access is off')).toBeOnTheScreen();
  expect(getButton('Suggest')).toBeDisabled();
});
