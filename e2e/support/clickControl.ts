import { setTimeout } from 'node:timers/promises';
import type { Locator, Page } from '@playwright/test';

/** The app ignores a faster second click at the same position. */
const MIN_CLICK_INTERVAL_MS = 500;

const lastClickMsByPage = new WeakMap<Page, number>();

/** Clicks once `MIN_CLICK_INTERVAL_MS` has passed since the last call for the page of `control`. */
export async function clickControl(control: Locator): Promise<void> {
  const lastClickMs = lastClickMsByPage.get(control.page()) ?? -Infinity;
  await setTimeout(Math.max(0, lastClickMs + MIN_CLICK_INTERVAL_MS - performance.now()));
  await control.click();
  lastClickMsByPage.set(control.page(), performance.now());
}
