import type { LucideIcon } from 'lucide-react-native';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { getPlaybackPath, isSoundMissing } from '../../core/library/recording';
import type { PlaybackRate, Player } from '../../core/playback/player';
import { createThemedStyles, useTheme } from '../../theme/ThemeProvider';
import { RADIUS, TOUCH_TARGET_SIZE_PT } from '../../theme/tokens';
import { MAX_CONTROL_FONT_SCALE } from './controlFontScale';
import type { Playlist } from './useDetailPlayback';

const PLAY_BUTTON_SIZE_PT = 68;
const SKIP_BUTTON_SIZE_PT = 56;
const RATE_LABELS: Record<PlaybackRate, string> = { 0.25: '¼×', 0.5: '½×', 1: '1×', 2: '2×' };

interface PlaybackControlsProps {
  playlist: Playlist;
  player: Player;
  /** The file to play is not ready yet. */
  isBusy: boolean;
}

/** Speed, Previous, Play, Next and Mute. Each keeps its position when it does not apply. */
export function PlaybackControls({ playlist, player, isBusy }: PlaybackControlsProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { recordings, index, recording, showIndex } = playlist;
  const { status, rate, isMuted } = useStore(
    player.store,
    useShallow((state) => ({ status: state.status, rate: state.rate, isMuted: state.isMuted })),
  );
  const isUnplayable = status === 'failed' || getPlaybackPath(recording) === null;
  const PlayIcon = status === 'playing' ? Pause : Play;
  const playColor = isUnplayable ? colors.text : colors.onAccent;
  const VolumeIcon = isMuted || isSoundMissing(recording) ? VolumeX : Volume2;

  function renderSkipButton(Icon: LucideIcon, label: string, targetIndex: number): ReactElement {
    return (
      <Touchable
        label={label}
        disabled={recordings[targetIndex] === undefined}
        onPress={() => showIndex(targetIndex)}
        style={[styles.button, styles.skipButton]}
      >
        <Icon size={28} color={colors.text} fill={colors.text} />
      </Touchable>
    );
  }

  return (
    <View style={styles.row}>
      <Touchable
        label="Playback speed"
        aria-valuetext={RATE_LABELS[rate]}
        disabled={isUnplayable}
        onPress={player.cycleRate}
        style={[styles.button, styles.sideButton, rate !== 1 && styles.activeButton]}
      >
        <Text
          variant="callout"
          weight="semibold"
          color={rate === 1 ? 'text' : 'background'}
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        >
          {RATE_LABELS[rate]}
        </Text>
      </Touchable>
      {renderSkipButton(SkipBack, 'Previous recording', index - 1)}
      <Touchable
        label={status === 'playing' ? 'Pause' : 'Play'}
        aria-busy={isBusy}
        disabled={isUnplayable}
        onPress={status === 'playing' ? player.pause : player.play}
        style={[styles.button, styles.playButton, !isUnplayable && styles.enabledPlayButton]}
      >
        {isBusy ? <ActivityIndicator color={playColor} /> : <PlayIcon size={28} color={playColor} fill={playColor} />}
      </Touchable>
      {renderSkipButton(SkipForward, 'Next recording', index + 1)}
      <Touchable
        label={isMuted ? 'Unmute' : 'Mute'}
        disabled={isUnplayable || isSoundMissing(recording)}
        onPress={player.toggleMute}
        style={[styles.button, styles.sideButton, isMuted && styles.activeButton]}
      >
        <VolumeIcon size={22} color={isMuted ? colors.background : colors.text} />
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  button: { aspectRatio: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.capsule },
  sideButton: { width: TOUCH_TARGET_SIZE_PT, backgroundColor: colors.fill },
  activeButton: { backgroundColor: colors.text },
  skipButton: { width: SKIP_BUTTON_SIZE_PT },
  playButton: { width: PLAY_BUTTON_SIZE_PT, backgroundColor: colors.fill },
  enabledPlayButton: { backgroundColor: colors.accent },
}));
