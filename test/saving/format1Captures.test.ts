import FIXTURE from '../fixtures/pendingCapturesFormat1.json';
import { findSoundTimesSec, listOrphanPaths } from '../harness/savedMedia';
import { createTestPhone } from '../harness/testPhone';
import { launchSaving, listPendingKeys, SOUND_LEVEL } from './savingHarness';

// The fixture has each distinct state in which a process kill left a capture of version 1, and the recordings that the
// next launch of version 1 made of it. `values` and `files` hold indexes into `contents`. Never regenerate it.

type State = (typeof FIXTURE.states)[number];

function createFormat1Phone({ values, files }: State) {
  const phone = createTestPhone();
  for (const [key, index] of Object.entries(values)) phone.keyValueStore.values.set(key, FIXTURE.contents[index]!);
  for (const [path, index] of Object.entries(files)) {
    phone.files.writeFile(path, Uint8Array.from(Buffer.from(FIXTURE.contents[index]!, 'base64')));
  }
  return phone;
}

test.each(FIXTURE.states)('gives the recording that version 1 would: $name', async (state) => {
  const phone = createFormat1Phone(state);

  const recordings = (await launchSaving(phone)).getRecordings();

  const soundTimesSec = recordings[0] && (await findSoundTimesSec(phone, recordings[0], SOUND_LEVEL));
  expect(recordings.map((row) => ({ ...row, soundTimesSec }))).toMatchObject(state.expectedRecordings);
  expect([listOrphanPaths(phone, recordings), listPendingKeys(phone)]).toEqual([[], []]);
});

test('keeps the sound from the pre-roll on if the system has emptied the cache', async () => {
  const phone = createFormat1Phone(FIXTURE.states.find(({ name }) => /^iOS video.*moveFile/.test(name))!);
  phone.files.contents.delete('cache/Camera/capture-1.mov');

  expect((await launchSaving(phone)).getRecordings()).toMatchObject([{ kind: 'audio', preRollSec: 2 }]);
});
