import { MINUTE_MS, SECOND_MS } from '../time/units';
import { createBackgroundLog } from './backgroundLog';
import type { Period } from './period';

interface Scene {
  getRiseDb: (minute: number) => number;
  isTriggered?: (minute: number) => boolean;
  gaps?: Period[];
}

/** The raised backgrounds of one hour, each as its start minute, end minute and rise. */
function findRaisedBackgrounds({ getRiseDb, isTriggered = () => false, gaps = [] }: Scene) {
  const log = createBackgroundLog();
  for (let epochMs = 0; epochMs < 60 * MINUTE_MS; epochMs += SECOND_MS) {
    const minute = epochMs / MINUTE_MS;
    log.addReading({ backgroundDb: -60 + getRiseDb(minute), isTriggered: isTriggered(minute) }, epochMs);
  }
  return log
    .findRaisedBackgrounds(gaps)
    .map(({ startMs, endMs, riseDb }) => [Math.round(startMs / MINUTE_MS), Math.round(endMs / MINUTE_MS), riseDb]);
}

const isBetween10And40 = (minute: number) => minute >= 10 && minute < 40;

test('finds a steady sound with its rise', () => {
  expect(findRaisedBackgrounds({ getRiseDb: (minute) => (isBetween10And40(minute) ? 12 : 0) })).toEqual([[10, 40, 12]]);
});

test('finds a slow swell', () => {
  expect(findRaisedBackgrounds({ getRiseDb: (minute) => minute / 4 })).toEqual([[25, 60, 10]]);
});

test('finds a steady sound that began before the session', () => {
  expect(findRaisedBackgrounds({ getRiseDb: (minute) => (minute < 55 ? 9 : 0) })).toEqual([[0, 55, 9]]);
});

test('does not take a brief drop for the baseline', () => {
  expect(findRaisedBackgrounds({ getRiseDb: (minute) => (minute >= 20 && minute < 20.5 ? -30 : 0) })).toEqual([]);
});

test('ignores a rise of one minute', () => {
  expect(findRaisedBackgrounds({ getRiseDb: (minute) => (minute >= 20 && minute < 21 ? 20 : 0) })).toEqual([]);
});

test('ignores the rise under a sound that keeps firing', () => {
  const getRiseDb = (minute: number) => (isBetween10And40(minute) ? 12 : 0);

  expect(findRaisedBackgrounds({ getRiseDb, isTriggered: isBetween10And40 })).toEqual([]);
});

test('does not report a steady sound during a gap', () => {
  const getRiseDb = (minute: number) => (isBetween10And40(minute) ? 12 : 0);
  const gaps = [{ startMs: 20 * MINUTE_MS, endMs: 30 * MINUTE_MS }];

  expect(findRaisedBackgrounds({ getRiseDb, gaps })).toEqual([
    [10, 20, 12],
    [30, 40, 12],
  ]);
});
