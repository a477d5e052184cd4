import { useState } from 'react';
import type { Diary } from '../../core/export/diary/diary';
import type { DiaryOptions } from '../../core/export/diary/diaryService';
import { useFeedback } from '../../hooks/useFeedback';
import { useServices } from '../../hooks/useServices';
import { useAppNavigation } from '../../navigation/routes';

export interface DiarySharing {
  /** From 0 to 1 while the file is being made, and otherwise `null`. */
  progressFraction: number | null;
  shareDiary: (diary: Diary, options: DiaryOptions) => Promise<void>;
}

export function useDiarySharing(): DiarySharing {
  const { diary: diaryService, adapters } = useServices();
  const navigation = useAppNavigation();
  const feedback = useFeedback();
  const [progressFraction, setProgressFraction] = useState<number | null>(null);

  async function createAndShareFile(diary: Diary, options: DiaryOptions): Promise<void> {
    setProgressFraction(0);
    try {
      const file = await diaryService.createFile(diary, options, setProgressFraction);
      // A share sheet that opened over another screen would end an armed session on Android.
      if (navigation.isFocused()) await adapters.shareSheet.shareFiles([file], () => setProgressFraction(null));
    } finally {
      setProgressFraction(null);
    }
  }

  async function shareDiary(diary: Diary, options: DiaryOptions): Promise<void> {
    try {
      await createAndShareFile(diary, options);
    } catch (error) {
      adapters.logError(`Sharing the diary as ${options.format}`, error);
      if (!navigation.isFocused()) return;
      const isRetryConfirmed = await feedback.showDialog({
        title: 'The diary couldn’t be shared',
        message: 'Check that your phone has free space. If it fails again, try fewer days or the other format.',
        confirmLabel: 'Try again',
      });
      if (isRetryConfirmed) await shareDiary(diary, options);
    }
  }

  return { progressFraction, shareDiary };
}
