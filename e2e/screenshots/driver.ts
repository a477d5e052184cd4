import path from 'node:path';
import type { Page } from '@playwright/test';
import type { PreviewSetup } from '../../dev/previewControls';
import type { PreviewState } from '../../dev/previewState';
import { createPermissionStatuses } from '../../dev/standIns/simulatedDevice';
import { clickControl, waitForClickInterval } from '../support/clickControl';

/** Longer than any transition. */
const SETTLE_MS = 400;
const COLOR_SCHEMES = ['light', 'dark'] as const;

/** What a flow can do to the app. */
export interface Driver {
  page: Page;
  /** Presses the topmost control with each accessible name in turn. */
  pressControls: (...names: (string | RegExp)[]) => Promise<void>;
  fillField: (name: string, text: string) => Promise<void>;
  waitForText: (text: string | RegExp) => Promise<void>;
  setState: (state: Partial<PreviewState>) => Promise<void>;
  makeSound: (level: number) => Promise<void>;
  /** Corrupts or deletes every file in `directory` whose name ends with `extension`. */
  damageFiles: (damage: 'corrupt' | 'delete', directory: string, extension?: string) => Promise<void>;
  /** Waits for `expectedText`, then writes one image per colour scheme. */
  takeScreenshot: (name: string, expectedText?: string | RegExp) => Promise<void>;
}

export interface Flow {
  name: string;
  setup: PreviewSetup;
  /** A main flow also runs in landscape and on a small phone. */
  isMain?: boolean;
  runSteps: (driver: Driver) => Promise<void>;
}

export const TWO_WEEK_SETUP: PreviewSetup = { state: { edition: 'full' }, sampleLibrary: 'fortnight' };

/** Grants every permission that `statuses` omits. */
export function createPermissions(statuses: Partial<PreviewState['permissions']>): PreviewState['permissions'] {
  return { ...createPermissionStatuses('granted'), ...statuses };
}

export function createDriver(page: Page, outputDirectory: string, deviceName: string): Driver {
  function waitForText(text: string | RegExp): Promise<void> {
    return page.getByText(text).filter({ visible: true }).first().waitFor();
  }

  return {
    page,
    async pressControls(...names) {
      for (const name of names) {
        // The previous press may still be opening a dialog.
        await waitForClickInterval(page);
        const overlays = page.getByRole('dialog').or(page.getByRole('alertdialog'));
        const scope = (await overlays.count()) > 0 ? overlays.last() : page;
        await clickControl(scope.getByLabel(name, { exact: true }).filter({ visible: true }).first());
      }
    },
    fillField: (name, text) => page.getByRole('textbox', { name }).fill(text),
    waitForText,
    setState: (state) => page.evaluate((changes) => void window.preview.store.setState(changes), state),
    makeSound: (level) => page.evaluate((sound) => window.preview.makeSound(sound), { level, durationMs: 500 }),
    damageFiles: (damage, directory, extension = '') =>
      page.evaluate(
        async (target) => {
          const { files, corruptFile } = window.preview;
          const damageFile = target.damage === 'corrupt' ? corruptFile : files.deleteFile;
          for (const name of await files.listFileNames(target.directory)) {
            if (name.endsWith(target.extension)) await damageFile(`${target.directory}/${name}`);
          }
        },
        { damage, directory, extension },
      ),
    async takeScreenshot(name, expectedText) {
      if (expectedText !== undefined) await waitForText(expectedText);
      for (const colorScheme of COLOR_SCHEMES) {
        await page.emulateMedia({ colorScheme });
        await page.waitForTimeout(SETTLE_MS);
        await page.screenshot({ path: path.join(outputDirectory, `${name}.${deviceName}.${colorScheme}.png`) });
      }
    },
  };
}
