import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { RoundButton } from '../../components/RoundButton';
import type { Recording } from '../../core/library/recording';
import type { Player } from '../../core/playback/player';
import { useRecordingTitle } from '../../hooks/useDateFormatter';

/** Plays the sounds of `recording` on `player`, without its quiet parts. */
export function PlayButton({ player, recording }: { player: Player; recording: Recording }): ReactElement {
  const title = useRecordingTitle(recording);
  const status = useStore(player.store, (state) => (state.recording?.id === recording.id ? state.status : 'idle'));

  function startPlayback(): void {
    if (status === 'paused') player.play();
    else player.load(recording, { selection: 'sounds', shouldPlay: true });
  }

  if (status === 'playing') {
    return <RoundButton variant="primary" icon={Pause} isIconFilled label={`Pause ${title}`} onPress={player.pause} />;
  }
  if (status === 'failed') {
    const label = `${title} can’t be played. Try again`;
    return <RoundButton variant="error" icon={CircleAlert} label={label} onPress={startPlayback} />;
  }
  return <RoundButton icon={Play} isIconFilled label={`Play ${title}`} onPress={startPlayback} />;
}
