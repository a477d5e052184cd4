import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { getPlaybackPath } from '../core/library/recording';
import type { Player } from '../core/playback/player';
import { useServices } from '../hooks/useServices';

interface PlayerSurfaceProps {
  player: Player;
  /** Plays only the sound. Otherwise the video fills the parent. */
  isHidden?: boolean;
  /** Nothing is mounted while `player` holds another recording. */
  recordingId?: string;
  /** A `FileStore` path that is played in place of the recording's own file. */
  substitutePath?: string;
}

/** The native player behind `player`. */
export function PlayerSurface({
  player,
  isHidden,
  recordingId,
  substitutePath,
}: PlayerSurfaceProps): ReactElement | null {
  const { files, views } = useServices().adapters;
  const { recording, status, ...playbackProps } = useStore(player.store);
  const path = substitutePath ?? (recording && getPlaybackPath(recording));
  if (path === null || status === 'idle' || status === 'failed') return null;
  if (recordingId !== undefined && recordingId !== recording?.id) return null;

  return (
    <View aria-hidden style={[styles.surface, isHidden && styles.hidden]}>
      <views.MediaPlayer
        key={path}
        uri={files.getUri(path)}
        {...playbackProps}
        isPlaying={status === 'playing' && !playbackProps.isScrubbing}
        onTimeChange={player.reportTime}
        onPause={player.pause}
        onEnd={player.reportEnd}
        onError={player.reportError}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  hidden: { width: 1, height: 1, opacity: 0 },
});
