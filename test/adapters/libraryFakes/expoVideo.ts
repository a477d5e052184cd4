// Models VideoPlayer.swift and VideoPlayer.kt of expo-video 57. A video file holds its frame size as JSON.
import { useState } from 'react';
import { isIos } from '../platform';
import { ImageRef, SharedObject } from './expoImageManipulator';
import { iosAudioSession } from './iosAudioSession';

type Status = 'idle' | 'loading' | 'readyToPlay' | 'error';

export const fakeVideo = {
  latestPlayer: null as VideoPlayer | null,
  /** The status that a player has reached by the time its creator can listen. */
  initialStatus: 'readyToPlay' as Status,
  emitsSourceLoad: true,
  reset() {
    Object.assign(this, { latestPlayer: null, initialStatus: 'readyToPlay', emitsSourceLoad: true });
  },
};

class VideoPlayer extends SharedObject {
  status = fakeVideo.initialStatus;
  playing = false;
  preservesPitch = isIos;
  scrubbingModeOptions = { scrubbingModeEnabled: false };
  positionSec = 0;
  /** Where playback last started. */
  startPositionSec = 0;
  timeUpdateEventInterval = 0;
  private isMuted = false;
  private rate = 1;
  private chaseTimeSec = 0;
  private isSourceLoaded = false;
  private readonly subscriptions = new Set<{ name: string; listener: (event?: object) => void }>();

  constructor(private readonly uri: string) {
    super();
    if (fakeVideo.emitsSourceLoad) void this.loadSource();
  }

  get muted() {
    return this.isMuted;
  }

  set muted(isMuted: boolean) {
    this.isMuted = isMuted;
    iosAudioSession.setCategory('playback', iosAudioSession.options);
  }

  get playbackRate() {
    return this.rate;
  }

  /** iOS assigns `AVPlayer.rate`, which starts a paused player. */
  set playbackRate(rate: number) {
    this.rate = rate;
    if (isIos) this.setPlaying(true);
  }

  get currentTime() {
    return this.positionSec;
  }

  /** Android rounds down to milliseconds. In scrubbing mode, iOS drops a seek to that mode's previous target. */
  set currentTime(timeSec: number) {
    if (isIos && this.scrubbingModeOptions.scrubbingModeEnabled) {
      if (timeSec === this.chaseTimeSec) return;
      this.chaseTimeSec = timeSec;
    }
    this.positionSec = isIos ? timeSec : Math.floor(timeSec * 1000) / 1000;
  }

  /** After a seek, AVPlayer shows the frame that contains the position, and ExoPlayer the first at or after it. */
  getShownFrameIndex(frameRate: number) {
    return isIos ? Math.floor(this.positionSec * frameRate) : Math.ceil(this.positionSec * frameRate);
  }

  play() {
    this.setPlaying(true);
  }

  pause() {
    this.setPlaying(false);
  }

  addListener(name: string, listener: (event?: object) => void) {
    const subscription = { name, listener };
    this.subscriptions.add(subscription);
    return { remove: () => this.subscriptions.delete(subscription) };
  }

  async generateThumbnailsAsync(_timesSec: number[], { maxWidth = Infinity, maxHeight = Infinity } = {}) {
    this.assertLive();
    if (isIos && !this.isSourceLoaded) return [];
    const frame = ImageRef.load(this.uri);
    frame.release();
    const scale = Math.min(1, maxWidth / frame.width, maxHeight / frame.height);
    return [new ImageRef(frame.width * scale, frame.height * scale, frame.luma)];
  }

  emit(eventName: string, event?: object) {
    this.subscriptions.forEach(({ name, listener }) => name === eventName && listener(event));
  }

  setStatus(status: Status) {
    this.status = status;
    this.emit('statusChange', { status });
  }

  setPlaying(isPlaying: boolean) {
    if (this.playing === isPlaying) return;
    iosAudioSession.setCategory('playback', iosAudioSession.options);
    this.playing = isPlaying;
    if (isPlaying) this.startPositionSec = this.positionSec;
    this.emit('playingChange', { isPlaying });
  }

  /** Android sends the event while paused too. */
  reportTime(currentTime: number) {
    if (this.timeUpdateEventInterval > 0) this.emit('timeUpdate', { currentTime });
  }

  private async loadSource() {
    await Promise.resolve();
    this.emit('sourceLoad', { videoSource: null });
    await new Promise((resolve) => setTimeout(resolve));
    this.isSourceLoaded = true;
    this.emit('sourceLoad', { videoSource: { uri: this.uri } });
  }
}

export function createVideoPlayer(uri: string) {
  fakeVideo.latestPlayer = new VideoPlayer(uri);
  return fakeVideo.latestPlayer;
}

export function useVideoPlayer(uri: string, setUpPlayer: (player: VideoPlayer) => void) {
  return useState(() => {
    const player = createVideoPlayer(uri);
    setUpPlayer(player);
    return player;
  })[0];
}

export function VideoView() {
  return null;
}
