import { BlobSource, CanvasSink, Input, MP4 } from 'mediabunny';
import { PIXEL_GRID_SIZE_PX, THUMBNAIL_SIZE_PX, type Thumbnailer } from '../../src/ports/media';
import type { BlobStore } from './blobStore';
import { encodeJpeg } from './images';

export function createThumbnailer(blobs: BlobStore): Thumbnailer {
  async function writeVideoFrame(
    videoPath: string,
    timeSec: number,
    outputPath: string,
    sizePx?: number,
  ): Promise<void> {
    const input = new Input({ formats: [MP4], source: new BlobSource(blobs.getBlob(videoPath)) });
    const track = await input.getPrimaryVideoTrack();
    const frame = track && (await new CanvasSink(track).getCanvas(timeSec));
    if (!frame) throw new Error(`${videoPath} has no frame at ${timeSec} s`);
    const { canvas } = frame;
    await blobs.writeBlobs([[outputPath, await encodeJpeg(canvas, sizePx ?? Math.max(canvas.width, canvas.height))]]);
  }

  return {
    writeVideoFrame,
    createVideoThumbnail: (videoPath, timeSec, outputPath) =>
      writeVideoFrame(videoPath, timeSec, outputPath, THUMBNAIL_SIZE_PX),
    async createPhotoThumbnail(photoPath, outputPath) {
      const photo = await createImageBitmap(blobs.getBlob(photoPath));
      await blobs.writeBlobs([[outputPath, await encodeJpeg(photo, THUMBNAIL_SIZE_PX)]]);
    },
    async readPixels(imagePath) {
      const sizePx = PIXEL_GRID_SIZE_PX;
      const context = new OffscreenCanvas(sizePx, sizePx).getContext('2d')!;
      context.drawImage(await createImageBitmap(blobs.getBlob(imagePath)), 0, 0, sizePx, sizePx);
      return new Uint8Array(context.getImageData(0, 0, sizePx, sizePx).data);
    },
  };
}
