import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { MINUTE_MS } from '../../src/core/time/units';
import { BUFFER_DURATION_MS } from '../../src/ports/microphone';
import { COOLDOWN_MS } from '../harness/captureDriver';
import { createAppPhone, PORTRAIT_WINDOW, renderApp, type AppPhone } from '../harness/renderApp';
import { SETTLE_MS } from '../harness/testPhone';
import { SOUND_MODE } from './captureSteps';
import {
  backgroundAndResume,
  captureManually,
  captureSound,
  getButton,
  listRowTimes,
  openArmedCapture,
  openCapture,
  openScreen,
  ROW_LABEL_PATTERN,
} from './steps';

describe('rendering', () => {
  /** Leaves out the level meter. A render gives each native view below the component a new props object. */
  async function listRerenderedViewTypes(action: () => Promise<void>) {
    const meterViews = new Set(screen.queryByLabelText(/Trigger at/)?.findAll(() => true));
    const views = screen.UNSAFE_root.findAll((view) => typeof view.type === 'string' && !meterViews.has(view));
    const previousProps = views.map((view) => view.props);
    await action();
    return [...new Set(views.filter((view, index) => view.props !== previousProps[index]).map((view) => view.type))];
  }

  test.each([
    ['idle', openCapture],
    ['armed', openArmedCapture],
  ])('a level update re-renders nothing outside the meter while %s', async (_, openApp) => {
    const app = await openApp();

    const viewTypes = await listRerenderedViewTypes(() => app.makeSound(42, BUFFER_DURATION_MS));

    expect(screen.getByText('Level 42')).toBeOnTheScreen();
    expect(viewTypes).toEqual([]);
  });

  test.each([
    ['idle', openCapture],
    ['armed', openArmedCapture],
  ])('in Sound mode a level update re-renders the waveform and no text while %s', async (_, openApp) => {
    const app = await openApp(SOUND_MODE);

    const viewTypes = await listRerenderedViewTypes(() => app.makeSound(42, BUFFER_DURATION_MS));

    expect(viewTypes).toContain('RNSVGPath');
    expect(viewTypes).not.toContain('Text');
  });

  test('the same check detects a render of the controls', async () => {
    const app = await openCapture();

    expect(await listRerenderedViewTypes(() => app.press('Photo'))).toContain('View');
  });

  test('the dimmed screen still draws each level', async () => {
    const app = await openArmedCapture();
    await app.press('Dim the screen');

    expect(await listRerenderedViewTypes(() => app.makeSound(42, BUFFER_DURATION_MS))).toContain('RNSVGPath');
  });

  test('the camera preview stays mounted through rotation and under other screens', async () => {
    const app = await openCapture();

    await app.performAction(() => Dimensions.set({ window: { ...PORTRAIT_WINDOW, width: 844, height: 390 } }));
    await app.press('Library');
    await app.goBack();

    expect(app.phone.views.getPreviewMountCount()).toBe(1);
  });
});

describe('controls', () => {
  test('the meter says when a sound comes close to the trigger', async () => {
    const app = await openArmedCapture();

    await app.makeSound(55);

    expect(screen.getByText('Level 55 · close')).toBeOnTheScreen();
  });

  test('Flip camera applies to the next recording and leaves the default alone', async () => {
    const app = await openScreen({}, 'Flip camera');
    await app.advanceBy(SETTLE_MS);

    await captureManually(app);

    expect(await app.loadStoredRecordings()).toMatchObject([{ camera: 'front' }]);
    expect(await app.loadStoredSettings()).toMatchObject({ camera: 'rear' });
  });

  test('no control vibrates the phone while it is armed', async () => {
    const app = await openArmedCapture();

    for (const label of [
      'Flip camera',
      'Record',
      'Stop',
      'Dim the screen',
      'Wake the screen',
      'Library',
      'Keep listening',
    ]) {
      await app.press(label);
      await app.advanceBy(2000);
    }
    await captureSound(app);
    await app.press('Disarm');

    expect(app.phone.device.outputs.getState().hapticCount).toBe(0);
  });
});

describe('a device that does not start', () => {
  test.each([
    ['camera', (phone: AppPhone) => phone.camera.injectFault('open', 'reject', Infinity)],
    ['microphone', (phone: AppPhone) => phone.microphone.injectFault('start', 'reject', Infinity)],
  ] as const)('the %s is named, and "Try again" recovers it', async (deviceName, injectFault) => {
    const phone = createAppPhone();
    injectFault(phone);
    const app = await renderApp(phone);
    await app.advanceBy(2 * MINUTE_MS);
    expect(screen.getByText(`The ${deviceName} is not responding`)).toBeOnTheScreen();

    phone[deviceName].clearFaults();
    await app.press('Try again');
    await app.advanceBy(SETTLE_MS);

    expect(getButton('Arm')).toBeEnabled();
  });
});

describe('leaving while armed', () => {
  test('the trigger keeps working while the question is open and after "Keep listening"', async () => {
    const app = await openArmedCapture();
    await app.press('Library');
    expect(screen.getByText('Disarm the trigger?')).toBeOnTheScreen();

    await captureSound(app);
    await app.press('Keep listening');
    await app.advanceBy(COOLDOWN_MS);

    expect(screen.getByText(/^Armed/)).toBeOnTheScreen();
    expect(screen.getByText(/^1 recording/)).toBeOnTheScreen();
  });

  test('the question gives way to the notice if the session ends meanwhile', async () => {
    const app = await openArmedCapture();
    await app.press('Library');

    await backgroundAndResume(app);

    expect(screen.getByText(/^Stopped listening/)).toBeOnTheScreen();
  });

  test('"Disarm and leave" saves the running clip, which then plays', async () => {
    const app = await openArmedCapture({ settings: { lengthSec: 60 } });
    await app.makeSound(80, 2000);

    await app.press('Library');
    await app.press('Disarm and leave');
    await app.advanceBy(SETTLE_MS);

    expect(listRowTimes()).toEqual(['22:00']);
    await app.press(ROW_LABEL_PATTERN);
    expect(app.phone.views.getPlayer().isPlaying).toBe(true);
  });
});
