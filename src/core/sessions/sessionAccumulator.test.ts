import { createReading } from '../../../test/fakes/readings';
import { measureSession, repeatSound, type TestSound } from '../../../test/harness/measureSession';
import { MINUTE_MS } from '../time/units';
import { getListenedMs, getSessionTime } from './session';
import { createSessionAccumulator } from './sessionAccumulator';

const QUIET = createReading({ level: 20 });
const LOUD = createReading({ level: 70, isTriggered: true });

function createAccumulator(startMs = 0) {
  return createSessionAccumulator('session', { mode: 'level', threshold: 60 }, startMs);
}

function measureIncidents(sounds: TestSound[]) {
  return measureSession({ id: 'session', startMs: 0, endMs: 10 * MINUTE_MS }, sounds).incidents;
}

describe('incidents', () => {
  test('a sound includes the buffer before its first firing', () => {
    expect(measureIncidents([{ offsetMs: 1000, durationMs: 200 }])).toMatchObject([
      { id: 'session-0', startMs: 1000, endMs: 1200, soundCount: 1 },
    ]);
  });

  test.each([
    [5 * MINUTE_MS - 100, 1],
    [5 * MINUTE_MS, 2],
  ])('two sounds %i ms apart give an incident count of %i', (separationMs, expectedCount) => {
    expect(measureIncidents(repeatSound(2, 200 + separationMs, 200))).toHaveLength(expectedCount);
  });

  test.each([
    [10_000, 1],
    [10_100, 2],
  ])('two sounds %i ms apart give a noise period count of %i', (separationMs, expectedCount) => {
    expect(measureIncidents(repeatSound(2, 200 + separationMs, 200))[0]!.noisePeriods).toHaveLength(expectedCount);
  });

  test('the peak is that of the sound that is furthest above the background', () => {
    const [incident] = measureIncidents([
      { offsetMs: 0, durationMs: 200, aboveBackgroundDb: 12 },
      { offsetMs: 4000, durationMs: 200, aboveBackgroundDb: 31 },
      { offsetMs: 8000, durationMs: 200, aboveBackgroundDb: 20 },
    ]);

    expect(incident!.peak).toMatchObject({ epochMs: 4100, aboveBackgroundDb: 31 });
  });

  test('a row does not change with later readings', () => {
    const accumulator = createAccumulator();
    accumulator.addReading(LOUD, 100);
    const { incidents } = accumulator.getSession(100, null);

    accumulator.addReading(LOUD, 200);

    expect(incidents).toMatchObject([{ endMs: 100, noisePeriods: [{ endMs: 100 }] }]);
  });
});

describe('gaps', () => {
  test('time without readings is not listened time, also at the end', () => {
    const accumulator = createAccumulator();

    for (const epochMs of [1000, 5000, 6000]) accumulator.addReading(QUIET, epochMs);

    expect(getListenedMs(accumulator.getSession(10_000, 'user'))).toBe(2000);
  });

  test('a flush during missing readings does not split the gap', () => {
    const accumulator = createAccumulator();
    accumulator.getSession(5000, null);

    accumulator.addReading(QUIET, 9000);

    expect(accumulator.getSession(9000, 'user').gaps).toEqual([{ startMs: 0, endMs: 9000, reason: 'noBuffers' }]);
  });

  test('readings that arrive after a flush remove the gap that it reported', () => {
    const accumulator = createAccumulator();
    expect(accumulator.getSession(3000, null).gaps).toEqual([{ startMs: 0, endMs: 3000, reason: 'noBuffers' }]);

    for (const epochMs of [1000, 2000, 3000]) accumulator.addReading(QUIET, epochMs);

    expect(accumulator.getSession(3000, 'user').gaps).toEqual([]);
  });

  test('a reported gap is logged with its reason, however short it is', () => {
    const accumulator = createAccumulator();

    accumulator.startGap('interruption', 100);
    accumulator.endGap(1100);

    expect(accumulator.getSession(1200, 'user').gaps).toEqual([{ startMs: 100, endMs: 1100, reason: 'interruption' }]);
  });

  test('a new reason ends the open gap', () => {
    const accumulator = createAccumulator();

    accumulator.startGap('interruption', 0);
    accumulator.startGap('playback', 5000);

    expect(accumulator.getSession(9000, 'user').gaps).toEqual([
      { startMs: 0, endMs: 5000, reason: 'interruption' },
      { startMs: 5000, endMs: 9000, reason: 'playback' },
    ]);
  });

  test('a gap can start before the last reading', () => {
    const accumulator = createAccumulator();
    for (const epochMs of [1000, 2000, 3000]) accumulator.addReading(QUIET, epochMs);

    accumulator.startGap('noSignal', 1000);

    expect(accumulator.getSession(3000, 'user').gaps).toEqual([{ startMs: 1000, endMs: 3000, reason: 'noSignal' }]);
  });

  test('a sound during a gap is no incident', () => {
    const accumulator = createAccumulator();
    accumulator.startGap('playback', 0);

    accumulator.addReading(LOUD, 100);

    expect(accumulator.getSession(200, 'user').incidents).toEqual([]);
  });
});

test('a restriction is logged with its reason', () => {
  const accumulator = createAccumulator();

  accumulator.setRestriction('storage', 100);
  accumulator.setRestriction(null, 900);

  expect(accumulator.getSession(1000, 'user').restrictions).toEqual([{ startMs: 100, endMs: 900, reason: 'storage' }]);
});

test('the history holds the highest level of each second, and 0 without a reading', () => {
  const accumulator = createAccumulator();

  accumulator.addReading(LOUD, 100);
  accumulator.addReading(QUIET, 200);
  accumulator.addReading(QUIET, 2100);

  expect(accumulator.history).toEqual([70, 0, 20]);
});

test('each time of a session has the UTC offset that held then', () => {
  const changeMs = Date.parse('2027-03-28T01:00:00Z');
  const accumulator = createAccumulator(changeMs - 1000);

  accumulator.addReading(QUIET, changeMs);

  const session = accumulator.getSession(changeMs, 'user');
  expect([changeMs - 1, changeMs].map((epochMs) => getSessionTime(session, epochMs).utcOffsetMinutes)).toEqual([0, 60]);
});
