import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COMMON_SHEET_PROPS, SheetGrabber } from '../../components/SheetParts';
import { Touchable } from '../../components/Touchable';
import { clamp } from '../../core/clamp';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useTheme } from '../../theme/ThemeProvider';
import { SPACING, TEXT_VARIANTS, TOUCH_TARGET_SIZE_PT } from '../../theme/tokens';

/** The grabber, and the padding of a line of chips and of the row under it. */
const COLLAPSED_PADDING_HEIGHT_PT = 84;
const COLLAPSED_TEXT_HEIGHT_PT = TEXT_VARIANTS.callout.lineHeight + TEXT_VARIANTS.body.lineHeight;
const HEADER_HEIGHT_PT = TOUCH_TARGET_SIZE_PT + SPACING.lg;

/** Independent of the recording, so that the playback controls above the sheet never move. */
export function useCollapsedSheetHeight(): number {
  const { systemFontScale, maxFontScale } = useTheme();
  return COLLAPSED_PADDING_HEIGHT_PT + COLLAPSED_TEXT_HEIGHT_PT * clamp(systemFontScale, 1, maxFontScale);
}

interface DetailsSheetProps {
  isExpanded: boolean;
  onChange: (isExpanded: boolean) => void;
  /** How much of the parent the keyboard covers. */
  keyboardInset: number;
  children: ReactNode;
}

/** A sheet at the bottom of its parent that drags up to show all of `children`, and never closes. */
export function DetailsSheet({ isExpanded, onChange, keyboardInset, children }: DetailsSheetProps): ReactElement {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const [{ height }, handleLayout] = useLayoutSize();
  const collapsedHeight = useCollapsedSheetHeight();

  return (
    <View onLayout={handleLayout} style={[styles.container, { bottom: keyboardInset }]}>
      {height > 0 && (
        <BottomSheet
          {...COMMON_SHEET_PROPS}
          index={isExpanded ? 1 : 0}
          onChange={(index) => onChange(index > 0)}
          snapPoints={[collapsedHeight]}
          // The content's height is the second snap point, which must stay above the first.
          maxDynamicContentSize={Math.max(collapsedHeight + 1, height - top - HEADER_HEIGHT_PT)}
          handleComponent={null}
          backgroundStyle={{ backgroundColor: colors.surface }}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled" alwaysBounceVertical={false}>
            <Touchable label="Details" aria-expanded={isExpanded} onPress={() => onChange(!isExpanded)}>
              <SheetGrabber />
            </Touchable>
            <View style={styles.content}>{children}</View>
          </BottomSheetScrollView>
        </BottomSheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
  content: { paddingHorizontal: SPACING.xs, paddingBottom: SPACING.xs },
});
