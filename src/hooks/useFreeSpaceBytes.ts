import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { startForegroundInterval } from '../core/time/timers';
import { useServices } from './useServices';

const FREE_SPACE_INTERVAL_MS = 5000;

/** Polls while the screen is focused. `null` until a read has succeeded. */
export function useFreeSpaceBytes(): number | null {
  const { clock, appVisibility, files, logError } = useServices().adapters;
  const [freeSpaceBytes, setFreeSpaceBytes] = useState<number | null>(null);

  useFocusEffect(
    useCallback(() => {
      function readFreeSpace(): void {
        files.getFreeSpaceBytes().then(setFreeSpaceBytes, (error: unknown) => logError('Reading free space', error));
      }
      readFreeSpace();
      return startForegroundInterval({ clock, appVisibility }, FREE_SPACE_INTERVAL_MS, readFreeSpace);
    }, [clock, appVisibility, files, logError]),
  );
  return freeSpaceBytes;
}
