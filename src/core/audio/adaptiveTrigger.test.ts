import {
  createImpulse,
  createNoise,
  createBackgroundNoise,
  createTone,
  mixSignals,
  renderBuffers,
  type Signal,
} from '../../../test/fakes/nightSignals';
import { SAMPLE_RATE_HZ } from '../../ports/microphone';
import { createTrigger } from './createTrigger';
import { getThresholdDb } from './meterScale';
import {
  ADAPTIVE_METER_THRESHOLD,
  sensitivitySchema,
  type Sensitivity,
  type Trigger,
  type TriggerConfig,
} from './trigger';

const MEDIUM: TriggerConfig = { mode: 'adaptive', sensitivity: 'medium' };
const backgroundBuffers = renderBuffers(createBackgroundNoise(), 20);

function playSignal(trigger: Trigger, signal: Signal, durationSec: number) {
  return renderBuffers(signal, durationSec).map(trigger.processBuffer);
}

function createSettledTrigger(config = MEDIUM) {
  const trigger = createTrigger(config, SAMPLE_RATE_HZ);
  backgroundBuffers.forEach(trigger.processBuffer);
  return trigger;
}

function playTone(trigger: Trigger, levelDb: number) {
  return playSignal(trigger, createBackgroundNoise(createTone(levelDb, 1000)), 0.3).map(
    ({ isTriggered }) => isTriggered,
  );
}

test.each([
  ['room noise', createBackgroundNoise()],
  ['digital silence', () => 0],
])('is ready after 1 s of %s', (_, signal) => {
  expect(playSignal(createTrigger(MEDIUM, SAMPLE_RATE_HZ), signal, 2).findIndex(({ isReady }) => isReady)).toBe(10);
});

test.each<[Sensitivity, number, boolean]>([
  ['high', -8, true],
  ['medium', -8, false],
  ['medium', -3, true],
  ['low', -3, false],
  ['low', 6, true],
])('at %s sensitivity, a tone at %d dB fires: %s', (sensitivity, levelDb, isExpectedToFire) => {
  expect(playTone(createSettledTrigger({ mode: 'adaptive', sensitivity }), levelDb).includes(true)).toBe(
    isExpectedToFire,
  );
});

test.each(sensitivitySchema.options)('at %s sensitivity, exactly the readings at the line fire', (sensitivity) => {
  const trigger = createSettledTrigger({ mode: 'adaptive', sensitivity });
  const readings = playSignal(trigger, createBackgroundNoise(createImpulse(25, 800, 0.3)), 3);

  const firings = readings.map(({ isTriggered }) => isTriggered);
  expect(new Set(firings)).toEqual(new Set([true, false]));
  expect(readings.map(({ aboveBackgroundDb }) => aboveBackgroundDb >= getThresholdDb(sensitivity))).toEqual(firings);
  expect(readings.map(({ meterLevel }) => meterLevel >= ADAPTIVE_METER_THRESHOLD)).toEqual(firings);
});

test('fires on a tone that takes 1 s to rise to -3 dB', () => {
  const tone = createTone(-3, 1000);
  const signal = createBackgroundNoise((timeSec) => tone(timeSec) * timeSec);

  expect(playSignal(createSettledTrigger(), signal, 1).some(({ isTriggered }) => isTriggered)).toBe(true);
});

test('reads a sound that louder rumble hides from the level at its A-weighted rise', () => {
  const trigger = createTrigger(MEDIUM, SAMPLE_RATE_HZ);
  const background = mixSignals(createNoise(0, 0), createTone(20, 40));
  playSignal(trigger, background, 10);

  const reading = playSignal(trigger, mixSignals(background, createTone(10, 1000)), 0.2).pop()!;

  expect(Math.abs(reading.aboveBackgroundDb - 10)).toBeLessThan(1);
});

test('keeps the background that it learned under the level trigger', () => {
  const trigger = createSettledTrigger({ mode: 'level', threshold: 60 });

  trigger.setConfig(MEDIUM);

  expect(playTone(trigger, 0)).toEqual([true, true, true]);
});

test('ignores 0.2 s after a recorder restart, and keeps the background', () => {
  const trigger = createSettledTrigger();

  trigger.handleRecorderRestart();

  expect(playTone(trigger, 0)).toEqual([false, false, true]);
});

test("does not fire on the app's own sound, or learn it", () => {
  const trigger = createSettledTrigger();

  const readings = renderBuffers(createBackgroundNoise(createTone(30, 1000)), 3).map(trigger.processIgnoredBuffer);

  expect(readings.filter(({ isTriggered }) => isTriggered)).toEqual([]);
  expect(playTone(trigger, 0)).toEqual([true, true, true]);
});

test.each([0, 1, 100, 801])('does not fire on a final buffer of %d samples', (sampleCount) => {
  expect(createSettledTrigger().processBuffer(backgroundBuffers[1]!.subarray(0, sampleCount)).isTriggered).toBe(false);
});
