import { armTrigger, openOnlyRecording } from './support/appActions';
import { LEVEL_WINDOW_MS, measureSound } from './support/decodeMedia';
import { BACKGROUND_LEVEL, TONE } from './support/microphoneWav';
import { openApp, reloadApp } from './support/openApp';
import { expect, test } from './support/test';

test('a reload during a video keeps its sound as an audio recording', async ({ page }) => {
  await openApp(page, { state: { backgroundLevel: BACKGROUND_LEVEL }, settings: { lengthSec: 60 } });
  await armTrigger(page);
  await page.evaluate(() => window.preview.setComputerMicrophone(true));
  await expect(page.getByText(/^Recording 00:(?!0[0-2])/)).toBeVisible();

  await reloadApp(page);

  await expect(page.getByText('1 recording recovered')).toBeVisible();
  const player = await openOnlyRecording(page);
  await expect(player).toHaveJSProperty('ended', true);
  const sound = await measureSound(player, TONE.level - 5);
  expect(Math.abs(sound.durationMs - TONE.durationMs)).toBeLessThanOrEqual(2 * LEVEL_WINDOW_MS);
});
