import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import type { MediaPlayerProps } from '../../src/ports/views';

const TIME_UPDATE_INTERVAL_MS = 100;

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
  // A blob URI, unlike a phone's file URI, changes when the file is deleted.
  const [initialUri] = useState(uri);
  const videoRef = useRef<HTMLVideoElement>(null);
  const reportTime = useEffectEvent(onTimeChange);
  const reportPause = useEffectEvent(onPause);

  useImperativeHandle(ref, () => ({
    seekTo(timeSec) {
      videoRef.current!.currentTime = timeSec;
    },
  }));

  useEffect(() => {
    if (!isPlaying) return;
    const video = videoRef.current!;
    video.play().catch((error: DOMException) => {
      // The other rejections are a pause() before the start, and a bad file, which the error event reports.
      if (error.name === 'NotAllowedError') reportPause();
    });
    const timer = setInterval(() => reportTime(video.currentTime), TIME_UPDATE_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      video.pause();
    };
  }, [isPlaying]);

  return (
    <video
      ref={videoRef}
      src={initialUri}
      muted={isMuted}
      playsInline
      preload="auto"
      onEnded={() => onEnd()}
      onError={() => onError()}
      style={{ position: 'absolute', inset: 0, width: '100%', height: '100%' }}
    />
  );
}
