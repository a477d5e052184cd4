import { screen } from '@testing-library/react-native';
import { MAX_PDF_ENTRY_COUNT } from '../../src/core/export/diary/diaryService';
import { createAppPhone, renderApp } from '../harness/renderApp';
import { createSampleNights, type SampleNights } from './sampleNights';
import { storeNights } from './storeNights';

async function renderWithNights(nights: SampleNights) {
  const phone = createAppPhone({ startEpochMs: nights.sessions[0]!.session.endMs });
  await storeNights(phone, nights);
  return renderApp(phone);
}

async function openDiary(nights = createSampleNights(1, 3)) {
  const app = await renderWithNights(nights);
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

  expect(screen.getByText('2 incidents')).toBeOnTheScreen();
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
