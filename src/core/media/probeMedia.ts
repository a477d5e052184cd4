import type { FileTree } from '../../ports/files';
import { readMediaFile } from './readMediaFile';
import { UnreadableMediaError } from './UnreadableMediaError';

/** The size after rotation. */
export interface DisplaySize {
  displayWidthPx: number;
  displayHeightPx: number;
}

export interface MediaInfo {
  /** Where the video ends, or the audio in a file without video. Of a truncated file, only what remains counts. */
  durationSec: number;
  sizeBytes: number;
  hasAudio: boolean;
  video: DisplaySize | null;
}

/** Rejects with `UnreadableMediaError` if the file has no playable track. An I/O error passes through unchanged. */
export function probeMedia(files: FileTree, path: string): Promise<MediaInfo> {
  return readMediaFile(files, path, ({ sizeBytes, video, audio }) => {
    const primaryTrack = video ?? audio;
    if (!primaryTrack) throw new UnreadableMediaError(path, 'the file has no playable track');

    return {
      durationSec: primaryTrack.endSec,
      sizeBytes,
      hasAudio: audio !== null,
      video: video && { displayWidthPx: video.displayWidthPx, displayHeightPx: video.displayHeightPx },
    };
  });
}
