import { getNextTimeOfDayMs } from './timeOfDay';

// The tests run in Europe/London. In 2027 its clocks change at 01:00 UTC on 28 March and on 31 October.
test.each([
  ['later today', '2027-01-08T22:00+00:00', 23 * 60, '2027-01-08T23:00+00:00'],
  ['after midnight', '2027-01-08T22:00+00:00', 6 * 60, '2027-01-09T06:00+00:00'],
  ['that is exactly now', '2027-01-08T22:00+00:00', 22 * 60, '2027-01-09T22:00+00:00'],
  ['after the clocks go forward', '2027-03-27T22:00+00:00', 6 * 60, '2027-03-28T06:00+01:00'],
  ['in the skipped hour', '2027-03-27T22:00+00:00', 90, '2027-03-28T02:30+01:00'],
  ['after the clocks go back', '2027-10-30T22:00+01:00', 6 * 60, '2027-10-31T06:00+00:00'],
  ['in the repeated hour, before its first occurrence', '2027-10-30T22:00+01:00', 90, '2027-10-31T01:30+01:00'],
  ['in the repeated hour, after its first occurrence', '2027-10-31T01:45+01:00', 90, '2027-10-31T01:30+00:00'],
])('finds a time of day %s', (_name, now, minuteOfDay, expected) => {
  expect(getNextTimeOfDayMs(minuteOfDay, Date.parse(now))).toBe(Date.parse(expected));
});
