import type { BottomSheetBackgroundProps, BottomSheetProps } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Easing } from 'react-native-reanimated';
import { createThemedStyles } from '../theme/ThemeProvider';
import { RADIUS, SPACING } from '../theme/tokens';

const SLIDE_DURATION_MS = 250;
const DRAG_THRESHOLD_PT = 10;

/** Replaces the library's background, which screen readers announce as an adjustable "Bottom Sheet". */
function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[useStyles().background, style]} />;
}

export function SheetGrabber(): ReactElement {
  return <View style={useStyles().grabber} />;
}

/** The `BottomSheet` props that every sheet has. */
export const COMMON_SHEET_PROPS = {
  // The default merges all of the content into one element for VoiceOver.
  accessible: false,
  accessibilityRole: null,
  accessibilityLabel: null,
  // Leaves a horizontal drag to a slider or a row of chips.
  activeOffsetY: [-DRAG_THRESHOLD_PT, DRAG_THRESHOLD_PT],
  failOffsetX: [-DRAG_THRESHOLD_PT, DRAG_THRESHOLD_PT],
  animationConfigs: { duration: SLIDE_DURATION_MS, easing: Easing.out(Easing.cubic) },
  backgroundComponent: SheetBackground,
} satisfies Partial<BottomSheetProps>;

const useStyles = createThemedStyles((colors) => ({
  background: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.background,
    boxShadow: `0 0 0 1px ${colors.separator}`,
    pointerEvents: 'none',
  },
  grabber: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    marginVertical: SPACING.sm,
    borderRadius: RADIUS.capsule,
    backgroundColor: colors.chartBar,
  },
}));
