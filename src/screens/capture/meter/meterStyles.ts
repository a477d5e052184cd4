import { StyleSheet } from 'react-native';
import { EQUAL_COLUMN, MEDIA_COLORS, RADIUS, SPACING, SPLIT_ROW } from '../../../theme/tokens';

/** The card styles that `LevelMeter` and `RecordingMeter` share. */
export const meterStyles = StyleSheet.create({
  card: {
    gap: SPACING.xs,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADIUS.card,
    backgroundColor: MEDIA_COLORS.capsule,
  },
  header: SPLIT_ROW,
  // It takes the remaining width, so that a longer number never wraps the header.
  readout: EQUAL_COLUMN,
  link: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
