import { Camera, Map as MapLibreMap, type MapRef, Marker } from '@maplibre/maplibre-react-native';
import { type ReactElement, useRef } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import type { MapViewProps } from '../../ports/views';
import { logError } from '../logError';
import { normalizeBounds } from './mapBounds';

const STYLE_URLS = {
  light: 'https://tiles.openfreemap.org/styles/positron',
  dark: 'https://tiles.openfreemap.org/styles/dark',
};
/** OpenFreeMap requires this credit on the map. */
const ATTRIBUTION = 'OpenFreeMap © OpenMapTiles Data from OpenStreetMap';

/** The Android map, on MapLibre and OpenFreeMap, which need no API key. */
export function MapView({
  initialBounds,
  markers,
  colorScheme,
  onMarkerPress,
  onBoundsChange,
  onLoadError,
}: MapViewProps): ReactElement {
  const mapRef = useRef<MapRef>(null);

  function showAttributionLinks(): void {
    mapRef.current?.showAttribution().catch((error: unknown) => logError('Showing the map attribution failed', error));
  }

  return (
    <View style={StyleSheet.absoluteFill}>
      <MapLibreMap
        ref={mapRef}
        mapStyle={STYLE_URLS[colorScheme]}
        // The default surface ignores screen transitions.
        androidView="texture"
        attribution={false}
        logo={false}
        touchRotate={false}
        touchPitch={false}
        onRegionDidChange={({ nativeEvent }) => {
          // Despite its type, MapLibre's event has no `bounds` if the native map could not compute them.
          if (!Array.isArray(nativeEvent.bounds)) return;
          const [west, south, east, north] = nativeEvent.bounds;
          onBoundsChange(normalizeBounds({ west, south, east, north }));
        }}
        onDidFailLoadingMap={() => onLoadError()}
      >
        <Camera
          initialViewState={{
            bounds: [initialBounds.west, initialBounds.south, initialBounds.east, initialBounds.north],
          }}
        />
        {markers.map(({ id, lat, lon, accessibilityLabel, content }) => (
          <Marker key={id} id={id} lngLat={[lon, lat]} anchor="bottom" onPress={() => onMarkerPress(id)}>
            <View
              accessible
              accessibilityRole="button"
              accessibilityLabel={accessibilityLabel}
              accessibilityActions={[{ name: 'activate' }]}
              onAccessibilityAction={() => onMarkerPress(id)}
            >
              {content}
            </View>
          </Marker>
        ))}
      </MapLibreMap>
      <Pressable accessibilityRole="link" hitSlop={14} style={styles.attribution} onPress={showAttributionLinks}>
        <Text style={styles.attributionText}>{ATTRIBUTION}</Text>
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  // At the top, because the navigation bar can cover the bottom of the map.
  attribution: {
    position: 'absolute',
    top: 0,
    alignSelf: 'center',
    paddingHorizontal: 8,
    paddingVertical: 1,
    borderBottomLeftRadius: 8,
    borderBottomRightRadius: 8,
    backgroundColor: 'rgba(0, 0, 0, 0.6)',
  },
  attributionText: { color: 'white', fontSize: 11 },
});
