import { fourCcToUint32 } from '@svta/cml-iso-bmff';

import { encodeBox } from './box';
import { encodeSampleDescription } from './encodeSampleDescription';
import { AUDIO_PRIMING_PACKET_COUNT, type Packet, type Track } from './track';
import { encodeWords, splitIntoWords } from './words';

/** The index of one track of the output. */
export interface SampleTable {
  track: Track;
  stbl: Uint8Array;
  /** The first packet is decoded at 0 and presented at this time, which is later only with B-frames. */
  firstPacketTicks: number;
  /** The sum of the packets' durations. */
  durationTicks: number;
}

export interface SampleTableBuilder {
  /** Lists the track's next `packets`, which are adjacent in the output from `fileOffset` on. */
  addChunk(packets: readonly Packet[], fileOffset: number): void;
  buildTable(): SampleTable;
}

const VERSION_1_WORD = 0x0100_0000;

/** A table of version 0 whose entries have `entryWordCount` words each. */
function encodeTable(type: string, entryWordCount: number, words: number[]): Uint8Array {
  return encodeBox(type, [encodeWords([0, words.length / entryWordCount]), encodeWords(words)]);
}

/** Appends one packet's `value` to `runWords`, whose entries are (packet count, value). */
function appendToRuns(runWords: number[], value: number): void {
  if (runWords[runWords.length - 1] === value) runWords[runWords.length - 2]!++;
  else runWords.push(1, value);
}

function shiftRuns(runWords: readonly number[], valueOffset: number): number[] {
  const shiftedWords = runWords.slice();
  for (let index = 1; index < shiftedWords.length; index += 2) shiftedWords[index]! += valueOffset;
  return shiftedWords;
}

/** Declares how many packets prime the decoder. Without it, Apple's players add a fixed delay to the edit list's. */
function encodeRollGroup(packetCount: number): Uint8Array[] {
  const groupType = fourCcToUint32('roll');
  // The distance is a 16-bit field.
  const rollDistance = encodeWords([-AUDIO_PRIMING_PACKET_COUNT]).subarray(-Int16Array.BYTES_PER_ELEMENT);
  return [
    encodeBox('sgpd', [encodeWords([VERSION_1_WORD, groupType, rollDistance.length, 1]), rollDistance]),
    encodeBox('sbgp', [encodeWords([0, groupType, 1, packetCount, 1])]),
  ];
}

/** Throws `UnreadableMediaError` if the codec of `track` cannot be copied. */
export function createSampleTableBuilder(track: Track): SampleTableBuilder {
  const stsd = encodeSampleDescription(track);
  const startTicks = track.packets[0]!.timeTicks;
  const sizesBytes: number[] = [];
  const durationRuns: number[] = [];
  const compositionOffsetRuns: number[] = [];
  const keyPacketNumbers: number[] = [];
  const chunkEntries: number[] = [];
  const chunkOffsetWords: number[] = [];
  let chunkCount = 0;
  let inputDurationTicks = 0;
  let decodeTicks = 0;
  let firstPacketTicks = 0;

  function addPacket(packet: Packet): void {
    const { sizeBytes, timeTicks, isKey } = packet;
    inputDurationTicks += packet.durationTicks;
    // stts allows only positive durations. The next packets are shortened by what this one gains.
    const durationTicks = inputDurationTicks > decodeTicks ? inputDurationTicks - decodeTicks : 1;
    const compositionOffsetTicks = timeTicks - startTicks - decodeTicks;
    // No packet may be presented before it is decoded, so all are delayed by the largest lead.
    if (-compositionOffsetTicks > firstPacketTicks) firstPacketTicks = -compositionOffsetTicks;
    sizesBytes.push(sizeBytes);
    appendToRuns(durationRuns, durationTicks);
    appendToRuns(compositionOffsetRuns, compositionOffsetTicks);
    if (isKey) keyPacketNumbers.push(sizesBytes.length);
    decodeTicks += durationTicks;
  }

  return {
    addChunk(packets, fileOffset) {
      chunkOffsetWords.push(...splitIntoWords(fileOffset));
      chunkCount++;
      // An entry is (first chunk number, packet count, description number), and holds until the next entry.
      if (chunkEntries.at(-2) !== packets.length) chunkEntries.push(chunkCount, packets.length, 1);
      packets.forEach(addPacket);
    },
    buildTable() {
      const packetCount = sizesBytes.length;
      const boxes = [stsd, encodeTable('stts', 2, durationRuns)];
      const hasReorderedFrames = compositionOffsetRuns.length > 2;
      if (hasReorderedFrames) {
        boxes.push(encodeTable('ctts', 2, shiftRuns(compositionOffsetRuns, firstPacketTicks)));
      }
      if (keyPacketNumbers.length < packetCount) boxes.push(encodeTable('stss', 1, keyPacketNumbers));
      boxes.push(
        encodeTable('stsc', 3, chunkEntries),
        encodeBox('stsz', [encodeWords([0, 0, packetCount]), encodeWords(sizesBytes)]),
        encodeTable('co64', 2, chunkOffsetWords),
      );
      if (track.kind === 'audio') boxes.push(...encodeRollGroup(packetCount));
      return { track, stbl: encodeBox('stbl', boxes), firstPacketTicks, durationTicks: decodeTicks };
    },
  };
}
