import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useContentInsets } from '../hooks/useContentInsets';
import { createThemedStyles } from '../theme/ThemeProvider';
import { MAX_CONTENT_WIDTH, MEDIA_COLORS, RADIUS, SPACING, TRANSITION_MS } from '../theme/tokens';
import { Button } from './Button';
import { Toast } from './feedback/Toast';
import { Text } from './Text';

const SLIDE_DISTANCE = 80;

interface SheetProps {
  title: string;
  onClose: () => void;
  closeLabel?: string;
  /** Keeps a stray tap outside the sheet from discarding typed text. */
  hasUnsavedInput?: boolean;
  /** Set it when the content is a list that scrolls by itself. */
  hasOwnScrolling?: boolean;
  children: ReactNode;
}

/** A bottom sheet, open for as long as it is mounted. It covers dialogs, so close it before showing one. */
export function Sheet({
  title,
  onClose,
  closeLabel = 'Done',
  hasUnsavedInput,
  hasOwnScrolling,
  children,
}: SheetProps): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { paddingBottom } = useContentInsets();
  const contentStyle = [styles.content, { paddingBottom }];
  const translateY = useSharedValue(SLIDE_DISTANCE);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: translateY.get() }] }));

  useEffect(() => translateY.set(withTiming(0, { duration: TRANSITION_MS })), [translateY]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <Pressable
        accessible={false}
        focusable={false}
        onPress={hasUnsavedInput ? undefined : onClose}
        style={styles.backdrop}
      />
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        style={[styles.container, { paddingTop: top + SPACING.md }]}
      >
        <Animated.View onAccessibilityEscape={onClose} style={[styles.sheet, slideStyle]}>
          <View style={styles.header}>
            <Text variant="heading" role="heading">
              {title}
            </Text>
            <Button variant="plain" label={closeLabel} onPress={onClose} />
          </View>
          {hasOwnScrolling ? (
            <View style={[contentStyle, styles.shrinkable]}>{children}</View>
          ) : (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              contentContainerStyle={contentStyle}
            >
              {children}
            </ScrollView>
          )}
        </Animated.View>
      </KeyboardAvoidingView>
      <Toast />
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: MEDIA_COLORS.backdrop },
  container: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.background,
    boxShadow: `0 0 0 1px ${colors.separator}`,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: SPACING.xl,
    paddingRight: SPACING.md,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
  },
  content: { gap: SPACING.lg, paddingHorizontal: SPACING.lg },
  shrinkable: { flexShrink: 1 },
}));
