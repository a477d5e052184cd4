import { sumBy } from '../sumBy';
import { createBandTransform } from './bandTransform';

const FRAME = Float64Array.from({ length: 32 }, (_, index) => Math.sin(index * index));

function computeDftPower(bin: number) {
  const sumProducts = (getBasis: (angle: number) => number) =>
    sumBy([...FRAME.entries()], ([index, sample]) => sample * getBasis((2 * Math.PI * bin * index) / FRAME.length));
  return sumProducts(Math.cos) ** 2 + sumProducts(Math.sin) ** 2;
}

test('gives each bin twice the power of the discrete Fourier transform', () => {
  const edgeBins = Array.from({ length: FRAME.length / 2 }, (_, index) => index + 1);

  const powers = createBandTransform(FRAME.length, edgeBins)(FRAME);

  expect([...powers]).toEqual(edgeBins.slice(0, -1).map((bin) => expect.closeTo(2 * computeDftPower(bin), 9)));
});

test('sums the bins between two edges, and no others', () => {
  const [power] = createBandTransform(FRAME.length, [5, 10])(FRAME);

  expect(power).toBeCloseTo(2 * sumBy([5, 6, 7, 8, 9], computeDftPower), 9);
});
