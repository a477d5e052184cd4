import { convertDbToMeterLevel, convertMeterLevelToDb } from './meterScale';

test.each([
  [0, 0],
  [1, 30],
  [2, 60],
  [26, 80],
  [50, 100],
])('%d dB and meter level %d correspond at medium sensitivity', (aboveBackgroundDb, meterLevel) => {
  expect(convertDbToMeterLevel(aboveBackgroundDb, 'medium')).toBe(meterLevel);
  expect(convertMeterLevelToDb(meterLevel, 'medium')).toBe(aboveBackgroundDb);
});
