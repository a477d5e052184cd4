import { MINUTE_MS } from '../time/units';
import { getListenedMs, getSessionTime } from './session';
import { createSessionAccumulator } from './sessionAccumulator';

const QUIET = { level: 20, meterLevel: 20, isTriggered: false };
const ONSET = { level: 90, meterLevel: 90, isTriggered: false };
const LOUD = { level: 70, meterLevel: 70, isTriggered: true };

function createAccumulator(startMs = 0) {
  return createSessionAccumulator('session', { mode: 'level', threshold: 60 }, startMs);
}

function getSessionWithSounds(...soundStartTimesMs: number[]) {
  const accumulator = createAccumulator();
  for (const startMs of soundStartTimesMs) {
    accumulator.addReading(ONSET, startMs + 100);
    accumulator.addReading(LOUD, startMs + 200);
  }
  return accumulator.getSession(10 * MINUTE_MS, 'user');
}

test('an incident includes the buffer before the first firing', () => {
  expect(getSessionWithSounds(1000).incidents).toMatchObject([{ startMs: 1000, endMs: 1200, peak: { level: 90 } }]);
});

test.each([
  [5 * MINUTE_MS - 1, 1],
  [5 * MINUTE_MS, 2],
])('two sounds %i ms apart give an incident count of %i', (separationMs, expectedCount) => {
  expect(getSessionWithSounds(0, 200 + separationMs).incidents).toHaveLength(expectedCount);
});

test('the history holds the highest level of each second, and 0 without a reading', () => {
  const accumulator = createAccumulator();

  accumulator.addReading(LOUD, 100);
  accumulator.addReading(QUIET, 200);
  accumulator.addReading(QUIET, 2100);

  expect(accumulator.history).toEqual([70, 0, 20]);
});

test('the time listened excludes gaps, also one at the end', () => {
  const accumulator = createAccumulator();

  for (const epochMs of [1000, 5000, 6000]) accumulator.addReading(QUIET, epochMs);

  expect(getListenedMs(accumulator.getSession(10_000, 'microphoneFailed'))).toBe(2000);
});

test('each time of a session has the UTC offset that held then', () => {
  const changeMs = Date.parse('2027-03-28T01:00:00Z');
  const accumulator = createAccumulator(changeMs - 1000);

  accumulator.addReading(QUIET, changeMs);

  const session = accumulator.getSession(changeMs, 'user');
  expect([changeMs - 1, changeMs].map((epochMs) => getSessionTime(session, epochMs).utcOffsetMinutes)).toEqual([0, 60]);
});
