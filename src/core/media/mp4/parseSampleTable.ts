// Word 0 of each table holds its version and flags, and word 1 its number of entries. The tables are read in place,
// because cml-iso-bmff's readers create an object for each entry in one synchronous step.
import { findBox, getBox, type Box } from './box';
import type { Packet } from './track';
import { convertToSigned, createWordReader, WORD_RANGE } from './words';

/** Returns a function that gives the next packet's value from entries of (packet count, value), and 0 after the last. */
function createRunReader(box: Box | undefined): () => number {
  if (!box) return () => 0;
  const readWord = createWordReader(box.payload);
  let entryIndex = 0;
  let remainingCount = 0;
  let value = 0;

  return () => {
    for (; remainingCount === 0; entryIndex++) {
      if (entryIndex === readWord(1)) return 0;
      remainingCount = readWord(2 + 2 * entryIndex);
      // The standard declares the value as unsigned, but some cameras store negative ones.
      value = convertToSigned(readWord(3 + 2 * entryIndex));
    }
    remainingCount--;
    return value;
  };
}

/** The entries of a table that has one word for each. */
function parseWordTable(box: Box): number[] {
  const readWord = createWordReader(box.payload);
  const words: number[] = [];
  for (let index = 0, count = readWord(1); index < count; index++) words.push(readWord(2 + index));
  return words;
}

/** A chunk is a run of packets that are adjacent in the file. */
function* parseChunks(stbl: Box): Generator<{ fileOffset: number; packetCount: number }> {
  const co64 = findBox(stbl, 'co64');
  const readOffsetWord = createWordReader((co64 ?? getBox(stbl, 'stco')).payload);
  const readCountWord = createWordReader(getBox(stbl, 'stsc').payload);
  let entryIndex = 0;
  let packetCount = 0;

  for (let index = 0; index < readOffsetWord(1); index++) {
    // An stsc entry is (first chunk number, packet count, description number), and holds until the next entry.
    while (entryIndex < readCountWord(1) && readCountWord(2 + 3 * entryIndex) <= index + 1) {
      packetCount = readCountWord(3 + 3 * entryIndex);
      entryIndex++;
    }
    const fileOffset = co64
      ? readOffsetWord(2 + 2 * index) * WORD_RANGE + readOffsetWord(3 + 2 * index)
      : readOffsetWord(2 + index);
    yield { fileOffset, packetCount };
  }
}

/** The packets that `stbl` lists, in decode order. Returns their total duration in ticks. */
export function* parseSampleTable(stbl: Box): Generator<Packet, number> {
  // Unlike the other tables, stsz starts with the size that all packets share, or 0.
  const readSizeWord = createWordReader(getBox(stbl, 'stsz').payload);
  const commonSizeBytes = readSizeWord(1);
  const packetCount = readSizeWord(2);
  const readDuration = createRunReader(getBox(stbl, 'stts'));
  const readCompositionOffset = createRunReader(findBox(stbl, 'ctts'));
  const stss = findBox(stbl, 'stss');
  const keyPacketNumbers = stss && new Set(parseWordTable(stss));
  let index = 0;
  let decodeTicks = 0;

  for (const chunk of parseChunks(stbl)) {
    const endIndex = Math.min(index + chunk.packetCount, packetCount);
    for (let { fileOffset } = chunk; index < endIndex; index++) {
      const sizeBytes = commonSizeBytes || readSizeWord(3 + index);
      const durationTicks = readDuration();
      const timeTicks = decodeTicks + readCompositionOffset();
      yield { fileOffset, sizeBytes, timeTicks, durationTicks, isKey: keyPacketNumbers?.has(index + 1) ?? true };
      fileOffset += sizeBytes;
      decodeTicks += durationTicks;
    }
  }
  return decodeTicks;
}
