import { periodListSchema } from './period';

test.each([
  [[{ startMs: 0, endMs: 1 }], true],
  [[{ startMs: -1, endMs: 1 }], false],
  [[{ startMs: 0, endMs: '1' }], false],
  [[null], false],
  [undefined, false],
])('periodListSchema gives %j a validity of %s', (value, isValid) => {
  expect(periodListSchema.safeParse(value).success).toBe(isValid);
});
