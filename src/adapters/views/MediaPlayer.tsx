import { useEventListener } from 'expo';
import { useVideoPlayer, type VideoPlayerStatus, VideoView } from 'expo-video';
import { type ReactElement, useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';
import type { MediaPlayerProps } from '../../ports/views';

const TIME_UPDATE_INTERVAL_SEC = 0.1;

export function MediaPlayer({
  ref,
  uri,
  isPlaying,
  isMuted,
  onTimeChange,
  onPause,
  onEnd,
  onError,
}: MediaPlayerProps): ReactElement {
  const player = useVideoPlayer(uri, (newPlayer) => {
    newPlayer.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_SEC;
  });
  // The status as of the event being handled. `player.status` can already be ahead of the event queue.
  const statusRef = useRef<VideoPlayerStatus>('loading');

  function handleStatus(status: VideoPlayerStatus): void {
    statusRef.current = status;
    if (status === 'error') onError();
  }

  useEventListener(player, 'statusChange', ({ status }) => handleStatus(status));
  useEventListener(player, 'playToEnd', onEnd);
  useEventListener(player, 'timeUpdate', ({ currentTime }) => {
    if (isPlaying) onTimeChange(currentTime);
  });
  useEventListener(player, 'playingChange', (event) => {
    // Playback also halts while the player buffers after a seek, and then resumes by itself.
    const isPaused = !event.isPlaying && !player.playing && statusRef.current === 'readyToPlay';
    if (isPlaying && isPaused) onPause();
  });

  // The player starts loading during render, so it can load or fail before the listeners above exist.
  const readInitialStatus = useEffectEvent(() => handleStatus(player.status));
  useEffect(() => readInitialStatus(), []);

  useEffect(() => {
    // eslint-disable-next-line react-hooks/immutability -- expo-video's API is a native setter.
    player.muted = isMuted;
  }, [player, isMuted]);

  useEffect(() => {
    if (isPlaying) player.play();
    else player.pause();
  }, [player, isPlaying]);

  useImperativeHandle(ref, () => ({
    seekTo(timeSec) {
      player.currentTime = timeSec;
    },
  }));

  return (
    <VideoView
      player={player}
      style={StyleSheet.absoluteFill}
      contentFit="contain"
      nativeControls={false}
      allowsVideoFrameAnalysis={false}
      // Android's default surface ignores clipping and screen transitions.
      surfaceType="textureView"
    />
  );
}
