import { screen, within } from '@testing-library/react-native';
import { NO_SIGNAL_TIMEOUT_MS } from '../harness/captureDriver';
import { createAppPhone, renderApp, type AppPhone } from '../harness/renderApp';
import { SETTLE_MS } from '../harness/testPhone';
import { makeBriefSound, SOUND_MODE } from './captureSteps';
import { backgroundAndResume, getButton, openArmedCapture, openCapture, openScreen } from './steps';

describe('a session with a gap or a restriction', () => {
  test.each<[string, string, (phone: AppPhone) => unknown]>([
    ['Paused', 'Another app has the microphone', (phone) => phone.microphone.beginInterruption()],
    ['Paused', 'The microphone is not responding', (phone) => phone.microphone.stallInput('noBuffers', Infinity)],
    ['No signal', 'The microphone gives no signal', (phone) => phone.microphone.stallInput('zeros', Infinity)],
    ['Measuring only', 'Your phone is almost full', (phone) => (phone.files.disk.freeSpaceBytes = 50_000_000)],
  ])('shows "%s" with "%s", also when dimmed', async (statusName, causeText, injectFault) => {
    const app = await openArmedCapture({ settings: { dimScreen: false } });

    await app.performAction(() => injectFault(app.phone));
    await app.advanceBy(NO_SIGNAL_TIMEOUT_MS + 2 * SETTLE_MS);

    expect(screen.getByText(new RegExp(`^${statusName}`))).toBeOnTheScreen();
    expect(screen.getByText(causeText)).toBeOnTheScreen();
    await app.press('Dim the screen');
    const dimmedScreen = within(getButton('Wake the screen'));
    expect(dimmedScreen.getByText(new RegExp(`^${statusName}`))).toBeOnTheScreen();
    expect(dimmedScreen.getByText(causeText)).toBeOnTheScreen();
  });

  test('shows "sound only" and its cause while the camera has failed', async () => {
    const phone = createAppPhone();
    phone.camera.injectFault('open', 'reject', Infinity);
    const app = await renderApp(phone);

    await app.press('Arm');
    await app.advanceBy(10_000);

    expect(screen.getByText('Armed · sound only')).toBeOnTheScreen();
    expect(screen.getByText('The camera is not responding')).toBeOnTheScreen();
  });

  test('counts a pause from its start, and drops it when the alarm ends', async () => {
    const app = await openArmedCapture();
    await app.performAction(app.phone.microphone.beginInterruption);
    await app.advanceBy(7000);
    expect(screen.getByText('Paused · 0:07')).toBeOnTheScreen();

    await app.performAction(() => app.phone.microphone.endInterruption());
    await app.advanceBy(SETTLE_MS);

    expect(screen.getByText(/^Armed/)).toBeOnTheScreen();
    expect(screen.queryByText('Another app has the microphone')).toBeNull();
  });

  test('Resume ends a pause from the notification', async () => {
    const app = await openArmedCapture({ ...SOUND_MODE, platform: 'android' });
    await app.performAction(() => app.phone.microphone.pressNotificationButton('pause'));

    await app.press('Resume');
    await app.advanceBy(SETTLE_MS);

    expect(screen.getByText('Listening')).toBeOnTheScreen();
  });
});

test('"Armed" waits until the automatic trigger has learned the background', async () => {
  const phone = createAppPhone({ settings: { triggerMode: 'adaptive' }, permissions: { microphone: 'requestable' } });
  const app = await renderApp(phone);

  for (const label of ['Allow microphone', 'Arm']) await app.press(label);
  await app.advanceBy(700);
  expect(screen.getByText('Starting')).toBeOnTheScreen();

  await app.advanceBy(2000);
  expect(screen.getByText(/^Armed/)).toBeOnTheScreen();
});

test('the summary counts the clip that Lite’s quota counts, before it is saved', async () => {
  const app = await openArmedCapture({ edition: 'lite' });
  expect(screen.getByText('No new recordings · 0/5 videos')).toBeOnTheScreen();

  await app.makeSound();

  expect(screen.getByText('First recording · 1/5 videos')).toBeOnTheScreen();
});

test('a stopped recording shows "Saving" until it is in the Library', async () => {
  const app = await openScreen({}, 'Record');
  await app.advanceBy(3000);

  await app.press('Stop');
  expect(screen.getByText('Saving')).toBeOnTheScreen();

  await app.advanceBy(SETTLE_MS);
  expect(screen.getByText('Idle')).toBeOnTheScreen();
});

test('"Recording stopped" has its time, and goes with the next recording', async () => {
  const app = await openScreen({}, 'Record');
  await app.advanceBy(3000);
  await backgroundAndResume(app);
  expect(screen.getByText('22:00 · The phone was locked or switched to another app.')).toBeOnTheScreen();

  await app.press('Record');

  expect(screen.queryByText('Recording stopped')).toBeNull();
});

describe('a sound that is too brief for the fixed level', () => {
  test('offers Automatic with one tap', async () => {
    const app = await openCapture();
    await makeBriefSound(app);

    await app.press('Use Automatic');

    expect(await app.loadStoredSettings()).toMatchObject({ triggerMode: 'adaptive' });
    expect(screen.queryByText(/too brief/)).toBeNull();
  });

  test('records once one tap has re-armed with Automatic', async () => {
    const app = await openArmedCapture();
    await makeBriefSound(app);

    await app.press('Re-arm with Automatic');
    await app.advanceBy(3000);
    await makeBriefSound(app);

    expect(screen.getByText(/^Recording 00:/)).toBeOnTheScreen();
  });
});
