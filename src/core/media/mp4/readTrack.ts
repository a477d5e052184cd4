import { readMdhd, readTkhd } from '@svta/cml-iso-bmff';

import type { Yielder } from '../../time/createYielder';
import { decodeAscii } from '../decodeAscii';
import type { MediaDependencies } from '../mediaDependencies';
import { UnreadableMediaError } from '../UnreadableMediaError';
import { findBox, findChildren, getBox, openBox, skipFields, type Box } from './box';
import { parseFragments } from './parseFragments';
import { parseOriginTicks } from './parseOrigin';
import { parseSampleTable } from './parseSampleTable';
import { readIndex, type Mp4Index } from './readIndex';
import { HANDLER_TYPE_BY_KIND, type Packet, type Track, type TrackKind } from './track';

/** 29 hours of AAC, or 46 hours of video at 30 frames a second. */
const MAX_PACKET_COUNT = 5_000_000;
const HANDLER_TYPE_OFFSET = 8;
/** The matrix, the width and the height, with which a `tkhd` box ends. */
const GEOMETRY_SIZE_BYTES = 44;
/** Reading the clock for each packet would take as long as parsing it. */
const PACKETS_PER_CLOCK_READ = 500;

function findTrackBox({ moov }: Mp4Index, kind: TrackKind): Box | undefined {
  const handlerType = HANDLER_TYPE_BY_KIND[kind];
  return findChildren(moov, 'trak').find((trak) => {
    const hdlr = findBox(trak, 'mdia', 'hdlr');
    return hdlr && decodeAscii(hdlr.payload, HANDLER_TYPE_OFFSET, handlerType.length) === handlerType;
  });
}

/** `readTkhd` would misread a negative or fractional value. */
function parseGeometry(tkhd: Box): Pick<Track, 'matrix' | 'widthPx' | 'heightPx'> {
  const view = openBox(skipFields(tkhd, tkhd.payload.length - GEOMETRY_SIZE_BYTES));
  const readFixedPoint = (): number => view.readInt(4) / 2 ** 16;
  return { matrix: view.readEntries(9, readFixedPoint), widthPx: readFixedPoint(), heightPx: readFixedPoint() };
}

function* parsePackets(index: Mp4Index, stbl: Box, trackId: number): Generator<Packet> {
  const tableDurationTicks = yield* parseSampleTable(stbl);
  yield* parseFragments(index, trackId, tableDurationTicks);
}

/** Stops at the first packet whose data is outside the file, or whose table entry or fragment is damaged. */
async function collectPackets(source: Iterable<Packet>, fileSizeBytes: number, yielder: Yielder): Promise<Packet[]> {
  const packets: Packet[] = [];
  try {
    for (const packet of source) {
      if (packet.fileOffset < 0 || packet.fileOffset + packet.sizeBytes > fileSizeBytes) break;
      packets.push(packet);
      if (packets.length > MAX_PACKET_COUNT) break;
      if (packets.length % PACKETS_PER_CLOCK_READ === 0 && yielder.isDue()) await yielder.yieldToEventLoop();
    }
  } catch (error) {
    if (packets.length === 0) throw error;
  }
  if (packets.length > MAX_PACKET_COUNT) throw new RangeError(`A track has more than ${MAX_PACKET_COUNT} packets`);
  return packets;
}

async function parseTrackBox(index: Mp4Index, trak: Box, kind: TrackKind, yielder: Yielder): Promise<Track | null> {
  const tkhd = getBox(trak, 'tkhd');
  const { trackId, creationTime: creationTimeSec } = readTkhd(openBox(tkhd));
  const ticksPerSec = readMdhd(openBox(getBox(trak, 'mdia', 'mdhd'))).timescale;
  const originTicks = parseOriginTicks(index.moov, trak, kind, ticksPerSec);
  if (!Number.isFinite(originTicks / ticksPerSec)) throw new RangeError(`Track ${trackId} has a timescale of 0`);

  const stbl = getBox(trak, 'mdia', 'minf', 'stbl');
  const packets = await collectPackets(parsePackets(index, stbl, trackId), index.fileSizeBytes, yielder);
  if (packets.length === 0) return null;
  const stsd = getBox(stbl, 'stsd');
  return { path: index.path, kind, stsd, creationTimeSec, ...parseGeometry(tkhd), ticksPerSec, originTicks, packets };
}

/**
 * The first track of `kind`, or `null` if it is missing or empty. Rejects with `UnreadableMediaError` if damage leaves
 * none of its packets readable.
 */
export async function parseTrack(index: Mp4Index, kind: TrackKind, yielder: Yielder): Promise<Track | null> {
  try {
    const trak = findTrackBox(index, kind);
    return trak ? await parseTrackBox(index, trak, kind, yielder) : null;
  } catch (cause) {
    throw new UnreadableMediaError(index.path, `the index of the ${kind} track cannot be parsed (${cause})`, { cause });
  }
}

/** Like `parseTrack`, for the file at `path`, but also rejects if there is no such track. */
export async function readTrack(dependencies: MediaDependencies, path: string, kind: TrackKind): Promise<Track> {
  const track = await parseTrack(await readIndex(dependencies, path), kind, dependencies.yielder);
  if (!track) throw new UnreadableMediaError(path, `the file has no playable ${kind} track`);
  return track;
}
