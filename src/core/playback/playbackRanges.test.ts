import fc from 'fast-check';
import { createRecording } from '../../../test/fakes/factories';
import { encodeLevels } from '../audio/levelEncoding';
import { MAX_ENVELOPE_VALUE_COUNT, type Recording } from '../library/recording';
import { findContinuationSec, getPlaybackRanges, WHOLE_FILE } from './playbackRanges';

/** 30 s at level 20, except for `levelsBySecond`, with the threshold at 60 and the trigger at 5 s. */
function createClip(levelsBySecond: Record<number, number>, overrides: Partial<Recording> = {}) {
  const levels = Array.from({ length: 30 }, (_, second) => levelsBySecond[second] ?? 20);
  return createRecording({ durationSec: 30, preRollSec: 5, envelope: encodeLevels(levels), ...overrides });
}

describe('sounds', () => {
  test('keeps 1 s before and after each sound', () => {
    expect(getPlaybackRanges(createClip({ 5: 70, 20: 80 }), 'sounds')).toEqual([
      { startSec: 4, endSec: 7 },
      { startSec: 19, endSec: 22 },
    ]);
  });

  test('plays through a short pause between two sounds', () => {
    expect(getPlaybackRanges(createClip({ 5: 70, 9: 70 }), 'sounds')).toEqual([{ startSec: 4, endSec: 11 }]);
  });

  test('keeps a sound below a fixed threshold', () => {
    expect(getPlaybackRanges(createClip({ 5: 70, 20: 35 }), 'sounds')).toContainEqual({ startSec: 19, endSec: 22 });
  });

  test('keeps the trigger position although the envelope shows no sound there', () => {
    expect(getPlaybackRanges(createClip({}), 'sounds')).toEqual([{ startSec: 4, endSec: 7 }]);
  });

  test.each<[string, Partial<Recording>]>([
    ['a manual recording', { trigger: 'manual' }],
    ['a recording without an envelope', { envelope: '' }],
    ['a recording of unknown length', { durationSec: null }],
  ])('skips nothing of %s', (_, overrides) => {
    expect(getPlaybackRanges(createClip({ 5: 70 }, overrides), 'sounds')).toEqual(WHOLE_FILE);
  });

  test('never skips an envelope interval that reaches the threshold', () => {
    const levelsArbitrary = fc.array(fc.integer({ min: 0, max: 65 }), {
      minLength: 1,
      maxLength: MAX_ENVELOPE_VALUE_COUNT,
      size: 'max',
    });
    const durationArbitrary = fc.integer({ min: 1, max: 7200 });

    fc.assert(
      fc.property(
        levelsArbitrary,
        durationArbitrary,
        fc.constantFrom(60, null),
        (levels, durationSec, thresholdAtCapture) => {
          const recording = createRecording({ durationSec, thresholdAtCapture, envelope: encodeLevels(levels) });
          const ranges = getPlaybackRanges(recording, 'sounds');
          const soundTimesSec = levels
            .flatMap((level, index) => (level >= 60 ? [index, index + 0.5, index + 1] : []))
            .map((position) => (position * durationSec) / levels.length);

          expect(soundTimesSec.map((timeSec) => findContinuationSec(ranges, timeSec))).toEqual(soundTimesSec);
        },
      ),
    );
  });
});

describe('highlight', () => {
  test('is 5 s from just before the peak', () => {
    expect(getPlaybackRanges(createClip({ 5: 70, 20: 80 }), 'highlight')).toEqual([{ startSec: 19, endSec: 24 }]);
  });

  test('covers the whole envelope interval of the peak in a long recording', () => {
    const recording = createClip({ 20: 80 }, { durationSec: 300 });

    expect(getPlaybackRanges(recording, 'highlight')).toEqual([{ startSec: 199, endSec: 211 }]);
  });

  test('is at the trigger position without an envelope', () => {
    expect(getPlaybackRanges(createClip({}, { envelope: '' }), 'highlight')).toEqual([{ startSec: 4, endSec: 9 }]);
  });
});

test.each([
  [0, 4],
  [3.999, 3.999],
  [5, 5],
  [7, null],
])('with one range from 4 to 7 s, playback at %d s continues at %s', (timeSec, expectedSec) => {
  expect(findContinuationSec([{ startSec: 4, endSec: 7 }], timeSec)).toBe(expectedSec);
});
