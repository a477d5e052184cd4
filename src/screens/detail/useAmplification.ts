import Ear from 'lucide-react-native/icons/ear';
import { useEffect, useEffectEvent, useState } from 'react';
import { formatBytes } from '../../core/format/quantities';
import type { Recording } from '../../core/library/recording';
import { findAmplifiablePath, writeAmplifiedCopy } from '../../core/playback/amplifiedCopy';
import { PENDING_DIRECTORY } from '../../core/storage/paths';
import { useFeedback } from '../../hooks/useFeedback';
import { useServices } from '../../hooks/useServices';

export interface Amplification {
  status: 'unavailable' | 'off' | 'preparing' | 'on';
  /** The louder copy, if `status` is `on`. */
  copyPath: string | undefined;
  toggleAmplification: () => void;
}

/** "Louder", which stays on from one recording to the next. The temporary copy exists only while it is in use. */
export function useAmplification(recording: Recording): Amplification {
  const { adapters } = useServices();
  const feedback = useFeedback();
  const [isEnabled, setIsEnabled] = useState(false);
  const [copy, setCopy] = useState<{ inputPath: string; outputPath: string } | null>(null);
  const inputPath = findAmplifiablePath(recording);

  const showFailure = useEffectEvent((reason: 'noSpace' | 'failed') => {
    setIsEnabled(false);
    const message =
      reason === 'noSpace'
        ? `Your phone is almost full, and this needs ${formatBytes(recording.sizeBytes)} for a temporary copy.`
        : 'The file may be damaged. It plays as it was recorded.';
    void feedback.showDialog({ icon: Ear, title: 'This recording can’t be played louder', message });
  });

  useEffect(() => {
    if (!isEnabled || inputPath === null) return;
    const { files, createId, logError } = adapters;
    const controller = new AbortController();
    const { signal } = controller;
    const outputPath = `${PENDING_DIRECTORY}/${createId()}.amplified.wav`;
    const completion = writeAmplifiedCopy(adapters, { inputPath, outputPath, signal })
      .catch((error: unknown) => {
        if (!signal.aborted) logError(`Amplifying ${inputPath}`, error);
        return 'failed' as const;
      })
      .then((result) => {
        if (signal.aborted) return;
        if (result === 'written') setCopy({ inputPath, outputPath });
        else showFailure(result);
      });

    return () => {
      controller.abort();
      setCopy(null);
      completion
        .then(() => files.deleteFile(outputPath))
        .catch((error: unknown) => logError(`Deleting ${outputPath}`, error));
    };
  }, [adapters, isEnabled, inputPath]);

  const copyPath = isEnabled && copy?.inputPath === inputPath ? copy.outputPath : undefined;

  function getStatus(): Amplification['status'] {
    if (inputPath === null) return 'unavailable';
    if (!isEnabled) return 'off';
    return copyPath === undefined ? 'preparing' : 'on';
  }

  return { status: getStatus(), copyPath, toggleAmplification: () => setIsEnabled(!isEnabled) };
}
