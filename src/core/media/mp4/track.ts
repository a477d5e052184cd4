import { maxBy } from '../../maxBy';
import type { Box } from './box';

/** One encoded video frame or block of audio. MP4 calls it a sample. */
export interface Packet {
  fileOffset: number;
  sizeBytes: number;
  /** The presentation time. */
  timeTicks: number;
  /** Until the next packet in decode order. Some cameras store 0 or a negative value. */
  durationTicks: number;
  isKey: boolean;
}

export type TrackKind = 'video' | 'audio';

export const HANDLER_TYPE_BY_KIND: Record<TrackKind, string> = { video: 'vide', audio: 'soun' };

/** An AAC packet decodes correctly only after this many of its predecessors. */
export const AUDIO_PRIMING_PACKET_COUNT = 1;

/** The index of one track. The packets' data stays in the file at `path`. */
export interface Track {
  path: string;
  kind: TrackKind;
  /** The sample description: the codec and its configuration. */
  stsd: Box;
  /** The date of `originTicks`, counted from 1904, or 0 if unknown. A photo library shows it as the video's date. */
  creationTimeSec: number;
  /** The 3×3 display matrix, row by row, read as 16.16 fixed point. It holds a video's rotation and mirroring. */
  matrix: number[];
  /** Before `matrix` is applied. 0 for audio. */
  widthPx: number;
  heightPx: number;
  ticksPerSec: number;
  /** The `timeTicks` that plays at 0 s. Earlier packets are decoded, and not played. */
  originTicks: number;
  /** In decode order. Never empty. */
  packets: Packet[];
}

export function convertTicksToSec(track: Track, timeTicks: number): number {
  return (timeTicks - track.originTicks) / track.ticksPerSec;
}

export function convertSecToTicks(track: Track, timeSec: number): number {
  return track.originTicks + Math.round(timeSec * track.ticksPerSec);
}

/** A copy of `track` that has only `packets`, and plays `originTicks` at 0 s. */
export function cutTrack(track: Track, packets: Packet[], originTicks: number): Track {
  const startSec = Math.round(convertTicksToSec(track, originTicks));
  const creationTimeSec = track.creationTimeSec === 0 ? 0 : track.creationTimeSec + startSec;
  return { ...track, packets, originTicks, creationTimeSec };
}

/** The end of the packet that is presented last. With B-frames, that is any one from the last key frame on. */
export function getEndSec(track: Track): number {
  const lastKeyIndex = track.packets.findLastIndex((packet) => packet.isKey);
  const lastPacket = maxBy(track.packets.slice(Math.max(lastKeyIndex, 0)), (packet) => packet.timeTicks)!;
  return convertTicksToSec(track, lastPacket.timeTicks + lastPacket.durationTicks);
}
