import type { Page } from '@playwright/test';
import type { PreviewSetup } from '../dev/previewControls';
import { pressButton } from './support/appActions';
import { openApp, reloadApp } from './support/openApp';
import { expect, test } from './support/test';

function expectHeading(page: Page, name: string) {
  return expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
}

async function navigateToBackup(page: Page) {
  await pressButton(page, 'Settings');
  await pressButton(page, 'Export and import');
}

async function openBackup(page: Page, setup: PreviewSetup) {
  await openApp(page, setup);
  await navigateToBackup(page);
}

/** The stored rows, and a digest of each media file. */
function readStoredLibrary(page: Page) {
  return page.evaluate(async () => {
    const { files, keyValueStore } = window.preview;
    const content: Record<string, string> = {};
    for (const prefix of ['recording:', 'tag:', 'session:', 'history:']) {
      for (const { key, value } of await keyValueStore.listEntries(prefix, '', 10_000)) {
        content[key] = prefix === 'history:' ? value : JSON.parse(value);
      }
    }
    for (const directory of ['recordings', 'thumbs']) {
      for (const name of await files.listFileNames(directory)) {
        const reader = await files.openReader(`${directory}/${name}`);
        const digest = await crypto.subtle.digest(
          'SHA-256',
          new Uint8Array(await reader.readBytes(0, reader.sizeBytes)),
        );
        content[`${directory}/${name}`] = new Uint8Array(digest).join();
      }
    }
    return content;
  });
}

/** Exports the sample fortnight, and resolves with what the exporting app had stored. */
async function exportFortnight(page: Page) {
  await openBackup(page, { state: { edition: 'full' }, sampleLibrary: 'fortnight' });
  await pressButton(page, 'Export library');
  await expectHeading(page, 'Library exported');
  return readStoredLibrary(page);
}

async function startSlowExport(page: Page) {
  await openBackup(page, { state: { edition: 'full' }, sampleLibrary: 'fortnight' });
  await page.evaluate(() => window.preview.store.setState({ storageFault: 'slowFiles' }));
  await pressButton(page, 'Export library');
  await expectHeading(page, 'Exporting your library');
}

test('an export imported into an empty app gives equal rows and identical media', async ({ page }) => {
  const expectedLibrary = await exportFortnight(page);
  await openBackup(page, { state: { edition: 'full' } });

  await pressButton(page, 'Import library');

  await expectHeading(page, 'Library imported');
  expect(await readStoredLibrary(page)).toEqual(expectedLibrary);
});

test('an import that is killed between its rows and their files completes when repeated', async ({ page }) => {
  const expectedLibrary = await exportFortnight(page);
  await openBackup(page, { state: { edition: 'full' } });
  await page.evaluate(() => {
    window.preview.files.moveFile = () => new Promise(() => {});
  });
  await pressButton(page, 'Import library');
  await expect
    .poll(() => page.evaluate(() => window.preview.keyValueStore.listEntries('recording:', '', 1)))
    .toHaveLength(1);

  await reloadApp(page);
  await navigateToBackup(page);
  await pressButton(page, 'Import library');

  await expectHeading(page, 'Library imported');
  expect(await readStoredLibrary(page)).toEqual(expectedLibrary);
});

test('an import says what it left out and why', async ({ page }) => {
  await exportFortnight(page);
  await openBackup(page, { state: { edition: 'full' } });
  await page.evaluate(() =>
    window.preview.pickedDirectory.deleteFile('Sound Trigger library/recordings/night-0-clip-0.mp4'),
  );

  await pressButton(page, 'Import library');

  await expect(page.getByText('File is missing')).toBeVisible();
  await expect(page.getByText('recordings/night-0-clip-0.mp4')).toBeVisible();
});

test('an import into Lite stops at its limit', async ({ page }) => {
  await exportFortnight(page);
  await openBackup(page, { state: { edition: 'lite' } });

  await pressButton(page, 'Import library');

  await expect(page.getByText('Over the Lite limit')).toBeVisible();
  await pressButton(page, 'Done');
  await expect(page.getByText('Lite has no room for more videos')).toBeVisible();
});

test('an import of a directory without an export names the cause', async ({ page }) => {
  await openBackup(page, {});

  await pressButton(page, 'Import library');

  await expectHeading(page, 'No export in that folder');
});

test('Cancel stops an export', async ({ page }) => {
  await startSlowExport(page);

  await pressButton(page, 'Cancel');

  await expectHeading(page, 'Export stopped');
});

test('leaving the screen asks first, then stops the export', async ({ page }) => {
  await startSlowExport(page);

  await page.getByLabel(/back$/i).filter({ visible: true }).click();
  await pressButton(page, 'Stop and leave');

  await pressButton(page, 'Export and import');
  await expect(page.getByRole('button', { name: 'Export library' })).toBeVisible();
  const fileNames = await page.evaluate(() => window.preview.pickedDirectory.listFileNames('Sound Trigger library'));
  expect(fileNames).not.toContain('sound-trigger-1.json');
});
