// An index table is a list of big-endian 32-bit words, with one or more for each packet.
const WORD_SIZE_BYTES = 4;
export const WORD_RANGE = 2 ** 32;

/** Returns a function that reads the unsigned word at `index`, and throws past the end of `bytes`. */
export function createWordReader(bytes: Uint8Array): (index: number) => number {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  return (index) => view.getUint32(index * WORD_SIZE_BYTES);
}

export function encodeWords(words: readonly number[]): Uint8Array {
  const view = new DataView(new ArrayBuffer(words.length * WORD_SIZE_BYTES));
  for (let index = 0; index < words.length; index++) view.setUint32(index * WORD_SIZE_BYTES, words[index]!);
  return new Uint8Array(view.buffer);
}

/** The two words of a 64-bit `value`. */
export function splitIntoWords(value: number): [number, number] {
  return [Math.floor(value / WORD_RANGE), value % WORD_RANGE];
}

export function convertToSigned(word: number): number {
  return word | 0;
}
