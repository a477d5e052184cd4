import { openOnlyRecording, pressButton, waitForIdle } from './support/appActions';
import { openFreshInstall, reloadApp } from './support/openApp';
import { expect, test } from './support/test';

const NOTE = 'Barn owl, heading for the shed.';

test('goes from the first run to a tagged, annotated, mapped and deleted recording', async ({ page }) => {
  await test.step('finish the introduction', async () => {
    await openFreshInstall(page);
    await pressButton(page, 'Continue');
    await expect(page.getByLabel('Page 2 of 3')).toBeVisible();
    await pressButton(page, 'Continue');
    await pressButton(page, 'Done');
  });

  await test.step('record', async () => {
    await pressButton(page, 'Record');
    await expect(page.getByText(/^Recording \d/)).toBeVisible();
    await pressButton(page, 'Stop');
    await waitForIdle(page);
    await openOnlyRecording(page);
  });

  await test.step('add a note and a tag', async () => {
    await page.getByRole('textbox', { name: 'Note' }).fill(NOTE);
    await pressButton(page, 'New tag');
    await page.getByRole('textbox', { name: 'Name' }).fill('Garden');
    await pressButton(page, 'Save tag');
    await expect(page.getByRole('checkbox', { name: 'Garden' })).toBeChecked();
  });

  await test.step('find both after a reload', async () => {
    await reloadApp(page);
    await openOnlyRecording(page);
    await expect(page.getByRole('checkbox', { name: 'Garden' })).toBeChecked();
    await expect(page.getByRole('textbox', { name: 'Note' })).toHaveValue(NOTE);
  });

  await test.step('open the recording from its pin', async () => {
    await pressButton(page, 'Show on map');
    await pressButton(page, 'Pin, 1 recording');
    await pressButton(page, /Manual/);
  });

  await test.step('delete the recording and its files', async () => {
    await pressButton(page, 'Delete');
    await pressButton(page.getByRole('alertdialog'), 'Delete');
    await expect(page.getByText('No recordings yet — arm the trigger or tap Record.')).toBeVisible();
    expect(await page.evaluate(() => window.preview.files.listFileNames('recordings'))).toEqual([]);
    expect(await page.evaluate(() => window.preview.files.listFileNames('thumbs'))).toEqual([]);
  });
});
