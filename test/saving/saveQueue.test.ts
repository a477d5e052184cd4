import { encodeLevels } from '../../src/core/audio/levelEncoding';
import { UNFINALIZED_MEDIA } from '../fakes/fakeHardware';
import { createSyntheticAudio } from '../fakes/syntheticMedia';
import { readMediaFixture } from '../fixtures/media/mediaFixtures';
import { findSoundTimesSec, listOrphanPaths } from '../harness/savedMedia';
import { createVideo, launchSaving, LEVELS, listPendingKeys, SOUND_LEVEL, SOUND_TIMES_SEC } from './savingHarness';

type RecordParameters = Parameters<Awaited<ReturnType<typeof launchSaving>>['recordCapture']>;

async function saveOneCapture(...parameters: RecordParameters) {
  const app = await launchSaving();
  await (await app.recordCapture(...parameters)).saveCapture();
  return app;
}

describe.each(['video', 'photo', 'audio'] as const)('a saved %s', (kind) => {
  test('has its sound at the time that it happened', async () => {
    const { phone, getRecordings } = await saveOneCapture(kind);

    expect(await findSoundTimesSec(phone, getRecordings()[0]!, SOUND_LEVEL)).toEqual(SOUND_TIMES_SEC);
  });

  test('has one row, with its duration, peaks and envelope', async () => {
    const { getRecordings } = await saveOneCapture(kind);

    expect(getRecordings()).toMatchObject([
      { kind, durationSec: 3, preRollSec: 1, peakLevel: 80, peakAboveBackgroundDb: 40, envelope: encodeLevels(LEVELS) },
    ]);
  });

  test('leaves no input and no entry', async () => {
    const { phone, getRecordings } = await saveOneCapture(kind);

    expect([listOrphanPaths(phone, getRecordings()), listPendingKeys(phone)]).toEqual([[], []]);
  });
});

test.each(['photo', 'audio'] as const)('a %s is saved on a full disk, because no file is copied', async (kind) => {
  const app = await launchSaving();
  const capture = await app.recordCapture(kind);
  app.phone.files.disk.freeSpaceBytes = 0;

  expect(await capture.saveCapture()).toMatchObject({ status: 'saved' });
});

test('the store lists a capture from its start until it has a row', async () => {
  const app = await launchSaving();
  const states: string[][] = [];
  app.saveQueue.store.subscribe(() => states.push([...app.getStatuses(), ...app.getRecordings().map(({ id }) => id)]));

  await (await app.recordCapture('audio')).saveCapture();

  expect(states).toEqual([['capturing'], ['saving'], ['capture']]);
});

test('a location fix after the save does not bring the entry back', async () => {
  const app = await launchSaving();
  const { writer, saveCapture } = await app.recordCapture('audio');
  await saveCapture();

  writer.setLocation({ lat: 1, lon: 2, accuracyM: null });
  await app.phone.advanceBy(0);

  expect(listPendingKeys(app.phone)).toEqual([]);
});

describe('the journal becomes an audio recording', () => {
  test.each([
    ['an unplayable video', 'video', UNFINALIZED_MEDIA],
    ['an empty photo', 'photo', new Uint8Array()],
  ] as const)('in place of %s', async (_name, kind, camera) => {
    const { phone, getRecordings } = await saveOneCapture(kind, { camera });

    expect(getRecordings()).toMatchObject([{ kind: 'audio', durationSec: 3 }]);
    expect(phone.files.listPaths()).toEqual(['recordings/capture.wav']);
  });

  test('beside a video whose recorder file is unreadable', async () => {
    const { getRecordings } = await saveOneCapture('video', { recorder: UNFINALIZED_MEDIA });

    expect(getRecordings()).toMatchObject([
      { kind: 'video', isSilent: true },
      { kind: 'audio', durationSec: 3 },
    ]);
  });

  test('beside a video whose recorder file is 0.6 s too short', async () => {
    const { getRecordings } = await saveOneCapture('video', { recorder: await createSyntheticAudio(LEVELS.slice(6)) });

    expect(getRecordings()).toMatchObject([{ kind: 'video' }, { kind: 'audio', durationSec: 3 }]);
  });
});

describe("a row's orientation", () => {
  test.each([
    ['landscapeLeft', 'portrait', false],
    ['landscapeRight', 'landscapeRight', false],
    ['portrait', 'landscapeLeft', true],
  ] as const)(
    'is %s for a video that started as %s, if isPortrait is %s',
    async (expected, orientation, isPortrait) => {
      const app = await saveOneCapture('video', { camera: await createVideo(1.6, isPortrait) }, { orientation });

      expect(app.getRecordings()).toMatchObject([{ orientation: expected }]);
    },
  );

  test.each([
    ['landscapeLeft', 'landscape.jpg', 'portrait'],
    ['portrait', 'rotated.jpg', 'landscapeLeft'],
  ] as const)('is %s for the photo %s that started as %s', async (expected, fileName, orientation) => {
    const app = await saveOneCapture('photo', { camera: readMediaFixture(fileName) }, { orientation });

    expect(app.getRecordings()).toMatchObject([{ orientation: expected }]);
  });
});
