import { fireEvent, screen, within } from '@testing-library/react-native';
import type { UnplannedStopReason } from '../../src/core/sessions/session';
import { MINUTE_MS } from '../../src/core/time/units';
import { failStorage, SAVE_RETRIES_MS } from '../harness/captureDriver';
import type { RenderedApp } from '../harness/renderApp';
import { SETTLE_MS } from '../harness/testPhone';
import { SOUND_MODE } from './captureSteps';
import {
  backgroundAndResume,
  captureSound,
  FOUR_VIDEOS,
  getButton,
  openArmedCapture,
  openCapture,
  openScreen,
} from './steps';

function isDimmed(app: RenderedApp) {
  return app.phone.device.outputs.getState().isDimmed;
}

describe('before the night', () => {
  test('Capture shows the recording time that free space allows', async () => {
    await openCapture();

    expect(screen.getByText(/Room for 8 h/)).toBeOnTheScreen();
  });

  test('arming on a low, unplugged battery advises a charger', async () => {
    await openScreen({ deviceInputs: { batteryStatus: { levelPercent: 20, isPluggedIn: false } } }, 'Arm');

    expect(screen.getByText('Plug in a charger')).toBeOnTheScreen();
  });

  test('a start delay ignores sounds until it ends', async () => {
    const app = await openArmedCapture({ settings: { startDelayMinutes: 1, dimScreen: false } });

    await app.makeSound();
    expect(screen.getByText(/^Waiting/)).toBeOnTheScreen();
    await app.advanceBy(MINUTE_MS);

    expect(screen.getByText(/^Armed/)).toBeOnTheScreen();
  });
});

describe('dimming', () => {
  test('the screen dims after 30 s and stays so through a recording', async () => {
    const app = await openScreen({}, 'Arm');
    await app.advanceBy(29_000);
    expect(isDimmed(app)).toBe(false);

    await app.advanceBy(1000);
    await captureSound(app);

    expect(isDimmed(app)).toBe(true);
    expect(within(getButton('Wake the screen')).getByText(/1 recording/)).toBeOnTheScreen();
  });

  test('the first tap only wakes the screen', async () => {
    const app = await openArmedCapture();
    await app.advanceBy(30_000);
    expect(screen.getAllByRole('button')).toHaveLength(1);

    await app.press('Wake the screen');

    expect(isDimmed(app)).toBe(false);
    expect(screen.getByText(/^Armed/)).toBeOnTheScreen();
  });

  test('a touch anywhere restarts the delay', async () => {
    const app = await openArmedCapture();
    await app.advanceBy(20_000);

    await app.performAction(() => fireEvent(screen.getByText(/^Armed/), 'startShouldSetResponderCapture'));
    await app.advanceBy(20_000);

    expect(isDimmed(app)).toBe(false);
  });
});

describe('a session that ends without the user', () => {
  const STOPS: Partial<Record<UnplannedStopReason, [RegExp, (app: RenderedApp) => Promise<void>]>> = {
    call: [
      /A call or another app took the microphone/,
      async (app) => {
        await app.performAction(app.phone.microphone.beginInterruption);
        await backgroundAndResume(app);
      },
    ],
    background: [/locked or switched to another app/, backgroundAndResume],
    battery: [
      /battery fell to 5%/,
      async (app) => {
        app.phone.device.inputs.setState({ batteryStatus: { levelPercent: 5, isPluggedIn: false } });
        await app.advanceBy(15_000);
      },
    ],
    liteLimit: [/Lite keeps up to 5 videos/, captureSound],
    saveFailed: [
      /Recording could not be saved/,
      async (app) => {
        failStorage(app.phone, 'openWriter');
        await captureSound(app);
        await app.advanceBy(SAVE_RETRIES_MS);
      },
    ],
    processKilled: [/app was closed, or the phone turned off/, (app) => app.restartApp()],
  };

  test.each(Object.entries(STOPS))(
    'by %s says when and why, at full brightness',
    async (_, [reasonText, stopSession]) => {
      const app = await openArmedCapture({ edition: 'lite', recordings: FOUR_VIDEOS });
      await app.press('Dim the screen');

      await stopSession(app);
      await app.advanceBy(SETTLE_MS);

      expect(screen.getByText(/Stopped listening at 22:0\d/)).toBeOnTheScreen();
      expect(screen.getByText(reasonText)).toBeOnTheScreen();
      expect(isDimmed(app)).toBe(false);
    },
  );

  test('offers to arm again', async () => {
    const app = await openScreen({ sessions: [{ stopReason: 'call' }] }, 'Arm again');

    await app.advanceBy(SETTLE_MS);

    expect(screen.getByText(/^Armed/)).toBeOnTheScreen();
  });

  test('is not reported again after a dismissal and a restart', async () => {
    const app = await openScreen({ sessions: [{ stopReason: null }] }, 'Dismiss');

    await app.restartApp();

    expect(screen.queryByText(/Stopped listening/)).toBeNull();
  });
});

test('the timer of a sound recording does not render in the background', async () => {
  const app = await openScreen({ settings: { ...SOUND_MODE.settings, lengthMode: 'continuous' } }, 'Record');
  await app.performAction(() => app.phone.setVisibility('background'));

  await app.advanceBy(20_000);
  expect(screen.queryAllByText(/00:20/)).toEqual([]);

  await app.performAction(() => app.phone.setVisibility('foreground'));
  await app.advanceBy(500);
  expect(screen.queryAllByText(/00:20/)).not.toEqual([]);
});
