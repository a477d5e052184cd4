import { IsoBoxReadView, readTkhd } from '@svta/cml-iso-bmff';
import { ALL_FORMATS, BufferSource, Input } from 'mediabunny';
import { readPackets } from '../../../../test/fakes/readPackets';
import { appendToBox, setWords } from '../../../../test/fixtures/media/editBoxes';
import { createMuxDependencies, readMediaFixture } from '../../../../test/fixtures/media/mediaFixtures';
import { encodeBox, getBox, parseBoxes } from './box';
import { parseSampleTable } from './parseSampleTable';
import { readTrack } from './readTrack';
import { createSampleTableBuilder } from './sampleTableBuilder';
import type { TrackKind } from './track';
import { writeMp4 } from './writeMp4';

const PORTRAIT_VIDEO = readMediaFixture('portrait.mov');
const AAC_AUDIO = readMediaFixture('aac.m4a');
const STBL_PATH = 'moov/trak/mdia/minf/stbl';

async function copyTrack(input: Uint8Array, kind: TrackKind) {
  const dependencies = createMuxDependencies({ input });
  await writeMp4(dependencies, [await readTrack(dependencies, 'input', kind)], 'output');
  return Buffer.from(dependencies.files.readFile('output'));
}

function openInput(bytes: Uint8Array) {
  return new Input({ formats: ALL_FORMATS, source: new BufferSource(bytes) });
}

function getPayload(bytes: Uint8Array, boxPath: string) {
  return Buffer.from(getBox({ type: 'file', payload: bytes }, ...boxPath.split('/')).payload);
}

test.each([
  ['landscape.mp4', 'video', 'moov/mvhd'],
  ['landscape.mp4', 'video', 'moov/trak/tkhd'],
  ['landscape.mp4', 'video', 'moov/trak/mdia/minf/vmhd'],
  ['landscape.mp4', 'video', 'moov/trak/mdia/minf/dinf'],
  ['portrait.mov', 'video', 'moov/trak/tkhd'],
  ['aac.m4a', 'audio', 'moov/trak/edts'],
  ['aac.m4a', 'audio', 'moov/trak/mdia/minf/smhd'],
  ['aac.m4a', 'audio', `${STBL_PATH}/sgpd`],
  ['aac.m4a', 'audio', `${STBL_PATH}/sbgp`],
] as const)("a copy of %s, %s has FFmpeg's %s box", async (fileName, kind, boxPath) => {
  const input = readMediaFixture(fileName);

  expect(getPayload(await copyTrack(input, kind), boxPath)).toEqual(getPayload(input, boxPath));
});

