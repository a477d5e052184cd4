import { createRollingQuantile } from './rollingQuantile';

function addValues(windowLength: number, values: number[]) {
  const quantiles = createRollingQuantile(windowLength);
  for (const value of values) quantiles.addValue(value);
  return quantiles;
}

test('has no quantile before the first value', () => {
  expect(addValues(3, []).getQuantile(0.5)).toBeUndefined();
});

test('ranks the values of a window that is not full', () => {
  expect([0, 0.5, 1].map(addValues(10, [5, 9, 1]).getQuantile)).toEqual([1, 5, 9]);
});

test('forgets values that have left the window, also equal ones', () => {
  expect([0, 0.5, 1].map(addValues(3, [9, 1, 1, 4, 7, 1]).getQuantile)).toEqual([1, 4, 7]);
});
