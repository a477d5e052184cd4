import { formatBytes, formatCount, formatDuration, formatTimer, formatUtcOffset } from './quantities';

test.each([
  [0, '0 videos'],
  [1, '1 video'],
  [1_234_567, '1,234,567 videos'],
])('formatCount(%d) is "%s"', (count, expectedText) => {
  expect(formatCount(count, 'video')).toBe(expectedText);
});

test.each([
  [-1, '0:00'],
  [32.4, '0:32'],
  [59.6, '1:00'],
  [3608, '1:00:08'],
])('formatTimer(%d) is "%s"', (durationSec, expectedText) => {
  expect(formatTimer(durationSec)).toBe(expectedText);
});

test.each([
  [0, '0 s'],
  [0.2, '1 s'],
  [59.6, '1 min'],
  [599, '9 min 59 s'],
  [1270, '21 min'],
  [3590, '1 h'],
  [28_920, '8 h 2 min'],
])('formatDuration(%d) is "%s"', (durationSec, expectedText) => {
  expect(formatDuration(durationSec)).toBe(expectedText);
});

test.each([
  [0, '0 KB'],
  [1, '1 KB'],
  [999_999, '1 MB'],
  [16_400_000, '16 MB'],
  [999_600_000, '1.0 GB'],
  [1_240_000_000, '1.2 GB'],
])('formatBytes(%d) is "%s"', (sizeBytes, expectedText) => {
  expect(formatBytes(sizeBytes)).toBe(expectedText);
});

test.each([
  [0, 'UTC+00:00'],
  [345, 'UTC+05:45'],
  [-210, 'UTC-03:30'],
])('formatUtcOffset(%d) is "%s"', (utcOffsetMinutes, expectedText) => {
  expect(formatUtcOffset(utcOffsetMinutes)).toBe(expectedText);
});
