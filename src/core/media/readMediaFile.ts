import { ADTS, CustomSource, Input, MP4, QTFF, WAVE } from 'mediabunny';

import type { FileReader, FileTree } from '../../ports/files';
import { readAudioTrack, readVideoTrack, type AudioTrack, type VideoTrack } from './readTracks';
import { UnreadableMediaError } from './UnreadableMediaError';

export interface MediaFile {
  sizeBytes: number;
  video: VideoTrack | null;
  audio: AudioTrack | null;
}

/** Packets are read in file order, so a larger cache would only hold bytes that are never read again. */
const READ_CACHE_SIZE_BYTES = 512 * 1024;

/**
 * Parses the index of the MOV, MP4, M4A, WAV or AAC file at `path`, and keeps the file open until `callback` settles.
 * Rejects with `UnreadableMediaError` if the bytes cannot be parsed. An I/O error passes through unchanged.
 */
export function readMediaFile<Result>(
  files: FileTree,
  path: string,
  callback: (mediaFile: MediaFile) => Result | Promise<Result>,
): Promise<Result> {
  return parseFile(
    files,
    path,
    (input) => Promise.all([readVideoTrack(input), readAudioTrack(input)]),
    ([video, audio], sizeBytes) => callback({ sizeBytes, video, audio }),
  );
}

/** Like `readMediaFile`, but does not parse the packet tables, which take time in proportion to the duration. */
export function readMediaHeader(files: FileTree, path: string): Promise<{ sizeBytes: number; hasAudio: boolean }> {
  return parseFile(
    files,
    path,
    (input) => input.getTracks(),
    (tracks, sizeBytes) => {
      if (tracks.length === 0) throw new UnreadableMediaError(path, 'the file has no track');
      return { sizeBytes, hasAudio: tracks.some((track) => track.isAudioTrack()) };
    },
  );
}

async function parseFile<Parsed, Result>(
  files: FileTree,
  path: string,
  parseInput: (input: Input) => Promise<Parsed>,
  callback: (parsedMedia: Parsed, sizeBytes: number) => Result | Promise<Result>,
): Promise<Result> {
  const reader = await files.openReader(path);
  const readErrors: unknown[] = [];
  const input = createInput(reader, path, (error) => readErrors.push(error));

  try {
    const parsedMedia = await parseInput(input).catch((cause: unknown) => {
      // mediabunny has no error class for a damaged file, so a parse error is any error that no read caused.
      if (readErrors.length > 0) throw readErrors[0];
      throw new UnreadableMediaError(path, 'the file is not a valid MOV, MP4, M4A, WAV or AAC file', { cause });
    });
    return await callback(parsedMedia, reader.sizeBytes);
  } finally {
    input.dispose();
    await reader.close();
  }
}

function createInput(reader: FileReader, path: string, onReadError: (error: unknown) => void): Input {
  async function readRange(startOffset: number, endOffset: number): Promise<Uint8Array> {
    try {
      const bytes = await reader.readBytes(startOffset, endOffset);
      if (bytes.length < endOffset - startOffset) {
        throw new Error(`Read of range [${startOffset}, ${endOffset}) of ${path} returned only ${bytes.length} bytes`);
      }
      return bytes;
    } catch (error) {
      onReadError(error);
      throw error;
    }
  }

  return new Input({
    formats: [MP4, QTFF, WAVE, ADTS],
    source: new CustomSource({
      getSize: () => reader.sizeBytes,
      read: readRange,
      maxCacheSize: READ_CACHE_SIZE_BYTES,
      prefetchProfile: 'fileSystem',
      // A failed read-ahead needs no handling: mediabunny repeats the read when it needs the bytes.
      handleUnhandledError: () => {},
    }),
  });
}
