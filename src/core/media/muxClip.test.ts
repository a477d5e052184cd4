import {
  createSyntheticAudio,
  createSyntheticVideo,
  readSyntheticAudioLevels,
} from '../../../test/fakes/syntheticMedia';
import {
  createMuxDependencies,
  parseMedia,
  readMediaFixture,
  shiftPackets,
} from '../../../test/fixtures/media/mediaFixtures';
import type { FileTree } from '../../ports/files';
import { createYielder } from '../time/createYielder';
import { muxClip, type MuxRequest } from './muxClip';

const PORTRAIT_VIDEO = readMediaFixture('portrait.mov');
const AAC_AUDIO = readMediaFixture('aac.m4a');
const AAC_PACKET_SEC = 1024 / 48_000;
const REQUEST = { videoPath: 'video', audioPath: 'audio', videoStartSec: 2, clipStartSec: 2, outputPath: 'clip' };

function createDependencies({ video = PORTRAIT_VIDEO, audio = AAC_AUDIO }: Record<string, Uint8Array> = {}) {
  return createMuxDependencies({ video, audio });
}

async function createClip(overrides: Partial<MuxRequest> = {}, inputs?: Record<string, Uint8Array>) {
  const dependencies = createDependencies(inputs);
  const { clipStartSec } = await muxClip(dependencies, { ...REQUEST, ...overrides });
  const bytes = dependencies.files.contents.get('clip')!;
  return { clipStartSec, bytes: Buffer.from(bytes), ...(await parseMedia(bytes)) };
}

describe('video', () => {
  test.each(['portrait.mov', 'fragmented.mov', 'twoTrackFragments.mp4', 'landscape.mp4'])(
    'copies every frame of %s into an MP4',
    async (name) => {
      const video = readMediaFixture(name);

      const clip = await createClip({}, { video });

      expect(clip.container).toBe('MP4');
      expect(clip.videoPackets).toHaveLength(30);
      expect(clip.videoPackets).toEqual(shiftPackets((await parseMedia(video)).videoPackets, 0));
    },
  );

  test('keeps the rotation', async () => {
    expect((await createClip()).rotation).toBe(90);
  });

  test("drops the video file's own audio and data tracks", async () => {
    const clip = await createClip({}, { audio: readMediaFixture('opus.mp4') });

    expect(clip.codecs).toEqual(['avc', 'opus']);
    expect(clip.bytes.includes('tmcd')).toBe(false);
  });

  test('holds the first frame when the clip starts before the video', async () => {
    const [firstPacket, ...laterPackets] = (await parseMedia(PORTRAIT_VIDEO)).videoPackets;

    const clip = await createClip({ clipStartSec: 0.5 });

    expect(clip.clipStartSec).toBe(0.5);
    expect(clip.videoPackets).toEqual([firstPacket, ...shiftPackets(laterPackets, 1.5)]);
  });

  test.each([3, 3.9])('cuts at the key frame at or before clipStartSec %d', async (clipStartSec) => {
    const { videoPackets } = await parseMedia(PORTRAIT_VIDEO);

    const clip = await createClip({ clipStartSec });

    expect(clip.clipStartSec).toBe(3);
    expect(clip.videoPackets).toEqual(shiftPackets(videoPackets.slice(10), -1));
  });

  test('drops the frames of an open GOP that refer to frames before the cut', async () => {
    const video = readMediaFixture('openGop.mp4');
    const expectedPackets = (await parseMedia(video)).videoPackets.filter(({ timeSec }) => timeSec >= 1);

    const clip = await createClip({ clipStartSec: 3.5 }, { video });

    expect(clip.videoPackets).toEqual(shiftPackets(expectedPackets, -1));
  });

  test.each(['fragmented.mov', 'landscape.mp4'])('keeps the complete frames of a truncated %s', async (name) => {
    const video = readMediaFixture(name);
    const { videoPackets } = await parseMedia(video);
    const truncatedLength = Buffer.from(video).indexOf(videoPackets[20]!.payload, 0, 'hex') + 1;

    const clip = await createClip({}, { video: video.slice(0, truncatedLength) });

    expect(clip.videoPackets).toEqual(shiftPackets(videoPackets.slice(0, 20), 0));
    expect(clip.durationSec).toBeCloseTo(2);
  });
});

