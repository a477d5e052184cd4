import { fireEvent, screen, within } from '@testing-library/react-native';
import type { Session, UnplannedStopReason } from '../../src/core/sessions/session';
import { MINUTE_MS } from '../../src/core/time/units';
import { failStorage, SAVE_RETRIES_MS } from '../harness/captureDriver';
import { getHeaderTitle, PORTRAIT_WINDOW, type RenderedApp } from '../harness/renderApp';
import { SETTLE_MS } from '../harness/testPhone';
import {
  backgroundAndResume,
  captureSound,
  FOUR_VIDEOS,
  getButton,
  listRowTimes,
  openArmedCapture,
  openCapture,
  openScreen,
  type Scenario,
} from './steps';
import { createIncident } from '../fakes/factories';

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

  test('the setting turns it off', async () => {
    const app = await openArmedCapture({ settings: { dimScreen: false } });

    await app.advanceBy(30_000);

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
    async (_, [reasonText, causeStop]) => {
      const app = await openArmedCapture({ edition: 'lite', recordings: FOUR_VIDEOS });
      await app.press('Dim the screen');

      await causeStop(app);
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

describe('session report', () => {
  function createPeriod(startTimeOfDay: string, endTimeOfDay: string) {
    return { startMs: Date.parse(`2027-01-08T${startTimeOfDay}Z`), endMs: Date.parse(`2027-01-08T${endTimeOfDay}Z`) };
  }

  const NOISY_SESSION: Partial<Session> = {
    id: 'night',
    ...createPeriod('00:00', '08:00'),
    gaps: [{ ...createPeriod('01:00', '01:30'), reason: 'noBuffers' }],
    incidents: [
      createIncident({ ...createPeriod('02:00', '02:04'), peakLevel: 91 }),
      createIncident({ ...createPeriod('04:00', '04:01'), peakLevel: 70 }),
      createIncident({ ...createPeriod('06:00', '06:01'), peakLevel: 65 }),
    ],
    loudestMoment: { epochMs: Date.parse('2027-01-08T02:03Z'), level: 91, aboveBackgroundDb: 40 },
  };
  const NOISY_NIGHT: Scenario = {
    sessions: [NOISY_SESSION],
    recordings: { '02:00': { sessionId: 'night' }, '02:03': { sessionId: 'night' }, '04:00': { sessionId: 'night' } },
  };

  function openReport(scenario: Scenario) {
    return openScreen(scenario, 'Library', 'Sessions', /^Thursday night/);
  }

  async function touchChart(app: RenderedApp, widthFraction: number) {
    const surface = screen.getByLabelText(/^Level chart/).find((view) => view.props.onPressIn !== undefined);
    await app.performAction(() => {
      fireEvent(surface, 'pressIn', { nativeEvent: { locationX: widthFraction * PORTRAIT_WINDOW.width } });
      fireEvent.press(surface);
    });
  }

  test('the list says what to do when it is empty', async () => {
    await openScreen({}, 'Library', 'Sessions');

    expect(screen.getByText('No sessions yet')).toBeOnTheScreen();
  });

  test('an armed period appears in the list with its incident and its early stop', async () => {
    const app = await openArmedCapture();
    await captureSound(app);
    await backgroundAndResume(app);

    await app.press('Library');
    await app.press('Sessions');

    expect(getButton(/^Friday night, .*1 incident, stopped early$/)).toBeOnTheScreen();
  });

  test('states the time listened, the loudest moment and the gaps', async () => {
    await openReport(NOISY_NIGHT);

    expect(screen.getByLabelText('Listening: 7 h 30 min')).toBeOnTheScreen();
    expect(screen.getByText('91 at 02:03')).toBeOnTheScreen();
    expect(screen.getByText('01:00 – 01:30')).toBeOnTheScreen();
    expect(
      screen.getByLabelText('Level chart with 3 incidents. Loudest 91 at 02:03. 1 gap in listening'),
    ).toBeOnTheScreen();
  });

  test('a touch on the chart opens the recording of that time', async () => {
    const app = await openReport(NOISY_NIGHT);

    await touchChart(app, 0.52);

    expect(getHeaderTitle()).toBe('Today, 04:00');
  });

  test('a touch on a sound without a recording says so', async () => {
    const app = await openReport(NOISY_NIGHT);

    await touchChart(app, 0.75);

    expect(screen.getByText(/This sound has no recording/)).toBeOnTheScreen();
  });

  test('an incident with several recordings lets the user choose one', async () => {
    const app = await openReport(NOISY_NIGHT);

    await app.press(/^02:00 – 02:04/);
    await app.press(/^Today, 02:03/);

    expect(getHeaderTitle()).toBe('Today, 02:03');
  });

  test.each([
    [{ mode: 'level', threshold: 60 }, /35 at 22:00, 25 below your trigger level of 60/],
    [{ mode: 'adaptive', sensitivity: 'medium' }, /58% of the way to starting a recording/],
  ] as const)(
    'a quiet night with the trigger %j says how close the loudest sound came',
    async (trigger, expectedText) => {
      await openReport({ sessions: [{ trigger, peakMeterLevel: 35 }] });

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );

  test('deleting a session keeps its recordings', async () => {
    const app = await openReport(NOISY_NIGHT);

    await app.press('Delete session');
    await app.press('Delete');

    expect(screen.getByText('No sessions yet')).toBeOnTheScreen();
    await app.press('Recordings');
    expect(listRowTimes()).toEqual(['04:00', '02:03', '02:00']);
  });
});
