/** Length of a thumbnail's longer side. */
export const THUMBNAIL_SIZE_PX = 360;
/** Side of the square that `readPixels` scales an image to. */
export const PIXEL_GRID_SIZE_PX = 32;
/** Added to a frame's presentation time, so that a decoder's rounding does not select the frame before it. */
export const FRAME_TIME_MARGIN_SEC = 0.0005;

/** Writes JPEG thumbnails, replacing `outputPath`. Paths are `FileStore` paths. Safe while the microphone runs. */
export interface Thumbnailer {
  createVideoThumbnail(videoPath: string, timeSec: number, outputPath: string): Promise<void>;
  /** Writes the frame whose presentation time is `timeSec`, at full size. */
  writeVideoFrame(videoPath: string, timeSec: number, outputPath: string): Promise<void>;
  createPhotoThumbnail(photoPath: string, outputPath: string): Promise<void>;
  /** Resolves with the image's RGBA bytes at `PIXEL_GRID_SIZE_PX`. Rejects if it cannot be decoded. */
  readPixels(imagePath: string): Promise<Uint8Array>;
}

export interface SharedFile {
  /** A `FileStore` path. */
  path: string;
  /** The name that the recipient sees. Its extension gives the type: mp4, mov, m4a, wav, jpg, pdf, csv or zip. */
  fileName: string;
}

export interface ShareSheet {
  /** False on iOS, where a copy is a clone that shares the original's blocks. */
  readonly needsSpaceForCopies: boolean;
  /**
   * Copies `files` under their `fileName`, reporting each copy, then opens the system's share sheet. Resolves when the
   * sheet closes, also if the user cancels. The originals are not needed after that. A file that is already in
   * `SHARE_DIRECTORY` under its `fileName` is shared without a copy.
   */
  shareFiles(files: readonly SharedFile[], onProgress: (copiedCount: number) => void): Promise<void>;
}

/** The `FileStore` directory that holds the share sheet's copies, without subdirectories. The caller empties it. */
export const SHARE_DIRECTORY = 'cache/share';

export interface PhotoLibrary {
  /** Adds the video or photo at a `FileStore` path. Needs the `photos` permission. */
  saveFile(path: string): Promise<void>;
}

/** In points (1/72 inch). */
export interface PageLayout {
  widthPt: number;
  heightPt: number;
  marginPt: number;
}

export interface PdfRenderer {
  /** Renders self-contained `html`, whose `@page` rule states the same layout, replacing a `FileStore` path. */
  renderPdf(html: string, pageLayout: PageLayout, outputPath: string): Promise<void>;
}

/** `fraction` is from 0 to 1. */
export type FractionListener = (fraction: number) => void;

export interface TaskOptions {
  signal: AbortSignal;
  onProgress: FractionListener;
}

export interface ZipWriter {
  /**
   * Writes `entries`, uncompressed and without directories, to a `FileStore` path. Calls must not overlap. It copies
   * the entries first, which takes space if `ShareSheet.needsSpaceForCopies`. Rejects on an I/O error, and within one
   * entry of an abort. Nothing that it wrote remains after a rejection, or after the launch that follows a kill.
   */
  writeZip(entries: readonly SharedFile[], outputPath: string, options: TaskOptions): Promise<void>;
}
