import { createToneBuffer } from '../../../test/fakes/signals';
import { createBandAnalyzer, FINE_RESOLUTION } from './bandAnalyzer';
import { averagePowers, type BandPowers } from './bands';

const SAMPLE_RATES_HZ = [8000, 16_000, 22_050, 44_100, 48_000, 96_000];

/** Returns the last frame of a tone at -30 dBFS. */
function measureTone(frequencyHz: number, sampleRateHz: number) {
  return createBandAnalyzer(sampleRateHz)
    .measureFrames(createToneBuffer(50, frequencyHz, sampleRateHz))
    .pop()!;
}

function getTotalDb(powers: BandPowers) {
  return 10 * Math.log10(powers.reduce((sum, power) => sum + power));
}

test.each(SAMPLE_RATES_HZ)('finds a 1080 Hz tone in the same band at %d Hz', (sampleRateHz) => {
  const powers = measureTone(1080, sampleRateHz);

  expect(powers.indexOf(Math.max(...powers))).toBe(17);
});

test.each(SAMPLE_RATES_HZ)('has band powers that sum to the power of the signal at %d Hz', (sampleRateHz) => {
  expect(getTotalDb(measureTone(1080, sampleRateHz))).toBeCloseTo(-30, 0);
});

test.each(SAMPLE_RATES_HZ)('finds a 110 Hz tone in the same fine band at %d Hz', (sampleRateHz) => {
  const analyzer = createBandAnalyzer(sampleRateHz, FINE_RESOLUTION);
  const samples = createToneBuffer(50, 110, sampleRateHz);

  const powers = [samples, samples].flatMap(analyzer.measureFrames).pop()!;

  expect(powers.indexOf(Math.max(...powers))).toBe(10);
});

test('measures 35 Hz within 2 dB', () => {
  expect(getTotalDb(measureTone(35, 16_000))).toBeGreaterThan(-32);
});

test('attenuates 5 Hz by at least 25 dB', () => {
  expect(getTotalDb(measureTone(5, 16_000))).toBeLessThan(-55);
});

test('leaves out the bands above half the sample rate', () => {
  expect(createBandAnalyzer(8000).bandCount).toBe(36);
});

test('ignores a DC offset', () => {
  const frames = createBandAnalyzer(16_000).measureFrames(new Float32Array(1600).fill(0.1));

  expect(getTotalDb(averagePowers(frames))).toBeLessThan(-120);
});

test('keeps samples that complete no frame for the next call', () => {
  const analyzer = createBandAnalyzer(16_000);
  const samples = createToneBuffer(50, 1000).subarray(0, 320);

  expect(analyzer.measureFrames(samples)).toHaveLength(0);
  expect(analyzer.measureFrames(samples)).toHaveLength(1);
});

test('gives the same frames wherever the buffers divide the stream', () => {
  const samples = createToneBuffer(50, 1000);
  const buffers = [samples.subarray(0, 700), samples.subarray(700)];

  expect(buffers.flatMap(createBandAnalyzer(16_000).measureFrames)).toEqual(
    createBandAnalyzer(16_000).measureFrames(samples),
  );
});
