import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { MEDIA_COLORS } from '../../theme/tokens';

const GRADIENT_STOPS = [
  { offset: 0, stopOpacity: 0.55 },
  { offset: 0.16, stopOpacity: 0 },
  { offset: 0.6, stopOpacity: 0 },
  { offset: 0.84, stopOpacity: 0.68 },
  { offset: 1, stopOpacity: 0.85 },
];

/** Darkens the picture behind the status bar and the summary line. */
export function Scrim(): ReactElement {
  const [size, handleLayout] = useLayoutSize();
  return (
    <View onLayout={handleLayout} style={StyleSheet.absoluteFill}>
      <Svg {...size}>
        <Defs>
          <LinearGradient id="scrim" x1={0} y1={0} x2={0} y2={1}>
            {GRADIENT_STOPS.map((stop) => (
              <Stop key={stop.offset} stopColor={MEDIA_COLORS.black} {...stop} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect {...size} fill="url(#scrim)" />
      </Svg>
    </View>
  );
}
