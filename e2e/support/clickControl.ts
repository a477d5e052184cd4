import { setTimeout } from 'node:timers/promises';
import type { Locator } from '@playwright/test';
import { DOUBLE_TAP_INTERVAL_MS } from '../../src/components/doubleTapGuard';

let lastClickMs = -Infinity;

/** Clicks once `DOUBLE_TAP_INTERVAL_MS` has passed since the last call. The app would ignore a faster second click. */
export async function clickControl(control: Locator): Promise<void> {
  await setTimeout(Math.max(0, lastClickMs + DOUBLE_TAP_INTERVAL_MS - performance.now()));
  await control.click();
  lastClickMs = performance.now();
}
