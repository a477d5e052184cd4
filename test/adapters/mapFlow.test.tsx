// The Map screen over the platform's real map adapter.
import '../setUpApp';
import { fireEvent, screen } from '@testing-library/react-native';
import { MapView } from '../../src/adapters/views/MapView';
import { createAppPhone, renderApp } from '../harness/renderApp';
import { describeOnPlatform } from './platform';

jest.mock('react-native-maps', () => ({ __esModule: true, default: 'NativeMap', Marker: 'NativeMarker' }));
jest.mock('@maplibre/maplibre-react-native', () => ({
  Map: 'NativeMap',
  Camera: 'NativeCamera',
  Marker: 'NativeMarker',
}));

async function openMap() {
  const phone = createAppPhone();
  phone.adapters.views.MapView = MapView;
  await phone.storeRecording({ createdAt: '2027-01-08T21:02:00.000Z', lat: 51.752, lon: -1.258 });
  const app = await renderApp(phone);
  for (const label of [/^Library/, 'Select', 'Select all', 'Show on map']) await app.press(label);
  return app;
}

function getNativeView(type: string) {
  return screen.UNSAFE_root.find((node) => node.type === type);
}

test("a press on a native marker opens its recording's card", async () => {
  const app = await openMap();
  expect(screen.queryAllByText(/21:02/)).toEqual([]);

  await app.performAction(() =>
    fireEvent.press(getNativeView('NativeMarker').findByProps({ accessibilityLabel: 'Pin, 1 recording' })),
  );

  expect(screen.getByText(/21:02/)).toBeOnTheScreen();
});

describeOnPlatform('android', () => {
  test('a style that fails to load gives the offline map', async () => {
    const app = await openMap();

    await app.performAction(getNativeView('NativeMap').props.onDidFailLoadingMap);

    expect(screen.getByText('Map unavailable offline')).toBeOnTheScreen();
  });
});
