import { pressButton } from './support/appActions';
import { dragPointer } from './support/dragPointer';
import { openApp } from './support/openApp';
import { expect, test } from './support/test';

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await pressButton(page, 'Settings');
});

test('a drag down closes a sheet', async ({ page }) => {
  await pressButton(page, /^Countdown,/);

  await dragPointer(page.getByRole('dialog').getByRole('heading'), { y: 230 });

  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a sheet with unsaved input returns after a drag down', async ({ page }) => {
  await pressButton(page, /^Tags/);
  await pressButton(page, 'New tag');
  const nameField = page.getByRole('textbox', { name: 'Name' });
  await nameField.fill('Drums');

  await dragPointer(page.getByRole('dialog').getByRole('heading'), { y: 300 });
  await pressButton(page, 'Keep editing');

  await expect(nameField).toBeInViewport();
  await expect(nameField).toHaveValue('Drums');
});
