import { WaveFile } from 'wavefile';
import { createSyntheticVideo } from '../../../test/fakes/syntheticMedia';
import { removeBoxes } from '../../../test/fixtures/media/editBoxes';
import { createMuxDependencies, readMediaFixture } from '../../../test/fixtures/media/mediaFixtures';
import { probeMedia } from './probeMedia';
import { UnreadableMediaError } from './UnreadableMediaError';

const LANDSCAPE_VIDEO = readMediaFixture('landscape.mp4');

function probeBytes(bytes: Uint8Array) {
  return probeMedia(createMuxDependencies({ file: bytes }), 'file');
}

test.each([
  ['portrait.mov', 3, true, { displayWidthPx: 36, displayHeightPx: 64 }],
  ['landscape.mp4', 3, false, { displayWidthPx: 64, displayHeightPx: 36 }],
  ['aac.m4a', 6, true, null],
  ['opus.mp4', 6, true, null],
])('describes %s', async (fileName, durationSec, hasAudio, video) => {
  const bytes = readMediaFixture(fileName);

  expect(await probeBytes(bytes)).toEqual({
    durationSec: expect.closeTo(durationSec, 1),
    sizeBytes: bytes.length,
    hasAudio,
    video,
  });
});

test('does not count a frame that truncation removed', async () => {
  expect((await probeBytes(LANDSCAPE_VIDEO.slice(0, -1))).durationSec).toBeCloseTo(2.9);
});

test('describes a video with a damaged audio track as silent', async () => {
  const bytes = Buffer.from(readMediaFixture('portrait.mov'));
  bytes.write('free', bytes.indexOf('stsz', bytes.indexOf('soun')));

  expect(await probeBytes(bytes)).toMatchObject({ durationSec: 3, hasAudio: false });
});

test('names the cause for an audio file with a damaged track', async () => {
  await expect(probeBytes(removeBoxes(readMediaFixture('aac.m4a'), 'stsz'))).rejects.toThrow('stbl has no stsz');
});

test.each([
  ['is empty', new Uint8Array()],
  ['is not media', new TextEncoder().encode('This is a text file.')],
  ['has no index', readMediaFixture('portrait.mov').slice(0, 2000)],
  ['has an incomplete index', readMediaFixture('portrait.mov').slice(0, -1)],
  ['has an index and no data', LANDSCAPE_VIDEO.slice(0, Buffer.from(LANDSCAPE_VIDEO).indexOf('mdat'))],
])('reports a file that %s as unreadable', async (_description, bytes) => {
  await expect(probeBytes(bytes)).rejects.toThrow(UnreadableMediaError);
});

test('reports a finished recording with no frame as unreadable', async () => {
  const bytes = await createSyntheticVideo({ durationSec: 0, container: 'mp4', isPortrait: false });

  await expect(probeBytes(bytes)).rejects.toThrow(UnreadableMediaError);
});

describe('a WAV file', () => {
  /** 1 s of sound. */
  function createWav(channelCount = 1, sampleRateHz = 16_000) {
    const wav = new WaveFile();
    wav.fromScratch(channelCount, sampleRateHz, '16', new Int16Array(channelCount * sampleRateHz));
    return wav.toBuffer();
  }

  function createTaggedWav(tagSizeBytes: number) {
    const chunk = Buffer.alloc(8 + tagSizeBytes + (tagSizeBytes % 2), 'note');
    chunk.writeUint32LE(tagSizeBytes, 4);
    return Buffer.concat([createWav().slice(0, 36), chunk, createWav().slice(36)]);
  }

  test.each([
    ['that the app wrote', createWav(), 1],
    ['in stereo at 44.1 kHz', createWav(2, 44_100), 1],
    ['with a tag of an odd size before its data', createTaggedWav(3), 1],
    ['with a cover image before its data', createTaggedWav(200_000), 1],
    ['with more data than its header states', Buffer.concat([createWav(), new Uint8Array(3200)]), 1],
    ['that is truncated', createWav().slice(0, -16_000), 0.5],
  ])('%s has its duration', async (_description, bytes, durationSec) => {
    expect(await probeBytes(bytes)).toEqual({ durationSec, sizeBytes: bytes.length, hasAudio: true, video: null });
  });

  test.each([30, 44])('of only %d bytes is unreadable', async (sizeBytes) => {
    await expect(probeBytes(createWav().slice(0, sizeBytes))).rejects.toThrow(UnreadableMediaError);
  });
});

test('does not report a missing file as unreadable', async () => {
  await expect(probeMedia(createMuxDependencies({}), 'file')).rejects.not.toBeInstanceOf(UnreadableMediaError);
});

test('does not report a short read as unreadable', async () => {
  const reader = { sizeBytes: 1000, readBytes: async () => new Uint8Array(10), close: async () => {} };
  const { files, yielder } = createMuxDependencies({});

  await expect(probeMedia({ files: { ...files, openReader: async () => reader }, yielder }, 'file')).rejects.toThrow(
    new Error('Read of range [0, 12) of file returned only 10 bytes'),
  );
});
