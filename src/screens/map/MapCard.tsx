import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets, type EdgeInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../components/IconButton';
import { RecordingList } from '../../components/RecordingList';
import { Text } from '../../components/Text';
import type { Recording } from '../../core/library/recording';
import type { ViewPoint, ViewSize } from '../../core/map/projection';
import { createThemedStyles } from '../../theme/ThemeProvider';
import { RADIUS, SPACING } from '../../theme/tokens';
import { PIN_SIZE_PT } from './PinView';

const MARGIN_PT = SPACING.md;
/** Stays free for the map's attribution. */
const BOTTOM_MARGIN_PT = 36;
const MAX_MAP_FRACTION = 0.42;

/** Positions the card on the side of `pin` that has more space. */
function getCardFrame({ width, height }: ViewSize, pin: ViewPoint, insets: EdgeInsets): ViewStyle {
  const left = MARGIN_PT + insets.left;
  const right = MARGIN_PT + insets.right;
  const bottom = BOTTOM_MARGIN_PT + insets.bottom;
  if (width > height * 1.5) {
    const side = pin.x > width / 2 ? { left } : { right };
    return {
      ...side,
      top: MARGIN_PT,
      width: (width - left - right) * MAX_MAP_FRACTION,
      maxHeight: height - MARGIN_PT - bottom,
    };
  }
  const heightAbove = pin.y - PIN_SIZE_PT.height - 2 * MARGIN_PT;
  const heightBelow = height - bottom - pin.y - MARGIN_PT;
  const side = heightAbove > heightBelow ? { top: MARGIN_PT } : { bottom };
  return { ...side, left, right, maxHeight: Math.min(Math.max(heightAbove, heightBelow), height * MAX_MAP_FRACTION) };
}

interface MapCardProps {
  title: string;
  recordings: readonly Recording[];
  mapSize: ViewSize;
  /** The position of the pin that must stay visible. */
  pin?: ViewPoint;
  onClose: () => void;
}

/** Lies over the map, because resizing the map would regroup its pins. */
export function MapCard({ title, recordings, mapSize, pin = { x: 0, y: 0 }, onClose }: MapCardProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.card, getCardFrame(mapSize, pin, useSafeAreaInsets())]}>
      <View style={styles.header}>
        <Text weight="semibold" role="heading">
          {title}
        </Text>
        <IconButton icon={X} label="Close" color="textSecondary" onPress={onClose} />
      </View>
      <RecordingList recordings={recordings} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    position: 'absolute',
    borderWidth: 1,
    borderColor: colors.separator,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
    boxShadow: '0 2px 16px rgba(0, 0, 0, 0.2)',
  },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', paddingLeft: SPACING.lg },
}));
