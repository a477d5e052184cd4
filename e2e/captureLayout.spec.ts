import type { Page } from '@playwright/test';
import { armTrigger, pressButton } from './support/appActions';
import { clickControl } from './support/clickControl';
import { openApp } from './support/openApp';
import { expect, test } from './support/test';

async function getButtonBox(page: Page, name: string | RegExp) {
  return (await page.getByRole('button', { name, exact: true }).boundingBox())!;
}

test('Arm and Disarm have one position in Video and in Sound mode', async ({ page }) => {
  await openApp(page);
  const armBox = await getButtonBox(page, 'Arm');

  await clickControl(page.getByRole('radio', { name: 'Sound' }));
  expect(await getButtonBox(page, 'Arm')).toEqual(armBox);
  await armTrigger(page);

  expect(await getButtonBox(page, 'Disarm')).toEqual(armBox);
});

test('the Listening bar is below the toolbar of Detail', async ({ page }) => {
  await openApp(page, { settings: { mode: 'audio' } });
  await armTrigger(page);

  for (const name of ['Record', 'Stop', 'Library', /^Sound, /]) await pressButton(page, name);

  const deleteBox = await getButtonBox(page, 'Delete');
  const barBox = await getButtonBox(page, /back to Capture$/);
  expect(deleteBox.y + deleteBox.height).toBeLessThanOrEqual(barBox.y);
});

test('spreading two fingers over the image zooms in', async ({ page }) => {
  await openApp(page);
  const zoom = page.getByRole('progressbar', { name: 'Zoom' });
  await expect(zoom).toHaveAttribute('aria-valuenow', '0');
  const session = await page.context().newCDPSession(page);

  for (const [index, offset] of [20, 40, 60, 90, 130].entries()) {
    const touchPoints = [195 - offset, 195 + offset].map((x, id) => ({ id, x, y: 300 }));
    await session.send('Input.dispatchTouchEvent', { type: index === 0 ? 'touchStart' : 'touchMove', touchPoints });
  }

  await expect(zoom).not.toHaveAttribute('aria-valuenow', '0');
});
