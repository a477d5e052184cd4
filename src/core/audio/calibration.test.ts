import { createReading } from '../../../test/fakes/readings';
import {
  addCalibrationReading,
  EMPTY_CALIBRATION,
  findFixedLevelProblem,
  getBackgroundLevel,
  getSuggestedThreshold,
  hasBriefCrossing,
} from './calibration';
import { createSoundTracker } from './soundTracker';

function repeatLevel(level: number, readingCount: number) {
  return Array<number>(readingCount).fill(level);
}

/** Each level is one 100 ms reading, which fires from 60. */
function calibrateLevels(...levels: (number | number[])[]) {
  const tracker = createSoundTracker();
  return levels
    .flat()
    .map((level) => createReading({ level, aboveBackgroundDb: (level - 20) * 0.6, isTriggered: level >= 60 }))
    .map((reading, index) => ({ ...reading, sound: tracker.addReading(reading, index * 100)?.sound ?? null }))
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
  expect(calibrateLevels(90, repeatLevel(20, 100))).toMatchObject({ peakLevel: 90, peakAboveBackgroundDb: 42 });
});

test.each([
  [4, 1],
  [5, 2],
])('two firings with %i quiet readings between them count as %i', (readingCount, expectedCount) => {
  expect(calibrateLevels(80, repeatLevel(20, readingCount), 80).wouldRecordCount).toBe(expectedCount);
});

test.each([
  ['less than 5 s of silence', repeatLevel(0, 49), null],
  ['5 s of silence', repeatLevel(0, 50), 'belowScale'],
  ['a steady room with a test clap', [...repeatLevel(25, 45), ...repeatLevel(90, 5)], null],
  ['noise that rises and falls', [...repeatLevel(25, 25), ...repeatLevel(40, 25)], 'unsteady'],
])('the background problem of %s', (_, levels, expectedProblem) => {
  expect(findFixedLevelProblem(calibrateLevels(levels), 60)).toBe(expectedProblem);
});

test.each([3, 15, 35])(
  'a test sound of %i readings just before Suggest does not raise the suggestion',
  (readingCount) => {
    expect(getSuggestedThreshold(calibrateLevels(repeatLevel(30, 50), repeatLevel(80, readingCount)))).toBe(40);
  },
);

test.each([
  ['a level under the background', [30, 30, 30], 25, 'belowBackground'],
  ['a level at the background', [29.8, 29.8], 30, 'belowBackground'],
  ['a knock of one buffer', [30, 70, 45], 60, 'tooBrief'],
  ['a sound that has only just begun', [30, 70], 60, null],
  ['a sound that fires', [30, 70, 70, 30], 60, null],
])('the fixed level problem of %s', (_, levels, threshold, expectedProblem) => {
  expect(findFixedLevelProblem(calibrateLevels(levels), threshold)).toBe(expectedProblem);
});

test("the app's beep is no brief crossing", () => {
  const beep = createReading({ level: 80, isIgnored: true });

  expect(hasBriefCrossing([createReading(), beep, createReading()], 60)).toBe(false);
});
