import EXPORTED_FILES from '../fixtures/exportFormat1.json';
import {
  createPickedDirectory,
  EXPORT_ROOT,
  getStoredState,
  importIntoEmptyApp,
  listRecordingIds,
  runTransfer,
  zeroFile,
} from './backupHarness';

// The fixture is an export that version 1 wrote, with its media in base64. Never regenerate it.

function createFormat1Export() {
  const directory = createPickedDirectory();
  for (const [path, content] of Object.entries(EXPORTED_FILES)) {
    directory.writeFile(path, Buffer.from(content, /\.(json|txt)$/.test(path) ? 'utf8' : 'base64'));
  }
  return directory;
}

test('imports whole', async () => {
  const { target, outcome } = await importIntoEmptyApp(createFormat1Export());

  expect(outcome).toMatchObject({ omissions: [], damagedManifests: [] });
  expect(target.services.library.store.getState()).toMatchObject({
    tags: [{ name: 'Café' }, { name: 'Dog' }],
    recordings: [
      { id: 'manual', filePath: 'recordings/manual.mov', trigger: 'manual' },
      { id: 'photo', audioPath: 'recordings/photo.m4a', durationSec: 1 },
      { id: 'video', note: 'Again 🐕\n"loud"', tagIds: ['dog'], sessionId: 'night', lat: 51.7 },
    ],
  });
  expect(await target.services.sessions.loadHistory('night')).toEqual([20, 85, 30]);
});

test('leaves out a zeroed video of the right size, although it has no hash', async () => {
  const directory = createFormat1Export();
  zeroFile(directory, `${EXPORT_ROOT}/recordings/video.mp4`);

  const { target, outcome } = await importIntoEmptyApp(directory);

  expect(outcome).toMatchObject({ omissions: [{ reason: 'fileChanged', subject: 'recordings/video.mp4' }] });
  expect(listRecordingIds(target)).toEqual(['manual', 'photo']);
});

test('is extended by a new export, which adds the hashes and copies no file again', async () => {
  const directory = createFormat1Export();
  const { target } = await importIntoEmptyApp(directory);

  expect(await runTransfer(target, 'export', directory)).toMatchObject({
    recordings: { addedCount: 0 },
    repairedCount: 0,
  });

  const manifest = JSON.parse(new TextDecoder().decode(directory.readFile(`${EXPORT_ROOT}/sound-trigger-2.json`)));
  expect(manifest.recordings[0].sha256ByPath['recordings/manual.mov']).toMatch(/^[0-9a-f]{64}$/);
  expect(getStoredState((await importIntoEmptyApp(directory)).target)).toEqual(getStoredState(target));
});
