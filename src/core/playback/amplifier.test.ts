import { BLOCK_SAMPLE_COUNT, createAmplifier, MAX_OUTPUT_AMPLITUDE } from './amplifier';

/** Amplifies one block for each of `amplitudes`, and returns the output amplitudes. */
function amplifyBlocks(amplitudes: number[]) {
  const amplifySamples = createAmplifier();
  return amplitudes.map((amplitude) => {
    const samples = new Int16Array(BLOCK_SAMPLE_COUNT).fill(amplitude);
    amplifySamples(samples);
    return samples[0]!;
  });
}

test('raises a quiet signal by 24 dB', () => {
  expect(amplifyBlocks([100, -50])).toEqual([1600, -800]);
});

test('limits a sudden loud sound without clipping', () => {
  expect(amplifyBlocks([100, -8000])).toEqual([1600, -MAX_OUTPUT_AMPLITUDE]);
});

test('leaves a signal at full scale unchanged', () => {
  expect(amplifyBlocks([-32_768, 32_767])).toEqual([-32_768, 32_767]);
});

test('restores the gain gradually after a loud sound', () => {
  const amplitudes = amplifyBlocks([32_767, ...Array<number>(150).fill(100)]);

  expect([amplitudes[1], amplitudes.at(-1)]).toEqual([102, 1600]);
});
