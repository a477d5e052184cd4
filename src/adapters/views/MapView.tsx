import { type ReactElement, useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import AppleMapView, { Marker, type Region } from 'react-native-maps';
import type { MapBounds, MapMarker, MapViewProps } from '../../ports/views';
import { logError } from '../logError';
import { normalizeBounds, wrapLongitude } from './mapBounds';

/** The iOS map, on Apple Maps. Android uses MapView.android.tsx. */
export function MapView({
  initialBounds,
  markers,
  colorScheme,
  onMarkerPress,
  onBoundsChange,
}: MapViewProps): ReactElement {
  const [isVoiceOverOn, setIsVoiceOverOn] = useState(false);
  useEffect(() => {
    AccessibilityInfo.isScreenReaderEnabled().then(setIsVoiceOverOn, (error: unknown) =>
      logError('Reading the VoiceOver status failed', error),
    );
  }, []);

  return (
    <AppleMapView
      style={StyleSheet.absoluteFill}
      initialRegion={convertBoundsToRegion(initialBounds)}
      userInterfaceStyle={colorScheme}
      rotateEnabled={false}
      pitchEnabled={false}
      onRegionChangeComplete={(region) => onBoundsChange(convertRegionToBounds(region))}
    >
      {markers.map((marker) => (
        <BottomAnchoredMarker
          key={marker.id}
          marker={marker}
          hasTitle={isVoiceOverOn}
          onPress={() => onMarkerPress(marker.id)}
        />
      ))}
    </AppleMapView>
  );
}

interface BottomAnchoredMarkerProps {
  marker: MapMarker;
  /**
   * react-native-maps makes the native marker one accessibility element, which hides its child's label and takes no
   * `accessibilityLabel`. Only a title names it, but a title also opens a callout.
   */
  hasTitle: boolean;
  onPress: () => void;
}

/** Apple Maps centres a marker and ignores `anchor`, so the marker is shifted by half its measured height. */
function BottomAnchoredMarker({ marker, hasTitle, onPress }: BottomAnchoredMarkerProps): ReactElement {
  const [heightPt, setHeightPt] = useState(0);
  return (
    <Marker
      coordinate={{ latitude: marker.lat, longitude: wrapLongitude(marker.lon) }}
      centerOffset={{ x: 0, y: -heightPt / 2 }}
      title={hasTitle ? marker.accessibilityLabel : undefined}
      onPress={onPress}
    >
      <View
        // The native marker takes its size and its touch area from its first native child.
        collapsable={false}
        accessible
        accessibilityRole="button"
        accessibilityLabel={marker.accessibilityLabel}
        onAccessibilityTap={onPress}
        onLayout={({ nativeEvent }) => setHeightPt(nativeEvent.layout.height)}
      >
        {marker.content}
      </View>
    </Marker>
  );
}

function convertBoundsToRegion({ west, south, east, north }: MapBounds): Region {
  return {
    latitude: (south + north) / 2,
    longitude: wrapLongitude((west + east) / 2),
    latitudeDelta: Math.min(north - south, 180),
    longitudeDelta: Math.min(east - west, 360),
  };
}

function convertRegionToBounds({ latitude, longitude, latitudeDelta, longitudeDelta }: Region): MapBounds {
  return normalizeBounds({
    west: longitude - longitudeDelta / 2,
    south: latitude - latitudeDelta / 2,
    east: longitude + longitudeDelta / 2,
    north: latitude + latitudeDelta / 2,
  });
}
