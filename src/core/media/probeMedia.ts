import type { FileReader } from '../../ports/files';
import { readFile } from '../storage/fileAccess';
import type { MediaDependencies } from './mediaDependencies';
import { readIndex } from './mp4/readIndex';
import { parseTrack } from './mp4/readTrack';
import { getEndSec, type Track } from './mp4/track';
import { readWavHeader } from './readWavHeader';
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

function getDisplaySize({ matrix, widthPx, heightPx }: Track): DisplaySize {
  const isTransposed = Math.abs(matrix[1]!) > Math.abs(matrix[0]!);
  return isTransposed
    ? { displayWidthPx: heightPx, displayHeightPx: widthPx }
    : { displayWidthPx: widthPx, displayHeightPx: heightPx };
}

async function probeMp4(dependencies: MediaDependencies, path: string): Promise<MediaInfo> {
  const index = await readIndex(dependencies, path);
  const video = await parseTrack(index, 'video', dependencies.yielder);
  const audio = await parseTrack(index, 'audio', dependencies.yielder).catch((error: unknown) => {
    // A video with a damaged audio track is still playable.
    if (video) return null;
    throw error;
  });
  const primaryTrack = video ?? audio;
  if (!primaryTrack) throw new UnreadableMediaError(path, 'the file has no playable track');

  return {
    durationSec: getEndSec(primaryTrack),
    sizeBytes: index.fileSizeBytes,
    hasAudio: audio !== null,
    video: video && getDisplaySize(video),
  };
}

/** Resolves with `null` if the file is not a WAV file. */
async function probeWav(reader: FileReader, path: string): Promise<MediaInfo | null> {
  const header = await readWavHeader(reader, path);
  if (!header) return null;
  const dataSizeBytes = Math.min(header.dataSizeBytes, reader.sizeBytes - header.dataOffset);
  const durationSec = Math.floor(dataSizeBytes / header.frameSizeBytes) / header.sampleRateHz;
  if (durationSec === 0 || !Number.isFinite(durationSec)) {
    throw new UnreadableMediaError(path, 'the file has no samples');
  }
  return { durationSec, sizeBytes: reader.sizeBytes, hasAudio: true, video: null };
}

/**
 * Reads a MOV, MP4, M4A or WAV file. Rejects with `UnreadableMediaError` if it has no playable track. An I/O error
 * passes through unchanged.
 */
export async function probeMedia(dependencies: MediaDependencies, path: string): Promise<MediaInfo> {
  const wavInfo = await readFile(dependencies.files, path, (reader) => probeWav(reader, path));
  return wavInfo ?? probeMp4(dependencies, path);
}
