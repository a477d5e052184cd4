import { createStore } from 'zustand/vanilla';
import type { Adapters } from '../../ports/adapters';
import type { Observable } from '../../ports/observable';
import { clamp } from '../clamp';
import { getPlaybackPath, type Recording } from '../library/recording';
import { findContinuationSec, getPlaybackRanges, WHOLE_FILE, type PlaybackSelection } from './playbackRanges';

const PLAYBACK_RATES = [0.25, 0.5, 1, 2] as const;
/** Longer than the speaker's latency and echo, and than the change from one recording of a list to the next. */
export const LISTENING_RESUME_DELAY_MS = 500;

export type PlaybackRate = (typeof PLAYBACK_RATES)[number];

export interface PlayerState {
  /** The row as it was when it was loaded. */
  recording: Recording | null;
  /** `idle` lasts until the recording first plays. No native player exists before that. */
  status: 'idle' | 'playing' | 'paused' | 'ended' | 'failed';
  timeSec: number;
  /** Increases whenever the native player must move to `timeSec`. */
  seekCount: number;
  isScrubbing: boolean;
  rate: PlaybackRate;
  isMuted: boolean;
}

export interface LoadOptions {
  selection?: PlaybackSelection;
  /** Defaults to the start of `selection`. */
  startSec?: number;
  shouldPlay: boolean;
}

/** The state of playback, one recording at a time. `PlayerSurface` connects it to the native player. */
export interface Player {
  store: Observable<PlayerState>;
  /** Keeps `rate` and `isMuted`. */
  load(recording: Recording, options: LoadOptions): void;
  /** After the end, plays the whole recording again. Does nothing in the background or without a playable file. */
  play: () => void;
  pause: () => void;
  /** Clamps `timeSec` to the recording, and cancels the `selection`, so that a quiet part can be heard. */
  seekTo: (timeSec: number) => void;
  cancelSelection: () => void;
  setScrubbing: (isScrubbing: boolean) => void;
  /** Moves to the next of `PLAYBACK_RATES`, and from the last to the first. */
  cycleRate: () => void;
  toggleMute: () => void;
  reportTime: (timeSec: number) => void;
  reportEnd: () => void;
  reportError: () => void;
}

interface Dependencies extends Pick<Adapters, 'clock' | 'appVisibility'> {
  /** Pauses the input of a running session until the returned function is called. Calls can overlap. */
  pauseListening: () => () => void;
}

export function createPlayer({ clock, appVisibility, pauseListening }: Dependencies): Player {
  const store = createStore<PlayerState>(() => ({
    recording: null,
    status: 'idle',
    timeSec: 0,
    seekCount: 0,
    isScrubbing: false,
    rate: 1,
    isMuted: false,
  }));
  let ranges = WHOLE_FILE;
  let resumeListening: (() => void) | null = null;

  function setStatus(status: PlayerState['status']): void {
    if (status === 'playing') {
      resumeListening ??= pauseListening();
    } else if (resumeListening) {
      clock.startTimer(LISTENING_RESUME_DELAY_MS, resumeListening);
      resumeListening = null;
    }
    store.setState({ status });
  }

  function getDurationSec(): number {
    return store.getState().recording?.durationSec ?? Infinity;
  }

  function requestSeek(targetSec: number): void {
    const timeSec = clamp(targetSec, 0, getDurationSec());
    store.setState(({ seekCount }) => ({ timeSec, seekCount: seekCount + 1 }));
  }

  function cancelSelection(): void {
    ranges = WHOLE_FILE;
  }

  function seekTo(timeSec: number): void {
    cancelSelection();
    requestSeek(timeSec);
    if (store.getState().status === 'ended') setStatus('paused');
  }

  function play(): void {
    const { recording, status, timeSec } = store.getState();
    if (!recording || getPlaybackPath(recording) === null || appVisibility.getState() === 'background') return;
    if (status === 'ended' || timeSec >= getDurationSec()) seekTo(0);
    setStatus('playing');
  }

  return {
    store,
    play,
    seekTo,
    cancelSelection,
    load(recording, { selection = 'whole', startSec, shouldPlay }) {
      setStatus('idle');
      store.setState({ recording, isScrubbing: false });
      ranges = getPlaybackRanges(recording, selection);
      requestSeek(startSec ?? ranges[0]!.startSec);
      if (shouldPlay) play();
    },
    pause() {
      if (store.getState().status === 'playing') setStatus('paused');
    },
    setScrubbing(isScrubbing) {
      store.setState({ isScrubbing });
      const { status, timeSec } = store.getState();
      // A native player that starts at the end of its file reports nothing.
      if (!isScrubbing && status === 'playing' && timeSec >= getDurationSec()) setStatus('ended');
    },
    cycleRate() {
      const nextIndex = (PLAYBACK_RATES.indexOf(store.getState().rate) + 1) % PLAYBACK_RATES.length;
      store.setState({ rate: PLAYBACK_RATES[nextIndex] });
    },
    toggleMute: () => store.setState(({ isMuted }) => ({ isMuted: !isMuted })),
    reportTime(timeSec) {
      const { status, isScrubbing } = store.getState();
      if (isScrubbing) return;
      const continuationSec = status === 'playing' ? findContinuationSec(ranges, timeSec) : timeSec;
      if (continuationSec === null) setStatus('ended');
      else if (continuationSec === timeSec) store.setState({ timeSec });
      else requestSeek(continuationSec);
    },
    reportEnd() {
      const { recording, timeSec, isScrubbing } = store.getState();
      if (isScrubbing) return;
      store.setState({ timeSec: recording?.durationSec ?? timeSec });
      setStatus('ended');
    },
    reportError: () => setStatus('failed'),
  };
}
