import { BufferSource, Input, MP4, QTFF } from 'mediabunny';
import { findThumbnailPath, getMediaPaths, getPlaybackPath, type Recording } from '../../src/core/library/recording';
import { WAV_HEADER_SIZE_BYTES } from '../../src/core/media/wav';
import { BUFFER_DURATION_MS, BUFFER_SAMPLE_COUNT } from '../../src/ports/microphone';
import { readPackets } from '../fakes/readPackets';
import { measureLevels } from '../fakes/signals';
import { decodeLevel } from '../fakes/syntheticMedia';
import type { TestPhone } from './testPhone';

function openSavedFile({ files }: TestPhone, path: string) {
  return new Input({ formats: [MP4, QTFF], source: new BufferSource(files.contents.get(path)!) });
}

export async function readSavedPackets(phone: TestPhone, path: string, trackType: 'audio' | 'video') {
  return readPackets((await openSavedFile(phone, path).getTracks()).find(({ type }) => type === trackType) ?? null);
}

/** After rotation. */
export async function readVideoWidthPx(phone: TestPhone, path: string) {
  return (await openSavedFile(phone, path).getPrimaryVideoTrack())?.getDisplayWidth();
}

/** The samples of a 16-bit mono WAV file, in [-1, 1]. */
export function readWavSamples({ files }: TestPhone, path: string) {
  const bytes = Buffer.from(files.readFile(path));
  const dataSizeBytes = bytes.readUint32LE(WAV_HEADER_SIZE_BYTES - 4);
  const pcm = new Int16Array(bytes.buffer, bytes.byteOffset + WAV_HEADER_SIZE_BYTES, dataSizeBytes / 2);
  return new Float32Array(pcm).map((value) => value / 2 ** 15);
}

/** The rounded level of each AAC packet, or of each 100 ms of a WAV file, with its time in the file to 10 ms. */
export async function readSavedLevels(phone: TestPhone, recording: Recording) {
  const path = getPlaybackPath(recording);
  if (path === null) return [];
  if (path.endsWith('.wav')) {
    const samples = readWavSamples(phone, path);
    const buffers = Array.from({ length: samples.length / BUFFER_SAMPLE_COUNT }, (_, index) =>
      samples.subarray(index * BUFFER_SAMPLE_COUNT, (index + 1) * BUFFER_SAMPLE_COUNT),
    );
    return measureLevels(buffers).map((level, index) => ({
      timeSec: (index * BUFFER_DURATION_MS) / 1000,
      level: Math.round(level),
    }));
  }
  return (await readSavedPackets(phone, path, 'audio'))
    .map(({ timestamp, data }) => ({
      timeSec: Math.round(timestamp * 100) / 100,
      level: Math.round(decodeLevel(data)),
    }))
    .filter(({ timeSec }) => timeSec >= 0);
}

/** The times of `readSavedLevels` that have exactly `level`. */
export async function findSoundTimesSec(phone: TestPhone, recording: Recording, level: number) {
  return (await readSavedLevels(phone, recording))
    .filter((entry) => entry.level === level)
    .map(({ timeSec }) => timeSec);
}

export async function listFrameDurationsSec(phone: TestPhone, { filePath }: Recording) {
  return (await readSavedPackets(phone, filePath, 'video')).map(({ duration }) => duration);
}

/** The files that no row in `recordings` refers to. */
export function listOrphanPaths({ files }: TestPhone, recordings: readonly Recording[]) {
  const referencedPaths = new Set(recordings.flatMap((row) => [...getMediaPaths(row), findThumbnailPath(row)]));
  return files.listPaths().filter((path) => !referencedPaths.has(path));
}
