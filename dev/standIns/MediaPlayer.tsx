import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { FRAME_TIME_MARGIN_SEC } from '../../src/ports/media';
import type { MediaPlayerProps } from '../../src/ports/views';

const TIME_UPDATE_INTERVAL_MS = 100;

export function MediaPlayer({
  uri,
  rate,
  timeSec,
  seekCount,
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
  const seekVideo = useEffectEvent(() => void (videoRef.current!.currentTime = timeSec + FRAME_TIME_MARGIN_SEC));

  useEffect(() => seekVideo(), [seekCount]);
  useEffect(() => void (videoRef.current!.playbackRate = rate), [rate]);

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
      onPause={({ currentTarget }) => onTimeChange(currentTarget.currentTime)}
      onEnded={() => onEnd()}
      onError={() => onError()}
      style={{ position: 'absolute', inset: 0, width: '100%', height: '100%' }}
    />
  );
}
