import { maxBy } from '../../maxBy';
import type { Box } from './box';

/** One encoded video frame or block of audio. MP4 calls it a sample. */
export interface Packet {
  fileOffset: number;
  sizeBytes: number;
  /** The presentation time. */
  timeTicks: number;
  /** Until the next packet in decode order. */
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
  /** In seconds since 1904, or 0. A photo library shows it as the video's date. */
  creationTime: number;
  /** The 3×3 display matrix, row by row. It holds a video's rotation and mirroring. */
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

/** The end of the packet that is presented last. With B-frames, that is any one from the last key frame on. */
export function getEndSec(track: Track): number {
  const lastKeyIndex = track.packets.findLastIndex((packet) => packet.isKey);
  const lastPacket = maxBy(track.packets.slice(Math.max(lastKeyIndex, 0)), (packet) => packet.timeTicks)!;
  return convertTicksToSec(track, lastPacket.timeTicks + lastPacket.durationTicks);
}
