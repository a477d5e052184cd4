import path from 'node:path';
import type { Page } from '@playwright/test';
import type { PreviewSetup } from '../../dev/previewControls';
import type { PreviewState } from '../../dev/previewState';
import { clickControl } from '../support/clickControl';

/** Longer than any transition. */
const SETTLE_MS = 400;
const COLOR_SCHEMES = ['light', 'dark'] as const;

/** What a flow can do to the app. */
export interface Driver {
  page: Page;
  /** Presses the topmost control with this accessible name. */
  pressControl: (name: string | RegExp) => Promise<void>;
  fillField: (name: string, text: string) => Promise<void>;
  waitForText: (text: string | RegExp) => Promise<void>;
  setState: (state: Partial<PreviewState>) => Promise<void>;
  makeSound: (level: number) => Promise<void>;
  /** Writes one image per colour scheme. */
  takeScreenshot: (name: string) => Promise<void>;
}

export interface Flow {
  name: string;
  setup: PreviewSetup;
  /** A main flow also runs in landscape and on a small phone. */
  isMain?: boolean;
  runSteps: (driver: Driver) => Promise<void>;
}

export const TWO_WEEK_SETUP: PreviewSetup = { state: { edition: 'full' }, sampleLibrary: 'fortnight' };

export function createDriver(page: Page, outputDirectory: string, deviceName: string): Driver {
  return {
    page,
    async pressControl(name) {
      const overlays = page.getByRole('dialog').or(page.getByRole('alertdialog'));
      const scope = (await overlays.count()) > 0 ? overlays.last() : page;
      await clickControl(scope.getByLabel(name, { exact: true }).filter({ visible: true }).first());
    },
    fillField: (name, text) => page.getByRole('textbox', { name }).fill(text),
    waitForText: (text) => page.getByText(text).filter({ visible: true }).first().waitFor(),
    setState: (state) => page.evaluate((changes) => void window.preview.store.setState(changes), state),
    makeSound: (level) => page.evaluate((sound) => window.preview.makeSound(sound), { level, durationMs: 500 }),
    async takeScreenshot(name) {
      for (const colorScheme of COLOR_SCHEMES) {
        await page.emulateMedia({ colorScheme });
        await page.waitForTimeout(SETTLE_MS);
        await page.screenshot({ path: path.join(outputDirectory, `${name}.${deviceName}.${colorScheme}.png`) });
      }
    },
  };
}
