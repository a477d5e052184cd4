// The expected values come from mediabunny, an independent reader.
import { createSyntheticAudio } from '../../../../test/fakes/syntheticMedia';
import { appendToBox, removeBoxes, setWords } from '../../../../test/fixtures/media/editBoxes';
import {
  createMuxDependencies,
  parseMedia,
  readMediaFixture,
  shiftPackets,
} from '../../../../test/fixtures/media/mediaFixtures';
import { encodeBox } from './box';
import { readTrack } from './readTrack';
import { convertTicksToSec, type TrackKind } from './track';
import { encodeWords } from './words';

const PORTRAIT_VIDEO = readMediaFixture('portrait.mov');
const FRAGMENTED_VIDEO = readMediaFixture('twoTrackFragments.mp4');
const AAC_AUDIO = readMediaFixture('aac.m4a');
const AAC_PACKET_COUNT = 283;

/** `AAC_AUDIO` as Apple writes an M4A file: without an edit list, and with `ilst` as its tags. */
function replaceTagList(ilst: Uint8Array) {
  const bytes = removeBoxes(removeBoxes(AAC_AUDIO, 'edts'), 'meta');
  return appendToBox(bytes, 'moov/udta', encodeBox('meta', [encodeWords([0]), ilst]));
}

async function readTimedPayloads(bytes: Uint8Array, kind: TrackKind) {
  const track = await readTrack(createMuxDependencies({ file: bytes }), 'file', kind);
  return track.packets.map(({ timeTicks, fileOffset, sizeBytes }) => ({
    timeSec: convertTicksToSec(track, timeTicks),
    payload: Buffer.from(bytes.subarray(fileOffset, fileOffset + sizeBytes)).toString('hex'),
  }));
}

test.each([
  ['portrait.mov', 'video'],
  ['portrait.mov', 'audio'],
  ['landscape.mp4', 'video'],
  ['fragmented.mov', 'video'],
  ['twoTrackFragments.mp4', 'video'],
  ['twoTrackFragments.mp4', 'audio'],
  ['relativeFragments.mp4', 'audio'],
  ['aac.m4a', 'audio'],
  ['opus.mp4', 'audio'],
] as const)('reads the packets of %s, %s', async (fileName, kind) => {
  const bytes = readMediaFixture(fileName);

  expect(await readTimedPayloads(bytes, kind)).toEqual(shiftPackets((await parseMedia(bytes))[`${kind}Packets`], 0));
});

test.each(['portrait.mov', 'fragmented.mov', 'twoTrackFragments.mp4'])('finds the key frames of %s', async (name) => {
  const { packets } = await readTrack(createMuxDependencies({ file: readMediaFixture(name) }), 'file', 'video');

  expect(packets.flatMap(({ isKey }, index) => (isKey ? [index] : []))).toEqual([0, 10, 20]);
});

test('a fragment starts at the time that it states', async () => {
  const bytes = setWords(readMediaFixture('opus.mp4'), 'tfdt', 1, [0, 480]);

  expect((await readTimedPayloads(bytes, 'audio'))[0]!.timeSec).toBe(0.01);
});

describe("Apple's variants", () => {
  test('a fragment without a time follows the previous packets', async () => {
    const packets = await readTimedPayloads(removeBoxes(FRAGMENTED_VIDEO, 'tfdt'), 'video');

    expect(packets).toEqual(await readTimedPayloads(FRAGMENTED_VIDEO, 'video'));
  });

  test('the data box that a process kill left unfinished is ignored', async () => {
    const bytes = Buffer.concat([FRAGMENTED_VIDEO, Buffer.from('\0\0\0\0mdat'), Buffer.alloc(100, 1)]);

    expect(await readTimedPayloads(bytes, 'video')).toHaveLength(30);
  });

  test('a list of boxes may end with 4 zero bytes', async () => {
    const bytes = appendToBox(PORTRAIT_VIDEO, 'moov/trak', new Uint8Array(4));

    expect(await readTimedPayloads(bytes, 'video')).toHaveLength(30);
  });

  test('the tag iTunSMPB gives the encoder delay of a file without an edit list', async () => {
    const tag = encodeBox('----', [
      encodeBox('mean', [encodeWords([0]), Buffer.from('com.apple.iTunes')]),
      encodeBox('name', [encodeWords([0]), Buffer.from('iTunSMPB')]),
      encodeBox('data', [encodeWords([1, 0]), Buffer.from(' 00000000 00000840 000001C0 0000000000046200')]),
    ]);
    const bytes = replaceTagList(encodeBox('ilst', [tag]));

    expect((await readTimedPayloads(bytes, 'audio'))[0]!.timeSec).toBe(-0x840 / 48_000);
  });
});

