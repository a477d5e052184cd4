import { BufferSource, Input, MP4, QTFF } from 'mediabunny';
import type { Recording } from '../../src/core/library/recording';
import { readPackets } from '../fakes/readPackets';
import { decodeLevel } from '../fakes/syntheticMedia';
import type { TestPhone } from './testPhone';

async function readSavedPackets({ files }: TestPhone, path: string, trackType: 'audio' | 'video') {
  const input = new Input({ formats: [MP4, QTFF], source: new BufferSource(files.contents.get(path)!) });
  return readPackets((await input.getTracks()).find(({ type }) => type === trackType) ?? null);
}

/** The time in the saved file, to 10 ms, of each audio packet that holds exactly `level`. */
export async function findSoundTimesSec(phone: TestPhone, { kind, filePath, audioPath }: Recording, level: number) {
  const path = kind === 'video' ? filePath : audioPath;
  if (path === null) return [];
  return (await readSavedPackets(phone, path, 'audio'))
    .filter(({ data }) => decodeLevel(data) === level)
    .map(({ timestamp }) => Math.round(timestamp * 100) / 100)
    .filter((timeSec) => timeSec >= 0);
}

export async function listFrameDurationsSec(phone: TestPhone, { filePath }: Recording) {
  return (await readSavedPackets(phone, filePath, 'video')).map(({ duration }) => duration);
}

/** The files that no row in `recordings` refers to. */
export function listOrphanPaths({ files }: TestPhone, recordings: readonly Recording[]) {
  const referencedPaths = new Set(recordings.flatMap((row) => [row.filePath, row.thumbnailPath, row.audioPath]));
  return files.listPaths().filter((path) => !referencedPaths.has(path));
}
