// Fields of a clip's index that players use, and that mediabunny ignores or corrects.
import { readElst, readMvhd } from '@svta/cml-iso-bmff';
import { setWords } from '../../../test/fixtures/media/editBoxes';
import { createMuxDependencies, readMediaFixture } from '../../../test/fixtures/media/mediaFixtures';
import { findChildren, getBox, openBox } from './mp4/box';
import { readIndex } from './mp4/readIndex';
import { readTrack } from './mp4/readTrack';
import { convertTicksToSec } from './mp4/track';
import { muxClip, type MuxRequest } from './muxClip';

const PORTRAIT_VIDEO = readMediaFixture('portrait.mov');
const REQUEST = { videoPath: 'video', audioPath: 'audio', videoStartSec: 2, clipStartSec: 2, outputPath: 'clip' };
const AAC_PACKET_SEC = 1024 / 48_000;

async function createClip(overrides: Partial<MuxRequest>, video: Uint8Array = PORTRAIT_VIDEO) {
  const dependencies = createMuxDependencies({ video, audio: readMediaFixture('aac.m4a') });
  await muxClip(dependencies, { ...REQUEST, ...overrides });
  const { moov } = await readIndex(dependencies, 'clip');
  return {
    mvhd: readMvhd(openBox(getBox(moov, 'mvhd'))),
    editLists: findChildren(moov, 'trak').map((trak) => readElst(openBox(getBox(trak, 'edts', 'elst'))).entries),
    video: await readTrack(dependencies, 'clip', 'video'),
    audio: await readTrack(dependencies, 'clip', 'audio'),
  };
}

test('the movie lasts as long as its longer track', async () => {
  const { mvhd } = await createClip({ videoStartSec: 5, clipStartSec: 4 });

  expect(mvhd.duration / mvhd.timescale).toBe(4);
});

test.each([
  ["is the camera's if both start together", 3_882_000_000, 2, 3_882_000_000],
  ['is earlier by the hold', 3_882_000_000, 0, 3_881_999_998],
  ['is later by the part that was cut', 3_882_000_000, 4, 3_882_000_002],
  ["is unknown if the camera's is", 0, 4, 0],
])('the creation time %s', async (_description, cameraTimeSec, clipStartSec, expectedTimeSec) => {
  const { mvhd } = await createClip({ clipStartSec }, setWords(PORTRAIT_VIDEO, 'tkhd', 1, [cameraTimeSec]));

  expect(mvhd.creationTime).toBe(expectedTimeSec);
});

test('the duration of the first frame includes the hold', async () => {
  const { video } = await createClip({ clipStartSec: 0.5 });

  expect(video.packets[0]!.durationTicks / video.ticksPerSec).toBe(1.6);
});

test('the first frame is a key frame even if the camera did not mark it', async () => {
  const { video } = await createClip({}, setWords(PORTRAIT_VIDEO, 'stss', 1, [2, 11, 21]));

  expect(video.packets[0]!.isKey).toBe(true);
});

describe('audio that starts 0.2 s after the video', () => {
  const TIMES = { videoStartSec: -0.2, clipStartSec: -0.2 };

  test('has edits that end with the video', async () => {
    expect((await createClip(TIMES)).editLists).toMatchObject([
      [{ segmentDuration: 3000 }],
      [
        { segmentDuration: 179, mediaTime: -1 },
        { segmentDuration: 2821, mediaTime: 0 },
      ],
    ]);
  });

  test('is read with that delay, less its priming packet', async () => {
    const { audio } = await createClip(TIMES);

    expect(convertTicksToSec(audio, audio.packets[0]!.timeTicks)).toBeCloseTo(0.2 - AAC_PACKET_SEC, 3);
  });
});
