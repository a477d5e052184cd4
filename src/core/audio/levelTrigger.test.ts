import { createNoiseBuffer } from '../../../test/fakes/signals';
import { SAMPLE_RATE_HZ } from '../../ports/microphone';
import { createTrigger } from './createTrigger';

const createLevelTrigger = (threshold: number) => createTrigger({ mode: 'level', threshold }, SAMPLE_RATE_HZ);

function replayLevels(levels: number[], threshold: number) {
  const trigger = createLevelTrigger(threshold);
  return levels.map((level) => trigger.processBuffer(createNoiseBuffer(level)).isTriggered);
}

test('fires on the second consecutive buffer at the threshold', () => {
  expect(replayLevels([20, 60, 60], 60)).toEqual([false, false, true]);
});

test('ignores loud buffers that are not consecutive', () => {
  expect(replayLevels([75, 20, 75, 20], 60)).not.toContain(true);
});

test('does not fire just below the threshold', () => {
  expect(replayLevels([59.9, 59.9], 60)).not.toContain(true);
});

test('stays triggered until the level falls', () => {
  expect(replayLevels([75, 75, 75, 75, 20], 60)).toEqual([false, true, true, true, false]);
});

test('shows the level on the meter', () => {
  expect(createLevelTrigger(60).processBuffer(createNoiseBuffer(42)).meterLevel).toBeCloseTo(42);
});

test('does not count a DC offset as sound', () => {
  expect(createLevelTrigger(60).processBuffer(createNoiseBuffer(20).map((sample) => sample + 0.3)).level).toBeCloseTo(
    20,
  );
});

test("does not fire on a recorder's start transient", () => {
  const trigger = createLevelTrigger(60);

  trigger.handleRecorderRestart();

  expect([90, 75, 60, 20].map((level) => trigger.processBuffer(createNoiseBuffer(level)).isTriggered)).not.toContain(
    true,
  );
});

test('rejects a sample rate below 8 kHz', () => {
  expect(() => createTrigger({ mode: 'level', threshold: 60 }, 4000)).toThrow(
    'sampleRateHz must be at least 8000, received 4000',
  );
});
