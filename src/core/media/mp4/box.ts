// MP4, M4A and MOV files are trees of boxes. ISO/IEC 14496-12 defines each type and its fields.
import { IsoBoxReadView, IsoBoxWriteView } from '@svta/cml-iso-bmff';

import { sumBy } from '../../sumBy';

export interface Box {
  type: string;
  payload: Uint8Array;
}

interface BoxHeader {
  type: string;
  headerSizeBytes: number;
  /** Including the header. */
  sizeBytes: number;
}

/** A 32-bit size and the type. */
const BOX_HEADER_SIZE_BYTES = 8;
/** The 32-bit size is `LARGE_SIZE_MARKER`, and a 64-bit size follows the type. */
export const LARGE_BOX_HEADER_SIZE_BYTES = 16;
export const LARGE_SIZE_MARKER = 1;

/** `null` unless `bytes` starts with the header of a box that fits in the `remainingSizeBytes` of its parent or file. */
export function parseBoxHeader(bytes: Uint8Array, remainingSizeBytes: number): BoxHeader | null {
  if (bytes.length < BOX_HEADER_SIZE_BYTES) return null;
  const view = new IsoBoxReadView(bytes);
  // A box of size 0 extends to the end of its parent.
  let sizeBytes = view.readUint(4) || remainingSizeBytes;
  const type = view.readString(4);
  if (sizeBytes === LARGE_SIZE_MARKER && bytes.length >= LARGE_BOX_HEADER_SIZE_BYTES) sizeBytes = view.readUint(8);
  const headerSizeBytes = view.cursor;
  return sizeBytes >= headerSizeBytes && sizeBytes <= remainingSizeBytes ? { type, headerSizeBytes, sizeBytes } : null;
}

/**
 * The children of `parent`, up to the first bytes that are not a box. `readIsoBoxes` would throw on those, such as the
 * 4 zero bytes with which QuickTime may end a list of boxes.
 */
export function parseBoxes(parent: Box): Box[] {
  const boxes: Box[] = [];
  let bytes = parent.payload;
  while (bytes.length > 0) {
    const header = parseBoxHeader(bytes, bytes.length);
    if (!header) break;
    boxes.push({ type: header.type, payload: bytes.subarray(header.headerSizeBytes, header.sizeBytes) });
    bytes = bytes.subarray(header.sizeBytes);
  }
  return boxes;
}

export function findChildren(parent: Box, type: string): Box[] {
  return parseBoxes(parent).filter((box) => box.type === type);
}

/** The first descendant of `parent` along `types`. */
export function findBox(parent: Box, ...types: string[]): Box | undefined {
  return types.reduce<Box | undefined>((box, type) => box && findChildren(box, type)[0], parent);
}

/** Like `findBox`, but throws if there is none. */
export function getBox(parent: Box, ...types: string[]): Box {
  const box = findBox(parent, ...types);
  if (!box) throw new Error(`Box ${parent.type} has no ${types.join('/')}`);
  return box;
}

/** The part of `box` that holds its children, which follow `sizeBytes` of fields. */
export function skipFields(box: Box, sizeBytes: number): Box {
  return { type: box.type, payload: box.payload.subarray(sizeBytes) };
}

/** A new cursor at the start of the payload. */
export function openBox(box: Box): IsoBoxReadView {
  return new IsoBoxReadView(box.payload);
}

/** A box whose payload is the concatenation of `parts`. */
export function encodeBox(type: string, parts: Uint8Array[]): Uint8Array {
  const view = new IsoBoxWriteView(type, BOX_HEADER_SIZE_BYTES + sumBy(parts, (part) => part.length));
  view.writeBytes(parts);
  return new Uint8Array(view.buffer);
}
