import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useLayoutSize } from '../hooks/useLayoutSize';
import { MEDIA_COLORS } from '../theme/tokens';

interface ScrimProps {
  /** `offset` runs from 0 at the top to 1 at the bottom. */
  stops: readonly { offset: number; stopOpacity: number }[];
  color?: string;
}

/** A gradient that fills its parent, such as a black one that keeps text over an image readable. */
export function Scrim({ stops, color = MEDIA_COLORS.black }: ScrimProps): ReactElement {
  const [size, handleLayout] = useLayoutSize();
  const gradientId = useId();
  return (
    <View onLayout={handleLayout} style={styles.scrim}>
      <Svg {...size}>
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            {stops.map((stop) => (
              <Stop key={stop.offset} stopColor={color} {...stop} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect {...size} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ scrim: { ...StyleSheet.absoluteFill, pointerEvents: 'none' } });
