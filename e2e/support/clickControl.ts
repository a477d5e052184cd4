import { setTimeout } from 'node:timers/promises';
import type { Locator, Page } from '@playwright/test';

/** The app ignores a faster second click at the same position. */
const MIN_CLICK_INTERVAL_MS = 500;

const lastClickMsByPage = new WeakMap<Page, number>();

/** Resolves once `MIN_CLICK_INTERVAL_MS` has passed since the last `clickControl` call for `page`. */
export async function waitForClickInterval(page: Page): Promise<void> {
  const lastClickMs = lastClickMsByPage.get(page) ?? -Infinity;
  await setTimeout(Math.max(0, lastClickMs + MIN_CLICK_INTERVAL_MS - performance.now()));
}

export async function clickControl(control: Locator): Promise<void> {
  await waitForClickInterval(control.page());
  await control.click();
  lastClickMsByPage.set(control.page(), performance.now());
}
