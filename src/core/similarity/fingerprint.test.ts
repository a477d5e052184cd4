import { createFingerprint } from '../../../test/fakes/fingerprints';
import { BAND_COUNT, BAND_EDGES_HZ } from '../audio/bands';
import { decodeFingerprint, encodeFingerprint, ENVELOPE_BAND_COUNT } from './fingerprint';

const VALID_TEXT = createFingerprint(0);

const fillEnvelope = (levelDb: number) => new Array<number>(ENVELOPE_BAND_COUNT).fill(levelDb);
const fillPeaks = (levelDb: number) => new Array<number>(BAND_COUNT).fill(levelDb);

test('rounds levels to 1 dB and clamps them at -63 dB', () => {
  const text = encodeFingerprint({
    modulation: -2,
    tonality: -1,
    envelopeDb: fillEnvelope(-20.4),
    maskDb: fillEnvelope(-Infinity),
    peaksDb: fillPeaks(2.6),
  });

  expect(decodeFingerprint(text)).toMatchObject({
    modulation: expect.closeTo(-2),
    tonality: expect.closeTo(-1),
    envelopeDb: fillEnvelope(-20),
    maskDb: fillEnvelope(-63),
    peaksDb: fillPeaks(3),
  });
});

test.each<[string, string | null]>([
  ['null', null],
  ['empty', ''],
  ['truncated', VALID_TEXT.slice(0, -1)],
  ['too long', `${VALID_TEXT}0`],
  ['outside the alphabet', `${VALID_TEXT.slice(0, -1)}é`],
  ['of another version', `2${VALID_TEXT.slice(1)}`],
])('does not decode text that is %s', (_, text) => {
  expect(decodeFingerprint(text)).toBeNull();
});

test('keeps the band layout that stored fingerprints of version 1 were made with', () => {
  const edgesHz = BAND_EDGES_HZ.filter((_, index) => index % 24 === 0).map(Math.round);

  expect({ prefix: VALID_TEXT.slice(0, 2), edgesHz }).toEqual({ prefix: '1:', edgesHz: [35, 1770, 7600] });
});
