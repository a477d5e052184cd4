import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import { PIXEL_GRID_SIZE_PX } from '../../src/ports/media';
import { PORTRAIT_WINDOW } from '../harness/renderApp';
import {
  captureManually,
  captureSound,
  getButton,
  getGesture,
  openArmedCapture,
  openCapture,
  openScreen,
} from './steps';

describe('setup by purpose', () => {
  function applyPurpose(name: string) {
    return openScreen({ settings: { lengthSec: 30 } }, 'Set up for…', name, 'Use these settings');
  }

  test('a purpose sets its settings and names the chip, also after a restart', async () => {
    const app = await applyPurpose('Snoring and sleep talk');

    await app.restartApp();

    expect(getButton('Set up for: Snoring and sleep talk')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Sound' })).toBeChecked();
    expect(screen.getByText('Until quiet · Re-arms · Room for 5 days · Starts after 20 min')).toBeOnTheScreen();
  });

  test('the chip reads "Custom" after a change', async () => {
    const app = await applyPurpose('Noisy neighbours');

    await app.press('Video');

    expect(getButton('Set up for: Custom')).toBeOnTheScreen();
  });

  test('on a phone too small for the button, a tap on a purpose applies it', async () => {
    const app = await openScreen({}, /^Set up for/);
    await app.performAction(() => Dimensions.set({ window: { ...PORTRAIT_WINDOW, width: 320, height: 568 } }));

    await app.press('A pet at home');

    expect(getButton('Set up for: A pet at home')).toBeOnTheScreen();
  });

  test.each([
    ['adaptive', /low sensitivity/],
    ['level', /at your fixed level/],
  ] as const)('with the %s trigger, the impact purpose says %s', async (triggerMode, expectedText) => {
    await openScreen({ settings: { triggerMode } }, /^Set up for/);

    expect(screen.getByText(/^5 s videos/)).toHaveTextContent(expectedText);
  });

  test('closing the sheet applies nothing', async () => {
    const app = await openScreen({ settings: { lengthSec: 30 } }, 'Set up for…', 'Noisy neighbours', 'Close');

    expect(await app.loadStoredSettings()).toMatchObject({ mode: 'video', purposeId: null });
  });
});

describe('a dark video', () => {
  const BANNER_TITLE = 'Your last video is too dark to see';

  async function recordDarkVideo() {
    const app = await openCapture();
    app.phone.adapters.thumbnailer.readPixels = async () => new Uint8Array(4 * PIXEL_GRID_SIZE_PX ** 2);
    await captureManually(app);
    return app;
  }

  test('offers the light', async () => {
    const app = await recordDarkVideo();

    await app.press('Use the light');

    expect(await app.loadStoredSettings()).toMatchObject({ lightWhileRecording: true });
    expect(screen.queryByText(BANNER_TITLE)).toBeNull();
  });

  test('has no banner after a restart', async () => {
    const app = await recordDarkVideo();
    expect(screen.getByText(BANNER_TITLE)).toBeOnTheScreen();

    await app.restartApp();

    expect(screen.queryByText(BANNER_TITLE)).toBeNull();
  });
});

describe('zoom', () => {
  test('a pinch zooms the camera', async () => {
    const app = await openCapture();

    await app.performAction(() =>
      fireGestureHandler(getGesture(screen.getByLabelText('Zoom')), [{ scale: 1 }, { scale: 1 }, { scale: 4 }]),
    );

    expect(app.phone.camera.getZoom()).toBeCloseTo(0.4);
  });

  test('the buttons zoom in steps, and a recording keeps the zoom', async () => {
    const app = await openArmedCapture();

    for (const label of ['Zoom in', 'Zoom in', 'Zoom in', 'Zoom out']) await app.press(label);
    await captureSound(app);

    expect(app.phone.camera.getZoom()).toBeCloseTo(0.2);
    expect(screen.getByLabelText('Zoom')).toHaveAccessibilityValue({ now: 20 });
  });
});