describe('damage outside the needed index', () => {
  const ODD_TAG_LIST = encodeBox('ilst', [
    encodeBox('----', []),
    encodeBox('----', [encodeBox('name', [new Uint8Array(1_000_000)])]),
  ]);

  test.each([
    ['a tag without a name, or with a very long one', replaceTagList(ODD_TAG_LIST)],
    ['a tag list that is not a box', replaceTagList(Buffer.from('Not a box'))],
    ['a box that is larger than its parent', appendToBox(AAC_AUDIO, 'moov', encodeWords([1000, 0]))],
    ['a box that is smaller than its header', appendToBox(AAC_AUDIO, 'moov', encodeWords([1, 0, 0, 0]))],
    ['half of a 64-bit box header', appendToBox(AAC_AUDIO, 'moov', encodeWords([1, 0]))],
  ])('%s is ignored', async (_description, bytes) => {
    expect(await readTimedPayloads(bytes, 'audio')).toHaveLength(AAC_PACKET_COUNT);
  });

  test('an earlier track without a handler is ignored', async () => {
    const bytes = Buffer.from(PORTRAIT_VIDEO);
    bytes.write('free', bytes.indexOf('hdlr'));

    expect(await readTimedPayloads(bytes, 'audio')).toEqual(await readTimedPayloads(PORTRAIT_VIDEO, 'audio'));
  });
});

test('keeps the packets before a fragment that was written only in part', async () => {
  const bytes = Buffer.from(FRAGMENTED_VIDEO);
  bytes.fill(0, bytes.lastIndexOf('tfhd'));

  expect(await readTimedPayloads(bytes, 'video')).toHaveLength(20);
});

test('an index of size 0 extends to the end of the file', async () => {
  const bytes = Buffer.from(AAC_AUDIO);
  bytes.writeUint32BE(0, bytes.indexOf('moov') - 4);

  expect(await readTimedPayloads(bytes, 'audio')).toHaveLength(AAC_PACKET_COUNT);
});

test('an stsc box may start at chunk number 0', async () => {
  expect(await readTimedPayloads(setWords(AAC_AUDIO, 'stsc', 2, [0]), 'audio')).toHaveLength(AAC_PACKET_COUNT);
});

test('a duration with its top bit set is negative', async () => {
  const packets = await readTimedPayloads(setWords(AAC_AUDIO, 'stts', 2, [1, -48]), 'audio');

  expect(packets[1]!.timeSec - packets[0]!.timeSec).toBeCloseTo(-0.001, 6);
});

test('yields to the event loop within a long index', async () => {
  const { files } = createMuxDependencies({ file: await createSyntheticAudio(Array(10_000).fill(20)) });
  let yieldCount = 0;
  const yielder = { isDue: () => true, yieldToEventLoop: async () => void yieldCount++ };

  await readTrack({ files, yielder }, 'file', 'audio');

  expect(yieldCount).toBeGreaterThanOrEqual(20);
});

test.each([
  ['a timescale of 0', setWords(PORTRAIT_VIDEO, 'mdhd', 3, [0]), 'timescale of 0'],
  ['no size table', removeBoxes(PORTRAIT_VIDEO, 'stsz'), 'stbl has no stsz'],
  [
    'a fragment of 4 billion packets',
    setWords(readMediaFixture('fragmented.mov'), 'trun', 0, [0, 4e9]),
    'at most 100000 packets',
  ],
])('names the cause for a track with %s', async (_description, bytes, expectedText) => {
  await expect(readTimedPayloads(bytes, 'video')).rejects.toMatchObject({
    name: 'UnreadableMediaError',
    message: expect.stringContaining(expectedText),
  });
});
