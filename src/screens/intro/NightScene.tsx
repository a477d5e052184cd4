import Bird from 'lucide-react-native/icons/bird';
import Dog from 'lucide-react-native/icons/dog';
import House from 'lucide-react-native/icons/house';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { COLORS } from '../../theme/tokens';

const SUBJECT_ICONS = { dog: Dog, bird: Bird, house: House };
const SCENE_COLORS = { sky: '#1d2745', moon: '#f3ead2', farHill: '#151c33', nearHill: '#0d1222' };
const STARS = [
  [24, 30],
  [58, 62],
  [92, 22],
  [138, 40],
  [196, 20],
  [206, 58],
  [304, 92],
  [300, 20],
] as const;

/** A drawing of what a camera might see at night. It fills its parent. */
export function NightScene({ subject }: { subject: keyof typeof SUBJECT_ICONS }): ReactElement {
  const [size, handleLayout] = useLayoutSize();
  const Icon = SUBJECT_ICONS[subject];
  return (
    <View onLayout={handleLayout} style={styles.scene}>
      <Svg {...size} viewBox="0 0 320 200" preserveAspectRatio="xMidYMid slice" style={StyleSheet.absoluteFill}>
        {STARS.map(([x, y]) => (
          <Circle key={x} cx={x} cy={y} r={1.4} fill={SCENE_COLORS.moon} opacity={0.7} />
        ))}
        <Circle cx={258} cy={72} r={32} fill={SCENE_COLORS.moon} opacity={0.08} />
        <Circle cx={258} cy={72} r={18} fill={SCENE_COLORS.moon} />
        <Path d="M0 128Q60 92 140 126T320 116V200H0Z" fill={SCENE_COLORS.farHill} />
        <Path
          d="M0 172Q150 128 320 168V200H0ZM22 168L42 96L62 162ZM50 162L66 116L82 158Z"
          fill={SCENE_COLORS.nearHill}
        />
      </Svg>
      <View style={{ marginTop: size.height * 0.16 }}>
        <Icon size={size.height * 0.44} strokeWidth={1.5} color={COLORS.dark.accent} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: SCENE_COLORS.sky },
});
