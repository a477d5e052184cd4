/** The `length` characters at `offset`, or fewer if `bytes` ends first. */
export function decodeAscii(bytes: Uint8Array, offset: number, length: number): string {
  return String.fromCharCode(...bytes.subarray(offset, offset + length));
}
