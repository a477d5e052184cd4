import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { Thumbnail } from '../../components/Thumbnail';
import { formatCount } from '../../core/format/quantities';
import { findVisibleThumbnailPath } from '../../core/library/recording';
import type { Pin } from '../../core/map/pins';
import { useTheme } from '../../theme/ThemeProvider';
import { COLORS, MEDIA_COLORS, RADIUS } from '../../theme/tokens';

export const PIN_SIZE_PT = { width: 80, height: 72 };
const MAX_SHOWN_COUNT = 999;

export function getPinLabel(pin: Pin): string {
  return `Pin, ${formatCount(pin.recordings.length, 'recording')}`;
}

/** A thumbnail with a pointer at its bottom centre. The count lies inside `PIN_SIZE_PT`, because Android clips markers. */
export function PinView({ pin, isSelected }: { pin: Pin; isSelected: boolean }): ReactElement {
  const { colors } = useTheme();
  const color = isSelected ? colors.accent : MEDIA_COLORS.white;
  const count = pin.recordings.length;
  return (
    <View style={styles.pin}>
      <View style={[styles.frame, { backgroundColor: color }]}>
        <View style={[styles.pointer, { backgroundColor: color }]} />
        <Thumbnail
          recording={pin.recordings.find(findVisibleThumbnailPath) ?? pin.recordings[0]}
          size={50}
          style={styles.thumbnail}
        />
      </View>
      {count > 1 && (
        <View style={styles.badge}>
          <Text variant="caption" weight="bold" allowFontScaling={false} style={styles.badgeText}>
            {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pin: { ...PIN_SIZE_PT, alignItems: 'center', justifyContent: 'flex-end', paddingBottom: 7 },
  frame: { padding: 3, borderRadius: 16, boxShadow: '0 1px 6px rgba(0, 0, 0, 0.3)' },
  thumbnail: { borderRadius: 13 },
  pointer: {
    position: 'absolute',
    bottom: -5,
    alignSelf: 'center',
    width: 12,
    height: 12,
    borderRadius: 2,
    transform: [{ rotate: '45deg' }],
  },
  badge: {
    position: 'absolute',
    top: 0,
    right: 2,
    minWidth: 24,
    alignItems: 'center',
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderWidth: 1,
    borderColor: MEDIA_COLORS.white,
    borderRadius: RADIUS.capsule,
    backgroundColor: COLORS.dark.surface,
  },
  badgeText: { color: MEDIA_COLORS.white },
});
