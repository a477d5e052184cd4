import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View, type LayoutRectangle } from 'react-native';
import type { MapBounds, MapViewProps } from '../../src/ports/views';

const PALETTES = {
  light: { land: '#f1eee6', park: '#d5e7c6', water: '#b4d7ee', street: '#ffffff' },
  dark: { land: '#23272e', park: '#22382f', water: '#1d3550', street: '#393f49' },
};

/** Widens `bounds` along one axis to the shape of the view, as a real map does. */
function widenBounds({ west, south, east, north }: MapBounds, { width, height }: LayoutRectangle): MapBounds {
  const lat = (south + north) / 2;
  const lon = (west + east) / 2;
  const spanRatio = width / height / Math.cos((lat * Math.PI) / 180);
  const latRadius = Math.max(north - south, (east - west) / spanRatio) / 2;
  const lonRadius = latRadius * spanRatio;
  return { west: lon - lonRadius, south: lat - latRadius, east: lon + lonRadius, north: lat + latRadius };
}

/** Static shapes that stand in for map tiles at every location. */
function Backdrop({ colorScheme }: Pick<MapViewProps, 'colorScheme'>): ReactElement {
  const { land, park, water, street } = PALETTES[colorScheme];
  return (
    <svg aria-hidden viewBox="0 0 800 800" preserveAspectRatio="xMidYMid slice" width="100%" height="100%">
      <pattern id="streets" width="150" height="116" patternUnits="userSpaceOnUse" patternTransform="rotate(-14)">
        <path d="M0 8H150M0 66H150M8 0V116M62 8V66M104 66V116M104 0V8" stroke={street} strokeWidth="4" />
      </pattern>
      <rect width="800" height="800" fill={land} />
      <rect width="800" height="800" fill="url(#streets)" />
      <path
        d="M452 96 640 48 682 218 496 266ZM120 560 300 470 372 640 170 740ZM20 150 150 118 178 230 48 262Z"
        fill={park}
      />
      <g fill="none">
        <path d="M-20 690C180 720 250 590 390 610S560 520 600 450 740 390 820 400" stroke={water} strokeWidth="34" />
        <path
          d="M290-20C330 200 400 380 420 520S470 720 500 820M-20 440 380 350 820 250"
          stroke={street}
          strokeWidth="12"
        />
      </g>
    </svg>
  );
}

/** Places the markers by their coordinates. It does not pan or zoom. */
export function MapView({
  initialBounds,
  markers,
  colorScheme,
  onMarkerPress,
  onBoundsChange,
}: MapViewProps): ReactElement {
  const [bounds, setBounds] = useState(initialBounds);

  function handleLayout(layout: LayoutRectangle): void {
    // The navigator hides a covered screen, which then measures zero.
    if (layout.height === 0) return;
    const visibleBounds = widenBounds(initialBounds, layout);
    setBounds(visibleBounds);
    onBoundsChange(visibleBounds);
  }

  return (
    <View style={styles.map} onLayout={(event) => handleLayout(event.nativeEvent.layout)}>
      <Backdrop colorScheme={colorScheme} />
      {markers.map(({ id, lat, lon, accessibilityLabel, content }) => {
        const x = ((lon - bounds.west + 360) % 360) / (bounds.east - bounds.west);
        const y = (bounds.north - lat) / (bounds.north - bounds.south);
        return (
          <Pressable
            key={id}
            role="button"
            aria-label={accessibilityLabel}
            onPress={() => onMarkerPress(id)}
            style={[styles.marker, { left: `${x * 100}%`, top: `${y * 100}%` }]}
          >
            {content}
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { position: 'absolute', inset: 0, overflow: 'hidden' },
  marker: { position: 'absolute', transform: 'translate(-50%, -100%)' },
});
