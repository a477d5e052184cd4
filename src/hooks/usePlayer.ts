import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { createPlayer, type Player } from '../core/playback/player';
import { useServices } from './useServices';

/**
 * The screen's player, which needs one `PlayerSurface`. A running session is paused while it plays. It pauses when the
 * screen loses focus or the app goes to the background, so neither leaves the session paused.
 */
export function usePlayer(): Player {
  const { adapters, capture } = useServices();
  const { clock, appVisibility } = adapters;
  const [player] = useState(() => createPlayer({ clock, appVisibility, pauseListening: capture.pauseForPlayback }));

  useFocusEffect(useCallback(() => player.pause, [player]));
  useEffect(
    () =>
      appVisibility.subscribe((visibility) => {
        if (visibility === 'background') player.pause();
      }),
    [appVisibility, player],
  );

  return player;
}
