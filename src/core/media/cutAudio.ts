import { deleteFileOnFailure } from './deleteFileOnFailure';
import { readAudioSegment, type AudioRange } from './readAudioSegment';
import { writeMp4, type MuxDependencies } from './writeMp4';

export interface CutAudioRequest extends AudioRange {
  outputPath: string;
}

/**
 * Copies the packets between `startSec` and `endSec`, clamped to the file, into an M4A file.
 *
 * Rejects with `UnreadableMediaError` if the file has no audio in that range. An I/O error passes through unchanged.
 * No failure leaves a partial output.
 */
export async function cutAudio(
  dependencies: MuxDependencies,
  { audioPath, startSec, endSec, outputPath }: CutAudioRequest,
): Promise<void> {
  if (!(startSec < endSec)) {
    throw new RangeError(`startSec must be less than endSec, received ${startSec} and ${endSec}`);
  }
  if (outputPath === audioPath) {
    throw new RangeError(`outputPath must differ from audioPath, received ${outputPath}`);
  }

  const range = { audioPath, startSec: Math.max(startSec, 0), endSec };
  await deleteFileOnFailure(dependencies.files, outputPath, () =>
    readAudioSegment(dependencies.files, range, (segment) => writeMp4(dependencies, [segment], outputPath)),
  );
}