describe('video', () => {
  test('keeps the key frames', async () => {
    const packets = await readPackets(await openInput(await copyTrack(PORTRAIT_VIDEO, 'video')).getPrimaryVideoTrack());

    expect(packets.filter(({ type }) => type === 'key').map(({ timestamp }) => timestamp)).toEqual([0, 1, 2]);
  });

  test("keeps a front camera's mirroring", async () => {
    const mirroredVideo = setWords(PORTRAIT_VIDEO, 'tkhd', 10, [-0x1_0000, 0, 0, 0, 0x1_0000]);

    const track = await openInput(await copyTrack(mirroredVideo, 'video')).getPrimaryVideoTrack();

    expect(await track!.getFlip()).toBe(true);
  });

  test("has none of the camera's tags", async () => {
    const location = Buffer.from('+51.5007-000.1246/');

    const output = await copyTrack(appendToBox(PORTRAIT_VIDEO, 'moov/udta', encodeBox('©xyz', [location])), 'video');

    expect(output.includes(location)).toBe(false);
  });

  test('has no negative composition offset, which a table of version 0 does not allow', async () => {
    const ctts = getPayload(await copyTrack(readMediaFixture('twoTrackFragments.mp4'), 'video'), `${STBL_PATH}/ctts`);

    const offsetsTicks = Array.from({ length: ctts.readUint32BE(4) }, (_, index) => ctts.readInt32BE(12 + 8 * index));
    expect(Math.min(...offsetsTicks)).toBe(0);
  });

  describe('with a negative packet duration', () => {
    const DURATIONS_TICKS = [2048, -1024, 2048, 1024];
    const TIMES_TICKS = [0, 2048, 1024, 3072];

    async function copyPackets() {
      const dependencies = createMuxDependencies({ input: readMediaFixture('landscape.mp4') });
      const track = await readTrack(dependencies, 'input', 'video');
      const packets = TIMES_TICKS.map((timeTicks, index) => ({
        ...track.packets[index]!,
        timeTicks,
        durationTicks: DURATIONS_TICKS[index]!,
      }));
      await writeMp4(dependencies, [{ ...track, packets }], 'output');
      return readTrack(dependencies, 'output', 'video');
    }

    test('has positive durations with the same sum', async () => {
      expect((await copyPackets()).packets.map(({ durationTicks }) => durationTicks)).toEqual([2048, 1, 1023, 1024]);
    });

    test('keeps the presentation times', async () => {
      const { packets, originTicks } = await copyPackets();

      expect(packets.map(({ timeTicks }) => timeTicks - originTicks)).toEqual(TIMES_TICKS);
    });
  });

  test("drops the 4 zero bytes that end an iPhone's codec entry", async () => {
    const expectedStsd = getPayload(PORTRAIT_VIDEO, `${STBL_PATH}/stsd`);
    const extendedVideo = appendToBox(PORTRAIT_VIDEO, `${STBL_PATH}/stsd`, new Uint8Array(4));
    const input = setWords(extendedVideo, 'stsd', 2, [expectedStsd.readUint32BE(8) + 4]);

    expect(getPayload(await copyTrack(input, 'video'), `${STBL_PATH}/stsd`)).toEqual(expectedStsd);
  });

  test('is unreadable if it has a second codec configuration', async () => {
    const entry = getPayload(PORTRAIT_VIDEO, `${STBL_PATH}/stsd`).subarray(8);

    await expect(copyTrack(appendToBox(PORTRAIT_VIDEO, `${STBL_PATH}/stsd`, entry), 'video')).rejects.toMatchObject({
      name: 'UnreadableMediaError',
      path: 'input',
    });
  });

  test('can last more than 2^32 ticks', async () => {
    const slowVideo = setWords(readMediaFixture('landscape.mp4'), 'stts', 3, [2 ** 28]);

    const mdhd = getPayload(await copyTrack(slowVideo, 'video'), 'moov/trak/mdia/mdhd');

    expect(Number(mdhd.readBigUint64BE(24))).toBe(30 * 2 ** 28);
  });
});

describe('audio', () => {
  test('has full volume', async () => {
    const tkhd = getPayload(await copyTrack(AAC_AUDIO, 'audio'), 'moov/trak/tkhd');

    expect(readTkhd(new IsoBoxReadView(tkhd)).volume).toBe(1);
  });

  test("clears the version and the compression ID in a MOV file's codec entry", async () => {
    const fields = getPayload(await copyTrack(PORTRAIT_VIDEO, 'audio'), `${STBL_PATH}/stsd`).subarray(16);

    expect([fields.readUint16BE(8), fields.readUint16BE(20)]).toEqual([0, 0]);
  });

  test("converts a MOV file's codec entry", async () => {
    const readConfig = async (bytes: Uint8Array) => (await openInput(bytes).getPrimaryAudioTrack())!.getDecoderConfig();

    const output = await copyTrack(PORTRAIT_VIDEO, 'audio');

    expect(output.includes('wave')).toBe(false);
    expect(await readConfig(new Uint8Array(output))).toEqual(await readConfig(PORTRAIT_VIDEO));
  });
});

test('a packet can be more than 4 GiB into the file', async () => {
  const track = await readTrack(createMuxDependencies({ input: AAC_AUDIO }), 'input', 'audio');
  const builder = createSampleTableBuilder(track);

  builder.addChunk(track.packets, 5_000_000_000);

  const [stbl] = parseBoxes({ type: 'file', payload: builder.buildTable().stbl });
  expect([...parseSampleTable(stbl!)][0]!.fileOffset).toBe(5_000_000_000);
});
