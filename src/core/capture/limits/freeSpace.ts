import { VIDEO_BITS_PER_SEC } from '../../../ports/camera';
import { AUDIO_BITS_PER_SEC } from '../../../ports/microphone';
import { getMaxLengthSec, type Settings } from '../../settings/settings';
import { JOURNAL_BYTES_PER_SEC } from '../saving/journal';

export const MIN_FREE_SPACE_BYTES = 100_000_000;
export const LOW_FREE_SPACE_BYTES = 200_000_000;

function getVideoBytesPerSec({ videoQuality }: Settings): number {
  return (VIDEO_BITS_PER_SEC[videoQuality] + AUDIO_BITS_PER_SEC) / 8;
}

/** Muxing writes a second copy of a video of `videoDurationSec`, so that much must stay free beyond the minimum. */
export function isOutOfSpace(freeSpaceBytes: number, videoDurationSec: number, settings: Settings): boolean {
  return freeSpaceBytes <= MIN_FREE_SPACE_BYTES + videoDurationSec * getVideoBytesPerSec(settings);
}

/** The total recording time in `settings.mode`, video or audio, that fits before `isOutOfSpace` stops the last clip. */
export function getRemainingRecordingSec(freeSpaceBytes: number, settings: Settings): number {
  const availableBytes = Math.max(0, freeSpaceBytes - MIN_FREE_SPACE_BYTES);
  if (settings.mode === 'audio') return availableBytes / JOURNAL_BYTES_PER_SEC;
  const capacitySec = availableBytes / getVideoBytesPerSec(settings);
  return capacitySec - Math.min(getMaxLengthSec(settings), capacitySec / 2);
}
