import fc from 'fast-check';
import { createRollingQuantile } from './rollingQuantile';

test('has no quantile before the first value', () => {
  expect(createRollingQuantile(0.5, 3).getQuantile()).toBeUndefined();
});

test('equals the median of the last five values for any input', () => {
  const property = fc.property(fc.array(fc.integer({ min: -9, max: 9 }), { minLength: 5 }), (values) => {
    const median = createRollingQuantile(0.5, 5);

    values.forEach(median.addValue);

    expect(median.getQuantile()).toBe(values.slice(-5).sort((a, b) => a - b)[2]);
  });
  fc.assert(property, { seed: 1 });
});
