import { suggestThreshold } from './suggestThreshold';

test('suggests the rounded mean plus 10', () => {
  expect(suggestThreshold([20, 21, 27])).toBe(33);
});

test('caps the suggestion at 100', () => {
  expect(suggestThreshold([95])).toBe(100);
});

test('rejects an empty list of levels', () => {
  expect(() => suggestThreshold([])).toThrow('levels must contain at least one level');
});
