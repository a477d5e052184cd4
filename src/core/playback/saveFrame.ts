import type { Adapters } from '../../ports/adapters';
import { PENDING_DIRECTORY } from '../storage/paths';

/** Adds the frame of `videoPath` at `timeSec` to the photo library, at full size. Needs the `photos` permission. */
export async function saveFrame(
  { files, thumbnailer, photoLibrary, createId }: Pick<Adapters, 'files' | 'thumbnailer' | 'photoLibrary' | 'createId'>,
  videoPath: string,
  timeSec: number,
): Promise<void> {
  const imagePath = `${PENDING_DIRECTORY}/${createId()}.frame.jpg`;
  try {
    await thumbnailer.writeVideoFrame(videoPath, timeSec, imagePath);
    await photoLibrary.saveFile(imagePath);
  } finally {
    await files.deleteFile(imagePath);
  }
}
