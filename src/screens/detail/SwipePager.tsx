import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type StyleProp, type ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Recording } from '../../core/library/recording';
import { SPACING, TRANSITION_MS } from '../../theme/tokens';
import type { Playlist } from './useDetailPlayback';

/** Above the 10 pt after which a zoomed image or a row of chips takes the drag. */
const ACTIVATION_DISTANCE_PT = 20;
/** Left to the system's back gesture. */
const BACK_GESTURE_WIDTH_PT = 30;
/** On release, `translationX` is extrapolated by `velocityX` over this duration. */
const PROJECTION_SEC = 0.2;
const MIN_SWIPE_PAGE_FRACTION = 0.3;
const MAX_OVERSCROLL_PAGE_FRACTION = 0.1;
const SLIDE_CONFIG = { duration: TRANSITION_MS, easing: Easing.out(Easing.cubic) };

export interface SwipePager {
  gesture: PanGesture;
  /** The fractional list index at the centre of the screen. */
  position: SharedValue<number>;
  pagePitch: number;
}

/** The gesture is separate from `Pages`, so that it can cover controls that do not move. */
export function useSwipePager({ recordings, index, showIndex }: Playlist, isEnabled = true): SwipePager {
  const pagePitch = useWindowDimensions().width + SPACING.lg;
  const position = useSharedValue(index);
  const lastIndex = recordings.length - 1;

  useEffect(() => position.set(withTiming(index, SLIDE_CONFIG)), [position, index]);

  const gesture = Gesture.Pan()
    .enabled(isEnabled)
    .maxPointers(1)
    .hitSlop({ left: -BACK_GESTURE_WIDTH_PT })
    .activeOffsetX([-ACTIVATION_DISTANCE_PT, ACTIVATION_DISTANCE_PT])
    .failOffsetY([-ACTIVATION_DISTANCE_PT, ACTIVATION_DISTANCE_PT])
    .onUpdate(({ translationX }) => {
      const draggedPosition = index - translationX / pagePitch;
      position.set(clamp(draggedPosition, -MAX_OVERSCROLL_PAGE_FRACTION, lastIndex + MAX_OVERSCROLL_PAGE_FRACTION));
    })
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const pageFraction = -(translationX + velocityX * PROJECTION_SEC) / pagePitch;
      const isSwipe = isCompleted && Math.abs(pageFraction) >= MIN_SWIPE_PAGE_FRACTION;
      const targetIndex = isSwipe ? clamp(index + Math.sign(pageFraction), 0, lastIndex) : index;
      position.set(withTiming(targetIndex, SLIDE_CONFIG));
      if (targetIndex !== index) scheduleOnRN(showIndex, targetIndex);
    });

  return { gesture, position, pagePitch };
}

interface PageProps {
  pager: SwipePager;
  index: number;
  isShown: boolean;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

function Page({ pager: { position, pagePitch }, index, isShown, style, children }: PageProps): ReactElement {
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateX: (index - position.get()) * pagePitch }] }));
  return (
    <Animated.View aria-hidden={!isShown} style={[StyleSheet.absoluteFill, style, slideStyle]}>
      {children}
    </Animated.View>
  );
}

interface PagesProps {
  pager: SwipePager;
  playlist: Playlist;
  /** Draws the previous and the next recording, which a swipe uncovers. */
  renderPreview: (recording: Recording) => ReactNode;
  getPageStyle: (recording: Recording) => StyleProp<ViewStyle>;
  /** The shown recording. It is mounted anew for each. */
  children: ReactNode;
}

/** Fills its parent. */
export function Pages({
  pager,
  playlist: { recordings, index },
  renderPreview,
  getPageStyle,
  children,
}: PagesProps): ReactElement {
  return (
    <View style={styles.pages}>
      {[index - 1, index, index + 1].map((pageIndex) => {
        const recording = recordings[pageIndex];
        return (
          recording && (
            <Page
              key={recording.id}
              pager={pager}
              index={pageIndex}
              isShown={pageIndex === index}
              style={getPageStyle(recording)}
            >
              {pageIndex === index ? children : renderPreview(recording)}
            </Page>
          )
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({ pages: { ...StyleSheet.absoluteFill, overflow: 'hidden' } });
