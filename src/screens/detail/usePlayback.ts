import { useIsFocused } from '@react-navigation/native';
import { useRef, useState } from 'react';
import type { MediaPlayerHandle, MediaPlayerProps } from '../../ports/views';

export interface Playback {
  timeSec: number;
  durationSec: number;
  isPlaying: boolean;
  hasFailed: boolean;
  togglePlayback: () => void;
  seekTo: (timeSec: number) => void;
}

/** The state of one file's playback, which starts at once, and the props that connect a `MediaPlayer` to it. */
export function usePlayback(durationSec: number): [Playback, Omit<MediaPlayerProps, 'uri' | 'isMuted'>] {
  const playerRef = useRef<MediaPlayerHandle>(null);
  const [status, setStatus] = useState<'playing' | 'paused' | 'ended' | 'failed'>('playing');
  const [timeSec, setTimeSec] = useState(0);
  const isPlaying = useIsFocused() && status === 'playing';

  function seekTo(targetSec: number): void {
    const clampedSec = Math.min(durationSec, Math.max(0, targetSec));
    playerRef.current?.seekTo(clampedSec);
    setTimeSec(clampedSec);
    if (status === 'ended') setStatus('paused');
  }

  function togglePlayback(): void {
    if (status === 'ended') seekTo(0);
    setStatus(status === 'playing' ? 'paused' : 'playing');
  }

  return [
    {
      timeSec: status === 'ended' ? durationSec : timeSec,
      durationSec,
      isPlaying,
      hasFailed: status === 'failed',
      togglePlayback,
      seekTo,
    },
    {
      ref: playerRef,
      isPlaying,
      onTimeChange: setTimeSec,
      onPause: () => setStatus((currentStatus) => (currentStatus === 'playing' ? 'paused' : currentStatus)),
      onEnd: () => setStatus('ended'),
      onError: () => setStatus('failed'),
    },
  ];
}
