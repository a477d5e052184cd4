import { readElst, readMvhd } from '@svta/cml-iso-bmff';

import { findBox, findChildren, getBox, openBox, skipFields, type Box } from './box';
import type { TrackKind } from './track';

/** A `meta` box in `udta` has a version and flags before its children. */
const META_HEADER_SIZE_BYTES = 4;
/** A tag's `data` box has a type and a locale before its text. */
const DATA_HEADER_SIZE_BYTES = 8;

function readText({ payload }: Box, offset: number): string {
  return String.fromCharCode(...payload.subarray(offset));
}

/** Apple's M4A writer adds no edit list. Its tag iTunSMPB has the encoder's delay as the second hexadecimal number. */
function parseEncoderDelayTicks(moov: Box): number {
  const meta = findBox(moov, 'udta', 'meta');
  const ilst = meta && findBox(skipFields(meta, META_HEADER_SIZE_BYTES), 'ilst');
  const tag = ilst && findChildren(ilst, '----').find((box) => readText(getBox(box, 'name'), 0).endsWith('iTunSMPB'));
  if (!tag) return 0;
  const [, delayText = ''] = readText(getBox(tag, 'data'), DATA_HEADER_SIZE_BYTES).trim().split(' ');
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
