import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EQUAL_COLUMN, SPACING, TEXT_VARIANTS, TOUCH_TARGET_SIZE_PT } from '../../theme/tokens';

interface CaptureLayoutProps {
  isLandscape: boolean;
  leadingButton: ReactNode;
  trailingButton: ReactNode;
  status: ReactNode;
  center: ReactNode;
  notices: ReactNode;
  chips: ReactNode;
  card: ReactNode;
  modeToggle: ReactNode;
  mainButtons: ReactNode;
  summary: ReactNode;
}

/** Arranges the controls over the camera's image. */
export function CaptureLayout({ isLandscape, ...slots }: CaptureLayoutProps): ReactElement {
  const insets = useSafeAreaInsets();
  const padding = {
    paddingTop: Math.max(insets.top + SPACING.xs, SPACING.lg),
    paddingBottom: Math.max(insets.bottom, SPACING.sm),
    paddingLeft: Math.max(insets.left, SPACING.lg),
    paddingRight: Math.max(insets.right, SPACING.lg),
  };
  // On a small phone a notice stays whole and pushes the card out of view, never the main buttons.
  const scrollArea = (
    <ScrollView alwaysBounceVertical={false} style={styles.scrollArea} contentContainerStyle={styles.scrollContent}>
      {slots.center}
      {slots.notices}
      {slots.chips}
      {slots.card}
    </ScrollView>
  );

  // The keys make a rotation mount new views, because Yoga keeps the old flex basis of a mounted one.
  if (isLandscape) {
    return (
      <View key="landscape" style={[styles.landscape, padding]}>
        <View style={styles.topBar}>
          <View style={styles.topBarSide}>
            <View style={styles.cornerButton}>{slots.leadingButton}</View>
            {slots.trailingButton}
          </View>
          {slots.status}
          <View style={[styles.topBarSide, styles.topBarEnd]}>{slots.modeToggle}</View>
        </View>
        <View style={styles.columns}>
          <View style={styles.spacerColumn} />
          <View style={styles.centerColumn}>
            {scrollArea}
            <View>{slots.summary}</View>
          </View>
          <View style={styles.mainColumn}>{slots.mainButtons}</View>
        </View>
      </View>
    );
  }
  return (
    <View key="portrait" style={[styles.portrait, padding]}>
      <View style={styles.topBar}>
        <View style={styles.cornerButton}>{slots.leadingButton}</View>
        {slots.status}
        <View style={styles.cornerButton}>{slots.trailingButton}</View>
      </View>
      {scrollArea}
      {slots.modeToggle}
      <View>
        {slots.mainButtons}
        <View style={styles.summary}>{slots.summary}</View>
      </View>
    </View>
  );
}

const SIDE_COLUMN_WIDTH_PT = 152;

const styles = StyleSheet.create({
  portrait: { flex: 1, gap: SPACING.md },
  topBar: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: SPACING.xs },
  cornerButton: { width: TOUCH_TARGET_SIZE_PT, height: TOUCH_TARGET_SIZE_PT },
  scrollArea: { flex: 1 },
  scrollContent: { flexGrow: 1, justifyContent: 'flex-end', gap: SPACING.sm },
  // Two lines high, so that a longer summary does not move the buttons.
  summary: {
    minHeight: 2 * TEXT_VARIANTS.caption.lineHeight + SPACING.sm,
    justifyContent: 'center',
    paddingTop: SPACING.sm,
  },
  landscape: { flex: 1, gap: SPACING.sm },
  topBarSide: { ...EQUAL_COLUMN, flexDirection: 'row', gap: SPACING.md },
  topBarEnd: { justifyContent: 'flex-end' },
  columns: { flex: 1, flexDirection: 'row', gap: SPACING.md },
  spacerColumn: { flexBasis: SIDE_COLUMN_WIDTH_PT, flexShrink: 100 },
  centerColumn: { flexBasis: 360, flexGrow: 1, flexShrink: 1, gap: SPACING.sm },
  mainColumn: { width: SIDE_COLUMN_WIDTH_PT, justifyContent: 'center' },
});
