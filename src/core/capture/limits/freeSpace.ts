import { VIDEO_BITS_PER_SEC, type VideoQuality } from '../../../ports/camera';
import { AUDIO_BITS_PER_SEC } from '../../../ports/microphone';
import { getMaxLengthSec, type Settings } from '../../settings/settings';

export const MIN_FREE_SPACE_BYTES = 100_000_000;
export const LOW_FREE_SPACE_BYTES = 200_000_000;

function getBytesPerSec(quality: VideoQuality): number {
  return (VIDEO_BITS_PER_SEC[quality] + AUDIO_BITS_PER_SEC) / 8;
}

/** Muxing writes a second copy of the clip, so that much must stay free beyond the minimum. */
export function isOutOfSpace(freeSpaceBytes: number, clipDurationSec: number, quality: VideoQuality): boolean {
  return freeSpaceBytes <= MIN_FREE_SPACE_BYTES + clipDurationSec * getBytesPerSec(quality);
}

/** The total video time that fits before `isOutOfSpace` stops the last clip. */
export function getRemainingRecordingSec(freeSpaceBytes: number, settings: Settings): number {
  const capacitySec = Math.max(0, freeSpaceBytes - MIN_FREE_SPACE_BYTES) / getBytesPerSec(settings.videoQuality);
  return capacitySec - Math.min(getMaxLengthSec(settings), capacitySec / 2);
}
