import { createStore } from 'zustand/vanilla';
import { getNextTimeOfDayMs } from './timeOfDay';
import { followDeviceTimeZone } from './deviceTimeZone';
import { getDeviceTime } from './zonedTime';

/** The engine stays in Europe/London, as Hermes does. Returns the contexts of logged errors. */
function changeTimeZone(timeZone: string) {
  const errorContexts: string[] = [];
  const regionalSettings = createStore(() => ({
    languageTag: 'en-GB',
    regionCode: 'GB',
    uses24HourClock: true,
    timeZone: 'Europe/London',
  }));
  followDeviceTimeZone({ regionalSettings, logError: (context) => errorContexts.push(context) });
  regionalSettings.setState({ timeZone });
  return errorContexts;
}

test.each([
  ['Asia/Kathmandu', '2027-01-08T18:20:30Z', 345],
  ['UTC', '2027-07-01T00:00:00Z', 0],
  ['America/New_York', '2027-03-14T06:59:59Z', -300],
  ['America/New_York', '2027-03-14T07:00:00Z', -240],
])('after a change to %s, %s has the UTC offset %i', (timeZone, isoTime, expectedMinutes) => {
  changeTimeZone(timeZone);

  expect(getDeviceTime(Date.parse(isoTime)).utcOffsetMinutes).toBe(expectedMinutes);
});

test('a stop time follows the new zone', () => {
  changeTimeZone('America/New_York');

  expect(getNextTimeOfDayMs(7 * 60, Date.parse('2027-01-08T22:00-05:00'))).toBe(Date.parse('2027-01-09T07:00-05:00'));
});

test('logs a zone that Intl does not know', () => {
  expect(changeTimeZone('Nowhere/Unknown')).toEqual(['Loading the time zone Nowhere/Unknown']);
});
