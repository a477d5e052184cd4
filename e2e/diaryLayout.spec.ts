import type { Page } from '@playwright/test';
import type { PersonalDetails } from '../src/core/export/diary/personalDetails';
import type { RegionalSettings } from '../src/ports/device';
import { createDiaryFile } from '../test/export/diaryHarness';
import { createSampleNights, SPECIAL_CHARACTER_NOTES, type SampleNights } from '../test/export/sampleNights';
import { storeNights } from '../test/export/storeNights';
import { launchTestApp } from '../test/export/testApp';
import { createRecording } from '../test/fakes/factories';
import { expect, test } from './support/test';

const TEXT_SAMPLES = ['The bass came through the wall again. ', 'W', 'a\n', '隣の犬が吠えた。', 'Шум всю ночь. ', '🐕'];
const REGIONAL_SETTINGS: Partial<RegionalSettings>[] = [
  { languageTag: 'en-GB', regionCode: 'GB', uses24HourClock: true },
  { languageTag: 'en-US', regionCode: 'US', uses24HourClock: false },
  { languageTag: 'fr-CA', regionCode: 'CA', uses24HourClock: true },
  { languageTag: 'fr-CA', regionCode: 'FR', uses24HourClock: false },
  { languageTag: 'pt-BR', regionCode: 'BR', uses24HourClock: true },
  { languageTag: 'de-DE', regionCode: 'DE', uses24HourClock: false },
  { languageTag: 'ar-EG', regionCode: 'EG', uses24HourClock: false },
];

function createLongTexts(length: number) {
  return TEXT_SAMPLES.map((text) => text.repeat(length).slice(0, length));
}

function assignNotes(nights: SampleNights, notes: string[]) {
  for (const [index, note] of notes.entries()) nights.recordings[index]!.note = note;
  return nights;
}

/** 70 nights over two years and two UTC offsets, with texts of the maximum length. The last incident has 200 clips. */
function createLargeSample() {
  const nights = assignNotes(createSampleNights(70, 6), [...SPECIAL_CHARACTER_NOTES, ...createLongTexts(2000)]);
  const { session } = nights.sessions[0]!;
  const { sessionId, createdAt } = nights.recordings[0]!;
  nights.recordings.push(...Array.from({ length: 199 }, () => createRecording({ sessionId, createdAt })));
  nights.tags[0]!.name = 'W'.repeat(24);
  Object.assign(session, { note: createLongTexts(2000)[2], utcOffsetMinutes: 60, isEstimated: true });
  for (const [index, text] of createLongTexts(200).entries()) {
    Object.assign(session.incidents[index]!, { room: text.slice(0, 20), effect: text });
  }
  return nights;
}

async function openDocument(
  page: Page,
  nights: SampleNights,
  regionalSettings?: Partial<RegionalSettings>,
  personalDetails: Partial<PersonalDetails> = {},
) {
  const app = await launchTestApp((phone) => storeNights(phone, nights), { regionalSettings });
  await app.services.personalDetails.updateDetails(personalDetails);
  await createDiaryFile(app, 'pdf', { includesImages: true });
  await page.setContent(app.phone.pdfRenderer.documents[0]!.html);
}

async function countPrintedPages(page: Page) {
  const pdf = await page.pdf({ preferCSSPageSize: true });
  return pdf.toString('latin1').match(/\/Type \/Page\b/g)?.length;
}

/** The texts that are wider than their column, or that overlap another text of a chart. */
function listCollidingTexts(page: Page) {
  return page.evaluate(() => {
    const wideElements = [...document.querySelectorAll('p, footer')].filter(
      (element) => element.scrollWidth > element.clientWidth + 1,
    );
    const labels = [...document.querySelectorAll('svg text')].map((element) => ({
      element,
      box: element.getBoundingClientRect(),
    }));
    const overlappingLabels = labels.filter(({ box }) =>
      labels.some(
        ({ box: other }) =>
          other !== box &&
          Math.abs(other.y - box.y) < box.height / 2 &&
          other.left < box.right &&
          box.left < other.right,
      ),
    );
    return [...wideElements, ...overlappingLabels.map(({ element }) => element)].map(({ textContent }) => textContent);
  });
}

for (const regionalSettings of REGIONAL_SETTINGS) {
  test(`long texts stay in their columns and pages with ${JSON.stringify(regionalSettings)}`, async ({ page }) => {
    const [authorName, authorAddress, sourceName, sourceAddress, reference] = createLongTexts(200);

    await openDocument(page, createLargeSample(), regionalSettings, {
      authorName,
      authorAddress,
      sourceName,
      sourceAddress,
      reference,
    });

    expect(await listCollidingTexts(page)).toEqual([]);
    expect(await countPrintedPages(page)).toBe(await page.locator('.page').count());
  });
}

for (const regionCode of ['GB', 'US']) {
  test(`page 1 of a month has the start of the table in region ${regionCode}`, async ({ page }) => {
    const nights = { ...createSampleNights(31, 2), recordings: [] };

    await openDocument(
      page,
      nights,
      { regionCode },
      { authorName: 'Example Tenant', authorAddress: '14 Test Lane, Oxford' },
    );

    await expect(page.locator('.page').first().getByRole('table', { name: 'Incidents' })).toBeVisible();
  });
}

test('lists every incident and file of a large diary', async ({ page }) => {
  await openDocument(page, createLargeSample());

  const references = page.locator('[aria-label=Incidents] .row .columns > :first-child');
  expect(new Set(await references.allTextContents()).size).toBe(420);
  await expect(page.locator('.fileName')).toHaveCount(619);
});

test('shows notes with special characters as text', async ({ page }) => {
  await openDocument(page, assignNotes(createSampleNights(1, SPECIAL_CHARACTER_NOTES.length), SPECIAL_CHARACTER_NOTES));

  expect((await page.locator('.note').allInnerTexts()).reverse()).toEqual(SPECIAL_CHARACTER_NOTES);
});

test('shows markup in a type, room, effect, session note or name as text', async ({ page }) => {
  const markup = '<b>&amp;</b>';
  const nights = createSampleNights(1, 1);
  const { session } = nights.sessions[0]!;
  nights.tags[0]!.name = markup;
  session.note = markup;
  Object.assign(session.incidents[0]!, { room: markup, effect: markup });

  await openDocument(page, nights, undefined, { authorName: markup });

  await expect(page.getByText(markup, { exact: true })).toHaveCount(5);
  await expect(page.locator('b')).toHaveCount(0);
});
