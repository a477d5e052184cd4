import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { formatInteger } from '../../core/format/quantities';
import { MEDIA_COLORS, RADIUS, SPACING } from '../../theme/tokens';

interface PagerProps {
  index: number;
  count: number;
  isFullScreen: boolean;
  onChange: (index: number) => void;
}

/** Previous and next, over the picture. */
export function Pager({ index, count, isFullScreen, onChange }: PagerProps): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.pager, isFullScreen && { left, right }]}>
      <IconButton
        isOverMedia
        icon={ChevronLeft}
        label="Previous recording"
        isDisabled={index === 0}
        onPress={() => onChange(index - 1)}
      />
      <View style={[styles.position, { top: isFullScreen ? top + SPACING.lg : SPACING.sm }]}>
        <Text variant="caption" weight="medium" isTabular style={styles.positionText}>
          {formatInteger(index + 1)} of {formatInteger(count)}
        </Text>
      </View>
      <IconButton
        isOverMedia
        icon={ChevronRight}
        label="Next recording"
        isDisabled={index === count - 1}
        onPress={() => onChange(index + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pager: {
    ...StyleSheet.absoluteFill,
    marginHorizontal: SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  position: {
    position: 'absolute',
    left: 0,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.capsule,
    backgroundColor: MEDIA_COLORS.capsule,
  },
  positionText: { color: MEDIA_COLORS.white },
});
