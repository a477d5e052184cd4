import { createRecording } from '../../../test/fakes/factories';
import { describeOrigin } from './recordingText';

test.each([
  [{ trigger: 'sound', triggerLevel: 78 }, 'Sound · level 78'],
  [{ trigger: 'sound', triggerLevel: 0 }, 'Faint sound'],
  [{ trigger: 'manual' }, 'Manual'],
  [{ trigger: 'unknown' }, 'Recovered'],
] as const)('the origin of %j is "%s"', (overrides, expectedText) => {
  expect(describeOrigin(createRecording(overrides))).toBe(expectedText);
});
