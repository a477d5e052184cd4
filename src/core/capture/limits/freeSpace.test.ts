import { DEFAULT_SETTINGS } from '../../settings/settings';
import { getRemainingRecordingSec, MIN_FREE_SPACE_BYTES } from './freeSpace';

/** 4 Mbit/s of video and 128 kbit/s of audio for 1,000 s. */
const FREE_SPACE_BYTES = MIN_FREE_SPACE_BYTES + 516_000_000;

test.each([
  ['fixed', 970],
  ['continuous', 500],
] as const)('the remaining time leaves space for a copy of the last %s clip', (lengthMode, expectedSec) => {
  expect(getRemainingRecordingSec(FREE_SPACE_BYTES, { ...DEFAULT_SETTINGS, lengthMode })).toBe(expectedSec);
});

test('the remaining time is 0 below the minimum free space', () => {
  expect(getRemainingRecordingSec(MIN_FREE_SPACE_BYTES - 1, DEFAULT_SETTINGS)).toBe(0);
});

test('the remaining time in Sound mode is that of 16-bit mono WAV', () => {
  expect(getRemainingRecordingSec(MIN_FREE_SPACE_BYTES + 32_000_000, { ...DEFAULT_SETTINGS, mode: 'audio' })).toBe(
    1000,
  );
});
