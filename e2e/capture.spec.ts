import type { Page } from '@playwright/test';
import type { Settings } from '../src/core/settings/settings';
import { armTrigger, openOnlyRecording, waitForIdle } from './support/appActions';
import { findWhiteFrameSec, getAudiblyPlayedSec, LEVEL_WINDOW_MS, measureSound } from './support/decodeMedia';
import { TONE } from './support/microphoneWav';
import { openApp, reloadApp } from './support/openApp';
import { expect, test } from './support/test';

const SETTINGS = { threshold: 60, lengthSec: 5, preRollSec: 2, autoRearm: false } as const;
/** 3 dB below the tone, so a window counts if the tone fills at least half of it. */
const MIN_TONE_LEVEL = TONE.level - 5;

/** Arms, then lets Chromium's microphone play the WAV file with the tone. */
async function captureTone(page: Page, settings: Partial<Settings> = {}) {
  await openApp(page, { state: { edition: 'full' }, settings: { ...SETTINGS, ...settings } });
  await armTrigger(page);
  await page.evaluate(() => window.preview.setComputerMicrophone(true));
  await waitForIdle(page);
}

test('saves a clip that contains the whole sound that triggered it', async ({ page }) => {
  await captureTone(page);

  const sound = await measureSound(await openOnlyRecording(page), MIN_TONE_LEVEL);

  expect(Math.abs(sound.durationMs - TONE.durationMs)).toBeLessThanOrEqual(2 * LEVEL_WINDOW_MS);
  expect(sound.startSec).toBeCloseTo(SETTINGS.preRollSec, 0);
});

test('plays a saved clip to its end in Detail after a reload', async ({ page }) => {
  await captureTone(page);

  await reloadApp(page);
  const player = await openOnlyRecording(page);

  await expect(player).toHaveJSProperty('ended', true);
  await expect(player).toHaveJSProperty('videoHeight', 1280);
  expect(await getAudiblyPlayedSec(player)).toBeGreaterThan(SETTINGS.preRollSec + SETTINGS.lengthSec - 0.5);
});

test('plays the sound of a sound-triggered photo in Detail', async ({ page }) => {
  await captureTone(page, { mode: 'photo' });

  const player = await openOnlyRecording(page);

  await expect(player).toHaveJSProperty('ended', true);
  await expect(player).toHaveJSProperty('videoHeight', 0);
  const sound = await measureSound(player, MIN_TONE_LEVEL);
  expect(await getAudiblyPlayedSec(player)).toBeGreaterThan(sound.startSec + TONE.durationMs / 1000);
});

test('shows a flash from 1 s before the sound when video from before the sound is on', async ({ page }) => {
  await openApp(page, { settings: { ...SETTINGS, preRollVideo: true } });
  await armTrigger(page);
  // The segment is then longer than the pre-roll, so the clip has to be cut from it.
  await expect(page.getByText(/^Armed · 0:(?!0[0-3])/)).toBeVisible();

  await page.evaluate((level) => {
    window.preview.flashScene();
    window.preview.makeSound({ level, durationMs: 300, delayMs: 1000 });
  }, TONE.level);
  await waitForIdle(page);

  const player = await openOnlyRecording(page);
  const sound = await measureSound(player, MIN_TONE_LEVEL);
  expect(sound.startSec - (await findWhiteFrameSec(player))).toBeCloseTo(1, 0);
});
