import { createSession } from '../../../test/fakes/factories';
import { createDateFormatter } from './dateFormatter';
import { getSessionTitle } from './sessionText';

const formatter = createDateFormatter({ languageTag: 'en-GB', regionCode: 'GB', uses24HourClock: true });

test.each([
  ['04:59', 'Thursday night'],
  ['05:00', 'Friday morning'],
  ['12:00', 'Friday afternoon'],
  ['17:00', 'Friday evening'],
  ['21:00', 'Friday night'],
])('a session that starts on Friday at %s local time is "%s"', (timeOfDay, expectedTitle) => {
  const session = createSession({ startMs: Date.parse(`2027-01-08T${timeOfDay}+11:00`), utcOffsetMinutes: 660 });

  expect(getSessionTitle(session, formatter)).toBe(expectedTitle);
});