describe('audio', () => {
  test('copies the AAC packets of the clip, and one before them that primes the decoder', async () => {
    const { audioPackets } = await parseMedia(AAC_AUDIO);
    const expectedPackets = audioPackets.filter(({ timeSec }) => timeSec > 1 - 2 * AAC_PACKET_SEC && timeSec < 5);

    const clip = await createClip({ clipStartSec: 1 });

    expect(clip.audioPackets).toEqual(shiftPackets(expectedPackets, -1));
  });

  test('starts at the key frame when the video is cut', async () => {
    const levels = Array.from({ length: 100 }, (_, index) => index);

    const clip = await createClip({ clipStartSec: 3.5 }, { audio: await createSyntheticAudio(levels) });

    expect(await readSyntheticAudioLevels(clip.bytes)).toEqual(levels.slice(30, 50));
  });

  test('starts late when the video starts before the audio file', async () => {
    const expectedPackets = (await parseMedia(AAC_AUDIO)).audioPackets.filter(({ timeSec }) => timeSec < 2.8);

    const clip = await createClip({ videoStartSec: -0.2, clipStartSec: 0 });

    expect(clip.audioPackets).toEqual(shiftPackets(expectedPackets, 0.2));
  });

  test('is absent when audioPath is null', async () => {
    expect((await createClip({ audioPath: null })).codecs).toEqual(['avc']);
  });
});

test.each([
  ['starts no earlier than the audio', { clipStartSec: -3 }, 0, 5],
  ['starts no earlier than the video when there is no audio', { audioPath: null, clipStartSec: 0 }, 2, 3],
  ['starts no later than the last key frame', { clipStartSec: 60 }, 4, 1],
  ['lasts to the end of the video when the audio ends first', { videoStartSec: 5, clipStartSec: 4 }, 4, 4],
])('a clip %s', async (_description, overrides, clipStartSec, durationSec) => {
  expect(await createClip(overrides)).toMatchObject({ clipStartSec, durationSec });
});

describe('streaming', () => {
  test('interleaves the tracks', async () => {
    const levels = Array.from({ length: 100 }, (_, index) => index);
    const clip = await createClip({}, { audio: await createSyntheticAudio(levels) });

    const findOffset = ({ payload }: { payload: string }) => clip.bytes.indexOf(payload, 0, 'hex');

    expect(findOffset(clip.audioPackets[1]!)).toBeLessThan(findOffset(clip.videoPackets[10]!));
    expect(findOffset(clip.videoPackets[10]!)).toBeLessThan(findOffset(clip.audioPackets[21]!));
  });

  test('yields to the event loop while it copies', async () => {
    const { files } = createDependencies();
    let nowMs = 0;
    const yieldTimesMs = [nowMs];
    const clock = { getMonotonicMs: () => (nowMs += 5), yieldToEventLoop: async () => void yieldTimesMs.push(nowMs) };

    await muxClip({ files, yielder: createYielder(clock) }, REQUEST);

    const intervalsMs = yieldTimesMs.map((timeMs, index) => (yieldTimesMs[index + 1] ?? nowMs) - timeMs);
    expect(nowMs).toBeGreaterThan(100);
    expect(Math.max(...intervalsMs)).toBeLessThan(50);
  });

  test('does not read the audio outside the clip', async () => {
    const { files, yielder } = createDependencies({
      video: await createSyntheticVideo({ durationSec: 5, container: 'mp4', isPortrait: false }),
      audio: await createSyntheticAudio(Array(18_000).fill(20), { packetSizeBytes: 800 }),
    });
    let readSizeBytes = 0;
    const openReader: FileTree['openReader'] = async (path) => ({
      ...(await files.openReader(path)),
      async readBytes(startOffset, endOffset) {
        readSizeBytes += endOffset - startOffset;
        return files.contents.get(path)!.slice(startOffset, endOffset);
      },
    });

    await muxClip({ files: { ...files, openReader }, yielder }, { ...REQUEST, videoStartSec: 900, clipStartSec: 898 });

    expect(readSizeBytes).toBeLessThan((await files.getSizeBytes('audio')) / 10);
  });
});

describe('failure', () => {
  test.each([
    ['video', 'has no index', PORTRAIT_VIDEO.slice(0, 2000)],
    ['video', 'has no video track', AAC_AUDIO],
    ['audio', 'has no index', AAC_AUDIO.slice(0, 2000)],
    ['audio', 'has no audio track', readMediaFixture('landscape.mp4')],
  ])('reports the %s file as unreadable when it %s', async (path, _description, bytes) => {
    const dependencies = createDependencies({ [path]: bytes });

    await expect(muxClip(dependencies, REQUEST)).rejects.toMatchObject({ name: 'UnreadableMediaError', path });
    expect(dependencies.files.listPaths()).toEqual(['audio', 'video']);
  });

  test.each([7, -4])('reports the audio file as unreadable when a clip at %d s is outside it', async (startSec) => {
    await expect(createClip({ videoStartSec: startSec, clipStartSec: startSec })).rejects.toMatchObject({
      name: 'UnreadableMediaError',
      path: 'audio',
    });
  });

  test.each([{ outputPath: 'video' }, { videoStartSec: NaN }])('rejects the request %p', async (overrides) => {
    await expect(createClip(overrides)).rejects.toThrow(RangeError);
  });
});
