import { UnreadableMediaError } from '../UnreadableMediaError';
import { encodeBox, getBox, parseBoxes, skipFields, type Box } from './box';
import type { Track } from './track';

/** The version, the flags and the number of entries. */
const STSD_FIELDS_SIZE_BYTES = 8;
// An entry has fields of a fixed size, and then the boxes that configure the codec.
const VIDEO_FIELDS_SIZE_BYTES = 78;
const AUDIO_FIELDS_SIZE_BYTES = 28;
const QUICKTIME_AUDIO_FIELDS_SIZE_BYTES = 44;
const AUDIO_VERSION_OFFSET = 8;
const AUDIO_COMPRESSION_ID_OFFSET = 20;

function copyBox({ type, payload }: Box): Uint8Array {
  return encodeBox(type, [payload]);
}

/** Drops the 4 zero bytes with which an iPhone ends the entry. */
function encodeVideoEntry(entry: Box): Uint8Array {
  const boxes = parseBoxes(skipFields(entry, VIDEO_FIELDS_SIZE_BYTES));
  return encodeBox(entry.type, [entry.payload.subarray(0, VIDEO_FIELDS_SIZE_BYTES), ...boxes.map(copyBox)]);
}

/** Converts QuickTime's version 1 entry for AAC, which ExoPlayer reads only in a MOV file, to version 0. */
function encodeAudioEntry(entry: Box): Uint8Array {
  const fields = Uint8Array.from(entry.payload.subarray(0, AUDIO_FIELDS_SIZE_BYTES));
  const view = new DataView(fields.buffer);
  if (view.getUint16(AUDIO_VERSION_OFFSET) === 0) return copyBox(entry);
  view.setUint16(AUDIO_VERSION_OFFSET, 0);
  view.setUint16(AUDIO_COMPRESSION_ID_OFFSET, 0);
  const esds = getBox(skipFields(entry, QUICKTIME_AUDIO_FIELDS_SIZE_BYTES), 'wave', 'esds');
  return encodeBox(entry.type, [fields, copyBox(esds)]);
}

/**
 * The `stsd` box of `track`, with a MOV file's entry converted to the layout of MP4. Throws `UnreadableMediaError` if it
 * is damaged, or if the codec's configuration changes within the track.
 */
export function encodeSampleDescription({ path, kind, stsd }: Track): Uint8Array {
  try {
    const entries = parseBoxes(skipFields(stsd, STSD_FIELDS_SIZE_BYTES));
    if (entries.length !== 1) throw new Error(`Box stsd must have 1 entry, found ${entries.length}`);
    const encodeEntry = kind === 'video' ? encodeVideoEntry : encodeAudioEntry;
    return encodeBox('stsd', [stsd.payload.subarray(0, STSD_FIELDS_SIZE_BYTES), ...entries.map(encodeEntry)]);
  } catch (cause) {
    throw new UnreadableMediaError(path, `the ${kind} codec cannot be copied to an MP4 file (${cause})`, { cause });
  }
}
