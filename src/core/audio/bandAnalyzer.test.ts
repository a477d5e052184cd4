import { createToneBuffer } from '../../../test/fakes/signals';
import { createBandAnalyzer } from './bandAnalyzer';

const SAMPLE_RATES_HZ = [8000, 16_000, 22_050, 44_100, 48_000, 96_000];

/** The tone is at -30 dBFS. */
function measureTone(frequencyHz: number, sampleRateHz: number) {
  return createBandAnalyzer(sampleRateHz).measureBandPowers(createToneBuffer(50, frequencyHz, sampleRateHz))!;
}

test.each(SAMPLE_RATES_HZ)('finds a 1080 Hz tone in the same band at %d Hz', (sampleRateHz) => {
  const powers = measureTone(1080, sampleRateHz);

  expect(powers.indexOf(Math.max(...powers))).toBe(17);
});

test.each(SAMPLE_RATES_HZ)('has band powers that sum to the power of the signal at %d Hz', (sampleRateHz) => {
  const totalPower = measureTone(1080, sampleRateHz).reduce((sum, power) => sum + power);

  expect(10 * Math.log10(totalPower)).toBeCloseTo(-30, 0);
});

test('leaves out the bands above half the sample rate', () => {
  expect(createBandAnalyzer(8000).bandCount).toBe(36);
});

test('ignores a DC offset', () => {
  const powers = createBandAnalyzer(48_000).measureBandPowers(new Float32Array(4800).fill(0.1))!;

  expect(Math.max(...powers)).toBeLessThan(1e-12);
});

test('keeps samples that complete no frame for the next call', () => {
  const analyzer = createBandAnalyzer(48_000);
  const samples = createToneBuffer(50, 1000).subarray(0, 960);

  expect(analyzer.measureBandPowers(samples)).toBeNull();
  expect(analyzer.measureBandPowers(samples)).toHaveLength(48);
});

test('rejects a sample rate below 8 kHz', () => {
  expect(() => createBandAnalyzer(4000)).toThrow('sampleRateHz must be at least 8000, received 4000');
});
