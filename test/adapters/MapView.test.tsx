import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Text } from 'react-native';
import { MapView } from '../../src/adapters/views/MapView';
import type { MapBounds } from '../../src/ports/views';
import { describeOnPlatform, isIos } from './platform';

// Each library's components render as host elements, which expose their props and accept their native events.
jest.mock('react-native-maps', () => ({ __esModule: true, default: 'NativeMap', Marker: 'NativeMarker' }));
jest.mock('@maplibre/maplibre-react-native', () => ({
  Map: 'NativeMap',
  Camera: 'NativeCamera',
  Marker: 'NativeMarker',
}));

const FIJI_BOUNDS = { west: 178, south: -19, east: 184, north: -15 };

async function renderMap({ isScreenReaderEnabled = false } = {}) {
  jest.spyOn(AccessibilityInfo, 'isScreenReaderEnabled').mockResolvedValue(isScreenReaderEnabled);
  const events: (string | MapBounds)[] = [];
  render(
    <MapView
      initialBounds={FIJI_BOUNDS}
      markers={[{ id: 'a1', lat: -17, lon: 179, accessibilityLabel: '3 recordings', content: <Text>3</Text> }]}
      colorScheme="dark"
      onMarkerPress={(id) => events.push(id)}
      onBoundsChange={(bounds) => events.push(bounds)}
      onLoadError={() => events.push('loadError')}
    />,
  );
  await act(() => Promise.resolve());
  return events;
}

function getNativeProps(type: string) {
  return screen.UNSAFE_root.find((node) => node.type === type).props;
}

function emitVisibleArea(west: number, east: number) {
  const { onRegionChangeComplete, onRegionDidChange } = getNativeProps('NativeMap');
  if (isIos) {
    onRegionChangeComplete({
      latitude: -17,
      latitudeDelta: 4,
      longitude: (west + east) / 2,
      longitudeDelta: east - west,
    });
  } else {
    onRegionDidChange({ nativeEvent: { bounds: [west, -19, east, -15] } });
  }
}

test('reports a pressed marker by its id', async () => {
  const events = await renderMap();

  fireEvent.press(screen.getByRole('button', { name: '3 recordings' }));

  expect(events).toEqual(['a1']);
});

test.each([
  [-2, 1, { west: -2, east: 1 }],
  [-182, -176, { west: 178, east: 184 }],
  [-300, 100, { west: -180, east: 180 }],
])('reports longitudes from %d to %d as %j', async (west, east, expectedLongitudes) => {
  const events = await renderMap();

  emitVisibleArea(west, east);

  expect(events).toEqual([{ south: -19, north: -15, ...expectedLongitudes }]);
});

describeOnPlatform('ios', () => {
  test('centres an area across the antimeridian on a valid longitude', async () => {
    await renderMap();

    expect(getNativeProps('NativeMap').initialRegion).toEqual({
      latitude: -17,
      longitude: -179,
      latitudeDelta: 4,
      longitudeDelta: 6,
    });
  });

  test('names a marker by its title for VoiceOver', async () => {
    await renderMap({ isScreenReaderEnabled: true });

    expect(getNativeProps('NativeMarker').title).toBe('3 recordings');
  });

  test('a marker has no title, and so no callout, without VoiceOver', async () => {
    await renderMap();

    expect(getNativeProps('NativeMarker').title).toBeUndefined();
  });

  test("puts a marker's bottom edge on its coordinates", async () => {
    await renderMap();

    fireEvent(screen.getByRole('button'), 'layout', { nativeEvent: { layout: { height: 60 } } });

    expect(getNativeProps('NativeMarker').centerOffset).toEqual({ x: 0, y: -30 });
  });
});

describeOnPlatform('android', () => {
  test('starts on initialBounds', async () => {
    await renderMap();

    expect(getNativeProps('NativeCamera').initialViewState).toEqual({ bounds: [178, -19, 184, -15] });
  });

  test('ignores a region change without bounds', async () => {
    const events = await renderMap();

    getNativeProps('NativeMap').onRegionDidChange({ nativeEvent: {} });

    expect(events).toEqual([]);
  });

  test('credits the map data', async () => {
    await renderMap();

    expect(screen.getByRole('link', { name: /OpenFreeMap.*OpenMapTiles.*OpenStreetMap/ })).toBeVisible();
  });

  test('reports a map that fails to load', async () => {
    const events = await renderMap();

    getNativeProps('NativeMap').onDidFailLoadingMap();

    expect(events).toEqual(['loadError']);
  });
});
