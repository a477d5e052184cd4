import { EXPORT_DIRECTORY_NAME } from '../../src/core/export/backup/exportDirectory';
import { openApp } from '../support/openApp';
import { TWO_WEEK_SETUP, type Driver, type Flow } from './driver';

async function openBackup({ pressControl }: Driver): Promise<void> {
  await pressControl('Settings');
  await pressControl('Export and import');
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

export const BACKUP_FLOWS: Flow[] = [
  {
    name: 'backup',
    setup: TWO_WEEK_SETUP,
    async runSteps(driver) {
      const { page, pressControl, waitForText, setState, takeScreenshot } = driver;
      await openBackup(driver);
      await takeScreenshot('backup');
      await pressControl('Import library');
      await waitForText('Choose folder');
      await takeScreenshot('backup-no-export-found');
      await pressControl('Not now');
      await setState({ storageFault: 'slowFiles' });
      await pressControl('Export library');
      await waitForText('Exporting your library');
      await takeScreenshot('backup-progress');
      await setState({ storageFault: 'none' });
      await waitForText('Library exported');
      await takeScreenshot('backup-exported');
      await openApp(page);
      await openBackup(driver);
      await pressControl('Import library');
      await waitForText('Left out');
      await takeScreenshot('backup-imported-into-lite');
    },
  },
  {
    name: 'backup-merge',
    setup: { sampleLibrary: 'lite' },
    async runSteps(driver) {
      const { pressControl, fillField, waitForText, takeScreenshot } = driver;
      await openBackup(driver);
      for (const name of ['Export library', 'Done', 'Import library']) await pressControl(name);
      await waitForText('Nothing new to import');
      await takeScreenshot('backup-up-to-date');
      for (const name of ['Done', /back$/, /^Tags/, /^Garden/]) await pressControl(name);
      await fillField('Name', 'Back garden');
      await pressControl('Save tag');
      await waitForText('Back garden');
      await truncateFile(driver, `${EXPORT_DIRECTORY_NAME}/recordings`, '.mp4');
      for (const name of [/back$/, 'Export and import', 'Export library']) await pressControl(name);
      await waitForText('Repaired');
      await takeScreenshot('backup-updated-and-repaired');
    },
  },
  {
    name: 'backup-damaged',
    setup: { sampleLibrary: 'lite' },
    async runSteps(driver) {
      const { page, pressControl, waitForText, takeScreenshot } = driver;
      await openBackup(driver);
      await pressControl('Export library');
      await waitForText('Library exported');
      await truncateFile(driver, `${EXPORT_DIRECTORY_NAME}/recordings`, '.mp4');
      await openApp(page);
      await openBackup(driver);
      await pressControl('Import library');
      await waitForText('Left out');
      await takeScreenshot('backup-imported-damaged-file');
      await truncateFile(driver, EXPORT_DIRECTORY_NAME, '.json');
      for (const name of ['Done', 'Export library']) await pressControl(name);
      await waitForText('A list of contents is damaged');
      await takeScreenshot('backup-exported-over-damaged-manifest');
      for (const name of ['Done', 'Import library']) await pressControl(name);
      await waitForText('A list of contents is damaged');
      await takeScreenshot('backup-imported-damaged-manifest');
    },
  },
  {
    name: 'backup-listening',
    setup: { sampleLibrary: 'lite', settings: { mode: 'audio' } },
    async runSteps(driver) {
      await driver.pressControl('Arm');
      await openBackup(driver);
      await driver.waitForText('Stop listening first');
      await driver.takeScreenshot('backup-listening');
    },
  },
];
