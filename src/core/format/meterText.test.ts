import { getMeterValue } from './meterText';

test('shows the level under the level trigger and the dB above the background under the adaptive one', () => {
  const reading = { level: 31.4, aboveBackgroundDb: 18.6, isTriggered: true };

  expect(getMeterValue(reading, 'level')).toBe(31);
  expect(getMeterValue(reading, 'adaptive')).toBe(19);
});

test('does not round a reading that did not fire up to the trigger line', () => {
  expect(getMeterValue({ level: 31, aboveBackgroundDb: 1.9, isTriggered: false }, 'adaptive')).toBe(1);
});
