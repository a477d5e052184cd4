import {
  readTfdt,
  readTfhd,
  readTrex,
  readTrun,
  type TrackExtendsBox,
  type TrackFragmentHeaderBox,
  type TrackRunBox,
} from '@svta/cml-iso-bmff';

import { sumBy } from '../../sumBy';
import { findBox, findChildren, getBox, openBox, type Box } from './box';
import type { Mp4Index } from './readIndex';
import type { Packet } from './track';
import { convertToSigned, createWordReader } from './words';

/** One track's part of a fragment. A packet's field defaults to that of `header`, and then to that of `defaults`. */
interface TrackFragment {
  runs: TrackRunBox[];
  header: TrackFragmentHeaderBox;
  defaults: TrackExtendsBox;
}

const DEFAULT_BASE_IS_MOOF_FLAG = 0x2_0000;
const NON_KEY_PACKET_FLAG = 0x1_0000;
/** Over half an hour of AAC. `readTrun` creates an object for each packet that a damaged box claims to have. */
const MAX_RUN_PACKET_COUNT = 100_000;

function parseRun(trun: Box): TrackRunBox {
  const packetCount = createWordReader(trun.payload)(1);
  if (packetCount > MAX_RUN_PACKET_COUNT) {
    throw new RangeError(`A trun box must have at most ${MAX_RUN_PACKET_COUNT} packets, found ${packetCount}`);
  }
  return readTrun(openBox(trun));
}

function parseTrackFragment(moov: Box, traf: Box): TrackFragment {
  const header = readTfhd(openBox(getBox(traf, 'tfhd')));
  const defaults = findChildren(getBox(moov, 'mvex'), 'trex')
    .map((trex) => readTrex(openBox(trex)))
    .find(({ trackId }) => trackId === header.trackId);
  if (!defaults) throw new Error(`Box mvex has no trex for track ${header.trackId}`);
  return { runs: findChildren(traf, 'trun').map(parseRun), header, defaults };
}

function listPackets({ runs, header, defaults }: TrackFragment, baseOffset: number, startTicks: number): Packet[] {
  const packets: Packet[] = [];
  let fileOffset = baseOffset;
  let decodeTicks = startTicks;

  for (const { dataOffset, firstSampleFlags, samples } of runs) {
    if (dataOffset !== undefined) fileOffset = baseOffset + dataOffset;
    for (const [index, sample] of samples.entries()) {
      const sizeBytes = sample.sampleSize ?? header.defaultSampleSize ?? defaults.defaultSampleSize;
      const durationTicks = sample.sampleDuration ?? header.defaultSampleDuration ?? defaults.defaultSampleDuration;
      const runFlags = index === 0 ? firstSampleFlags : undefined;
      const flags = runFlags ?? sample.sampleFlags ?? header.defaultSampleFlags ?? defaults.defaultSampleFlags;
      const timeTicks = decodeTicks + convertToSigned(sample.sampleCompositionTimeOffset ?? 0);
      packets.push({ fileOffset, sizeBytes, timeTicks, durationTicks, isKey: (flags & NON_KEY_PACKET_FLAG) === 0 });
      fileOffset += sizeBytes;
      decodeTicks += durationTicks;
    }
  }
  return packets;
}

/** The packets of track `trackId` in the file's fragments. A fragment without a time follows on from `startTicks`. */
export function* parseFragments({ moov, moofs }: Mp4Index, trackId: number, startTicks: number): Generator<Packet> {
  let decodeTicks = startTicks;

  for (const moof of moofs) {
    // Every track is parsed, because by default a track's data starts where that of the previous one ends.
    let dataEndOffset = moof.fileOffset;
    for (const traf of findChildren(moof, 'traf')) {
      const fragment = parseTrackFragment(moov, traf);
      const { header } = fragment;
      const defaultBaseOffset = header.flags & DEFAULT_BASE_IS_MOOF_FLAG ? moof.fileOffset : dataEndOffset;
      const tfdt = findBox(traf, 'tfdt');
      const fragmentStartTicks = tfdt ? readTfdt(openBox(tfdt)).baseMediaDecodeTime : decodeTicks;
      const packets = listPackets(fragment, header.baseDataOffset ?? defaultBaseOffset, fragmentStartTicks);

      const lastPacket = packets.at(-1);
      if (lastPacket) dataEndOffset = lastPacket.fileOffset + lastPacket.sizeBytes;
      if (header.trackId !== trackId) continue;
      decodeTicks = fragmentStartTicks + sumBy(packets, (packet) => packet.durationTicks);
      yield* packets;
    }
  }
}
