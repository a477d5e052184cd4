import type { Page } from '@playwright/test';
import { openFreshInstall, reloadApp } from './support/openApp';
import { expect, test } from './support/test';

/** Counts over every later load of `page`. */
async function trackMicrophoneRequests(page: Page) {
  await page.addInitScript(() => {
    const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    navigator.mediaDevices.getUserMedia = (constraints) => {
      sessionStorage.requestCount = Number(sessionStorage.requestCount ?? 0) + 1;
      return getUserMedia(constraints);
    };
  });
  return () => page.evaluate(() => Number(sessionStorage.requestCount ?? 0));
}

test('a phone-sized window without a setup opens the microphone', async ({ page }) => {
  const getRequestCount = await trackMicrophoneRequests(page);

  await page.goto('/');

  await expect.poll(getRequestCount).toBe(1);
});

test('a window with a setup leaves the microphone closed after a reload', async ({ page }) => {
  const getRequestCount = await trackMicrophoneRequests(page);
  await openFreshInstall(page);

  await reloadApp(page);

  expect(await getRequestCount()).toBe(0);
});

test('the next launch reads what was written to a file that was never closed', async ({ page, context }) => {
  await openFreshInstall(page);
  await page.evaluate(async () => {
    const writer = await window.preview.files.openWriter('journal.bin');
    await writer.writeBytes(Uint8Array.of(1, 2, 3), 0);
    await writer.writeBytes(Uint8Array.of(4), 3);
  });
  const nextPage = await context.newPage();
  await nextPage.goto('/');

  await expect(async () => {
    await reloadApp(nextPage);
    expect(await nextPage.evaluate(() => window.preview.files.getSizeBytes('journal.bin'))).toBe(4);
  }).toPass();
});
