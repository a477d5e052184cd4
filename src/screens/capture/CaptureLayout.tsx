import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING, TEXT_VARIANTS, TOUCH_TARGET_SIZE } from '../../theme/tokens';

interface CaptureLayoutProps {
  isLandscape: boolean;
  /** Settings, or Dim while armed. */
  leadingButton: ReactNode;
  flipButton: ReactNode;
  status: ReactNode;
  center: ReactNode;
  notice: ReactNode;
  meter: ReactNode;
  modeToggle: ReactNode;
  mainButtons: ReactNode;
  summary: ReactNode;
}

/** Arranges the controls over the picture. */
export function CaptureLayout({ isLandscape, ...slots }: CaptureLayoutProps): ReactElement {
  const insets = useSafeAreaInsets();
  const padding = {
    paddingTop: Math.max(insets.top + SPACING.xs, SPACING.lg),
    paddingBottom: Math.max(insets.bottom, SPACING.sm),
    paddingLeft: Math.max(insets.left, SPACING.lg),
    paddingRight: Math.max(insets.right, SPACING.lg),
  };
  const messages = (
    <ScrollView alwaysBounceVertical={false} style={styles.messages} contentContainerStyle={styles.messagesContent}>
      {slots.center}
      {slots.notice}
    </ScrollView>
  );

  // The keys make a rotation mount new views, because Yoga keeps the old flex basis of a mounted one.
  if (isLandscape) {
    return (
      <View key="landscape" style={[styles.landscape, padding]}>
        <View style={styles.cornerColumn}>
          <View style={styles.cornerButton}>{slots.leadingButton}</View>
          {slots.flipButton}
        </View>
        <View style={styles.centerColumn}>
          <View style={styles.statusLine}>{slots.status}</View>
          {messages}
          {slots.meter}
          <View>{slots.summary}</View>
        </View>
        <View style={styles.mainColumn}>
          <View>{slots.modeToggle}</View>
          {slots.mainButtons}
        </View>
      </View>
    );
  }
  return (
    <View key="portrait" style={[styles.portrait, padding]}>
      <View style={styles.topBar}>
        <View style={styles.cornerButton}>{slots.leadingButton}</View>
        {slots.status}
        <View style={styles.cornerButton}>{slots.flipButton}</View>
      </View>
      {messages}
      {slots.meter}
      {slots.modeToggle}
      <View>
        {slots.mainButtons}
        <View style={styles.summary}>{slots.summary}</View>
      </View>
    </View>
  );
}

const SIDE_COLUMN_WIDTH = 172;

const styles = StyleSheet.create({
  portrait: { flex: 1, gap: SPACING.md },
  topBar: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: SPACING.xs },
  cornerButton: { width: TOUCH_TARGET_SIZE, height: TOUCH_TARGET_SIZE },
  messages: { flex: 1 },
  messagesContent: { flexGrow: 1, justifyContent: 'flex-end' },
  // Room for two lines, so that a longer summary does not move the buttons.
  summary: {
    minHeight: 2 * TEXT_VARIANTS.caption.lineHeight + SPACING.sm,
    justifyContent: 'center',
    paddingTop: SPACING.sm,
  },
  landscape: { flex: 1, flexDirection: 'row', gap: SPACING.md },
  cornerColumn: { flexBasis: SIDE_COLUMN_WIDTH, flexShrink: 100, minWidth: TOUCH_TARGET_SIZE, gap: SPACING.md },
  centerColumn: { flexBasis: 340, flexGrow: 1, flexShrink: 1, gap: SPACING.sm },
  statusLine: { minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
  mainColumn: { minWidth: SIDE_COLUMN_WIDTH, justifyContent: 'space-between', paddingBottom: SPACING.xl },
});
