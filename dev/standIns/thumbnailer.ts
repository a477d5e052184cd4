import { BlobSource, CanvasSink, Input, MP4 } from 'mediabunny';
import { THUMBNAIL_SIZE_PX, type Thumbnailer } from '../../src/ports/media';
import type { BlobStore } from './blobStore';
import { encodeJpeg } from './pictures';

export function createThumbnailer(blobs: BlobStore): Thumbnailer {
  return {
    async createVideoThumbnail(videoPath, timeSec, outputPath) {
      const input = new Input({ formats: [MP4], source: new BlobSource(blobs.getBlob(videoPath)) });
      const track = await input.getPrimaryVideoTrack();
      const frame = track && (await new CanvasSink(track).getCanvas(timeSec));
      if (!frame) throw new Error(`${videoPath} has no frame at ${timeSec} s`);
      await blobs.writeBlobs([[outputPath, await encodeJpeg(frame.canvas, THUMBNAIL_SIZE_PX)]]);
    },
    async createPhotoThumbnail(photoPath, outputPath) {
      const photo = await createImageBitmap(blobs.getBlob(photoPath));
      await blobs.writeBlobs([[outputPath, await encodeJpeg(photo, THUMBNAIL_SIZE_PX)]]);
    },
  };
}
