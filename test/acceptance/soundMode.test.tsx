import { screen } from '@testing-library/react-native';
import { getHeaderTitle } from '../harness/renderApp';
import { SETTLE_MS } from '../harness/testPhone';
import { SOUND_MODE } from './captureSteps';
import { backgroundAndResume, captureSound, getButton, openArmedCapture, openCapture, openScreen } from './steps';

describe('in Idle', () => {
  test.each([
    ['adaptive', /^3[67] dB above the background$/],
    ['level', 'Level 80'],
  ] as const)('says that a sound would record, on the %s trigger’s scale', async (triggerMode, expectedText) => {
    const app = await openCapture({ settings: { mode: 'audio', triggerMode } });
    await app.advanceBy(3000);

    await app.makeSound(80);

    expect(screen.getByText('That would record')).toBeOnTheScreen();
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('does not say so of a sound below the trigger', async () => {
    const app = await openCapture(SOUND_MODE);

    await app.makeSound(50);

    expect(screen.queryByText('That would record')).toBeNull();
  });

  test('without the microphone it says so, and can neither arm nor record', async () => {
    await openCapture({ ...SOUND_MODE, permissions: { microphone: 'denied' } });

    expect(screen.getByText('No microphone')).toBeOnTheScreen();
    for (const label of ['Arm', 'Record']) expect(getButton(label)).toBeDisabled();
  });

  test('a denied camera offers Sound mode, which records', async () => {
    const app = await openScreen({ permissions: { camera: 'denied' } }, 'Use Sound mode', 'Arm');
    await app.advanceBy(SETTLE_MS);

    await captureSound(app);

    expect(await app.loadStoredRecordings()).toMatchObject([{ kind: 'audio' }]);
  });
});

describe('armed', () => {
  test('the first Arm explains the notification permission, whose refusal blocks nothing', async () => {
    const permissions = { notifications: 'requestable' } as const;
    const app = await openScreen({ ...SOUND_MODE, permissions, deviceInputs: { permissionResponse: 'denied' } }, 'Arm');
    expect(screen.getByText(/A notification tells you/)).toBeOnTheScreen();

    await app.press('Continue');
    await app.advanceBy(SETTLE_MS);

    expect(screen.getByText('Listening')).toBeOnTheScreen();
  });

  test('is still listening after the phone was locked', async () => {
    const app = await openArmedCapture(SOUND_MODE);

    await backgroundAndResume(app);

    expect(screen.getByText('Listening')).toBeOnTheScreen();
  });

  test('the Tonight card gives the noise within 2 s, and opens the report', async () => {
    const app = await openArmedCapture(SOUND_MODE);
    await app.makeSound(80, 4000);
    await app.advanceBy(2000);

    await app.press('Tonight, 4 s of noise');

    expect(screen.getByText(/^Friday night/)).toBeOnTheScreen();
  });
});

describe('on other screens', () => {
  test('leaving does not ask, and a sound still records', async () => {
    const app = await openArmedCapture(SOUND_MODE);

    await app.press('Library');
    await captureSound(app);

    expect(screen.getByLabelText(/^Sound, /)).toBeOnTheScreen();
  });

  test('the Listening bar leads back to Capture from any depth', async () => {
    const app = await openArmedCapture(SOUND_MODE);

    for (const label of ['Settings', 'Privacy', 'Listening, back to Capture']) await app.press(label);

    expect(getHeaderTitle()).toBe('Capture');
  });

  test('the bar shows a pause and its cause', async () => {
    const app = await openArmedCapture(SOUND_MODE);
    await app.press('Library');

    await app.performAction(app.phone.microphone.beginInterruption);

    expect(getButton('Paused, back to Capture')).toHaveTextContent('Paused · Another app has the microphone');
  });

  test('the bar goes after Stop in the notification', async () => {
    const app = await openArmedCapture({ ...SOUND_MODE, platform: 'android' });
    await app.press('Library');

    await app.performAction(() => app.phone.microphone.pressNotificationButton('stop'));

    expect(screen.queryByLabelText(/back to Capture/)).toBeNull();
  });

  test('Settings says that a change waits, and Capture keeps showing the session’s own', async () => {
    const app = await openArmedCapture(SOUND_MODE);
    await app.press('Settings');
    expect(screen.getByText('Overnight · changes apply next time')).toBeOnTheScreen();

    await app.press(/^Stop time/);
    await app.toggleSwitch('Stop at a set time');
    await app.press('Done');
    await app.goBack();

    expect(screen.queryByText(/Stops at/)).toBeNull();
  });
});

test('a session that has just been armed is not reported as unheard', async () => {
  const app = await openArmedCapture({ settings: { mode: 'audio' } });

  for (const label of ['Library', 'Sessions']) await app.press(label);

  expect(screen.getByText('A session is starting')).toBeOnTheScreen();
  expect(screen.queryByText(/Not heard/)).toBeNull();
});
