import { getDeviceTime } from './zonedTime';

test.each([
  ['2027-03-28T00:59:59Z', 0],
  ['2027-03-28T01:00:00Z', 60],
])('in London %s has the UTC offset %i', (isoTime, expectedMinutes) => {
  expect(getDeviceTime(Date.parse(isoTime)).utcOffsetMinutes).toBe(expectedMinutes);
});
