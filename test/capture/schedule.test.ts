import { MINUTE_MS } from '../../src/core/time/units';
import { launchArmedApp, launchIdleApp, launchRecordingApp } from '../harness/captureDriver';

// The tests run in Europe/London. In 2027 its clocks change at 01:00 UTC on 28 March and on 31 October.

test('a sound during the start delay is neither recorded nor logged', async () => {
  const app = await launchArmedApp({ settings: { startDelayMinutes: 1 } });

  await app.phone.makeSound();
  await app.phone.advanceBy(MINUTE_MS);
  await app.disarmTrigger();

  expect(app.getRecordings()).toEqual([]);
  expect(app.getSessions()).toMatchObject([{ incidents: [] }]);
});

test.each([
  ['midnight', '2027-01-08T23:59:00Z', 2],
  ['the start of daylight saving', '2027-03-28T00:59:00Z', 2 * 60 + 2],
  ['the end of daylight saving', '2027-10-31T00:59:00Z', 60 + 2],
])('a start delay and a stop time work across %s', async (_name, startTime, stopMinuteOfDay) => {
  const startEpochMs = Date.parse(startTime);
  const app = await launchArmedApp({
    startEpochMs,
    settings: { startDelayMinutes: 2, hasStopTime: true, stopMinuteOfDay },
  });

  await app.phone.advanceBy(3 * MINUTE_MS);

  const { startMs, endMs, stopReason } = app.getSessions()[0]!;
  expect((startMs - startEpochMs) / MINUTE_MS).toBeCloseTo(2, 1);
  expect((endMs - startEpochMs) / MINUTE_MS).toBeCloseTo(3, 1);
  expect(stopReason).toBe('stopTime');
});

test('the stop time saves a running clip', async () => {
  const app = await launchRecordingApp({
    settings: { lengthMode: 'continuous', hasStopTime: true, stopMinuteOfDay: 22 * 60 + 1 },
  });

  await app.phone.advanceBy(MINUTE_MS);

  expect(app.getRecordings()).toHaveLength(1);
});

test('the stop time follows a change of the wall clock', async () => {
  const app = await launchArmedApp({ settings: { hasStopTime: true, stopMinuteOfDay: 23 * 60 } });

  app.phone.clock.setEpochMs(Date.parse('2027-01-08T23:00:00Z'));
  await app.phone.advanceBy(1000);

  expect(app.getStopReason()).toBe('stopTime');
});

test('a stop time inside the start delay blocks arming', async () => {
  const app = await launchIdleApp({
    settings: { startDelayMinutes: 30, hasStopTime: true, stopMinuteOfDay: 22 * 60 + 10 },
  });

  expect(await app.requestStart('arm')).toBe('stopTimeBeforeStart');
});

describe('a manual recording that reaches the stop time', () => {
  async function recordUntilStopTime() {
    const app = await launchIdleApp({
      startEpochMs: Date.parse('2027-01-08T22:00:55Z'),
      settings: { lengthMode: 'continuous', hasStopTime: true, stopMinuteOfDay: 22 * 60 + 1 },
    });
    await app.captureManually();
    return app;
  }

  test('is saved, with a notice that has that time', async () => {
    const app = await recordUntilStopTime();

    expect(app.getRecordings()).toHaveLength(1);
    expect(app.notices.store.getState()).toEqual([
      { kind: 'stopTime', count: 1, epochMs: Date.parse('2027-01-08T22:01:00Z') },
    ]);
  });

  test('leaves no notice over the next recording', async () => {
    const app = await recordUntilStopTime();

    await app.requestStart('record');

    expect(app.getNoticeKinds()).toEqual([]);
  });
});

test('a session that ends in its start delay has no duration, and no gap that blames the microphone', async () => {
  const app = await launchArmedApp({ settings: { startDelayMinutes: 2 } });
  await app.phone.advanceBy(MINUTE_MS);
  const endMs = app.phone.clock.getEpochMs();

  app.phone.setVisibility('background');
  await app.phone.advanceBy(0);

  expect(app.getSessions()).toMatchObject([{ stopReason: 'background', startMs: endMs, endMs, gaps: [] }]);
});
