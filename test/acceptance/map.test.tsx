import { screen } from '@testing-library/react-native';
import { getHeaderTitle, type RenderedApp } from '../harness/renderApp';
import { deleteAndConfirm, EMPTY_LIBRARY_TEXT, openScreen } from './steps';

const HOME = { lat: 51.752, lon: -1.258 };
const PARK = { lat: 51.77, lon: -1.23 };

function openMap() {
  const recordings = { '21:04': HOME, '21:03': HOME, '21:02': PARK, '21:01': {} };
  return openScreen({ recordings }, 'Library', 'Select', 'Select all', 'Show on map');
}

function listPinLabels() {
  return screen.getAllByLabelText(/^Pin/).map((pin) => pin.props.accessibilityLabel);
}

function setOnline(app: RenderedApp, isOnline: boolean) {
  return app.performAction(() => app.phone.device.adapters.isOnline.setState(isOnline));
}

test('recordings at one spot share a pin, whose card lists them all', async () => {
  const app = await openMap();

  await app.press('Pin, 2 recordings');

  expect(screen.getAllByText(/^Today/).map((title) => title.props.children)).toEqual(['Today, 21:04', 'Today, 21:03']);
});

test('an open card follows its pin when zooming out merges pins', async () => {
  const app = await openMap();
  await app.press('Pin, 1 recording');

  await app.performAction(() => app.phone.views.getMap().onBoundsChange({ west: -5, south: 48, east: 3, north: 56 }));

  expect(listPinLabels()).toEqual(['Pin, 3 recordings']);
  expect(screen.getByText('3 recordings here')).toBeOnTheScreen();
});

test('"No location (1)" leads to its recording', async () => {
  const app = await openMap();

  await app.press('No location (1)');
  await app.press(/^Today, 21:01/);

  expect(getHeaderTitle()).toBe('Today, 21:01');
});

test('a deleted recording loses its pin', async () => {
  const app = await openMap();
  await app.press('Pin, 1 recording');
  await app.press(/^Today, 21:02/);

  await deleteAndConfirm(app);

  expect(listPinLabels()).toEqual(['Pin, 2 recordings']);
});

test('the map closes when its only recording is deleted', async () => {
  const app = await openScreen({ recordings: { '21:01': HOME } }, 'Library', /^Video/, 'Show on map', /^Pin/, /^Today/);

  await deleteAndConfirm(app);

  expect(screen.getByText(EMPTY_LIBRARY_TEXT)).toBeOnTheScreen();
});

describe('offline', () => {
  test.each<[string, (app: RenderedApp) => Promise<void>]>([
    ['without a connection', (app) => setOnline(app, false)],
    ['when tiles do not load', (app) => app.performAction(app.phone.views.getMap().onLoadError)],
  ])('%s the pins still work, under "Map unavailable offline"', async (_, disableTiles) => {
    const app = await openMap();

    await disableTiles(app);

    expect(screen.getByText('Map unavailable offline')).toBeOnTheScreen();
    await app.press('Pin, 1 recording');
    expect(screen.getByText('Today, 21:02')).toBeOnTheScreen();
  });

  test('the map returns with the connection', async () => {
    const app = await openMap();
    await setOnline(app, false);

    await setOnline(app, true);

    expect(screen.queryByText('Map unavailable offline')).toBeNull();
    expect(app.phone.views.getMap().markers).toHaveLength(2);
  });
});
