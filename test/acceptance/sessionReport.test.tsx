import { screen } from '@testing-library/react-native';
import { DAY_MS, SECOND_MS } from '../../src/core/time/units';
import { DEFAULT_START_MS } from '../fakes/fakeClock';
import {
  createPeriod,
  getDetailParameters,
  getHeadline,
  NOISY_NIGHT,
  NOISY_SESSION,
  openReport,
  pressChart,
} from './reportSteps';
import { backgroundAndResume, captureSound, getButton, openArmedCapture, openScreen } from './steps';

describe('the Sessions tab', () => {
  test('lists an armed period with its noise time and its early stop', async () => {
    const app = await openArmedCapture();
    await captureSound(app);
    await backgroundAndResume(app);

    await app.press('Library');
    await app.press('Sessions');

    expect(getButton(/^Friday night, .* 1 s of noise\sStopped early$/)).toBeOnTheScreen();
  });

  test('pages back to the previous week that has a session', async () => {
    const sessions = [NOISY_SESSION, { startMs: DEFAULT_START_MS - 30 * DAY_MS, isStopAcknowledged: true }];

    await openScreen({ sessions }, 'Library', 'Sessions', 'Earlier week');

    expect(screen.getByText('4 Dec 2026 – 10 Dec 2026')).toBeOnTheScreen();
    expect(getButton('Wed 9, Quiet')).toBeOnTheScreen();
  });

  test('a night with several sessions lets the user choose one', async () => {
    const daytimeSession = { startMs: Date.parse('2027-01-07T09:00Z'), isStopAcknowledged: true };
    const app = await openScreen({ sessions: [NOISY_SESSION, daytimeSession] }, 'Library', 'Sessions', /^Thu 7, /);

    await app.press(/^Thursday daytime/);

    expect(screen.getByText('Thu 7 Jan · 09:00 – 17:00')).toBeOnTheScreen();
  });
});

describe('a report', () => {
  test('states its noise time, its types, and each gap with its reason', async () => {
    await openReport(NOISY_NIGHT);

    expect(getHeadline()).toBe('6 min of noise. 1% of the night');
    expect(screen.getByText('Barking 4 min')).toBeOnTheScreen();
    expect(screen.getByText('An alarm, a call or another app had the microphone.')).toBeOnTheScreen();
  });

  test('a tap on the chart opens only the recordings of that incident', async () => {
    const app = await openReport(NOISY_NIGHT);

    await pressChart(app, 0.52);

    expect(getDetailParameters()).toMatchObject({ recordingId: 'door', orderedIds: ['door'] });
  });

  test('a tap on an incident without a recording says why it has none', async () => {
    const app = await openReport(NOISY_NIGHT);

    await pressChart(app, 0.75);

    expect(screen.getByText('Fri 8 Jan · 06:00 – 06:01')).toBeOnTheScreen();
    expect(screen.getByText(/the phone was low on space/i)).toBeOnTheScreen();
  });

  test('Loudest opens its recording shortly before the peak', async () => {
    await openReport(NOISY_NIGHT, 'Loudest, 40 dB at 02:03');

    expect(getDetailParameters()).toEqual({
      recordingId: 'loudest-bark',
      orderedIds: ['first-bark', 'loudest-bark'],
      startSec: 5,
    });
  });

  test('the loudest moments are the loudest recording of each incident', async () => {
    await openReport(NOISY_NIGHT, 'Play the loudest moments');

    expect(getDetailParameters()).toMatchObject({ orderedIds: ['loudest-bark', 'door'], autoPlay: 'highlights' });
  });

  test('keeps a note if the process is killed during typing', async () => {
    const app = await openReport(NOISY_NIGHT);
    await app.enterText('Session note', 'Window open');
    await app.advanceBy(SECOND_MS);

    await app.restartApp();

    await app.press('Library');
    await app.press('Sessions');
    expect(getButton(/^Thursday night, .*\sWindow open$/)).toBeOnTheScreen();
  });

  test('a session that caught nothing says why, and one tap selects Automatic', async () => {
    const quietSession = { ...createPeriod('00:00', '08:00'), isStopAcknowledged: true };
    const app = await openReport({ sessions: [quietSession], settings: { triggerMode: 'level' } });
    expect(screen.getByText(/level 35 at 00:00, 25 below your fixed level of 60/)).toBeOnTheScreen();

    await app.press('Use Automatic');

    expect(await app.loadStoredSettings()).toMatchObject({ triggerMode: 'adaptive' });
  });

  test('deleting the session keeps its recordings', async () => {
    const app = await openReport(NOISY_NIGHT, 'Delete session', 'Delete');

    expect(screen.getByText('No sessions yet')).toBeOnTheScreen();
    expect(await app.loadStoredRecordings()).toHaveLength(3);
  });
});
