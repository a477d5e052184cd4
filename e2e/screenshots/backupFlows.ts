import { EXPORT_DIRECTORY_NAME } from '../../src/core/export/backup/exportDirectory';
import { MANIFEST_FORMAT } from '../../src/core/export/backup/manifest';
import { openApp } from '../support/openApp';
import { TWO_WEEK_SETUP, type Driver, type Flow } from './driver';

async function openBackup({ pressControls }: Driver): Promise<void> {
  await pressControls('Settings', 'Export and import');
}

/** Empties the first file of `directory` in the picked directory whose name ends with `extension`. */
function truncateFile({ page }: Driver, directory: string, extension: string): Promise<void> {
  return page.evaluate(
    async (target) => {
      const { pickedDirectory } = window.preview;
      const fileNames = await pickedDirectory.listFileNames(target.directory);
      const fileName = fileNames.find((name) => name.endsWith(target.extension));
      await (await pickedDirectory.openWriter(`${target.directory}/${fileName}`)).close();
    },
    { directory, extension },
  );
}

function writeManifest({ page }: Driver, text: string): Promise<void> {
  return page.evaluate(
    async (file) => {
      const writer = await window.preview.pickedDirectory.openWriter(file.path);
      await writer.writeBytes(new TextEncoder().encode(file.text), 0);
      await writer.close();
    },
    { path: `${EXPORT_DIRECTORY_NAME}/sound-trigger-1.json`, text },
  );
}

export const BACKUP_FLOWS: Flow[] = [
  {
    name: 'backup',
    setup: TWO_WEEK_SETUP,
    async runSteps(driver) {
      const { page, pressControls, setState, takeScreenshot } = driver;
      await openBackup(driver);
      await takeScreenshot('backup');
      await pressControls('Import library');
      await takeScreenshot('backup-no-export-found', 'Choose folder');
      await pressControls('Not now');
      await setState({ storageFault: 'slowFiles' });
      await pressControls('Export library');
      await takeScreenshot('backup-progress', 'Exporting your library');
      await pressControls(/back$/);
      await takeScreenshot('backup-stop-dialog');
      await pressControls('Keep going', 'Cancel');
      await takeScreenshot('backup-stopped', 'Export stopped');
      await setState({ storageFault: 'failingWrites' });
      await pressControls('Choose folder');
      await takeScreenshot('backup-failed', 'didn’t finish');
      await setState({ storageFault: 'none' });
      await pressControls('Choose folder');
      await takeScreenshot('backup-exported', 'Library exported');
      await openApp(page, { state: { freeSpaceBytes: 50e6 } });
      await openBackup(driver);
      await pressControls('Import library');
      await takeScreenshot('backup-no-space', 'Not enough space');
      await setState({ freeSpaceBytes: 16e9 });
      await pressControls('Choose folder');
      await takeScreenshot('backup-imported-into-lite', 'Left out');
    },
  },
  {
    name: 'backup-merge',
    setup: { sampleLibrary: 'lite' },
    async runSteps(driver) {
      const { pressControls, fillField, waitForText, takeScreenshot } = driver;
      await openBackup(driver);
      await pressControls('Export library', 'Done', 'Import library');
      await takeScreenshot('backup-up-to-date', 'Nothing new to import');
      await pressControls('Done', /back$/, /^Tags/, /^Garden/);
      await fillField('Name', 'Back garden');
      await pressControls('Save tag');
      await waitForText('Back garden');
      await truncateFile(driver, `${EXPORT_DIRECTORY_NAME}/recordings`, '.mp4');
      await pressControls(/back$/, 'Export and import', 'Export library');
      await takeScreenshot('backup-updated-and-repaired', 'Repaired');
    },
  },
  {
    name: 'backup-damaged',
    setup: { sampleLibrary: 'lite' },
    async runSteps(driver) {
      const { page, pressControls, waitForText, takeScreenshot } = driver;
      await openBackup(driver);
      await pressControls('Export library');
      await waitForText('Library exported');
      await truncateFile(driver, `${EXPORT_DIRECTORY_NAME}/recordings`, '.mp4');
      await openApp(page);
      await openBackup(driver);
      await pressControls('Import library');
      await takeScreenshot('backup-imported-damaged-file', 'Left out');
      await truncateFile(driver, EXPORT_DIRECTORY_NAME, '.json');
      await openApp(page);
      await openBackup(driver);
      await pressControls('Import library');
      await takeScreenshot('backup-imported-damaged-manifest', 'A list of contents is damaged');
      await pressControls('Done', 'Export library');
      await takeScreenshot('backup-exported-over-damaged-manifest', 'A list of contents is damaged');
    },
  },
  {
    name: 'backup-listening',
    setup: { sampleLibrary: 'lite', settings: { mode: 'audio' } },
    async runSteps(driver) {
      await driver.pressControls('Arm');
      await openBackup(driver);
      await driver.takeScreenshot('backup-listening', 'Stop listening first');
    },
  },
  {
    name: 'backup-unreadable',
    setup: {},
    async runSteps(driver) {
      const { pressControls, takeScreenshot } = driver;
      await openBackup(driver);
      await writeManifest(driver, '{');
      await pressControls('Import library');
      await takeScreenshot('backup-export-damaged', 'The export is damaged');
      await writeManifest(driver, JSON.stringify({ format: MANIFEST_FORMAT, version: 99 }));
      await pressControls('Choose folder');
      await takeScreenshot('backup-newer-format', 'Update the app first');
    },
  },
];
