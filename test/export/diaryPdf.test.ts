import { MAX_PDF_ENTRY_COUNT, PDF_TIMEOUT_MS } from '../../src/core/export/diary/diaryService';
import { MAX_PICTURE_COUNT, MAX_PICTURE_TOTAL_BYTES } from '../../src/core/export/diary/pdf/loadDocumentAssets';
import { TimeoutError } from '../../src/core/time/timers';
import { createDiaryFile, storeClockChangeNight } from './diaryHarness';
import { createSampleNights } from './sampleNights';
import { storeNights } from './storeNights';
import { launchTestApp, type TestApp } from './testApp';

function launchWithNights(nightCount: number, incidentsPerNight: number, thumbnail?: Uint8Array) {
  return launchTestApp((phone) => storeNights(phone, createSampleNights(nightCount, incidentsPerNight), thumbnail));
}

async function createHtml(app: TestApp, includesCoordinates = false) {
  await createDiaryFile(app, 'pdf', includesCoordinates);
  return app.phone.pdfRenderer.documents.at(-1)!.html;
}

test.each([
  ['GB', 595, 842],
  [null, 595, 842],
  ['US', 612, 792],
  ['CA', 612, 792],
])('in region %s the page is %i by %i pt', async (regionCode, widthPt, heightPt) => {
  const app = await launchTestApp((phone) => phone.storeSession(), { regionalSettings: { regionCode } });

  await createDiaryFile(app, 'pdf');

  expect(app.phone.pdfRenderer.documents[0]?.pageLayout).toMatchObject({ widthPt, heightPt });
});

test('says that levels are not calibrated decibels', async () => {
  expect(await createHtml(await launchWithNights(1, 1))).toContain('They are not calibrated decibels.');
});

test('has one chart for each session', async () => {
  expect((await createHtml(await launchWithNights(3, 1))).match(/<svg/g)).toHaveLength(3);
});

test('lists a session’s gaps', async () => {
  const gaps = [
    {
      startMs: Date.parse('2027-01-08T02:00:00Z'),
      endMs: Date.parse('2027-01-08T02:12:00Z'),
      reason: 'noBuffers' as const,
    },
  ];

  const html = await createHtml(await launchTestApp((phone) => phone.storeSession({ gaps })));

  expect(html).toContain('Not listening: 02:00 – 02:12 (12 min).');
});

test('says why a session stopped early', async () => {
  const html = await createHtml(await launchTestApp((phone) => phone.storeSession({ stopReason: 'storage' })));

  expect(html).toContain('Stopped early. The phone ran out of space.');
});

test('explains an incident that spans a clock change', async () => {
  const html = await createHtml(await launchTestApp(storeClockChangeNight));

  expect(html).toContain('<td>01:50:00</td><td>01:05:00</td><td>UTC+01:00</td><td>15 min</td>');
  expect(html).toContain('The clocks changed: the end time is in UTC+00:00.');
});

test('shows coordinates only on request', async () => {
  const app = await launchTestApp((phone) => phone.storeRecording({ lat: 51.752, lon: -1.258 }));

  expect(await createHtml(app)).not.toContain('51.752');
  expect(await createHtml(app, true)).toContain('Location: 51.75200, -1.25800');
});

test('limits the number of pictures and says so', async () => {
  const html = await createHtml(await launchWithNights(3, 70));

  expect(html.match(/<img/g)).toHaveLength(MAX_PICTURE_COUNT);
  expect(html).toContain('only the loudest entries have a picture');
});

test('limits the total size of pictures', async () => {
  const html = await createHtml(await launchWithNights(1, 3, new Uint8Array(MAX_PICTURE_TOTAL_BYTES / 2 + 1)));

  expect(html.match(/<img/g)).toHaveLength(1);
});

test('goes without a thumbnail that is missing', async () => {
  const app = await launchWithNights(1, 3);
  await app.phone.files.deleteFile('thumbs/night-0-clip-0.jpg');

  expect((await createHtml(app)).match(/<img/g)).toHaveLength(2);
});

test('goes without a chart whose history is damaged, and says so', async () => {
  const app = await launchWithNights(1, 1);
  app.phone.keyValueStore.values.set('history:night-0:0000', 'not hexadecimal');

  expect(await createHtml(app)).toContain('The chart could not be read.');
});

test('rejects a diary over the entry limit', async () => {
  const app = await launchWithNights(1, MAX_PDF_ENTRY_COUNT);

  await expect(createDiaryFile(app, 'pdf')).rejects.toThrow('at most 2000 entries');
});

test('rejects if the renderer never settles', async () => {
  const app = await launchWithNights(1, 1);
  app.services.capture.setFocusedScreen(null);
  app.phone.pdfRenderer.renderPdf = () => new Promise(() => {});
  const result = createDiaryFile(app, 'pdf').catch((error: unknown) => error);

  await app.phone.advanceBy(PDF_TIMEOUT_MS);

  expect(await result).toBeInstanceOf(TimeoutError);
});

test('deletes the previous diary’s file', async () => {
  const app = await launchWithNights(1, 1);
  const { path } = await createDiaryFile(app, 'pdf');

  await createDiaryFile(app, 'pdf');

  expect(app.phone.files.contents.has(path)).toBe(false);
});
