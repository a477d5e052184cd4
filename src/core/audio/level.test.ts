import { createNoiseBuffer } from '../../../test/fakes/signals';
import { computeLevel, convertDbToLevel } from './level';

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
  expect(computeLevel(Float32Array.of(-0.2, 0.2, 0, 0, 0, 0, 0, 0))).toBeCloseTo(convertDbToLevel(-20));
});

test('reads 0 for digital silence', () => {
  expect(computeLevel(new Float32Array(4800))).toBe(0);
});

test('reads 0 for an empty buffer', () => {
  expect(computeLevel(new Float32Array(0))).toBe(0);
});

test('does not round the level', () => {
  expect(computeLevel(createNoiseBuffer(59.6))).toBeCloseTo(59.6, 5);
});
