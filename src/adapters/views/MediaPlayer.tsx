/* eslint-disable react-hooks/immutability -- expo-video's API consists of native setters. */
import { useEventListener } from 'expo';
import { useVideoPlayer, type VideoPlayerStatus, VideoView } from 'expo-video';
import { type ReactElement, useEffect, useEffectEvent, useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { FRAME_TIME_MARGIN_SEC } from '../../ports/media';
import type { MediaPlayerProps } from '../../ports/views';

const TIME_UPDATE_INTERVAL_SEC = 0.1;
/** AVPlayer shows the frame that contains a seek's target. ExoPlayer shows the first frame at or after it. */
const SEEK_OFFSET_SEC = Platform.OS === 'ios' ? FRAME_TIME_MARGIN_SEC : 0;

export function MediaPlayer({
  uri,
  isPlaying,
  isMuted,
  isScrubbing,
  rate,
  timeSec,
  seekCount,
  onTimeChange,
  onPause,
  onEnd,
  onError,
}: MediaPlayerProps): ReactElement {
  const player = useVideoPlayer(uri, (newPlayer) => {
    newPlayer.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_SEC;
    // The default is true on iOS and false on Android.
    newPlayer.preservesPitch = true;
  });
  // The status as of the event being handled. `player.status` can already be ahead of the event queue.
  const statusRef = useRef<VideoPlayerStatus>('loading');
  // False from `pause()` until playback starts again, so that its late event is not taken for the system's pause.
  const hasStartedRef = useRef(false);

  function handleStatus(status: VideoPlayerStatus): void {
    statusRef.current = status;
    if (status === 'error') onError();
  }

  useEventListener(player, 'statusChange', ({ status }) => handleStatus(status));
  useEventListener(player, 'playToEnd', onEnd);
  useEventListener(player, 'timeUpdate', ({ currentTime }) => {
    // While it loads, an iOS player reports 0 and not the target of its deferred seek.
    if (isPlaying && statusRef.current === 'readyToPlay') onTimeChange(currentTime);
  });
  useEventListener(player, 'playingChange', (event) => {
    // Playback also halts while the player buffers after a seek, and then resumes by itself.
    const isPaused = !event.isPlaying && !player.playing && statusRef.current === 'readyToPlay';
    if (isPlaying && isPaused && hasStartedRef.current) onPause();
    if (event.isPlaying) hasStartedRef.current = true;
  });

  // The player starts loading during render, so it can load or fail before the listeners above exist.
  const readInitialStatus = useEffectEvent(() => handleStatus(player.status));
  useEffect(() => readInitialStatus(), []);

  // The end of a drag seeks again, because scrubbing mode on iOS drops a seek to the previous drag's last target.
  const seekPlayer = useEffectEvent(() => void (player.currentTime = timeSec + SEEK_OFFSET_SEC));
  useEffect(() => void (player.scrubbingModeOptions = { scrubbingModeEnabled: isScrubbing }), [player, isScrubbing]);
  useEffect(() => seekPlayer(), [seekCount, isScrubbing]);

  const pausePlayer = useEffectEvent(() => {
    const wasPlaying = player.playing;
    hasStartedRef.current = false;
    player.pause();
    if (wasPlaying) onTimeChange(player.currentTime);
  });
  // After the seek's effect, so that a replay does not start at the end of the file.
  useEffect(() => {
    if (!isPlaying) return pausePlayer();
    // Only during playback: on iOS, `muted` sets the audio session's category and `playbackRate` starts the player.
    player.muted = isMuted;
    player.playbackRate = rate;
    player.play();
  }, [player, isPlaying, isMuted, rate]);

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
