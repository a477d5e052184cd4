import { createFingerprint } from '../../../test/fakes/fingerprints';
import { BAND_COUNT, BAND_EDGES_HZ } from '../audio/bands';
import { decodeFingerprint, encodeFingerprint } from './fingerprint';

const VALID_TEXT = createFingerprint(0);

const fillBands = (levelDb: number) => new Array<number>(BAND_COUNT).fill(levelDb);

test('rounds levels to 1 dB and clamps them at -63 dB', () => {
  const features = { modulation: -2, tonality: -1, levelsDb: fillBands(-20.4), maskLevelsDb: fillBands(-Infinity) };

  expect(decodeFingerprint(encodeFingerprint(features))).toMatchObject({
    modulation: -2,
    tonality: -1,
    levelsDb: fillBands(-20),
    maskLevelsDb: fillBands(-63),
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
