import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAwareScrollView, useKeyboardState } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';
import { ActionBar } from '../../components/ActionBar';
import { useContentInsets } from '../../hooks/useContentInsets';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { EQUAL_COLUMN, SPACING, TOUCH_TARGET_SIZE_PT } from '../../theme/tokens';
import { DetailHeader } from './DetailHeader';
import type { LayoutProps } from './layoutProps';
import { LouderChip } from './LouderChip';
import { PlaybackControls } from './PlaybackControls';
import { RecordingDetails } from './RecordingDetails';
import { Scrubber, ScrubberWaveform } from './Scrubber';
import { Pages, useSwipePager } from './SwipePager';
import { TimeCaptions } from './TimeCaptions';
import { UnplayableMessage } from './UnplayableMessage';

/** Fractions of the window's height. */
const WAVEFORM_HEIGHT_FRACTIONS = { portrait: 0.19, landscape: 0.32 };

/** An audio recording: its waveform and controls, and under or beside them its details. */
export function AudioLayout({
  playlist,
  playback,
  amplification,
  actions,
  onAddTag,
  newTagSheet,
}: LayoutProps): ReactElement {
  const isLandscape = useIsLandscape();
  const { paddingHorizontal, paddingBottom } = useContentInsets(Infinity);
  const height = useWindowDimensions().height * WAVEFORM_HEIGHT_FRACTIONS[isLandscape ? 'landscape' : 'portrait'];
  // While the keyboard is open, a horizontal drag selects text.
  const pager = useSwipePager(playlist, !useKeyboardState(({ isVisible }) => isVisible));
  const { player } = playback;
  const { recording } = playlist;
  const isScrubbing = useStore(player.store, (state) => state.isScrubbing);
  const hasFailed = useStore(player.store, ({ status }) => status === 'failed');

  return (
    <View style={styles.fill}>
      <DetailHeader playlist={playlist} playback={playback} actions={isLandscape ? actions : []} />
      <KeyboardAwareScrollView
        bottomOffset={SPACING.xxl}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        // An iOS scroll view takes over its child's drag unless scrolling is off.
        scrollEnabled={!isScrubbing}
      >
        <GestureDetector gesture={pager.gesture}>
          <View style={[{ paddingHorizontal, paddingBottom }, isLandscape ? styles.columns : styles.rows]}>
            <View style={isLandscape && EQUAL_COLUMN}>
              <View style={styles.accessories}>{!hasFailed && <LouderChip {...amplification} />}</View>
              <View style={[styles.waveformArea, { minHeight: height }]}>
                {hasFailed ? (
                  <UnplayableMessage kind="audio" />
                ) : (
                  <Pages
                    pager={pager}
                    playlist={playlist}
                    getPageStyle={() => styles.page}
                    renderPreview={(neighbor) => <ScrubberWaveform recording={neighbor} height={height} />}
                  >
                    <Scrubber recording={recording} player={player} height={height} />
                  </Pages>
                )}
              </View>
              <TimeCaptions recording={recording} player={player} color="textSecondary" />
              <PlaybackControls playlist={playlist} player={player} isBusy={amplification.status === 'preparing'} />
            </View>
            <View style={isLandscape && EQUAL_COLUMN}>
              <RecordingDetails
                key={recording.id}
                recording={recording}
                onAddTag={onAddTag}
                onNoteFocus={playback.pauseAutoPlay}
              />
            </View>
          </View>
        </GestureDetector>
      </KeyboardAwareScrollView>
      {!isLandscape && <ActionBar actions={actions} />}
      {newTagSheet}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  rows: { gap: SPACING.lg },
  columns: { flexDirection: 'row', gap: SPACING.xxl, paddingTop: SPACING.xs },
  accessories: { flexDirection: 'row', justifyContent: 'flex-end', minHeight: TOUCH_TARGET_SIZE_PT },
  // The pages slide out to the screen's edge.
  waveformArea: { marginHorizontal: -SPACING.lg },
  page: { paddingHorizontal: SPACING.lg },
});
