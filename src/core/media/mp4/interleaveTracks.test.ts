import { listInputRanges } from './interleaveTracks';

test('adjacent packets share a range until it reaches 1 MiB', () => {
  const packet = { sizeBytes: 600_000, timeTicks: 0, durationTicks: 1, isKey: true };
  const packets = [0, 600_000, 1_200_000].map((fileOffset) => ({ ...packet, fileOffset }));

  expect(listInputRanges(packets)).toEqual([
    { startOffset: 0, endOffset: 1_200_000 },
    { startOffset: 1_200_000, endOffset: 1_800_000 },
  ]);
});
