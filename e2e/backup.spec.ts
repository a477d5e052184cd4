import type { Page } from '@playwright/test';
import type { PreviewSetup } from '../dev/previewControls';
import { pressButton } from './support/appActions';
import { openApp } from './support/openApp';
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

/** Exports the `fortnight` sample library, and resolves with what the exporting app had stored. */
async function exportSampleLibrary(page: Page) {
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
  const expectedLibrary = await exportSampleLibrary(page);
  await openBackup(page, { state: { edition: 'full' } });

  await pressButton(page, 'Import library');

  await expectHeading(page, 'Library imported');
  expect(await readStoredLibrary(page)).toEqual(expectedLibrary);
});

test('an import says what it left out and why', async ({ page }) => {
  const deletedPath = Object.keys(await exportSampleLibrary(page)).find((key) => key.endsWith('.mp4'))!;
  await openBackup(page, { state: { edition: 'full' } });
  await page.evaluate(
    (path) => window.preview.pickedDirectory.deleteFile(`Sound Trigger library/${path}`),
    deletedPath,
  );

  await pressButton(page, 'Import library');

  await expect(page.getByText('File is missing')).toBeVisible();
  await expect(page.getByText(deletedPath)).toBeVisible();
});

test('an import into Lite stops at its limit, and Upgrade then leads to a new export', async ({ page }) => {
  await exportSampleLibrary(page);
  await openBackup(page, { state: { edition: 'lite' } });

  await pressButton(page, 'Import library');

  await expect(page.getByText('Over the Lite limit')).toBeVisible();
  await pressButton(page, 'See the full edition');
  await pressButton(page, 'Export my library');
  await expect(page.getByRole('button', { name: 'Export library' })).toBeVisible();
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
