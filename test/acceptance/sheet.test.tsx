import { fireEvent, screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';
import type { RenderedApp } from '../harness/renderApp';
import { NOISY_NIGHT, openReport } from './reportSteps';
import { GARDEN_TAG, openScreen } from './steps';

function pressAndroidBack(app: RenderedApp) {
  return app.performAction(() => screen.UNSAFE_getByType(Modal).props.onRequestClose());
}

function dragSheetDown(app: RenderedApp) {
  return app.performAction(() => fireEvent(screen.getByTestId('bottom-sheet'), 'close'));
}

async function openSheetWithInput() {
  const app = await openScreen({ tags: [GARDEN_TAG] }, 'Settings', /^Tags/, 'New tag');
  await app.enterText('Name', 'Drums');
  return app;
}

test('Android back closes a sheet', async () => {
  const app = await openScreen({}, 'Settings', /^Countdown,/);

  await pressAndroidBack(app);

  expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
});

test('a blank "New tag" of an incident closes without a question', async () => {
  const app = await openReport(NOISY_NIGHT, /^02:00 – 02:04/, 'New tag');

  await dragSheetDown(app);

  expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
});

test('Android back with unsaved input asks first, above the sheet', async () => {
  const app = await openSheetWithInput();

  await pressAndroidBack(app);

  expect(within(screen.UNSAFE_getByType(Modal)).getByText('Discard your changes?')).toBeOnTheScreen();
});

test('Android back closes a dialog above a sheet and keeps the input', async () => {
  const app = await openSheetWithInput();
  await dragSheetDown(app);

  await pressAndroidBack(app);

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Drums');
});

test('Discard closes a sheet that was dragged down with unsaved input', async () => {
  const app = await openSheetWithInput();
  await dragSheetDown(app);

  await app.press('Discard');

  expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
});
