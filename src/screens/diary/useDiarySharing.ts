import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, useRef, useState } from 'react';
import { useFeedback } from '../../hooks/useFeedback';
import { useServices } from '../../hooks/useServices';
import { useAppNavigation } from '../../navigation/routes';
import type { SharedFile, TaskOptions } from '../../ports/media';

/** Resolves with `null` if there is nothing to share. */
type FileFactory = (task: TaskOptions) => Promise<SharedFile | null>;

export interface DiarySharing {
  status: 'idle' | 'running' | 'cancelling';
  progressFraction: number;
  /** Creates a file and opens the share sheet. A failure offers a retry. */
  shareFile: (createFile: FileFactory) => Promise<void>;
  cancelSharing: () => void;
}

/** Leaving the screen cancels, so no file is hashed or shared once the user can arm. */
export function useDiarySharing(): DiarySharing {
  const { logError, shareSheet } = useServices().adapters;
  const navigation = useAppNavigation();
  const feedback = useFeedback();
  const [status, setStatus] = useState<DiarySharing['status']>('idle');
  const [progressFraction, setProgressFraction] = useState(0);
  const controllerRef = useRef<AbortController>(null);

  useEffect(() => navigation.addListener('blur', () => controllerRef.current?.abort()), [navigation]);
  useEffect(() => () => controllerRef.current?.abort(), []);

  /** Resolves with false after a failure that the user must be told of. */
  async function attemptSharing(createFile: FileFactory): Promise<boolean> {
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setProgressFraction(0);
    setStatus('running');
    try {
      const file = await createFile({ signal, onProgress: setProgressFraction });
      if (file && !signal.aborted) await shareSheet.shareFiles([file], () => setStatus('idle'));
      return true;
    } catch (error) {
      logError('Sharing the diary', error);
      return signal.aborted;
    } finally {
      setStatus('idle');
    }
  }

  async function shareFile(createFile: FileFactory): Promise<void> {
    while (!(await attemptSharing(createFile))) {
      const isRetryConfirmed = await feedback.showDialog({
        icon: CircleAlert,
        title: 'The diary couldn’t be shared',
        message: 'Check that your phone has free space. If it fails again, try fewer days or another format.',
        confirmLabel: 'Try again',
      });
      if (!isRetryConfirmed) return;
    }
  }

  function cancelSharing(): void {
    controllerRef.current?.abort();
    setStatus('cancelling');
  }

  return { status, progressFraction, shareFile, cancelSharing };
}
