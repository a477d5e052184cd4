import { createHash } from 'node:crypto';
import type { Page } from '@playwright/test';
import { unzipSync } from 'fflate';
import { pressButton } from './support/appActions';
import { clickControl } from './support/clickControl';
import { chooseOption, openDocument, openSampleSessions, parseCsv, shareFile } from './support/diaryActions';
import { expect, test } from './support/test';

async function openArchiveScreen(page: Page, typeName = 'All types') {
  await openSampleSessions(page);
  await pressButton(page, 'Noise diary');
  await clickControl(page.getByRole('checkbox', { name: typeName }));
  await chooseOption(page, 'Diary and clips');
  await pressButton(page, 'Choose clips');
}

async function shareArchive(page: Page) {
  const { SHA256SUMS: checksumBytes, ...files } = unzipSync(await shareFile(page, 'ZIP'));
  const fileNames = Object.keys(files);
  const findBytes = (extension: string) => files[fileNames.find((fileName) => fileName.endsWith(extension))!]!;
  return {
    files,
    checksumText: Buffer.from(checksumBytes!).toString(),
    clipNames: fileNames.filter((fileName) => !fileName.startsWith('Noise-diary')).sort(),
    csvRows: parseCsv(findBytes('.csv')),
    documentPage: await openDocument(page, findBytes('.pdf')),
  };
}

/** `4a–4c` gives `4a`, `4b` and `4c`. */
function expandLabels(text: string): string[] {
  const range = /^(\d+)([a-z])–\1([a-z])$/.exec(text);
  if (!range) return text === '–' ? [] : [text];
  const [, reference, firstLetter, lastLetter] = range;
  const letters = [...'abcdefghijklmnopqrstuvwxyz'].filter((letter) => letter >= firstLetter! && letter <= lastLetter!);
  return letters.map((letter) => reference + letter);
}

/** For each row of the table, the labels in its last column. */
async function readClipLabels(documentPage: Page, tableName: RegExp) {
  const cells = documentPage.getByRole('table', { name: tableName }).locator('.row .columns > :last-child');
  return (await cells.allInnerTexts()).map((text) => text.split(', ').flatMap(expandLabels));
}

function getLabels(clipNames: string[]) {
  return new Set(clipNames.map((clipName) => clipName.split('_')[0]));
}

test('by default it holds the sound of the one clip that the table names for each incident', async ({ page }) => {
  await openArchiveScreen(page);

  const { clipNames, documentPage } = await shareArchive(page);

  const labelsByRow = await readClipLabels(documentPage, /Incidents/);
  expect(Math.max(...labelsByRow.map((labels) => labels.length))).toBe(1);
  expect(getLabels(clipNames)).toEqual(new Set(labelsByRow.flat()));
  expect(new Set(clipNames.map((clipName) => clipName.split('.')[1]))).toEqual(new Set(['wav', 'm4a']));
  await expect(page.getByText(`${clipNames.length} clips`)).toBeVisible();
});

test('with all clips and images, the table, the file list, the CSV and SHA256SUMS name the same files', async ({
  page,
}) => {
  await openArchiveScreen(page);
  await chooseOption(page, 'All clips');
  await chooseOption(page, 'With picture');

  const { checksumText, clipNames, csvRows, documentPage, files } = await shareArchive(page);

  expect(clipNames).toContainEqual(expect.stringMatching(/\.mp4$/));
  expect(new Set((await readClipLabels(documentPage, /Incidents|Other recordings/)).flat())).toEqual(
    getLabels(clipNames),
  );
  expect((await documentPage.locator('.fileName').allInnerTexts()).sort()).toEqual(clipNames);
  expect(csvRows.flatMap((row) => row.Files!.split(', ').filter(Boolean)).sort()).toEqual(clipNames);
  const expectedLines = Object.entries(files).map(
    ([fileName, bytes]) => `${createHash('sha256').update(bytes).digest('hex')}  ${fileName}\n`,
  );
  expect(checksumText).toBe(expectedLines.join(''));
});

test('a diary of one type holds only the clips of that type', async ({ page }) => {
  await openArchiveScreen(page, 'Music');
  await chooseOption(page, 'All clips');

  const { clipNames, csvRows } = await shareArchive(page);

  expect(new Set(csvRows.map((row) => row['Noise type']))).toEqual(new Set(['Music']));
  expect(clipNames).toEqual(csvRows.flatMap((row) => row.Files!.split(', ')).sort());
});

test('Cancel returns to the list and leaves no file', async ({ page }) => {
  await openArchiveScreen(page);
  await page.evaluate(() => window.preview.store.setState({ storageFault: 'slowFiles' }));
  const listSharedFiles = () => page.evaluate(() => window.preview.files.listFileNames('cache/share'));
  await pressButton(page, 'Share ZIP');
  await expect.poll(listSharedFiles).not.toEqual([]);

  await pressButton(page, 'Cancel');

  await page.evaluate(() => window.preview.store.setState({ storageFault: 'none' }));
  await expect(page.getByRole('button', { name: 'Share ZIP' })).toBeVisible();
  expect(await listSharedFiles()).toEqual([]);
});
