import { createNoiseBuffer, measureLevels } from '../../../test/fakes/signals';
import { convertDbToLevel } from './level';

test.each([
  [-90, 0],
  [-60, 0],
  [-30, 50],
  [0, 100],
  [6, 100],
])('maps %d dBFS to level %d', (levelDb, expectedLevel) => {
  expect(convertDbToLevel(levelDb)).toBe(expectedLevel);
});

test('measures the RMS, not the peak', () => {
  const [level] = measureLevels([Float32Array.of(-0.2, 0.2, 0, 0, 0, 0, 0, 0)]);

  expect(level).toBeCloseTo(convertDbToLevel(-20));
});

test('includes the last samples of a buffer of any length', () => {
  const [level] = measureLevels([Float32Array.of(-0.1, 0.1)]);

  expect(level).toBeCloseTo(convertDbToLevel(-20));
});

test('reads 0 for digital silence', () => {
  expect(measureLevels([new Float32Array(4800)])).toEqual([0]);
});

test('reads 0 for an empty buffer', () => {
  expect(measureLevels([new Float32Array(0)])).toEqual([0]);
});

test('does not round the level', () => {
  expect(measureLevels([createNoiseBuffer(59.6)])).toEqual([expect.closeTo(59.6, 5)]);
});
