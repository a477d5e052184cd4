import { cutAudioTrack } from './cutAudioTrack';
import type { MediaDependencies } from './mediaDependencies';
import { readTrack } from './mp4/readTrack';
import { writeMp4 } from './mp4/writeMp4';

export interface CutAudioRequest {
  audioPath: string;
  startSec: number;
  endSec: number;
  outputPath: string;
}

/**
 * Copies the packets between `startSec` and `endSec`, clamped to the file, into an M4A file.
 *
 * Rejects with `UnreadableMediaError` if the file has no audio in that range. An I/O error passes through unchanged.
 * No failure leaves a partial output.
 */
export async function cutAudio(
  dependencies: MediaDependencies,
  { audioPath, startSec, endSec, outputPath }: CutAudioRequest,
): Promise<void> {
  if (!(startSec < endSec)) {
    throw new RangeError(`startSec must be less than endSec, received ${startSec} and ${endSec}`);
  }
  if (outputPath === audioPath) {
    throw new RangeError(`outputPath must differ from audioPath, received ${outputPath}`);
  }

  const audio = await readTrack(dependencies, audioPath, 'audio');
  await writeMp4(dependencies, [cutAudioTrack(audio, Math.max(startSec, 0), endSec)], outputPath);
}
