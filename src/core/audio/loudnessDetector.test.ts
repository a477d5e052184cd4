import { createLoudnessDetector } from './loudnessDetector';
import { ADAPTIVE_METER_THRESHOLD } from './trigger';

const BACKGROUND_DB = -50;

/** Returns a function that plays a level at a settled detector and returns for how many seconds it triggered. */
function createPlayer() {
  const detector = createLoudnessDetector(() => 8);
  function playRise(riseDb: number, durationSec: number) {
    const meterLevels = Array.from({ length: durationSec * 10 }, () => detector.processLevel(BACKGROUND_DB + riseDb));
    return meterLevels.filter((meterLevel) => meterLevel >= ADAPTIVE_METER_THRESHOLD).length / 10;
  }
  playRise(0, 30);
  return playRise;
}

test('learns a steady loud sound as background after 60 minutes', () => {
  const playRise = createPlayer();

  expect(playRise(20, 4000)).toBe(3600);
});

test('fires on a louder sound after the cap', () => {
  const playRise = createPlayer();
  playRise(20, 4000);

  expect(playRise(30, 1)).toBe(1);
});

test('stays triggered through a softer passage of a sustained sound', () => {
  const playRise = createPlayer();
  playRise(20, 4);

  expect(playRise(7, 60)).toBe(60);
});

test('ends with a short sound', () => {
  const playRise = createPlayer();
  playRise(20, 4);

  expect(playRise(0, 5)).toBe(0);
});

test('holds for 2 s after 5 s of loud sound', () => {
  const playRise = createPlayer();
  playRise(20, 5);

  expect(playRise(0, 5)).toBe(2);
});

test('keeps the background through a pause of 9 s', () => {
  const playRise = createPlayer();
  playRise(10, 4);
  playRise(5, 9);

  expect(playRise(10, 60)).toBe(60);
});

test('learns again after a pause longer than 10 s', () => {
  const playRise = createPlayer();
  playRise(10, 4);
  playRise(5, 15);

  expect(playRise(10, 60)).toBe(0);
});

test('raises the threshold in a gusty background', () => {
  const playRise = createPlayer();
  for (let gustIndex = 0; gustIndex < 5; gustIndex++) {
    playRise(7, 1);
    playRise(0, 3);
  }

  expect(playRise(10, 1)).toBe(0);
});
