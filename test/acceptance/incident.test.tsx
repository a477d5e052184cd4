import { fireEvent, screen } from '@testing-library/react-native';
import { getControl, type RenderedApp } from '../harness/renderApp';
import { getDetailParameters, getHeadline, NOISY_NIGHT, openReport } from './reportSteps';
import { getButton, openScreen } from './steps';

const BARKING_ROW = /^02:00 – 02:04/;

function pickTime(app: RenderedApp, label: string, timeOfDay: string) {
  return app.performAction(() =>
    fireEvent(screen.getByLabelText(label), 'change', Date.parse(`2027-01-08T${timeOfDay}Z`)),
  );
}

test('a recording opens among those of its incident, and Back returns to the incident', async () => {
  const app = await openReport(NOISY_NIGHT, BARKING_ROW, /02:03/);
  expect(getDetailParameters()).toEqual({ recordingId: 'loudest-bark', orderedIds: ['first-bark', 'loudest-bark'] });

  await app.goBack();

  expect(getHeadline()).toBe('4 min of noise. 1 sound of 4 min');
});

test('Leave out removes an incident from the total until Undo', async () => {
  const app = await openReport(NOISY_NIGHT, BARKING_ROW, 'Leave out');
  await app.goBack();
  expect(getHeadline()).toMatch(/^2 min of noise/);

  await app.press('Undo');

  expect(getHeadline()).toMatch(/^6 min of noise/);
});

test('a chosen type replaces that of the recordings', async () => {
  const app = await openReport(NOISY_NIGHT, BARKING_ROW, 'Garden');

  await app.goBack();

  expect(screen.getByText('Garden 4 min')).toBeOnTheScreen();
});

test('a typed answer is one tap in the next incident', async () => {
  const app = await openReport(NOISY_NIGHT, BARKING_ROW, 'Other effect');
  await app.enterText('How it affected you', 'Woke the baby');
  await app.press('Save');
  await app.goBack();
  await app.press(/^04:00 – 04:01/);

  await app.press('Woke the baby');

  expect(getControl('Woke the baby')).toBeChecked();
});

test('an incident added by hand is marked in its row and in the total', async () => {
  const app = await openReport(NOISY_NIGHT, 'Add an incident');
  await pickTime(app, 'From', '01:05');
  await pickTime(app, 'Until', '01:25');

  await app.press('Add');

  await app.goBack();
  expect(getButton('01:05 – 01:25, Added by hand · 20 min')).toBeOnTheScreen();
  expect(getHeadline()).toBe('26 min of noise. 20 min of it added by you');
});

test('an incident that ends in the future is not added', async () => {
  const app = await openScreen({}, 'Library', 'Sessions', 'Add an incident by hand');
  await pickTime(app, 'Until', '23:30');

  await app.press('Add');

  expect(screen.getByText(/It ends in the future/)).toBeOnTheScreen();
});

test('a raised background becomes an incident that counts shared time once', async () => {
  await openReport(NOISY_NIGHT, 'Add');

  expect(getHeadline()).toBe(
    '1 h 59 min of noise. Added from a steady sound · 2 h · 1 min of it counts in other incidents',
  );
});

test('a manual recording made outside any session becomes an incident', async () => {
  const recordings = { '21:00': { trigger: 'manual', durationSec: 40, preRollSec: 0 } } as const;

  await openScreen({ recordings }, 'Library', /^Video, /, /^Add as an incident/);

  expect(getHeadline()).toBe('40 s of noise. Added from a recording · 40 s');
});
