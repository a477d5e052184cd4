import { pressButton } from './support/appActions';
import { clickControl } from './support/clickControl';
import { openApp } from './support/openApp';
import { expect, test } from './support/test';

test('a card neither moves nor regroups the pins', async ({ page }) => {
  await openApp(page, { state: { edition: 'full' }, sampleLibrary: 'fortnight' });
  for (const name of ['Library', 'Select', 'Select all', 'Show on map']) await pressButton(page, name);
  const pins = page.getByRole('button', { name: /^Pin, / });
  const listPins = () =>
    pins.evaluateAll((elements) => elements.map((pin) => [pin.ariaLabel, pin.getBoundingClientRect().y]));
  await expect(pins.first()).toBeVisible();
  await pins.first().hover();
  const expectedPins = await listPins();

  await clickControl(pins.first());

  await expect(page.getByText(/recordings? here$/)).toBeVisible();
  expect(await listPins()).toEqual(expectedPins);
});
