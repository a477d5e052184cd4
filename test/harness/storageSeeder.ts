import { recordingTable, type Recording } from '../../src/core/library/recording';
import { tagTable, type Tag } from '../../src/core/library/tag';
import { createHistoryPuts } from '../../src/core/sessions/levelHistory';
import { sessionTable, type Session } from '../../src/core/sessions/session';
import { createRecording, createSession, createTag } from '../fakes/factories';
import { createSyntheticPhoto } from '../fakes/fakeCamera';
import { NOISE_FLOOR_LEVEL } from '../fakes/fakeRoom';
import type { MemoryFileStore } from '../fakes/memoryFileStore';
import type { MemoryKeyValueStore } from '../fakes/memoryKeyValueStore';
import { createSyntheticAudio, createSyntheticVideo } from '../fakes/syntheticMedia';

/** Writes what an earlier run of the app would have left. Call its functions before launch. */
export function createStorageSeeder(files: MemoryFileStore, keyValueStore: MemoryKeyValueStore) {
  /** Resolves with the size of the media and its sound. */
  async function writeFiles({
    kind,
    fileUri,
    thumbUri,
    audioUri,
    durationSec,
    audioDurationSec,
    orientation,
  }: Recording) {
    const media =
      kind === 'photo'
        ? createSyntheticPhoto(files.contents.size)
        : await createSyntheticVideo({
            durationSec: durationSec ?? 1,
            container: 'mp4',
            isPortrait: orientation === 'portrait',
            frameRate: 1,
          });
    files.writeFile(fileUri, media);
    if (thumbUri !== null) files.writeFile(thumbUri, createSyntheticPhoto());
    if (audioUri === null) return media.length;

    const audio = await createSyntheticAudio(Array(Math.ceil((audioDurationSec ?? 1) * 10)).fill(NOISE_FLOOR_LEVEL));
    files.writeFile(audioUri, audio);
    return media.length + audio.length;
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
