import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Touchable } from '../../components/Touchable';
import type { Recording } from '../../core/library/recording';
import type { Player } from '../../core/playback/player';
import { useRecordingTitle } from '../../hooks/useDateFormatter';
import { createThemedStyles, useTheme } from '../../theme/ThemeProvider';
import { RADIUS, TOUCH_TARGET_SIZE } from '../../theme/tokens';

/** Plays the sounds of `recording` on `player`, without its quiet parts. */
export function PlayButton({ player, recording }: { player: Player; recording: Recording }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const title = useRecordingTitle(recording);
  const status = useStore(player.store, (state) => (state.recording?.id === recording.id ? state.status : 'idle'));

  function startPlayback(): void {
    if (status === 'paused') player.play();
    else player.load(recording, { selection: 'sounds', shouldPlay: true });
  }

  if (status === 'playing') {
    return (
      <Touchable label={`Pause ${title}`} onPress={player.pause} style={[styles.button, styles.playingButton]}>
        <Pause size={18} color={colors.onAccent} fill={colors.onAccent} />
      </Touchable>
    );
  }
  if (status === 'failed') {
    return (
      <Touchable label={`${title} can’t be played. Try again`} onPress={startPlayback} style={styles.button}>
        <CircleAlert size={20} color={colors.danger} />
      </Touchable>
    );
  }
  return (
    <Touchable label={`Play ${title}`} onPress={startPlayback} style={styles.button}>
      <Play size={16} color={colors.text} fill={colors.text} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.capsule,
    backgroundColor: colors.fill,
  },
  playingButton: { backgroundColor: colors.accent },
}));
