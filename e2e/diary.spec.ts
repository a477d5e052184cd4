import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import Papa from 'papaparse';
import { createDiaryFile } from '../test/export/diaryHarness';
import { createSampleNights, HOSTILE_NOTES, type SampleNights } from '../test/export/sampleNights';
import { storeNights } from '../test/export/storeNights';
import { launchTestApp } from '../test/export/testApp';
import { createRecording } from '../test/fakes/factories';
import { pressButton } from './support/appActions';
import { openApp } from './support/openApp';
import { expect, test } from './support/test';

const FORTNIGHT_SESSION_COUNT = 14;
const SESSION_ROW_NAME = / (\d+|No) incidents?/;

async function openSessionList(page: Page) {
  await openApp(page, { state: { edition: 'full' }, sampleLibrary: 'fortnight' });
  await page.getByRole('button', { name: 'Library' }).click();
  await page.getByRole('radio', { name: 'Sessions' }).click();
}

/** The preview downloads a shared file, and a PDF as its HTML. */
async function shareDiary(page: Page, format: 'PDF' | 'CSV') {
  await page.getByRole('radio', { name: format }).click();
  const download = page.waitForEvent('download');
  await pressButton(page, `Share ${format}`);
  return readFile(await (await download).path(), 'utf8');
}

async function shareCsvRows(page: Page) {
  return Papa.parse<Record<string, string>>(await shareDiary(page, 'CSV'), { header: true, skipEmptyLines: true }).data;
}

function parseMinutes(durationText: string) {
  return 60 * Number(/(\d+) h/.exec(durationText)?.[1] ?? 0) + Number(/(\d+) min/.exec(durationText)?.[1] ?? 0);
}

/** What the open session report shows. */
async function readReport(page: Page) {
  const listeningText = await page.getByLabel(/^Listening: /).innerText();
  const incidentTexts = await page.getByText(/ · peak \d+$/).allInnerTexts();
  return {
    listenedMinutes: parseMinutes(listeningText),
    peakLevels: incidentTexts.map((text) => Number(/\d+$/.exec(text))),
    recordingCounts: incidentTexts.map((text) =>
      text.includes('no recording') ? 0 : Number(/(\d+) recordings/.exec(text)?.[1] ?? 1),
    ),
  };
}

/** Opens each session of the list in turn. The result is oldest first. */
async function readAllReports(page: Page) {
  const rows = page.getByRole('button', { name: SESSION_ROW_NAME });
  await expect(rows).toHaveCount(FORTNIGHT_SESSION_COUNT);
  const rowNames = await rows.evaluateAll((elements) =>
    elements.sort((a, b) => b.getBoundingClientRect().y - a.getBoundingClientRect().y).map((row) => row.ariaLabel!),
  );
  const reports = [];
  for (const rowName of rowNames) {
    await pressButton(page, rowName);
    reports.push(await readReport(page));
    await page.getByLabel(/back$/i).filter({ visible: true }).click();
  }
  return reports;
}

test.describe('a sample fortnight', () => {
  // Tall enough for the list to render every session.
  test.use({ viewport: { width: 390, height: 2000 } });

  test('gives a diary whose totals match the session reports', async ({ page, context }) => {
    await openSessionList(page);
    const reports = await readAllReports(page);
    const peakLevels = reports.flatMap((report) => report.peakLevels);
    const listenedMinutes = reports.reduce((sum, report) => sum + report.listenedMinutes, 0);

    await pressButton(page, 'Noise diary');
    await page.getByRole('checkbox', { name: '30 days' }).click();
    await expect(page.getByRole('heading', { name: `${peakLevels.length} incidents` })).toBeVisible();

    const incidentRows = (await shareCsvRows(page)).filter((row) => row.Type === 'Incident');
    expect(incidentRows.map((row) => Number(row['Peak level (relative 0-100)']))).toEqual(peakLevels);
    expect(incidentRows.map((row) => row.Files!.match(/\.(mp4|jpg)/g)?.length ?? 0)).toEqual(
      reports.flatMap((report) => report.recordingCounts),
    );

    const documentPage = await context.newPage();
    await documentPage.setContent(await shareDiary(page, 'PDF'));
    const readTotal = (label: string) => documentPage.locator(`dt:text-is("${label}") + dd`).innerText();
    expect(Number(await readTotal('Incidents'))).toBe(peakLevels.length);
    expect(Number(await readTotal('Highest peak'))).toBe(Math.max(...peakLevels));
    expect(Number(await readTotal('Periods listened'))).toBe(FORTNIGHT_SESSION_COUNT);
    // Each report, and the diary, rounds to a whole minute.
    const differenceMinutes = Math.abs(parseMinutes(await readTotal('Time listened')) - listenedMinutes);
    expect(differenceMinutes).toBeLessThanOrEqual(FORTNIGHT_SESSION_COUNT / 2);
  });
});

