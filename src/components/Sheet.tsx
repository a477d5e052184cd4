import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import PenOff from 'lucide-react-native/icons/pen-off';
import { createContext, useContext, useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useContentInsets } from '../hooks/useContentInsets';
import { useFeedback, type DialogOptions } from '../hooks/useFeedback';
import { useLayoutSize } from '../hooks/useLayoutSize';
import { ThemeProvider, useTheme } from '../theme/ThemeProvider';
import { MAX_CONTENT_WIDTH_PT, MEDIA_COLORS, SPACING } from '../theme/tokens';
import { doubleTapGuard } from './doubleTapGuard';
import { FeedbackLayer } from './feedback/FeedbackLayer';
import { SheetHeader, type SheetHeaderProps } from './SheetHeader';
import { COMMON_SHEET_PROPS } from './SheetParts';

const DISCARD_DIALOG: DialogOptions = {
  icon: PenOff,
  title: 'Discard your changes?',
  message: 'What you entered has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

interface SheetProps extends Omit<SheetHeaderProps, 'onDismiss'> {
  /** A drag, a tap outside the sheet and the system's back gesture then ask before they call `onClose`. */
  hasUnsavedInput?: boolean;
  children: ReactNode;
}

/** `BottomSheet` takes its handle as a component type, which must stay the same while the header's props change. */
const HeaderContext = createContext<ReactNode>(null);

function SheetHandle(): ReactNode {
  return useContext(HeaderContext);
}

function SheetPanel({ children, ...headerProps }: SheetProps & SheetHeaderProps): ReactElement {
  const sheetRef = useRef<BottomSheet>(null);
  const [containerSize, handleContainerLayout] = useLayoutSize();
  const [dismissCount, setDismissCount] = useState(0);
  const contentStyle = [styles.content, { paddingBottom: useContentInsets().paddingBottom }];
  // The margin is required: after the container resizes, @gorhom/bottom-sheet ignores a move to position 0.
  const maxHeight = containerSize.height - SPACING.md;

  function handleDragDismiss(): void {
    setDismissCount((count) => count + 1);
    headerProps.onDismiss();
  }

  // A sheet that is still mounted after a drag has unsaved input or new content, and slides back in.
  useEffect(() => {
    if (dismissCount > 0) sheetRef.current?.expand();
  }, [dismissCount]);

  return (
    <View onLayout={handleContainerLayout} onAccessibilityEscape={headerProps.onDismiss} style={styles.container}>
      {maxHeight > 0 && (
        <HeaderContext value={<SheetHeader {...headerProps} />}>
          <BottomSheet
            {...COMMON_SHEET_PROPS}
            ref={sheetRef}
            handleComponent={SheetHandle}
            maxDynamicContentSize={maxHeight}
            enablePanDownToClose
            onClose={handleDragDismiss}
          >
            <BottomSheetScrollView keyboardShouldPersistTaps="handled" alwaysBounceVertical={false}>
              <View style={contentStyle}>{children}</View>
            </BottomSheetScrollView>
          </BottomSheet>
        </HeaderContext>
      )}
    </View>
  );
}

/**
 * A modal bottom sheet, open for as long as it is mounted. It has the app's appearance, also over a dark screen. Never
 * unmount it while a `Sheet` inside it is open: iOS dismisses only the inner `Modal`, and the outer one blocks the app.
 */
export function Sheet(props: SheetProps): ReactElement {
  const feedback = useFeedback();
  const { rootColorScheme } = useTheme();
  const { top } = useSafeAreaInsets();

  async function confirmDiscard(): Promise<void> {
    if (await feedback.showDialog(DISCARD_DIALOG)) props.onClose();
  }

  function handleDismiss(): void {
    if (props.hasUnsavedInput) void confirmDiscard();
    else props.onClose();
  }

  function handleBackdropPress(): void {
    if (doubleTapGuard.acceptPress()) handleDismiss();
  }

  /** A `Modal` receives Android's back gesture in place of `BackHandler`, on which a dialog listens. */
  function handleBack(): void {
    const { dialog, progress } = feedback.store.getState();
    if (dialog) dialog.closeDialog(false);
    else if (!progress) handleDismiss();
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={handleBack}
    >
      {/* On Android a `Modal` is outside the app's root view, and gestures need one. */}
      <GestureHandlerRootView>
        {/* A sheet covers the Listening bar, so it needs the window's insets and not its screen's. */}
        <SafeAreaProvider>
          <ThemeProvider colorScheme={rootColorScheme}>
            <FeedbackLayer>
              <Pressable accessible={false} focusable={false} onPress={handleBackdropPress} style={styles.backdrop} />
              <KeyboardAvoidingView
                behavior="padding"
                pointerEvents="box-none"
                style={[styles.window, { paddingTop: top }]}
              >
                <SheetPanel {...props} onDismiss={handleDismiss} />
              </KeyboardAvoidingView>
            </FeedbackLayer>
          </ThemeProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: MEDIA_COLORS.backdrop },
  window: { flex: 1, alignItems: 'center' },
  container: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH_PT, pointerEvents: 'box-none' },
  content: { gap: SPACING.lg, paddingHorizontal: SPACING.lg },
});
