import { createExport, runTransfer } from './backupHarness';
import type { TestApp } from './testApp';

const PRIVATE_TEXT = 'Shouting at no. 12';

function createPrivateExport() {
  return createExport(async (phone) => {
    await phone.storeSession({ id: 'night', note: PRIVATE_TEXT });
    await phone.storeRecording({ id: 'video', note: PRIVATE_TEXT });
  });
}

function listPrivateKeys({ phone }: TestApp) {
  return [...phone.keyValueStore.values].filter(([, value]) => value.includes(PRIVATE_TEXT)).map(([key]) => key);
}

async function relaunchApp({ phone }: TestApp): Promise<TestApp> {
  return { phone, services: await phone.launchApp() };
}

function truncateRow({ phone }: TestApp, key: string) {
  const { values } = phone.keyValueStore;
  values.set(key, values.get(key)!.slice(0, -1));
}

function deleteVideo({ services }: TestApp) {
  return services.recordings.deleteRecordings([services.library.getRecording('video')!], () => {});
}

test('deleting a recording deletes its damaged row', async () => {
  const { source } = await createPrivateExport();
  truncateRow(source, 'recording:video');
  const app = await relaunchApp(source);

  await deleteVideo(app);

  expect(listPrivateKeys(app)).toEqual(['session:night']);
});

test('deleting a recording deletes the row that was kept while its file was missing', async () => {
  const { source, directory } = await createPrivateExport();
  await source.phone.files.deleteFile('recordings/video.mp4');
  const app = await relaunchApp(source);
  await runTransfer(app, 'import', directory);

  await deleteVideo(app);

  expect(listPrivateKeys(app)).toEqual(['session:night']);
});

test('deleting a session deletes its damaged row', async () => {
  const { source, directory } = await createPrivateExport();
  truncateRow(source, 'session:night');
  const app = await relaunchApp(source);
  await runTransfer(app, 'import', directory);

  await app.services.sessions.deleteSession('night');

  expect(listPrivateKeys(app)).toEqual(['recording:video']);
});

test('editing the personal details deletes their damaged row', async () => {
  const { source } = await createExport();
  await source.services.personalDetails.updateDetails({ sourceAddress: PRIVATE_TEXT });
  truncateRow(source, 'personalDetails:user');
  const app = await relaunchApp(source);

  await app.services.personalDetails.updateDetails({ sourceAddress: '' });

  expect(listPrivateKeys(app)).toEqual([]);
});
