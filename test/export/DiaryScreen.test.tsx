import { screen } from '@testing-library/react-native';
import { MAX_PDF_ENTRY_COUNT } from '../../src/core/export/diary/diaryDocuments';
import { createAppPhone, getHeaderTitle, renderApp } from '../harness/renderApp';
import type { TestPhoneOptions } from '../harness/testPhone';
import { createSampleNights, type SampleNights } from './sampleNights';
import { storeNights } from './storeNights';

async function renderWithNights(nights: SampleNights, options?: TestPhoneOptions) {
  const phone = createAppPhone({ ...options, startEpochMs: nights.sessions[0]!.session.endMs });
  await storeNights(phone, nights);
  return renderApp(phone);
}

async function openDiary(nights = createSampleNights(1, 3), options?: TestPhoneOptions) {
  const app = await renderWithNights(nights, options);
  await app.press('Settings');
  await app.press('Noise diary');
  return app;
}

test('a selection leaves out incidents that hold none of its recordings', async () => {
  const nights = createSampleNights(1, 3);
  const app = await renderWithNights({ ...nights, recordings: nights.recordings.slice(1) });
  await app.press(/^Library/);
  await app.press('Select');
  await app.press('Select all');

  await app.press('Noise diary');

  expect(screen.getByLabelText('Incidents: 2')).toBeOnTheScreen();
});

test('a failed diary is shared after Try again', async () => {
  const app = await openDiary();
  await app.press('CSV');
  app.phone.files.disk.freeSpaceBytes = 0;
  await app.press('Share CSV');
  app.phone.files.disk.freeSpaceBytes = 1_000_000;

  await app.press('Try again');

  expect(app.phone.shareSheet.shares).toHaveLength(1);
});

test('the share sheet stays closed if the user has left the screen', async () => {
  const app = await openDiary();
  const { pdfRenderer } = app.phone;
  const { renderPdf } = pdfRenderer;
  let finishRendering = () => {};
  pdfRenderer.renderPdf = (...parameters) =>
    new Promise((resolve) => (finishRendering = () => resolve(renderPdf(...parameters))));
  await app.press('Share PDF');

  await app.goBack();
  await app.performAction(finishRendering);

  expect(pdfRenderer.documents).toHaveLength(1);
  expect(app.phone.shareSheet.shares).toEqual([]);
});

test('a diary that is too long for a PDF offers CSV', async () => {
  const app = await openDiary({ ...createSampleNights(1, MAX_PDF_ENTRY_COUNT), recordings: [] });
  expect(screen.getByRole('button', { name: 'Share PDF' })).toBeDisabled();

  await app.press('Use CSV');

  expect(screen.getByRole('button', { name: 'Share CSV' })).toBeEnabled();
});

test('a type limits the diary to its incidents', async () => {
  const app = await openDiary();

  await app.press('Dog next door');

  expect(screen.getByLabelText('Incident: 1')).toBeOnTheScreen();
});

test('a name is stored while it is typed, and is in a PDF after a restart', async () => {
  const app = await openDiary();
  await app.press(/^Names and addresses/);
  await app.enterText('Your name', 'Example Tenant');

  await app.restartApp();

  await app.press('Settings');
  await app.press('Noise diary');
  await app.press('Share PDF');
  expect(app.phone.pdfRenderer.documents[0]!.html).toContain('Example Tenant');
});

describe('Diary and clips', () => {
  async function openArchive() {
    const app = await openDiary();
    await app.press('Diary and clips');
    await app.press('Choose clips');
    await app.press('With picture');
    return app;
  }

  test('opens Upgrade in Lite', async () => {
    const app = await openDiary(createSampleNights(1, 3), { edition: 'lite' });

    await app.press(/^Diary and clips/);

    expect(getHeaderTitle()).toBe('Upgrade');
  });

  test('shows the size before sharing', async () => {
    await openArchive();

    expect(screen.getByLabelText(/^3 clips about 3 MB/)).toBeOnTheScreen();
  });

  test('says how much space is missing', async () => {
    const app = await openArchive();
    app.phone.files.disk.freeSpaceBytes = 20_000_000;

    await app.press('Share ZIP');

    expect(screen.getByText(/^Free up 16 MB/)).toBeOnTheScreen();
  });

  test('names a missing clip and waits for confirmation', async () => {
    const app = await openArchive();
    await app.phone.files.deleteFile('recordings/night-0-clip-1.mp4');
    await app.press('Share ZIP');
    expect(screen.getByText('The ZIP and its diary were made without 2a.')).toBeOnTheScreen();
    expect(app.phone.shareSheet.shares).toEqual([]);

    await app.press('Share anyway');

    expect(app.phone.shareSheet.shares).toHaveLength(1);
  });
});
