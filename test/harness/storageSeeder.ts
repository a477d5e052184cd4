import { WaveFile } from 'wavefile';
import { findThumbnailPath, getMediaPaths, recordingTable, type Recording } from '../../src/core/library/recording';
import { tagTable, type Tag } from '../../src/core/library/tag';
import { createHistoryPuts } from '../../src/core/sessions/levelHistory';
import { sessionTable, type Session } from '../../src/core/sessions/session';
import { createRecording, createSession, createTag } from '../fakes/factories';
import { createSyntheticPhoto } from '../fakes/fakeCamera';
import { NOISE_FLOOR_LEVEL } from '../fakes/fakeAcousticScene';
import type { MemoryFileStore } from '../fakes/memoryFileStore';
import type { MemoryKeyValueStore } from '../fakes/memoryKeyValueStore';
import { createSyntheticAudio, createSyntheticVideo } from '../fakes/syntheticMedia';

const WAV_SAMPLE_RATE_HZ = 16_000;

function createSilentWav(durationSec: number) {
  const wav = new WaveFile();
  wav.fromScratch(1, WAV_SAMPLE_RATE_HZ, '16', new Int16Array(durationSec * WAV_SAMPLE_RATE_HZ));
  return wav.toBuffer();
}

function createMediaBytes(recording: Recording, path: string, serialNumber: number) {
  const durationSec = recording.durationSec ?? 1;
  if (recording.kind === 'video') {
    const isPortrait = recording.orientation === 'portrait';
    return createSyntheticVideo({ durationSec, container: 'mp4', isPortrait, frameRate: 1 });
  }
  if (path.endsWith('.jpg')) return createSyntheticPhoto(serialNumber);
  if (path.endsWith('.wav')) return createSilentWav(durationSec);
  return createSyntheticAudio(Array(Math.ceil(durationSec * 10)).fill(NOISE_FLOOR_LEVEL));
}

/** Writes what an earlier run of the app would have left. Call its functions before launch. */
export function createStorageSeeder(files: MemoryFileStore, keyValueStore: MemoryKeyValueStore) {
  /** Resolves with the size of the media and its sound. */
  async function writeFiles(recording: Recording) {
    const thumbnailPath = findThumbnailPath(recording);
    let sizeBytes = 0;
    for (const path of getMediaPaths(recording)) {
      const bytes = await createMediaBytes(recording, path, files.contents.size);
      files.writeFile(path, bytes);
      sizeBytes += bytes.length;
    }
    if (thumbnailPath !== null) files.writeFile(thumbnailPath, createSyntheticPhoto());
    return sizeBytes;
  }

  return {
    /** `sizeBytes` defaults to the real size of the files. */
    async storeRecording(overrides: Partial<Recording> = {}) {
      const recording = createRecording(overrides);
      const sizeBytes = await writeFiles(recording);
      recording.sizeBytes = overrides.sizeBytes ?? sizeBytes;
      await keyValueStore.writeBatch([recordingTable.createPut(recording)]);
      return recording;
    },
    async storeTag(overrides: Partial<Tag> = {}) {
      const tag = createTag(overrides);
      await keyValueStore.writeBatch([tagTable.createPut(tag)]);
      return tag;
    },
    /** `history` has one meter level for each second. */
    async storeSession(overrides: Partial<Session> = {}, history: readonly number[] = []) {
      const session = createSession(overrides);
      await keyValueStore.writeBatch([sessionTable.createPut(session), ...createHistoryPuts(session.id, history, 0)]);
      return session;
    },
  };
}
