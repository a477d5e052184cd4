import { pressButton } from './support/appActions';
import { expect, test } from './support/test';

test.use({ viewport: { width: 1280, height: 900 } });

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await pressButton(page, '4 videos');
});

test('starts a recording with a sound from the panel', async ({ page }) => {
  const app = page.frameLocator('iframe').locator('body');
  await pressButton(app, 'Arm');
  await expect(app.getByText(/^Armed/)).toBeVisible();

  await pressButton(page, 'Bark');

  await expect(app.getByText(/^Recording \d/)).toBeVisible();
});

test('ends a Video session as a call when the panel answers one', async ({ page }) => {
  const app = page.frameLocator('iframe').locator('body');
  await pressButton(app, 'Arm');
  await expect(app.getByText(/^Armed/)).toBeVisible();

  await page.getByLabel('Answered call').check();
  await page.getByLabel('Answered call').uncheck();

  await expect(app.getByText(/A call or another app took the microphone/)).toBeVisible();
});

test('keeps the frame in landscape when the turned phone is laid flat', async ({ page }) => {
  await expect(page.frameLocator('iframe').getByText('4/5 videos')).toBeVisible();

  await page.getByLabel('Position').selectOption('Turned left');
  await page.getByLabel('Position').selectOption('Lying flat');

  await expect(page.locator('iframe')).toHaveCSS('width', '844px');
});

test('keeps the controls clear of the frame’s home bar', async ({ page }) => {
  const armBox = (await page.frameLocator('iframe').getByRole('button', { name: 'Arm', exact: true }).boundingBox())!;
  const frameBox = (await page.locator('iframe').boundingBox())!;

  expect(frameBox.y + frameBox.height - (armBox.y + armBox.height)).toBeGreaterThanOrEqual(34);
});
