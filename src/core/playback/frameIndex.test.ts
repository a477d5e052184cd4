import { createMuxDependencies, readMediaFixture } from '../../../test/fixtures/media/mediaFixtures';
import { UnreadableMediaError } from '../media/UnreadableMediaError';
import { createFrameIndex, type FrameIndex } from './frameIndex';

function openVideo(bytes: Uint8Array) {
  return createFrameIndex(createMuxDependencies({ video: bytes }), 'video');
}

async function stepFrames(frameIndex: FrameIndex, startSec: number, frameOffset: -1 | 1, stepCount: number) {
  const timesSec = [startSec];
  while (timesSec.length <= stepCount) timesSec.push(await frameIndex.findFrameTime(timesSec.at(-1)!, frameOffset));
  return timesSec;
}

/** At 10 fps. */
function getExpectedTimesSec(frameCount: number) {
  return Array.from({ length: frameCount }, (_, index) => expect.closeTo(index / 10, 4));
}

test.each(['portrait.mov', 'openGop.mp4', 'landscape.mp4'])(
  'steps through %s in presentation order',
  async (fileName) => {
    const frameIndex = openVideo(readMediaFixture(fileName));

    expect(await stepFrames(frameIndex, 0, 1, 29)).toEqual(getExpectedTimesSec(30));
  },
);

test('steps backwards', async () => {
  const frameIndex = openVideo(readMediaFixture('portrait.mov'));

  expect(await stepFrames(frameIndex, 2.9, -1, 29)).toEqual(getExpectedTimesSec(30).reverse());
});

test.each<[string, number, -1 | 0 | 1, number]>([
  ['a position inside a frame', 1.27, 0, 1.2],
  ['a position that was rounded down', 1.1995, 0, 1.2],
  ['a step before the first frame', 0, -1, 0],
  ['a step after the last frame', 3, 1, 2.9],
])('resolves %s', async (_, timeSec, frameOffset, expectedSec) => {
  const frameIndex = openVideo(readMediaFixture('landscape.mp4'));

  expect(await frameIndex.findFrameTime(timeSec, frameOffset)).toBeCloseTo(expectedSec, 4);
});

test('reads the file once for overlapping calls', async () => {
  const { files, clock } = createMuxDependencies({ video: readMediaFixture('landscape.mp4') });
  const openReader = jest.fn(files.openReader);
  const frameIndex = createFrameIndex({ files: { ...files, openReader }, clock }, 'video');

  await Promise.all([frameIndex.findFrameTime(0, 1), frameIndex.findFrameTime(0, 1)]);

  expect(openReader).toHaveBeenCalledTimes(1);
});

test('rejects a file without video', async () => {
  await expect(openVideo(readMediaFixture('aac.m4a')).findFrameTime(0, 1)).rejects.toThrow(UnreadableMediaError);
});
