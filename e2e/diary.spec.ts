import { pressButton } from './support/appActions';
import { chooseOption, openDocument, openSampleSessions, parseCsv, shareFile } from './support/diaryActions';
import { expect, test } from './support/test';

test('the Sessions tab, the Diary screen and the PDF give one summary', async ({ page }) => {
  await openSampleSessions(page);
  const weekSummary = await page.getByRole('heading', { name: /^Noise on/ }).innerText();

  await pressButton(page, 'Noise diary');

  const headline = await page.getByLabel(`in all. ${weekSummary}`).getAttribute('aria-label');
  const documentPage = await openDocument(page, await shareFile(page, 'PDF'));
  await expect(documentPage.locator('.finding')).toHaveText(`${weekSummary}, ${headline!.split('.')[0]}`);
});

test('a session report gives a diary of its counted incidents', async ({ page }) => {
  await openSampleSessions(page);
  await page
    .getByRole('button', { name: / night, / })
    .first()
    .click();
  await expect(page.getByText(/ · Left out$/)).toBeVisible();
  const titles = await page.getByText(/^\d+:\d\d.* · (Music|Barking|Upstairs)$/).allInnerTexts();

  await pressButton(page, 'Share noise diary');
  await chooseOption(page, 'CSV');

  const rows = parseCsv(await shareFile(page, 'CSV'));
  expect(rows).not.toEqual([]);
  expect(rows.map((row) => row['Noise type'])).toEqual(titles.map((title) => title.split(' · ')[1]));
});

test('images and coordinates appear only after the user includes them', async ({ page }) => {
  await openSampleSessions(page);
  await pressButton(page, 'Noise diary');
  expect(String(await shareFile(page, 'PDF'))).not.toMatch(/<img|Location:/);

  await page.getByRole('switch', { name: 'Include pictures' }).click();
  await page.getByRole('switch', { name: 'Include coordinates' }).click();

  expect(String(await shareFile(page, 'PDF'))).toMatch(/Location:.*<img/s);
});

test('an empty date range leads to the latest sessions', async ({ page }) => {
  await openSampleSessions(page);
  await pressButton(page, 'Noise diary');
  await page.getByLabel('To', { exact: true }).fill('2020-01-01');
  await expect(page.getByRole('heading', { name: 'Nothing on these dates' })).toBeVisible();

  await pressButton(page, 'Show the latest');

  await expect(page.getByText('14 sessions')).toBeVisible();
});
