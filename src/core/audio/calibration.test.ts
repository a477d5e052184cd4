import {
  addCalibrationReading,
  EMPTY_CALIBRATION,
  findBackgroundProblem,
  getBackgroundLevel,
  getSuggestedThreshold,
} from './calibration';

function repeatLevel(level: number, readingCount: number) {
  return Array<number>(readingCount).fill(level);
}

/** Each level is one 100 ms reading, which fires from 60. */
function calibrateLevels(...levels: (number | number[])[]) {
  return levels
    .flat()
    .map((level) => ({ level, meterLevel: level, isTriggered: level >= 60 }))
    .reduce(addCalibrationReading, EMPTY_CALIBRATION);
}

test('there is no background and no suggestion before the first reading', () => {
  expect(getBackgroundLevel(EMPTY_CALIBRATION)).toBeNull();
  expect(getSuggestedThreshold(EMPTY_CALIBRATION)).toBeNull();
});

test('the background is the average of the last 5 s', () => {
  expect(getBackgroundLevel(calibrateLevels(90, repeatLevel(20, 25), repeatLevel(30, 25)))).toBe(25);
});

test.each([
  [24.6, 35],
  [95, 100],
])('a background of %d suggests %i', (level, expectedThreshold) => {
  expect(getSuggestedThreshold(calibrateLevels(level))).toBe(expectedThreshold);
});

test('the peak outlasts the 5 s window', () => {
  expect(calibrateLevels(90, repeatLevel(20, 100)).peakLevel).toBe(90);
});

test.each([
  [9, 1],
  [10, 2],
])('two firings with %i quiet readings between them count as %i', (readingCount, expectedCount) => {
  expect(calibrateLevels(80, repeatLevel(20, readingCount), 80).wouldRecordCount).toBe(expectedCount);
});

test.each([
  ['less than 5 s of silence', repeatLevel(0, 49), null],
  ['5 s of silence', repeatLevel(0, 50), 'belowScale'],
  ['a steady room with a test clap', [...repeatLevel(25, 45), ...repeatLevel(90, 5)], null],
  ['noise that rises and falls', [...repeatLevel(25, 25), ...repeatLevel(40, 25)], 'unsteady'],
])('the background problem of %s', (_, levels, expectedProblem) => {
  expect(findBackgroundProblem(calibrateLevels(levels))).toBe(expectedProblem);
});
