import { readElst, readMvhd } from '@svta/cml-iso-bmff';

import { decodeAscii } from '../decodeAscii';
import { findBox, findChildren, getBox, openBox, skipFields, type Box } from './box';
import type { TrackKind } from './track';

const VERSION_AND_FLAGS_SIZE_BYTES = 4;
/** A tag's `name` box has a version and flags before its text, and its `data` box a type and a locale. */
const TEXT_OFFSET_BY_BOX_TYPE = { name: VERSION_AND_FLAGS_SIZE_BYTES, data: 8 };
const MAX_TAG_TEXT_LENGTH = 100;

function parseTagText(tag: Box, boxType: 'name' | 'data'): string {
  const box = findBox(tag, boxType);
  return box ? decodeAscii(box.payload, TEXT_OFFSET_BY_BOX_TYPE[boxType], MAX_TAG_TEXT_LENGTH) : '';
}

/** Apple's M4A writer adds no edit list. Its tag iTunSMPB has the encoder's delay as the second hexadecimal number. */
function parseEncoderDelayTicks(moov: Box): number {
  const meta = findBox(moov, 'udta', 'meta');
  const ilst = meta && findBox(skipFields(meta, VERSION_AND_FLAGS_SIZE_BYTES), 'ilst');
  const tag = ilst && findChildren(ilst, '----').find((box) => parseTagText(box, 'name') === 'iTunSMPB');
  if (!tag) return 0;
  const [, delayText = ''] = parseTagText(tag, 'data').trim().split(' ');
  return Number.parseInt(delayText, 16) || 0;
}

/** The time in the media of `trak` that plays at 0 s. Of an edit list, only the start of the first media edit counts. */
export function parseOriginTicks(moov: Box, trak: Box, kind: TrackKind, ticksPerSec: number): number {
  const elst = findBox(trak, 'edts', 'elst');
  const edits = elst ? readElst(openBox(elst)).entries : [];
  const mediaStartTicks = edits.find(({ mediaTime }) => mediaTime >= 0)?.mediaTime ?? 0;
  const startTicks = kind === 'audio' && mediaStartTicks === 0 ? parseEncoderDelayTicks(moov) : mediaStartTicks;

  // A first edit without media delays the track. Its duration is in the movie's timescale.
  const [firstEdit] = edits;
  if (!firstEdit || firstEdit.mediaTime >= 0) return startTicks;
  const delaySec = firstEdit.segmentDuration / readMvhd(openBox(getBox(moov, 'mvhd'))).timescale;
  return startTicks - Math.round(delaySec * ticksPerSec);
}
