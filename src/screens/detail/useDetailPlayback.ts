import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useLayoutEffect } from 'react';
import { useStore } from 'zustand';
import { getPlaybackPath, type Recording } from '../../core/library/recording';
import type { Player } from '../../core/playback/player';
import { useFeedback } from '../../hooks/useFeedback';
import { usePlayer } from '../../hooks/usePlayer';
import { useServices } from '../../hooks/useServices';
import type { RouteParameters, ScreenProps } from '../../navigation/routes';

/** How long `autoPlay` shows a photo without sound or an unplayable file. */
const STILL_DURATION_MS = 2000;
const SELECTION_BY_AUTO_PLAY = { all: 'sounds', highlights: 'highlight' } as const;

/** A list of recordings, and the one at `index` that is shown. */
export interface Playlist {
  recordings: readonly Recording[];
  index: number;
  recording: Recording;
  /** Does nothing if `index` is outside the list. */
  showIndex: (index: number) => void;
}

export interface DetailPlayback {
  player: Player;
  autoPlay: RouteParameters['Detail']['autoPlay'];
  toggleAutoPlay: () => void;
  /** Pauses, and keeps the shown recording on the screen. */
  pausePlayback: () => void;
  /** `pausePlayback` if `autoPlay` is set. A single recording plays on while the user edits it. */
  pauseAutoPlay: () => void;
}

/** Plays the shown recording, and with the `autoPlay` parameter those after it. */
export function useDetailPlayback(playlist: Playlist, { navigation, route }: ScreenProps<'Detail'>): DetailPlayback {
  const { adapters, capture } = useServices();
  const feedback = useFeedback();
  const player = usePlayer();
  const isFocused = useIsFocused();
  const { recordings, index, recording, showIndex } = playlist;
  const { autoPlay, recordingId, startSec } = route.params;
  const status = useStore(player.store, (state) => (state.recording?.id === recording.id ? state.status : 'idle'));
  const isFinished = status === 'ended' || status === 'failed' || getPlaybackPath(recording) === null;
  const shouldAdvance = isFinished && isFocused && autoPlay !== undefined;

  const loadRecording = useEffectEvent(() => {
    // Playback pauses a running session, so then it starts only if the user asked for it.
    const hasPlayIntent = autoPlay !== undefined || player.store.getState().status === 'playing';
    player.load(recording, {
      selection: autoPlay && SELECTION_BY_AUTO_PLAY[autoPlay],
      startSec: recording.id === recordingId ? startSec : undefined,
      shouldPlay: isFocused && (hasPlayIntent || capture.store.getState().phase === 'idle'),
    });
  });
  useLayoutEffect(() => loadRecording(), [recording.id]);

  const advancePlaylist = useEffectEvent(() => {
    if (index + 1 < recordings.length) return showIndex(index + 1);
    navigation.setParams({ autoPlay: undefined });
    feedback.showSuccess('That was the last recording');
  });
  useEffect(() => {
    if (!shouldAdvance) return;
    return adapters.clock.startTimer(status === 'ended' ? 0 : STILL_DURATION_MS, () => advancePlaylist());
  }, [adapters, shouldAdvance, status, recording.id]);

  function pausePlayback(): void {
    // A recording that does not play advances on a timer, which only ending `autoPlay` cancels.
    if (shouldAdvance) navigation.setParams({ autoPlay: undefined });
    else player.pause();
  }

  return {
    player,
    autoPlay,
    pausePlayback,
    toggleAutoPlay() {
      navigation.setParams({ autoPlay: autoPlay ? undefined : 'all' });
      if (autoPlay) player.cancelSelection();
      else player.load(recording, { selection: SELECTION_BY_AUTO_PLAY.all, shouldPlay: true });
    },
    pauseAutoPlay() {
      if (autoPlay) pausePlayback();
    },
  };
}
