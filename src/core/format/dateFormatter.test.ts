import { DAY_MS } from '../time/units';
import { createDateFormatter } from './dateFormatter';

const formatter = createDateFormatter({ languageTag: 'en-GB', regionCode: 'GB', uses24HourClock: true });

function createTime(utcTimeOfDay: string, utcOffsetMinutes = 0) {
  return { epochMs: Date.parse(`2027-07-08T${utcTimeOfDay}Z`), utcOffsetMinutes };
}

test('a time follows its own UTC offset and not that of the phone', () => {
  expect(formatter.formatTime(createTime('05:42', -300))).toBe('00:42');
});

test('a time follows the phone’s 12-hour setting and not the default of its language', () => {
  const { formatTime } = createDateFormatter({ languageTag: 'en-GB', regionCode: 'GB', uses24HourClock: false });

  expect(formatTime(createTime('00:42'))).toMatch(/^12:42\sam$/);
});

test.each([
  ['02:10:59', '02:10'],
  ['02:11:00', '02:10 – 02:11'],
])('the range from 02:10 to %s is "%s"', (endTimeOfDay, expectedText) => {
  expect(formatter.formatTimeRange(createTime('02:10'), createTime(endTimeOfDay))).toBe(expectedText);
});

test.each([
  ['2027-01-08', /^Today$/],
  ['2027-01-07', /^Yesterday$/],
  ['2026-12-31', /^Thu,? 31 Dec$/],
  ['2026-06-30', /^Tue,? 30 Jun 2026$/],
])('on 8 January 2027 the date %s reads %s', (isoDate, expectedText) => {
  expect(formatter.formatRelativeDate(Date.parse(isoDate) / DAY_MS, Date.parse('2027-01-08') / DAY_MS)).toMatch(
    expectedText,
  );
});
