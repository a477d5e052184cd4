import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import Info from 'lucide-react-native/icons/info';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { ActionBar } from '../../components/ActionBar';
import { Scrim } from '../../components/Scrim';
import { Sheet } from '../../components/Sheet';
import type { Recording } from '../../core/library/recording';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { ThemeProvider } from '../../theme/ThemeProvider';
import { MEDIA_COLORS, SPACING } from '../../theme/tokens';
import { MAX_CONTROL_FONT_SCALE } from './controlFontScale';
import { DetailHeader } from './DetailHeader';
import { DetailsSheet, useCollapsedSheetHeight } from './DetailsSheet';
import { FullScreenControls, ImageControls } from './ImageControls';
import { PhotoPage, Poster, VideoPage } from './ImagePage';
import type { LayoutProps } from './layoutProps';
import { RecordingDetails } from './RecordingDetails';
import { Pages, useSwipePager } from './SwipePager';

const HEADER_SCRIM_STOPS = [
  { offset: 0, stopOpacity: 0.7 },
  { offset: 0.65, stopOpacity: 0.55 },
  { offset: 1, stopOpacity: 0 },
];

/**
 * What covers the image: nothing, the controls, or also all details. `modalDetails` opens in landscape and outlasts a
 * rotation, because another `Sheet` can be open inside it.
 */
type Overlay = 'none' | 'controls' | 'details' | 'modalDetails';

/** A video or photo. The image keeps its position in the tree in every state and orientation, so playback continues. */
export function ImageLayout({
  playlist,
  playback,
  amplification,
  actions,
  onAddTag,
  newTagSheet,
}: LayoutProps): ReactElement {
  const isFocused = useIsFocused();
  const isLandscape = useIsLandscape();
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  const collapsedSheetHeight = useCollapsedSheetHeight();
  const [toolbarSize, handleToolbarLayout] = useLayoutSize();
  const [overlay, setOverlay] = useState<Overlay>('controls');
  const pager = useSwipePager(playlist);
  const { recording } = playlist;
  const hasBottomBars = !isLandscape && (overlay === 'controls' || overlay === 'details');
  // Not `modalDetails`: the rotation may also close a `Sheet`, and iOS presents no `Modal` while it dismisses another.
  if (isLandscape && overlay === 'details') setOverlay('controls');
  useAndroidBack(isFocused && overlay !== 'controls' ? showControls : null);

  function showControls(): void {
    Keyboard.dismiss();
    setOverlay('controls');
  }

  function showDetails(): void {
    playback.pauseAutoPlay();
    setOverlay(isLandscape ? 'modalDetails' : 'details');
  }

  function handleImageTap(): void {
    if (overlay === 'controls') setOverlay('none');
    else showControls();
  }

  /** A wide image on an upright phone is centred above the controls, and not on the screen. */
  function getPageStyle(pageRecording: Recording): StyleProp<ViewStyle> {
    return (
      hasBottomBars && pageRecording.kind !== 'audio' && pageRecording.orientation !== 'portrait' && styles.widePage
    );
  }

  return (
    <View style={styles.screen}>
      {isFocused && <StatusBar style="light" hidden={overlay === 'none'} />}
      <View style={[styles.fill, hasBottomBars && { paddingBottom: collapsedSheetHeight }]}>
        <ThemeProvider colorScheme="dark" maxFontScale={MAX_CONTROL_FONT_SCALE}>
          <View style={styles.imageArea}>
            <GestureDetector gesture={pager.gesture}>
              <View style={StyleSheet.absoluteFill}>
                <Pages
                  pager={pager}
                  playlist={playlist}
                  getPageStyle={getPageStyle}
                  renderPreview={(neighbor) => <Poster recording={neighbor} />}
                >
                  {recording.kind === 'video' ? (
                    <VideoPage recording={recording} player={playback.player} onTap={handleImageTap} />
                  ) : (
                    <PhotoPage recording={recording} onTap={handleImageTap} />
                  )}
                </Pages>
              </View>
            </GestureDetector>
            {overlay === 'none' ? (
              <FullScreenControls recording={recording} player={playback.player} onExit={showControls} />
            ) : (
              <>
                <View style={styles.header}>
                  <Scrim stops={HEADER_SCRIM_STOPS} />
                  <DetailHeader
                    isOverMedia
                    playlist={playlist}
                    playback={playback}
                    actions={isLandscape ? [{ icon: Info, label: 'Details', onPress: showDetails }, ...actions] : []}
                    menuActions={[{ icon: Maximize2, label: 'Full screen', onPress: () => setOverlay('none') }]}
                  />
                </View>
                <ImageControls
                  playlist={playlist}
                  playback={playback}
                  amplification={amplification}
                  isCovered={overlay === 'details'}
                />
              </>
            )}
          </View>
        </ThemeProvider>
        {hasBottomBars && (
          <DetailsSheet
            isExpanded={overlay === 'details'}
            onChange={(isExpanded) => (isExpanded ? showDetails() : showControls())}
            keyboardInset={Math.max(0, keyboardHeight - toolbarSize.height)}
          >
            <RecordingDetails
              key={recording.id}
              recording={recording}
              isCompact
              onAddTag={onAddTag}
              onNoteFocus={showDetails}
            />
          </DetailsSheet>
        )}
      </View>
      {hasBottomBars && (
        <View onLayout={handleToolbarLayout}>
          <ActionBar actions={actions} />
        </View>
      )}
      {isFocused && overlay === 'modalDetails' ? (
        <Sheet title="Details" onClose={showControls}>
          <RecordingDetails
            key={recording.id}
            recording={recording}
            onAddTag={onAddTag}
            onNoteFocus={playback.pauseAutoPlay}
          />
          {/* iOS presents a second `Modal` only from inside the first. */}
          {newTagSheet}
        </Sheet>
      ) : (
        newTagSheet
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: MEDIA_COLORS.black },
  fill: { flex: 1 },
  imageArea: { flex: 1, justifyContent: 'space-between' },
  widePage: { bottom: 64 },
  header: { paddingBottom: SPACING.xxl, marginBottom: -SPACING.xxl, pointerEvents: 'box-none' },
});
