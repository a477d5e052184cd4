import Minimize2 from 'lucide-react-native/icons/minimize-2';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Capsule } from '../../components/Capsule';
import { IconButton } from '../../components/IconButton';
import { Scrim } from '../../components/Scrim';
import { Text } from '../../components/Text';
import { getPlaybackPath, type Recording } from '../../core/library/recording';
import type { Player, PlayerState } from '../../core/playback/player';
import { useContentInsets } from '../../hooks/useContentInsets';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { EQUAL_COLUMN, SPACING, TOUCH_TARGET_SIZE_PT } from '../../theme/tokens';
import { FrameControls } from './FrameControls';
import type { LayoutProps } from './layoutProps';
import { LouderChip } from './LouderChip';
import { PlaybackControls } from './PlaybackControls';
import { Scrubber } from './Scrubber';
import { TimeCaptions } from './TimeCaptions';

/** The waveform's fraction of the window's height over an image that is too dark to show anything. */
const LARGE_WAVEFORM_HEIGHT_FRACTION = 0.22;
const LANDSCAPE_BUTTONS_WIDTH_PT = 290;
const SCRIM_STOPS = [
  { offset: 0, stopOpacity: 0 },
  { offset: 0.35, stopOpacity: 0.55 },
  { offset: 1, stopOpacity: 0.9 },
];

function selectIsPausedVideo({ recording, status }: PlayerState): boolean {
  return recording?.kind === 'video' && (status === 'paused' || status === 'ended');
}

interface FullScreenControlsProps {
  recording: Recording;
  player: Player;
  onExit: () => void;
}

/** The exit button, and the frame controls of a paused video, at the edges of the screen. */
export function FullScreenControls({ recording, player, onExit }: FullScreenControlsProps): ReactElement {
  const paddingTop = Math.max(useSafeAreaInsets().top, SPACING.sm) + SPACING.xs;
  const insets = useContentInsets(Infinity);
  const isPausedVideo = useStore(player.store, selectIsPausedVideo);
  return (
    <View style={[styles.fullScreen, insets, { paddingTop }]}>
      <View style={styles.exitButton}>
        <IconButton isOverMedia icon={Minimize2} label="Exit full screen" onPress={onExit} />
      </View>
      <View style={styles.accessories}>
        {isPausedVideo && <FrameControls videoPath={recording.filePath} player={player} />}
      </View>
    </View>
  );
}

interface ImageControlsProps extends Pick<LayoutProps, 'playlist' | 'playback' | 'amplification'> {
  /** Hides the row above the waveform, which the expanded `DetailsSheet` may cover only in part. */
  isCovered: boolean;
}

/** The waveform and the buttons at the bottom of a video or photo. */
export function ImageControls({
  playlist,
  playback: { player },
  amplification,
  isCovered,
}: ImageControlsProps): ReactElement {
  const isLandscape = useIsLandscape();
  const { paddingHorizontal, paddingBottom } = useContentInsets(Infinity);
  const windowHeight = useWindowDimensions().height;
  const status = useStore(player.store, (state) => state.status);
  const isPausedVideo = useStore(player.store, selectIsPausedVideo);
  const { recording } = playlist;
  const isPlayable = status !== 'failed' && getPlaybackPath(recording) !== null;
  const isDark = status !== 'failed' && recording.kind !== 'audio' && recording.isDark;
  const waveformHeight = isDark ? windowHeight * LARGE_WAVEFORM_HEIGHT_FRACTION : TOUCH_TARGET_SIZE_PT;

  return (
    <View style={[styles.controls, { paddingHorizontal }, isLandscape && { paddingBottom }]}>
      <Scrim stops={SCRIM_STOPS} />
      <View style={[styles.accessories, isCovered && styles.hidden]}>
        {isPausedVideo && <FrameControls videoPath={recording.filePath} player={player} />}
        {isDark && !isPausedVideo && <Capsule icon={Moon} label="Recorded in the dark" />}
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
  fullScreen: { flex: 1, justifyContent: 'space-between', pointerEvents: 'box-none' },
  exitButton: { alignSelf: 'flex-end' },
  accessories: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: TOUCH_TARGET_SIZE_PT,
    marginBottom: SPACING.sm,
    pointerEvents: 'box-none',
  },
  hidden: { display: 'none' },
  columns: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.xl },
  landscapeButtons: { width: LANDSCAPE_BUTTONS_WIDTH_PT, paddingBottom: SPACING.sm },
  failure: { paddingVertical: SPACING.sm },
});
