import { preventUnitBreaks } from './preventLineBreaks';

test('joins a number to its unit, and not to a word that starts like one', () => {
  expect(preventUnitBreaks('6 sounds in 1 min 25 s')).toBe('6 sounds in 1\u00a0min 25\u00a0s');
});