test('a session report gives a diary of its own incidents', async ({ page }) => {
  await openSessionList(page);
  await page.getByRole('button', { name: SESSION_ROW_NAME }).first().click();
  const { peakLevels } = await readReport(page);

  await pressButton(page, 'Share noise diary');

  expect((await shareCsvRows(page)).map((row) => Number(row['Peak level (relative 0-100)']))).toEqual(peakLevels);
});

test('coordinates appear only after the user includes them', async ({ page }) => {
  await openSessionList(page);
  await pressButton(page, 'Noise diary');
  expect(await shareDiary(page, 'PDF')).not.toContain('Location:');

  await page.getByRole('switch', { name: 'Include coordinates' }).click();

  expect(await shareDiary(page, 'PDF')).toContain('Location:');
});

test('an empty date range leads to the latest sessions', async ({ page }) => {
  await openSessionList(page);
  await pressButton(page, 'Noise diary');
  await page.getByLabel('To', { exact: true }).fill('2020-01-01');
  await expect(page.getByRole('heading', { name: 'Nothing on these dates' })).toBeVisible();

  await pressButton(page, 'Show the latest');

  await expect(page.getByText(`${FORTNIGHT_SESSION_COUNT} sessions`)).toBeVisible();
});

test.describe('the printed document', () => {
  const LONG_NOTES = [
    'The bass came through the wall again. ',
    'W',
    'a\n',
    '隣の犬が吠えた。',
    'Шум всю ночь. ',
    '🐕',
  ].map((text) => text.repeat(2000).slice(0, 2000));

  function assignNotes(nights: SampleNights, notes: string[]) {
    for (const [index, note] of notes.entries()) nights.recordings[index]!.note = note;
    return nights;
  }

  /** 500 incidents with long and hostile notes. The last incident has 200 recordings. */
  function createLargeSample() {
    const nights = assignNotes(createSampleNights(20, 25), [...HOSTILE_NOTES, ...LONG_NOTES]);
    const { sessionId, createdAt } = nights.recordings[0]!;
    nights.recordings.push(...Array.from({ length: 199 }, () => createRecording({ sessionId, createdAt })));
    return nights;
  }

  async function openDocument(page: Page, nights: SampleNights, regionCode = 'GB') {
    const app = await launchTestApp((phone) => storeNights(phone, nights), { regionalSettings: { regionCode } });
    await createDiaryFile(app, 'pdf');
    await page.setContent(app.phone.pdfRenderer.documents[0]!.html);
  }

  async function countPrintedPages(page: Page) {
    const pdf = await page.pdf({ preferCSSPageSize: true });
    return pdf.toString('latin1').match(/\/Type \/Page\b/g)?.length;
  }

  for (const regionCode of ['GB', 'US']) {
    test(`of 3 incidents takes one page in region ${regionCode}`, async ({ page }) => {
      await openDocument(page, createSampleNights(1, 3), regionCode);

      expect(await countPrintedPages(page)).toBe(1);
    });

    test(`of 500 incidents breaks only between its own pages in region ${regionCode}`, async ({ page }) => {
      await openDocument(page, createLargeSample(), regionCode);

      expect(await countPrintedPages(page)).toBe(await page.locator('.page').count());
    });
  }

  test('lists every incident and file of a large diary', async ({ page }) => {
    await openDocument(page, createLargeSample());

    expect(new Set(await page.locator('.reference').allTextContents()).size).toBe(500);
    await expect(page.locator('.files span')).toHaveCount(699);
  });

  test('shows hostile notes as text', async ({ page }) => {
    await openDocument(page, assignNotes(createSampleNights(1, HOSTILE_NOTES.length), HOSTILE_NOTES));

    expect((await page.locator('.note').allInnerTexts()).reverse()).toEqual(HOSTILE_NOTES);
  });
});
