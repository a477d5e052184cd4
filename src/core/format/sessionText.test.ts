import { createSession } from '../../../test/fakes/factories';
import { HOUR_MS } from '../time/units';
import { createDateFormatter } from './dateFormatter';
import { getSessionTitle } from './sessionText';

const formatter = createDateFormatter({ languageTag: 'en-GB', regionCode: 'GB', uses24HourClock: true });

test.each([
  ['00:30', 7, 'Thursday night'],
  ['07:00', 2, 'Friday morning'],
  ['08:00', 9, 'Friday daytime'],
  ['12:00', 2, 'Friday afternoon'],
  ['18:00', 2, 'Friday evening'],
  ['20:00', 11, 'Friday night'],
  ['12:00', 24, 'Friday day and night'],
])('a session from Friday at %s local time for %i hours is "%s"', (timeOfDay, hourCount, expectedTitle) => {
  const startMs = Date.parse(`2027-01-08T${timeOfDay}+11:00`);
  const session = createSession({ startMs, endMs: startMs + hourCount * HOUR_MS, utcOffsetMinutes: 660 });

  expect(getSessionTitle(session, formatter)).toBe(expectedTitle);
});
