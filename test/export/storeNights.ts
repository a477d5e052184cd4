import { findThumbnailPath, recordingTable } from '../../src/core/library/recording';
import type { TestPhone } from '../harness/testPhone';
import type { SampleNights } from './sampleNights';

/** Stores `nights` before launch. Unlike `storeRecording` it encodes no video, so it suits thousands of rows. */
export async function storeNights(phone: TestPhone, nights: SampleNights, thumbnail: Uint8Array = Uint8Array.of(1)) {
  for (const tag of nights.tags) await phone.storeTag(tag);
  for (const { session, history } of nights.sessions) await phone.storeSession(session, history);
  for (const recording of nights.recordings) {
    const thumbnailPath = findThumbnailPath(recording);
    phone.files.writeFile(recording.filePath, new TextEncoder().encode(recording.id));
    if (thumbnailPath !== null) phone.files.writeFile(thumbnailPath, thumbnail);
  }
  await phone.keyValueStore.writeBatch(nights.recordings.map(recordingTable.createPut));
}
