import { recordingTable } from '../../src/core/library/recording';
import type { TestPhone } from '../harness/testPhone';
import type { SampleNights } from './sampleNights';

/** Stores `nights` before launch. Unlike `storeRecording` it encodes no video, so it suits thousands of rows. */
export async function storeNights(phone: TestPhone, nights: SampleNights, thumbnail: Uint8Array = Uint8Array.of(1)) {
  for (const tag of nights.tags) await phone.storeTag(tag);
  for (const { session, history } of nights.sessions) await phone.storeSession(session, history);
  for (const { id, fileUri, thumbUri } of nights.recordings) {
    phone.files.writeFile(fileUri, new TextEncoder().encode(id));
    if (thumbUri !== null) phone.files.writeFile(thumbUri, thumbnail);
  }
  await phone.keyValueStore.writeBatch(nights.recordings.map(recordingTable.createPut));
}
