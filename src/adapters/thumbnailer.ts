import { File } from 'expo-file-system';
import { ImageManipulator, type ImageManipulatorContext, type ImageRef, SaveFormat } from 'expo-image-manipulator';
import { createVideoPlayer, type VideoPlayer, type VideoThumbnail } from 'expo-video';
import { decode as decodeJpeg } from 'jpeg-js';
import { Platform } from 'react-native';
import { FRAME_TIME_MARGIN_SEC, PIXEL_GRID_SIZE_PX, THUMBNAIL_SIZE_PX, type Thumbnailer } from '../ports/media';
import { getStoreUri, storeTemporaryFile } from './files/fileStore';

const JPEG_QUALITY = 0.7;
const FRAME_JPEG_QUALITY = 0.95;
/** expo-video emits no event when it fails to create the player item on iOS. */
const SOURCE_LOAD_TIMEOUT_MS = 10_000;

// Each native image and player gets a `release` call, because garbage collection is too rare to bound their memory.
export const thumbnailer: Thumbnailer = {
  async createVideoThumbnail(videoPath, timeSec, outputPath) {
    await writeThumbnail(await extractFrame(videoPath, timeSec, THUMBNAIL_SIZE_PX), outputPath);
  },
  async writeVideoFrame(videoPath, timeSec, outputPath) {
    const frame = await extractFrame(videoPath, timeSec + FRAME_TIME_MARGIN_SEC);
    await storeTemporaryFile(await saveResizedImage(frame, { width: frame.width }, FRAME_JPEG_QUALITY), outputPath);
  },
  async createPhotoThumbnail(photoPath, outputPath) {
    await writeThumbnail(await loadImage(photoPath), outputPath);
  },
  // expo-image-manipulator returns no pixels. expo-image's hashes would leave the image in Android's disk cache.
  async readPixels(imagePath) {
    const size = { width: PIXEL_GRID_SIZE_PX, height: PIXEL_GRID_SIZE_PX };
    const scaledFile = new File(await saveResizedImage(await loadImage(imagePath), size));
    try {
      // Without `useTArray`, jpeg-js needs Node's `Buffer`.
      return decodeJpeg(await scaledFile.bytes(), { useTArray: true }).data;
    } finally {
      scaledFile.delete();
    }
  },
};

async function extractFrame(videoPath: string, timeSec: number, maxSizePx?: number): Promise<VideoThumbnail> {
  // Never play, pause or mute this player: expo-video would set the iOS audio category and stop the microphone.
  const player = createVideoPlayer(getStoreUri(videoPath));
  try {
    // iOS returns no frames before `sourceLoad`. Android reads the file without the player.
    if (Platform.OS === 'ios') await waitForSourceLoad(player, videoPath);
    const options = maxSizePx === undefined ? undefined : { maxWidth: maxSizePx, maxHeight: maxSizePx };
    const [frame] = await player.generateThumbnailsAsync([timeSec], options);
    if (!frame) throw new Error(`${videoPath} has no frame at ${timeSec} s`);
    return frame;
  } finally {
    player.release();
  }
}

/** `sourceLoad` also fires for an unreadable file, whose frame extraction then rejects. */
function waitForSourceLoad(player: VideoPlayer, videoPath: string): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      subscription.remove();
      reject(new Error(`${videoPath} did not load within ${SOURCE_LOAD_TIMEOUT_MS} ms`));
    }, SOURCE_LOAD_TIMEOUT_MS);
    const subscription = player.addListener('sourceLoad', ({ videoSource }) => {
      // A new player can report its initial empty source first.
      if (!videoSource) return;
      subscription.remove();
      clearTimeout(timer);
      resolve();
    });
  });
}

/** Releases `context`. */
async function renderImage(context: ImageManipulatorContext): Promise<ImageRef> {
  try {
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

function loadImage(path: string): Promise<ImageRef> {
  return renderImage(ImageManipulator.manipulate(getStoreUri(path)));
}

/** Resolves with the URI of a temporary JPEG file. Releases `image`. */
async function saveResizedImage(
  image: ImageRef | VideoThumbnail,
  size: { width?: number; height?: number },
  quality = JPEG_QUALITY,
): Promise<string> {
  let resizedImage: ImageRef | undefined;
  try {
    resizedImage = await renderImage(ImageManipulator.manipulate(image).resize(size));
    return (await resizedImage.saveAsync({ format: SaveFormat.JPEG, compress: quality })).uri;
  } finally {
    resizedImage?.release();
    image.release();
  }
}

/** Releases `image`. */
async function writeThumbnail(image: ImageRef | VideoThumbnail, outputPath: string): Promise<void> {
  const size = image.width >= image.height ? { width: THUMBNAIL_SIZE_PX } : { height: THUMBNAIL_SIZE_PX };
  await storeTemporaryFile(await saveResizedImage(image, size), outputPath);
}
