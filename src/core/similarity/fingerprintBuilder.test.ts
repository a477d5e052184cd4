import type { SoundName } from '../../../dev/synthesizeSound';
import { generateScene, splitIntoBuffers, type SceneOptions } from '../../../test/fakes/soundScenes';
import { SAMPLE_RATE_HZ } from '../../ports/microphone';
import { createTrigger } from '../audio/createTrigger';
import type { TriggerConfig, TriggerReading } from '../audio/trigger';
import { computeDistance, MATCH_DISTANCE } from './distance';
import { decodeFingerprint } from './fingerprint';
import { createFingerprintBuilder } from './fingerprintBuilder';

function measureReadings(samples: Float32Array, config: TriggerConfig = { mode: 'adaptive', sensitivity: 'medium' }) {
  const trigger = createTrigger(config, SAMPLE_RATE_HZ);
  return splitIntoBuffers(samples).map((buffer) => trigger.processBuffer(buffer));
}

function buildFingerprint(readings: TriggerReading[]) {
  const builder = createFingerprintBuilder();
  for (const reading of readings) builder.addReading(reading);
  return builder.getFingerprint();
}

function fingerprintScene(soundNames: SoundName[], options?: SceneOptions) {
  return buildFingerprint(measureReadings(generateScene(soundNames, options)));
}

function measureDistance(first: string | null, second: string | null) {
  return computeDistance(decodeFingerprint(first)!, decodeFingerprint(second)!);
}

const barkReadings = measureReadings(generateScene(['bark']));
const bark = buildFingerprint(barkReadings);

test('returns printable ASCII that fits the row', () => {
  expect(bark).toMatch(/^[ -~]{1,512}$/);
});

test.each<[string, Float32Array]>([
  ['no readings', new Float32Array(0)],
  ['digital silence', new Float32Array(3 * SAMPLE_RATE_HZ)],
  ['the background alone', generateScene([])],
])('returns null for %s', (_, samples) => {
  expect(buildFingerprint(measureReadings(samples))).toBeNull();
});

test.each<[string, SceneOptions]>([
  ['20 dB louder', { gain: 0.3 }],
  ['14 dB softer', { gain: 0.006 }],
  ['3% higher', { speed: 1.03 }],
  ['over a loud hum', { humAmplitude: 0.02 }],
])('matches the same sound %s', (_, options) => {
  expect(measureDistance(bark, fingerprintScene(['bark'], options))).toBeLessThan(MATCH_DISTANCE);
});

test.each<SoundName>(['knock', 'splash', 'hoot'])('does not match a bark with a %s', (soundName) => {
  expect(measureDistance(bark, fingerprintScene([soundName]))).toBeGreaterThan(MATCH_DISTANCE);
});

test('separates sounds of the same spectrum by their modulation', () => {
  const splash = fingerprintScene(['splash']);

  expect(measureDistance(splash, fingerprintScene(['splash'], { speed: 8 }))).toBeGreaterThan(
    measureDistance(splash, fingerprintScene(['splash'], { gain: 0.1 })) + 2,
  );
});

test('describes the dominant sound of a capture without mixing in the others', () => {
  const fingerprint = fingerprintScene(['hoot', 'bark', 'bark', 'bark', 'knock']);

  expect(measureDistance(bark, fingerprint)).toBeLessThan(2);
});

test('prefers a repeated sound to a single louder one', () => {
  const hootReadings = measureReadings(generateScene(['hoot'], { gain: 0.1 }));
  const readings = [hootReadings, ...new Array<TriggerReading[]>(30).fill(barkReadings)].flat();

  expect(measureDistance(bark, buildFingerprint(readings))).toBeLessThan(2);
});

test('describes a sound that stays below a fixed trigger level', () => {
  const readings = measureReadings(generateScene(['bark']), { mode: 'level', threshold: 100 });

  expect(measureDistance(bark, buildFingerprint(readings))).toBeLessThan(2);
});

test('describes a sound that the end of the capture cuts off', () => {
  const firstFiringIndex = barkReadings.findIndex(({ isTriggered }) => isTriggered);

  const fingerprint = buildFingerprint(barkReadings.slice(0, firstFiringIndex + 3));

  expect(measureDistance(bark, fingerprint)).toBeLessThan(MATCH_DISTANCE);
});

test('gives the same result if getFingerprint was also called during the capture', () => {
  const builder = createFingerprintBuilder();
  for (const reading of barkReadings) {
    builder.addReading(reading);
    builder.getFingerprint();
  }

  expect(builder.getFingerprint()).toBe(bark);
});
