import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Capsule } from '../../components/Capsule';
import { Touchable } from '../../components/Touchable';
import type { Pin } from '../../core/map/pins';
import type { ViewSize } from '../../core/map/projection';
import { useTheme } from '../../theme/ThemeProvider';
import { SPACING } from '../../theme/tokens';
import { getPinLabel, PIN_SIZE_PT, PinView } from './PinView';

const GRID_PITCH_PT = 40;

function createGridPath({ width, height }: ViewSize): string {
  let path = '';
  for (let x = GRID_PITCH_PT; x < width; x += GRID_PITCH_PT) path += `M${x} 0V${height}`;
  for (let y = GRID_PITCH_PT; y < height; y += GRID_PITCH_PT) path += `M0 ${y}H${width}`;
  return path;
}

interface OfflineMapProps {
  size: ViewSize;
  pins: readonly Pin[];
  selectedPinId: string | undefined;
  onPinPress: (pinId: string) => void;
}

/** The pins at their relative positions, on a blank grid. */
export function OfflineMap({ size, pins, selectedPinId, onPinPress }: OfflineMapProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.map, { backgroundColor: colors.fill }]}>
      <Svg {...size} style={StyleSheet.absoluteFill}>
        <Path d={createGridPath(size)} stroke={colors.chartBar} strokeOpacity={0.35} />
      </Svg>
      <View>
        <Capsule icon={WifiOff} label="Map unavailable offline" />
      </View>
      {pins.map((pin) => (
        <Touchable
          key={pin.id}
          label={getPinLabel(pin)}
          onPress={() => onPinPress(pin.id)}
          style={{ position: 'absolute', left: pin.x - PIN_SIZE_PT.width / 2, top: pin.y - PIN_SIZE_PT.height }}
        >
          <PinView pin={pin} isSelected={pin.id === selectedPinId} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ map: { flex: 1, padding: SPACING.md } });
