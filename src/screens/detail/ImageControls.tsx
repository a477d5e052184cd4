import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { Scrim } from '../../components/Scrim';
import { Text } from '../../components/Text';
import { getPlaybackPath } from '../../core/library/recording';
import { useContentInsets } from '../../hooks/useContentInsets';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { EQUAL_COLUMN, SPACING, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { FrameControls } from './FrameControls';
import type { LayoutProps } from './layoutProps';
import { LouderChip } from './LouderChip';
import { PlaybackControls } from './PlaybackControls';
import { Scrubber } from './Scrubber';
import { TimeCaptions } from './TimeCaptions';

/** The waveform's share of the window's height over an image that is too dark to show anything. */
const LARGE_WAVEFORM_HEIGHT_FRACTION = 0.22;
const LANDSCAPE_BUTTONS_WIDTH = 290;
const SCRIM_STOPS = [
  { offset: 0, stopOpacity: 0 },
  { offset: 0.35, stopOpacity: 0.55 },
  { offset: 1, stopOpacity: 0.9 },
];

/** The waveform and the buttons at the bottom of a video or photo. */
export function ImageControls({
  playlist,
  playback: { player },
  amplification,
}: Omit<LayoutProps, 'actions'>): ReactElement {
  const isLandscape = useIsLandscape();
  const { paddingHorizontal, paddingBottom } = useContentInsets(Infinity);
  const windowHeight = useWindowDimensions().height;
  const status = useStore(player.store, (state) => state.status);
  const { recording } = playlist;
  const isPlayable = status !== 'failed' && getPlaybackPath(recording) !== null;
  const isDark = recording.kind !== 'audio' && recording.isDark;
  const waveformHeight = isDark ? windowHeight * LARGE_WAVEFORM_HEIGHT_FRACTION : TOUCH_TARGET_SIZE;

  return (
    <View style={[styles.controls, { paddingHorizontal }, isLandscape && { paddingBottom }]}>
      <Scrim stops={SCRIM_STOPS} />
      <View style={styles.accessories}>
        {recording.kind === 'video' && (status === 'paused' || status === 'ended') && (
          <FrameControls videoPath={recording.filePath} player={player} />
        )}
        {isPlayable && <LouderChip {...amplification} />}
      </View>
      <View style={isLandscape && styles.columns}>
        <View style={isLandscape && EQUAL_COLUMN}>
          {isPlayable && <Scrubber recording={recording} player={player} height={waveformHeight} />}
          {isPlayable && <TimeCaptions recording={recording} player={player} color="text" />}
          {status === 'failed' && recording.kind === 'photo' && (
            <Text variant="caption" isCentered style={styles.failure}>
              The sound of this photo can’t be played.
            </Text>
          )}
        </View>
        <View style={isLandscape && styles.landscapeButtons}>
          <PlaybackControls playlist={playlist} player={player} isBusy={amplification.status === 'preparing'} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { paddingBottom: SPACING.md, pointerEvents: 'box-none' },
  accessories: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: TOUCH_TARGET_SIZE,
    marginBottom: SPACING.sm,
    pointerEvents: 'box-none',
  },
  columns: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.xl },
  landscapeButtons: { width: LANDSCAPE_BUTTONS_WIDTH, paddingBottom: SPACING.sm },
  failure: { paddingVertical: SPACING.sm },
});
