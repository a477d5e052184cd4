import { DAY_MS } from './units';
import { getDeviceTime, isInDayRange } from './zonedTime';

test.each([
  ['2027-03-28T00:59:59Z', 0],
  ['2027-03-28T01:00:00Z', 60],
])('in London %s has the UTC offset %i', (isoTime, expectedMinutes) => {
  expect(getDeviceTime(Date.parse(isoTime)).utcOffsetMinutes).toBe(expectedMinutes);
});

test.each([
  ['2027-01-01T23:59:59-05:00', false],
  ['2027-01-02T00:00:00-05:00', true],
  ['2027-01-08T23:59:59-05:00', true],
  ['2027-01-09T00:00:00-05:00', false],
])('%s lies in the local days 2 to 8 January: %s', (isoTime, isExpected) => {
  const range = { firstDayIndex: Date.parse('2027-01-02') / DAY_MS, lastDayIndex: Date.parse('2027-01-08') / DAY_MS };

  expect(isInDayRange({ epochMs: Date.parse(isoTime), utcOffsetMinutes: -300 }, range)).toBe(isExpected);
});
