import type { BrowserContextOptions, Page } from '@playwright/test';
import { createSetupUrl, skipIntro, type PreviewSetup } from '../../dev/previewControls';

export const PHONE_CONTEXT_OPTIONS = {
  viewport: { width: 390, height: 844 },
  locale: 'en-US',
  timezoneId: 'Europe/London',
} satisfies BrowserContextOptions;

async function waitForPreview(page: Page): Promise<void> {
  await page.waitForFunction(() => window.preview !== undefined);
}

/** Opens the app on its introduction, with no permission granted. The page's context needs a `baseURL`. */
export async function openFreshInstall(page: Page, setup: PreviewSetup = {}): Promise<void> {
  await page.goto(createSetupUrl(setup));
  await waitForPreview(page);
}

/** Opens the app on Capture, with every permission granted unless `setup` says otherwise. */
export function openApp(page: Page, setup: PreviewSetup = {}): Promise<void> {
  return openFreshInstall(page, skipIntro(setup));
}

/** Kills and relaunches the app. Its storage and the preview's state are kept. */
export async function reloadApp(page: Page): Promise<void> {
  await page.reload();
  await waitForPreview(page);
}
