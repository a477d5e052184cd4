import { createSession } from '../../../test/fakes/factories';
import { DAY_MS } from '../time/units';
import { resolvePeriodInput } from './periodInput';

function createInput(dateText: string, startHour: number, endHour: number) {
  return { dayIndex: Date.parse(dateText) / DAY_MS, startMinuteOfDay: startHour * 60, endMinuteOfDay: endHour * 60 };
}

test('an end before the start is on the next day, in the offset that holds then', () => {
  expect(resolvePeriodInput(createInput('2027-03-27', 23, 3), undefined)).toEqual({
    startMs: Date.parse('2027-03-27T23:00Z'),
    endMs: Date.parse('2027-03-28T03:00+01:00'),
  });
});

test('the small hours of a night session are after its midnight, in its own time zone', () => {
  const session = createSession({ startMs: Date.parse('2027-01-07T22:40+11:00'), utcOffsetMinutes: 660 });

  expect(resolvePeriodInput(createInput('2027-01-07', 1, 2), session).startMs).toBe(
    Date.parse('2027-01-08T01:00+11:00'),
  );
});
