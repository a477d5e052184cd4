import { decodeLevels, encodeLevels, resampleLevels } from './levelEncoding';

test('each level is rounded to two hexadecimal digits', () => {
  expect(encodeLevels([0, 9.6, 100])).toBe('000a64');
});

test('decoding returns every whole level', () => {
  const levels = Array.from({ length: 101 }, (_, level) => level);

  expect(decodeLevels(encodeLevels(levels))).toEqual(levels);
});

test('decoding ignores an incomplete last value', () => {
  expect(decodeLevels('0a6')).toEqual([10]);
});

test.each([
  ['keeps each peak when it shrinks', [1, 90, 2, 3, 70], 2, [90, 70]],
  ['repeats values when it grows', [10, 20], 4, [10, 10, 20, 20]],
  ['gives zeros for no input', [], 2, [0, 0]],
])('resampling %s', (_, levels, count, expectedLevels) => {
  expect(resampleLevels(levels, count)).toEqual(expectedLevels);
});
